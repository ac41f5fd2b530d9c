import { isoTime } from '../../src/lib/measures';
import type { Services } from '../../src/services/startServices';
import { startHeadless } from '../headless/start';
import { readCaptureSentences } from './capture';
import { timeLines } from './captureClock';

type Playback = {
  services: Services;
  /** Null in a capture that tells no time. */
  time(): string | null;
  /** `onSecond` is called when all the lines of a second have been sent. */
  play(onSecond?: () => void): void;
};

/** The real services with default settings, ready to hear a capture on its own clock. */
export async function loadCapture(file: string): Promise<Playback> {
  const lines = readCaptureSentences(file);
  const times = timeLines(lines);
  const startMs = times[0].utcMs;
  const { services, clock, send } = await startHeadless(startMs ?? 0);
  const secondOf = (index: number): number => Math.floor(times[index]?.elapsedMs / 1000);

  return {
    services,
    time: () => (startMs === null ? null : isoTime(clock.now())),
    play(onSecond) {
      lines.forEach((line, index) => {
        const { elapsedMs, utcMs } = times[index];
        clock.advance(elapsedMs - clock.monotonic());
        if (utcMs !== null) clock.setNow(utcMs);
        send(line);
        if (secondOf(index) !== secondOf(index + 1)) onSecond?.();
      });
    },
  };
}
