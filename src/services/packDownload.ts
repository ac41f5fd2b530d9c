import type { ChartPack, PackFailure } from '../lib/charts/pack';
import { tileKey, type PackLayer, type Tile } from '../lib/charts/tile';
import type { Base } from './base';
import { createTileFetcher } from './tileFetcher';

const MAX_OPEN_REQUESTS = 4;
/** One by one, each would wait for the chart to draw a frame. */
const LOOKUPS_AT_ONCE = 250;
/** A few holes in a source do not keep the rest from being stored. This many mean a wrong address. */
const MAX_MISSING_TILES = 50;

export type Download = {
  /** Null while the tiles that are stored already are being counted. */
  progress(): Pick<ChartPack, 'storedCount' | 'bytes'> | null;
  cancel(): void;
  /** Null once every tile is stored. Nothing is written after it has resolved. */
  ended: Promise<PackFailure | null>;
};

type Downloader = (tiles: Tile[], templates: Record<PackLayer, string>) => Download;

export function createDownloader(base: Base): Downloader {
  const { tileStore } = base.device;
  const fetchTile = createTileFetcher(base);

  return (tiles, templates) => {
    const stopper = new AbortController();
    const tally = { storedCount: 0, bytes: 0 };
    const lacking: Tile[] = [];
    let counted = false;
    let missingCount = 0;
    let failure: PackFailure | null = null;

    function stop(reason: PackFailure): void {
      failure ??= reason;
      stopper.abort();
    }

    function count(bytes: number): void {
      tally.storedCount++;
      tally.bytes += bytes;
    }

    async function findLacking(): Promise<void> {
      for (let first = 0; first < tiles.length; first += LOOKUPS_AT_ONCE) {
        if (failure) return;
        const batch = tiles.slice(first, first + LOOKUPS_AT_ONCE);
        const sizes = await Promise.all(batch.map((tile) => tileStore.sizeOf(tileKey(tile))));
        sizes.forEach((bytes, index) =>
          bytes === null ? lacking.push(batch[index]) : count(bytes),
        );
      }
      lacking.reverse();
      counted = true;
    }

    async function work(): Promise<void> {
      for (let tile = lacking.pop(); tile && !failure; tile = lacking.pop()) {
        const outcome = await fetchTile(templates[tile.layer], tile, stopper.signal);
        if (typeof outcome !== 'string') {
          await tileStore.put(tileKey(tile), outcome);
          count(outcome.length);
        } else if (outcome !== 'missing' || ++missingCount >= MAX_MISSING_TILES) {
          stop(outcome);
        }
      }
    }

    async function run(): Promise<PackFailure | null> {
      // Only the store rejects.
      const onStoreFault = (): void => stop('diskFull');
      await findLacking().catch(onStoreFault);
      await Promise.all(
        Array.from({ length: MAX_OPEN_REQUESTS }, () => work().catch(onStoreFault)),
      );
      return tally.storedCount === tiles.length ? null : (failure ?? 'missing');
    }

    return {
      progress: () => (counted ? tally : null),
      cancel: () => stop('cancelled'),
      ended: run(),
    };
  };
}
