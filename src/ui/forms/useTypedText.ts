import { useState } from 'react';
import type { RefCallBack } from 'react-hook-form';

import { useWording } from '../../hooks/useWording';
import type { Format } from '../../i18n/format';

/** Text that cannot be read stays text in the form, where the schema refuses it. */
type Held<Value> = Value | string | null | undefined;

type Field<Value> = {
  value: Held<Value>;
  onChange: (value: Held<Value>) => void;
  ref: RefCallBack;
};

type InputProps = { value: string; onChangeText: (text: string) => void; ref: RefCallBack };

/**
 * Shows the text as it was typed while the form holds what was read from it. Nothing is read until
 * a key is pressed, so an untouched field keeps its exact value, however it is rounded for show.
 */
export function useTypedText<Value>(
  { value, onChange, ref }: Field<Value>,
  write: (value: Value) => string,
  read: (text: string) => Held<Value>,
): InputProps {
  const { format } = useWording();
  const [typed, setTyped] = useState<{ text: string; json: string; format: Format } | null>(null);

  function shownText(): string {
    // A new value from outside, or a change of units, makes the typed text wrong.
    if (typed && typed.json === JSON.stringify(value) && typed.format === format) return typed.text;
    if (value === null || value === undefined) return '';
    return typeof value === 'string' ? value : write(value);
  }

  function onChangeText(text: string): void {
    const held = read(text);
    setTyped({ text, json: JSON.stringify(held), format });
    onChange(held);
  }

  return { value: shownText(), onChangeText, ref };
}
