import type { LatLon } from '../../../contract/records';
import { reliableCourseDeg } from '../fix';
import { distanceNm } from '../geo/sphere';
import type { Reading } from '../ports';
import { distanceToLegNm, hasLength, hasPassed, legTo, offLegDeg } from './leg';
import { doubtNm } from './reach';

/** Legs this much farther than the nearest are as near, for all that a GPS can tell. */
const TIE_NM = 0.05;
/** Of two legs in one line, the earlier wins, so that no waypoint is skipped. */
const SAME_DIRECTION_DEG = 1;

/**
 * The index of the waypoint at the end of the leg that the boat should join. `formerIndex` is the
 * waypoint that it had before a detour, or 0.
 */
export function joinIndex(
  waypoints: readonly LatLon[],
  boat: Reading,
  formerIndex: number,
): number {
  const legs = waypoints
    .map((_, toIndex) => ({ toIndex, ...legTo(waypoints, toIndex) }))
    .filter((leg) => leg.toIndex > 0 && hasLength(leg))
    .map((leg) => ({ ...leg, awayNm: distanceToLegNm(boat, leg) }));
  if (legs.length === 0) return waypoints.length - 1;

  const nearestNm = Math.min(...legs.map((leg) => leg.awayNm));
  const tied = legs.filter((leg) => leg.awayNm <= nearestNm + TIE_NM + doubtNm(boat));

  // The course at the end of a detour does not tell whether the boat is bound out or home.
  const onward = formerIndex > 0 && tied.find((leg) => leg.toIndex >= formerIndex);
  if (onward) return onward.toIndex;

  // At the berth of a round trip the boat is setting out, whichever way it happens to point.
  const last = legs[legs.length - 1];
  const atEnd = hasPassed(boat, last) || distanceNm(boat, last.to) <= TIE_NM;
  const atBerth = atEnd && distanceNm(tied[0].from, last.to) <= TIE_NM;

  const courseDeg = reliableCourseDeg(boat);
  if (atBerth || courseDeg === null) return tied[0].toIndex;
  return tied.reduce((best, leg) =>
    offLegDeg(courseDeg, leg) < offLegDeg(courseDeg, best) - SAME_DIRECTION_DEG ? leg : best,
  ).toIndex;
}
