import type { Stores } from './openStores';

export function renameTrack({ tracks, logEntries }: Stores, id: string, name: string): void {
  const track = tracks.get(id);
  if (!track) return;
  tracks.save({ ...track, name });
  // This outdates a delete made elsewhere, so the trip's log must outdate it too.
  logEntries.whenLoaded(() =>
    logEntries.saveAll(logEntries.state.getState().items.filter(({ trackId }) => trackId === id)),
  );
}
