import { z } from 'zod';

import { latLonSchema } from '../../contract/records';
import type { Clock, Reading } from './ports';

/** A fix as it is kept across a restart. */
export const pastFixSchema = latLonSchema.extend({
  sogKn: z.number().nullable(),
  cogDeg: z.number().nullable(),
  /** From the gateway it is only an estimate, made from HDOP. */
  accuracyM: z.number().nullable(),
  source: z.enum(['gateway', 'device']),
  /** UTC by the device's clock, since old receivers report dates 19.6 years off. */
  t: z.number(),
});
export type PastFix = z.infer<typeof pastFixSchema>;

/** The believed position, raw, with the damped speed and course. */
export type Fix = PastFix & {
  /** The same moment as `t` on the monotonic clock. */
  at: number;
  /** How often the position has jumped since the app started. The boat did not sail a jump. */
  jumps: number;
  fromTransponder: boolean;
};

/** Derived figures are withheld after this long without a fix. */
export const STALE_FIX_MS = 10_000;
export const LOST_FIX_MS = 30_000;

/** Places a fix from before a restart on this run's monotonic clock. */
export function reviveFix(fix: PastFix, clock: Clock): Fix {
  const at = clock.monotonic() - Math.max(0, clock.now() - fix.t);
  return { ...fix, at, jumps: 0, fromTransponder: false };
}

const POOR_ACCURACY_M = 50;

/** Such a fix hops about by more than a boat moves. An unknown accuracy counts as good. */
export function isPoor({ accuracyM }: Pick<Reading, 'accuracyM'>): boolean {
  return accuracyM !== null && accuracyM > POOR_ACCURACY_M;
}

/** Below this speed a receiver's course is noise. */
export const STEERAGE_KN = 0.3;

/** The course over ground, when the boat moves fast enough for it to mean something. */
export function reliableCourseDeg({
  sogKn,
  cogDeg,
}: Pick<Reading, 'sogKn' | 'cogDeg'>): number | null {
  return sogKn !== null && sogKn >= STEERAGE_KN ? cogDeg : null;
}
