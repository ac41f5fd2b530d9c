import type { Mark } from '../../../contract/records';
import type { ChartColors } from '../../theme';
import { pointFeature } from '../features';
import { circleLayer, iconLayer } from '../layers';
import type { Overlay, OverlayLayer } from '../overlay';

/** A cross in a circle, as ships' plotters show a distress beacon. */
export function beaconLayers(ink: ChartColors): OverlayLayer[] {
  return [
    circleLayer(['beacon'], {
      'circle-radius': 11,
      'circle-color': ink.halo,
      'circle-stroke-color': ink.danger,
      'circle-stroke-width': 3,
    }),
    iconLayer(['beacon'], 'cross', { 'icon-color': ink.danger }),
  ];
}

/** Distress positions. A press finds kind "distress" with the mark's id. */
export function distressOverlay(marks: readonly Mark[], nameOf: (mark: Mark) => string): Overlay {
  return {
    id: 'distress',
    features: marks.map((mark) =>
      pointFeature(mark, { kind: 'distress', id: mark.id, look: 'beacon' }),
    ),
    labels: marks.map((mark) => ({
      position: mark,
      text: nameOf(mark),
      ink: 'danger',
      urgent: true,
    })),
    layers: beaconLayers,
  };
}
