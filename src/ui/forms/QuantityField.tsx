import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';

import { useWording } from '../../hooks/useWording';
import type { Measure } from '../../i18n/units';
import { Input, type FieldProps } from './Input';
import { quantityError } from './quantityError';
import { useTypedText } from './useTypedText';

type Props<Values extends FieldValues> = FieldProps<Values> & {
  /** Without one the field takes a plain number. */
  measure?: Measure;
  /** Brings the keypad that has no decimal sign. */
  whole?: boolean;
  /** Another field, whose error may go when this one changes. */
  affects?: FieldPath<Values>;
};

/** Shows and reads a number in the skipper's units. The form holds it in stored units, or null. */
export function QuantityField<Values extends FieldValues>({
  control,
  name,
  measure,
  whole,
  affects,
  ...input
}: Props<Values>): ReactNode {
  const wording = useWording();
  const { format, parse } = wording;
  const { field, fieldState } = useController({ control, name, rules: { deps: affects } });

  function read(text: string): number | string | null {
    const parsed = parse.number(text, measure);
    if (parsed.ok) return parsed.value;
    return parsed.problem === 'required' ? null : text;
  }

  const typed = useTypedText<number>(
    field,
    (stored) => (measure ? format.exact(stored, measure).value : format.number(stored)),
    read,
  );

  return (
    <Input
      {...input}
      {...typed}
      inputMode={whole ? 'numeric' : 'decimal'}
      unit={measure && format.unit(measure)}
      error={fieldState.error && quantityError(fieldState.error, typed.value, wording, measure)}
    />
  );
}
