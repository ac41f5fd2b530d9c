import { DAY_MS, MINUTE_MS } from './measures';

// A phone's `Date` keeps the zone that the app started in, and a new `Intl` formatter does not.
// It is given no zone by name, since phones refuse some of their own names.
const newFormatter = (): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en-US', { day: 'numeric', hour: 'numeric', minute: 'numeric' });

/** A phone that is set to 24 hours may leave out AM and PM. */
const DAY_AND_TIME = /(\d+)\D+(\d+):(\d+)\s*([AP])?/;
const DAY_MIN = DAY_MS / MINUTE_MS;

let formatter = newFormatter();
/** By the UTC day, since asking `Intl` is slow on a phone. */
const offsetsAtMidnight = new Map<number, number>();

function readOffsetMin(utcMs: number): number {
  const utc = new Date(utcMs);
  if (Number.isNaN(utc.getTime())) return NaN;
  const [, day, hour, minute, half] = DAY_AND_TIME.exec(formatter.format(utc))!;
  const hours = half ? (Number(hour) % 12) + (half === 'P' ? 12 : 0) : Number(hour) % 24;
  const aheadMin = (hours - utc.getUTCHours()) * 60 + Number(minute) - utc.getUTCMinutes();
  if (Number(day) === utc.getUTCDate()) return aheadMin;
  return aheadMin + (aheadMin < 0 ? DAY_MIN : -DAY_MIN);
}

function offsetAtMidnight(day: number): number {
  const offset = offsetsAtMidnight.get(day) ?? readOffsetMin(day * DAY_MS);
  offsetsAtMidnight.set(day, offset);
  return offset;
}

/** How far the device's clock is ahead of UTC at that moment. */
export function offsetMin(utcMs: number): number {
  const day = Math.floor(utcMs / DAY_MS);
  const offset = offsetAtMidnight(day);
  return offset === offsetAtMidnight(day + 1) ? offset : readOffsetMin(utcMs);
}

/** Takes up the zone that the device is in now. True if that is another than before. */
export function followZone(): boolean {
  const fresh = newFormatter();
  if (fresh.resolvedOptions().timeZone === formatter.resolvedOptions().timeZone) return false;
  formatter = fresh;
  offsetsAtMidnight.clear();
  return true;
}
