import { clamp, RADIANS_PER_DEGREE } from './measures';

/** Where the square Mercator world ends. */
const MAX_LAT = 85.0511;

/** From 0 at the top of the world to 1 at the bottom. */
export function mercatorY(lat: number): number {
  const latRad = clamp(lat, -MAX_LAT, MAX_LAT) * RADIANS_PER_DEGREE;
  return 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI);
}

export function latitudeAt(y: number): number {
  return Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}
