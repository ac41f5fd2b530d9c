import type {
  CircleLayerSpecification,
  FilterSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';

import type { IconName } from './icons';
import type { Level, OverlayLayer } from './overlay';

/** The icons are drawn at twice their size, to stay sharp on dense screens. */
const ICON_SCALE = 0.5;
/** Labels keep clear of an icon's shape, but may lie on the empty margin around it. */
const ICON_MARGIN_PX = 15;

/** Each of these layers draws the features whose `look` property is one of its `looks`. */
export function wearing(looks: string[]): FilterSpecification {
  return ['match', ['get', 'look'], looks, true, false];
}

export function lineLayer(
  looks: string[],
  paint: LineLayerSpecification['paint'],
  level: Level = 'lines',
): OverlayLayer {
  return {
    type: 'line',
    level,
    filter: wearing(looks),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint,
  };
}

/** A tint through which the chart can still be read. */
export function washLayer(looks: string[], colour: string): OverlayLayer {
  const paint = { 'fill-color': colour, 'fill-opacity': 0.16 };
  return { type: 'fill', level: 'tracks', filter: wearing(looks), paint };
}

export function circleLayer(
  looks: string[],
  paint: CircleLayerSpecification['paint'],
  level: Level = 'symbols',
): OverlayLayer {
  return { type: 'circle', level, filter: wearing(looks), paint };
}

export function ringLayer(looks: string[], radiusPx: number, colour: string): OverlayLayer {
  return circleLayer(looks, {
    'circle-radius': radiusPx,
    'circle-opacity': 0,
    'circle-stroke-color': colour,
    'circle-stroke-width': 2,
  });
}

/** An icon that is never hidden for lack of room, turned by its feature's `rotationDeg`. */
export function iconLayer(
  looks: string[],
  icon: IconName,
  paint: SymbolLayerSpecification['paint'],
  level: Level = 'symbols',
): OverlayLayer {
  return {
    type: 'symbol',
    level,
    filter: wearing(looks),
    layout: {
      'icon-image': icon,
      'icon-size': ICON_SCALE,
      'icon-rotate': ['number', ['get', 'rotationDeg'], 0],
      'icon-allow-overlap': true,
      // Android reads this as a list, and throws on a bare number.
      'icon-padding': [-ICON_MARGIN_PX],
    },
    paint,
  };
}
