import { setImmediate } from 'node:timers/promises';

import type { Station } from '@neaps/tide-database';

import { DAY_MS, MINUTE_MS } from '../../contract/measures';
import type { LatLon } from '../../contract/records';
import {
  MAX_PROPOSAL_DISTANCE_NM,
  TIDE_KINDS,
  type TideCache,
  type TideEvent,
} from '../../contract/tides';
import { predictTide } from './predict';
import { distanceToNm, stationsAround } from './stations';

/** A single peak wanders less than this from its usual place; a move to a second peak is more. */
const MAX_STRAY_MIN = 60;
/** From one tide to the next. Within some tides of such a jump, a turn may stray less far. */
const JUMP = { leastMin: 50, tides: 3, maxStrayMin: 25 };
/** So that the first and last turns have their neighbours. */
const MARGIN_DAYS = 2;
/** A turn cannot lie farther than half a tide from where it belongs. */
const MAX_DOUBT_MIN = 6 * 60;
/** Of the greatest rise or fall. A smaller one is a pause, which has no sharp time. */
const MIN_RANGE_SHARE = 0.05;
const PAUSE_DOUBT_MIN = 2 * 60;
/** In degrees an hour. Faster constituents arise in shallow water, and double or flatten a peak. */
const MAX_PLAIN_SPEED = 35;
/** Two spring–neap cycles at an equinox, when neaps are weakest and turns vanish soonest. */
const TRIAL = { fromMs: Date.UTC(2026, 2, 5), days: 30 };
/** Of the trial's high or low waters. */
const OFTEN_SHARE = 0.1;
/** Across a headland or an isthmus, high water differs by more. */
const SAME_TIDE_MIN = 2 * 60;
const MAX_CANDIDATES = 12;

type Kind = TideEvent['kind'];
/** A station's turns, and those that it would have without its shallow-water constituents. */
type Turns = { events: TideEvent[]; plain: TideEvent[] };
type Habit = { usualLagMin: Record<Kind, number>; rangeM: number };
type Trial = Habit & Pick<Turns, 'plain'> & { oftenInDoubt: Kind[] };

const ofKind = (kind: Kind, events: TideEvent[]): TideEvent[] =>
  events.filter((event) => event.kind === kind);

async function turnsAround(station: Station, fromMs: number, days: number): Promise<Turns> {
  const { constituents } = await import('@neaps/tide-predictor');
  const slow = station.harmonic_constituents.filter(
    ({ name }) => constituents[name]?.speed < MAX_PLAIN_SPEED,
  );
  const span = [fromMs - MARGIN_DAYS * DAY_MS, days + 2 * MARGIN_DAYS] as const;
  const [real, plain] = await Promise.all([
    predictTide(station, ...span),
    predictTide({ ...station, harmonic_constituents: slow }, ...span),
  ]);
  return { events: real.events, plain: plain.events };
}

/** After the nearest of the others that is of its kind. */
function lagMin({ kind, t }: TideEvent, others: TideEvent[]): number {
  return ofKind(kind, others)
    .map((other) => (Date.parse(t) - Date.parse(other.t)) / MINUTE_MS)
    .reduce((least, lag) => (Math.abs(lag) < Math.abs(least) ? lag : least), MAX_DOUBT_MIN);
}

function medianLagMin(kind: Kind, events: TideEvent[], others: TideEvent[]): number {
  const lags = ofKind(kind, events).map((event) => lagMin(event, others));
  return lags.sort((a, b) => a - b)[Math.floor(lags.length / 2)] ?? 0;
}

/** The rise or fall to a turn, and that from it. */
function rangesAt(events: TideEvent[], index: number): number[] {
  return [events[index - 1], events[index + 1]]
    .filter(Boolean)
    .map(({ heightM }) => Math.abs(heightM - events[index].heightM));
}

