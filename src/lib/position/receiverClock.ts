import { DAY_MS, SECOND_MS } from '../measures';

const ROUND_MS = 10 * SECOND_MS;
/** A backlog shrinks or grows from round to round. A delay that holds is a clock that slipped. */
const SAME_DELAY_MS = 400;
const DRIFT_MS = SECOND_MS;

/** Ties a receiver's time of day to the monotonic clock, to tell how late its sentences are. */
export type ReceiverClock = {
  timeOfDayMs: number;
  /** When that time was on the monotonic clock, going by the quickest sentence so far. */
  at: number;
  /** The least delay in this round and in the one before. */
  round: { since: number; leastMs: number; earlierMs: number };
};

/** From one time of day to another, the short way round midnight. */
export function timeStepMs(fromMs: number, toMs: number): number {
  return ((toMs - fromMs + 1.5 * DAY_MS) % DAY_MS) - DAY_MS / 2;
}

/** The clock after a later time was heard at `now`. */
export function ticked(
  clock: ReceiverClock | null,
  timeOfDayMs: number,
  now: number,
): ReceiverClock {
  const roundAfter = (earlierMs: number): ReceiverClock['round'] => ({
    since: now,
    leastMs: Infinity,
    earlierMs,
  });
  if (!clock) return { timeOfDayMs, at: now, round: roundAfter(0) };
  const at = Math.min(now, clock.at + timeStepMs(clock.timeOfDayMs, timeOfDayMs));
  const round = { ...clock.round, leastMs: Math.min(clock.round.leastMs, now - at) };
  if (now - round.since < ROUND_MS) return { timeOfDayMs, at, round };
  const { leastMs, earlierMs } = round;
  const slipMs = leastMs < DRIFT_MS || Math.abs(leastMs - earlierMs) < SAME_DELAY_MS ? leastMs : 0;
  return { timeOfDayMs, at: at + slipMs, round: roundAfter(leastMs - slipMs) };
}
