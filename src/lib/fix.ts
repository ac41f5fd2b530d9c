import type { Reading } from './ports';

export type FixSource = 'gateway' | 'device';

export type Fix = Reading & {
  source: FixSource;
  /** UTC by the device's clock, since old receivers report dates 19.6 years off. */
  t: number;
  /** The same moment on the monotonic clock. */
  at: number;
};

/** Below this speed a receiver's course is noise. */
export const STEERAGE_KN = 0.3;

/** The course over ground, when the boat moves fast enough for it to mean something. */
export function reliableCourseDeg({
  sogKn,
  cogDeg,
}: Pick<Reading, 'sogKn' | 'cogDeg'>): number | null {
  return sogKn !== null && sogKn >= STEERAGE_KN ? cogDeg : null;
}
