import type { LatLon } from '../../../contract/records';
import { bearingDeg, destination, distanceNm } from '../geo/sphere';
import type { Leg } from './leg';

/** Halfway along the leg's great circle. */
export function middleOf({ from, to }: Leg): LatLon {
  return destination(from, bearingDeg(from, to) ?? 0, distanceNm(from, to) / 2);
}
