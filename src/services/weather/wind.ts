import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLon } from '../../../contract/records';
import type { Bbox } from '../../../contract/wind';
import type { BackendProblem } from '../../lib/backend';
import { DAY_MS, HOUR_MS, isoTime, MINUTE_MS } from '../../lib/measures';
import type { Place } from '../../lib/route/goTo';
import { areaOf, contains, overlaps, widened } from '../../lib/wind/area';
import { longestForecast, withPlace } from '../../lib/wind/downloads';
import { endMs, headOf, type GridHead } from '../../lib/wind/grid';
import { readWind, type WindReading } from '../../lib/wind/outlook';
import type { Base } from '../base';
import type { Recorder } from '../logbook/recorder';
import type { Position } from '../receivers/position';
import { createGribImport, type GribImport } from './gribImport';
import { createWindCache, type WindCache } from './windCache';

const FRESH_MS = HOUR_MS;
/** How often whatever shows wind calls `ensure` again. */
export const ENSURE_WIND_MS = 5 * MINUTE_MS;
/** The step before the present is needed to interpolate. */
const LOOK_BACK_MS = 6 * HOUR_MS;
const LOOK_AHEAD_MS = 7 * DAY_MS;
const MAX_FORECASTS = 12;

export type WindOutcome = { untilMs: number } | { problem: BackendProblem };

export type WindService = Pick<WindCache, 'state' | 'load' | 'remove' | 'restore'> & {
  /** An import that the table and the chart show alone. `at` takes no notice of it. */
  choice: StoreApi<{ id: string | null }>;
  /** From the grids read so far. Null where none covers that place and time. */
  at(place: LatLon, utcMs: number): WindReading | null;
  /** Reads what is stored for an area and fetches its forecast if due. Resolves to why that failed. */
  ensure(area: Bbox): Promise<BackendProblem | null>;
  /** As `ensure`, and keeps the forecast until it runs out. Resolves to when that is. */
  download(place: Place): Promise<WindOutcome>;
  grib: GribImport;
};

export function createWind(base: Base, position: Position, recorder: Recorder): WindService {
  const { clock, newId } = base.device;
  const { server } = base;
  const { weatherPlace } = base.stores;
  const cache = createWindCache(base);
  const fetching = new Map<string, Promise<BackendProblem | null>>();
  let followed = { reason: '', at: 0 };

  const isFreshFor = (area: Bbox, { origin, storedMs }: GridHead): boolean =>
    origin.kind !== 'import' &&
    contains(origin.asked, area) &&
    Math.abs(clock.now() - storedMs) < FRESH_MS;

  /** Looking at other waters must not push out the forecast that will be needed at sea. */
  function isNeeded(head: GridHead): boolean {
    const { fix } = position.state.getState();
    const { passage } = base.stores.navigation.state.getState();
    const places = [...(fix ? [fix] : []), ...(passage?.waypoints ?? [])];
    return endMs(head) > clock.now() && places.some((each) => overlaps(head.bbox, areaOf([each])));
  }

  function outdatedBy(id: string, asked: Bbox): GridHead[] {
    const { heads } = cache.state.getState();
    const { downloads } = weatherPlace.state.getState();
    const kept = downloads.map(({ place }) => longestForecast(heads, place, clock.now()));
    const replaced: GridHead[] = [];
    const others: GridHead[] = [];
    for (const head of heads) {
      if (head.id === id || head.origin.kind === 'import' || kept.includes(head)) continue;
      (contains(asked, head.origin.asked) ? replaced : others).push(head);
    }
    const needed = others.filter(isNeeded);
    const byWorth = [...needed, ...others.filter((head) => !needed.includes(head))];
    return [...replaced, ...byWorth.slice(MAX_FORECASTS - 1)];
  }

  async function fetchForecast(asked: Bbox): Promise<BackendProblem | null> {
    const answer = await server.current().wind({
      bbox: asked,
      from: isoTime(clock.now() - LOOK_BACK_MS),
      to: isoTime(clock.now() + LOOK_AHEAD_MS),
    });
    if (!answer.ok) return answer.problem;
    const origin = { kind: answer.value.simulated ? 'simulated' : 'forecast', asked } as const;
    const id = newId();
    await cache.add(headOf(answer.value, { id, origin, storedMs: clock.now() }), answer.value);
    await Promise.all(outdatedBy(id, asked).map(cache.erase));
    return null;
  }

  async function ensure(area: Bbox): Promise<BackendProblem | null> {
    const asked = widened(area);
    await cache.load(asked);
    if (cache.state.getState().heads.some((head) => isFreshFor(asked, head))) return null;
    const key = [server.current().address, ...asked].join();
    const running = fetching.get(key) ?? fetchForecast(asked).finally(() => fetching.delete(key));
    fetching.set(key, running);
    return running;
  }

  async function download(place: Place): Promise<WindOutcome> {
    const { downloads } = weatherPlace.state.getState();
    weatherPlace.update({ downloads: withPlace(downloads, place, clock.now()) });
    const problem = await ensure(areaOf([place]));
    if (problem) return { problem };
    const forecast = longestForecast(cache.state.getState().heads, place, clock.now());
    return forecast ? { untilMs: endMs(forecast) } : { problem: 'noForecast' };
  }

  // A log entry reads the wind at once, so the grid at the boat is kept loaded.
  function followBoat(): void {
    const fix = position.liveFix();
    if (!fix) return;
    const area = areaOf([fix]);
    const { track } = recorder.state.getState();
    const reason = [server.current().address, track?.id, ...widened(area)].join();
    if (reason === followed.reason && clock.monotonic() - followed.at < ENSURE_WIND_MS) return;
    followed = { reason, at: clock.monotonic() };
    void (track ? ensure(area) : cache.load(widened(area)));
  }
  position.onFix(followBoat);

  return {
    state: cache.state,
    load: cache.load,
    remove: cache.remove,
    restore: cache.restore,
    choice: createStore<{ id: string | null }>(() => ({ id: null })),
    at: (place, utcMs) => readWind(cache.state.getState().grids, place, utcMs),
    ensure,
    download,
    grib: createGribImport(base, cache),
  };
}
