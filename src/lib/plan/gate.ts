import type { Gate } from '../../../contract/records';
import type { TideCache } from '../../../contract/tides';
import {
  doubtfulWindowAt,
  gateStates,
  gateTarget,
  type GatePoint,
  type GateWindow,
} from '../tide/gates';
import { findOwnTide, type StoredTide } from '../tide/stored';

export type JudgedGate = {
  state: 'open' | 'closed' | 'uncertain';
  rule: Gate;
  tide: TideCache;
  arrivalMs: number;
  /** The one that the boat arrives in or is unsure of, or else the next. Null beyond the data. */
  window: GateWindow | null;
};

export type PlanGate =
  | JudgedGate
  | { state: 'noData'; tide: null; arrivalMs: number }
  | { state: 'noEta' | 'reversed'; tide: null };

export function planGate(
  point: GatePoint,
  arrivalMs: number | null,
  stored: readonly StoredTide[],
): PlanGate {
  if (point.gate.reversed) return { state: 'reversed', tide: null };
  if (arrivalMs === null) return { state: 'noEta', tide: null };
  const tide = findOwnTide(stored, gateTarget(point), arrivalMs);
  if (!tide) return { state: 'noData', tide: null, arrivalMs };
  const { windows, stateAt } = gateStates(point.gate, tide);
  const state = stateAt(arrivalMs);
  const window = state
    ? windows.find(({ toMs, doubtMs }) => toMs >= arrivalMs && (state === 'closed' || !doubtMs))
    : doubtfulWindowAt(windows, arrivalMs);
  if (!state && !window) return { state: 'noData', tide: null, arrivalMs };

  return {
    state: state ?? 'uncertain',
    rule: point.gate,
    tide,
    arrivalMs,
    window: window ?? null,
  };
}
