import { DAY_MS, MINUTE_MS } from './measures';
import { offsetMin } from './zoneOffset';

/** The device's clock at that moment, counted as if it were UTC. */
export function wallMs(utcMs: number): number {
  return utcMs + offsetMin(utcMs) * MINUTE_MS;
}

/** The days since 1970 on the device's calendar. */
export function localDay(utcMs: number): number {
  return Math.floor(wallMs(utcMs) / DAY_MS);
}

export function isSameDayAndOffset(aMs: number, bMs: number): boolean {
  return offsetMin(aMs) === offsetMin(bMs) && localDay(aMs) === localDay(bMs);
}
