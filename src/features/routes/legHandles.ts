import type { FilterSpecification } from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';

import type { LatLon } from '../../../contract/records';
import type { Leg } from '../../lib/route/leg';
import { middleOf } from '../../lib/route/middle';
import { pointFeature } from '../../map/features';
import { offsetOf } from '../../map/mercator';
import type { Overlay, OverlayLayer } from '../../map/overlay';
import type { ChartColors } from '../../theme';

/** On a shorter leg, a finger on the handle would press one of the waypoints. */
const SHORTEST_LEG_PX = 52;

function handle(leg: Leg): Feature {
  const { x, y } = offsetOf({ centre: leg.from, zoom: 0 }, leg.to);
  return pointFeature(middleOf(leg), { legAtZoom0Px: Math.hypot(x, y) });
}

function layers(ink: ChartColors): OverlayLayer[] {
  const filter: FilterSpecification = [
    '>=',
    ['*', ['get', 'legAtZoom0Px'], ['^', 2, ['zoom']]],
    SHORTEST_LEG_PX,
  ];
  return [
    {
      type: 'circle',
      level: 'symbols',
      filter,
      paint: {
        'circle-radius': 7,
        'circle-color': ink.halo,
        'circle-stroke-color': ink.route,
        'circle-stroke-width': 1,
      },
    },
    {
      type: 'symbol',
      level: 'symbols',
      filter,
      layout: {
        'icon-image': 'cross',
        'icon-rotate': 45,
        'icon-size': 0.2,
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
      paint: { 'icon-color': ink.route },
    },
  ];
}

/** A + at the middle of each leg. It only invites the press, which the leg beneath it takes. */
export function legHandles(waypoints: readonly LatLon[]): Overlay {
  const features = waypoints.slice(1).map((to, index) => handle({ from: waypoints[index], to }));
  return { id: 'leg-handles', features, layers };
}
