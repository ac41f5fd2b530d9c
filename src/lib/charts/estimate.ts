import type { Chart, ChartCover } from '../../../contract/charts';
import type { LatLon } from '../../../contract/records';
import type { Bbox } from '../../../contract/wind';
import { destination, pathLengthNm } from '../geo/sphere';
import { areaOf, contains, overlaps, widened } from '../wind/area';
import { cellsNear, GAPLESS_RADIUS_NM, stepsAlong } from './corridor';
import { MAX_PACK_ROUTE_NM, type Extent } from './extent';
import {
  layersAt,
  PACK_MAX_ZOOM,
  PACK_MIN_ZOOM,
  serverSet,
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
  /** False if it does not fit, and then none of it is taken. */
  take(batch: Batch): boolean;
  contents(): Pick<Estimate, 'charts' | 'tileCount' | 'bytes'>;
} {
  const taken = new Map<string, Set<number>>();
  let tileCount = 0;
  const covers = new Map<Chart, ChartCover[]>();
  let bytes = 0;

  function note({ chart, ...cover }: Patch): void {
    const held = covers.get(chart) ?? [];
    if (held.some((other) => holds(other, cover))) return;
    covers.set(chart, [...held.filter((other) => !holds(cover, other)), cover]);
  }

  return {
    take({ set, zoom, cells, patch }) {
      const held = taken.get(`${set}/${zoom}`) ?? new Set();
      const fresh = [...cells].filter((cell) => !held.has(cell));
      if (tileCount + fresh.length > MAX_PACK_TILES) return false;
      for (const cell of fresh) held.add(cell);
      taken.set(`${set}/${zoom}`, held);
      tileCount += fresh.length;
      bytes += fresh.length * TYPICAL_BYTES[set];
      if (patch && cells.size > 0) note(patch);
      return true;
    },
    contents: () => ({
      charts: [...covers].map(([chart, cover]) => ({
        ...chart,
        cover: cover.sort((a, b) => a.zoom - b.zoom),
      })),
      tileCount,
      bytes,
    }),
  };
}

/** The most detailed pack that keeps to the cap. Null if it would hold nothing. */
export async function estimatePack(
  waypoints: readonly LatLon[],
  offer: Offer,
  pace: () => Promise<void>,
): Promise<Estimate | null> {
  if (pathLengthNm(waypoints) > MAX_PACK_ROUTE_NM) return null;
  const path = waypoints.map(({ lat, lon }) => ({ lat, lon }));
  const steps = stepsAlong(path);
  const area = widened(areaOf(steps));
  const patches = offer.charts.flatMap((chart) =>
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

  function* batchesAt(zoom: number): Generator<Batch> {
    const cells = cellsAt(zoom);
    for (const set of layersAt(zoom, offer.layers)) yield { set, zoom, cells };
    for (const patch of patches) if (patch.zoom === zoom) yield batchOf(patch);
  }

  // A zoom is taken whole or not at all, so it is tried in a second basket first.
  const [basket, trial] = [createBasket(), createBasket()];
  async function takeZoom(zoom: number): Promise<boolean> {
    const batches: Batch[] = [];
    for (const batch of batchesAt(zoom)) {
      await pace();
      if (!trial.take(batch)) return false;
      batches.push(batch);
      await pace();
    }
    for (const batch of batches) {
      basket.take(batch);
      await pace();
    }
    return true;
  }

  let zoomMax = PACK_MIN_ZOOM - 1;
  while (zoomMax < PACK_MAX_ZOOM && (await takeZoom(zoomMax + 1))) zoomMax++;
  if (zoomMax < PACK_MIN_ZOOM) return null;

  // The room that is left goes to closer zooms. The smallest come first, and those are harbours.
  const ends = [path[0], path[path.length - 1]];
  const closer: Batch[] = [];
  for (const patch of patches.filter(({ zoom }) => zoom > zoomMax)) {
    for (const part of [...ends.flatMap((end) => around(end, patch)), patch]) {
      const batch = batchOf(part);
      if (batch.cells.size <= MAX_PACK_TILES) closer.push(batch);
      await pace();
    }
  }
  for (const batch of closer.sort((a, b) => a.cells.size - b.cells.size)) {
    basket.take(batch);
    await pace();
  }

  const contents = basket.contents();
  return contents.tileCount > 0 ? { path, zoomMax, layers: offer.layers, ...contents } : null;
}
