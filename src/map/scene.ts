import type {
  BackgroundLayerSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { Feature, FeatureCollection } from 'geojson';

import type { ChartColors } from '../theme';
import { textStyles } from '../theme/typography';
import { pointFeature } from './features';
import { type Level, LEVELS, type Overlay, type OverlayLayer, type VectorLayer } from './overlay';
import type { Raster } from './rasters';

/** All that a renderer draws. */
export type Scene = { ink: ChartColors; rasters: Raster[]; overlays: readonly Overlay[] };

export type VectorSource = {
  id: string;
  data: FeatureCollection;
  layers: (VectorLayer & { beforeId: Level })[];
};

/** It never changes, as a new style reloads the map. Its unseen layers mark the top of each level. */
export const EMPTY_STYLE = {
  version: 8 as const,
  sources: {},
  // Colours change at once: a fade from the day's would flash at night.
  transition: { duration: 0, delay: 0 },
  layers: LEVELS.map(
    (id) =>
      ({ id, type: 'background', layout: { visibility: 'none' } }) satisfies LayerSpecification,
  ),
};

/** Grey and not blue, since the built-in coast does not vouch for its water. */
export function backgroundLayer(
  ink: ChartColors,
): BackgroundLayerSpecification & { beforeId: Level } {
  return {
    id: 'blank',
    type: 'background',
    beforeId: 'background',
    paint: { 'background-color': ink.missingTile },
  };
}

/** Tried in turn, until one leaves the label clear of the others. */
const LABEL_ANCHORS = ['top-left', 'bottom-right', 'bottom-left', 'top-right', 'top', 'bottom'];

function labelLayer(ink: ChartColors, urgent: boolean): OverlayLayer {
  const { fontFamily, fontSize } = textStyles.small;
  return {
    type: 'symbol',
    // MapLibre finds room for the topmost labels first.
    level: urgent ? 'urgentLabels' : 'labels',
    filter: ['==', ['get', 'urgent'], urgent],
    // The phone library takes any list that starts with a word for an expression, hence "literal".
    layout: {
      'text-field': ['get', 'text'],
      'text-font': ['literal', [fontFamily]],
      'text-size': fontSize,
      'text-max-width': 12,
      'text-variable-anchor': ['literal', LABEL_ANCHORS],
      // Urgent symbols are larger, or ringed.
      'text-radial-offset': urgent ? 1.8 : 1.15,
      'text-justify': 'auto',
    },
    paint: { 'text-color': ['get', 'colour'], 'text-halo-color': ink.halo, 'text-halo-width': 1.6 },
  };
}

function source(id: string, features: Feature[], layers: OverlayLayer[]): VectorSource {
  return {
    id,
    data: { type: 'FeatureCollection', features },
    layers: layers.map(({ level, ...layer }, index) => ({
      ...layer,
      id: `${id}-${index}`,
      source: id,
      beforeId: level,
    })),
  };
}

/** Labels get a source of their own: on a phone, a glyph that is missing blanks its whole source. */
export function sourcesOf(
  { id, features, labels, layers }: Overlay,
  ink: ChartColors,
): VectorSource[] {
  const shapes = source(id, features, layers(ink));
  if (!labels) return [shapes];
  const points = labels.map(({ position, text, urgent = false, ink: name }) =>
    pointFeature(position, { text, urgent, colour: ink[name] }),
  );
  return [shapes, source(`${id}-labels`, points, [labelLayer(ink, false), labelLayer(ink, true)])];
}
