import { HOUR_MS, SECOND_MS } from '../../src/lib/measures';
import { readTimeOfDay } from '../../src/lib/nmea/fields';
import { createSentenceFinder, type Sentence } from '../../src/lib/nmea/sentences';
import { timeStepMs } from '../../src/lib/position/receiverClock';

/** When a line was heard: since the capture began, and in UTC. Without an RMC the day is in 1970. */
export type LineTime = { elapsedMs: number; utcMs: number | null };

/** Void fixes tell the time too. */
const TIME_FIELDS: Record<string, number | undefined> = { RMC: 1, GGA: 1, GLL: 5 };
/** Two-digit years count from the start of GPS. */
const FIRST_YEAR = 1980;
/** Two receivers on one network take turns, at most this far apart. */
const SAME_CLOCK_MS = 15 * SECOND_MS;
/** Within this many times, each receiver on a network has had its turn. */
const ROUND = 30;
/** A time that comes back more often, while as many new seconds pass, is a frozen receiver's. */
const MOST_RETURNS = 8;

type Stamp = { line: number; timeOfDayMs: number; dayMs: number | null };

function readDay(fields: Sentence): number | null {
  const parts = fields[0].endsWith('RMC') && /^(\d\d)(\d\d)(\d\d)$/.exec(fields[9]);
  if (!parts) return null;
  const [, day, month, shortYear] = parts.map(Number);
  return Date.UTC(FIRST_YEAR + ((2000 + shortYear - FIRST_YEAR) % 100), month - 1, day);
}

/** Each change of the time. */
function readStamps(lines: string[]): Stamp[] {
  const stamps: Stamp[] = [];
  let line = 0;
  const find = createSentenceFinder((fields) => {
    const timeOfDayMs = readTimeOfDay(fields[TIME_FIELDS[fields[0].slice(2)] ?? -1]);
    const last = stamps.at(-1);
    if (timeOfDayMs === null) return;
    if (last?.timeOfDayMs === timeOfDayMs) return void (last.dayMs ??= readDay(fields));
    stamps.push({ line, timeOfDayMs, dayMs: readDay(fields) });
  });
  for (; line < lines.length; line++) find(lines[line]);
  return stamps;
}

function withoutFrozen(stamps: Stamp[]): Stamp[] {
  const seconds = new Set<number>();
  const secondsAtReturns = new Map<number, Set<number>>();
  for (const { timeOfDayMs } of stamps) {
    seconds.add(Math.floor(timeOfDayMs / SECOND_MS));
    secondsAtReturns.set(
      timeOfDayMs,
      (secondsAtReturns.get(timeOfDayMs) ?? new Set<number>()).add(seconds.size),
    );
  }
  return stamps.filter(
    ({ timeOfDayMs }) => (secondsAtReturns.get(timeOfDayMs)?.size ?? 0) <= MOST_RETURNS,
  );
}

function follows(earlier: Stamp, later: Stamp): boolean {
  const stepMs = timeStepMs(earlier.timeOfDayMs, later.timeOfDayMs);
  return stepMs > 0 && stepMs < SAME_CLOCK_MS;
}

/**
 * Follows one receiver's clock for as long as it runs. A step backwards, one longer than
 * `longestPauseMs`, or a change to another receiver's clock is a splice and takes a second.
 */
export function timeLines(lines: string[], longestPauseMs = HOUR_MS): LineTime[] {
  const stamps = withoutFrozen(readStamps(lines));
  if (stamps.length === 0) return lines.map(() => ({ elapsedMs: 0, utcMs: null }));
  const firstDayMs = stamps.find(({ dayMs }) => dayMs !== null)?.dayMs ?? 0;
  let shown = stamps[0];
  let time = { elapsedMs: 0, utcMs: firstDayMs + shown.timeOfDayMs };
  const changes = new Map([[0, time]]);

  stamps.forEach((stamp, index) => {
    const stepMs = timeStepMs(shown.timeOfDayMs, stamp.timeOfDayMs);
    if (stepMs === 0 || follows(stamp, shown)) return;
    let passedMs = stepMs;
    if (!follows(shown, stamp)) {
      if (stamps.slice(index, index + ROUND).filter((next) => follows(shown, next)).length > 1)
        return;
      const before = stamps.slice(Math.max(0, index - ROUND), index);
      const otherClock = before.some((earlier) => follows(earlier, stamp));
      if (otherClock || stepMs < 0 || stepMs > longestPauseMs) passedMs = SECOND_MS;
    }
    const utcMs = stamp.dayMs === null ? time.utcMs + stepMs : stamp.dayMs + stamp.timeOfDayMs;
    time = { elapsedMs: time.elapsedMs + passedMs, utcMs };
    shown = stamp;
    changes.set(stamp.line, time);
  });
  return lines.map((_, line) => (time = changes.get(line) ?? time));
}
