import type { Tank, Vessel, Waypoint } from '../../../contract/records';
import { curveLimitKn } from '../fuel/curve';
import { LOW_FUEL_SHARE } from '../fuel/tank';

export type PlanFuel = {
  neededL: number;
  /** In the tank now. */
  levelL: number;
  /** On arrival. */
  leftL: number;
  tankL: number;
  /** The level is under the reserve before the boat has left. */
  lowAlready: boolean;
  /** The first waypoint that is reached with less than the reserve. */
  lowBy: Waypoint | null;
  /** The first waypoint that the fuel does not reach. */
  emptyBy: Waypoint | null;
  ifMotoring: boolean;
  /** A speed lies so far beyond the consumption points that the figures are a guess. */
  beyondCurve: boolean;
};

export function planFuel(
  rows: readonly {
    waypoint: Waypoint;
    leg: { speedKn: number | null } | null;
    fuelL: number | null;
  }[],
  { type, fuel: system }: Vessel,
  { levelL }: Pick<Tank, 'levelL'>,
): PlanFuel | null {
  const neededL = rows.at(-1)?.fuelL ?? null;
  if (!system || neededL === null) return null;
  const reserveL = system.tankL * LOW_FUEL_SHARE;
  const firstUnder = (limitL: number): Waypoint | null =>
    rows.find(({ fuelL }) => levelL - (fuelL ?? 0) < limitL)?.waypoint ?? null;
  return {
    neededL,
    levelL,
    leftL: Math.max(0, levelL - neededL),
    tankL: system.tankL,
    lowAlready: levelL < reserveL,
    lowBy: firstUnder(reserveL),
    emptyBy: firstUnder(0),
    ifMotoring: type === 'sail',
    beyondCurve: rows.some(({ leg }) => (leg?.speedKn ?? 0) > curveLimitKn(system)),
  };
}
