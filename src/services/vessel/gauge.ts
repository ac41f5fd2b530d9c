import type { FuelEntry, FuelEvent, PackedRun, Tank } from '../../../contract/records';
import type { FuelCount } from '../../lib/fuel/count';
import { afterEntry, NO_TANK, statesLevel } from '../../lib/fuel/entries';
import { packed, unpacked, type Run } from '../../lib/fuel/runs';
import { FIRST_FIX_MS, MOVED_ON_NM, type Use } from '../../lib/fuel/stretch';
import { burn, resized } from '../../lib/fuel/tank';
import { clamp, isoTime } from '../../lib/measures';
import type { Base } from '../base';
import { CLOCK_DOUBT_MS, createFuelClock } from './fuelClock';
import { createLogReader } from './logReader';
import { createOwnUse } from './ownUse';

const MAX_OFFERS = 3;
/** Less is not worth a write. A boat that swings at anchor with the engine on burns as little. */
const LEAST_SAVED_L = 0.002;
/** More than two devices can differ by, or they would raise the lead in turn. */
const LEAST_LEAD_MS = 3 * CLOCK_DOUBT_MS;
const LEAST_LOST_L = 0.5;
const LOG_FILE = /^(fuel-|tank-)/;

/** Two moments on the monotonic clock. */
type Stretch = [fromMs: number, toMs: number];

/**
 * Writes this device's facts into the fuel log, and holds what the log comes to. A new fact moves
 * the tank at once, so the gauge is right while a long log is still being read.
 */
export type Gauge = {
  tank(): Tank | null;
  offers(): readonly PackedRun[];
  tankBefore(entryId: string): Tank | null;
  charge(use: Use, stretch: Stretch): void;
  /** Takes back the unpublished use since this moment on the monotonic clock. */
  takeBack(sinceMs: number): void;
  answer(offer: PackedRun, accepted: boolean): void;
  /** `inGap` if the boat may have made a trip that the next fix will tell of. */
  enter(event: FuelEvent, inGap: boolean): FuelEntry;
  endGap(): void;
  refresh(): void;
  /** Sends the use to the other devices: now, or only if it is time. */
  publish(when: 'now' | 'ifDue'): void;
  hasUnsaved(): boolean;
  toSave(): Partial<FuelCount>;
};

