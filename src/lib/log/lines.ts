import type { LogEntry } from '../../../contract/records';
import { isSameDayAndOffset } from '../zone';

export type LogLine = { entry: LogEntry; utcMs: number; opensDay: boolean; closesDay: boolean };

/** A track's entries, newest first. A change of the UTC offset divides a day in two. */
export function logLines(entries: LogEntry[], trackId: string | undefined): LogLine[] {
  const timed = entries
    .filter((entry) => entry.trackId === trackId)
    .map((entry) => ({ entry, utcMs: Date.parse(entry.t) }))
    .sort((a, b) => a.utcMs - b.utcMs)
    .reverse();
  const opens = timed.map(
    ({ utcMs }, index) => index === 0 || !isSameDayAndOffset(utcMs, timed[index - 1].utcMs),
  );
  return timed.map((line, index) => ({
    ...line,
    opensDay: opens[index],
    closesDay: opens[index + 1] ?? true,
  }));
}
