import { latitudeAt, mercatorY } from '../../contract/mercator';
import type { LatLon } from '../../contract/records';
import { clamp } from '../lib/measures';
import { unwrap } from './features';
import { type Pixels, positionAt, type Size, type Viewpoint, worldPx } from './mercator';

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 18;
/** A few miles each way: the view for a single position. */
export const COASTAL_ZOOM = 11.3;
/** Points a boat's length apart still get some chart around them. */
const CLOSEST_FIT_ZOOM = 15;
/** On a small chart the padding shrinks, so that it never takes more than this. */
const MAX_PADDING_SHARE = 0.6;

export type Padding = { top: number; right: number; bottom: number; left: number };

/** Along one axis: the room between the paddings, and how far its middle is from the chart's. */
function room(lengthPx: number, before: number, after: number): { px: number; shiftPx: number } {
  const scale = Math.min(1, (lengthPx * MAX_PADDING_SHARE) / (before + after));
  return { px: lengthPx - (before + after) * scale, shiftPx: ((after - before) * scale) / 2 };
}

function extent(values: number[]): { span: number; middle: number } {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return { span: most - least, middle: (least + most) / 2 };
}

/** The closest view of one or more points, each reached the short way from the one before. */
export function fitViewpoint(points: readonly LatLon[], size: Size, padding: Padding): Viewpoint {
  const path = unwrap(points.map(({ lat, lon }) => [lon, lat]));
  const x = extent(path.map(([lon]) => lon / 360));
  const y = extent(path.map(([, lat]) => mercatorY(lat)));
  const across = room(size.width, padding.left, padding.right);
  const down = room(size.height, padding.top, padding.bottom);
  const exactZoom = Math.log2(Math.min(across.px / x.span, down.px / y.span) / worldPx(0));
  const zoom = exactZoom === Infinity ? COASTAL_ZOOM : clamp(exactZoom, MIN_ZOOM, CLOSEST_FIT_ZOOM);
  const middle = { centre: { lat: latitudeAt(y.middle), lon: x.middle * 360 }, zoom };
  return { centre: positionAt(middle, { x: across.shiftPx, y: down.shiftPx }), zoom };
}

/** The paths in the chart's projection, as large as fits in the middle of a square. */
export function fitInSquare(
  paths: readonly (readonly LatLon[])[],
  sidePx: number,
  marginPx: number,
): Pixels[][] {
  const projected = unwrap(paths.flat().map(({ lat, lon }) => [lon, lat])).map(([lon, lat]) => ({
    x: lon / 360,
    y: mercatorY(lat),
  }));
  if (projected.length === 0) return [];
  const across = extent(projected.map(({ x }) => x));
  const down = extent(projected.map(({ y }) => y));
  const scale = (sidePx - 2 * marginPx) / (Math.max(across.span, down.span) || 1);
  const pixels = projected.map(({ x, y }) => ({
    x: sidePx / 2 + (x - across.middle) * scale,
    y: sidePx / 2 + (y - down.middle) * scale,
  }));
  return paths.map((path) => pixels.splice(0, path.length));
}
