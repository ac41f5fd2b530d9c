import { HOUR_MS, SECOND_MS } from '../../src/lib/measures';
import { createReader } from '../../src/lib/nmea/reader';

/** When a line was heard: since the capture began, and by its latest RMC. */
export type LineTime = { elapsedMs: number; utcMs: number | null };

/** A step backwards, or one longer than `longestPauseMs`, is a splice and takes a second. */
export function timeLines(lines: string[], longestPauseMs = HOUR_MS): LineTime[] {
  let time: LineTime = { elapsedMs: 0, utcMs: null };
  const read = createReader({
    monotonic: () => time.elapsedMs,
    onMessage(message) {
      if (message.kind !== 'fix' || message.receiverTime === null) return;
      const stepMs = message.receiverTime - (time.utcMs ?? message.receiverTime);
      // Two receivers on one network take turns, a moment apart.
      if (stepMs < 0 && stepMs > -10 * SECOND_MS) return;
      const passedMs = stepMs >= 0 && stepMs <= longestPauseMs ? stepMs : SECOND_MS;
      time = { elapsedMs: time.elapsedMs + passedMs, utcMs: message.receiverTime };
    },
  });
  return lines.map((line) => {
    read(line);
    return time;
  });
}
