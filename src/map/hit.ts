import type { Feature } from 'geojson';

import type { LatLon } from '../../contract/records';
import { clamp } from '../lib/measures';
import { fromLngLat, offsetOf, type Pixels, type Size, type Viewpoint, worldPx } from './mercator';
import type { Hit, Overlay } from './overlay';

/** Half a touch target. */
export const POINT_REACH_PX = 24;
/** Narrower, so that the water beside a leg can still be pressed. */
const LINE_REACH_PX = 14;

function nearest<T>(items: readonly T[], gapPx: (item: T) => number, reachPx: number): T | null {
  let best: T | null = null;
  let bestPx = reachPx;
  for (const item of items) {
    const px = gapPx(item);
    // Of two in the same place, the later is drawn on top.
    if (px <= bestPx) [best, bestPx] = [item, px];
  }
  return best;
}

function positionGapPx(finger: Viewpoint, position: LatLon): number {
  const { x, y } = offsetOf(finger, position);
  return Math.hypot(x, y);
}

function pointGapPx(finger: Viewpoint, { geometry }: Feature): number {
  if (geometry.type !== 'Point') return Infinity;
  return positionGapPx(finger, fromLngLat(geometry.coordinates));
}

/** From the origin to the nearest point of a segment. */
export function segmentGapPx(start: Pixels, run: Pixels): number {
  const share = -(start.x * run.x + start.y * run.y) / (run.x ** 2 + run.y ** 2 || 1);
  const along = clamp(share, 0, 1);
  return Math.hypot(start.x + along * run.x, start.y + along * run.y);
}

function lineGapPx(finger: Viewpoint, { geometry }: Feature): number {
  if (geometry.type !== 'LineString') return Infinity;
  const path = geometry.coordinates;
  let gapPx = Infinity;
  for (let i = 1; i < path.length; i++) {
    const start = offsetOf(finger, fromLngLat(path[i - 1]));
    const run = {
      x: ((path[i][0] - path[i - 1][0]) / 360) * worldPx(finger.zoom),
      y: offsetOf(finger, fromLngLat(path[i])).y - start.y,
    };
    gapPx = Math.min(gapPx, segmentGapPx(start, run));
  }
  return gapPx;
}

export function pointAt<T extends LatLon>(
  points: readonly T[],
  at: LatLon,
  zoom: number,
): T | null {
  return nearest(points, (point) => positionGapPx({ centre: at, zoom }, point), POINT_REACH_PX);
}

/** What lies under a finger: the nearest point in reach, or else the nearest line. */
export function hitAt(overlays: readonly Overlay[], at: LatLon, zoom: number): Hit | null {
  const finger = { centre: at, zoom };
  const pressable = overlays.flatMap(({ features }) => features.filter((f) => f.properties?.kind));
  const found =
    nearest(pressable, (feature) => pointGapPx(finger, feature), POINT_REACH_PX) ??
    nearest(pressable, (feature) => lineGapPx(finger, feature), LINE_REACH_PX);
  return found?.properties ? { kind: found.properties.kind, id: found.properties.id } : null;
}

/** Where the points in view are drawn. Those that crowd under one finger share an entry. */
export function gripOffsets(points: readonly LatLon[], viewpoint: Viewpoint, size: Size): Pixels[] {
  const cells = new Map<string, Pixels>();
  for (const point of points) {
    const { x, y } = offsetOf(viewpoint, point);
    if (Math.abs(x) > size.width / 2 || Math.abs(y) > size.height / 2) continue;
    cells.set(`${Math.floor(x / POINT_REACH_PX)} ${Math.floor(y / POINT_REACH_PX)}`, { x, y });
  }
  return [...cells.values()];
}
