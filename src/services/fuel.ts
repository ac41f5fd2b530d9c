import { createStore } from 'zustand/vanilla';

import type { Tank, Vessel } from '../../contract/records';
import { reviveFix, type Fix } from '../lib/fix';
import { fuelFigures, type FuelFigures } from '../lib/fuel/figures';
import { fuelBetween } from '../lib/fuel/stretch';
import { burn, fullTank, refit, refuel, setLevel, type Refuel } from '../lib/fuel/tank';
import { isoTime } from '../lib/measures';
import type { Draft } from '../store/collection';
import type { Readable } from '../store/readable';
import type { Base } from './base';
import type { Logbook } from './logbook';
import type { Position } from './position';
import type { Recorder } from './recorder';

const VESSEL_ID = 'vessel';
const SAVE_COUNT_MS = 10_000;
/** A smaller estimate would be announced as 0.0 litres. */
const LEAST_ANNOUNCED_L = 0.05;

export type FuelState = FuelFigures & {
  vessel: Vessel | null;
  /** Null until the vessel has a fuel system. */
  tank: Tank | null;
  engineSwitch: boolean;
};

export type Fuel = {
  state: Readable<FuelState>;
  /** `levelL` is what a newly described tank holds now. Without it, that tank is full. */
  saveVessel(vessel: Draft<Vessel>, levelL?: number): void;
  setEngine(on: boolean): void;
  /** `calibrate` in lib/fuel/tank tells beforehand what this does to the factor. */
  refuel(taken: Refuel): void;
  setLevel(levelL: number): void;
};

export function createFuel(
  { device: { clock }, stores, pulse, announcements }: Base,
  position: Position,
  recorder: Recorder,
  logbook: Logbook,
): Fuel {
  const saved = stores.fuelCount.state.getState();
  let { tank, engineSwitch } = saved;
  let countedTo = saved.countedTo && reviveFix(saved.countedTo, clock);
  // An engine stopped during a gap in the fixes still ran for part of it.
  let switchedOnSinceCount = engineSwitch;

  const vessel = (): Vessel | null => stores.vessels.get(VESSEL_ID) ?? null;

  function snapshot(): FuelState {
    const boat = vessel();
    const gauged = boat?.fuel ? tank : null;
    const sogKn = position.liveFix()?.sogKn ?? null;
    return {
      vessel: boat,
      tank: gauged,
      engineSwitch,
      ...fuelFigures(boat, gauged, engineSwitch, sogKn),
    };
  }

  const state = createStore(snapshot);
  const show = (): void => state.setState(snapshot());
  const save = (): void => stores.fuelCount.update({ tank, engineSwitch, countedTo });

  function changeTank(edit: (present: Tank, tankL: number) => Tank): void {
    const system = vessel()?.fuel;
    if (system && tank) tank = edit(tank, system.tankL);
    save();
    show();
  }

  function count(fix: Fix): void {
    const boat = vessel();
    if (boat?.fuel && tank && countedTo) {
      const engine = { type: boat.type, switchedOn: switchedOnSinceCount };
      const use = fuelBetween(
        countedTo,
        fix,
        boat.fuel,
        engine,
        recorder.state.getState().track !== null,
      );
      if (!use) return;
      const litres = use.calculatedL * tank.calibrationFactor;
      if (litres > 0 || use.estimated) tank = burn(tank, use.calculatedL, use.estimated);
      if (use.estimated && litres >= LEAST_ANNOUNCED_L)
        announcements.emit({ kind: 'fuelEstimated', litres });
    }
    countedTo = fix;
    switchedOnSinceCount = engineSwitch;
  }

  /** A level that the skipper states already holds whatever was burnt in a gap. */
  function countFromNow(): void {
    countedTo = position.liveFix();
  }

  position.onFix((fix) => {
    count(fix);
    show();
  });
  position.onStale(show);
  pulse.every(SAVE_COUNT_MS, () => {
    if (tank && countedTo?.t !== stores.fuelCount.state.getState().countedTo?.t) save();
  });

  return {
    state,
    saveVessel(draft, levelL) {
      const before = vessel()?.fuel;
      const after = stores.vessels.save({ ...draft, id: VESSEL_ID }).fuel;
      if (after && before && tank) {
        tank = refit(tank, before, after);
      } else if (after) {
        tank = fullTank(after.tankL, 1, isoTime(clock.now()));
        if (levelL !== undefined && levelL < after.tankL)
          tank = { ...setLevel(tank, after.tankL, levelL), lastRefuelAt: null };
        countFromNow();
      }
      save();
      show();
    },
    setEngine(on) {
      if (on === engineSwitch) return;
      engineSwitch = on;
      switchedOnSinceCount ||= on;
      save();
      show();
      logbook.add({ type: 'manoeuvre', manoeuvre: on ? 'engineOn' : 'engineOff' });
    },
    refuel(taken) {
      if (taken.toFull) countFromNow();
      changeTank((present, tankL) => refuel(present, tankL, taken, isoTime(clock.now())));
    },
    setLevel(levelL) {
      countFromNow();
      changeTank((present, tankL) => setLevel(present, tankL, levelL));
    },
  };
}
