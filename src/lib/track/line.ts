import simplify from 'simplify-js';

import { MAX_WAYPOINTS, type LatLon } from '../../../contract/records';
import { wrap180 } from '../geo/angles';
import { pathLengthNm } from '../geo/sphere';
import { METRES_PER_NM, RADIANS_PER_DEGREE } from '../measures';

/** About what a receiver's fixes wander by. */
const FINEST_M = 3;
/** Drops a helm's wandering, yet keeps the bends of a fairway. */
const ROUTE_TOLERANCE_M = 25;
const METRES_PER_DEGREE = 60 * METRES_PER_NM;

/** A track as it is drawn: one path for each segment. */
export type Line = LatLon[][];

export function sizeOf(line: Line): number {
  return line.reduce((size, path) => size + path.length, 0);
}

/** Leaves out the positions that lie within the tolerance of what remains. Both ends stay. */
export function simplified(path: readonly LatLon[], toleranceM = FINEST_M): LatLon[] {
  let x = 0;
  const flat = path.map((position, index) => {
    const eastDeg = index > 0 ? wrap180(position.lon - path[index - 1].lon) : 0;
    x += eastDeg * Math.cos(position.lat * RADIANS_PER_DEGREE);
    return { x, y: position.lat, position };
  });
  const kept = simplify(flat, toleranceM / METRES_PER_DEGREE, true) as typeof flat;
  return kept.map(({ position }) => position);
}

function longestPaths(line: Line, count: number): Line {
  if (line.length <= count) return line;
  return line
    .map((path, index) => ({ path, index, lengthNm: pathLengthNm(path) }))
    .sort((a, b) => b.lengthNm - a.lengthNm)
    .slice(0, count)
    .sort((a, b) => a.index - b.index)
    .map(({ path }) => path);
}

/** The line in no more than `maxSize` positions. Of too many segments, the shortest are left out. */
export function thinned(line: Line, maxSize: number): Line {
  if (sizeOf(line) <= maxSize) return line;
  let result = longestPaths(line, Math.floor(maxSize / 3));
  for (let toleranceM = 2 * FINEST_M; sizeOf(result) > maxSize; toleranceM *= 2) {
    result = result.map((path) => simplified(path, toleranceM));
  }
  return result;
}

/** Few enough positions to steer by. Segments are joined in a straight line. */
export function routeAlong(line: Line): LatLon[] {
  return thinned([simplified(line.flat(), ROUTE_TOLERANCE_M)], MAX_WAYPOINTS)[0];
}
