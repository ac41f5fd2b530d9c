import type { Track, Waypoint } from '../../contract/records';
import type { Plan, PlannedRoute, PlannedTrack } from '../lib/gpx/plan';
import type { Update } from '../lib/gpx/updates';
import { isoTime } from '../lib/measures';
import type { Device } from '../lib/ports';
import { withTyped } from '../lib/records/edits';
import { eachInSteps, type EachInSteps, type Steps } from '../lib/steps';
import type { Draft } from './collection';
import type { Stores } from './openStores';
import { renameTrack } from './renameTrack';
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

/** Gives the function that saves them. */
function* prepareRoutes(
  { newId }: Device,
  stores: Stores,
  planned: PlannedRoute[],
  each: EachInSteps,
): Steps<() => void> {
  const [folders, routes] = [stores.folders.batch(), stores.routes.batch()];
  const folderIds = new Map(
    stores.folders.state.getState().items.map(({ name, id }) => [name, id]),
  );
  // The library lists the newest on top, so this keeps the file's order.
  for (const name of [...new Set(planned.map(({ folder }) => folder))].reverse()) {
    if (name && !folderIds.has(name)) folderIds.set(name, folders.add({ name }).id);
  }
  for (const { name, folder, plannedSpeedKn, waypoints: points } of [...planned].reverse()) {
    const waypoints: Waypoint[] = [];
    yield* each(points, (point) => waypoints.push({ ...point, id: newId() }));
    routes.add({ name, folderId: folderIds.get(folder), plannedSpeedKn, waypoints });
  }
  return () => {
    folders.save();
    routes.save();
  };
}

/** Gives the function that saves them. A record that was deleted meanwhile stays deleted. */
function* prepareUpdates(stores: Stores, updates: Update[], each: EachInSteps): Steps<() => void> {
  const [routes, marks] = [stores.routes.batch(), stores.marks.batch()];
  yield* each(updates, ({ kind, stored, updated }) => {
    const latest = stores[kind].get(stored.id);
    if (!latest) return;
    if (kind === 'marks') marks.add(withTyped(latest, stored, updated));
    if (kind === 'routes') routes.add(withTyped(latest, stored, updated));
  });
  return () => {
    routes.save();
    marks.save();
    for (const { kind, updated } of updates) {
      if (kind === 'tracks') renameTrack(stores, updated.id, updated.name);
    }
  };
}

function noteImporting({ importing }: Stores, change: (trackIds: string[]) => string[]): void {
  importing.update({ trackIds: change(importing.state.getState().trackIds) });
}

/** Erases the points of those tracks that were never saved, after a cancel or a crash. */
export async function clearUpImport(stores: Stores, trackIds: string[]): Promise<void> {
  if (trackIds.length === 0) return;
  await new Promise<void>(stores.tracks.whenLoaded);
  for (const id of trackIds) {
    if (!stores.tracks.versions().has(id)) await eraseParts(stores.disk, id);
  }
  const cleared = new Set(trackIds);
  if (await stores.disk.flush())
    noteImporting(stores, (ids) => ids.filter((id) => !cleared.has(id)));
}

/** The records are saved in the last step, so that breaking off earlier leaves nothing behind. */
export function* storeImported(
  device: Device,
  stores: Stores,
  plan: Plan,
  updates: Update[],
): Steps<void> {
  const each = eachInSteps(
    plan.tracks.reduce((sum, { points }) => sum + points.length, 0) +
      plan.routes.reduce((sum, { waypoints }) => sum + waypoints.length, 0) +
      plan.marks.length +
      updates.length,
  );
  const [tracks, marks] = [stores.tracks.batch(), stores.marks.batch()];
  const trackIds = plan.tracks.map(() => device.newId());
  try {
    if (trackIds.length > 0) {
      noteImporting(stores, (ids) => [...ids, ...trackIds]);
      // The note reaches the disk before the first point does.
      yield 0;
    }
    for (const [index, track] of plan.tracks.entries()) {
      const id = trackIds[index];
      const writer = createPointWriter(stores.disk, id, 0);
      yield* each(track.points, writer.write);
      tracks.add({ id, ...trackDraft(track, writer.partCount(), device.clock.now()) });
    }
    const saveRoutes = yield* prepareRoutes(device, stores, plan.routes, each);
    yield* each(plan.marks, (mark) => marks.add({ ...mark, receivedAt: null, beacon: null }));
    const saveUpdates = yield* prepareUpdates(stores, updates, each);
    saveUpdates();
    tracks.save();
    saveRoutes();
    marks.save();
  } finally {
    void clearUpImport(stores, trackIds);
  }
}
