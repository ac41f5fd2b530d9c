import { latitudeAt, mercatorY } from '../../../contract/mercator';
import type { LatLon } from '../../../contract/records';
import type { Bbox } from '../../../contract/wind';
import { bearingDeg, destination, distanceNm, EARTH_RADIUS_NM } from '../geo/sphere';
import { clamp, RADIANS_PER_DEGREE } from '../measures';

/** To either side of the route. */
export const CORRIDOR_NM = 5;
const STEP_NM = 2;
/** Circles this wide, a step apart, leave no gap at the corridor's edge. */
export const GAPLESS_RADIUS_NM = Math.hypot(CORRIDOR_NM, STEP_NM / 2);

const WORLD: Bbox = [-180, -90, 180, 90];
/** In tiles. A box that ends on a tile's edge does not take in the next tile. */
const EDGE = 0.01;

/** The waypoints, and points at most a step apart on the great circles between them. */
export function stepsAlong(path: readonly LatLon[]): LatLon[] {
  return path.flatMap((from, index) => {
    const to = path[index + 1] ?? from;
    const courseDeg = bearingDeg(from, to);
    if (courseDeg === null) return [from];
    const length = Math.ceil(distanceNm(from, to) / STEP_NM);
    return Array.from({ length }, (_, step) => destination(from, courseDeg, step * STEP_NM));
  });
}

/** How far east and west a circle reaches between two parallels. */
function reachOf(centreLat: number, radiusRad: number): (south: number, north: number) => number {
  const centre = centreLat * RADIANS_PER_DEGREE;
  const [sinCentre, cosCentre, cosRadius] = [
    Math.sin(centre),
    Math.cos(centre),
    Math.cos(radiusRad),
  ];
  const widest = Math.asin(clamp(sinCentre / cosRadius, -1, 1));
  return (south, north) => {
    const lat = clamp(widest, south * RADIANS_PER_DEGREE, north * RADIANS_PER_DEGREE);
    const cosine = (cosRadius - sinCentre * Math.sin(lat)) / (cosCentre * Math.cos(lat));
    return Math.acos(clamp(cosine, -1, 1)) / RADIANS_PER_DEGREE;
  };
}

/**
 * The tiles of one zoom in a box that come within a radius of any point, each as `y * side + x`.
 * It gives up once it has more than `most`, so an ocean costs no more than a coast.
 */
export function cellsNear(
  points: readonly LatLon[],
  radiusNm: number,
  zoom: number,
  most = Infinity,
  [west, south, east, north]: Bbox = WORLD,
): Set<number> {
  const side = 2 ** zoom;
  const radiusRad = radiusNm / EARTH_RADIUS_NM;
  const radiusDeg = radiusRad / RADIANS_PER_DEGREE;
  const rowAt = (lat: number, nudge = 0): number =>
    clamp(Math.floor(mercatorY(lat) * side + nudge), 0, side - 1);
  const columnAt = (lon: number, nudge = 0): number => Math.floor((lon / 360 + 0.5) * side + nudge);
  const [top, bottom] = [rowAt(north, EDGE), rowAt(south, -EDGE)];
  const [left, right] = [columnAt(west, EDGE), columnAt(east, -EDGE)];
  const cells = new Set<number>();

  for (const { lat, lon } of points) {
    if (lat + radiusDeg < south || lat - radiusDeg > north) continue;
    const reachDeg = reachOf(lat, radiusRad);
    const lastRow = Math.min(bottom, rowAt(lat - radiusDeg));
    for (let y = Math.max(top, rowAt(lat + radiusDeg)); y <= lastRow; y++) {
      const reach = reachDeg(latitudeAt((y + 1) / side), latitudeAt(y / side));
      const first = columnAt(lon - reach);
      const last = columnAt(lon + reach);
      // Columns past 180° wrap round.
      for (let wrap = -side; wrap <= side; wrap += side) {
        const end = Math.min(right, last + wrap);
        for (let x = Math.max(left, first + wrap); x <= end; x++) cells.add(y * side + x);
      }
    }
    if (cells.size > most) break;
  }
  return cells;
}
