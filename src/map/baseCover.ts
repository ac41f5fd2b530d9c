import { tileUrl } from '../lib/charts/address';
import { type Area, wrapColumn } from '../lib/coast/archive';
import type { Square } from '../lib/coast/piece';
import { SECOND_MS } from '../lib/measures';
import type { Device } from '../lib/ports';
import type { Raster } from './rasters';

/** How long a server's answer holds. A public one is asked no more often. */
export const ANSWER_HOLDS_MS = 30 * SECOND_MS;

/** Whether the area's middle and corners all have a base tile. Its zoom counts in 256 px tiles. */
export type BaseCover = (rasters: readonly Raster[], area: Area) => Promise<boolean>;

/** In the order in which they are asked, the cheapest first. */
const ORIGINS = ['store', 'worldMap', 'ownServer'] as const;

function samplesOf({ z, left, right, top, bottom }: Area): Square[] {
  const middle = [(left + right) >> 1, (top + bottom) >> 1];
  const corners = [left, right].flatMap((x) => [top, bottom].map((y) => [x, y]));
  return [middle, ...corners].map(([x, y]) => ({ z, x: wrapColumn(x, z), y }));
}

/** The address of the tile with which a raster would fill a square, magnified if need be. */
function urlFor({ source, layer }: Raster, { z, x, y }: Square): string | null {
  // The map's zoom is one less than that of its tiles.
  if (z < source.minzoom || z - 1 >= (layer.maxzoom ?? Infinity)) return null;
  const levels = Math.max(0, z - source.maxzoom);
  return tileUrl(source.tiles[0], { z: z - levels, x: x >> levels, y: y >> levels });
}

/** The phones' renderer does not tell which tiles came, so the store and the servers are asked. */
export function createBaseCover(
  { clock, tiles, tileStore }: Pick<Device, 'clock' | 'tiles' | 'tileStore'>,
  worldMaps: readonly (string | null)[],
): BaseCover {
  const answers = new Map<string, { atMs: number; shown: Promise<boolean> }>();
  const [beforeKey, afterKey] = tileStore.template('base').split('base/{z}/{x}/{y}');

  function originOf({ source }: Raster): (typeof ORIGINS)[number] {
    if (worldMaps.includes(source.tiles[0])) return 'worldMap';
    return source.tiles[0].startsWith(beforeKey) ? 'store' : 'ownServer';
  }

  function ask(url: string, question: string, cache: 'default' | 'no-cache'): Promise<boolean> {
    const nowMs = clock.monotonic();
    for (const [key, { atMs }] of answers) if (nowMs - atMs >= ANSWER_HOLDS_MS) answers.delete(key);
    const answer = answers.get(question) ?? { atMs: nowMs, shown: tiles.canShow(url, cache) };
    answers.set(question, answer);
    return answer.shown;
  }

  async function shows(raster: Raster, square: Square): Promise<boolean> {
    const url = urlFor(raster, square);
    if (!url) return false;
    const origin = originOf(raster);
    // A map of the whole world that answers has every tile. Offline, the cache may have this one.
    if (origin === 'worldMap' && (await ask(url, raster.source.tiles[0], 'no-cache'))) return true;
    if (origin !== 'store') return ask(url, url, 'default');
    const key = url.slice(beforeKey.length, url.length - afterKey.length);
    return Boolean(await tileStore.sizeOf(key));
  }

  async function anyShows(rasters: Raster[], square: Square): Promise<boolean> {
    for (const raster of rasters) if (await shows(raster, square)) return true;
    return false;
  }

  return async (rasters, area) => {
    const bases = ORIGINS.flatMap((origin) =>
      rasters.filter((raster) => raster.name !== 'seamarks' && originOf(raster) === origin),
    );
    const shown = await Promise.all(samplesOf(area).map((square) => anyShows(bases, square)));
    return shown.every(Boolean);
  };
}