/** The stream keeps to the plain tide, so a turn that leaves its usual place on that misleads. */
function withDoubts({ events, plain }: Turns, { usualLagMin, rangeM }: Habit): TideEvent[] {
  const strays = events.map((event) => lagMin(event, plain) - usualLagMin[event.kind]);
  // High and low waters alternate, so every second turn is of the same kind.
  const jumps = strays.flatMap((stray, index) =>
    Math.abs(strays[index + 2] - stray) > JUMP.leastMin ? [index, index + 2] : [],
  );
  return events.map((event, index) => {
    const strayMin = Math.round(Math.abs(strays[index]));
    const isNearJump = jumps.some(
      (at) => events[at].kind === event.kind && Math.abs(at - index) <= 2 * JUMP.tides,
    );
    const isPause = Math.min(...rangesAt(events, index)) < MIN_RANGE_SHARE * rangeM;
    const doubtMin = Math.max(
      strayMin > (isNearJump ? JUMP.maxStrayMin : MAX_STRAY_MIN) ? strayMin : 0,
      isPause ? PAUSE_DOUBT_MIN : 0,
    );
    return { ...event, doubtMin: Math.min(doubtMin, MAX_DOUBT_MIN) };
  });
}

function kindsInDoubt(events: TideEvent[], share: number): Kind[] {
  return TIDE_KINDS.filter((kind) => {
    const all = ofKind(kind, events);
    return all.filter(({ doubtMin }) => doubtMin).length > share * all.length;
  });
}

const trials = new Map<string, Trial>();

/** What is usual at a station is learnt once, from a fixed month, whatever days are asked for. */
async function trialOf(station: Station): Promise<Trial> {
  let trial = trials.get(station.id);
  if (!trial) {
    // Other requests get their turn between two trials.
    await setImmediate();
    const turns = await turnsAround(station, TRIAL.fromMs, TRIAL.days);
    const { events, plain } = turns;
    const habit = {
      usualLagMin: { HW: medianLagMin('HW', events, plain), LW: medianLagMin('LW', events, plain) },
      rangeM: Math.max(0, ...events.flatMap((_, index) => rangesAt(events, index))),
    };
    const oftenInDoubt = kindsInDoubt(withDoubts(turns, habit), OFTEN_SHARE);
    trial = { ...habit, plain: ofKind('HW', plain), oftenInDoubt };
    trials.set(station.id, trial);
  }
  return trial;
}

async function steadyStationFor({ plain }: Trial, place: LatLon): Promise<string | null> {
  for (const station of await stationsAround(place, MAX_CANDIDATES)) {
    if (distanceToNm(station, place) > MAX_PROPOSAL_DISTANCE_NM) continue;
    const other = await trialOf(station);
    const isSameTide = Math.abs(medianLagMin('HW', other.plain, plain)) <= SAME_TIDE_MIN;
    if (isSameTide && other.oftenInDoubt.length === 0) return station.id;
  }
  return null;
}

/** A prediction's turns, each with how far it can be trusted to time a gate. */
export async function judgeSteadiness(
  station: Station,
  { curve, validUntil }: Pick<TideCache, 'curve' | 'validUntil'>,
  place: LatLon,
): Promise<Pick<TideCache, 'events' | 'unsteady'>> {
  const [fromMs, toMs] = [curve[0].t, validUntil].map(Date.parse);
  const trial = await trialOf(station);
  const turns = await turnsAround(station, fromMs, (toMs - fromMs) / DAY_MS);
  const events = withDoubts(turns, trial).filter(
    ({ t }) => Date.parse(t) >= fromMs && Date.parse(t) <= toMs,
  );
  const kinds = [...new Set([...trial.oftenInDoubt, ...kindsInDoubt(events, 0)])];
  if (kinds.length === 0) return { events };
  const isOften = trial.oftenInDoubt.length > 0;
  const steadyStationId = isOften ? await steadyStationFor(trial, place) : null;
  return { events, unsteady: { kinds, steadyStationId } };
}
