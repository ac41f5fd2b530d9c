import { DAY_MS, MINUTE_MS } from './measures';

/** How far the device's clock is ahead of UTC at that moment. */
export function offsetMin(utcMs: number): number {
  return -new Date(utcMs).getTimezoneOffset();
}

export function isSameDayAndOffset(aMs: number, bMs: number): boolean {
  const localDay = (utcMs: number): number =>
    Math.floor((utcMs + offsetMin(utcMs) * MINUTE_MS) / DAY_MS);
  return offsetMin(aMs) === offsetMin(bMs) && localDay(aMs) === localDay(bMs);
}
