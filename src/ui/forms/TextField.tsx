import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { Input, type FieldProps } from './Input';
import { wordError } from './useSchemaForm';
import { useTypedText } from './useTypedText';

type Props<Values extends FieldValues> = FieldProps<Values> &
  Pick<
    TextInputProps,
    'autoCapitalize' | 'inputMode' | 'multiline' | 'placeholder' | 'selection' | 'onSelectionChange'
  > & {
    /** Stores null while the field is empty. */
    optional?: boolean;
    /** Turns what is typed into what is stored, for example by dropping spaces. */
    clean?: (text: string) => string;
    /** Says what the schema's pattern wants. */
    patternError?: string;
  };

export function TextField<Values extends FieldValues>({
  control,
  name,
  optional,
  clean = (text) => text,
  patternError,
  ...input
}: Props<Values>): ReactNode {
  const { t } = useWording();
  const { field, fieldState } = useController({ control, name });
  const typed = useTypedText(field, String, (text) =>
    optional ? clean(text) || null : clean(text),
  );

  function errorText(): string | undefined {
    const { error } = fieldState;
    if (!error) return undefined;
    if (error.type === 'custom') return wordError(error, t);
    if (error.type === 'too_big') return t('validation.tooLong', { count: Number(error.message) });
    if (typed.value.trim() === '') return t('validation.required');
    return patternError ?? t('validation.invalid');
  }

  return <Input {...input} {...typed} error={errorText()} />;
}
