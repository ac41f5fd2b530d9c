import { reliableCourseDeg } from '../../lib/fix';
import type { Reading } from '../../lib/ports';
import { pointFeature } from '../features';
import { circleLayer, iconLayer, lineLayer } from '../layers';
import type { Overlay } from '../overlay';
import { courseVector } from './vector';

function boatFeatures(fix: Reading, stale: boolean): Overlay['features'] {
  const rotationDeg = reliableCourseDeg(fix);
  return [
    // An old fix says where the boat was, and nothing of where it is going.
    ...(stale ? [] : courseVector(fix, fix, 'course')),
    pointFeature(fix, rotationDeg === null ? { look: 'dot' } : { look: 'arrow', rotationDeg }),
  ];
}

/** The own boat: an arrow with its course line, a dot with no course, and grey on a stale fix. */
export function boatOverlay(fix: Reading | null, stale: boolean): Overlay {
  return {
    id: 'boat',
    features: fix ? boatFeatures(fix, stale) : [],
    layers(ink) {
      const colour = stale ? ink.stale : ink.boat;
      const dot = {
        'circle-radius': 8,
        'circle-color': colour,
        'circle-stroke-color': ink.halo,
        'circle-stroke-width': 3,
      };
      const arrow = { 'icon-color': colour, 'icon-halo-color': ink.halo, 'icon-halo-width': 2 };
      return [
        lineLayer(['course'], { 'line-color': colour, 'line-width': 2.5 }),
        circleLayer(['dot'], dot, 'top'),
        iconLayer(['arrow'], 'boat', arrow, 'top'),
      ];
    },
  };
}
