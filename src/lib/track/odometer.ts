import type { TrackPoint } from '../../../contract/records';
import { STEERAGE_KN } from '../fix';
import { distanceNm } from '../geo/sphere';
import { inOneSegment, POINT_EVERY_NM } from './sampling';

/**
 * Takes a track's points in order and gives the distance sailed so far. The fixes of a boat that
 * lies still wander by metres, which overnight would add up to miles.
 */
export function createOdometer(): (point: TrackPoint) => number {
  let countedNm = 0;
  let openNm = 0;
  let from: TrackPoint | null = null;

  return (point) => {
    const [, lat, lon, sogKn] = point;
    if (from && inOneSegment(from, point)) {
      openNm = distanceNm({ lat: from[1], lon: from[2] }, { lat, lon });
      if (openNm < POINT_EVERY_NM) {
        // With no speed to go by, the step stays open until the boat has left the spot.
        if (sogKn === null) return countedNm + openNm;
        if (Math.max(from[3] ?? 0, sogKn) < STEERAGE_KN) openNm = 0;
      }
    }
    countedNm += openNm;
    openNm = 0;
    from = point;
    return countedNm;
  };
}
