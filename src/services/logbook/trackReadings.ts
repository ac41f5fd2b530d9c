import type { TrackPoint } from '../../../contract/records';
import { LOST_FIX_MS } from '../../lib/fix';
import { isRunning } from '../../lib/fuel/stretch';
import { MINUTE_MS } from '../../lib/measures';
import type { Span } from '../../lib/tide/prediction';
import { createOdometer } from '../../lib/track/odometer';
import type { Disk } from '../../store/disk';
import { countParts, visitPoints } from '../../store/trackPoints';

/** An older point is no longer where the boat was. */
const NEAR_MS = MINUTE_MS;

export type TrackReading = { runNm: number; point: TrackPoint | null };

/** For each moment: the distance run until then, and the point that tells where the boat was. */
export async function readTrackAt(
  disk: Disk,
  trackId: string,
  timesMs: readonly number[],
): Promise<Map<number, TrackReading>> {
  const waiting = [...new Set(timesMs)].sort((a, b) => b - a);
  const readings = new Map<number, TrackReading>();
  const distanceTo = createOdometer();
  let last: TrackReading = { runNm: 0, point: null };

  function readUntil(untilMs: number, next: TrackPoint | null): void {
    while (waiting.length > 0 && waiting[waiting.length - 1] < untilMs) {
      const atMs = waiting.pop()!;
      const point = [last.point, next].find(
        (near) => Math.abs((near?.[0] ?? NaN) - atMs) <= NEAR_MS,
      );
      readings.set(atMs, { runNm: last.runNm, point: point ?? null });
    }
  }

  await visitPoints(disk, trackId, await countParts(disk, trackId), (point) => {
    if (point[0] !== null) readUntil(point[0], point);
    last = { runNm: distanceTo(point), point };
  });
  readUntil(Infinity, null);
  return readings;
}

/** When a motor boat's speed shows that its engine ran. */
export async function readUnderWay(disk: Disk, trackId: string): Promise<Span[]> {
  const spans: Span[] = [];
  let fromMs: number | null = null;
  await visitPoints(disk, trackId, await countParts(disk, trackId), ([toMs, , , sogKn]) => {
    if (fromMs !== null && toMs !== null && toMs - fromMs <= LOST_FIX_MS) {
      const last = spans.at(-1);
      if (last?.toMs === fromMs) last.toMs = toMs;
      else spans.push({ fromMs, toMs });
    }
    fromMs = isRunning({ type: 'motor', switchedOn: false }, sogKn) ? toMs : null;
  });
  return spans;
}
