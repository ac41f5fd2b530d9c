import type { LatLon } from '../../../contract/records';
import { angleBetweenDeg } from '../geo/angles';
import { bearingDeg, crossTrackNm, destination, distanceNm } from '../geo/sphere';

/** About 20 cm: shorter legs have no direction to speak of. */
const ZERO_LENGTH_NM = 0.0001;
const RIGHT_ANGLE_DEG = 90 - 1e-7;

export type Leg = { from: LatLon; to: LatLon };

export function legTo(waypoints: readonly LatLon[], toIndex: number): Leg {
  return { from: waypoints[toIndex - 1], to: waypoints[toIndex] };
}

export function hasLength({ from, to }: Leg): boolean {
  return distanceNm(from, to) > ZERO_LENGTH_NM;
}

/**
 * Whether the along-track distance has reached the leg's length. It is asked as the angle at the
 * waypoint, which is the same test but keeps its precision on legs of a few metres.
 */
export function hasPassed(boat: LatLon, { from, to }: Leg): boolean {
  const toBoatDeg = bearingDeg(to, boat);
  const backDeg = bearingDeg(to, from);
  return (
    toBoatDeg === null || backDeg === null || angleBetweenDeg(toBoatDeg, backDeg) >= RIGHT_ANGLE_DEG
  );
}

/** To the nearest point between the leg's two ends. */
export function distanceToLegNm(boat: LatLon, { from, to }: Leg): number {
  if (hasPassed(boat, { from, to }) || hasPassed(boat, { from: to, to: from })) {
    return Math.min(distanceNm(boat, from), distanceNm(boat, to));
  }
  return Math.abs(crossTrackNm(boat, from, to));
}

/** How far a course is from the leg's direction. */
export function offLegDeg(courseDeg: number, { from, to }: Leg): number {
  return angleBetweenDeg(courseDeg, bearingDeg(from, to) ?? courseDeg);
}

/** The neighbouring waypoint that lies somewhere else, or null at the route's end. */
export function neighbourIndex(
  waypoints: readonly LatLon[],
  index: number,
  step: 1 | -1,
): number | null {
  for (let other = index + step; other >= 0 && other < waypoints.length; other += step) {
    if (hasLength({ from: waypoints[index], to: waypoints[other] })) return other;
  }
  return null;
}

/** Halfway along the leg's great circle. */
export function middleOf({ from, to }: Leg): LatLon {
  return destination(from, bearingDeg(from, to) ?? 0, distanceNm(from, to) / 2);
}
