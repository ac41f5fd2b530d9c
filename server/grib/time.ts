import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../contract/measures';
import { damaged, unsupported } from './error';

const SHARED_UNITS_MS = {
  0: MINUTE_MS,
  1: HOUR_MS,
  2: DAY_MS,
  10: 3 * HOUR_MS,
  11: 6 * HOUR_MS,
  12: 12 * HOUR_MS,
};

/** WMO code tables 4 and 4.4, which disagree about 13. */
const UNITS_MS: Record<1 | 2, Partial<Record<number, number>>> = {
  1: { ...SHARED_UNITS_MS, 13: 15 * MINUTE_MS, 14: 30 * MINUTE_MS, 254: SECOND_MS },
  2: { ...SHARED_UNITS_MS, 13: SECOND_MS },
};

const EARLIEST_MS = Date.UTC(1800, 0);
const LATEST_MS = Date.UTC(2200, 0);

function plausible(ms: number): number {
  if (!(ms >= EARLIEST_MS && ms < LATEST_MS)) throw damaged('a date is impossible');
  return ms;
}

/** `parts` holds a byte each for month, day, hour, minute and, in edition 2, second. */
export function dateMs(year: number, parts: Buffer): number {
  const [month, day, hour, minute, second = 0] = parts;
  const ms = Date.UTC(year, month - 1, day, hour, minute, second);
  const exists = new Date(ms).getUTCMonth() === month - 1 && hour <= 24 && minute < 60;
  return plausible(exists ? ms : NaN);
}

export function leadEndMs(edition: 1 | 2, runMs: number, unit: number, count: number): number {
  // Some writers leave the unit of an analysis unset.
  if (count === 0) return runMs;
  const unitMs = UNITS_MS[edition][unit];
  if (!unitMs) throw unsupported(`time unit ${unit}`);
  return plausible(runMs + count * unitMs);
}
