import type { Clock } from '../../src/lib/ports';
import type { Link } from './link';

const AHEAD_KEY = 'alidade-dev-clock-ahead-ms';

/** The real clock, plus whatever time the simulator has skipped by running faster. */
export function simulatedClock(real: Clock, simulator: Link['simulator']): Clock {
  // Kept across reloads, or stored times would lie in the future.
  let aheadMs = Number(localStorage.getItem(AHEAD_KEY));
  simulator.subscribe(({ skippedMs }) => {
    if (skippedMs === 0) return;
    aheadMs += skippedMs;
    localStorage.setItem(AHEAD_KEY, String(aheadMs));
  });

  return {
    now: () => real.now() + aheadMs,
    monotonic: () => real.monotonic() + aheadMs,
    nextTurn: real.nextTurn,
    everySecond(tick) {
      const stops = [
        real.everySecond(tick),
        simulator.subscribe(({ skippedMs }) => skippedMs > 0 && tick()),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
