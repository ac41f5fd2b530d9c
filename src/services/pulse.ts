import { SECOND_MS } from '../lib/measures';
import type { Clock } from '../lib/ports';
import { createSignal, type Listen } from '../lib/signal';

/** A timer that fires a little early still counts as the next second. */
const TIMER_SLACK_MS = 100;

/**
 * The once-a-second check of every deadline. A system may hold timers back out of sight, so inputs
 * drive it as well.
 */
export type Pulse = {
  beat(): void;
  onBeat: Listen<void>;
  /** Runs a task on the first beat after each interval. */
  every(intervalMs: number, task: () => void): void;
  /** The clock's next turn, or the next beat while timers are paused. */
  nextTurn(): Promise<void>;
};

export function createPulse(clock: Clock): Pulse {
  const beats = createSignal();
  let lastAt = clock.monotonic();

  function beatAfter(leastMs: number): void {
    const at = clock.monotonic();
    if (at - lastAt < leastMs) return;
    lastAt = at;
    beats.emit();
  }

  function every(intervalMs: number, task: () => void): void {
    let ranAt = lastAt;
    beats.listen(() => {
      if (lastAt - ranAt < intervalMs) return;
      ranAt = lastAt;
      task();
    });
  }

  function nextTurn(): Promise<void> {
    return new Promise((resolve) => {
      const stop = beats.listen(done);
      function done(): void {
        stop();
        resolve();
      }
      void clock.nextTurn().then(done);
    });
  }

  clock.everySecond(() => beatAfter(SECOND_MS - TIMER_SLACK_MS));
  return { beat: () => beatAfter(SECOND_MS), onBeat: beats.listen, every, nextTurn };
}
