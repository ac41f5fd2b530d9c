import { createStore } from 'zustand/vanilla';

import { CHART_LAYERS } from '../../../contract/charts';
import { estimatePack, type Estimate } from '../../lib/charts/estimate';
import { shareTiles, tilesOf, type Extent } from '../../lib/charts/extent';
import { dateOf, extentsOf, type ChartPack, type PackRoute } from '../../lib/charts/pack';
import { chartSources, storableLayers, type ChartSources } from '../../lib/charts/sources';
import { PACK_MIN_ZOOM, serverSet, type Tile, type TileSet } from '../../lib/charts/tile';
import { SECOND_MS } from '../../lib/measures';
import { PACKS_FILE } from '../../store/openStores';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';
import { eraseTiles } from './eraseTiles';
import { startPace } from './pace';
import { createDownloader, type Download } from './packDownload';
import type { ServerCharts } from './serverCharts';

/** After the offer to undo has gone. */
const ERASE_AFTER_MS = 15 * SECOND_MS;
/** So often an update saves how far it has come. */
const SAVE_EVERY_MS = 10 * SECOND_MS;

const EMPTY = { storedCount: 0, bytes: 0 };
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
  /** What storing would fetch. Null if there is nothing to store, or too much. */
  estimate(waypoints: PackRoute['waypoints']): Promise<Estimate | null>;
  /** Takes the place of the route's earlier pack. */
  store(route: PackRoute, planned: Estimate): void;
  /** Fetches a whole pack anew. Each old tile stays until its new one has come. */
  update(routeId: string): Promise<void>;
  cancel(routeId: string): void;
  resume(routeId: string): void;
  /** Gives the function that undoes it. */
  remove(routeId: string): () => void;
};

