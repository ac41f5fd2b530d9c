import type { Track } from '../../../contract/records';
import { clamp, DAY_MS, HOUR_MS } from '../measures';
import type { Span } from '../tide/prediction';
import { movedTo } from '../timeOfDay';
import { wallMs } from '../zone';

/** An engine is started before the track is, and stopped after it. */
const BESIDE_MS = HOUR_MS;

/** The last whole hour of the local clock, which in some zones is none of UTC's. */
export function hourBefore(utcMs: number): number {
  return utcMs - (wallMs(utcMs) % HOUR_MS);
}

/** A running track reaches to the present. */
export function spanOfTrack({ startedAt, endedAt }: Track, nowMs: number): Span {
  return { fromMs: Date.parse(startedAt), toMs: endedAt ? Date.parse(endedAt) : nowMs };
}

/** The day that puts a time within the trip, or next to it. Of several, the nearest to the old time. */
export function proposedDays(utcMs: number, timeHHMM: string, { fromMs, toMs }: Span): number {
  if (movedTo(utcMs, timeHHMM, 0) === utcMs) return 0;
  const nearest = Math.round((clamp(utcMs, fromMs, toMs) - utcMs) / DAY_MS);
  const [best] = [-1, 0, 1]
    .map((step) => {
      const atMs = movedTo(utcMs, timeHHMM, nearest + step);
      const outsideMs = Math.max(0, fromMs - BESIDE_MS - atMs, atMs - toMs - BESIDE_MS);
      return { days: nearest + step, outsideMs, movedMs: Math.abs(atMs - utcMs) };
    })
    .sort((a, b) => a.outsideMs - b.outsideMs || a.movedMs - b.movedMs);
  return best.days;
}
