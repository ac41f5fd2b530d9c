import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { SECOND_MS } from '../../src/lib/measures';
import type { Command, Feed, YachtState } from './feed';

export type Status = {
  /** Changes whenever the feed begins anew. */
  passageId: string;
  rate: number;
  silent: boolean;
  yacht: YachtState | null;
};

export type Simulator = {
  events: EventEmitter<{
    /** `skippedMs` is how far simulated time has gained on real time since the last status. */
    status: [status: Status, skippedMs: number];
    sentences: [text: string];
  }>;
  /** Pages that cannot keep up. While there are any, time runs no faster than the real one. */
  laggards: Set<object>;
  status(): Status;
  obey(command: Command): void;
  stop(): void;
};

/** Plays a feed second by second, at the chosen time rate. */
export function startSimulator(createFeed: () => Feed): Simulator {
  const events: Simulator['events'] = new EventEmitter();
  // There is one listener for each open tab and each TCP client.
  events.setMaxListeners(0);
  const laggards = new Set<object>();
  let feed = createFeed();
  let passageId = randomUUID();
  let rate = 1;
  let silent = false;
  let t = Date.now();
  let tickedAt = performance.now();
  let timer = setInterval(tick, SECOND_MS);

  function status(): Status {
    return { passageId, rate, silent, yacht: feed.yacht() };
  }

  function tick(): void {
    const skippedMs =
      rate === 1 ? 0 : Math.max(0, Math.round(SECOND_MS - (performance.now() - tickedAt)));
    if (skippedMs > 0 && laggards.size > 0) return;
    tickedAt = performance.now();
    t += SECOND_MS;
    events.emit('status', status(), skippedMs);
    const text = feed.nextSecond(t);
    if (text && !silent) events.emit('sentences', text);
  }

  function setRate(next: number): void {
    rate = next;
    clearInterval(timer);
    timer = setInterval(tick, SECOND_MS / rate);
  }

  function obey(command: Command): void {
    if (command.type === 'rate') setRate(command.rate);
    else if (command.type === 'silent') silent = command.on;
    else if (command.type === 'restart') {
      feed = createFeed();
      passageId = randomUUID();
      silent = false;
      setRate(1);
    } else feed.obey(command);
    events.emit('status', status(), 0);
  }

  return { events, laggards, status, obey, stop: () => clearInterval(timer) };
}
