import type { RasterLayerSpecification } from '@maplibre/maplibre-react-native';

import type { TileLayer, TileSource } from '../lib/ports';
import type { Settings } from '../lib/settings';
import type { Level } from './overlay';

export type Raster = {
  name: TileLayer;
  source: { id: string; tiles: string[]; tileSize: number; minzoom: number; maxzoom: number };
  layer: RasterLayerSpecification & { beforeId: Level };
};

/** OpenSeaMap draws nothing farther out. */
const SEAMARKS_MIN_ZOOM = 9;
const TILES_MAX_ZOOM = 18;

// Spelt out, as the phone library keeps a property's last value when it is merely left out.
const AS_SERVED = {
  'raster-brightness-min': 0,
  'raster-brightness-max': 1,
  'raster-contrast': 0,
  'raster-saturation': 0,
  'raster-hue-rotate': 0,
};

const AT_NIGHT: Record<TileLayer, Partial<typeof AS_SERVED>> = {
  // Water and land are almost equally pale, so they are pulled apart before they are darkened.
  base: { 'raster-saturation': 0.55, 'raster-contrast': 0.9, 'raster-brightness-max': 0.02 },
  // Black topmarks and lettering are lifted to grey, and red and green stay as they are.
  seamarks: {
    'raster-saturation': 0.4,
    'raster-brightness-min': 0.2,
    'raster-brightness-max': 0.55,
  },
  satellite: { 'raster-brightness-max': 0.3 },
};

/** The tile layers that the settings ask for, from the bottom. */
export function rastersFor(
  templates: TileSource['templates'],
  settings: Pick<Settings, 'chartLayer' | 'seamarksOnSatellite' | 'night'>,
): Raster[] {
  function raster(name: TileLayer, template: string): Raster {
    const id = `${name}-tiles`;
    const minzoom = name === 'seamarks' ? SEAMARKS_MIN_ZOOM : 0;
    return {
      name,
      source: { id, tiles: [template], tileSize: 256, minzoom, maxzoom: TILES_MAX_ZOOM },
      layer: {
        id,
        type: 'raster',
        source: id,
        beforeId: name === 'seamarks' ? 'seamarks' : 'tiles',
        paint: { ...AS_SERVED, ...(settings.night && AT_NIGHT[name]) },
      },
    };
  }

  const seamarks = raster('seamarks', templates.seamarks);
  if (settings.chartLayer === 'base' || templates.satellite === null) {
    return [raster('base', templates.base), seamarks];
  }
  const satellite = raster('satellite', templates.satellite);
  return settings.seamarksOnSatellite ? [satellite, seamarks] : [satellite];
}
