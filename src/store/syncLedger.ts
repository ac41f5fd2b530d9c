import { z } from 'zod';

import type { Stamp } from '../../contract/records';
import { FIRST_CURSOR, rankOf, syncPageSchema, type SyncRecord } from '../../contract/sync';
import type { Disk } from './disk';

const ENTRIES_PER_LINE = 1000;
const SPARE_ENTRIES = 500;

const progressSchema = z.object({
  cursor: z.string(),
  /** The cursor that answered the last push. */
  pushed: z.string(),
  syncedAt: z.number().nullable(),
  /** By `versionOf`: what was here when the key was entered, and gives way to the shared version. */
  brought: z.array(z.string()),
  /** Something behind the cursor was lost here, so everything must be pulled again. */
  incomplete: z.boolean(),
});
type SyncProgress = z.infer<typeof progressSchema>;

type Version = { atMs: number; deleted: boolean };
type Entry = [ref: string, version: Version];

const isEntry = (entry: Partial<Entry> | null): boolean =>
  typeof entry?.[0] === 'string' && typeof entry[1]?.atMs === 'number';

/** A cursor holds only together with all the stamps before it, so the lines are numbered. */
const lineSchema = z.object({
  index: z.number().default(0),
  /** Null while further lines belong to the same save. */
  place: progressSchema.nullable(),
  // Checked in a plain loop, since format 1 has all entries in one line.
  onServer: z.custom<Entry[]>((entries) => Array.isArray(entries) && entries.every(isEntry)),
});
type Line = z.infer<typeof lineSchema>;

const BEGINNING: SyncProgress = {
  cursor: FIRST_CURSOR,
  pushed: FIRST_CURSOR,
  syncedAt: null,
  brought: [],
  incomplete: false,
};

/**
 * What the server is known to hold. The queue is whatever is newer here, so there is no second
 * write that a crash could part from an edit.
 */
export type SyncLedger = {
  place(): SyncProgress;
  move(change: Partial<SyncProgress>): void;
  /** By `refOf`. Only a pull adds to it, so it is true for as long as the server knows the cursor. */
  onServer: ReadonlyMap<string, Version>;
  note(ref: string, version: Version): void;
  /** Forgets what the server holds, so that everything is exchanged again. */
  startOver(): void;
  /** By `refOf`: pulled, but not taken in. */
  held: ReadonlyMap<string, SyncRecord>;
  hold(record: SyncRecord): void;
  release(ref: string): void;
  /** Does nothing unless every record has reached the disk. */
  save(): Promise<void>;
  /** Starts afresh, and resolves to whether that is on disk. */
  begin(brought: string[]): Promise<boolean>;
  erase(): Promise<void>;
};

export const refOf = (kind: string, id: string): string => `${kind} ${id}`;

export const versionOf = (kind: string, { id, updatedAt }: Stamp): string =>
  `${refOf(kind, id)} ${updatedAt}`;

/** Whether this installation was syncing when it last ran. */
export const hasSyncLedger = (disk: Disk): Promise<boolean> =>
  disk.file('sync.jsonl', lineSchema).exists();

function linesOf(entries: Entry[], place: SyncProgress, firstIndex: number): Line[] {
  const length = Math.max(1, Math.ceil(entries.length / ENTRIES_PER_LINE));
  return Array.from({ length }, (_, n) => ({
    index: firstIndex + n,
    place: n === length - 1 ? place : null,
    onServer: entries.slice(n * ENTRIES_PER_LINE, (n + 1) * ENTRIES_PER_LINE),
  }));
}

/** The saves that are whole and have no lost line before them. */
function soundPart(lines: Line[]): Line[] {
  const gap = lines.findIndex(({ index }, n) => index !== n);
  const unbroken = gap < 0 ? lines : lines.slice(0, gap);
  return unbroken.slice(0, unbroken.findLastIndex(({ place }) => place) + 1);
}

export async function openSyncLedger(
  disk: Disk,
  nextTurn: () => Promise<void>,
): Promise<SyncLedger> {
  const file = disk.file('sync.jsonl', lineSchema);
  const heldFile = disk.file('sync-held.jsonl', syncPageSchema.shape.records.element);
  const [stored, kept] = await Promise.all([file.readInSteps(), heldFile.read()]);
  const lines = soundPart(stored);
  const onServer = new Map<string, Version>();
  const held = new Map(kept.map((record) => [refOf(record.kind, record.id), record]));
  let place = lines.at(-1)?.place ?? BEGINNING;
  let savedPlace = place;
  let unsaved: Entry[] = [];
  let lineCount = lines.length;
  /** The lines and entries in the file. Infinite if it must be rewritten before it is added to. */
  let fileSize = lines.length === stored.length ? lines.length : Infinity;
  let saving = Promise.resolve();

  for (const line of lines) {
    for (const [ref, { atMs, deleted }] of line.onServer) {
      onServer.set(ref, { atMs: rankOf(atMs), deleted });
      if (onServer.size % (10 * ENTRIES_PER_LINE) === 0) await nextTurn();
    }
    fileSize += line.onServer.length;
  }

  const saveHeld = (): void => heldFile.replace([...held.values()]);

  function forget(): void {
    onServer.clear();
    [unsaved, fileSize] = [[], Infinity];
  }

  async function write(): Promise<void> {
    if (place === savedPlace && unsaved.length === 0) return;
    const rewrites = fileSize > 2 * onServer.size + SPARE_ENTRIES;
    const [pending, count] = [unsaved, unsaved.length];
    const added = linesOf(rewrites ? [...onServer] : pending, place, rewrites ? 0 : lineCount);
    const addedPlace = place;
    // Starting over in the meantime replaces the list, and makes these lines untrue.
    if (!(await disk.flush()) || unsaved !== pending) return;
    if (rewrites) [lineCount, fileSize] = [0, 0];
    if (rewrites) file.replace(added);
    else added.forEach(file.append);
    lineCount += added.length;
    fileSize += added.reduce((sum, line) => sum + 1 + line.onServer.length, 0);
    [savedPlace, unsaved] = [addedPlace, pending.slice(count)];
  }

  const save = (): Promise<void> => (saving = saving.then(write));

  return {
    place: () => place,
    move: (change) => void (place = { ...place, ...change }),
    onServer,
    note(ref, version) {
      onServer.set(ref, version);
      unsaved.push([ref, version]);
    },
    startOver() {
      forget();
      place = { ...place, cursor: FIRST_CURSOR, pushed: FIRST_CURSOR, incomplete: false };
    },
    held,
    hold(record) {
      const ref = refOf(record.kind, record.id);
      if (held.get(ref) === record) return;
      held.set(ref, record);
      saveHeld();
    },
    release(ref) {
      if (held.delete(ref)) saveHeld();
    },
    save,
    async begin(brought) {
      forget();
      held.clear();
      place = { ...BEGINNING, brought };
      saveHeld();
      await save();
      return place === savedPlace && disk.flush();
    },
    async erase() {
      forget();
      held.clear();
      place = savedPlace = BEGINNING;
      await Promise.all([file.erase(), heldFile.erase()]);
    },
  };
}
