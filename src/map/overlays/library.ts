import type { Feature, LineString } from 'geojson';

import type { Route } from '../../../contract/records';
import type { ShownShelf } from '../../lib/library/entries';
import type { ChartColors } from '../../theme';
import { lineFeature, pointFeature, unwrap } from '../features';
import { circleLayer, lineLayer } from '../layers';
import type { Overlay, OverlayLayer } from '../overlay';

function layers(ink: ChartColors): OverlayLayer[] {
  return [
    lineLayer(['closed'], { 'line-color': ink.route, 'line-width': 1.5, 'line-opacity': 0.3 }),
    lineLayer(['listed'], { 'line-color': ink.route, 'line-width': 2, 'line-opacity': 0.85 }),
    lineLayer(['active'], { 'line-color': ink.route, 'line-width': 4.5 }),
    circleLayer(['end'], {
      'circle-radius': 3.5,
      'circle-color': ink.halo,
      'circle-stroke-color': ink.route,
      'circle-stroke-width': 2,
    }),
  ];
}

/** Kept for each version of a route, as every letter of a search draws the library again. */
const lines = new WeakMap<Route, LineString>();

function lineOf(route: Route): LineString {
  const { waypoints } = route;
  const line = lines.get(route) ?? {
    type: 'LineString',
    coordinates: unwrap(
      waypoints
        .slice(1)
        .flatMap((to, index) =>
          lineFeature(waypoints[index], to).geometry.coordinates.slice(index > 0 ? 1 : 0),
        ),
    ),
  };
  lines.set(route, line);
  return line;
}

/** A press finds kind "route" with its id. */
export function libraryOverlay(shelves: readonly ShownShelf[], activeId: string | null): Overlay {
  const paths = shelves.flatMap(({ routes, open }) =>
    routes.map((route): Feature => {
      const look = route.id === activeId ? 'active' : open ? 'listed' : 'closed';
      return {
        type: 'Feature',
        geometry: lineOf(route),
        properties: { kind: 'route', id: route.id, look },
      };
    }),
  );
  const listed = shelves.flatMap(({ routes, open }) => (open ? routes : []));
  const ends = listed.flatMap(({ waypoints }) => [waypoints[0], waypoints[waypoints.length - 1]]);
  return {
    id: 'library',
    features: [...paths, ...ends.map((end) => pointFeature(end, { look: 'end' }))],
    labels: listed.map(({ id, name, waypoints }) => ({
      position: waypoints[0],
      text: name,
      ink: 'label',
      urgent: id === activeId,
    })),
    layers,
  };
}
