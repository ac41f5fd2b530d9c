import { sunAt, type LightPhase } from '../sun';
import type { StoredTide } from '../tide/stored';
import type { Grid } from '../wind/grid';
import { readWind, type WindReading } from '../wind/outlook';
import { adviseDeparture, type Advice } from './advice';
import { planGate, type PlanGate } from './gate';
import type { LegsRow, PlanLegs } from './legs';
import { portCalls, type PortCall } from './ports';

export type Conditions = {
  departureMs: number;
  /** Only a later departure than this is advised. */
  nowMs: number;
  tides: readonly StoredTide[];
  /** The best first. */
  grids: readonly Grid[];
};

/** What depends on time is null without a speed. */
export type PlanRow = Omit<LegsRow, 'runMs'> & {
  etaMs: number | null;
  light: LightPhase | null;
  wind: WindReading | null;
  gate: PlanGate | null;
  /** The same gate on leaving a stop, since a sill or lock is passed twice. */
  exitGate: PlanGate | null;
};

export type Plan = Omit<PlanLegs, 'rows'> & {
  departureMs: number;
  rows: PlanRow[];
  calls: PortCall[];
  /** Only when a gate is closed and the boat has yet to leave. */
  advice: Advice | null;
};

export function computePlan(legs: PlanLegs, conditions: Conditions): Plan {
  const { departureMs, nowMs, tides, grids } = conditions;
  const rows = legs.rows.map(({ runMs, ...row }): PlanRow => {
    const etaMs = runMs === null ? null : departureMs + runMs;
    const { waypoint, stopMs } = row;
    const { gate } = waypoint;
    const gateAt = (atMs: number | null): PlanGate | null =>
      gate ? planGate({ ...waypoint, gate }, atMs, tides) : null;
    const entry = gateAt(etaMs);
    const leaves = stopMs > 0 && etaMs !== null && entry?.state !== 'reversed';
    return {
      ...row,
      etaMs,
      light: etaMs === null ? null : sunAt(waypoint, etaMs).phase,
      wind: etaMs === null ? null : readWind(grids, waypoint, etaMs),
      gate: entry,
      exitGate: leaves ? gateAt(etaMs + stopMs) : null,
    };
  });
  const advice = legs.boat ? null : adviseDeparture(rows, departureMs, nowMs);
  return { ...legs, departureMs, rows, calls: portCalls(legs.rows, departureMs, tides), advice };
}
