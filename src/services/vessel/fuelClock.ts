import { SECOND_MS } from '../../lib/measures';
import type { Base } from '../base';

/** An answer over a weak link can be this late. */
export const CLOCK_DOUBT_MS = 20 * SECOND_MS;

/**
 * The time of the fuel log, on which the devices must agree: the server's, as last heard. Setting
 * the device's clock does not move it.
 */
export type FuelClock = { timeOf(monotonicMs: number): number; now(): number; skewMs(): number };

export function createFuelClock({ device: { clock }, stores, pulledPages }: Base): FuelClock {
  let offsetMs = clock.now() + stores.fuelCount.state.getState().skewMs - clock.monotonic();
  const timeOf = (monotonicMs: number): number => Math.round(monotonicMs + offsetMs);
  const now = (): number => timeOf(clock.monotonic());

  pulledPages.listen((page) => {
    const errorMs = page.now ? Date.parse(page.now) - now() : 0;
    if (Math.abs(errorMs) > CLOCK_DOUBT_MS) offsetMs += errorMs;
  });

  return { timeOf, now, skewMs: () => Math.round(now() - clock.now()) };
}
