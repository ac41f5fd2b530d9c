import type { LatLon } from '../../../contract/records';
import { SECOND_MS } from '../measures';

const UNSIGNED_DECIMAL = /^ *\+?(\d{1,9}(\.\d*)?|\.\d+) *$/;
const DATE_AND_TIME = /^(\d\d)(\d\d)(\d\d) (\d\d)(\d\d)(\d\d(?:\.\d*)?)$/;
/** Two-digit years count from the start of GPS. */
const FIRST_YEAR = 1980;

/** An empty, negative or malformed field is unknown, never 0. */
export function readMagnitude(field: string | undefined): number | null {
  return field !== undefined && UNSIGNED_DECIMAL.test(field) ? Number(field) : null;
}

export function readSigned(field: string | undefined): number | null {
  const size = readMagnitude(field?.replace(/^ *-/, ''));
  return size && field?.includes('-') ? -size : size;
}

export function readCourseDeg(field: string | undefined): number | null {
  const deg = readMagnitude(field);
  return deg === null || deg > 360 ? null : deg % 360;
}

/** Degrees and minutes run together: 5046.74 is 50° 46.74′. */
function readAngleDeg(field: string, side: string, sides: string, maxDeg: number): number | null {
  const value = readMagnitude(field);
  if (value === null || (side !== sides[0] && side !== sides[1])) return null;
  const minutes = value % 100;
  const deg = Math.floor(value / 100) + minutes / 60;
  // Some receivers round 59.99996′ up to 60.0000′ without carrying.
  if (minutes > 60 || deg > maxDeg) return null;
  return side === sides[0] ? deg : 0 - deg;
}

/** Reads the four fields from `first`: latitude, N or S, longitude, E or W. */
export function readPosition(fields: string[], first: number): LatLon | null {
  const lat = readAngleDeg(fields[first], fields[first + 1], 'NS', 90);
  const lon = readAngleDeg(fields[first + 2], fields[first + 3], 'EW', 180);
  return lat === null || lon === null ? null : { lat, lon };
}

/** UTC milliseconds from ddmmyy and hhmmss.ss. */
export function readTime(date: string | undefined, time: string): number | null {
  const parts = DATE_AND_TIME.exec(`${date} ${time}`);
  if (!parts) return null;
  const [, day, month, shortYear, hours, minutes, seconds] = parts.map(Number);
  const year = FIRST_YEAR + ((2000 + shortYear - FIRST_YEAR) % 100);
  return Date.UTC(year, month - 1, day, hours, minutes) + Math.round(seconds * SECOND_MS);
}
