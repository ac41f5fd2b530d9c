import { useState, type ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { IconButton } from '../IconButton';
import { Input } from './Input';

type Props = {
  label: string;
  placeholder?: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
};

/** Narrows a list as it is typed in. It holds its own text, so typing never waits for the list. */
export function SearchField({
  label,
  placeholder = label,
  autoFocus,
  onChangeText,
}: Props): ReactNode {
  const { t } = useWording();
  const [value, setValue] = useState('');

  function change(text: string): void {
    setValue(text);
    onChangeText(text);
  }

  return (
    <Input
      icon="magnify"
      label={label}
      placeholder={placeholder}
      autoFocus={autoFocus}
      value={value}
      onChangeText={change}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton icon="close" label={t('common.clearSearch')} onPress={() => change('')} />
        )
      }
    />
  );
}
