import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Stamp } from '../../contract/records';
import { stampMs } from '../../contract/sync';
import { isoTime } from '../lib/measures';
import type { Device } from '../lib/ports';
import { hasContents, tombstoneOf, valueOf, withEditsNoted } from '../lib/records/edits';
import { withUnknownFields } from '../lib/records/unknownFields';
import { createSignal, type Listen, type Signal } from '../lib/signal';
import type { Disk } from './disk';
import type { Readable } from './readable';
import { openRecordFile } from './recordFile';

/** Where a record stands in a list. Its schema gives a new one a place. */
type OrderKey = 'folderId' | 'sortIndex';

/** A record before it is stamped. Without an id it is a new one. */
export type Draft<T extends Stamp> = Omit<T, keyof Stamp | OrderKey> & {
  [Key in keyof T & OrderKey]?: T[Key];
} & { id?: string };

/** Records that are checked and stamped one by one, and then saved together or never. */
type Batch<T extends Stamp> = { add(draft: Draft<T>): T; save(): void };

/**
 * A long file is read behind the running app. Meanwhile single records can be found and saved, but
 * `items` and `versions` hold only those saved since the start.
 */
export type Collection<T extends Stamp> = {
  /** The records that are not deleted, oldest first. */
  state: Readable<{ items: T[]; loading: boolean }>;
  /** Resolves once `get` and `findLast` can answer. */
  opened: Promise<void>;
  /** Runs the task at once if all records have been read, and otherwise as soon as they have. */
  whenLoaded(task: () => void): void;
  /** Whether its file has ever been found damaged. */
  wasDamaged(): Promise<boolean>;
  get(id: string): T | undefined;
  findLast<Key extends keyof T & string>(field: Key, value: T[Key] & string): T | undefined;
  save(draft: Draft<T>): T;
  /** With one write and one change of state. If any draft is invalid, none is saved. */
  saveAll(drafts: readonly Draft<T>[]): T[];
  /** For more new records than can be checked in one turn. */
  batch(): Batch<T>;
  remove(id: string): void;
  /** Undoes `remove`, until the record is purged. */
  restore(id: string): void;
  /** The records that are deleted. Each one's `updatedAt` tells since when. */
  removed(): Stamp[];
  /** Erases the contents of records deleted that long ago. `onPurge` sees those deleted here. */
  purge(afterMs: number, onPurge?: (records: T[]) => void): Promise<void>;
  /** Each change made on this device. */
  onEdit: Listen<T>;
  /** Each change that came from another device. */
  onPull: Listen<T>;
  /** Every record by its id, deleted or not. */
  versions(): ReadonlyMap<string, T | Stamp>;
  /** Stores records as they are stamped, with one write and one change of state. */
  takeIn(pulled: readonly (T | Stamp)[]): void;
  /** Has edits stamped later than a version that was seen but not taken in. */
  outdate(version: Pick<Stamp, 'id' | 'updatedAt'>): void;
};

