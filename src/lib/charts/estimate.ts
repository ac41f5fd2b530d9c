import type { Chart, ChartCover } from '../../../contract/charts';
import type { LatLon } from '../../../contract/records';
import type { Bbox } from '../../../contract/wind';
import { destination, pathLengthNm } from '../geo/sphere';
import { areaOf, contains, overlaps, widened } from '../wind/area';
import { cellsNear, GAPLESS_RADIUS_NM, stepsAlong } from './corridor';
import { MAX_PACK_ROUTE_NM, tilesIn, type Extent } from './extent';
import {
  layersAt,
  PACK_MIN_ZOOM,
  PACK_ZOOMS,
  serverSet,
  tileKey,
  TILES_MAX_ZOOM,
  type TileSet,
} from './tile';

export const MAX_PACK_TILES = 20_000;
/** Round the first and the last waypoint, where the closest zooms matter most. */
const HARBOUR_NM = 1;

/** Assumed, for a coast. Open water is smaller and a town larger. */
const TYPICAL_BYTES: Record<TileSet, number> = {
  base: 12_000,
  seamarks: 1500,
  'server-base': 20_000,
  'server-seamarks': 1500,
};

/** What may be stored. */
export type Offer = Pick<Extent, 'layers' | 'charts'>;
export type Estimate = Extent & { tileCount: number; bytes: number };

/** One box of one chart at one zoom. */
type Patch = ChartCover & { chart: Chart };
/** Tiles of one set. A chart's come with the patch that they lie in. */
type Batch = { set: TileSet; zoom: number; cells: Set<number>; patch?: Patch };

/** The part of a patch that lies round a harbour, if any does. */
function around(harbour: LatLon, patch: Patch): Patch[] {
  const [north, east, south, west] = [0, 90, 180, 270].map((bearingDeg) =>
    destination(harbour, bearingDeg, HARBOUR_NM),
  );
  const bbox: Bbox = [
    Math.max(patch.bbox[0], west.lon > harbour.lon ? -180 : west.lon),
    Math.max(patch.bbox[1], south.lat),
    Math.min(patch.bbox[2], east.lon < harbour.lon ? 180 : east.lon),
    Math.min(patch.bbox[3], north.lat),
  ];
  return bbox[0] < bbox[2] && bbox[1] < bbox[3] ? [{ ...patch, bbox }] : [];
}

const holds = (outer: ChartCover, inner: ChartCover): boolean =>
  outer.zoom === inner.zoom && contains(outer.bbox, inner.bbox);

/** Takes tiles for as long as they keep to the cap. */
function createBasket(): {
  take(batches: Batch[]): boolean;
  contents(): Pick<Estimate, 'charts' | 'tileCount' | 'bytes'>;
} {
  const keys = new Set<string>();
  const covers = new Map<Chart, ChartCover[]>();
  let bytes = 0;
  return {
    take(batches) {
      const fresh = new Map<string, TileSet>();
      for (const { set, zoom, cells } of batches) {
        for (const key of tilesIn(set, zoom, cells).map(tileKey)) {
          if (!keys.has(key)) fresh.set(key, set);
        }
        if (keys.size + fresh.size > MAX_PACK_TILES) return false;
      }
      for (const [key, set] of fresh) {
        keys.add(key);
        bytes += TYPICAL_BYTES[set];
      }
      for (const { patch, cells } of batches) {
        if (!patch || cells.size === 0) continue;
        const { chart, ...cover } = patch;
        const held = covers.get(chart) ?? [];
        if (held.some((other) => holds(other, cover))) continue;
        covers.set(chart, [...held.filter((other) => !holds(cover, other)), cover]);
      }
      return true;
    },
    contents: () => ({
      charts: [...covers].map(([chart, cover]) => ({
        ...chart,
        cover: cover.sort((a, b) => a.zoom - b.zoom),
      })),
      tileCount: keys.size,
      bytes,
    }),
  };
}

/** The most detailed pack that keeps to the cap. Null if it would hold nothing. */
export function estimatePack(waypoints: readonly LatLon[], offer: Offer): Estimate | null {
  if (pathLengthNm(waypoints) > MAX_PACK_ROUTE_NM) return null;
  const path = waypoints.map(({ lat, lon }) => ({ lat, lon }));
  const steps = stepsAlong(path);
  const area = widened(areaOf(steps));
  let patches = offer.charts.flatMap((chart) =>
    chart.cover
      .filter(({ zoom }) => zoom >= PACK_MIN_ZOOM && zoom <= TILES_MAX_ZOOM)
      .filter(({ bbox }) => overlaps(area, bbox))
      .map((cover) => ({ ...cover, chart })),
  );
  const cellsAt = (zoom: number, bbox?: Bbox): Set<number> =>
    cellsNear(steps, GAPLESS_RADIUS_NM, zoom, MAX_PACK_TILES, bbox);
  const batchOf = (patch: Patch): Batch => ({
    set: serverSet(patch.chart.layer),
    zoom: patch.zoom,
    cells: cellsAt(patch.zoom, patch.bbox),
    patch,
  });
  const basket = createBasket();

  let zoomMax: number | null = null;
  for (const zoom of PACK_ZOOMS) {
    const cells = cellsAt(zoom);
    const fits = basket.take([
      ...layersAt(zoom, offer.layers).map((set) => ({ set, zoom, cells })),
      ...patches.filter((patch) => patch.zoom <= zoom).map(batchOf),
    ]);
    if (!fits) break;
    zoomMax = zoom;
    patches = patches.filter((patch) => patch.zoom > zoom);
  }
  if (zoomMax === null) return null;

  // The room that is left goes to closer zooms. The smallest come first, and those are harbours.
  const ends = [path[0], path[path.length - 1]];
  const closer = patches
    .flatMap((patch) => [...ends.flatMap((end) => around(end, patch)), patch])
    .map(batchOf)
    .sort((a, b) => a.cells.size - b.cells.size);
  for (const batch of closer) if (batch.cells.size <= MAX_PACK_TILES) basket.take([batch]);

  const contents = basket.contents();
  return contents.tileCount > 0 ? { path, zoomMax, layers: offer.layers, ...contents } : null;
}
