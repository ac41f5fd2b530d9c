import type { Gate } from '../../../contract/records';
import type { TideCache } from '../../../contract/tides';
import { gateStateAt, gateTarget, gateWindows, isUnsteady, type GatePoint } from '../tide/gates';
import type { Span } from '../tide/prediction';
import { findTide, type StoredTide } from '../tide/stored';

export type JudgedGate = {
  state: 'open' | 'closed';
  rule: Gate;
  tide: TideCache;
  arrivalMs: number;
  /** The one that the boat arrives in, or else the next. Null if that lies beyond the data. */
  window: Span | null;
};

export type PlanGate =
  | JudgedGate
  | { state: 'noData' | 'noEta'; tide: null }
  | { state: 'unsteady'; tide: null; station: string; reference: Gate['reference'] };

export function planGate(
  point: GatePoint,
  arrivalMs: number | null,
  stored: readonly StoredTide[],
): PlanGate {
  if (arrivalMs === null) return { state: 'noEta', tide: null };
  const found = findTide(stored, gateTarget(point), arrivalMs);
  // Another station's tide would give wrong hours.
  const tide = found && !found.substitute ? found.tide : null;
  const { reference } = point.gate;
  if (tide && isUnsteady(reference, tide)) {
    return { state: 'unsteady', tide: null, station: tide.name, reference };
  }
  const state = tide && gateStateAt(point.gate, tide, arrivalMs);
  if (!tide || !state) return { state: 'noData', tide: null };

  return {
    state,
    rule: point.gate,
    tide,
    arrivalMs,
    window: gateWindows(point.gate, tide).find(({ toMs }) => toMs >= arrivalMs) ?? null,
  };
}
