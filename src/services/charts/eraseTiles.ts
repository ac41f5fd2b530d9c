import { shareTiles, tilesOf, type Extent } from '../../lib/charts/extent';
import { PACK_MIN_ZOOM, tileKey } from '../../lib/charts/tile';
import type { Base } from '../base';

const TILES_PER_TURN = 1000;
/** Comparing two packs' routes costs about as much as listing this many tiles. */
const COMPARISON_TILES = 200;

/** Erases the tiles of `gone` that none of `kept` needs. Tiles that no list names are left alone. */
export async function eraseTiles(
  { device, pulse }: Base,
  gone: Extent,
  kept: readonly Extent[],
): Promise<void> {
  const unwanted = new Set<string>();
  let work = 0;

  async function pace(tiles: number): Promise<void> {
    work += tiles;
    if (work < TILES_PER_TURN) return;
    work = 0;
    await pulse.nextTurn();
  }

  async function visit(extent: Extent, onKey: (key: string) => void): Promise<void> {
    for (const batch of tilesOf(extent)) {
      await pace(batch.length);
      for (const tile of batch) onKey(tileKey(tile));
    }
  }

  await visit(gone, (key) => unwanted.add(key));
  for (const extent of kept) {
    await pace(COMPARISON_TILES);
    if (unwanted.size > 0 && shareTiles(extent.path, gone.path, PACK_MIN_ZOOM)) {
      await visit(extent, (key) => unwanted.delete(key));
    }
  }
  const keys = [...unwanted];
  for (let first = 0; first < keys.length; first += TILES_PER_TURN) {
    const batch = keys.slice(first, first + TILES_PER_TURN);
    await device.tileStore.remove(batch);
    await pace(batch.length);
  }
}
