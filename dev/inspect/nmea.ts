import { createReader } from '../../src/lib/nmea/reader';
import { readCaptureLines } from './capture';

/** Prints each message that the app's reader accepts, with the line that completed it. */
export function inspectNmea(file: string, print: (row: object) => void): void {
  let line = 0;
  let firstTime: number | undefined;
  let elapsedMs = 0;
  const read = createReader({
    monotonic: () => elapsedMs,
    onMessage(message) {
      if (message.kind === 'ais') return print({ line, ...message });
      const { receiverTime, ...fix } = message;
      print({ line, ...fix });
      if (receiverTime === null) return;
      firstTime ??= receiverTime;
      elapsedMs = Math.max(elapsedMs, receiverTime - firstTime);
    },
  });

  let heard = false;
  for (const text of readCaptureLines(file)) {
    line++;
    if (read(text)) heard = true;
  }
  if (!heard) throw new Error(`${file} holds no NMEA 0183 sentence with a right checksum.`);
}
