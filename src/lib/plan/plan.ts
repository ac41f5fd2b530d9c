import type { LatLon, Tank, Vessel, Waypoint } from '../../../contract/records';
import { STEERAGE_KN } from '../fix';
import { litresPerNm } from '../fuel/curve';
import { fuelNeededL } from '../fuel/needed';
import { bearingDeg, distanceNm } from '../geo/sphere';
import { HOUR_MS } from '../measures';
import { sunAt, type LightPhase } from '../sun';
import type { StoredTide } from '../tide/stored';
import type { Grid } from '../wind/grid';
import { readWind, type WindReading } from '../wind/outlook';
import { adviseDeparture, type Advice } from './advice';
import { planFuel, type PlanFuel } from './fuel';
import { planGate, type PlanGate } from './gate';

export type PlanInput = {
  /** At least one. */
  waypoints: readonly Waypoint[];
  /** In live mode, where the first leg begins. */
  boat?: LatLon;
  departureMs: number;
  speedKn: number | null;
  /** Only a later departure than this is advised. */
  nowMs: number;
  vessel: Vessel | null;
  tank: Pick<Tank, 'levelL' | 'calibrationFactor'> | null;
  tides: readonly StoredTide[];
  /** The best first. */
  grids: readonly Grid[];
};

/** What depends on time is null without a speed. */
export type PlanRow = {
  waypoint: Waypoint;
  /** The leg that ends here. Null where the passage begins. */
  leg: { bearingDeg: number | null; distanceNm: number } | null;
  etaMs: number | null;
  light: LightPhase | null;
  /** Used since the departure. */
  fuelL: number | null;
  wind: WindReading | null;
  gate: PlanGate | null;
};

export type Plan = {
  /** Set in live mode. */
  boat: LatLon | null;
  departureMs: number;
  /** Null for a boat that is not getting anywhere. */
  speedKn: number | null;
  distanceNm: number;
  durationMs: number | null;
  rows: PlanRow[];
  /** Null without a fuel system or a speed. */
  fuel: PlanFuel | null;
  /** Only when a gate is closed and the boat has yet to leave. */
  advice: Advice | null;
};

/** At one speed over ground throughout: tidal streams are left out. */
export function computePlan(input: PlanInput): Plan {
  const { waypoints, boat = null, departureMs, nowMs, vessel, tank, tides, grids } = input;
  const speedKn = input.speedKn !== null && input.speedKn >= STEERAGE_KN ? input.speedKn : null;
  const perNm =
    vessel?.fuel && tank && speedKn
      ? litresPerNm(vessel.fuel, tank.calibrationFactor, speedKn)
      : null;
  const timeForMs = (nm: number): number | null => speedKn && Math.round((nm / speedKn) * HOUR_MS);

  let runNm = 0;
  const rows = waypoints.map((waypoint, index): PlanRow => {
    const from = index === 0 ? boat : waypoints[index - 1];
    const leg = from && {
      bearingDeg: bearingDeg(from, waypoint),
      distanceNm: distanceNm(from, waypoint),
    };
    runNm += leg?.distanceNm ?? 0;
    const runMs = timeForMs(runNm);
    const etaMs = runMs === null ? null : departureMs + runMs;
    const { gate } = waypoint;
    return {
      waypoint,
      leg,
      etaMs,
      light: etaMs === null ? null : sunAt(waypoint, etaMs).phase,
      fuelL: fuelNeededL(runNm, perNm),
      wind: etaMs === null ? null : readWind(grids, waypoint, etaMs),
      gate: gate ? planGate({ ...waypoint, gate }, etaMs, tides) : null,
    };
  });

  return {
    boat,
    departureMs,
    speedKn,
    distanceNm: runNm,
    durationMs: timeForMs(runNm),
    rows,
    fuel: vessel && tank && speedKn ? planFuel(rows, vessel, tank, speedKn) : null,
    advice: boat ? null : adviseDeparture(rows, departureMs, nowMs),
  };
}
