import type { Track } from '../../contract/records';
import type { Plan, PlannedRoute, PlannedTrack } from '../lib/gpx/plan';
import { isoTime } from '../lib/measures';
import type { Device } from '../lib/ports';
import { eachInSteps, type Steps } from '../lib/steps';
import type { Draft } from './collection';
import type { Stores } from './openStores';
import { createPointWriter, eraseParts } from './trackPoints';

function trackDraft(track: PlannedTrack, partCount: number, nowMs: number): Draft<Track> {
  const startMs = track.startMs ?? nowMs;
  return {
    name: track.name,
    status: 'saved',
    startedAt: isoTime(startMs),
    endedAt: isoTime(startMs + (track.summary.durationMs ?? 0)),
    summary: { ...track.summary, partCount },
  };
}

function saveRoutes({ newId }: Device, { routes, folders }: Stores, planned: PlannedRoute[]): void {
  // The library lists the newest on top, so this keeps the file's order.
  const lastFirst = [...planned].reverse();
  const folderIds = new Map(folders.state.getState().items.map(({ name, id }) => [name, id]));
  const missing = [...new Set(lastFirst.map(({ folder }) => folder))]
    .filter((name) => name && !folderIds.has(name))
    .map((name) => ({ name }));
  for (const { name, id } of folders.saveAll(missing)) folderIds.set(name, id);
  routes.saveAll(
    lastFirst.map(({ name, folder, waypoints }) => ({
      name,
      folderId: folderIds.get(folder),
      waypoints: waypoints.map((waypoint) => ({ ...waypoint, id: newId() })),
    })),
  );
}

/** The records are saved in the last step, so that breaking off earlier leaves nothing behind. */
export function* storeImported(device: Device, stores: Stores, plan: Plan): Steps<void> {
  const each = eachInSteps(plan.tracks.reduce((sum, { points }) => sum + points.length, 0));
  const begun: string[] = [];
  const drafts: Draft<Track>[] = [];
  try {
    for (const track of plan.tracks) {
      const id = device.newId();
      const writer = createPointWriter(stores.disk, id, 0);
      begun.push(id);
      yield* each(track.points, writer.write);
      drafts.push({ id, ...trackDraft(track, writer.partCount(), device.clock.now()) });
    }
  } finally {
    if (drafts.length < plan.tracks.length) begun.forEach((id) => eraseParts(stores.disk, id));
  }
  stores.tracks.saveAll(drafts);
  saveRoutes(device, stores, plan.routes);
  stores.marks.saveAll(plan.marks.map((mark) => ({ ...mark, receivedAt: null, beacon: null })));
}
