import { z } from 'zod';

import { latLonSchema } from '../../contract/records';
import { reliableCourseDeg, type Fix } from './fix';
import { wrap360 } from './geo/angles';

/** Long enough that a knee or a wave on the screen does not set it off. */
export const MOB_HOLD_MS = 1500;

/** A person in the water. Times are UTC milliseconds. */
export const mobEventSchema = z.object({
  t: z.number(),
  /** Null until there has been a fix. Once set, it never changes. */
  position: latLonSchema
    .extend({
      /** When it was measured: well before the fall if stale, after it if late. */
      t: z.number(),
      timing: z.enum(['fresh', 'stale', 'late']),
    })
    .nullable(),
  acknowledged: z.boolean(),
});
export type MobEvent = z.infer<typeof mobEventSchema>;

export type Pointer = { up: 'course' | 'north'; turnDeg: number };

/** Where the person lies, clockwise from the boat's course, or from north when it has none. */
export function pointerTo(bearingDeg: number, boat: Fix): Pointer {
  const courseDeg = reliableCourseDeg(boat);
  return courseDeg === null
    ? { up: 'north', turnDeg: bearingDeg }
    : { up: 'course', turnDeg: wrap360(bearingDeg - courseDeg) };
}
