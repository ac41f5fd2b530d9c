import type { Gate, LatLon, Route, Waypoint } from '../../../contract/records';
import type { TideCache } from '../../../contract/tides';
import { distanceNm } from '../geo/sphere';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../measures';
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

/** Whether some of a station's high or low waters are in doubt. */
export function isUnsteady(reference: Gate['reference'], { unsteady }: TideCache): boolean {
  return unsteady?.kinds.includes(reference) ?? false;
}

/** An uncertain window may lie `doubtMs` earlier or later. */
export type GateWindow = Span & { doubtMs: number };

/** In order. Sure windows that run into each other are one. */
export function gateWindows(gate: Gate, tide: TideCache): GateWindow[] {
  if (gate.reversed) return [];
  // Version 1.0 stored only that some turns jump, so any of them may.
  const unjudgedMs = isUnsteady(gate.reference, tide) ? DAY_MS : 0;
  const windows: GateWindow[] = [];
  for (const { kind, atMs, doubtMin } of turnsIn(tide, spanOf(tide))) {
    if (kind !== gate.reference) continue;
    const fromMs = atMs - gate.hoursBefore * HOUR_MS;
    const toMs = atMs + gate.hoursAfter * HOUR_MS;
    const doubtMs = doubtMin === undefined ? unjudgedMs : doubtMin * MINUTE_MS;
    const last = windows.at(-1);
    if (last && !last.doubtMs && !doubtMs && fromMs <= last.toMs) last.toMs = toMs;
    else windows.push({ fromMs, toMs, doubtMs });
  }
  return windows;
}

/** The time in which an uncertain window leaves the gate neither open nor closed. */
export function doubtSpan({ fromMs, toMs, doubtMs }: GateWindow): Span {
  return { fromMs: fromMs - doubtMs, toMs: toMs + doubtMs };
}

/** The part of the data in which no tide beyond its ends could open the gate. */
export function knownSpan({ hoursBefore, hoursAfter }: Gate, tide: TideCache): Span {
  const { fromMs, toMs } = spanOf(tide);
  return {
    fromMs: fromMs + Math.max(0, hoursAfter) * HOUR_MS,
    toMs: toMs - Math.max(0, hoursBefore) * HOUR_MS,
  };
}

/** Null where it cannot be told: near the data's ends, around an uncertain window, or reversed. */
type GateState = 'open' | 'closed' | null;

type GateStates = {
  windows: GateWindow[];
  stateAt(atMs: number): GateState;
  /** The state changes at no other moment. */
  edgesMs: number[];
};

/** Works the windows out once, for asking about many moments. */
export function gateStates(gate: Gate, tide: TideCache): GateStates {
  if (gate.reversed) return { windows: [], stateAt: () => null, edgesMs: [] };
  const windows = gateWindows(gate, tide);
  const sure = windows.filter(({ doubtMs }) => !doubtMs);
  const doubtful = windows.filter(({ doubtMs }) => doubtMs).map(doubtSpan);
  const [stored, known] = [spanOf(tide), knownSpan(gate, tide)];
  return {
    windows,
    stateAt(atMs) {
      const holds = (span: Span): boolean => isWithin(span, atMs);
      if (!holds(stored)) return null;
      if (sure.some(holds)) return 'open';
      return holds(known) && !doubtful.some(holds) ? 'closed' : null;
    },
    edgesMs: [stored, known, ...sure, ...doubtful].flatMap(({ fromMs, toMs }) => [fromMs, toMs]),
  };
}

export function gateStateAt(gate: Gate, tide: TideCache, atMs: number): GateState {
  return gateStates(gate, tide).stateAt(atMs);
}

/** The uncertain window, if any, because of which the gate is neither open nor closed then. */
export function doubtfulWindowAt(windows: readonly GateWindow[], atMs: number): GateWindow | null {
  const apartMs = ({ fromMs, toMs }: Span): number => Math.max(fromMs - atMs, atMs - toMs);
  const around = windows.filter((open) => open.doubtMs && apartMs(open) <= open.doubtMs);
  return around.sort((a, b) => apartMs(a) - apartMs(b)).at(0) ?? null;
}