export function startPacks(base: Base, serverCharts: ServerCharts): Packs {
  const { device, pulse } = base;
  const { chartPacks: saved, settings } = base.stores;
  const clock = { monotonic: device.clock.monotonic, nextTurn: pulse.nextTurn };
  const startDownload = createDownloader(base);
  const state = createStore<PacksState>(() => ({
    packs: saved.state.getState().packs,
    revision: 0,
  }));
  /** Deleted packs whose tiles are still whole, and until when. */
  const spared = new Map<ChartPack, number>();
  // A list that is damaged, unreadable or newer may name tiles that the known packs do not.
  const knowsAllPacks = !base.stores.disk.state
    .getState()
    .troubles.some(({ path }) => path === PACKS_FILE);
  let active: { routeId: string; download: Download } | null = null;
  // Downloads and erasing take turns, so that no tile vanishes after a download has counted it.
  let turns = Promise.resolve();

  const all = (): ChartPack[] => state.getState().packs;
  const find = (id: string): ChartPack | undefined => all().find(({ routeId }) => routeId === id);
  const without = (id: string): ChartPack[] => all().filter(({ routeId }) => routeId !== id);
  const changed = (id: string, change: Partial<ChartPack>): ChartPack[] =>
    all().map((pack) => (pack.routeId === id ? { ...pack, ...change } : pack));
  const tilesChanged = (): void => state.setState(({ revision }) => ({ revision: revision + 1 }));

  /** The tiles of `gone` are erased later, unless a pack still needs them. */
  function save(packs: ChartPack[], gone: Extent[] = []): void {
    saved.update({ packs, erasing: [...saved.state.getState().erasing, ...gone] });
    state.setState({ packs });
  }

  function inTurn(job: () => Promise<void>): void {
    turns = turns.then(job).catch(console.error);
  }

  function sources(packs: ChartPack[] = []): ChartSources {
    const packCredits = packs.map(({ credits }) => credits);
    return chartSources(device.tiles, settings.state.getState().ownSources, packCredits);
  }

  function templates(): Partial<Record<TileSet, string>> {
    const addresses = sources().templates;
    const { version } = serverCharts.state.getState();
    return Object.fromEntries([
      ...storableLayers(addresses).map((layer) => [layer, addresses[layer]]),
      ...CHART_LAYERS.map((layer) => [serverSet(layer), serverCharts.template(layer, version)]),
    ]);
  }

  /** A pack also owes the credits of those whose tiles it takes over. */
  function creditsOf({ path, layers }: Extent): ChartPack['credits'] {
    const { credits } = sources(all().filter((pack) => shareTiles(pack.path, path, PACK_MIN_ZOOM)));
    return {
      base: layers.includes('base') ? credits.base : [],
      seamarks: layers.includes('seamarks') ? credits.seamarks : [],
    };
  }

  /** And it is as old as they are. */
  function dateFor({ path, zoomMax }: Extent): number | null {
    const dates = all()
      .filter((pack) => pack.bytes > 0)
      .filter((pack) => shareTiles(pack.path, path, Math.min(zoomMax, pack.zoomMax)))
      .map(dateOf);
    const known = dates.filter((date) => date !== null);
    return known.length < dates.length ? null : Math.min(device.clock.now(), ...known);
  }

  /** With what an earlier pack holds and can no longer be had, so that an update loses nothing. */
  function estimate(path: PackRoute['waypoints'], earlier?: Extent): Promise<Estimate | null> {
    const layers = new Set([...storableLayers(sources().templates), ...(earlier?.layers ?? [])]);
    const { charts } = serverCharts.state.getState();
    const gone = earlier?.charts.filter((held) => !charts.some(({ name }) => name === held.name));
    const offer = { layers: [...layers], charts: [...charts, ...(gone ?? [])] };
    return estimatePack(path, offer, startPace(clock));
  }

  function progressOf(routeId: string, download: Download): Partial<ChartPack> {
    const progress = download.progress();
    const renewal = find(routeId)?.update;
    if (!progress || !renewal) return { ...progress };
    // Its size stays that of the old tiles, which are all still there.
    const renewedCount = download.settledCount();
    return { storedCount: progress.storedCount, update: { ...renewal, renewedCount } };
  }

  async function eraseLeftovers(): Promise<void> {
    const { erasing } = saved.state.getState();
    if (erasing.length === 0 || !knowsAllPacks) return;
    const undoable = [...spared.keys()].flatMap(extentsOf);
    for (const gone of erasing)
      await eraseTiles(base, gone, [...all().flatMap(extentsOf), ...undoable]);
    if (undoable.length === 0) {
      saved.update({ erasing: saved.state.getState().erasing.slice(erasing.length) });
    }
    tilesChanged();
  }

  async function complete(routeId: string): Promise<void> {
    const pack = find(routeId);
    if (pack?.status !== 'downloading') return;

    const tiles: Tile[] = [];
    const pace = startPace(clock);
    for (const batch of tilesOf(pack)) {
      await pace();
      batch.forEach((tile) => tiles.push(tile));
    }
    // It was cancelled or replaced meanwhile.
    if (find(routeId) !== pack) return;

    save(changed(routeId, { credits: creditsOf(pack) }));
    const download = startDownload({
      tiles,
      templates: templates(),
      renewFrom: pack.update?.renewedCount,
    });
    active = { routeId, download };
    const failure = await download.ended;
    if (active?.download === download) conclude(pack, download, failure);
    active = null;
    tilesChanged();
  }

  function conclude(pack: ChartPack, download: Download, failure: ChartPack['failure']): void {
    const progress = progressOf(pack.routeId, download);
    if (failure) return save(changed(pack.routeId, { ...progress, status: 'failed', failure }));
    // Charts of which no tile came are not claimed.
    const charts = pack.charts.filter(({ layer }) => download.draws(serverSet(layer)));
    if (charts.length + pack.layers.length === 0) {
      return save(changed(pack.routeId, { ...EMPTY, status: 'failed', failure: 'missing' }));
    }
    const done = { ...download.progress(), charts, status: 'done', failure, update: null } as const;
    if (!pack.update) return save(changed(pack.routeId, done));
    save(changed(pack.routeId, done), [pack.update.old]);
    inTurn(eraseLeftovers);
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
    save(changed(routeId, { ...(download && progressOf(routeId, download)), ...CANCELLED }));
  }

  function store({ id: routeId, name }: PackRoute, planned: Estimate): void {
    cancel(routeId);
    const origin = { credits: creditsOf(planned), storedAt: dateFor(planned) };
    const pack = { routeId, name, ...planned, ...origin, ...EMPTY, ...RUNNING, update: null };
    const earlier = find(routeId);
    if (earlier) save(changed(routeId, pack), extentsOf(earlier));
    else save([...all(), pack]);
    queue(routeId);
  }

  async function update(routeId: string): Promise<void> {
    const pack = find(routeId);
    const planned = pack?.status === 'done' && (await estimate(pack.path, pack));
    if (!planned || find(routeId) !== pack) return;
    const { path, zoomMax, layers, charts, storedAt, bytes } = pack;
    const renewal = { old: { path, zoomMax, layers, charts, storedAt }, renewedCount: 0 };
    const change = { ...planned, bytes, storedCount: 0, ...RUNNING, storedAt: device.clock.now() };
    save(changed(routeId, { ...change, update: renewal }));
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
    save(without(routeId), pack && extentsOf(pack));
    return () => {
      if (!pack || find(routeId)) return;
      const whole = spared.delete(pack);
      save([...all(), whole ? pack : { ...pack, ...CANCELLED, ...EMPTY, update: null }]);
    };
  }

  pulse.onBeat(() => {
    if (active?.download.progress()) {
      const { routeId, download } = active;
      state.setState({ packs: changed(routeId, progressOf(routeId, download)) });
    }
    for (const [pack, until] of spared) {
      if (device.clock.monotonic() < until) continue;
      spared.delete(pack);
      inTurn(eraseLeftovers);
    }
  });
  pulse.every(SAVE_EVERY_MS, () => {
    if (active && find(active.routeId)?.update) save(all());
  });
  inTurn(eraseLeftovers);
  for (const { routeId } of all()) inTurn(() => complete(routeId));

  return { state, estimate, store, update, cancel, resume, remove };
}
