import type { Gate, LatLon, Route, Waypoint } from '../../../contract/records';
import type { TideCache } from '../../../contract/tides';
import { distanceNm } from '../geo/sphere';
import { HOUR_MS } from '../measures';
import { isWithin, spanOf, turnsIn, type Span } from './prediction';
import type { TideTarget } from './stored';

/** About a day's sail. */
export const NEAR_GATE_NM = 50;

export type GatePoint = Waypoint & { gate: Gate };

export function gatesOf(waypoints: readonly Waypoint[]): GatePoint[] {
  return waypoints.filter((waypoint): waypoint is GatePoint => waypoint.gate !== undefined);
}

export function gateTarget({ lat, lon, gate }: GatePoint): TideTarget {
  return { lat, lon, stationId: gate.stationId };
}

/** The same for gates that are set alike. */
export function gateKey(gate: Gate | undefined): string {
  if (!gate) return '';
  return [gate.reference, gate.hoursBefore, gate.hoursAfter, gate.stationId, gate.reversed].join();
}

/** Nearest first. One that several routes share is given once. */
export function gatesNear(routes: readonly Route[], place: LatLon): GatePoint[] {
  const near = routes
    .flatMap(({ waypoints }) => gatesOf(waypoints))
    .filter((point) => distanceNm(place, point) <= NEAR_GATE_NM);
  const distinct = new Map(near.map((at) => [[at.lat, at.lon, gateKey(at.gate)].join(), at]));
  return [...distinct.values()].sort((a, b) => distanceNm(place, a) - distanceNm(place, b));
}

/** At a double or flat tide the time of a turn jumps by hours, while the stream's does not. */
export function isUnsteady(reference: Gate['reference'], { unsteady }: TideCache): boolean {
  return unsteady?.kinds.includes(reference) ?? false;
}

/** When the gate is known to be open, in order. Windows that run into each other are one. */
export function gateWindows(gate: Gate, tide: TideCache): Span[] {
  if (isUnsteady(gate.reference, tide)) return [];
  const windows: Span[] = [];
  for (const { kind, atMs } of turnsIn(tide, spanOf(tide))) {
    if (kind !== gate.reference) continue;
    const fromMs = atMs - gate.hoursBefore * HOUR_MS;
    const toMs = atMs + gate.hoursAfter * HOUR_MS;
    const last = windows.at(-1);
    if (last && fromMs <= last.toMs) last.toMs = toMs;
    else windows.push({ fromMs, toMs });
  }
  return windows;
}

/** Null where it cannot be told: near the data's ends, a tide beyond them could open the gate. */
type GateState = 'open' | 'closed' | null;

type GateStates = {
  stateAt(atMs: number): GateState;
  /** The state changes at no other moment. */
  edgesMs: number[];
};

/** Works the windows out once, for asking about many moments. */
export function gateStates(gate: Gate, tide: TideCache): GateStates {
  if (isUnsteady(gate.reference, tide)) return { stateAt: () => null, edgesMs: [] };
  const windows = gateWindows(gate, tide);
  const stored = spanOf(tide);
  const certain = {
    fromMs: stored.fromMs + gate.hoursAfter * HOUR_MS,
    toMs: stored.toMs - gate.hoursBefore * HOUR_MS,
  };
  return {
    stateAt(atMs) {
      if (!isWithin(stored, atMs)) return null;
      if (windows.some((open) => isWithin(open, atMs))) return 'open';
      return isWithin(certain, atMs) ? 'closed' : null;
    },
    edgesMs: [stored, certain, ...windows].flatMap(({ fromMs, toMs }) => [fromMs, toMs]),
  };
}

export function gateStateAt(gate: Gate, tide: TideCache, atMs: number): GateState {
  return gateStates(gate, tide).stateAt(atMs);
}
