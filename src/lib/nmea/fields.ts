import type { LatLon } from '../../../contract/records';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../measures';

const UNSIGNED_DECIMAL = /^ *\+?(\d{1,9}(\.\d*)?|\.\d+) *$/;
const TIME_OF_DAY = /^([01]\d|2[0-3])([0-5]\d)([0-6]\d(?:\.\d*)?)$/;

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

/** Milliseconds since midnight, from hhmmss.ss. */
export function readTimeOfDay(field: string | undefined): number | null {
  const parts = TIME_OF_DAY.exec(field ?? '');
  if (!parts) return null;
  const [, hours, minutes, seconds] = parts.map(Number);
  return hours * HOUR_MS + minutes * MINUTE_MS + Math.round(seconds * SECOND_MS);
}
