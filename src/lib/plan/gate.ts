import type { Gate } from '../../../contract/records';
import type { TideCache } from '../../../contract/tides';
import {
  doubtfulWindowAt,
  gateStateAt,
  gateTarget,
  gateWindows,
  type GatePoint,
  type GateWindow,
} from '../tide/gates';
import { findTide, type StoredTide } from '../tide/stored';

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
  const found = findTide(stored, gateTarget(point), arrivalMs);
  // Another station's tide would give wrong hours.
  if (!found || found.substitute) return { state: 'noData', tide: null, arrivalMs };
  const { tide } = found;
  const windows = gateWindows(point.gate, tide);
  const state = gateStateAt(point.gate, tide, arrivalMs);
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
