import Spherical from 'geodesy/latlon-spherical.js';

import type { LatLon } from '../../../contract/records';
import { METRES_PER_NM } from '../measures';

export const EARTH_RADIUS_NM = 6_371_000 / METRES_PER_NM;

const spherical = ({ lat, lon }: LatLon): Spherical => new Spherical(lat, lon);

export function distanceNm(from: LatLon, to: LatLon): number {
  return spherical(from).distanceTo(spherical(to), EARTH_RADIUS_NM);
}

export function metresBetween(from: LatLon, to: LatLon): number {
  return distanceNm(from, to) * METRES_PER_NM;
}

/** The true bearing on setting out along the great circle. Null between identical points. */
export function bearingDeg(from: LatLon, to: LatLon): number | null {
  const bearing = spherical(from).initialBearingTo(spherical(to));
  return Number.isNaN(bearing) ? null : bearing;
}

export function destination(from: LatLon, courseDeg: number, runNm: number): LatLon {
  const { lat, lon } = spherical(from).destinationPoint(runNm, courseDeg, EARTH_RADIUS_NM);
  return { lat, lon };
}

/** From the endless great circle through `from` and `to`; positive to starboard of it. */
export function crossTrackNm(point: LatLon, from: LatLon, to: LatLon): number {
  return spherical(point).crossTrackDistanceTo(spherical(from), spherical(to), EARTH_RADIUS_NM);
}

export function pathLengthNm(points: readonly LatLon[]): number {
  let totalNm = 0;
  for (let i = 1; i < points.length; i++) totalNm += distanceNm(points[i - 1], points[i]);
  return totalNm;
}
