import { createStore } from 'zustand/vanilla';

import type { Track } from '../../contract/records';
import { gpxFile, trackElement } from '../lib/gpx/write';
import { HOUR_MS } from '../lib/measures';
import type { Line } from '../lib/track/line';
import type { Collection } from '../store/collection';
import type { Readable } from '../store/readable';
import { eraseParts, readPart, tallyParts } from '../store/trackPoints';
import type { Base } from './base';

/** Long after the offer to undo has gone. */
const ERASE_AFTER_MS = HOUR_MS;

export type TripsState = {
  /** The saved tracks, newest first. */
  saved: Track[];
  /** The one that the cockpit's chart draws. */
  shownId: string | null;
};

export type Trips = Pick<Collection<Track>, 'remove' | 'restore'> & {
  state: Readable<TripsState>;
  rename(id: string, name: string): void;
  show(id: string | null): void;
  readLine(track: Track): Promise<Line>;
  /** `goOn` hears what fraction is done. If it answers false, the result is null. */
  writeGpx(track: Track, name: string, goOn: (done: number) => boolean): Promise<string | null>;
};

export function createTrips({ device: { clock }, stores, pulse }: Base): Trips {
  const { disk, tracks } = stores;
  const saved = (): Track[] =>
    tracks.state
      .getState()
      .items.filter(({ status }) => status === 'saved')
      .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
  const state = createStore<TripsState>(() => ({ saved: saved(), shownId: null }));
  tracks.state.subscribe(() => state.setState({ saved: saved() }));

  async function eraseDeleted(): Promise<void> {
    for (const { id, updatedAt } of tracks.removed()) {
      if (clock.now() - Date.parse(updatedAt) >= ERASE_AFTER_MS) await eraseParts(disk, id);
    }
  }
  void eraseDeleted();
  pulse.every(ERASE_AFTER_MS, eraseDeleted);

  return {
    state,
    remove: tracks.remove,
    restore: tracks.restore,
    rename(id, name) {
      const track = tracks.get(id);
      if (track) tracks.save({ ...track, name });
    },
    show: (shownId) => state.setState({ shownId }),
    readLine: async ({ id, summary }) =>
      (await tallyParts(disk, id, summary?.partCount ?? 0)).line(),
    async writeGpx({ id, summary }, name, goOn) {
      const partCount = summary?.partCount ?? 0;
      const element = trackElement(name);
      for (let part = 0; part < partCount; part++) {
        element.add(await readPart(disk, id, part));
        if (!goOn((part + 1) / partCount)) return null;
      }
      return gpxFile([element.text()]);
    },
  };
}
