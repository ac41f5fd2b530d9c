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
import { burnSchema, partAfter, partMissing, withBurn, withSpells, type Burn } from './burns';
import type { Use } from './stretch';
import { burn, refit } from './tank';

/** A device's tank, with what it takes to set that against another device's report. */
export const ledgerSchema = tankReportSchema
  .pick({ tank: true, reckoning: true, system: true })
  .extend({ burns: z.array(burnSchema) });
export type Ledger = z.infer<typeof ledgerSchema>;

/** Two counts of the same miles differ by their rounding. */
const SAME_USE_L = 0.01;

/** Begins anew at a level that the skipper gives. */
export function openLedger(
  before: Ledger | null,
  tank: Tank,
  system: FuelSystem,
  at: number,
  position: LatLon | null,
): Ledger {
  // Later than the statement it replaces, even on a slow clock.
  const statedAt = before ? Math.max(at, before.reckoning.statedAt + 1) : at;
  return {
    tank,
    system,
    reckoning: { statedAt, setUp: !before, countedAt: at, position, spells: [] },
    burns: [],
  };
}

export function isOnlySetUp({ reckoning, tank }: Ledger): boolean {
  return reckoning.setUp && tank.calculatedL === 0;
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
    reckoning: {
      ...ledger.reckoning,
      countedAt: to.t,
      position,
      spells: withSpells(ledger.reckoning.spells, [due]),
    },
    burns: withBurn(ledger.burns, due),
  };
}

function estimatedL(burns: readonly Burn[]): number {
  return burns.reduce((sum, { gap, calculatedL }) => sum + (gap ? calculatedL : 0), 0);
}

/** A new device's set-up is always the newest level and often a guess, so it outranks nothing. */
function outranks(a: Ledger, b: Ledger): boolean {
  if (a.reckoning.setUp) return b.reckoning.setUp && a.tank.levelL < b.tank.levelL;
  return b.reckoning.setUp || a.reckoning.statedAt > b.reckoning.statedAt;
}

/** Adds the part fills that only the other count has heard of. */
function withFillsOf(ledger: Ledger, { addedL, lastRefuelAt }: Tank): Ledger {
  const { tank, system } = ledger;
  if (addedL <= tank.addedL) return ledger;
  const levelL = Math.min(system.tankL, tank.levelL + addedL - tank.addedL);
  return { ...ledger, tank: { ...tank, levelL, addedL, lastRefuelAt } };
}

/**
 * The reported level, less what only this device has counted. Unless the skipper has stated a newer
 * level, use that was measured here is never given back: the reporter may have slept through it.
 */
export function adopted(own: Ledger, { tank, reckoning, system }: TankReport): Ledger {
  const burns = own.burns.flatMap((each) => partMissing(each, reckoning) ?? []);
  const reported: Ledger = {
    ...own,
    reckoning: { ...reckoning, spells: withSpells(reckoning.spells, burns) },
    burns,
    tank: burns.reduce(
      (left, { calculatedL, gap }) => burn(left, calculatedL, gap !== null),
      refit(tank, system, own.system),
    ),
  };
  if (reckoning.statedAt !== own.reckoning.statedAt)
    return outranks(reported, own) ? reported : own;

  const replacedL = estimatedL(own.burns) - estimatedL(burns);
  return reported.tank.calculatedL > own.tank.calculatedL - replacedL + SAME_USE_L
    ? withFillsOf(reported, own.tank)
    : withFillsOf(own, tank);
}
