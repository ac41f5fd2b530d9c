import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';

import type { LatLon } from '../../contract/records';
import { PACK_ZOOMS, TILES_MAX_ZOOM } from '../lib/charts/tile';
import type { ChartColors } from '../theme';

/** The chart's stack, from the bottom. A layer names its level, so overlays can come in any order. */
export const LEVELS = [
  'background',
  'ground',
  'tiles',
  ...PACK_ZOOMS.flatMap(
    (zoom) => [`stored-base-${zoom}`, `live-${zoom}`, `stored-seamarks-${zoom}`] as const,
  ),
  'closeTiles',
  ...Array.from(
    { length: TILES_MAX_ZOOM + 1 },
    (_, zoom) => [`stored-chart-${zoom}`, `live-chart-${zoom}`] as const,
  ).flat(),
  'storedSeamarks',
  'seamarks',
  'chartSeamarks',
  'wind',
  'tracks',
  'lines',
  'labels',
  'urgentLabels',
  'symbols',
  'top',
] as const;
export type Level = (typeof LEVELS)[number];

type Levelled<Spec> = Spec extends unknown ? Omit<Spec, 'id' | 'source'> & { level: Level } : never;

export type VectorLayer =
  | CircleLayerSpecification
  | FillLayerSpecification
  | LineLayerSpecification
  | SymbolLayerSpecification;

export type OverlayLayer = Levelled<VectorLayer>;

export type Label = {
  position: LatLon;
  text: string;
  ink: keyof ChartColors;
  /** Wins where labels compete for room. */
  urgent?: boolean;
};

/** What was pressed. A feature can be pressed if it has these two among its properties. */
export type Hit = { kind: string; id: string };

/** One subject on the chart. It is redrawn when its identity changes, so memoise it. */
export type Overlay = {
  id: string;
  features: Feature[];
  labels?: Label[];
  /** Large and ever changing, so the renderer gets only the part near the view. One to a chart. */
  crowded?: boolean;
  layers(ink: ChartColors): OverlayLayer[];
};
