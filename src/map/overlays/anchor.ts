import type { Feature } from 'geojson';

import type { AnchorState } from '../../services/safety/anchor';
import { circleFeature, pathFeature, pointFeature } from '../features';
import { circleLayer, lineLayer } from '../layers';
import type { Overlay } from '../overlay';

function anchorFeatures({ point, radiusM, trail }: AnchorState): Feature[] {
  if (!point) return [];
  return [
    circleFeature(point, radiusM, { look: 'circle' }),
    ...(trail.length > 1 ? [pathFeature(trail, { look: 'trail' })] : []),
    pointFeature(point, { look: 'anchor' }),
  ];
}

/** A running anchor watch: the anchor, its swing circle to scale, and the boat's trail. */
export function anchorOverlay(watch: AnchorState): Overlay {
  return {
    id: 'anchor',
    features: anchorFeatures(watch),
    layers: (ink) => [
      lineLayer(['trail'], { 'line-color': ink.boat, 'line-width': 1.5, 'line-opacity': 0.6 }),
      lineLayer(['circle'], { 'line-color': ink.label, 'line-width': 2, 'line-dasharray': [2, 2] }),
      circleLayer(['anchor'], {
        'circle-radius': 4,
        'circle-color': ink.label,
        'circle-stroke-color': ink.halo,
        'circle-stroke-width': 2,
      }),
    ],
  };
}
