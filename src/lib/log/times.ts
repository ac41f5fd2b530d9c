import { DAY_MS, HOUR_MS, MINUTE_MS } from '../measures';
import { fromHHMM } from '../timeOfDay';
import { offsetMin, wallMs } from '../zone';

/** A corrected time this close to the old one may lie on the other side of midnight. */
const ACROSS_MIDNIGHT_MS = 3 * HOUR_MS;

/** The last whole hour of the local clock, which in some zones is none of UTC's. */
export function hourBefore(utcMs: number): number {
  return utcMs - (wallMs(utcMs) % HOUR_MS);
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
