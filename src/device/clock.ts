import { AppState } from 'react-native';

import { SECOND_MS } from '../lib/measures';
import type { Clock } from '../lib/ports';

/** The two system clocks differ by less than this through rounding alone. */
const LEAST_SLEEP_MS = 100;

/**
 * `performance.now()` stands still while the device sleeps, which would pass off an old fix as
 * fresh. So time that only the wall clock saw counts too, but only while the app is out of sight:
 * in sight the device is awake, and a jump means that its clock was set.
 */
export function createClock(): Clock {
  let inSight = AppState.currentState === 'active';
  let offsetMs = Date.now() - performance.now();
  let sleptMs = 0;

  function monotonic(): number {
    const awakeMs = performance.now();
    const missedMs = Date.now() - awakeMs - offsetMs;
    offsetMs += missedMs;
    if (!inSight && missedMs >= LEAST_SLEEP_MS) sleptMs += missedMs;
    return awakeMs + sleptMs;
  }

  AppState.addEventListener('change', (state) => {
    monotonic();
    inSight = state === 'active';
  });

  return {
    now: () => Date.now(),
    monotonic,
    nextTurn: () => new Promise((resolve) => setTimeout(resolve)),
    everySecond(tick) {
      const timer = setInterval(tick, SECOND_MS);
      return () => clearInterval(timer);
    },
  };
}
