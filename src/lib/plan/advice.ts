import { DAY_MS, MINUTE_MS } from '../measures';
import { gateStates } from '../tide/gates';
import type { PlanGate } from './gate';

export type Advice =
  /** The nearest departure that finds every gate open. */
  | { kind: 'earlier' | 'later'; departureMs: number; byMs: number }
  /** No departure within a day does it, or the stored tides do not tell. */
  | { kind: 'none' | 'unknown' };

export function adviseDeparture(
  rows: readonly { gate: PlanGate | null }[],
  plannedMs: number,
  nowMs: number,
): Advice | null {
  const gates = rows.flatMap(({ gate }) => gate ?? []);
  if (!gates.some(({ state }) => state === 'closed')) return null;
  const judged = gates.flatMap((gate) =>
    gate.tide ? { arrivalMs: gate.arrivalMs, stateAt: gateStates(gate.rule, gate.tide) } : [],
  );
  if (judged.length < gates.length) return { kind: 'unknown' };

  let doubtful = false;
  for (let byMs = MINUTE_MS; byMs <= DAY_MS; byMs += MINUTE_MS) {
    for (const shiftMs of [byMs, -byMs]) {
      const departureMs = plannedMs + shiftMs;
      const meets = (state: 'closed' | null): boolean =>
        judged.some(({ arrivalMs, stateAt }) => stateAt(arrivalMs + shiftMs) === state);
      if (departureMs <= nowMs || meets('closed')) continue;
      if (!meets(null)) return { kind: shiftMs > 0 ? 'later' : 'earlier', departureMs, byMs };
      doubtful = true;
    }
  }
  // Of a departure that has passed, less than the next day was tried.
  if (plannedMs < nowMs) return null;
  return { kind: doubtful ? 'unknown' : 'none' };
}
