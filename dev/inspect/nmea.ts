import { createReader } from '../../src/lib/nmea/reader';
import { readCaptureLines } from './capture';
import { timeLines } from './captureClock';

/** Prints each message that the app's reader accepts, with the line that completed it. */
export function inspectNmea(file: string, print: (row: object) => void): void {
  const lines = readCaptureLines(file);
  const times = timeLines(lines);
  let line = 0;
  const read = createReader({
    monotonic: () => times[line - 1].elapsedMs,
    onMessage: (message) => print({ line, ...message }),
  });

  for (const text of lines) {
    line++;
    read(text);
  }
}
