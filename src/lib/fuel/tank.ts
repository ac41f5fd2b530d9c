import type { FuelSystem, Tank } from '../../../contract/records';
import { clamp } from '../measures';

export const LOW_FUEL_SHARE = 0.15;
export const REARM_FUEL_SHARE = 0.17;

const LEAST_FACTOR = 0.5;
const GREATEST_FACTOR = 2;
/** Under both of these, where the nozzle happened to click off outweighs what was used. */
const LEAST_CALIBRATION_L = 20;
const LEAST_CALIBRATION_SHARE = 0.1;

export type Refuel = { litres: number; toFull: boolean };
type CalibrationSkip = 'partFill' | 'tooLittleUsed' | NonNullable<Tank['flaw']>;
export type Calibration = { factor: number; skipped: CalibrationSkip | null };

export function fullTank(tankL: number, calibrationFactor: number, at: string): Tank {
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
    ...(estimated && { flaw: tank.flaw ?? 'estimatedGap', estimatedL: tank.estimatedL + usedL }),
  };
}

function nozzleDoubtL(tankL: number): number {
  return Math.min(LEAST_CALIBRATION_L, tankL * LEAST_CALIBRATION_SHARE);
}

export function calibrate(tank: Tank, tankL: number, { litres, toFull }: Refuel): Calibration {
  const tooLittle = tank.calculatedL < nozzleDoubtL(tankL);
  const skipped = !toFull ? 'partFill' : (tank.flaw ?? (tooLittle ? 'tooLittleUsed' : null));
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

/** The tank after the skipper has changed its size or the consumption points. */
export function refit(tank: Tank, before: FuelSystem, after: FuelSystem): Tank {
  const resized = { ...tank, levelL: Math.min(tank.levelL, after.tankL) };
  const sameCurve = (['displacement', 'planing'] as const).every(
    (point) =>
      before[point]?.speedKn === after[point]?.speedKn && before[point]?.lph === after[point]?.lph,
  );
  if (sameCurve) return resized;
  // The factor corrected the old points, and would falsify the new ones.
  return {
    ...resized,
    calibrationFactor: 1,
    flaw: tank.flaw ?? (tank.calculatedL > 0 ? 'curveChanged' : null),
  };
}

export function isLowFuel(share: number | null): boolean {
  return share !== null && share < LOW_FUEL_SHARE;
}

/** In whole per cent. A low tank is never rounded up to the limit that it has fallen below. */
export function levelPercent(share: number): number {
  const percent = Math.round(share * 100);
  return isLowFuel(share) ? Math.min(percent, LOW_FUEL_SHARE * 100 - 1) : percent;
}
