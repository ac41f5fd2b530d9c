import { MINUTE_MS, SECOND_MS } from '../lib/measures';
import type { Base } from './base';

/** Well after the offer to undo has gone. */
const PURGE_AFTER_MS = MINUTE_MS;
const CHECK_EVERY_MS = 10 * SECOND_MS;

/** Erases the contents of deleted records. A deleted trip takes its log entries with it. */
export function startPurging({ stores, pulse }: Base): void {
  const { tracks, logEntries } = stores;

  function removeEntries(trips: readonly { id: string }[]): void {
    if (trips.length === 0) return;
    const tripIds = new Set(trips.map(({ id }) => id));
    const entries = logEntries.state.getState().items.filter(({ trackId }) => tripIds.has(trackId));
    logEntries.removeAll(entries.map(({ id }) => id));
  }

  pulse.every(CHECK_EVERY_MS, () => {
    if (stores.reading.getState().loading) return;
    void tracks.purge(PURGE_AFTER_MS, removeEntries);
    for (const collection of stores.collections) void collection.purge(PURGE_AFTER_MS);
  });
}
