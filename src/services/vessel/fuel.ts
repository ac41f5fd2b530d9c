import { createStore } from 'zustand/vanilla';

import type { FuelSystem, Tank, Track, Vessel } from '../../../contract/records';
import { reviveFix, type Fix } from '../../lib/fix';
import { fuelFigures, type FuelFigures } from '../../lib/fuel/figures';
import { charged, fitted, isOnlySetUp, openLedger } from '../../lib/fuel/ledger';
import { fuelBetween, isRunning } from '../../lib/fuel/stretch';
import { fullTank, refuel, setLevel, type Refuel } from '../../lib/fuel/tank';
import { isoTime, MINUTE_MS } from '../../lib/measures';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';
import type { Logbook } from '../logbook/logbook';
import type { Recorder } from '../logbook/recorder';
import type { Position } from '../receivers/position';
import type { Helm } from '../steering/helm';
import { createTankReports } from './tankReports';
import type { OwnVessel } from './vessel';

const SAVE_COUNT_MS = 10_000;
/** A smaller estimate would be announced as 0.0 litres. */
const LEAST_ANNOUNCED_L = 0.05;
/** The longest that a receiver takes to find its position. */
const FIRST_FIX_MS = 5 * MINUTE_MS;

export type FuelState = FuelFigures & {
  vessel: Vessel | null;
  /** Null until the vessel has a fuel system. */
  tank: Tank | null;
  engineSwitch: boolean;
  /** By the switch, or because a motor boat was making way when its speed was last known. */
  engineRunning: boolean;
};

export type Fuel = {
  state: Readable<FuelState>;
  /** A newly described tank is full, unless this follows. */
  setFirstLevel(levelL: number): void;
  setEngine(on: boolean): void;
  /** `calibrate` in lib/fuel/tank tells beforehand what this does to the factor. */
  refuel(taken: Refuel): void;
  setLevel(levelL: number): void;
};

