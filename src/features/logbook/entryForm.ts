import { z } from 'zod';

import { logEntrySchema, type LogEntry } from '../../../contract/records';
import type { PlainKey } from '../../i18n/keys';
import { movedTo } from '../../lib/log/times';
import { timeOnDaySchema } from '../../lib/timeOfDay';

const MAX_SOG_KN = 100;
const { event, position, text } = logEntrySchema.shape;

export const noteSchema = text.trim().min(1);

export type EntryValues = Pick<LogEntry, 'event' | 'text' | 'position' | 'sogKn' | 'cogDeg'> & {
  time: string;
};

export function correctionSchema(
  entry: LogEntry,
  now: () => number,
): z.ZodType<EntryValues, EntryValues> {
  const madeMs = Date.parse(entry.t);
  const hasPassed = (time: string): boolean => movedTo(madeMs, time) <= Math.max(madeMs, now());
  return z.object({
    event,
    position,
    text: entry.event.type === 'custom' ? noteSchema : text.trim(),
    time: timeOnDaySchema.refine(hasPassed, { error: 'logbook.entry.future' satisfies PlainKey }),
    sogKn: z.number().min(0).max(MAX_SOG_KN).nullable(),
    cogDeg: z.number().min(0).max(360).nullable(),
  });
}
