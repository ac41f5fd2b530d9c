import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useWording } from '../../hooks/useWording';
import { Input, type FieldProps } from './Input';
import { wordError } from './useSchemaForm';
import { useTypedText } from './useTypedText';

/** The form holds "HH:MM". The field says how it read anything else, such as "830". */
export function TimeOfDayField<Values extends FieldValues>({
  control,
  name,
  ...input
}: Omit<FieldProps<Values>, 'hint'>): ReactNode {
  const { t, parse } = useWording();
  const { field, fieldState } = useController({ control, name });
  const typed = useTypedText<string>(field, String, (text) => {
    const parsed = parse.timeOfDay(text);
    return parsed.ok ? parsed.value : text;
  });
  const read = parse.timeOfDay(typed.value);
  const reworded = read.ok && read.value !== typed.value;

  return (
    <Input
      {...input}
      {...typed}
      inputMode="decimal"
      selectTextOnFocus
      hint={reworded ? t('common.readAsTime', { time: read.value }) : undefined}
      error={
        fieldState.error &&
        (read.ok ? wordError(fieldState.error, t) : t(`validation.${read.problem}`))
      }
    />
  );
}
