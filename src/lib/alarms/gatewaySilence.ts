import { clamp, MINUTE_MS, SECOND_MS } from '../measures';

export const GATEWAY_LOST_MS = 10 * SECOND_MS;

const STEADY_MS = 10 * SECOND_MS;
/** Ships' reports alone count as steady only while one comes every second. */
const AIS_PAUSE_MS = 1.5 * SECOND_MS;
const LEAST_PATIENCE_MS = 2 * MINUTE_MS;
/** Three reports of a lone ship at anchor. */
const MOST_PATIENCE_MS = 10 * MINUTE_MS;

/** How a gateway has delivered so far. Its times are on the monotonic clock. */
export type Delivery = {
  heardAt: number;
  unbrokenFrom: number;
  /** It has delivered without a pause for a while since it was last lost. */
  steady: boolean;
  longestLossMs: number;
};

/** `withInstruments` is for a gateway that has lately sent the boat's own data. */
export function afterData(
  before: Delivery | null,
  at: number,
  wasLost: boolean,
  withInstruments: boolean,
): Delivery {
  const anew = { heardAt: at, unbrokenFrom: at, steady: false };
  if (!before) return { ...anew, longestLossMs: 0 };
  const pauseMs = at - before.heardAt;
  if (wasLost) return { ...anew, longestLossMs: Math.max(before.longestLossMs, pauseMs) };
  const unbrokenFrom = withInstruments || pauseMs < AIS_PAUSE_MS ? before.unbrokenFrom : at;
  return {
    ...before,
    heardAt: at,
    unbrokenFrom,
    steady: before.steady || at - unbrokenFrom >= STEADY_MS,
  };
}

/**
 * The silence that is worth a sound. A receiver without GPS is quiet between ships, so once a
 * gateway has come back, only a far longer silence than before says that it has failed.
 */
export function alarmingSilenceMs({ steady, longestLossMs }: Delivery): number {
  if (steady || longestLossMs === 0) return GATEWAY_LOST_MS;
  return clamp(3 * longestLossMs, LEAST_PATIENCE_MS, MOST_PATIENCE_MS);
}
