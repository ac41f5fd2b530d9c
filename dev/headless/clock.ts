import { SECOND_MS } from '../../src/lib/measures';
import type { Clock } from '../../src/lib/ports';
import { createSignal } from '../../src/lib/signal';

export type ManualClock = Clock & {
  /** Lets time pass, with the timer firing on each whole second. */
  advance(ms: number): void;
  /** Lets time pass with the timer paused, as in the background on Android. */
  skip(ms: number): void;
  /** Moves the time of day alone. */
  setNow(utcMs: number): void;
};

export function createManualClock(startUtcMs: number): ManualClock {
  const ticks = createSignal();
  let elapsedMs = 0;
  let originMs = startUtcMs;
  return {
    now: () => originMs + elapsedMs,
    monotonic: () => elapsedMs,
    nextTurn: () => new Promise((resolve) => setImmediate(resolve)),
    everySecond: ticks.listen,
    advance(ms) {
      const endMs = elapsedMs + ms;
      while (elapsedMs < endMs) {
        elapsedMs = Math.min(endMs, (Math.floor(elapsedMs / SECOND_MS) + 1) * SECOND_MS);
        if (elapsedMs % SECOND_MS === 0) ticks.emit();
      }
    },
    skip(ms) {
      elapsedMs += ms;
    },
    setNow(utcMs) {
      originMs = utcMs - elapsedMs;
    },
  };
}
