import { bboxClip } from '@turf/bbox-clip';
import type { BBox, MultiLineString, MultiPolygon, Position } from 'geojson';

import { mercatorY } from '../../contract/mercator';
import { type CoastPiece, landPolygons, shoreLines } from '../lib/coast/piece';
import type { Frame } from './crop';
import { type Pixels, worldPx } from './mercator';
import { boxInView } from './viewArea';

/** The rings of the land and the lines of its shore within a view, from the view's middle. */
export function coastInFrame(
  pieces: CoastPiece[],
  { viewpoint, size }: Frame,
): { land: Pixels[][]; shores: Pixels[][] } {
  const { centre, zoom } = viewpoint;
  const [west, south, east, north] = boxInView({ viewpoint, size });

  function cut(geometry: MultiPolygon | MultiLineString): Pixels[][] {
    // Across 180°, the same view lies a whole turn to the east or west.
    return [-360, 0, 360]
      .filter((turn) => west + turn < 180 && east + turn > -180)
      .flatMap((turn) => {
        const middle = centre.lon + turn;
        const box: BBox = [west + turn, south, east + turn, north];
        return pathsOf(bboxClip(geometry, box).geometry).map((path) =>
          path.map(([lon, lat]) => ({
            x: ((lon - middle) / 360) * worldPx(zoom),
            y: (mercatorY(lat) - mercatorY(centre.lat)) * worldPx(zoom),
          })),
        );
      });
  }

  return {
    land: cut({ type: 'MultiPolygon', coordinates: pieces.flatMap(landPolygons) }),
    shores: cut({ type: 'MultiLineString', coordinates: pieces.flatMap(shoreLines) }),
  };
}

function pathsOf(geometry: ReturnType<typeof bboxClip>['geometry']): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : geometry.coordinates;
}
