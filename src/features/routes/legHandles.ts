import type { FilterSpecification } from '@maplibre/maplibre-react-native';

import type { LatLon } from '../../../contract/records';
import { middleOf } from '../../lib/route/leg';
import { pointFeature } from '../../map/features';
import { offsetOf } from '../../map/mercator';
import type { Overlay, OverlayLayer } from '../../map/overlay';
import type { Handle } from '../../map/useDrag';
import type { ChartColors } from '../../theme';

/** On a shorter leg, a finger on the handle would press one of the waypoints. */
const SHORTEST_LEG_PX = 52;

/** One at the middle of each leg that has a length. */
export function legHandles(waypoints: readonly LatLon[]): Handle[] {
  return waypoints.slice(1).flatMap((to, before) => {
    const from = waypoints[before];
    const { x, y } = offsetOf({ centre: from, zoom: 0 }, to);
    // The chart's filters know only whole zoom levels.
    const fromZoom = Math.ceil(Math.log2(SHORTEST_LEG_PX / Math.hypot(x, y)));
    return Number.isFinite(fromZoom)
      ? { ...middleOf({ from, to }), index: before + 1, fromZoom }
      : [];
  });
}

function layers(ink: ChartColors): OverlayLayer[] {
  const filter: FilterSpecification = ['>=', ['zoom'], ['get', 'fromZoom']];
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

/** A + for each handle. The leg under it receives the press. */
export function handleOverlay(handles: readonly Handle[]): Overlay {
  const features = handles.map((handle) => pointFeature(handle, { fromZoom: handle.fromZoom }));
  return { id: 'leg-handles', features, layers };
}
