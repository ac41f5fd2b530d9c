import type { Clock } from '../../lib/ports';

/** After this much work, fixes and alarms get their turn. */
const TURN_MS = 15;

/** Long work awaits the result between its parts. */
export function startPace(clock: Pick<Clock, 'monotonic' | 'nextTurn'>): () => Promise<void> {
  let sinceMs = clock.monotonic();
  return async () => {
    if (clock.monotonic() - sinceMs <= TURN_MS) return;
    await clock.nextTurn();
    sinceMs = clock.monotonic();
  };
}
