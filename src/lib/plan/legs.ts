import type { LatLon, Tank, Vessel, Waypoint } from '../../../contract/records';
import { STEERAGE_KN } from '../fix';
import { litresPerNm } from '../fuel/curve';
import { fuelNeededL } from '../fuel/needed';
import { bearingDeg, distanceNm } from '../geo/sphere';
import { HOUR_MS } from '../measures';
import { planFuel, type PlanFuel } from './fuel';

export type LegsInput = {
  /** At least one. */
  waypoints: readonly Waypoint[];
  /** In live mode, where the first leg begins. */
  boat?: LatLon;
  speedKn: number | null;
  vessel: Vessel | null;
  tank: Pick<Tank, 'levelL' | 'calibrationFactor'> | null;
};

/** Time and fuel count from the departure, and are null without a speed. */
export type LegsRow = {
  waypoint: Waypoint;
  /** The leg that ends here. Null where the passage begins. */
  leg: { bearingDeg: number | null; distanceNm: number } | null;
  runMs: number | null;
  fuelL: number | null;
};

/** The part of a plan that does not depend on the departure time. */
export type PlanLegs = {
  /** Set in live mode. */
  boat: LatLon | null;
  waypoints: readonly Waypoint[];
  /** Null if unknown or below steerage speed. */
  speedKn: number | null;
  distanceNm: number;
  durationMs: number | null;
  rows: LegsRow[];
  /** Null without a fuel system or a speed. */
  fuel: PlanFuel | null;
};

/** At one speed over ground throughout: tidal streams are left out. */
export function computeLegs(input: LegsInput): PlanLegs {
  const { waypoints, boat = null, vessel, tank } = input;
  const speedKn = input.speedKn !== null && input.speedKn >= STEERAGE_KN ? input.speedKn : null;
  const perNm =
    vessel?.fuel && tank && speedKn
      ? litresPerNm(vessel.fuel, tank.calibrationFactor, speedKn)
      : null;
  const timeForMs = (nm: number): number | null => speedKn && Math.round((nm / speedKn) * HOUR_MS);

  let runNm = 0;
  const rows = waypoints.map((waypoint, index): LegsRow => {
    const from = index === 0 ? boat : waypoints[index - 1];
    const leg = from && {
      bearingDeg: bearingDeg(from, waypoint),
      distanceNm: distanceNm(from, waypoint),
    };
    runNm += leg?.distanceNm ?? 0;
    return { waypoint, leg, runMs: timeForMs(runNm), fuelL: fuelNeededL(runNm, perNm) };
  });

  return {
    boat,
    waypoints,
    speedKn,
    distanceNm: runNm,
    durationMs: timeForMs(runNm),
    rows,
    fuel: vessel && tank && speedKn ? planFuel(rows, vessel, tank, speedKn) : null,
  };
}
