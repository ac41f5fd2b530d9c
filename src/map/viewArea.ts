import type { Bbox } from '../../contract/wind';
import { mercatorY } from '../../contract/mercator';
import { type Area, COAST_MAX_ZOOM } from '../lib/coast/archive';
import { clamp } from '../lib/measures';
import type { Frame } from './crop';
import { positionAt, worldPx } from './mercator';

/** Around a chart's view, so that a pan finds the land already there. */
export const COAST_MARGIN_PX = 128;

/** West and east may run past 180°. */
export function boxInView({ viewpoint, size }: Frame): Bbox {
  const halfDeg = (180 * size.width) / worldPx(viewpoint.zoom);
  const latAt = (y: number): number => positionAt(viewpoint, { x: 0, y }).lat;
  const { lon } = viewpoint.centre;
  return [lon - halfDeg, latAt(size.height / 2), lon + halfDeg, latAt(-size.height / 2)];
}

/** The tiles of zoom `z` that a view touches, with a margin around it. */
export function areaInView({ viewpoint, size }: Frame, z: number, marginPx = 0): Area {
  const { centre, zoom } = viewpoint;
  const tileAt = (share: number, offsetPx: number): number =>
    Math.floor((share + offsetPx / worldPx(zoom)) * 2 ** z);
  const [x, y] = [centre.lon / 360 + 0.5, mercatorY(centre.lat)];
  const [acrossPx, downPx] = [size.width / 2 + marginPx, size.height / 2 + marginPx];
  return {
    z,
    left: tileAt(x, -acrossPx),
    right: tileAt(x, acrossPx),
    top: Math.max(tileAt(y, -downPx), 0),
    bottom: Math.min(tileAt(y, downPx), 2 ** z - 1),
  };
}

/** The part of the built-in coast that a view needs. */
export function coastArea(frame: Frame, marginPx = 0): Area {
  return areaInView(frame, clamp(Math.floor(frame.viewpoint.zoom), 0, COAST_MAX_ZOOM), marginPx);
}
