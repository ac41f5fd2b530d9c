import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import type { PlainKey, Translate } from '../../i18n/keys';

/** Errors carry a bound or a key in place of a message, and are worded when they are shown. */
function encodeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_small') return String(issue.minimum);
  if (issue.code === 'too_big') return String(issue.maximum);
  const fraction = issue.code === 'invalid_type' && issue.expected === 'int';
  return (fraction ? 'validation.wholeNumber' : 'validation.invalid') satisfies PlainKey;
}

/** Words an error that is not about a bound. */
export function wordError({ message }: FieldError, t: Translate): string {
  return t(message as PlainKey);
}

/**
 * A form whose values are the stored ones, so that the record's own schema checks them.
 * A refinement names its text by key: `{ error: 'vessel.form.planingSlower', path: […] }`.
 */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  return useForm<Values>({
    resolver: zodResolver(schema, { error: encodeIssue }),
    defaultValues,
  });
}
