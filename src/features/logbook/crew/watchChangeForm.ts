import { z } from 'zod';

import { nameSchema } from '../../../../contract/records';
import type { PlainKey } from '../../../i18n/keys';

export function splitNames(text: string): string[] {
  return text
    .split(/[,;]/)
    .map((name) => name.trim())
    .filter(Boolean);
}

/** What is wrong with names that were typed beside so many ticked ones. */
export function namesProblem(typed: string, ticked: number): PlainKey | null {
  const names = splitNames(typed);
  if (ticked + names.length === 0) return 'crew.change.needsName';
  return nameSchema.array().safeParse(names).success ? null : 'crew.change.nameTooLong';
}

export const watchChangeSchema = z
  .object({ crewIds: z.array(z.string()), others: z.string() })
  .superRefine(({ crewIds, others }, context) => {
    const message = namesProblem(others, crewIds.length);
    if (message) context.addIssue({ code: 'custom', path: ['others'], message });
  });
export type WatchChange = z.infer<typeof watchChangeSchema>;
