import type { LatLon } from '../../contract/records';
import { wrap180 } from '../lib/geo/angles';
import { EARTH_RADIUS_NM } from '../lib/geo/sphere';
import { clamp, RADIANS_PER_DEGREE } from '../lib/measures';

/** MapLibre draws the world this wide at zoom 0. */
const WORLD_PX = 512;
/** Where the square Mercator world ends. */
const MAX_LAT = 85.0511;

/** The chart is always north-up and flat, so this says all there is about its camera. */
export type Viewpoint = { centre: LatLon; zoom: number };
export type Size = { width: number; height: number };
/** Rightwards and downwards. */
export type Pixels = { x: number; y: number };

export const worldPx = (zoom: number): number => WORLD_PX * 2 ** zoom;

/** From 0 at the top of the world to 1 at the bottom. */
export function mercatorY(lat: number): number {
  const latRad = clamp(lat, -MAX_LAT, MAX_LAT) * RADIANS_PER_DEGREE;
  return 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI);
}

export function latitudeAt(y: number): number {
  return Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** How far from the centre a position is drawn, the short way round. */
export function offsetOf({ centre, zoom }: Viewpoint, { lat, lon }: LatLon): Pixels {
  return {
    x: (wrap180(lon - centre.lon) / 360) * worldPx(zoom),
    y: (mercatorY(lat) - mercatorY(centre.lat)) * worldPx(zoom),
  };
}

export function positionAt({ centre, zoom }: Viewpoint, offset: Pixels): LatLon {
  return {
    lat: latitudeAt(mercatorY(centre.lat) + offset.y / worldPx(zoom)),
    lon: wrap180(centre.lon + (offset.x / worldPx(zoom)) * 360),
  };
}

export function nmPerPixel({ centre, zoom }: Viewpoint): number {
  const parallelNm = 2 * Math.PI * EARTH_RADIUS_NM * Math.cos(centre.lat * RADIANS_PER_DEGREE);
  return parallelNm / worldPx(zoom);
}

/** MapLibre reports longitudes past ±180° on the world's repeats. */
export function fromLngLat([lng, lat]: readonly number[]): LatLon {
  return { lat, lon: wrap180(lng) };
}
