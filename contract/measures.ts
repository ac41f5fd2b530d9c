export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const METRES_PER_NM = 1852;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function roundTo(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

export function isoTime(utcMs: number): string {
  return new Date(utcMs).toISOString();
}
