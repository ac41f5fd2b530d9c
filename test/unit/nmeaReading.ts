import type { Message } from '../../src/lib/nmea/messages';
import { createReader } from '../../src/lib/nmea/reader';

/** What one connection makes of these chunks. A number between them is seconds passing. */
export function messagesFrom(...steps: (string | number)[]) {
  const messages: Message[] = [];
  let nowMs = 0;
  const read = createReader({ monotonic: () => nowMs, onMessage: (m) => messages.push(m) });
  for (const step of steps) {
    if (typeof step === 'number') nowMs += step * 1000;
    else read(step);
  }
  return messages;
}
