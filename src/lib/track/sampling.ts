import type { TrackPoint } from '../../../contract/records';
import { isPoor, reliableCourseDeg, reviveFix, type Fix } from '../fix';
import { distanceNm } from '../geo/sphere';
import { HOUR_MS, METRES_PER_NM, MINUTE_MS, roundTo } from '../measures';
import type { Clock } from '../ports';
import { isHop, jumpedBetween } from '../position/reach';

const POINT_EVERY_MS = 10_000;
export const POINT_EVERY_NM = 20 / METRES_PER_NM;
/** Nobody knows where the boat went in a longer gap, so no line is drawn across it. */
const SEGMENT_GAP_MS = 5 * MINUTE_MS;

/** A poor fix gets a point only once the boat has left the last one beyond doubt. */
export function isPointDue(written: Fix | null, fix: Fix): boolean {
  if (!written || jumpedBetween(written, fix)) return true;
  if (isPoor(fix) && isHop(written, fix)) return false;
  return fix.at - written.at >= POINT_EVERY_MS || distanceNm(written, fix) >= POINT_EVERY_NM;
}

/** Whether the way from the last point to this fix is unknown. `gapMs` is the time without fixes. */
export function startsSegment(written: Fix, fix: Fix, gapMs: number): boolean {
  const sailedNm = ((fix.sogKn ?? 0) * (fix.at - written.at)) / HOUR_MS;
  const underWay = reliableCourseDeg(fix) !== null && 2 * sailedNm > distanceNm(written, fix);
  const hopped = isHop(written, fix) && !underWay;
  return gapMs > SEGMENT_GAP_MS || jumpedBetween(written, fix) || hopped;
}

/** Stands for the fix behind a point from before a restart. A clock that was set back is a gap too. */
export function fixBehind([t, lat, lon, sogKn, cogDeg]: TrackPoint, clock: Clock): Fix {
  const agoMs = Math.max(POINT_EVERY_MS, Math.abs(clock.now() - (t ?? 0)));
  const figures = { lat, lon, sogKn, cogDeg, accuracyM: null };
  return reviveFix({ ...figures, source: 'device', t: clock.now() - agoMs }, clock);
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
