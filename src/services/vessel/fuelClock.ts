import { SECOND_MS } from '../../lib/measures';
import type { Base } from '../base';

/** An answer over a weak link can be this late. */
export const CLOCK_DOUBT_MS = 20 * SECOND_MS;

/**
 * The time of the fuel log, on which the devices must agree: the server's as last heard, plus a
 * lead that they share. Setting the device's clock does not move it.
 */
export type FuelClock = {
  timeOf(monotonicMs: number): number;
  now(): number;
  skewMs(): number;
  leadMs(): number;
  /** Takes a lead that is greater than the present one. */
  raiseLead(toMs: number): void;
};

export function createFuelClock({ device: { clock }, stores, pulledPages }: Base): FuelClock {
  const saved = stores.fuelCount.state.getState();
  let { leadMs } = saved;
  let offsetMs = clock.now() + saved.skewMs - clock.monotonic();
  const timeOf = (monotonicMs: number): number => Math.round(monotonicMs + offsetMs);
  const now = (): number => timeOf(clock.monotonic());

  pulledPages.listen((page) => {
    const errorMs = page.now ? Date.parse(page.now) + leadMs - now() : 0;
    if (Math.abs(errorMs) > CLOCK_DOUBT_MS) offsetMs += errorMs;
  });

  return {
    timeOf,
    now,
    skewMs: () => Math.round(now() - clock.now()),
    leadMs: () => leadMs,
    raiseLead(toMs) {
      offsetMs += Math.max(0, toMs - leadMs);
      leadMs = Math.max(leadMs, toMs);
    },
  };
}
