import type { Waypoint } from '../../../contract/records';
import { DAY_MS, MINUTE_MS } from '../measures';
import { gateStates } from '../tide/gates';
import type { PlanGate } from './gate';

/** How far inside each window the boat should arrive. The first that can be kept is taken. */
const MARGINS_MS = [15, 10, 5, 0].map((minutes) => minutes * MINUTE_MS);

type Row = {
  waypoint: Waypoint;
  etaMs: number | null;
  stopMs: number;
  gate: PlanGate | null;
  exitGate: PlanGate | null;
};

type Finding =
  /** The nearest time to leave that finds the gates open. */
  | { kind: 'earlier' | 'later'; departureMs: number; byMs: number }
  /** `none`: no departure within a day finds them open. `unknown`: tide data is missing. */
  | { kind: 'none' | 'unknown' };

/** A part of the passage that is sailed without a stop. */
type Stage = {
  from: Waypoint;
  to: Waypoint;
  /** When the boat reaches the stop that the stage leaves from. Null for the first stage. */
  stoppedMs: number | null;
  leaveMs: number;
  gates: PlanGate[];
};

/** With a stage, it holds for that stage alone. */
export type Advice = Finding & { stage?: Stage };

function stagesOf(rows: readonly Row[], departureMs: number): Stage[] {
  const start = rows[0].waypoint;
  const stages: Stage[] = [
    { from: start, to: start, stoppedMs: null, leaveMs: departureMs, gates: [] },
  ];
  for (const { waypoint, etaMs, stopMs, gate, exitGate } of rows) {
    const stage = stages[stages.length - 1];
    stage.to = waypoint;
    if (gate) stage.gates.push(gate);
    if (stopMs === 0 || etaMs === null) continue;
    const leaveMs = etaMs + stopMs;
    const gates = exitGate ? [exitGate] : [];
    stages.push({ from: waypoint, to: waypoint, stoppedMs: etaMs, leaveMs, gates });
  }
  return stages;
}

/** Shifts in whole minutes, up to a day, at or next to each edge. Smallest first, later before earlier. */
function shiftsBeside(edgesMs: readonly number[]): number[] {
  const minutes = edgesMs
    .map((edgeMs) => Math.round(edgeMs / MINUTE_MS))
    .flatMap((minute) => [minute - 1, minute, minute + 1]);
  return [...new Set(minutes)]
    .map((minute) => minute * MINUTE_MS)
    .filter((shiftMs) => Math.abs(shiftMs) <= DAY_MS)
    .sort((a, b) => Math.abs(a) - Math.abs(b) || b - a);
}

function findDeparture(
  gates: readonly PlanGate[],
  plannedMs: number,
  afterMs: number,
): Finding | null {
  const judged = gates.flatMap((gate) =>
    gate.tide ? { arrivalMs: gate.arrivalMs, ...gateStates(gate.rule, gate.tide) } : [],
  );
  if (judged.length < gates.length) return { kind: 'unknown' };

  const edges = judged.flatMap(({ arrivalMs, edgesMs }) => edgesMs.map((ms) => ms - arrivalMs));
  const shiftsFor = (marginMs: number): number[] =>
    shiftsBeside([
      afterMs - plannedMs,
      ...edges.flatMap((edgeMs) => [edgeMs - marginMs, edgeMs + marginMs]),
    ]).filter((shiftMs) => plannedMs + shiftMs > afterMs);
  const allOpen = (shiftMs: number): boolean =>
    judged.every(({ arrivalMs, stateAt }) => stateAt(arrivalMs + shiftMs) === 'open');
  const noneClosed = (shiftMs: number): boolean =>
    judged.every(({ arrivalMs, stateAt }) => stateAt(arrivalMs + shiftMs) !== 'closed');

  for (const marginMs of MARGINS_MS) {
    const shiftMs = shiftsFor(marginMs).find((ms) =>
      [ms, ms - marginMs, ms + marginMs].every(allOpen),
    );
    if (shiftMs === undefined) continue;
    const kind = shiftMs > 0 ? 'later' : 'earlier';
    return { kind, departureMs: plannedMs + shiftMs, byMs: Math.abs(shiftMs) };
  }
  // For a past departure the search covered less than a day from now, so failing proves nothing.
  if (plannedMs < afterMs) return null;
  return { kind: shiftsFor(0).some(noneClosed) ? 'unknown' : 'none' };
}

/** A new departure where one opens every gate. Failing that, each stage is timed by itself. */
export function adviseDeparture(
  rows: readonly Row[],
  plannedMs: number,
  nowMs: number,
): Advice | null {
  const stages = stagesOf(rows, plannedMs);
  const stage = stages.find(({ gates }) => gates.some(({ state }) => state === 'closed'));
  if (!stage) return null;
  const everyGate = stages.flatMap(({ gates }) => gates);
  const whole = findDeparture(everyGate, plannedMs, nowMs);
  if (stages.length === 1) return whole;
  // A boat that has left already can still choose when to leave a stop.
  if (plannedMs >= nowMs && whole && 'departureMs' in whole) return whole;

  const afterMs = Math.max(nowMs, stage.stoppedMs ?? nowMs);
  const found = findDeparture(stage.gates, stage.leaveMs, afterMs);
  return found && { ...found, stage };
}
