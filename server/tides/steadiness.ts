import { setImmediate } from 'node:timers/promises';

import type { Station } from '@neaps/tide-database';

import { MINUTE_MS } from '../../contract/measures';
import type { LatLon } from '../../contract/records';
import { TIDE_KINDS, type TideCache, type TideEvent } from '../../contract/tides';
import { predictTide } from './predict';
import { stationsAround } from './stations';

/** A plain tide's lag at dead neaps stays under this; a move to the other peak exceeds it. */
const MAX_JUMP_MS = 75 * MINUTE_MS;
/** Two spring–neap cycles at an equinox, when neaps are weakest and turns vanish soonest. */
const TRIAL = { fromMs: Date.UTC(2026, 2, 5), days: 30 };
/** A day's two tides may differ by hours, so each is compared with its like. */
const TIDES_PER_DAY = 2;
const MAX_CANDIDATES = 12;

type Kind = TideEvent['kind'];

/** Those whose delay from one day to the next is far from that of the days before and after. */
function jumpingKinds(events: TideEvent[]): Kind[] {
  return TIDE_KINDS.filter((kind) => {
    const timesMs = events.filter((event) => event.kind === kind).map(({ t }) => Date.parse(t));
    const daysMs = timesMs.slice(TIDES_PER_DAY).map((timeMs, i) => timeMs - timesMs[i]);
    return daysMs.slice(2 * TIDES_PER_DAY).some((afterMs, i) => {
      const expectedMs = (daysMs[i] + afterMs) / 2;
      return Math.abs(daysMs[i + TIDES_PER_DAY] - expectedMs) > MAX_JUMP_MS;
    });
  });
}

const trials = new Map<string, Kind[]>();

/** A few days at springs look steady anywhere, so each station is tried once over a month. */
async function jumpingInTrial(station: Station): Promise<Kind[]> {
  let kinds = trials.get(station.id);
  if (!kinds) {
    // Other requests get their turn between two trials.
    await setImmediate();
    kinds = jumpingKinds((await predictTide(station, TRIAL.fromMs, TRIAL.days)).events);
    trials.set(station.id, kinds);
  }
  return kinds;
}

/** Which of a station's turns cannot time a gate, and the nearest station whose turns all can. */
export async function judgeSteadiness(
  station: Station,
  events: TideEvent[],
  place: LatLon,
): Promise<TideCache['unsteady']> {
  const kinds = [...new Set([...(await jumpingInTrial(station)), ...jumpingKinds(events)])];
  if (kinds.length === 0) return undefined;
  for (const other of await stationsAround(place, MAX_CANDIDATES)) {
    if (other.id !== station.id && (await jumpingInTrial(other)).length === 0) {
      return { kinds, steadyStationId: other.id };
    }
  }
  return { kinds, steadyStationId: null };
}
