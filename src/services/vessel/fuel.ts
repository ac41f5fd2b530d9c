import { createStore } from 'zustand/vanilla';

import type {
  FuelEntry,
  FuelSystem,
  LogEntry,
  PackedRun,
  Tank,
  Track,
  Vessel,
} from '../../../contract/records';
import { reviveFix, type Fix } from '../../lib/fix';
import { fuelFigures, type FuelFigures } from '../../lib/fuel/figures';
import {
  FIRST_FIX_MS,
  fuelBetween,
  isRunning,
  isSurelyCar,
  outrunsBoat,
} from '../../lib/fuel/stretch';
import { isSameCurve, LEAST_SHOWN_L, type Refuel } from '../../lib/fuel/tank';
import { distanceNm } from '../../lib/geo/sphere';
import { MINUTE_MS } from '../../lib/measures';
import type { Collection } from '../../store/collection';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';
import type { Logbook } from '../logbook/logbook';
import type { Recorder } from '../logbook/recorder';
import type { Position } from '../receivers/position';
import { createGauge } from './gauge';
import { reportReleasedCount } from './releasedCount';
import type { OwnVessel } from './vessel';

const SAVE_COUNT_MS = 10_000;
/** With no use to save, the fix is saved once it is this far off or this old. */
const SAVE_FIX_NM = 0.1;
const SAVE_FIX_MS = 4 * MINUTE_MS;
/** A car is slower than the boat for no longer than this. */
const IN_TRAFFIC_MS = 5 * MINUTE_MS;
/** A stop at a lock or a bridge does not end a trip. */
const STOPOVER_MS = 30 * MINUTE_MS;

export type FuelState = FuelFigures & {
  vessel: Vessel | null;
  /** Null while the vessel has no fuel system. */
  tank: Tank | null;
  engineSwitch: boolean;
  /** By the switch, or because a motor boat was making way when its speed was last known. */
  engineRunning: boolean;
  /** The device goes too fast to be aboard the motor boat, and nothing says that it is. */
  ashore: boolean;
  /** A motor boat is on a trip, whose fuel must be counted with the screen locked too. */
  motoring: boolean;
  /** Estimates for journeys that the boat may or may not have made. */
  offers: readonly PackedRun[];
};

export type Fuel = {
  state: Readable<FuelState>;
  entries: Collection<FuelEntry>['state'];
  /** A newly described tank is full, unless this follows. */
  setFirstLevel(levelL: number): void;
  /** Always logged, unless it is switched off with no trip to log that in. */
  setEngine(on: boolean): { entry: LogEntry | null; undo(): void };
  /** Gives the entry's id. `calibrate` tells beforehand what it does to the factor. */
  refuel(taken: Refuel): string;
  setLevel(levelL: number): void;
  /** Null while the fuel log is being read. */
  tankBefore(entryId: string): Tank | null;
  correct(entry: FuelEntry, taken: Refuel): void;
  remove(entryId: string): void;
  restore(entryId: string): void;
  answer(offer: PackedRun, accepted: boolean): void;
};

const systemOf = (vessel: Vessel | null): FuelSystem | undefined =>
  vessel?.fuel ?? vessel?.keptFuel;

