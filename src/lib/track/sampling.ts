import type { TrackPoint } from '../../../contract/records';
import type { Fix } from '../fix';
import { distanceNm } from '../geo/sphere';
import { METRES_PER_NM, MINUTE_MS, roundTo } from '../measures';

const POINT_EVERY_MS = 10_000;
export const POINT_EVERY_NM = 20 / METRES_PER_NM;
/** Nobody knows where the boat went in a longer gap, so no line is drawn across it. */
const SEGMENT_GAP_MS = 5 * MINUTE_MS;

export function isPointDue(written: Fix | null, fix: Fix): boolean {
  return (
    !written || fix.at - written.at >= POINT_EVERY_MS || distanceNm(written, fix) >= POINT_EVERY_NM
  );
}

/** The segment of a new fix. `written` is the fix behind `last`, unless a restart lies between. */
export function segmentOf(last: TrackPoint | null, written: Fix | null, fix: Fix): number {
  if (!last) return 0;
  const gapMs = written ? fix.at - written.at : Math.abs(fix.t - (last[0] ?? Infinity));
  return last[5] + (gapMs > SEGMENT_GAP_MS ? 1 : 0);
}

export function inOneSegment(a: TrackPoint, b: TrackPoint): boolean {
  return a[5] === b[5];
}

/** Rounded to what a receiver can know, which halves the file. */
export function pointOf({ t, lat, lon, sogKn, cogDeg }: Fix, segment: number): TrackPoint {
  return [
    Math.round(t),
    roundTo(lat, 6),
    roundTo(lon, 6),
    sogKn && roundTo(sogKn, 1),
    cogDeg && roundTo(cogDeg, 1) % 360,
    segment,
  ];
}
