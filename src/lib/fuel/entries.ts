import type { FuelEntry, FuelEvent, Tank } from '../../../contract/records';
import { fullTank, refuel, resized, setLevel, withNewCurve } from './tank';

/** The tank that release 1.0 left, as it was at the last level that the skipper stated. */
export type Carried = { kind: 'carried'; tank: Tank; tankL: number; setUp: boolean };

export type Entry = Pick<FuelEntry, 'id' | 'at' | 'time'> & { event: FuelEvent | Carried };

export type TankState = {
  /** Null until the tank is described. */
  tank: Tank | null;
  /** When the skipper last gave the level. */
  statedAt: number;
  /** That was only at a set-up. */
  setUp: boolean;
};

export const NO_TANK: TankState = { tank: null, statedAt: -Infinity, setUp: true };

export function statesLevel(event: Entry['event']): boolean {
  return event.kind === 'refuel' ? event.toFull : event.kind === 'level';
}

function tankAfter(tank: Tank, event: FuelEvent, time: string, tankL: number): Tank {
  switch (event.kind) {
    case 'refuel':
      return refuel(tank, tankL, event, time);
    case 'level':
      return setLevel(tank, tankL, event.levelL);
    case 'setUp':
      return event.levelL === null ? tank : setLevel(tank, tankL, event.levelL);
    case 'curveChanged':
      return withNewCurve(tank);
    case 'resumed':
      return { ...tank, flaw: tank.flaw ?? 'paused' };
  }
}

/** `tankL` is the size as it is given now: a corrected size holds for the past as well. */
export function afterEntry(
  before: TankState,
  { at, time, event }: Entry,
  tankL: number,
): TankState {
  if (event.kind === 'carried') {
    return { tank: resized(event.tank, event.tankL, tankL), statedAt: at, setUp: event.setUp };
  }
  if (event.kind === 'setUp' && before.tank) {
    // A new device's set-up is often a guess. It can only lower another set-up.
    const lowers = before.setUp && event.levelL !== null && event.levelL < before.tank.levelL;
    if (!lowers) return before;
  }
  const tank = tankAfter(before.tank ?? fullTank(tankL, 1, null), event, time, tankL);
  const stated = statesLevel(event);
  return {
    tank,
    statedAt: stated || event.kind === 'setUp' ? at : before.statedAt,
    setUp: before.setUp && !stated,
  };
}
