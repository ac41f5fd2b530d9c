import { DAY_MS, HOUR_MS, MINUTE_MS } from '../measures';
import { fromHHMM } from '../timeOfDay';
import { offsetMin } from '../zone';

/** A corrected time this close to the old one may lie on the other side of midnight. */
const ACROSS_MIDNIGHT_MS = 3 * HOUR_MS;

const wallMs = (utcMs: number): number => utcMs + offsetMin(utcMs) * MINUTE_MS;

/** The last whole hour of the local clock, which in some zones is none of UTC's. */
export function hourBefore(utcMs: number): number {
  return utcMs - (wallMs(utcMs) % HOUR_MS);
}

/** Whether one heading, of a date and its UTC offset, is true of both moments. */
export function shareHeading(aMs: number, bMs: number): boolean {
  const day = (utcMs: number): number => Math.floor(wallMs(utcMs) / DAY_MS);
  return day(aMs) === day(bMs) && offsetMin(aMs) === offsetMin(bMs);
}

/** The moment meant when the time of day of an entry is corrected. */
export function movedTo(utcMs: number, timeHHMM: string): number {
  const minute = fromHHMM(timeHHMM);
  const shownMinute = Math.floor((wallMs(utcMs) % DAY_MS) / MINUTE_MS);
  if (minute === shownMinute) return utcMs;
  let shiftMs = (minute - shownMinute) * MINUTE_MS;
  if (DAY_MS - Math.abs(shiftMs) <= ACROSS_MIDNIGHT_MS) shiftMs -= Math.sign(shiftMs) * DAY_MS;
  const movedMs = utcMs - (utcMs % MINUTE_MS) + shiftMs;
  return movedMs - (offsetMin(movedMs) - offsetMin(utcMs)) * MINUTE_MS;
}
