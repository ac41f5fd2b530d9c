import type { Feature, MultiLineString, MultiPolygon } from 'geojson';

import type { CoastPiece } from '../../lib/coast/piece';
import { lineLayer, wearing } from '../layers';
import type { Overlay } from '../overlay';

type Shape = MultiPolygon | MultiLineString;

const feature = (look: string, geometry: Shape): Feature<Shape> => ({
  type: 'Feature',
  properties: { look },
  geometry,
});

function featuresOf({ islands, cutLand, shores }: CoastPiece): Feature[] {
  return [
    feature('island', { type: 'MultiPolygon', coordinates: islands }),
    feature('cutLand', { type: 'MultiPolygon', coordinates: cutLand }),
    feature('shore', { type: 'MultiLineString', coordinates: shores }),
  ].filter(({ geometry }) => geometry.coordinates.length > 0);
}

/** The built-in coast, which shows wherever no tile covers it. */
export function coastOverlay(pieces: readonly CoastPiece[]): Overlay {
  return {
    id: 'coast',
    features: pieces.flatMap(featuresOf),
    layers: (ink) => [
      {
        type: 'fill',
        level: 'ground',
        filter: wearing(['island', 'cutLand']),
        // A smoothed edge would show along the cuts.
        paint: { 'fill-color': ink.land, 'fill-antialias': false },
      },
      lineLayer(
        ['island', 'shore'],
        {
          'line-color': ink.shore,
          'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.6, 10, 1.4],
        },
        'ground',
      ),
    ],
  };
}
