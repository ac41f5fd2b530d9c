import type { LatLon } from '../../../contract/records';
import { wrap180 } from '../geo/angles';
import { EARTH_RADIUS_NM } from '../geo/sphere';
import { clamp, HOUR_MS, RADIANS_PER_DEGREE } from '../measures';
import type { Encounter } from './target';

// Encounters are worked on a plane around the two boats, which is exact enough at AIS range and
// several times cheaper than the sphere.
const NM_PER_DEGREE = EARTH_RADIUS_NM * RADIANS_PER_DEGREE;

/** Slower than this a boat counts as lying still. */
export const STATIONARY_KN = 0.5;
/** Courses that cross later than this are as good as parallel. */
const LATEST_CROSSING_H = 1;

/** A boat's position at a moment on the monotonic clock, and its velocity. */
export type Motion = LatLon & {
  at: number;
  eastKn: number;
  northKn: number;
  /** The boat may be moving, though it is reckoned as stationary. */
  uncertain: boolean;
};

/** The target as seen from the own boat. */
export type Approach = {
  eastNm: number;
  northNm: number;
  rangeNm: number;
  /** Both null unless the two are closing. */
  cpaNm: number | null;
  tcpaMin: number | null;
};

export function motionOf(
  { lat, lon }: LatLon,
  sogKn: number | null,
  cogDeg: number | null,
  at: number,
): Motion {
  if (sogKn === null || cogDeg === null) {
    return {
      lat,
      lon,
      at,
      eastKn: 0,
      northKn: 0,
      uncertain: sogKn === null || sogKn >= STATIONARY_KN,
    };
  }
  const course = cogDeg * RADIANS_PER_DEGREE;
  return {
    lat,
    lon,
    at,
    eastKn: sogKn * Math.sin(course),
    northKn: sogKn * Math.cos(course),
    uncertain: false,
  };
}

/** Dead reckoning to another moment. */
export function project({ lat, lon, at, eastKn, northKn, uncertain }: Motion, to: number): Motion {
  const degreesPerKnot = (to - at) / HOUR_MS / NM_PER_DEGREE;
  const east = lon + (eastKn * degreesPerKnot) / Math.cos(lat * RADIANS_PER_DEGREE);
  const north = lat + northKn * degreesPerKnot;
  return {
    lat: north > 90 || north < -90 ? clamp(north, -90, 90) : north,
    lon: east > 180 || east < -180 ? wrap180(east) : east,
    at: to,
    eastKn,
    northKn,
    uncertain,
  };
}

/** Both motions must be for the same moment. */
export function approachOf(own: Motion, target: Motion): Approach {
  const northNm = (target.lat - own.lat) * NM_PER_DEGREE;
  const middleLat = ((target.lat + own.lat) / 2) * RADIANS_PER_DEGREE;
  const eastNm = wrap180(target.lon - own.lon) * NM_PER_DEGREE * Math.cos(middleLat);
  const rangeNm = Math.sqrt(eastNm * eastNm + northNm * northNm);

  const eastKn = target.eastKn - own.eastKn;
  const northKn = target.northKn - own.northKn;
  const speedSquared = eastKn * eastKn + northKn * northKn;
  const closing = -(eastNm * eastKn + northNm * northKn);
  if (closing <= 0 || speedSquared < 1e-9)
    return { eastNm, northNm, rangeNm, cpaNm: null, tcpaMin: null };

  const cpaNm = Math.abs(eastNm * northKn - northNm * eastKn) / Math.sqrt(speedSquared);
  return { eastNm, northNm, rangeNm, cpaNm, tcpaMin: (closing / speedSquared) * 60 };
}

export function encounterOf(
  own: Motion,
  target: Motion,
  { eastNm, northNm, tcpaMin }: Approach,
): Encounter | null {
  if (tcpaMin === null) return null;
  const eastKn = target.eastKn - own.eastKn;
  const northKn = target.northKn - own.northKn;
  // When the target reaches our course line, and how far along that line from us it then is.
  const crossingH =
    (northNm * own.eastKn - eastNm * own.northKn) / (eastKn * own.northKn - northKn * own.eastKn);
  const ahead =
    (eastNm + eastKn * crossingH) * own.eastKn + (northNm + northKn * crossingH) * own.northKn;
  const crosses =
    Math.hypot(own.eastKn, own.northKn) >= STATIONARY_KN &&
    crossingH > 0 &&
    crossingH < LATEST_CROSSING_H;

  const closestAt = own.at + (tcpaMin / 60) * HOUR_MS;
  return {
    own: project(own, closestAt),
    target: project(target, closestAt),
    passes: !crosses ? null : ahead >= 0 ? 'ahead' : 'astern',
  };
}
