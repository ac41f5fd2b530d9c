import type { LatLon } from '../../../../contract/records';
import { metresBetween } from '../../../lib/geo/sphere';
import { METRES_PER_NM } from '../../../lib/measures';
import { groundScaleNm, type Size, type Viewpoint } from '../../../map/mercator';

/** The rest of the plot is a margin, in which a boat is seen to leave the circle. */
const FILLED_SHARE = 0.84;

export type SwingView = Viewpoint & { pixelsPerM: number };

/** North-up around the anchor, as close as still shows both the circle and the boat. */
export function swingView(
  centre: LatLon,
  radiusM: number,
  boat: LatLon | null,
  size: Size,
): SwingView {
  const reachM = Math.max(radiusM, boat ? metresBetween(centre, boat) : 0);
  const pixelsPerM = (FILLED_SHARE * Math.min(size.width, size.height)) / (2 * reachM);
  const zoom = Math.log2(groundScaleNm({ centre, zoom: 0 }) * METRES_PER_NM * pixelsPerM);
  return { centre, zoom, pixelsPerM };
}
