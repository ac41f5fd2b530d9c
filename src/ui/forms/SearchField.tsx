import type { ReactNode } from 'react';

import { Input } from './Input';

type Props = { label: string; onChangeText: (text: string) => void };

/** Narrows a list as it is typed in. It holds its own text, so typing never waits for the list. */
export function SearchField(props: Props): ReactNode {
  return (
    <Input
      {...props}
      ref={null}
      inputMode="search"
      autoCapitalize="none"
      clearButtonMode="while-editing"
    />
  );
}
