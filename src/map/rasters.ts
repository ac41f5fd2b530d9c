import type { RasterLayerSpecification } from '@maplibre/maplibre-react-native';

import { CHART_LAYERS, type ChartLayer } from '../../contract/charts';
import {
  layersAt,
  PACK_MAX_ZOOM,
  PACK_MIN_ZOOM,
  PACK_ZOOMS,
  SEAMARKS_MIN_ZOOM,
  serverSet,
  TILES_MAX_ZOOM,
} from '../lib/charts/tile';
import type { Credit, TileLayer, TileSource, TileStore } from '../lib/ports';
import type { Settings } from '../lib/settings';
import type { Level } from './overlay';
import { rasterPaint } from './rasterPaint';
import type { Sheet } from './sheets';

export type Raster = {
  name: TileLayer;
  /** Only on the server's charts, which are listed only while they are in view. */
  credits?: Credit[];
  source: { id: string; tiles: string[]; tileSize: number; minzoom: number; maxzoom: number };
  layer: RasterLayerSpecification & { beforeId: Level };
};

/** The packs on the device: their top zooms for each layer, and a number that changes with their tiles. */
type Stored = Pick<TileStore, 'template'> & {
  topZooms: Record<ChartLayer, readonly number[]>;
  revision: number;
};

/** The server's charts that are in view. */
type Server = { template(layer: ChartLayer): string; sheets: readonly Sheet[] };

/** Tiles from one address and a range of zooms. */
type Band = {
  name: TileLayer;
  id: string;
  template: string;
  level: Level;
  zooms: [least: number, most: number];
  /** The last tile zoom for which it stands in, magnified. Without it, there is no last. */
  shownUpTo?: number;
  credits?: Credit[];
};

/** The map's zoom counts in tiles of 512 px, and it takes the nearest zoom of our 256 px ones. */
const mapZoomLeaving = (tileZoom: number): number => tileZoom - 0.5;

/**
 * In place of a tile that fails, MapLibre magnifies any coarser one that it has. At sea, one cached
 * overview tile would so hide a whole pack. Hence each zoom is a band of its own, with its stored
 * tiles under its live ones but above all coarser ones.
 */
function baseWithPacks(live: string, stored: Stored, underCharts: boolean): Band[] {
  const { template, topZooms, revision } = stored;
  const held = CHART_LAYERS.filter((layer) => topZooms[layer].length > 0);
  if (held.length === 0) return [wholeLayer('base', live)];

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
    return layersAt(zoom, held).map((name) => {
      const top = topZooms[name].includes(zoom);
      // The server's charts lie over the whole base map, and must not hide a buoy.
      const raised = name === 'seamarks' && underCharts;
      const level = raised ? 'storedSeamarks' : (`stored-${name}-${zoom}` as const);
      return {
        name,
        // A source asks for a missing tile only once, so new tiles need a new source.
        id: `${level}-${zoom}-${top ? 'top' : 'inner'}-${revision}`,
        template: template(name),
        level,
        zooms: [zoom, zoom],
        shownUpTo: top ? undefined : zoom,
      };
    });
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

/** A band for each zoom in view, so that the closest tile there is lies on top, stored or live. */
function chartBands(name: ChartLayer, stored: Stored, server: Server): Band[] {
  const bands = new Map<string, Band>();
  for (const sheet of server.sheets.filter(({ layer }) => layer === name)) {
    const { zoom, credit } = sheet;
    const level = `${sheet.stored ? 'stored' : 'live'}-chart-${zoom}` as const;
    const id = `${level}-${name}${sheet.stored ? `-${stored.revision}` : ''}`;
    bands.set(id, {
      name,
      id,
      template: sheet.stored ? stored.template(serverSet(name)) : server.template(name),
      level: name === 'base' ? level : sheet.stored ? 'storedSeamarks' : 'chartSeamarks',
      zooms: [zoom, zoom],
      credits: [...(bands.get(id)?.credits ?? []), credit],
    });
  }
  return [...bands.values()];
}

/** The tile layers that the settings ask for, the base map or satellite view first. */
export function rastersFor(
  templates: TileSource['templates'],
  settings: Pick<Settings, 'chartLayer' | 'seamarksOnSatellite' | 'night'>,
  more?: { stored: Stored; server: Server },
): Raster[] {
  function raster({
    name,
    id,
    template,
    level,
    zooms: [minzoom, maxzoom],
    shownUpTo,
    credits,
  }: Band): Raster {
    return {
      name,
      credits,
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

  const charts = (name: ChartLayer): Band[] =>
    more ? chartBands(name, more.stored, more.server) : [];
  const seamarks = [wholeLayer('seamarks', templates.seamarks), ...charts('seamarks')];
  if (settings.chartLayer === 'base' || templates.satellite === null) {
    const over = charts('base');
    const base = more
      ? baseWithPacks(templates.base, more.stored, over.length > 0)
      : [wholeLayer('base', templates.base)];
    return [...base, ...over, ...seamarks].map(raster);
  }
  const satellite = wholeLayer('satellite', templates.satellite);
  return (settings.seamarksOnSatellite ? [satellite, ...seamarks] : [satellite]).map(raster);
}
