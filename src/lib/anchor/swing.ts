import { z } from 'zod';

import { latLonSchema, type LatLon } from '../../../contract/records';
import { distanceNm } from '../geo/sphere';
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

export function metresBetween(from: LatLon, to: LatLon): number {
  return distanceNm(from, to) * METRES_PER_NM;
}

/** Outside by more than the fix could be wrong. An unknown accuracy excuses nothing. */
export function isAdrift(fix: Reading, point: LatLon, radiusM: number): boolean {
  return metresBetween(point, fix) > radiusM + (fix.accuracyM ?? 0);
}
