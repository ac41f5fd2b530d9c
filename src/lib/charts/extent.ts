import { z } from 'zod';

import { CHART_LAYERS, chartListSchema } from '../../../contract/charts';
import type { LatLon } from '../../../contract/records';
import { pathLengthNm } from '../geo/sphere';
import { cellsNear, CORRIDOR_NM, GAPLESS_RADIUS_NM, stepsAlong } from './corridor';
import {
  layersAt,
  PACK_MAX_ZOOM,
  PACK_MIN_ZOOM,
  PACK_ZOOMS,
  serverSet,
  TILES_MAX_ZOOM,
  type Tile,
  type TileSet,
} from './tile';

/** More than a voyage round the world. Merely walking a longer route would stall the app. */
export const MAX_PACK_ROUTE_NM = 40_000;

function isPosition(point: LatLon | null): boolean {
  return (
    typeof point?.lat === 'number' &&
    typeof point.lon === 'number' &&
    Math.abs(point.lat) <= 90 &&
    Math.abs(point.lon) <= 180
  );
}

/** Says which tiles a pack has. The defaults are for the packs of release 1.0. */
export const extentSchema = z.object({
  // Checked in a plain loop, since the paths of all packs are checked at each change of one.
  path: z.custom<LatLon[]>(
    (path) => Array.isArray(path) && path.length > 0 && path.every(isPosition),
  ),
  /** The whole corridor is held up to this zoom. */
  zoomMax: z.number().int().min(PACK_MIN_ZOOM).max(PACK_MAX_ZOOM),
  /** The layers that come from their tile addresses. */
  layers: z.array(z.enum(CHART_LAYERS)).default([...CHART_LAYERS]),
  /** The server's charts, each with only the part of its cover that is held. */
  charts: chartListSchema.shape.charts.default([]),
});
export type Extent = z.infer<typeof extentSchema>;

/** Each tile once, in batches. Lowest zoom first, so that half a pack already shows the whole route. */
export function* tilesOf({ path, zoomMax, layers, charts }: Extent): Generator<Tile[]> {
  const steps = stepsAlong(path);
  for (let z = PACK_MIN_ZOOM; z <= TILES_MAX_ZOOM; z++) {
    const side = 2 ** z;
    const tilesIn = (set: TileSet, cells: number[]): Tile[] =>
      cells.map((cell) => ({ set, z, x: cell % side, y: Math.floor(cell / side) }));
    const corridor = z <= zoomMax ? [...cellsNear(steps, GAPLESS_RADIUS_NM, z)] : [];
    for (const layer of layersAt(z, layers)) yield tilesIn(layer, corridor);

    for (const layer of CHART_LAYERS) {
      const given = new Set<number>();
      const boxes = charts.flatMap((chart) => (chart.layer === layer ? chart.cover : []));
      for (const { bbox } of boxes.filter(({ zoom }) => zoom === z)) {
        const cells = cellsNear(steps, GAPLESS_RADIUS_NM, z, Infinity, bbox);
        const fresh = [...cells].filter((cell) => !given.has(cell));
        for (const cell of fresh) given.add(cell);
        yield tilesIn(serverSet(layer), fresh);
      }
    }
  }
}

export function zoomRange({ zoomMax, layers, charts }: Extent): { from: number; to: number } {
  const zooms = [
    ...PACK_ZOOMS.filter((zoom) => zoom <= zoomMax && layersAt(zoom, layers).length > 0),
    ...charts.flatMap(({ cover }) => cover.map(({ zoom }) => zoom)),
  ];
  return { from: Math.min(...zooms), to: Math.max(...zooms) };
}

type Corridor = { path: readonly LatLon[]; zoomMax: number };

/** The usual case, which spares walking an ocean's corridor. Either way round. */
function isSameLine(one: readonly LatLon[], other: readonly LatLon[]): boolean {
  const matches = (line: readonly LatLon[]): boolean =>
    line.every(({ lat, lon }, index) => lat === one[index].lat && lon === one[index].lon);
  return one.length === other.length && (matches(other) || matches([...other].reverse()));
}

/** Whether the pack takes in the whole corridor of a route as it is now. */
export function covers({ path, zoomMax }: Corridor, waypoints: readonly LatLon[]): boolean {
  if (isSameLine(path, waypoints)) return true;
  if (pathLengthNm(waypoints) > MAX_PACK_ROUTE_NM) return false;
  const held = cellsNear(stepsAlong(path), GAPLESS_RADIUS_NM, zoomMax);
  // Without the margin, so that reversing a route or splitting a leg asks for nothing new.
  const needed = cellsNear(stepsAlong(waypoints), CORRIDOR_NM, zoomMax, held.size);
  return [...needed].every((cell) => held.has(cell));
}

/** True of a reversed route or a copy. A part of the route is not, as it may get more detail. */
export function isSamePassage(pack: Corridor, waypoints: readonly LatLon[]): boolean {
  return (
    Math.abs(pathLengthNm(pack.path) - pathLengthNm(waypoints)) < CORRIDOR_NM &&
    covers(pack, waypoints) &&
    covers({ path: waypoints, zoomMax: pack.zoomMax }, pack.path)
  );
}

export function shareTiles(
  one: readonly LatLon[],
  other: readonly LatLon[],
  zoom: number,
): boolean {
  const [ours, theirs] = [one, other].map((path) =>
    cellsNear(stepsAlong(path), GAPLESS_RADIUS_NM, zoom),
  );
  return [...ours].some((cell) => theirs.has(cell));
}
