import { z } from 'zod';

import {
  tankReportSchema,
  type FuelSystem,
  type LatLon,
  type Tank,
  type TankReport,
} from '../../../contract/records';
import type { Fix } from '../fix';
import { distanceNm } from '../geo/sphere';
import { burnSchema, partAfter, withBurn, type Burn } from './burns';
import type { Use } from './stretch';
import { burn, refit } from './tank';

/** A device's tank, with what it takes to set that against another device's report. */
export const ledgerSchema = tankReportSchema
  .pick({ tank: true, reckoning: true, system: true })
  .extend({ burns: z.array(burnSchema) });
export type Ledger = z.infer<typeof ledgerSchema>;

/** Begins at a level that the skipper vouches for. */
export function openLedger(
  tank: Tank,
  system: FuelSystem,
  at: number,
  position: LatLon | null,
): Ledger {
  return { tank, system, reckoning: { statedAt: at, countedAt: at, position }, burns: [] };
}

export function fitted(ledger: Ledger, system: FuelSystem): Ledger {
  return { ...ledger, system, tank: refit(ledger.tank, ledger.system, system) };
}

export function charged(ledger: Ledger, use: Use, from: Fix, to: Fix): Ledger {
  const { calculatedL, estimated } = use;
  if (calculatedL === 0 && !estimated) return ledger;
  const position = { lat: to.lat, lon: to.lon };
  const gap = estimated ? { end: position, runNm: distanceNm(from, to) } : null;
  const whole = { from: from.t, to: to.t, calculatedL, gap };
  // Another device may have counted for part of the gap.
  const due = gap ? partAfter(whole, ledger.reckoning) : whole;
  if (!due) return ledger;
  return {
    ...ledger,
    tank: burn(ledger.tank, due.calculatedL, estimated),
    reckoning: { ...ledger.reckoning, countedAt: to.t, position },
    burns: withBurn(ledger.burns, due),
  };
}

function estimatedL(burns: readonly Burn[]): number {
  return burns.reduce((sum, { gap, calculatedL }) => sum + (gap ? calculatedL : 0), 0);
}

/** Adds the part fills that only the other count has heard of. */
function withFillsOf(ledger: Ledger, { addedL, lastRefuelAt }: Tank): Ledger {
  const { tank, system } = ledger;
  if (addedL <= tank.addedL) return ledger;
  const levelL = Math.min(system.tankL, tank.levelL + addedL - tank.addedL);
  return { ...ledger, tank: { ...tank, levelL, addedL, lastRefuelAt } };
}

/**
 * The reported level, less what this device has counted since. Unless the skipper has stated a newer
 * level, use that was measured here is never given back: the reporter may have slept through it.
 */
export function adopted(own: Ledger, { tank, reckoning, system }: TankReport): Ledger {
  if (reckoning.statedAt < own.reckoning.statedAt) return own;
  const burns = own.burns.flatMap((each) => partAfter(each, reckoning) ?? []);
  const reported: Ledger = {
    ...own,
    reckoning,
    burns,
    tank: burns.reduce(
      (left, { calculatedL, gap }) => burn(left, calculatedL, gap !== null),
      refit(tank, system, own.system),
    ),
  };
  if (reckoning.statedAt > own.reckoning.statedAt) return reported;

  const replacedL = estimatedL(own.burns) - estimatedL(burns);
  return reported.tank.calculatedL > own.tank.calculatedL - replacedL
    ? withFillsOf(reported, own.tank)
    : withFillsOf(own, tank);
}