export function openCollection<T extends Stamp>(
  { clock, newId }: Pick<Device, 'clock' | 'newId'>,
  disk: Disk,
  path: string,
  schema: z.ZodType<T>,
): Collection<T> {
  const file = openRecordFile(clock, disk, path, schema);
  const state = createStore(() => ({ items: [] as T[], loading: true }));
  const edits = createSignal<T>();
  const pulls = createSignal<T>();
  const seenAt = new Map<string, string>();
  /** Deleted records whose contents are still on disk, and since when on the monotonic clock. */
  const unpurged = new Map<string, number>();

  const isLiving = (record: T | Stamp | undefined): record is T => record?.deleted === false;
  const isLatest = (record: Stamp): boolean => file.all().get(record.id) === record;
  const living = (): T[] => [...file.all().values()].filter(isLiving);

  const loaded = file.loaded.then((deletedIds) => {
    for (const id of deletedIds) unpurged.set(id, clock.monotonic());
    state.setState({ items: living(), loading: false });
  });

  function stamped(draft: Draft<T>, deleted: boolean): T {
    const id = draft.id ?? newId();
    const stored = draft.id === undefined ? undefined : file.get(id);
    // Later than every version seen, even if the clock is slow or was set back.
    const seen = [stored?.updatedAt, seenAt.get(id)];
    const updatedAt = isoTime(
      Math.max(clock.now(), ...seen.map((at) => (at ? stampMs(at) + 1 : 0))),
    );
    const { edits: _copied, ...given }: Record<string, unknown> = {
      ...draft,
      id,
      updatedAt,
      deleted,
    };
    const parsed = schema.parse(given);
    if (!stored || !hasContents<T>(stored)) return parsed;

    const record = withUnknownFields(parsed, stored, schema.parse(stored));
    // Parsing copies. A field that was left alone stays the same object, so its views stay too.
    for (const key in stored) if (given[key] === stored[key]) record[key] = stored[key];
    return withEditsNoted(stored, record, Math.floor(clock.now()));
  }

  /** Going through all records takes too long for each tap, once they are years' worth. */
  function itemsAfter(before: readonly (Stamp | undefined)[], changed: readonly Stamp[]): T[] {
    const { items } = state.getState();
    if (before.every((record) => record === undefined) && changed.every(isLatest)) {
      return items.concat(changed.filter(isLiving));
    }
    const place = changed.length === 1 && isLiving(before[0]) ? items.lastIndexOf(before[0]) : -1;
    if (place < 0) return living();
    const copy = items.slice();
    copy.splice(place, 1, ...changed.filter(isLiving));
    return copy;
  }

  function keep(changed: readonly (T | Stamp)[], signal: Signal<T>): void {
    if (changed.length === 0) return;
    // Listeners get a record that was deleted elsewhere with its last contents.
    const told = changed.map((record) =>
      hasContents<T>(record) ? record : { ...file.get(record.id), ...record },
    );
    const before = changed.map(({ id }) => file.all().get(id));
    changed.forEach((record, index) => {
      file.put(record);
      if (!record.deleted) unpurged.delete(record.id);
      else if (hasContents<T>(told[index])) unpurged.set(record.id, clock.monotonic());
    });
    state.setState({ items: itemsAfter(before, changed) });
    for (const record of told) if (hasContents<T>(record)) signal.emit(record);
  }

  function write(drafts: readonly Draft<T>[], deleted: boolean): T[] {
    const written = drafts.map((draft) => stamped(draft, deleted));
    keep(written, edits);
    return written;
  }

  function withContents(ids: readonly string[]): T[] {
    return ids.map(file.get).filter((record): record is T => !!record && hasContents<T>(record));
  }

  async function purge(afterMs: number, onPurge?: (records: T[]) => void): Promise<void> {
    const due = [...unpurged].filter(([, since]) => clock.monotonic() - since >= afterMs);
    if (due.length === 0 || state.getState().loading) return;
    const records = withContents(due.map(([id]) => id));
    onPurge?.(records);
    for (const record of records) file.put(tombstoneOf(record));
    for (const [id] of due) unpurged.delete(id);
    if (await file.compact()) return;
    for (const [id] of due) if (file.get(id)?.deleted) unpurged.set(id, clock.monotonic());
  }

  return {
    state,
    opened: Promise.race([file.opened, loaded]),
    whenLoaded: (task) => (state.getState().loading ? void loaded.then(task) : task()),
    wasDamaged: file.wasDamaged,
    get(id) {
      const record = file.get(id);
      return isLiving(record) ? record : undefined;
    },
    findLast: (field, value) =>
      [file.lastWith(field, value), ...state.getState().items].findLast(
        (record): record is T => isLiving(record) && valueOf(record, field) === value,
      ),
    save: (draft) => write([draft], false)[0],
    saveAll: (drafts) => write(drafts, false),
    batch() {
      const added: T[] = [];
      return {
        add(draft) {
          const record = stamped(draft, false);
          added.push(record);
          return record;
        },
        save: () => keep(added, edits),
      };
    },
    remove: (id) => void write(withContents([id]), true),
    restore: (id) => void write(withContents([id]), false),
    removed: () => [...file.all().values()].filter(({ deleted }) => deleted),
    purge,
    onEdit: edits.listen,
    onPull: pulls.listen,
    versions: file.all,
    takeIn: (pulled) => keep(pulled, pulls),
    outdate: ({ id, updatedAt }) => void seenAt.set(id, updatedAt),
  };
}