/** `onChange` follows every change but that by a measured use. */
export function createGauge(
  base: Base,
  tankL: () => number | undefined,
  onChange: () => void,
): Gauge {
  const { fuelCount, fuelEntries, fuelUse, disk } = base.stores;
  const clock = createFuelClock(base);
  const ownUse = createOwnUse(base);
  let { tank, tankL: sizedL, offers, loggedTo, setUpId, enteredInGap } = fuelCount.state.getState();
  let enteredAt = 0;
  let folded = false;

  const reader = createLogReader(base, ownUse, tankL, (log) => {
    const isFirst = !folded;
    folded = true;
    clock.raiseLead(reader.leadMs());
    if (isFirst && tank && hasLostFacts(tank, log.tank())) return keepLevel(tank);
    [tank, sizedL] = [log.tank(), tankL() ?? sizedL];
    // Another device may have counted the trip, or given a level since.
    const open = offers.filter((offer) => log.shareDue(unpacked(offer)) > 0);
    if (open.length < offers.length) offers = open;
    onChange();
  });
  const lastEntryAt = (): number => Math.max(enteredAt, reader.lastEntryAt());
  const lastFactAt = (): number => Math.max(loggedTo, reader.lastFactAt());

  // Otherwise a fact from a fast clock would have all later use stacked up behind it.
  base.pulledPages.listen(({ now, more }) => {
    const aheadMs = lastFactAt() - clock.now();
    if (!now || more || !folded || aheadMs < LEAST_LEAD_MS) return;
    clock.raiseLead(clock.leadMs() + aheadMs);
    fuelUse.save({ runs: [], leadMs: clock.leadMs() });
    onChange();
  });

  function hasLostFacts(shown: Tank, read: Tank | null): boolean {
    const { troubles } = disk.state.getState();
    const damaged = troubles.some(
      ({ trouble, path }) => trouble === 'damaged' && LOG_FILE.test(path),
    );
    return damaged && (!read || Math.abs(read.levelL - shown.levelL) > LEAST_LOST_L);
  }

  /** Places it after every known fact. */
  function saveEntry(event: FuelEvent, earliestAt: number): FuelEntry {
    ownUse.publish();
    loggedTo = enteredAt = Math.max(earliestAt, lastFactAt() + 1);
    return fuelEntries.save({ at: enteredAt, time: isoTime(base.device.clock.now()), event });
  }

  /** It follows the last known fact, so that what other devices have counted since still counts. */
  function keepLevel({ levelL }: Tank): void {
    saveEntry({ kind: 'level', levelL }, 0);
    reader.refresh();
  }

  /** No clock can put new use before an entry that is known, or on top of this device's own. */
  function placed({ calculatedL, runNm, basis }: Use, [fromMs, toMs]: Stretch): Run {
    const ms = Math.max(1, Math.floor(toMs - fromMs));
    const estimated = basis !== 'measured';
    const earliest = estimated ? lastFactAt() + 1 : Math.max(loggedTo, lastEntryAt()) + ms;
    const to = Math.max(clock.timeOf(toMs), earliest, reader.lastFactAt());
    return { from: Math.max(to - ms, loggedTo), to, calculatedL, runNm, estimated };
  }

  function fitted(): Tank | null {
    const sizeL = tankL() ?? sizedL;
    if (tank && sizeL !== sizedL) tank = resized(tank, sizedL, sizeL);
    if (tank && tank.levelL > sizeL) tank = { ...tank, levelL: sizeL };
    sizedL = sizeL;
    return tank;
  }

  function add(run: Run, inStatedLevel = false): void {
    ownUse.add(run, lastEntryAt());
    loggedTo = Math.max(loggedTo, run.to);
    if (!inStatedLevel) tank &&= burn(tank, run.calculatedL, run.estimated);
  }

  function take(run: Run, { basis }: Use): void {
    if (basis === 'doubtful') offers = [...offers, packed(run)].slice(-MAX_OFFERS);
    else add(run);
  }

  /** Takes the share of an estimate that came before an entry in its gap, and gives the rest. */
  function takeEarlierShare(use: Use, gapMs: number): Use {
    const entry = enteredInGap && fuelEntries.get(enteredInGap.id);
    if (!enteredInGap || !entry || use.basis === 'measured') return use;
    const sinceMs = clamp(base.device.clock.now() - Date.parse(entry.time), 0, gapMs);
    // A fix that soon shows where the entry was made.
    const share = sinceMs < FIRST_FIX_MS ? 1 : 1 - sinceMs / gapMs;
    if (share === 0) return use;
    const from = Math.min(
      Math.max(Math.round(entry.at - gapMs + sinceMs), enteredInGap.from),
      entry.at - 1,
    );
    const part = (of: number): Use => ({
      ...use,
      calculatedL: use.calculatedL * of,
      runNm: use.runNm * of,
    });
    const run = { ...part(share), from, to: entry.at, estimated: true };
    // Before a given level it only bears on the calibration, so there is nothing to ask.
    if (statesLevel(entry.event)) add(run, true);
    else take(run, use);
    return part(1 - share);
  }

  function publish(): void {
    if (ownUse.unpublished().length > 0) setUpId = undefined;
    ownUse.publish();
    reader.refresh();
  }

  return {
    tank: fitted,
    offers: () => offers,
    tankBefore: reader.tankBefore,
    charge(use, stretch) {
      if (use.calculatedL === 0) return;
      const rest = takeEarlierShare(use, stretch[1] - stretch[0]);
      if (rest.calculatedL > 0) take(placed(rest, stretch), rest);
      // The app may have been opened only for a look.
      if (use.runNm > MOVED_ON_NM) publish();
      else if (use.basis !== 'measured') reader.refresh();
    },
    takeBack(sinceMs) {
      ownUse.dropAfter(clock.timeOf(sinceMs));
      reader.refresh();
    },
    answer(offer, accepted) {
      if (!offers.includes(offer)) return;
      offers = offers.filter((each) => each !== offer);
      if (accepted) add(unpacked(offer));
      publish();
      onChange();
    },
    enter(event, inGap) {
      const from = enteredInGap?.from ?? loggedTo;
      const entry = saveEntry(event, clock.now());
      tank = afterEntry({ ...NO_TANK, tank: fitted() }, entry, sizedL).tank;
      setUpId = event.kind === 'setUp' ? entry.id : undefined;
      if (statesLevel(event)) offers = [];
      if (inGap && (statesLevel(event) || (event.kind === 'refuel' && !enteredInGap)))
        enteredInGap = { id: entry.id, from };
      reader.refresh();
      return entry;
    },
    endGap: () => (enteredInGap = undefined),
    refresh: reader.refresh,
    publish: (when) => void ((when === 'now' || ownUse.isDue()) && publish()),
    hasUnsaved() {
      const saved = fuelCount.state.getState();
      return (
        Math.abs((tank?.calculatedL ?? 0) - (saved.tank?.calculatedL ?? 0)) >= LEAST_SAVED_L ||
        Math.abs(clock.skewMs() - saved.skewMs) > CLOCK_DOUBT_MS ||
        ownUse.unwritten().length < saved.runs.length
      );
    },
    toSave: () => ({
      tank,
      tankL: sizedL,
      offers,
      setUpId,
      enteredInGap,
      loggedTo,
      runs: ownUse.unwritten(),
      skewMs: clock.skewMs(),
      leadMs: clock.leadMs(),
    }),
  };
}
