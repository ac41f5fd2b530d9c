import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useWording } from '../../hooks/useWording';
import { fromHHMM, toHHMM } from '../../lib/timeOfDay';
import { Input, type FieldProps } from './Input';
import { wordError } from './useSchemaForm';
import { useTypedText } from './useTypedText';

type Props<Values extends FieldValues> = Omit<FieldProps<Values>, 'hint'> & {
  /** The time comes round every day, so the form holds 24:00 as "00:00". */
  daily?: boolean;
};

/** The form holds "HH:MM". The field says how it read anything else, such as "830". */
export function TimeOfDayField<Values extends FieldValues>({
  control,
  name,
  daily,
  ...input
}: Props<Values>): ReactNode {
  const { t, parse } = useWording();
  const { field, fieldState } = useController({ control, name });
  const typed = useTypedText<string>(field, String, (text) => {
    const parsed = parse.timeOfDay(text);
    if (!parsed.ok) return text;
    return daily ? toHHMM(fromHHMM(parsed.value)) : parsed.value;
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
