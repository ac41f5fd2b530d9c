import { isPoor, reliableCourseDeg } from '../../lib/fix';
import type { Reading } from '../../lib/ports';
import { circleFeature, pointFeature } from '../features';
import { circleLayer, iconLayer, lineLayer, washLayer } from '../layers';
import type { Overlay } from '../overlay';
import { courseVector } from './vector';

function accuracyCircle(fix: Reading): Overlay['features'] {
  return isPoor(fix) ? [circleFeature(fix, fix.accuracyM ?? 0, { look: 'accuracy' })] : [];
}

function boatFeatures(fix: Reading, stale: boolean): Overlay['features'] {
  const rotationDeg = reliableCourseDeg(fix);
  return [
    // An old fix says where the boat was, and nothing of where it is going.
    ...(stale ? [] : [...accuracyCircle(fix), ...courseVector(fix, fix, 'course')]),
    pointFeature(fix, rotationDeg === null ? { look: 'dot' } : { look: 'arrow', rotationDeg }),
  ];
}

/**
 * The own boat: an arrow with its course line, or a dot with no course. It is amber in a circle of
 * its accuracy on a poor fix, and grey on a stale one.
 */
export function boatOverlay(fix: Reading | null, stale: boolean): Overlay {
  return {
    id: 'boat',
    features: fix ? boatFeatures(fix, stale) : [],
    layers(ink) {
      const colour = stale ? ink.stale : fix && isPoor(fix) ? ink.poorFix : ink.boat;
      const dot = {
        'circle-radius': 8,
        'circle-color': colour,
        'circle-stroke-color': ink.halo,
        'circle-stroke-width': 3,
      };
      const arrow = { 'icon-color': colour, 'icon-halo-color': ink.halo, 'icon-halo-width': 2 };
      return [
        washLayer(['accuracy'], ink.poorFix),
        lineLayer(['accuracy'], { 'line-color': ink.poorFix, 'line-width': 1.5 }),
        lineLayer(['course'], { 'line-color': colour, 'line-width': 2.5 }),
        circleLayer(['dot'], dot, 'top'),
        iconLayer(['arrow'], 'boat', arrow, 'top'),
      ];
    },
  };
}
