import { latitudeAt, mercatorY } from '../../contract/mercator';
import type { LatLon } from '../../contract/records';
import { wrap180 } from '../lib/geo/angles';
import { EARTH_RADIUS_NM } from '../lib/geo/sphere';
import { RADIANS_PER_DEGREE } from '../lib/measures';

/** MapLibre draws the world this wide at zoom 0. */
const WORLD_PX = 512;

/** The chart is always north-up and flat, so this says all there is about its camera. */
export type Viewpoint = { centre: LatLon; zoom: number };
export type Size = { width: number; height: number };
/** Rightwards and downwards. */
export type Pixels = { x: number; y: number };

export const worldPx = (zoom: number): number => WORLD_PX * 2 ** zoom;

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

export function groundScaleNm({ centre, zoom }: Viewpoint): number {
  const parallelNm = 2 * Math.PI * EARTH_RADIUS_NM * Math.cos(centre.lat * RADIANS_PER_DEGREE);
  return parallelNm / worldPx(zoom);
}

/** MapLibre reports longitudes past ±180° on the world's repeats. */
export function fromLngLat([lng, lat]: readonly number[]): LatLon {
  return { lat, lon: wrap180(lng) };
}
