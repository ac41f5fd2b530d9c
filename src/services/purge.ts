import type { Stamp } from '../../contract/records';
import { stampMs } from '../../contract/sync';
import { isoTime, MINUTE_MS, SECOND_MS } from '../lib/measures';
import type { Base } from './base';

/** Well after the offer to undo has gone. */
const PURGE_AFTER_MS = MINUTE_MS;
const CHECK_EVERY_MS = 10 * SECOND_MS;

/** Erases the contents of deleted records. A deleted trip takes its log entries with it. */
export function startPurging({ stores, pulse }: Base): void {
  const { tracks, logEntries } = stores;

  /** Stamped with the trip's deletion, so that an edit which outdates that outdates these too. */
  function removeEntries(trips: readonly Stamp[]): void {
    if (trips.length === 0) return;
    const deletedMs = new Map(trips.map(({ id, updatedAt }) => [id, stampMs(updatedAt)]));
    const removed = logEntries.state.getState().items.flatMap(({ id, trackId, updatedAt }) => {
      const tripMs = deletedMs.get(trackId);
      if (tripMs === undefined) return [];
      return { id, updatedAt: isoTime(Math.max(tripMs, stampMs(updatedAt) + 1)), deleted: true };
    });
    logEntries.takeIn(removed);
  }

  pulse.every(CHECK_EVERY_MS, () => {
    if (stores.reading.getState().loading) return;
    void tracks.purge(PURGE_AFTER_MS, removeEntries);
    for (const collection of stores.collections) void collection.purge(PURGE_AFTER_MS);
  });
}
