import { createStore } from 'zustand/vanilla';

import { barToStoring } from '../lib/charts/address';
import {
  estimatePack,
  shareTiles,
  tilesOf,
  type ChartPack,
  type PackRoute,
} from '../lib/charts/pack';
import { chartSources, type ChartSources } from '../lib/charts/sources';
import { tileKey } from '../lib/charts/tile';
import { SECOND_MS } from '../lib/measures';
import type { Readable } from '../store/readable';
import type { Base } from './base';
import { createDownloader, type Download } from './packDownload';

/** After the offer to undo has gone. */
const ERASE_AFTER_MS = 15 * SECOND_MS;

const RUNNING = { status: 'downloading', failure: null } as const;
const CANCELLED = { status: 'failed', failure: 'cancelled' } as const;

type PacksState = {
  packs: ChartPack[];
  /** Goes up when tiles have been added or erased, so that the chart reads them anew. */
  revision: number;
};

/** The charts that are stored along routes. A pack goes by its route's id. */
export type Packs = {
  state: Readable<PacksState>;
  /** Stores what `estimatePack` promises, in place of the route's earlier pack. */
  store(route: PackRoute): void;
  cancel(routeId: string): void;
  resume(routeId: string): void;
  /** Gives the function that undoes it. */
  remove(routeId: string): () => void;
};

export function startPacks(base: Base): Packs {
  const { device, pulse } = base;
  const { chartPacks: saved, settings } = base.stores;
  const startDownload = createDownloader(base);
  const state = createStore<PacksState>(() => ({
    packs: saved.state.getState().packs,
    revision: 0,
  }));
  /** Deleted packs whose tiles are still whole, and until when. */
  const spared = new Map<ChartPack, number>();
  let active: { routeId: string; download: Download } | null = null;
  // Downloads and erasing take turns, so that no tile vanishes after a download has counted it.
  let turns = Promise.resolve();

  const all = (): ChartPack[] => state.getState().packs;
  const find = (id: string): ChartPack | undefined => all().find(({ routeId }) => routeId === id);
  const without = (id: string): ChartPack[] => all().filter(({ routeId }) => routeId !== id);
  const changed = (id: string, change: Partial<ChartPack>): ChartPack[] =>
    all().map((pack) => (pack.routeId === id ? { ...pack, ...change } : pack));
  const tilesChanged = (): void => state.setState(({ revision }) => ({ revision: revision + 1 }));

  function save(packs: ChartPack[], leftovers = saved.state.getState().leftovers): void {
    saved.update({ packs, leftovers });
    state.setState({ packs });
  }

  function inTurn(job: () => Promise<void>): void {
    turns = turns.then(job).catch(console.error);
  }

  function sources(packs: ChartPack[] = []): ChartSources {
    const packCredits = packs.map(({ credits }) => credits);
    return chartSources(device.tiles, settings.state.getState().ownSources, packCredits);
  }

  /** A pack also owes the credits of those whose tiles it takes over. */
  function creditsAlong(path: ChartPack['path']): ChartPack['credits'] {
    const { credits } = sources(all().filter((pack) => shareTiles(pack.path, path)));
    return { base: credits.base, seamarks: credits.seamarks };
  }

  async function eraseLeftovers(): Promise<void> {
    if (!saved.state.getState().leftovers) return;
    const before = all();
    const kept = [...before, ...spared.keys()];
    await device.tileStore.keepOnly(new Set(kept.flatMap(tilesOf).map(tileKey)));
    if (all() === before && kept.length === before.length) save(before, false);
    tilesChanged();
  }

  async function complete(routeId: string): Promise<void> {
    const pack = find(routeId);
    if (pack?.status !== 'downloading') return;
    const { templates } = sources();
    if (barToStoring(templates)) return save(changed(routeId, CANCELLED));

    save(changed(routeId, { credits: creditsAlong(pack.path) }));
    const download = startDownload(tilesOf(pack), templates);
    active = { routeId, download };
    const failure = await download.ended;
    if (active?.download === download) {
      const status = failure ? 'failed' : 'done';
      save(changed(routeId, { ...download.progress(), status, failure }));
    }
    active = null;
    tilesChanged();
  }

  function queue(routeId: string): void {
    // The room may be needed now, and a pack that is deleted and stored again must get new tiles.
    spared.clear();
    inTurn(eraseLeftovers);
    inTurn(() => complete(routeId));
  }

  function cancel(routeId: string): void {
    if (find(routeId)?.status !== 'downloading') return;
    const download = active?.routeId === routeId ? active.download : null;
    if (download) active = null;
    download?.cancel();
    save(changed(routeId, { ...download?.progress(), ...CANCELLED }));
  }

  function store({ id: routeId, name, waypoints }: PackRoute): void {
    const estimate = estimatePack(waypoints);
    if (!estimate || barToStoring(sources().templates)) return;
    const path = waypoints.map(({ lat, lon }) => ({ lat, lon }));
    const credits = creditsAlong(path);
    cancel(routeId);
    const pack = {
      routeId,
      name,
      path,
      credits,
      ...estimate,
      storedCount: 0,
      bytes: 0,
      ...RUNNING,
    };
    if (find(routeId)) save(changed(routeId, pack), true);
    else save([...all(), pack]);
    queue(routeId);
  }

  function resume(routeId: string): void {
    if (find(routeId)?.status !== 'failed') return;
    save(changed(routeId, RUNNING));
    queue(routeId);
  }

  function remove(routeId: string): () => void {
    cancel(routeId);
    const pack = find(routeId);
    if (pack) spared.set(pack, device.clock.monotonic() + ERASE_AFTER_MS);
    save(without(routeId), true);
    return () => {
      if (!pack || find(routeId)) return;
      const whole = spared.delete(pack);
      save([...all(), whole ? pack : { ...pack, ...CANCELLED, storedCount: 0, bytes: 0 }]);
    };
  }

  pulse.onBeat(() => {
    const progress = active?.download.progress();
    if (active && progress) state.setState({ packs: changed(active.routeId, progress) });
    for (const [pack, until] of spared) {
      if (device.clock.monotonic() < until) continue;
      spared.delete(pack);
      inTurn(eraseLeftovers);
    }
  });
  inTurn(eraseLeftovers);
  for (const { routeId } of all()) inTurn(() => complete(routeId));

  return { state, store, cancel, resume, remove };
}
