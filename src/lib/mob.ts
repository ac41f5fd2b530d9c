import { z } from 'zod';

import { latLonSchema } from '../../contract/records';
import { reliableCourseDeg, STALE_FIX_MS, type Fix, type PastFix } from './fix';
import { wrap360 } from './geo/angles';

/** Long enough that a knee or a wave on the screen does not set it off. */
export const HOLD_TO_RAISE_MS = 1500;

/** A person in the water. Times are UTC milliseconds. */
export const mobEventSchema = z.object({
  t: z.number(),
  /** Null until there has been a fix. Only a stale one is ever replaced. */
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

export type Fall = Pick<MobEvent, 't' | 'position'>;

/** How long before or after the fall its position was measured. */
export function offByMs({ t, position }: Fall): number {
  return position ? Math.abs(position.t - t) : Infinity;
}

/** The fall's position once this fix is known too: the same object, unless the fix is nearer in time. */
export function bestPosition(fall: Fall, { lat, lon, t }: PastFix): Fall['position'] {
  const settled = fall.position !== null && fall.position.timing !== 'stale';
  if (settled || Math.abs(t - fall.t) >= offByMs(fall)) return fall.position;
  if (t > fall.t) return { lat, lon, t, timing: 'late' };
  return { lat, lon, t, timing: fall.t - t < STALE_FIX_MS ? 'fresh' : 'stale' };
}

export type Pointer = { up: 'course' | 'north'; turnDeg: number };

/** Where the person lies, clockwise from the boat's course, or from north when it has none. */
export function pointerTo(bearingDeg: number, boat: Fix): Pointer {
  const courseDeg = reliableCourseDeg(boat);
  return courseDeg === null
    ? { up: 'north', turnDeg: bearingDeg }
    : { up: 'course', turnDeg: wrap360(bearingDeg - courseDeg) };
}
