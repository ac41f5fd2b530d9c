import { z } from 'zod';

import { nameSchema } from '../../../../contract/records';
import type { PlainKey } from '../../../i18n/keys';

export function splitNames(text: string): string[] {
  return text
    .split(/[,;]/)
    .map((name) => name.trim())
    .filter(Boolean);
}

export const watchChangeSchema = z
  .object({ crewIds: z.array(z.string()), others: z.string() })
  .refine(({ crewIds, others }) => crewIds.length + splitNames(others).length > 0, {
    path: ['others'],
    error: 'crew.change.needsName' satisfies PlainKey,
  })
  .refine(({ others }) => nameSchema.array().safeParse(splitNames(others)).success, {
    path: ['others'],
    error: 'crew.change.nameTooLong' satisfies PlainKey,
  });
export type WatchChange = z.infer<typeof watchChangeSchema>;
