import { MINUTE_MS, SECOND_MS } from '../../src/lib/measures';
import { timeLines } from '../inspect/captureClock';
import type { Feed } from './feed';

/** A longer step, or one backwards, is a splice in the capture and is not waited for. */
const LONGEST_PAUSE_MS = MINUTE_MS;
/** The pace of a capture that has no RMC to tell the time by. */
const UNTIMED_LINES_PER_SECOND = 20;

/** When each line is due, in milliseconds from the start, by the capture's RMC clock. */
function dueTimesMs(lines: string[]): number[] {
  const times = timeLines(lines, LONGEST_PAUSE_MS).map(({ elapsedMs }) => elapsedMs);
  return times.at(-1) ? times : lines.map((_, i) => (i * SECOND_MS) / UNTIMED_LINES_PER_SECOND);
}

/** Plays a capture's lines unchanged, and starts over at the end. */
export function createReplay(lines: string[]): Feed {
  const dueMs = dueTimesMs(lines);
  let next = 0;
  let elapsedMs = 0;
  return {
    nextSecond() {
      if (next === lines.length) next = elapsedMs = 0;
      elapsedMs += SECOND_MS;
      const first = next;
      while (dueMs[next] < elapsedMs) next++;
      return lines.slice(first, next).join('');
    },
    obey() {},
    yacht: () => null,
  };
}
