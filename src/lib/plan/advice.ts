import { DAY_MS, MINUTE_MS } from '../measures';
import { gateStates } from '../tide/gates';
import type { PlanGate } from './gate';

export type Advice =
  /** The nearest departure that finds every gate open. */
  | { kind: 'earlier' | 'later'; departureMs: number; byMs: number }
  /** `none`: no departure within a day finds them open. `unknown`: tide data is missing. */
  | { kind: 'none' | 'unknown' };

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

export function adviseDeparture(
  rows: readonly { gate: PlanGate | null }[],
  plannedMs: number,
  nowMs: number,
): Advice | null {
  const gates = rows.flatMap(({ gate }) => gate ?? []);
  if (!gates.some(({ state }) => state === 'closed')) return null;
  const judged = gates.flatMap((gate) =>
    gate.tide ? { arrivalMs: gate.arrivalMs, ...gateStates(gate.rule, gate.tide) } : [],
  );
  if (judged.length < gates.length) return { kind: 'unknown' };

  const edges = judged.flatMap(({ arrivalMs, edgesMs }) => edgesMs.map((ms) => ms - arrivalMs));
  let doubtful = false;
  for (const shiftMs of shiftsBeside([nowMs - plannedMs, ...edges])) {
    const departureMs = plannedMs + shiftMs;
    const meets = (state: 'closed' | null): boolean =>
      judged.some(({ arrivalMs, stateAt }) => stateAt(arrivalMs + shiftMs) === state);
    if (departureMs <= nowMs || meets('closed')) continue;
    if (meets(null)) doubtful = true;
    else return { kind: shiftMs > 0 ? 'later' : 'earlier', departureMs, byMs: Math.abs(shiftMs) };
  }
  // For a past departure the search covered less than a day from now, so failing proves nothing.
  if (plannedMs < nowMs) return null;
  return { kind: doubtful ? 'unknown' : 'none' };
}
