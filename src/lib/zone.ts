import { DAY_MS, MINUTE_MS } from './measures';

/** How far the device's clock is ahead of UTC at that moment. */
export function offsetMin(utcMs: number): number {
  return -new Date(utcMs).getTimezoneOffset();
}

/** The device's clock at that moment, counted as if it were UTC. */
export function wallMs(utcMs: number): number {
  return utcMs + offsetMin(utcMs) * MINUTE_MS;
}

export function isSameDayAndOffset(aMs: number, bMs: number): boolean {
  const localDay = (utcMs: number): number => Math.floor(wallMs(utcMs) / DAY_MS);
  return offsetMin(aMs) === offsetMin(bMs) && localDay(aMs) === localDay(bMs);
}
