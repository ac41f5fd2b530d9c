import type { Feature } from 'geojson';

import type { LatLon } from '../../../contract/records';
import type { Target } from '../../lib/ais/target';
import type { ChartColors } from '../../theme';
import { lineFeature, pointFeature } from '../features';
import { circleLayer, lineLayer } from '../layers';
import type { Label, Overlay, OverlayLayer } from '../overlay';

function layers(ink: ChartColors): OverlayLayer[] {
  const colour: ['case', ['get', string], string, string] = [
    'case',
    ['get', 'dangerous'],
    ink.danger,
    ink.ais,
  ];
  const dashed = { 'line-width': 1.5, 'line-dasharray': [2.5, 3] };
  return [
    lineLayer(['ownCourse'], { ...dashed, 'line-color': ink.boat }),
    lineLayer(['theirCourse'], { ...dashed, 'line-color': colour }),
    lineLayer(['gap'], { 'line-width': 2, 'line-color': colour }),
    circleLayer(['ownAtCpa'], { 'circle-radius': 3.5, 'circle-color': ink.boat }),
    circleLayer(['theirsAtCpa'], { 'circle-radius': 3.5, 'circle-color': colour }),
  ];
}

/** Both courses up to the closest point of approach, the gap left there, and who passes where. */
export function encountersOverlay(
  boat: LatLon | null,
  targets: readonly Target[],
  wordPassing: (passes: 'ahead' | 'astern') => string,
): Overlay {
  const features: Feature[] = [];
  const labels: Label[] = [];
  for (const { position, encounter, dangerous } of targets) {
    if (!boat || !encounter || !position) continue;
    features.push(
      lineFeature(boat, encounter.own, { look: 'ownCourse' }),
      lineFeature(position, encounter.target, { look: 'theirCourse', dangerous }),
      lineFeature(encounter.own, encounter.target, { look: 'gap', dangerous }),
      pointFeature(encounter.own, { look: 'ownAtCpa' }),
      pointFeature(encounter.target, { look: 'theirsAtCpa', dangerous }),
    );
    if (encounter.passes) {
      const text = wordPassing(encounter.passes);
      labels.push({
        position: encounter.target,
        text,
        ink: dangerous ? 'danger' : 'ais',
        urgent: true,
      });
    }
  }
  return { id: 'encounters', features, labels, layers };
}
