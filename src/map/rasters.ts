import type { RasterLayerSpecification } from '@maplibre/maplibre-react-native';

import {
  layersAt,
  PACK_MAX_ZOOM,
  PACK_MIN_ZOOM,
  PACK_ZOOMS,
  SEAMARKS_MIN_ZOOM,
} from '../lib/charts/tile';
import type { TileLayer, TileSource, TileStore } from '../lib/ports';
import type { Settings } from '../lib/settings';
import type { Level } from './overlay';
import { rasterPaint } from './rasterPaint';

export type Raster = {
  name: TileLayer;
  source: { id: string; tiles: string[]; tileSize: number; minzoom: number; maxzoom: number };
  layer: RasterLayerSpecification & { beforeId: Level };
};

/** The packs on the device: each one's top zoom, and a number that changes with their tiles. */
type Stored = Pick<TileStore, 'template'> & { topZooms: readonly number[]; revision: number };

/** Tiles from one address and a range of zooms. */
type Band = {
  name: TileLayer;
  id: string;
  template: string;
  level: Level;
  zooms: [least: number, most: number];
  /** The last tile zoom for which it stands in, magnified. Without it, there is no last. */
  shownUpTo?: number;
};

const TILES_MAX_ZOOM = 18;
/** The map's zoom counts in tiles of 512 px, and it takes the nearest zoom of our 256 px ones. */
const mapZoomLeaving = (tileZoom: number): number => tileZoom - 0.5;

/**
 * In place of a tile that fails, MapLibre magnifies any coarser one that it has. At sea, one cached
 * overview tile would so hide a whole pack. Hence each zoom is a band of its own, with its stored
 * tiles under its live ones but above all coarser ones.
 */
function baseWithPacks(live: string, { template, topZooms, revision }: Stored): Band[] {
  function liveBand(level: Level, least: number, most: number): Band {
    // It stays for one more zoom, to fill in while the next band loads.
    const shownUpTo = most < TILES_MAX_ZOOM ? most + 1 : undefined;
    return {
      name: 'base',
      id: `base-from-${least}`,
      template: live,
      level,
      zooms: [least, most],
      shownUpTo,
    };
  }

  function storedBands(zoom: number): Band[] {
    const top = topZooms.includes(zoom);
    return layersAt(zoom).map((name) => ({
      name,
      // A source asks for a missing tile only once, so new tiles need a new source.
      id: `stored-${name}-${zoom}-${top ? 'top' : 'inner'}-${revision}`,
      template: template(name),
      level: `stored-${name}-${zoom}`,
      zooms: [zoom, zoom],
      shownUpTo: top ? undefined : zoom,
    }));
  }

  return [
    liveBand('tiles', 0, PACK_MIN_ZOOM - 1),
    ...PACK_ZOOMS.flatMap((zoom) => [...storedBands(zoom), liveBand(`live-${zoom}`, zoom, zoom)]),
    liveBand('closeTiles', PACK_MAX_ZOOM + 1, TILES_MAX_ZOOM),
  ];
}

function wholeLayer(name: TileLayer, template: string): Band {
  const band = { name, id: `${name}-tiles`, template };
  return name === 'seamarks'
    ? { ...band, level: 'seamarks', zooms: [SEAMARKS_MIN_ZOOM, TILES_MAX_ZOOM] }
    : { ...band, level: 'tiles', zooms: [0, TILES_MAX_ZOOM] };
}

/** The tile layers that the settings ask for, the lowest first. */
export function rastersFor(
  templates: TileSource['templates'],
  settings: Pick<Settings, 'chartLayer' | 'seamarksOnSatellite' | 'night'>,
  stored?: Stored,
): Raster[] {
  function raster({
    name,
    id,
    template,
    level,
    zooms: [minzoom, maxzoom],
    shownUpTo,
  }: Band): Raster {
    return {
      name,
      source: { id, tiles: [template], tileSize: 256, minzoom, maxzoom },
      layer: {
        id,
        type: 'raster',
        source: id,
        beforeId: level,
        ...(shownUpTo !== undefined && { maxzoom: mapZoomLeaving(shownUpTo) }),
        paint: rasterPaint(name, settings.night),
      },
    };
  }

  const seamarks = wholeLayer('seamarks', templates.seamarks);
  if (settings.chartLayer === 'base' || templates.satellite === null) {
    const base = stored?.topZooms.length
      ? baseWithPacks(templates.base, stored)
      : [wholeLayer('base', templates.base)];
    return [...base, seamarks].map(raster);
  }
  const satellite = wholeLayer('satellite', templates.satellite);
  return (settings.seamarksOnSatellite ? [satellite, seamarks] : [satellite]).map(raster);
}
