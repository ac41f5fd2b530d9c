import { z } from 'zod';

import { logEntrySchema, type LogEvent } from '../../../contract/records';
import type { PlainKey } from '../../i18n/keys';
import { proposedDays } from '../../lib/log/times';
import type { Span } from '../../lib/tide/prediction';
import { movedTo, timeOnDaySchema } from '../../lib/timeOfDay';
import { namesProblem } from './crew/watchChangeForm';

const MAX_SOG_KN = 100;
const { position, text } = logEntrySchema.shape;

const fieldsSchema = z.object({
  event: z.custom<LogEvent>(),
  /** Of a watch change, with commas between them. */
  names: z.string(),
  position,
  text: text.trim(),
  time: timeOnDaySchema,
  /** Counted from the entry's old day. Null until the skipper chooses one. */
  days: z.number().nullable(),
  sogKn: z.number().min(0).max(MAX_SOG_KN).nullable(),
  cogDeg: z.number().min(0).max(360).nullable(),
});
export type EntryValues = z.infer<typeof fieldsSchema>;

/** The time that the entry had, and the trip that it belongs to. */
export type EntryTimes = { oldMs: number; trip: Span };

export function daysOf(
  { time, days }: Pick<EntryValues, 'time' | 'days'>,
  { oldMs, trip }: EntryTimes,
): number {
  return days ?? (timeOnDaySchema.safeParse(time).success ? proposedDays(oldMs, time, trip) : 0);
}

export function momentOf(values: Pick<EntryValues, 'time' | 'days'>, times: EntryTimes): number {
  return movedTo(times.oldMs, values.time, daysOf(values, times));
}

export function entrySchema(
  times: EntryTimes,
  now: () => number,
): z.ZodType<EntryValues, EntryValues> {
  return fieldsSchema.superRefine((values, context) => {
    const { type } = values.event;
    const problems: Record<string, PlainKey | false | null> = {
      time: momentOf(values, times) > Math.max(times.oldMs, now()) && 'logbook.entry.future',
      text: type === 'custom' && values.text === '' && ('validation.required' satisfies PlainKey),
      names: type === 'watchChange' && namesProblem(values.names, 0),
    };
    for (const [field, message] of Object.entries(problems)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}
