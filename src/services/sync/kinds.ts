import type { z } from 'zod';

import {
  crewMemberSchema,
  folderSchema,
  fuelEntrySchema,
  fuelUseSchema,
  logEntrySchema,
  markSchema,
  routeSchema,
  tankReportSchema,
  trackSchema,
  vesselSchema,
  watchSlotSchema,
  type Stamp,
  type Track,
  type Vessel,
} from '../../../contract/records';
import { stampMs, withoutDeletedData, type SyncRecord } from '../../../contract/sync';
import { isoTime } from '../../lib/measures';
import { withEditsNoted } from '../../lib/records/edits';
import { readRecord } from '../../lib/records/unknownFields';
import type { Collection } from '../../store/collection';
import type { Stores } from '../../store/openStores';
import { versionOf } from '../../store/syncLedger';

export const TRACK = 'track';

/** More than fit under a key. A record that claims millions must not be walked through. */
const MAX_PARTS = 20_000;

export type Kind<T extends Stamp = Stamp> = {
  store: Pick<Collection<T>, 'versions' | 'takeIn' | 'outdate' | 'onEdit' | 'onPull'>;
  schema: z.ZodType<T>;
  /** Asked only of records that are not deleted. */
  staysHere?(record: T): boolean;
  /** After a key was entered, settles between two versions that were each made on its own. */
  onJoin?(own: T, shared: T): T;
};

export type Kinds = ReadonlyMap<string, Kind>;

function isFinished(track: Track | undefined): boolean {
  return track?.status === 'saved' && typeof track.summary?.distanceNm === 'number';
}

/** A first run's vessel is always the newest. So it only fills blanks, and only of the same boat. */
function joinVessels(own: Vessel, shared: Vessel): Vessel {
  if (own.name.toLowerCase() !== shared.name.toLowerCase()) return shared;
  const filled = Object.entries(own).filter(
    ([field, value]) => value !== null && shared[field as keyof Vessel] === null,
  );
  if (filled.length === 0) return shared;
  const filledMs = stampMs(shared.updatedAt) + 1;
  const joined = { ...shared, ...Object.fromEntries(filled), updatedAt: isoTime(filledMs) };
  return withEditsNoted(shared, joined, filledMs);
}

/** By their names on the wire, in the order they are sent: a trip's log goes before the trip. */
export function syncedKinds(stores: Stores): Kinds {
  const kinds = new Map<string, Kind>();
  const add = <T extends Stamp>(name: string, kind: Kind<T>): void => void kinds.set(name, kind);
  add('vessel', {
    store: stores.vessels,
    schema: vesselSchema,
    onJoin(own, shared) {
      const joined = joinVessels(own, shared);
      const { setUpId } = stores.fuelCount.state.getState();
      // A first run's level is a guess too, so it goes with its vessel.
      const gaveWay =
        joined.fuel !== own.fuel && Date.parse(own.updatedAt) > Date.parse(shared.updatedAt);
      if (gaveWay && setUpId) stores.fuelEntries.remove(setUpId);
      return joined;
    },
  });
  add('tank', { store: stores.tankReports, schema: tankReportSchema });
  add('fuelEntry', { store: stores.fuelEntries, schema: fuelEntrySchema });
  add('fuelUse', { store: stores.fuelUse, schema: fuelUseSchema });
  add('folder', { store: stores.folders, schema: folderSchema });
  add('route', { store: stores.routes, schema: routeSchema });
  add('mark', { store: stores.marks, schema: markSchema });
  add('crew', { store: stores.crew, schema: crewMemberSchema });
  add('watch', { store: stores.watchSlots, schema: watchSlotSchema });
  add('logEntry', {
    store: stores.logEntries,
    schema: logEntrySchema,
    staysHere: ({ trackId }) => !isFinished(stores.tracks.get(trackId)),
  });
  add(TRACK, {
    store: stores.tracks,
    schema: trackSchema.refine(
      (track) => isFinished(track) && (track.summary?.partCount ?? 0) <= MAX_PARTS,
    ),
    staysHere: (track) => !isFinished(track),
  });
  return kinds;
}

/** The versions that `onJoin` is to settle. */
export function broughtAlong(kinds: Kinds): string[] {
  return [...kinds]
    .filter(([, kind]) => kind.onJoin)
    .flatMap(([name, { store }]) =>
      [...store.versions().values()].map((own) => versionOf(name, own)),
    );
}

export function toWire(kind: string, { id, updatedAt, deleted, ...data }: Stamp): SyncRecord {
  return withoutDeletedData({ kind, id, updatedAt, deleted, data });
}

/** Undefined if the record is bad. */
export function fromWire({ schema }: Kind, record: SyncRecord): Stamp | undefined {
  const { id, updatedAt, deleted, data } = withoutDeletedData(record);
  if (typeof data !== 'object' || stampMs(updatedAt) !== Date.parse(updatedAt)) return undefined;
  return readRecord(schema, { ...data, id, updatedAt, deleted });
}
