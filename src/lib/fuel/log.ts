import type { PackedRun, Tank } from '../../../contract/records';
import { HOUR_MS } from '../measures';
import { afterEntry, NO_TANK, type Entry, type TankState } from './entries';
import {
  dayOf,
  endOf,
  firstAfter,
  greatestOf,
  overlapMs,
  totalsIn,
  unpacked,
  type Run,
} from './runs';
import { burn } from './tank';

/** A few milliseconds of a phone's time. */
const RUNS_PER_STEP = 300;
/** A trip that was only estimated took no longer than at this speed. */
const SLOWEST_TRIP_KN = 4;
/** Two counts of one trip differ by this much. */
const SAME_TRIP_SHARE = 0.05;
const ALWAYS = { from: -Infinity, to: Infinity };

type Day = {
  number: number;
  runs: Map<string, readonly PackedRun[]>;
  entries: Map<string, Entry>;
  /** These three hold once the day is folded. The estimates are what was left to charge of each. */
  after: TankState;
  measured: { runNm: number; ms: number };
  estimates: Run[];
};

/**
 * The tank as a function of the entries and the runs, in whatever order they are put. Each day's
 * outcome is kept, so a change costs only the days from it on.
 */
export type FuelLog = {
  /** Replaces all runs that were put under this name. */
  putRuns(source: string, runs: readonly PackedRun[]): void;
  putEntry(id: string, entry: Entry | null): void;
  /** Does a step of the work that is due, and gives whether all is done. */
  fold(tankL: number): boolean;
  /** These three hold once all is folded. */
  tank(): Tank | null;
  tankBefore(entryId: string): Tank | null;
  /** Of an estimate, from 0 to 1: what the log does not hold already. */
  shareDue(estimate: Run): number;
};

function runsOf(day: Day, estimated: boolean): Run[] {
  const runs: Run[] = [];
  for (const source of day.runs.values())
    for (const run of source) if (run[4] === estimated) runs.push(unpacked(run));
  return runs;
}

/** When the boat moved within an estimate is unknown, so as much as fits may lie in the other. */
function sharedNm(earlier: Run, estimate: Run): number {
  const tripMs = Math.min(earlier.to - earlier.from, (earlier.runNm / SLOWEST_TRIP_KN) * HOUR_MS);
  return earlier.runNm * Math.min(1, overlapMs(earlier, estimate) / tripMs);
}

export function createFuelLog(): FuelLog {
  const days: Day[] = [];
  const daysOfSource = new Map<string, Day[]>();
  const dayOfEntry = new Map<string, Day>();
  const tanksBefore = new Map<string, Tank | null>();
  let foldedCount = 0;
  let foldedTankL = 0;

  /** The day, which must now be folded again. */
  function reopened(number: number): Day {
    let index = days.findLastIndex((day) => day.number <= number);
    if (days[index]?.number !== number) {
      const unfolded = { after: NO_TANK, measured: { runNm: 0, ms: 0 }, estimates: [] };
      days.splice(++index, 0, { number, runs: new Map(), entries: new Map(), ...unfolded });
    }
    foldedCount = Math.min(foldedCount, index);
    return days[index];
  }

  /** By the days up to `last`, whose measured runs may be at hand. */
  function shareDue(estimate: Run, statedAt: number, last: number, atHand?: Run[]): number {
    const [firstDay, lastDay] = [dayOf(estimate.from), dayOf(estimate.to)];
    let [knownNm, knownMs] = [0, 0];
    for (let index = last; days[index]?.number >= firstDay; index--) {
      const day = days[index];
      const runs = index === last ? atHand : undefined;
      const { runNm, ms } =
        day.number > firstDay && day.number < lastDay
          ? day.measured
          : totalsIn(runs ?? greatestOf(runsOf(day, false)), estimate);
      knownNm += runNm;
      knownMs += ms;
      for (const earlier of day.estimates.slice(firstAfter(day.estimates, estimate.from)))
        knownNm += sharedNm(earlier, estimate);
    }
    const gapMs = estimate.to - estimate.from;
    const unknown = 1 - Math.max(knownNm / estimate.runNm, knownMs / gapMs);
    // A stated level holds all that was burnt before it.
    const share = (unknown * overlapMs(estimate, { from: statedAt, to: Infinity })) / gapMs;
    return share > SAME_TRIP_SHARE ? share : 0;
  }

  /** Gives how much work it was. */
  function foldDay(index: number): number {
    const day = days[index];
    const measured = greatestOf(runsOf(day, false));
    // An estimate is charged at its end, when all else that is known of its gap has been.
    const estimates = runsOf(day, true).sort((a, b) => b.from - a.from || b.runNm - a.runNm);
    const entries = [...day.entries.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
    const timeOf = (step: Run | Entry): number => ('event' in step ? step.at : step.to);
    const steps = [...estimates, ...entries].sort((a, b) => timeOf(a) - timeOf(b));
    let state = days[index - 1]?.after ?? NO_TANK;
    let from = -Infinity;

    function charge(calculatedL: number, estimated: boolean): void {
      const { tank } = state;
      state = { ...state, tank: tank && burn(tank, calculatedL, estimated) };
    }

    day.estimates = [];
    for (const step of steps) {
      charge(totalsIn(measured, { from, to: timeOf(step) }).calculatedL, false);
      from = timeOf(step);
      if ('event' in step) {
        tanksBefore.set(step.id, state.tank);
        state = afterEntry(state, step, foldedTankL);
        continue;
      }
      const share = shareDue(step, state.statedAt, index, measured);
      charge(step.calculatedL * share, true);
      if (share > 0) day.estimates.push({ ...step, runNm: step.runNm * share });
    }
    charge(totalsIn(measured, { from, to: Infinity }).calculatedL, false);
    day.after = state;
    day.measured = totalsIn(measured, ALWAYS);
    return 1 + measured.length + steps.length;
  }

  const latest = (): TankState => days.at(-1)?.after ?? NO_TANK;

  return {
    putRuns(source, runs) {
      for (const { number } of daysOfSource.get(source) ?? []) reopened(number).runs.delete(source);
      const byDay = new Map<number, PackedRun[]>();
      for (const run of runs) {
        const number = dayOf(endOf(run));
        if (!byDay.get(number)?.push(run)) byDay.set(number, [run]);
      }
      const touched = [...byDay].map(([number, ofDay]) => {
        const day = reopened(number);
        day.runs.set(source, ofDay);
        return day;
      });
      daysOfSource.set(source, touched);
    },
    putEntry(id, entry) {
      const before = dayOfEntry.get(id);
      if (before) reopened(before.number).entries.delete(id);
      if (!entry) return void dayOfEntry.delete(id);
      const day = reopened(dayOf(entry.at));
      day.entries.set(id, entry);
      dayOfEntry.set(id, day);
    },
    fold(tankL) {
      if (tankL !== foldedTankL) [foldedTankL, foldedCount] = [tankL, 0];
      for (let work = 0; foldedCount < days.length && work < RUNS_PER_STEP; foldedCount++)
        work += foldDay(foldedCount);
      return foldedCount === days.length;
    },
    tank: () => latest().tank,
    tankBefore: (entryId) => tanksBefore.get(entryId) ?? null,
    shareDue: (estimate) => shareDue(estimate, latest().statedAt, days.length - 1),
  };
}
