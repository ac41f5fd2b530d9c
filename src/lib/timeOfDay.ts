import { z } from 'zod';

import { DAY_MS, MINUTE_MS } from './measures';
import { wallMs } from './zone';
import { offsetMin } from './zoneOffset';

export const HOUR_MIN = 60;
export const DAY_MIN = 24 * HOUR_MIN;
export const END_OF_DAY = '24:00';

/** "HH:MM" on a given day, whose end is not its start. */
export const timeOnDaySchema = z.iso.time({ precision: -1, abort: true }).or(z.literal(END_OF_DAY));

/** A part of every day, counted from midnight. It may run on past the next one. */
export type DaySpan = { startMin: number; lengthMin: number };

/** On the device's own clock. */
export function minuteOfDay(utcMs: number): number {
  return Math.floor((wallMs(utcMs) % DAY_MS) / MINUTE_MS);
}

export function fromHHMM(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * HOUR_MIN + minutes;
}

/** That time of day, so many days after the day of a moment. Its own minute keeps its seconds. */
export function movedTo(utcMs: number, timeHHMM: string, days: number): number {
  const shiftMs = (fromHHMM(timeHHMM) - minuteOfDay(utcMs)) * MINUTE_MS + days * DAY_MS;
  if (shiftMs === 0) return utcMs;
  const movedMs = utcMs - (utcMs % MINUTE_MS) + shiftMs;
  return movedMs - (offsetMin(movedMs) - offsetMin(utcMs)) * MINUTE_MS;
}

/** Wraps at midnight, which is "00:00". */
export function toHHMM(minute: number): string {
  return [Math.floor((minute % DAY_MIN) / HOUR_MIN), minute % HOUR_MIN]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Forwards round the clock. */
export function minutesBetween(fromMin: number, toMin: number): number {
  return (toMin - fromMin + DAY_MIN) % DAY_MIN;
}

export function covers({ startMin, lengthMin }: DaySpan, minute: number): boolean {
  return minutesBetween(startMin, minute) < lengthMin;
}

export function overlap(a: DaySpan, b: DaySpan): boolean {
  return covers(a, b.startMin) || covers(b, a.startMin);
}

export function splitAtMidnight({ startMin, lengthMin }: DaySpan): DaySpan[] {
  const beforeMin = Math.min(lengthMin, DAY_MIN - startMin);
  return [
    { startMin, lengthMin: beforeMin },
    { startMin: 0, lengthMin: lengthMin - beforeMin },
  ].filter((piece) => piece.lengthMin > 0);
}
