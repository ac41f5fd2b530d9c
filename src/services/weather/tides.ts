import { createStore } from 'zustand/vanilla';

import type { LatLon } from '../../../contract/records';
import { MAX_STATION_QUERY_LENGTH, MAX_TIDE_DAYS, type StationList } from '../../../contract/tides';
import type { Answer, BackendProblem } from '../../lib/backend';
import { clamp, DAY_MS, HOUR_MS, isoTime, MINUTE_MS } from '../../lib/measures';
import { shortened } from '../../lib/names';
import { gatesNear, gatesOf, gateTarget } from '../../lib/tide/gates';
import { spanOf } from '../../lib/tide/prediction';
import {
  findOwnTide,
  isOutdated,
  roundedPosition,
  targetKey,
  withTide,
  type StoredTide,
  type TideTarget,
} from '../../lib/tide/stored';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';

/** Far enough back for the tide that holds a gate open now. */
const LOOK_BACK_MS = 12 * HOUR_MS;
const NEEDED_AHEAD_MS = 48 * HOUR_MS;
/** A day more than lies ahead, for the look back. */
const DOWNLOAD_DAYS = 8;
export const TIDE_REACH_DAYS = MAX_TIDE_DAYS - 1;
const RETRY_MS = 5 * MINUTE_MS;

type Attempt = { at: number; days: number; loading: boolean; problem: BackendProblem | null };

export type Tides = {
  state: Readable<{ stored: StoredTide[] }>;
  /** The last request under each `targetKey`. */
  attempts: Readable<Record<string, Attempt | undefined>>;
  /** Fetches the days that are needed unless they are stored or were just asked for. Cheap to repeat. */
  want(target: TideTarget): void;
  /** As `want`, but at once. */
  retry(target: TideTarget): void;
  /** The server's stations of that name, the best first. */
  search(name: string, place: LatLon): Promise<Answer<StationList>>;
  /** Stores seven days for a place, the gates near it and those on the active route. */
  download(place: LatLon): Promise<BackendProblem | null>;
};

export function createTides({ device: { clock }, server, stores }: Base): Tides {
  const { tides, routes, navigation } = stores;
  const attempts = createStore<Record<string, Attempt | undefined>>(() => ({}));
  server.state.subscribe(() => attempts.setState({}, true));

  const startMs = (): number => Math.floor(clock.now() / HOUR_MS) * HOUR_MS - LOOK_BACK_MS;

  async function fetchDays(target: TideTarget, days: number): Promise<BackendProblem | null> {
    const backend = server.current();
    const note = (loading: boolean, problem: BackendProblem | null): void =>
      attempts.setState({ [targetKey(target)]: { at: clock.monotonic(), days, loading, problem } });
    note(true, null);
    const answer = await backend.tides({
      ...roundedPosition(target),
      from: isoTime(startMs()),
      days,
      station: target.stationId ?? undefined,
    });
    if (answer.ok) {
      // The age is reckoned on this device's clock, which need not agree with the server's.
      const fresh = { ...answer.value, fetchedAt: isoTime(clock.now()) };
      tides.update({ stored: withTide(tides.state.getState().stored, target, fresh, clock.now()) });
    }
    const problem = answer.ok ? null : answer.problem;
    if (backend === server.current()) note(false, problem);
    return problem;
  }

  function fetchIfLacking(target: TideTarget, pauseMs: number): void {
    const last = attempts.getState()[targetKey(target)];
    const own = findOwnTide(tides.state.getState().stored, target, clock.now());
    // A shorter one would not replace it.
    const outdatedUntilMs = own && isOutdated(own) ? spanOf(own).toMs : 0;
    const aheadMs = Math.max(target.untilMs ?? 0, outdatedUntilMs) - clock.now();
    const untilMs = clock.now() + clamp(aheadMs, NEEDED_AHEAD_MS, TIDE_REACH_DAYS * DAY_MS);
    const days = Math.ceil((untilMs - startMs()) / DAY_MS);
    if (last?.loading) return;
    if (last && days <= last.days && clock.monotonic() - last.at < pauseMs) return;
    if (!own || outdatedUntilMs || spanOf(own).toMs < untilMs) void fetchDays(target, days);
  }

  return {
    state: tides.state,
    attempts,
    want: (target) => fetchIfLacking(target, RETRY_MS),
    retry: (target) => fetchIfLacking(target, 0),
    search: (name, place) =>
      server.current().tideStations({
        name: shortened(name, MAX_STATION_QUERY_LENGTH),
        ...roundedPosition(place),
      }),
    async download(place) {
      const gates = [
        ...gatesNear(routes.state.getState().items, place),
        ...gatesOf(navigation.state.getState().passage?.waypoints ?? []),
      ];
      const targets = [place, ...gates.map(gateTarget)];
      const distinct = [...new Map(targets.map((each) => [targetKey(each), each])).values()];
      const problems = await Promise.all(distinct.map((each) => fetchDays(each, DOWNLOAD_DAYS)));
      return problems.find(Boolean) ?? null;
    },
  };
}
