import type { LatLon } from '../../../../contract/records';
import type { Wording } from '../../../i18n/wording';
import { bearingDeg, distanceNm } from '../../../lib/geo/sphere';
import { legTo, middleOf } from '../../../lib/route/leg';
import { lineFeature, pointFeature } from '../../../map/features';
import { circleLayer, lineLayer } from '../../../map/layers';
import type { Overlay, OverlayLayer } from '../../../map/overlay';
import type { ChartColors } from '../../../theme';

/** Dashed and in the labels' ink, so that it is never taken for a route. */
function layers(ink: ChartColors): OverlayLayer[] {
  return [
    lineLayer(['span'], { 'line-color': ink.halo, 'line-width': 5, 'line-opacity': 0.7 }),
    lineLayer(['span'], { 'line-color': ink.label, 'line-width': 2, 'line-dasharray': [3, 2.5] }),
    circleLayer(
      ['end'],
      {
        'circle-radius': 5,
        'circle-color': ink.label,
        'circle-stroke-color': ink.halo,
        'circle-stroke-width': 2,
      },
      'top',
    ),
  ];
}

/** Each span is labelled with its length and the true bearing at its start. */
export function rulerOverlay(points: readonly LatLon[], format: Wording['format']): Overlay {
  const spans = points.slice(1).map((_, index) => legTo(points, index + 1));
  return {
    id: 'ruler',
    features: [
      ...spans.map(({ from, to }) => lineFeature(from, to, { look: 'span' })),
      ...points.map((point) => pointFeature(point, { look: 'end' })),
    ],
    labels: spans.map(({ from, to }) => ({
      position: middleOf({ from, to }),
      text: [
        format.shortDistance(distanceNm(from, to)).text,
        format.bearing(bearingDeg(from, to)).text,
      ].join('\n'),
      ink: 'label',
      urgent: true,
    })),
    layers,
  };
}
