import type { Tank, Vessel } from '../../../contract/records';
import type { FuelFigures } from './figures';
import { isLowFuel } from './tank';

export type FuelOutlook = {
  neededL: number;
  /** Zero when the tank holds enough. */
  shortL: number;
  /** Of the tank on arrival, from 0 to 1. */
  shareLeft: number;
  /** Null when all is well, and always under sail. */
  warning: 'short' | 'low' | null;
};

/** How the tank stands after motoring a run at the speed that the range holds for. */
export function fuelOutlook(
  runNm: number | null,
  {
    vessel,
    tank,
    litresPerNm,
    underSail,
  }: FuelFigures & { vessel: Vessel | null; tank: Tank | null },
): FuelOutlook | null {
  if (!vessel?.fuel || !tank || runNm === null || litresPerNm === null) return null;
  const neededL = runNm * litresPerNm;
  const shortL = Math.max(0, neededL - tank.levelL);
  const shareLeft = Math.max(0, tank.levelL - neededL) / vessel.fuel.tankL;
  const warning = shortL > 0 ? 'short' : isLowFuel(shareLeft) ? 'low' : null;
  return { neededL, shortL, shareLeft, warning: underSail ? null : warning };
}
