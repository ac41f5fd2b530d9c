import { DAY_MS, SECOND_MS } from '../measures';

/** A delay that has held this long is a clock that paused or drifts. A backlog shrinks or grows. */
const SETTLED_MS = 15 * SECOND_MS;
const SAME_DELAY_MS = SECOND_MS;

/** Ties a receiver's time of day to the monotonic clock, to tell how late its sentences are. */
export type ReceiverClock = {
  timeOfDayMs: number;
  /** When that time was on the monotonic clock, going by the quickest sentence so far. */
  at: number;
  delay: { ms: number; since: number };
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
  const onTime = { timeOfDayMs, at: now, delay: { ms: 0, since: now } };
  if (!clock) return onTime;
  const at = Math.min(now, clock.at + timeStepMs(clock.timeOfDayMs, timeOfDayMs));
  const holds = Math.abs(now - at - clock.delay.ms) <= SAME_DELAY_MS;
  const delay = holds ? clock.delay : { ms: now - at, since: now };
  const settled = delay.ms > SAME_DELAY_MS && now - delay.since >= SETTLED_MS;
  return settled ? onTime : { timeOfDayMs, at, delay };
}
