import { z } from 'zod';

import type { PlainKey } from '../../i18n/keys';
import {
  DAY_MIN,
  fromHHMM,
  minuteOfDay,
  movedTo,
  timeOnDaySchema,
  toHHMM,
} from '../../lib/timeOfDay';

/** `dayMs` is any moment of the day, and `time` is on the device's clock. */
export type DepartureValues = { dayMs: number; time: string };

export function departureValues(utcMs: number): DepartureValues {
  return { dayMs: utcMs, time: toHHMM(minuteOfDay(utcMs)) };
}

export function departureOf({ dayMs, time }: DepartureValues): number {
  return movedTo(dayMs, time, 0);
}

export const departureSchema = z
  .object({ dayMs: z.number(), time: timeOnDaySchema })
  .refine((values) => minuteOfDay(departureOf(values)) === fromHHMM(values.time) % DAY_MIN, {
    error: 'plan.departure.skipped' satisfies PlainKey,
    path: ['time'],
  });
