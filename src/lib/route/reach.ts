import type { LatLon } from '../../../contract/records';
import { isPoor } from '../fix';
import { bearingDeg, destination, distanceNm } from '../geo/sphere';
import { METRES_PER_NM } from '../measures';
import type { Reading } from '../ports';
import { hasPassed, type Leg } from './leg';

/** Steering straight at a place or a last waypoint ends only this close to it. */
const ARRIVAL_NM = 0.05;

/** How far from a poor fix the boat may really be. It is 0 for a good fix. */
export function doubtNm(boat: Reading): number {
  return isPoor(boat) ? (boat.accuracyM ?? 0) / METRES_PER_NM : 0;
}

export function isSurelyAt(boat: Reading, point: LatLon): boolean {
  return distanceNm(boat, point) + doubtNm(boat) <= ARRIVAL_NM;
}

/** Whether the leg's end is abeam or astern from every point within the fix's accuracy. */
export function isSurelyPast(boat: Reading, { from, to }: Leg): boolean {
  const backDeg = bearingDeg(to, from);
  const end = backDeg !== null && isPoor(boat) ? destination(to, backDeg + 180, doubtNm(boat)) : to;
  return hasPassed(boat, { from, to: end });
}
