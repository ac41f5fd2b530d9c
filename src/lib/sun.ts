import { getPosition } from 'suncalc';

import type { LatLon } from '../../contract/records';
import { RADIANS_PER_DEGREE } from './measures';

const CIVIL_TWILIGHT_DEG = -6;
/** Each round leaves at most a sixth of the error. */
const REFRACTION_ROUNDS = 4;

export type LightPhase = 'day' | 'twilight' | 'night';

/** Sæmundsson's formula. Like suncalc, it keeps the horizon's value below the horizon. */
function refractionDeg(altitudeDeg: number): number {
  const aboveDeg = Math.max(0, altitudeDeg);
  return 1.02 / 60 / Math.tan((aboveDeg + 10.26 / (aboveDeg + 5.1)) * RADIANS_PER_DEGREE);
}

/** Twilight is defined by the geometric altitude, and suncalc gives the refracted one. */
function geometricAltitudeDeg({ lat, lon }: LatLon, utcMs: number): number {
  const seenDeg = getPosition(new Date(utcMs), lat, lon).altitude;
  let altitudeDeg = seenDeg - refractionDeg(0);
  for (let round = 0; round < REFRACTION_ROUNDS; round++) {
    altitudeDeg = seenDeg - refractionDeg(altitudeDeg);
  }
  return altitudeDeg;
}

export function sunAt(place: LatLon, utcMs: number): { altitudeDeg: number; phase: LightPhase } {
  const altitudeDeg = geometricAltitudeDeg(place, utcMs);
  if (altitudeDeg >= 0) return { altitudeDeg, phase: 'day' };
  return { altitudeDeg, phase: altitudeDeg >= CIVIL_TWILIGHT_DEG ? 'twilight' : 'night' };
}
