import { createStore } from 'zustand/vanilla';

import { MIN_WAYPOINTS, type Route, type Track } from '../../../contract/records';
import { HOUR_MS } from '../../lib/measures';
import { hasContents } from '../../lib/records/edits';
import { namedWaypoints } from '../../lib/route/draft';
import { routeAlong, type Line } from '../../lib/track/line';
import { createSailedLine } from '../../lib/track/sailed';
import type { Collection } from '../../store/collection';
import type { Readable } from '../../store/readable';
import { renameTrack } from '../../store/renameTrack';
import { countParts, eraseParts, tallyParts, visitPoints } from '../../store/trackPoints';
import type { Base } from '../base';

/** Long after the offer to undo has gone. */
const ERASE_AFTER_MS = HOUR_MS;

type TripsState = {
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
  /** Saves a simplified copy as a route. Null if the track is too short for one. */
  makeRoute(track: Track, name: string): Promise<Route | null>;
};

export function createTrips({ device: { clock, newId }, stores, pulse }: Base): Trips {
  const { disk, tracks } = stores;
  const saved = (): Track[] =>
    tracks.state
      .getState()
      .items.filter(({ status }) => status === 'saved')
      .map((track) => ({ track, startMs: Date.parse(track.startedAt) }))
      .sort((a, b) => b.startMs - a.startMs)
      .map(({ track }) => track);
  const state = createStore<TripsState>(() => ({ saved: saved(), shownId: null }));
  tracks.state.subscribe(() => state.setState({ saved: saved() }));

  async function eraseDeleted(): Promise<void> {
    for (const version of tracks.removed()) {
      const ageMs = clock.now() - Date.parse(version.updatedAt);
      // A stamp from a clock that was ahead says nothing of the age, but a purge ends the Undo.
      const isDue = ageMs >= ERASE_AFTER_MS || (ageMs < -ERASE_AFTER_MS && !hasContents(version));
      const { id } = version;
      // Another device may have brought it back while an earlier one was being erased.
      if (isDue && !tracks.get(id)) await eraseParts(disk, id);
    }
  }
  tracks.whenLoaded(eraseDeleted);
  pulse.every(ERASE_AFTER_MS, eraseDeleted);

  async function readLine({ id, summary }: Track): Promise<Line> {
    const partCount = summary?.partCount ?? (await countParts(disk, id));
    return (await tallyParts(disk, id, partCount)).line();
  }

  return {
    state,
    remove: tracks.remove,
    restore: tracks.restore,
    rename: (id, name) => renameTrack(stores, id, name),
    show: (shownId) => state.setState({ shownId }),
    readLine,
    async makeRoute({ id, summary }, name) {
      const sailed = createSailedLine();
      await visitPoints(disk, id, summary?.partCount ?? 0, sailed.add);
      const path = routeAlong(sailed.line());
      if (path.length < MIN_WAYPOINTS) return null;
      const points = path.map((position) => ({ ...position, id: newId(), name: null }));
      return stores.routes.save({ name, waypoints: namedWaypoints(points) });
    },
  };
}