export function createFuel(
  base: Base,
  position: Position,
  recorder: Recorder,
  logbook: Logbook,
  helm: Helm,
  ownVessel: OwnVessel,
): Fuel {
  const { stores, pulse, announcements } = base;
  const { clock } = base.device;
  const reports = createTankReports(base);
  const saved = stores.fuelCount.state.getState();
  let { ledger, engineSwitch } = saved;
  let countedTo = saved.countedTo && reviveFix(saved.countedTo, clock);
  // An engine stopped during a gap in the fixes still ran for part of it.
  let switchedOnSinceCount = engineSwitch;
  // A motor boat's engine does not stop with the fixes, nor with a quick restart.
  let lastSogKn =
    countedTo && clock.monotonic() - countedTo.at < FIRST_FIX_MS ? countedTo.sogKn : null;

  const vessel = (): Vessel | null => ownVessel.state.getState().vessel;

  function snapshot(): FuelState {
    const boat = vessel();
    const gauged = boat?.fuel && ledger ? ledger.tank : null;
    const sogKn = position.liveFix()?.sogKn ?? null;
    const engine = { type: boat?.type ?? 'sail', switchedOn: engineSwitch };
    const engineRunning = isRunning(engine, sogKn ?? lastSogKn);
    return {
      vessel: boat,
      tank: gauged,
      engineSwitch,
      engineRunning,
      ...fuelFigures(boat, gauged, engineRunning, sogKn),
    };
  }

  const state = createStore(snapshot);
  const show = (): void => state.setState(snapshot());
  const save = (): void => stores.fuelCount.update({ ledger, engineSwitch, countedTo });

  /** Makes this the device that publishes the level. */
  function claim(): void {
    const boat = vessel();
    if (boat?.fuel && ledger) reports.claim(ledger, boat);
    save();
    show();
  }

  function keepUp(settled: boolean): void {
    const boat = vessel();
    if (boat?.fuel && ledger) reports.keepUp(ledger, boat, settled);
  }

  /** Brings the count in line with the vessel and the other devices' reports. */
  function reconcile(): void {
    const boat = vessel();
    if (boat?.fuel) {
      const taken = reports.takeIn(ledger && fitted(ledger, boat.fuel), boat);
      ledger = taken && fitted(taken, boat.fuel);
    }
    show();
  }

  function reconcileAndSave(): void {
    reconcile();
    save();
  }

  /** A level that the skipper states already holds whatever was burnt in a gap. */
  function countFrom(tank: Tank, system: FuelSystem): void {
    countedTo = position.liveFix();
    ledger = openLedger(ledger, tank, system, clock.now(), countedTo);
  }

  /** A skipper who opens the app at the berth may end the track before the first fix has come. */
  function trackUpTo({ t }: Fix): Track | null {
    const justEnded = ({ endedAt }: Track): boolean =>
      endedAt !== null && Math.abs(t - Date.parse(endedAt)) < FIRST_FIX_MS;
    return (
      recorder.state.getState().track ??
      stores.tracks.state.getState().items.find(justEnded) ??
      null
    );
  }

  function count(fix: Fix): void {
    const boat = vessel();
    if (boat?.fuel && ledger && countedTo) {
      const engine = { type: boat.type, switchedOn: switchedOnSinceCount };
      const use = fuelBetween(countedTo, fix, boat.fuel, engine, trackUpTo(fix));
      if (!use) return;
      const before = ledger.tank;
      ledger = charged(ledger, use, countedTo, fix);
      const litres = ledger.tank.estimatedL - before.estimatedL;
      if (litres >= LEAST_ANNOUNCED_L) announcements.emit({ kind: 'fuelEstimated', litres });
    }
    countedTo = fix;
    switchedOnSinceCount = engineSwitch;
  }

  reconcile();
  stores.vessels.onEdit(({ fuel: system }) => {
    const wasDescribed = state.getState().tank !== null;
    if (!system || wasDescribed) return reconcileAndSave();
    countFrom(fullTank(system.tankL, 1, isoTime(clock.now())), system);
    claim();
  });
  stores.vessels.onPull(reconcileAndSave);
  stores.tankReports.onPull(reconcileAndSave);
  // Joining withdraws the report of a vessel that gives way to the shared one.
  stores.tankReports.onEdit(({ deleted }) => {
    if (deleted && ledger && isOnlySetUp(ledger)) ledger = null;
  });
  helm.onActivate(claim);
  position.onFix((fix) => {
    const wasRunning = state.getState().engineRunning;
    lastSogKn = fix.sogKn ?? lastSogKn;
    count(fix);
    show();
    // A motor boat starts its engine by getting under way. A phone in a car must not speak for it.
    const aboard = fix.source === 'gateway' || recorder.state.getState().track !== null;
    if (aboard && !wasRunning && state.getState().engineRunning && !reports.isPublishing()) claim();
  });
  position.onStale(show);
  pulse.every(SAVE_COUNT_MS, () => {
    if (ledger && countedTo?.t !== stores.fuelCount.state.getState().countedTo?.t) save();
    keepUp(false);
  });

  return {
    state,
    setFirstLevel(levelL) {
      if (!ledger || levelL >= ledger.system.tankL) return;
      const tank = setLevel(ledger.tank, ledger.system.tankL, levelL);
      ledger = { ...ledger, tank: { ...tank, lastRefuelAt: null } };
      claim();
    },
    setEngine(on) {
      // The skipper's word outranks a speed that is only remembered.
      lastSogKn = null;
      if (on === engineSwitch) return show();
      engineSwitch = on;
      switchedOnSinceCount ||= on;
      save();
      show();
      if (on) claim();
      else keepUp(true);
      logbook.add({ type: 'manoeuvre', manoeuvre: on ? 'engineOn' : 'engineOff' });
    },
    refuel(taken) {
      if (!ledger) return;
      const tank = refuel(ledger.tank, ledger.system.tankL, taken, isoTime(clock.now()));
      if (taken.toFull) countFrom(tank, ledger.system);
      else ledger = { ...ledger, tank };
      claim();
    },
    setLevel(levelL) {
      if (!ledger) return;
      countFrom(setLevel(ledger.tank, ledger.system.tankL, levelL), ledger.system);
      claim();
    },
  };
}
