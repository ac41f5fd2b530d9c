import type { LatLon } from '../../../contract/records';
import type { ChartColors } from '../../theme';
import { pointFeature } from '../features';
import { circleLayer, ringLayer } from '../layers';
import type { Overlay, OverlayLayer } from '../overlay';

/** A lifebuoy inside a ring. */
function layers(ink: ChartColors): OverlayLayer[] {
  return [
    circleLayer(['mob'], {
      'circle-radius': 5,
      'circle-stroke-width': 6,
      'circle-stroke-color': ink.danger,
      'circle-color': ink.halo,
    }),
    ringLayer(['mob'], 14, ink.danger),
  ];
}

/** Where the person fell in. A press finds kind "mob". */
export function mobOverlay(position: LatLon | null, text: string): Overlay {
  if (!position) return { id: 'mob', features: [], labels: [], layers };
  return {
    id: 'mob',
    features: [pointFeature(position, { kind: 'mob', id: 'mob', look: 'mob' })],
    labels: [{ position, text, ink: 'danger', urgent: true }],
    layers,
  };
}