export function createFuel(
  base: Base,
  position: Position,
  recorder: Recorder,
  logbook: Logbook,
  ownVessel: OwnVessel,
): Fuel {
  const { stores, pulse, announcements } = base;
  const { fuelCount, fuelEntries } = stores;
  const { clock } = base.device;
  const vessel = (): Vessel | null => ownVessel.state.getState().vessel;
  reportReleasedCount(base, vessel());

  const saved = fuelCount.state.getState();
  const gauge = createGauge(base, () => systemOf(vessel())?.tankL, saveAndShow);
  let { engineSwitch } = saved;
  let countedTo = saved.countedTo && reviveFix(saved.countedTo, clock);
  // An engine stopped during a gap in the fixes still ran for part of it.
  let switchedOnSinceCount = engineSwitch;
  // A motor boat's engine does not stop with the fixes, nor with a quick restart.
  let lastSogKn =
    countedTo && clock.monotonic() - countedTo.at < FIRST_FIX_MS ? countedTo.sogKn : null;
  let [aboardAt, tooFastAt, underPowerAt] = [-Infinity, -Infinity, -Infinity];

  const isAshore = (): boolean =>
    !engineSwitch && tooFastAt > Math.max(aboardAt, clock.monotonic() - IN_TRAFFIC_MS);

  function snapshot(): FuelState {
    const boat = vessel();
    const tank = boat?.fuel ? gauge.tank() : null;
    const sogKn = position.liveFix()?.sogKn ?? null;
    const engine = { type: boat?.type ?? 'sail', switchedOn: engineSwitch };
    const ashore = isAshore();
    const engineRunning = !ashore && isRunning(engine, sogKn ?? lastSogKn);
    return {
      vessel: boat,
      tank,
      engineSwitch,
      engineRunning,
      ashore,
      motoring: tank !== null && clock.monotonic() - underPowerAt < STOPOVER_MS,
      offers: gauge.offers(),
      ...fuelFigures(boat, tank, engineRunning, sogKn),
    };
  }

  const state = createStore(snapshot);
  const show = (): void => state.setState(snapshot());
  const save = (): void => fuelCount.update({ ...gauge.toSave(), engineSwitch, countedTo });

  function saveAndShow(): void {
    save();
    show();
  }

  function turnSwitch(on: boolean): void {
    // The skipper's word outranks a speed that is only remembered.
    lastSogKn = null;
    if (on === engineSwitch) return show();
    engineSwitch = on;
    switchedOnSinceCount ||= on;
    if (!on) gauge.publish('now');
    saveAndShow();
  }

  function enter(event: FuelEntry['event']): string {
    if (event.kind === 'setUp') countedTo = position.liveFix();
    const { id } = gauge.enter(event, countedTo !== null && !position.liveFix());
    saveAndShow();
    return id;
  }

  function amend(change: () => void): void {
    change();
    gauge.refresh();
  }

  /** A skipper who opens the app at the berth may end the track before the first fix has come. */
  function trackUpTo({ t }: Fix): Track | null {
    const last = stores.tracks.state.getState().items.at(-1);
    const justEnded = last?.endedAt && Math.abs(t - Date.parse(last.endedAt)) < FIRST_FIX_MS;
    return recorder.state.getState().track ?? (justEnded ? last : null);
  }

  /** Only a motor boat's speed starts its engine, so only there can a car be taken for it. */
  function judgeWhereabouts({ at, sogKn, source }: Fix, boat: Vessel): void {
    if (boat.type !== 'motor' || !boat.fuel) return;
    if (engineSwitch || source === 'gateway' || recorder.state.getState().track) {
      aboardAt = at;
    } else if (sogKn !== null && outrunsBoat(boat.fuel, sogKn)) {
      const wasAshore = isAshore();
      [tooFastAt, underPowerAt] = [at, -Infinity];
      if (!wasAshore) gauge.takeBack(Math.max(aboardAt, at - IN_TRAFFIC_MS));
    }
    if (!isAshore() && isRunning({ type: 'motor', switchedOn: false }, sogKn)) underPowerAt = at;
  }

  function count(fix: Fix, { fuel: system, type }: Vessel): void {
    const [from, before] = [countedTo, gauge.tank()];
    if (system && isAshore()) {
      // It may be a planing boat after all. Held as a gap, the stretch is offered when it ends.
      const held = outrunsBoat(system, from?.sogKn ?? 0);
      if (held && !isSurelyCar(system, fix.sogKn ?? 0)) return;
    }
    const engine = { type, switchedOn: switchedOnSinceCount };
    const counts = system && from && before && !isAshore();
    const use = counts ? fuelBetween(from, fix, system, engine, trackUpTo(fix)) : undefined;
    if (use === null) return;
    countedTo = fix;
    switchedOnSinceCount = engineSwitch;
    if (!use || !counts) return gauge.endGap();
    gauge.charge(use, [from.at, fix.at]);
    gauge.endGap();
    const litres = (gauge.tank()?.estimatedL ?? 0) - before.estimatedL;
    if (litres >= LEAST_SHOWN_L) announcements.emit({ kind: 'fuelEstimated', litres });
  }

  function isFixUnsaved(): boolean {
    const last = fuelCount.state.getState().countedTo;
    if (!countedTo || !last) return countedTo !== last;
    return (
      Math.abs(countedTo.t - last.t) >= SAVE_FIX_MS || distanceNm(last, countedTo) >= SAVE_FIX_NM
    );
  }

  function noteFigures(before: Vessel | null, system: FuelSystem): void {
    const earlier = systemOf(before);
    if (!gauge.tank()) return void enter({ kind: 'setUp', levelL: null });
    // Release 1.0 kept no figures while it was off, so the tank has just been described anew.
    if (!earlier) enter({ kind: 'level', levelL: system.tankL });
    else if (!before?.fuel) enter({ kind: 'resumed' });
    if (!earlier || !isSameCurve(earlier, system)) enter({ kind: 'curveChanged' });
  }

  gauge.refresh();
  ownVessel.onSave(({ before, after }) => {
    gauge.publish('now');
    if (after.fuel) noteFigures(before, after.fuel);
    saveAndShow();
  });
  stores.vessels.onPull(show);
  logbook.engineAmended.listen(turnSwitch);
  position.onFix((fix) => {
    const boat = vessel();
    lastSogKn = fix.sogKn ?? lastSogKn;
    if (boat) judgeWhereabouts(fix, boat);
    if (boat) count(fix, boat);
    show();
  });
  position.onStale(show);
  pulse.every(SAVE_COUNT_MS, () => {
    if (!state.getState().tank) return;
    gauge.publish('ifDue');
    if (gauge.hasUnsaved() || isFixUnsaved()) save();
    if (state.getState().motoring || state.getState().ashore) show();
  });

  return {
    state,
    entries: fuelEntries.state,
    setFirstLevel(levelL) {
      const { setUpId } = fuelCount.state.getState();
      const entry = setUpId && fuelEntries.get(setUpId);
      if (levelL >= (vessel()?.fuel?.tankL ?? 0)) return;
      if (entry) amend(() => fuelEntries.save({ ...entry, event: { kind: 'setUp', levelL } }));
      else enter({ kind: 'level', levelL });
    },
    setEngine(on) {
      const wasOn = engineSwitch;
      turnSwitch(on);
      const entry = on
        ? logbook.add({ type: 'manoeuvre', manoeuvre: 'engineOn' })
        : logbook.addClosing({ type: 'manoeuvre', manoeuvre: 'engineOff' });
      return {
        entry,
        undo() {
          turnSwitch(wasOn);
          if (entry) logbook.undo(entry);
        },
      };
    },
    refuel: (taken) => enter({ kind: 'refuel', ...taken }),
    setLevel: (levelL) => void enter({ kind: 'level', levelL }),
    tankBefore: gauge.tankBefore,
    correct: (entry, taken) =>
      amend(() => fuelEntries.save({ ...entry, event: { kind: 'refuel', ...taken } })),
    remove: (entryId) => amend(() => fuelEntries.remove(entryId)),
    restore: (entryId) => amend(() => fuelEntries.restore(entryId)),
    answer: gauge.answer,
  };
}
