import type { Feature } from 'geojson';

import type { Line } from '../../lib/track/line';
import type { ChartColors } from '../../theme';
import { pathFeature, pointFeature } from '../features';
import { circleLayer, lineLayer } from '../layers';
import type { Overlay, OverlayLayer } from '../overlay';

function layers(ink: ChartColors): OverlayLayer[] {
  const end = (look: string, fill: string, rim: string): OverlayLayer =>
    circleLayer(
      [look],
      {
        'circle-radius': 5,
        'circle-color': fill,
        'circle-stroke-color': rim,
        'circle-stroke-width': 2,
      },
      'tracks',
    );
  return [
    lineLayer(['sailed'], { 'line-color': ink.track, 'line-width': 2.5 }, 'tracks'),
    lineLayer(
      ['earlier'],
      { 'line-color': ink.track, 'line-width': 2, 'line-dasharray': [2, 2.5] },
      'tracks',
    ),
    end('start', ink.halo, ink.track),
    end('end', ink.track, ink.halo),
  ];
}

function paths(line: Line, look: string): Feature[] {
  return line.filter((path) => path.length > 1).map((path) => pathFeature(path, { look }));
}

/** The running track comes in two pieces, so that a new point redraws only the short one. */
export function trackOverlay(piece: 'settled' | 'tail', line: Line): Overlay {
  return { id: `track-${piece}`, features: paths(line, 'sailed'), layers };
}

/** A saved trip and its two ends. Beside the running track it looks "earlier". */
export function tripOverlay(line: Line, look: 'sailed' | 'earlier'): Overlay {
  const [start, end] = [line.at(0)?.at(0), line.at(-1)?.at(-1)];
  const ends =
    start && end
      ? [pointFeature(start, { look: 'start' }), pointFeature(end, { look: 'end' })]
      : [];
  return { id: 'trip', features: [...paths(line, look), ...ends], layers };
}
