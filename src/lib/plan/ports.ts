import type { Waypoint } from '../../../contract/records';
import type { TideCache } from '../../../contract/tides';
import { findOwnTide, type StoredTide } from '../tide/stored';
import type { LegsRow } from './legs';

/** A departure or an arrival: at an end of the passage, or at a stop. */
export type PortCall = {
  waypoint: Waypoint;
  /** The waypoint's row in the plan. */
  index: number;
  kind: 'departure' | 'arrival';
  atMs: number;
  /** The nearest station's, if it is stored. */
  tide: TideCache | null;
};

export function portCalls(
  rows: readonly LegsRow[],
  departureMs: number,
  stored: readonly StoredTide[],
): PortCall[] {
  return rows.flatMap(({ waypoint, leg, runMs, stopMs }, index) => {
    if (runMs === null) return [];
    const call = (kind: PortCall['kind'], atMs: number): PortCall => ({
      waypoint,
      index,
      kind,
      atMs,
      tide: findOwnTide(stored, waypoint, atMs),
    });
    const etaMs = departureMs + runMs;
    return [
      ...(stopMs > 0 || index === rows.length - 1 ? [call('arrival', etaMs)] : []),
      ...(stopMs > 0 || !leg ? [call('departure', etaMs + stopMs)] : []),
    ];
  });
}
