import { isoTime } from '../../src/lib/measures';
import { startHeadless } from '../headless/start';
import { readCaptureLines } from './capture';
import { timeLines } from './captureClock';

/** Plays a capture through the real services, and prints each alarm that starts to sound. */
export async function inspectAlarms(file: string, print: (row: object) => void): Promise<void> {
  const lines = readCaptureLines(file);
  const times = timeLines(lines);
  const startMs = times.find(({ utcMs }) => utcMs !== null)?.utcMs ?? null;
  const { services, clock, send } = await startHeadless(startMs ?? 0);

  services.alarms.onRaise(({ key, cause }) => {
    print({
      t: startMs === null ? null : isoTime(clock.now()),
      kind: cause.kind === 'collision' && cause.closeQuarters ? 'closeQuarters' : cause.kind,
      mmsi: 'mmsi' in cause ? cause.mmsi : null,
    });
    services.alarms.acknowledge(key);
  });

  lines.forEach((line, index) => {
    const { elapsedMs, utcMs } = times[index];
    clock.advance(elapsedMs - clock.monotonic());
    if (utcMs !== null) clock.setNow(utcMs);
    send(line);
  });
}
