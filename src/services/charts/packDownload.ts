import { hostOf, isOpenSeaMap } from '../../lib/charts/address';
import type { ChartPack, PackFailure } from '../../lib/charts/pack';
import { isServerSet, tileKey, type Tile, type TileSet } from '../../lib/charts/tile';
import type { Base } from '../base';
import { createTileFetcher } from './tileFetcher';

const OPEN_REQUESTS = 4;
/** Volunteers run it. */
const OPENSEAMAP = { name: 'OpenSeaMap', openRequests: 2 };
/** One by one, each would wait for the chart to draw a frame. */
const LOOKUPS_AT_ONCE = 250;
/** A few holes in a source do not keep the rest from being stored. This many mean a wrong address. */
const MAX_MISSING_TILES = 50;

export type Download = {
  /** Null while the tiles that are stored already are being counted. */
  progress(): Pick<ChartPack, 'storedCount' | 'bytes'> | null;
  /** How many tiles, from the first on, need no more fetching. */
  settledCount(): number;
  /** Whether a set has any tile that draws something. */
  draws(set: TileSet): boolean;
  cancel(): void;
  /** Null once every tile is stored. Nothing is written after it has resolved. */
  ended: Promise<PackFailure | null>;
};

type Order = {
  tiles: Tile[];
  /** A set that has none may not be fetched. */
  templates: Partial<Record<TileSet, string>>;
  /** From this index on, stored tiles are fetched again. */
  renewFrom?: number;
};

type Job = { index: number; tile: Tile; template: string };
/** The tiles that one server is asked for. Its failure does not hold up the others. */
type Lane = {
  jobs: Job[];
  openRequests: number;
  stopper: AbortController;
  failure: PackFailure | null;
};

export function createDownloader(base: Base): (order: Order) => Download {
  const { tileStore } = base.device;
  const fetchTile = createTileFetcher(base);

  return ({ tiles, templates, renewFrom = Infinity }) => {
    const tally = { storedCount: 0, bytes: 0 };
    const settled = tiles.map(() => false);
    const lanes = new Map<string | null, Lane>();
    /** For each set, one stored tile that draws something. */
    const samples = new Map<TileSet, Tile>();
    /** A broken server says "nothing here" to everything. It is believed once it has sent a tile. */
    const believed = new Set<TileSet>();
    let doubted: Job[] = [];
    let counted = false;
    let missingCount = 0;
    let stopped: PackFailure | null = null;
    let flaw: PackFailure | null = null;

    function stop(reason: PackFailure): void {
      stopped ??= reason;
      for (const { stopper } of lanes.values()) stopper.abort();
    }

    function count(index: number, bytes: number): void {
      settled[index] = true;
      tally.storedCount++;
      tally.bytes += bytes;
    }

    function laneOf(template: string): Lane {
      const { name, openRequests } = isOpenSeaMap(template)
        ? OPENSEAMAP
        : { name: hostOf(template), openRequests: OPEN_REQUESTS };
      const lane = lanes.get(name) ?? {
        jobs: [],
        openRequests,
        stopper: new AbortController(),
        failure: null,
      };
      lanes.set(name, lane);
      return lane;
    }

    function sort(index: number, bytes: number | null): void {
      const tile = tiles[index];
      const template = templates[tile.set];
      if (bytes) samples.set(tile.set, tile);
      // Our server may have got a chart since it last lacked this tile.
      const stale = index >= renewFrom || (bytes === 0 && isServerSet(tile.set));
      if (bytes !== null && !(stale && template)) count(index, bytes);
      else if (template) laneOf(template).jobs.push({ index, tile, template });
      else flaw = 'barred';
    }

    async function findLacking(): Promise<void> {
      for (let first = 0; first < tiles.length; first += LOOKUPS_AT_ONCE) {
        if (stopped) return;
        const batch = tiles.slice(first, first + LOOKUPS_AT_ONCE);
        const sizes = await Promise.all(batch.map((tile) => tileStore.sizeOf(tileKey(tile))));
        sizes.forEach((bytes, offset) => sort(first + offset, bytes));
      }
      for (const { jobs } of lanes.values()) jobs.reverse();
      counted = true;
    }

    async function put({ index, tile }: Job, bytes: Uint8Array): Promise<void> {
      await tileStore.put(tileKey(tile), bytes);
      count(index, bytes.length);
    }

    async function believe(set: TileSet): Promise<void> {
      if (believed.has(set)) return;
      believed.add(set);
      const empty = doubted.filter(({ tile }) => tile.set === set);
      doubted = doubted.filter(({ tile }) => tile.set !== set);
      for (const job of empty) if (!stopped) await put(job, new Uint8Array());
    }

    async function work(lane: Lane): Promise<void> {
      for (let job = lane.jobs.pop(); job && !stopped && !lane.failure; job = lane.jobs.pop()) {
        const { set } = job.tile;
        const outcome = await fetchTile(job.template, job.tile, lane.stopper.signal);
        if (typeof outcome === 'string') {
          if (outcome === 'missing' && ++missingCount < MAX_MISSING_TILES) flaw = outcome;
          else lane.failure ??= outcome;
          if (lane.failure) lane.stopper.abort();
        } else if (outcome.length > 0 || believed.has(set)) {
          await put(job, outcome);
          await believe(set);
        } else {
          doubted.push(job);
        }
      }
    }

    /** Where only empty tiles were left to fetch, a tile that is known to exist tests the server. */
    async function settleDoubts(): Promise<void> {
      for (const [set, template] of new Map(doubted.map((job) => [job.tile.set, job.template]))) {
        const sample = samples.get(set);
        const lane = laneOf(template);
        if (lane.failure || stopped) continue;
        if (sample) {
          const outcome = await fetchTile(template, sample, lane.stopper.signal);
          if (typeof outcome === 'string') lane.failure = outcome;
          else if (outcome.length > 0) await believe(set);
          else flaw ??= set.endsWith('seamarks') ? 'noSeamarks' : 'missing';
        } else if (isServerSet(set)) {
          // A chart's box may reach the route where none of its tiles does.
          for (const { index, tile } of doubted) if (tile.set === set) count(index, 0);
        } else {
          flaw ??= 'noSeamarks';
        }
      }
    }

    async function run(): Promise<PackFailure | null> {
      // Only the store rejects.
      const onStoreFault = (): void => stop('diskFull');
      await findLacking().catch(onStoreFault);
      await Promise.all(
        [...lanes.values()].flatMap((lane) =>
          Array.from({ length: lane.openRequests }, () => work(lane).catch(onStoreFault)),
        ),
      );
      await settleDoubts().catch(onStoreFault);
      if (tally.storedCount === tiles.length) return null;
      return stopped ?? [...lanes.values()].find(({ failure }) => failure)?.failure ?? flaw;
    }

    return {
      progress: () => (counted ? tally : null),
      settledCount: () => (settled.includes(false) ? settled.indexOf(false) : tiles.length),
      draws: (set) => believed.has(set) || samples.has(set),
      cancel: () => stop('cancelled'),
      ended: run(),
    };
  };
}
