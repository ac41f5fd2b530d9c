import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { RowBody } from './RowBody';

type Props = { title: string; value: boolean; onChange: (value: boolean) => void };

/** One of several things that can be chosen together. */
export function CheckRow({ title, value, onChange }: Props): ReactNode {
  const box = value ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <RowBody
      title={title}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Icon name={box} color={value ? 'accent' : 'muted'} />}
    />
  );
}
