import type { LatLon, Tank, Vessel, Waypoint } from '../../../contract/records';
import { STEERAGE_KN } from '../fix';
import { litresPerNm } from '../fuel/curve';
import { bearingDeg, distanceNm } from '../geo/sphere';
import { HOUR_MS } from '../measures';
import { planFuel, type PlanFuel } from './fuel';

export type LegsInput = {
  /** At least one. */
  waypoints: readonly Waypoint[];
  /** For the legs that have no speed of their own. */
  speedKn: number;
  /** In live mode: where the first leg begins, and the speed being made. */
  boat?: LatLon;
  measuredKn?: number | null;
  vessel: Vessel | null;
  tank: Pick<Tank, 'levelL' | 'calibrationFactor'> | null;
};

/** Time and fuel count from the departure, and are null without a speed. */
export type LegsRow = {
  waypoint: Waypoint;
  /** The leg that ends here. Null where the passage begins. */
  leg: { bearingDeg: number | null; distanceNm: number; speedKn: number | null } | null;
  /** Until the boat arrives here. */
  runMs: number | null;
  /** 0 where the boat sails on. */
  stopMs: number;
  fuelL: number | null;
};

/** The part of a plan that does not depend on the departure time. */
export type PlanLegs = {
  /** Set in live mode. */
  boat: LatLon | null;
  waypoints: readonly Waypoint[];
  /** The planned one, or in live mode the measured one: null if unknown or below steerage speed. */
  speedKn: number | null;
  distanceNm: number;
  /** With the stops. */
  durationMs: number | null;
  rows: LegsRow[];
  /** Null without a fuel system or a speed. */
  fuel: PlanFuel | null;
};

/**
 * The measured speed holds for the leg being sailed. If that leg was planned at a speed of its own,
 * as through a race, it says nothing about the others.
 */
function legSpeedKn({ waypoints, speedKn }: LegsInput, index: number, liveKn?: number): number {
  if (liveKn !== undefined && index === 0) return liveKn;
  return waypoints[index].speedKn ?? (waypoints[0].speedKn ? speedKn : (liveKn ?? speedKn));
}

/** At constant speeds over ground: tidal streams are left out. */
export function computeLegs(input: LegsInput): PlanLegs {
  const { waypoints, boat = null, measuredKn, vessel, tank } = input;
  const liveKn = measuredKn && measuredKn >= STEERAGE_KN ? measuredKn : undefined;
  const speedKn = boat ? (liveKn ?? null) : input.speedKn;
  const system = speedKn && tank && vessel?.fuel;

  let [runNm, runMs, fuelL] = [0, 0, 0];
  const rows = waypoints.map((waypoint, index): LegsRow => {
    const from = index === 0 ? boat : waypoints[index - 1];
    const leg = from && {
      bearingDeg: bearingDeg(from, waypoint),
      distanceNm: distanceNm(from, waypoint),
      speedKn: speedKn && legSpeedKn(input, index, liveKn),
    };
    runNm += leg?.distanceNm ?? 0;
    if (leg?.speedKn) {
      runMs += (leg.distanceNm / leg.speedKn) * HOUR_MS;
      if (system) {
        fuelL += leg.distanceNm * (litresPerNm(system, tank.calibrationFactor, leg.speedKn) ?? 0);
      }
    }
    const between = leg !== null && index < waypoints.length - 1;
    const row = {
      waypoint,
      leg,
      runMs: speedKn && Math.round(runMs),
      stopMs: between ? Math.round((waypoint.stopHours ?? 0) * HOUR_MS) : 0,
      fuelL: system ? fuelL : null,
    };
    runMs += row.stopMs;
    return row;
  });

  return {
    boat,
    waypoints,
    speedKn,
    distanceNm: runNm,
    durationMs: rows[rows.length - 1].runMs,
    rows,
    fuel: vessel && tank && planFuel(rows, vessel, tank),
  };
}
