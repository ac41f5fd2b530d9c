import { z } from 'zod';

import { latLonSchema, type LatLon } from '../../../contract/records';
import { isPoor } from '../fix';
import { bearingDeg, destination, metresBetween } from '../geo/sphere';
import { METRES_PER_NM } from '../measures';
import type { Reading } from '../ports';

export const MIN_RADIUS_M = 20;
export const MAX_RADIUS_M = 500;

export const anchorWatchSchema = z.object({
  /** Where the anchor lies. Null while no watch is running. */
  point: latLonSchema.nullable(),
  /** Outlasts a watch, as the proposal for the next. */
  radiusM: z.number().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
});
export type AnchorWatch = z.infer<typeof anchorWatchSchema>;

export const NO_ANCHOR_WATCH: AnchorWatch = { point: null, radiusM: 50 };

/** Outside by more than the fix could be wrong. An unknown accuracy excuses nothing. */
export function isAdrift(fix: Reading, point: LatLon, radiusM: number): boolean {
  return metresBetween(point, fix) > radiusM + (fix.accuracyM ?? 0);
}

export function shifted(point: LatLon, towardsDeg: number, byM: number): LatLon {
  return destination(point, towardsDeg, byM / METRES_PER_NM);
}

/** `edge` is past the circle, but by less than the fix's accuracy. */
export type SwingStatus = 'off' | 'noFix' | 'poorFix' | 'inside' | 'edge' | 'outside';

/** How the boat lies. Distance and bearing lead from the boat to the anchor. */
export type Swing = { standing: SwingStatus; distanceM: number | null; bearingDeg: number | null };

function standingOf(fix: Reading, point: LatLon, radiusM: number): SwingStatus {
  if (isAdrift(fix, point, radiusM)) return 'outside';
  if (isPoor(fix)) return 'poorFix';
  return metresBetween(point, fix) > radiusM ? 'edge' : 'inside';
}

export function swingOf({ point, radiusM }: AnchorWatch, liveFix: Reading | null): Swing {
  if (!point || !liveFix)
    return { standing: point ? 'noFix' : 'off', distanceM: null, bearingDeg: null };
  return {
    standing: standingOf(liveFix, point, radiusM),
    distanceM: metresBetween(point, liveFix),
    bearingDeg: bearingDeg(liveFix, point),
  };
}
