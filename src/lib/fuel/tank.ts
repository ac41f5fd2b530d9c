import type { FuelSystem, Tank } from '../../../contract/records';
import { clamp } from '../measures';

export const LOW_FUEL_SHARE = 0.15;
export const REARM_FUEL_SHARE = 0.17;

const LEAST_FACTOR = 0.5;
const GREATEST_FACTOR = 2;
/** Under both of these, where the nozzle happened to click off outweighs what was used. */
const LEAST_CALIBRATION_L = 20;
const LEAST_CALIBRATION_SHARE = 0.1;
/** An interval with more of its use estimated cannot calibrate. */
const MOST_ESTIMATED_SHARE = 0.1;
/** A smaller estimate would read as 0.0 litres. */
export const LEAST_SHOWN_L = 0.05;

export type Refuel = { litres: number; toFull: boolean };
type CalibrationSkip = 'partFill' | 'tooLittleUsed' | NonNullable<Tank['flaw']>;
export type Calibration = { factor: number; skipped: CalibrationSkip | null };

export function fullTank(tankL: number, calibrationFactor: number, at: string | null): Tank {
  return {
    levelL: tankL,
    calibrationFactor,
    calculatedL: 0,
    addedL: 0,
    flaw: null,
    estimatedL: 0,
    lastRefuelAt: at,
  };
}

export function burn(tank: Tank, calculatedL: number, estimated: boolean): Tank {
  const usedL = calculatedL * tank.calibrationFactor;
  return {
    ...tank,
    levelL: Math.max(0, tank.levelL - usedL),
    calculatedL: tank.calculatedL + calculatedL,
    estimatedL: tank.estimatedL + (estimated ? usedL : 0),
  };
}

function nozzleDoubtL(tankL: number): number {
  return Math.min(LEAST_CALIBRATION_L, tankL * LEAST_CALIBRATION_SHARE);
}

function flawOf(tank: Tank, tankL: number): CalibrationSkip | null {
  const { flaw, calculatedL, calibrationFactor, estimatedL } = tank;
  if (flaw) return flaw;
  if (calculatedL < nozzleDoubtL(tankL)) return 'tooLittleUsed';
  return estimatedL > calculatedL * calibrationFactor * MOST_ESTIMATED_SHARE
    ? 'estimatedGap'
    : null;
}

export function calibrate(tank: Tank, tankL: number, { litres, toFull }: Refuel): Calibration {
  const skipped = toFull ? flawOf(tank, tankL) : 'partFill';
  if (skipped) return { factor: tank.calibrationFactor, skipped };
  return {
    factor: clamp((litres + tank.addedL) / tank.calculatedL, LEAST_FACTOR, GREATEST_FACTOR),
    skipped,
  };
}

/** So little has gone in that no factor explains a full tank: most likely this is a part fill. */
export function isHardlyFull(tank: Tank, tankL: number, { litres, toFull }: Refuel): boolean {
  const roomL = tankL - tank.levelL;
  return toFull && litres < roomL * LEAST_FACTOR && roomL - litres >= nozzleDoubtL(tankL);
}

export function refuel(tank: Tank, tankL: number, taken: Refuel, at: string): Tank {
  if (taken.toFull) return fullTank(tankL, calibrate(tank, tankL, taken).factor, at);
  return {
    ...tank,
    levelL: Math.min(tankL, tank.levelL + taken.litres),
    addedL: tank.addedL + taken.litres,
    lastRefuelAt: at,
  };
}

export function setLevel(tank: Tank, tankL: number, levelL: number): Tank {
  return { ...tank, levelL: clamp(levelL, 0, tankL), flaw: 'handSet', estimatedL: 0 };
}

/** The room in the tank stays when its size is corrected, unless the level was given in litres. */
export function resized(tank: Tank, beforeL: number, tankL: number): Tank {
  const grownL = tank.flaw === 'handSet' ? 0 : tankL - beforeL;
  return { ...tank, levelL: Math.max(0, tank.levelL + grownL) };
}

export function isSameCurve(one: FuelSystem, other: FuelSystem): boolean {
  return (['displacement', 'planing'] as const).every(
    (point) =>
      one[point]?.speedKn === other[point]?.speedKn && one[point]?.lph === other[point]?.lph,
  );
}

/** The factor corrected the old consumption points, and would falsify the new ones. */
export function withNewCurve(tank: Tank): Tank {
  const flaw = tank.flaw ?? (tank.calculatedL > 0 ? 'curveChanged' : null);
  return { ...tank, calibrationFactor: 1, flaw };
}

export function isLowFuel(share: number | null): boolean {
  return share !== null && share < LOW_FUEL_SHARE;
}

/** In whole per cent. A low tank is never rounded up to the limit that it has fallen below. */
export function levelPercent(share: number): number {
  const percent = Math.round(share * 100);
  return isLowFuel(share) ? Math.min(percent, LOW_FUEL_SHARE * 100 - 1) : percent;
}
