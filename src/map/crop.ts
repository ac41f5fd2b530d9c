import type { Feature } from 'geojson';

import type { LatLon } from '../../contract/records';
import { fromLngLat, offsetOf, type Size, type Viewpoint } from './mercator';
import type { Overlay } from './overlay';

export type Frame = { viewpoint: Viewpoint; size: Size };

// A crop reaches half a view beyond each edge. These two together use up half of that margin.
const MAX_PAN_VIEWS = 1 / 8;
const MAX_ZOOM_STEP = 0.3;

/** Whether a crop made for `frame` must be made anew, before its edge can come into view. */
export function hasLeft(frame: Frame, { viewpoint, size }: Frame): boolean {
  const { x, y } = offsetOf(frame.viewpoint, viewpoint.centre);
  return (
    size.width > frame.size.width ||
    size.height > frame.size.height ||
    Math.abs(viewpoint.zoom - frame.viewpoint.zoom) > MAX_ZOOM_STEP ||
    Math.abs(x) > size.width * MAX_PAN_VIEWS ||
    Math.abs(y) > size.height * MAX_PAN_VIEWS
  );
}

/** Without the points, lines and labels that lie well out of view. */
export function crop(overlay: Overlay, { viewpoint, size: { width, height } }: Frame): Overlay {
  function isNear(path: LatLon[]): boolean {
    const offsets = path.map((position) => offsetOf(viewpoint, position));
    return !(
      offsets.every(({ x }) => x < -width) ||
      offsets.every(({ x }) => x > width) ||
      offsets.every(({ y }) => y < -height) ||
      offsets.every(({ y }) => y > height)
    );
  }

  function isKept({ geometry }: Feature): boolean {
    if (geometry.type === 'Point') return isNear([fromLngLat(geometry.coordinates)]);
    return geometry.type !== 'LineString' || isNear(geometry.coordinates.map(fromLngLat));
  }

  return {
    ...overlay,
    features: overlay.features.filter(isKept),
    labels: overlay.labels?.filter(({ position }) => isNear([position])),
  };
}
