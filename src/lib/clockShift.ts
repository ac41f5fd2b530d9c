import { SECOND_MS } from './measures';
import type { Clock } from './ports';

/** Less than this is the network's usual correction. */
const LEAST_SHIFT_MS = 2 * SECOND_MS;

/** Gives the function that tells how far the device's clock was set since it was last called. */
export function trackClockShift(clock: Clock): () => number {
  const offsetMs = (): number => clock.now() - clock.monotonic();
  let lastMs = offsetMs();
  return () => {
    const shiftMs = Math.round(offsetMs() - lastMs);
    lastMs += shiftMs;
    return Math.abs(shiftMs) < LEAST_SHIFT_MS ? 0 : shiftMs;
  };
}
