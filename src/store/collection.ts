import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Stamp } from '../../contract/records';
import { isoTime } from '../lib/measures';
import type { Device } from '../lib/ports';
import { createSignal, type Listen, type Signal } from '../lib/signal';
import type { Disk } from './disk';
import type { Readable } from './readable';

/** Where a record stands in a list. Its schema gives a new one a place. */
type OrderKey = 'folderId' | 'sortIndex';

/** A record before it is stamped. Without an id it is a new one. */
export type Draft<T extends Stamp> = Omit<T, keyof Stamp | OrderKey> & {
  [Key in keyof T & OrderKey]?: T[Key];
} & { id?: string };

/** Records that are checked and stamped one by one, and then saved together or never. */
type Batch<T extends Stamp> = { add(draft: Draft<T>): T; save(): void };

export type Collection<T extends Stamp> = {
  /** The records that are not deleted, oldest first. */
  state: Readable<{ items: T[] }>;
  get(id: string): T | undefined;
  save(draft: Draft<T>): T;
  /** With one write and one change of state. If any draft is invalid, none is saved. */
  saveAll(drafts: readonly Draft<T>[]): T[];
  /** For more new records than can be checked in one turn. */
  batch(): Batch<T>;
  remove(id: string): void;
  /** Undoes `remove`. */
  restore(id: string): void;
  /** The records that are deleted. Each one's `updatedAt` tells since when. */
  removed(): T[];
  /** Each change made on this device. */
  onEdit: Listen<T>;
  /** Each change that came from another device. */
  onPull: Listen<T>;
  /** Every record by its id, deleted or not. */
  versions: ReadonlyMap<string, T>;
  /** Stores other devices' records as they are stamped, with one write and one change of state. */
  takeIn(pulled: readonly T[]): void;
  /** Has edits stamped later than a version that was seen but not taken in. */
  outdate(version: Pick<Stamp, 'id' | 'updatedAt'>): void;
};

export async function openCollection<T extends Stamp>(
  { clock, newId }: Pick<Device, 'clock' | 'newId'>,
  disk: Disk,
  path: string,
  schema: z.ZodType<T>,
  writing: 'replace' | 'append' = 'replace',
): Promise<Collection<T>> {
  const file = disk.file(path, schema);
  // In an appended file, a later line supersedes an earlier one with the same id.
  const records = new Map((await file.read()).map((record) => [record.id, record]));
  const living = (): { items: T[] } => ({ items: [...records.values()].filter((r) => !r.deleted) });
  const state = createStore(living);
  const edits = createSignal<T>();
  const pulls = createSignal<T>();
  const seenAt = new Map<string, string>();

  function stamped(draft: Draft<T>, deleted: boolean): T {
    const id = draft.id ?? newId();
    const stored = records.get(id);
    // Later than every version seen, even if the clock is slow or was set back.
    const seen = [stored?.updatedAt, seenAt.get(id)];
    const stamp = Math.max(clock.now(), ...seen.map((at) => (at ? Date.parse(at) + 1 : 0)));
    const given: Record<string, unknown> = { ...draft, id, updatedAt: isoTime(stamp), deleted };
    const record = schema.parse(given);
    // Parsing copies. A field that was left alone stays the same object, so its views stay too.
    for (const key in stored) if (given[key] === stored[key]) record[key] = stored[key];
    return record;
  }

  function keep(changed: readonly T[], signal: Signal<T>): void {
    if (changed.length === 0) return;
    for (const record of changed) records.set(record.id, record);
    if (writing === 'append') changed.forEach(file.append);
    else file.replace([...records.values()]);
    state.setState(living());
    for (const record of changed) signal.emit(record);
  }

  function write(drafts: readonly Draft<T>[], deleted: boolean): T[] {
    const written = drafts.map((draft) => stamped(draft, deleted));
    keep(written, edits);
    return written;
  }

  function setDeleted(id: string, deleted: boolean): void {
    const record = records.get(id);
    if (record) write([record], deleted);
  }

  return {
    state,
    get(id) {
      const record = records.get(id);
      return record?.deleted ? undefined : record;
    },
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
    remove: (id) => setDeleted(id, true),
    restore: (id) => setDeleted(id, false),
    removed: () => [...records.values()].filter(({ deleted }) => deleted),
    onEdit: edits.listen,
    onPull: pulls.listen,
    versions: records,
    takeIn: (pulled) => keep(pulled, pulls),
    outdate: ({ id, updatedAt }) => void seenAt.set(id, updatedAt),
  };
}
