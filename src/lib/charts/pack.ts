import { z } from 'zod';

import { latLonSchema, nameSchema, type LatLon } from '../../../contract/records';
import { pathLengthNm } from '../geo/sphere';
import { cellsNear, CORRIDOR_NM, GAPLESS_RADIUS_NM, stepsAlong } from './corridor';
import {
  layersAt,
  PACK_MAX_ZOOM,
  PACK_MIN_ZOOM,
  PACK_ZOOMS,
  type PackLayer,
  type Tile,
} from './tile';

export const MAX_PACK_TILES = 20_000;
/** More than a voyage round the world. Merely walking a longer route would stall the app. */
export const MAX_PACK_ROUTE_NM = 40_000;

/** Assumed, for a coast. Open water is smaller and a town larger. */
const TYPICAL_BYTES: Record<PackLayer, number> = { base: 12_000, seamarks: 1500 };

const creditsSchema = z.array(z.object({ text: z.string(), url: z.string().nullable() }));
const countSchema = z.number().int().min(0);

export const chartPackSchema = z.object({
  routeId: z.string(),
  /** Its own copy of the route, which may be edited or deleted later. */
  name: nameSchema,
  path: z.array(latLonSchema).min(1),
  zoomMax: z.number().int().min(PACK_MIN_ZOOM).max(PACK_MAX_ZOOM),
  tileCount: countSchema,
  storedCount: countSchema,
  bytes: countSchema,
  status: z.enum(['downloading', 'done', 'failed']),
  failure: z
    .enum(['cancelled', 'unreachable', 'busy', 'refused', 'notATile', 'missing', 'diskFull'])
    .nullable(),
  /** Those of the sources that its tiles came from, which outlast a change of address. */
  credits: z.object({ base: creditsSchema, seamarks: creditsSchema }),
});
export type ChartPack = z.infer<typeof chartPackSchema>;
export type PackFailure = NonNullable<ChartPack['failure']>;

export type PackRoute = { id: string; name: string; waypoints: readonly LatLon[] };
export type Estimate = Pick<ChartPack, 'zoomMax' | 'tileCount' | 'bytes'>;

/** The most detailed pack that keeps to the cap. Null if not even the lowest zoom does. */
export function estimatePack(path: readonly LatLon[]): Estimate | null {
  if (pathLengthNm(path) > MAX_PACK_ROUTE_NM) return null;
  const steps = stepsAlong(path);
  let fitting: Estimate | null = null;
  let tileCount = 0;
  let bytes = 0;
  for (const zoomMax of PACK_ZOOMS) {
    const layers = layersAt(zoomMax);
    const room = (MAX_PACK_TILES - tileCount) / layers.length;
    const { size } = cellsNear(steps, GAPLESS_RADIUS_NM, zoomMax, room);
    if (size > room) break;
    tileCount += size * layers.length;
    for (const layer of layers) bytes += size * TYPICAL_BYTES[layer];
    fitting = { zoomMax, tileCount, bytes };
  }
  return fitting;
}

type Extent = Pick<ChartPack, 'path' | 'zoomMax'>;

/** Lowest zoom first, so that half a pack already shows the whole route. */
export function tilesOf({ path, zoomMax }: Extent): Tile[] {
  const steps = stepsAlong(path);
  return PACK_ZOOMS.filter((zoom) => zoom <= zoomMax).flatMap((zoom) => {
    const side = 2 ** zoom;
    return [...cellsNear(steps, GAPLESS_RADIUS_NM, zoom)].flatMap((cell) =>
      layersAt(zoom).map((layer) => ({
        layer,
        z: zoom,
        x: cell % side,
        y: Math.floor(cell / side),
      })),
    );
  });
}

/** Whether the pack takes in the whole corridor of a route as it is now. */
export function covers({ path, zoomMax }: Extent, waypoints: readonly LatLon[]): boolean {
  if (pathLengthNm(waypoints) > MAX_PACK_ROUTE_NM) return false;
  const held = cellsNear(stepsAlong(path), GAPLESS_RADIUS_NM, zoomMax);
  // Without the margin, so that reversing a route or splitting a leg asks for nothing new.
  const needed = cellsNear(stepsAlong(waypoints), CORRIDOR_NM, zoomMax, held.size);
  return [...needed].every((cell) => held.has(cell));
}

export function shareTiles(one: readonly LatLon[], other: readonly LatLon[]): boolean {
  const [ours, theirs] = [one, other].map((path) =>
    cellsNear(stepsAlong(path), GAPLESS_RADIUS_NM, PACK_MIN_ZOOM),
  );
  return [...ours].some((cell) => theirs.has(cell));
}
