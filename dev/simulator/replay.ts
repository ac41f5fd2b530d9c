import { MINUTE_MS, SECOND_MS } from '../../src/lib/measures';
import { createReader } from '../../src/lib/nmea/reader';
import type { Feed } from './feed';

/** A longer step, or one backwards, is a splice in the capture and is not waited for. */
const LONGEST_PAUSE_MS = MINUTE_MS;
/** The pace of a capture that has no RMC to tell the time by. */
const UNTIMED_LINES_PER_SECOND = 20;

/** When each line is due, in milliseconds from the start, by the capture's RMC clock. */
function dueTimesMs(lines: string[]): number[] {
  let elapsedMs = 0;
  let lastTime: number | null = null;
  const read = createReader({
    monotonic: () => elapsedMs,
    onMessage(message) {
      if (message.kind !== 'fix' || message.receiverTime === null) return;
      const stepMs = message.receiverTime - (lastTime ?? message.receiverTime);
      elapsedMs += stepMs >= 0 && stepMs <= LONGEST_PAUSE_MS ? stepMs : SECOND_MS;
      lastTime = message.receiverTime;
    },
  });
  const times = lines.map((line) => {
    read(line);
    return elapsedMs;
  });
  return elapsedMs > 0 ? times : lines.map((_, i) => (i * SECOND_MS) / UNTIMED_LINES_PER_SECOND);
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
