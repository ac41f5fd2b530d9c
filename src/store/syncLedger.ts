import { z } from 'zod';

import type { Stamp } from '../../contract/records';
import { FIRST_CURSOR, syncPageSchema, type SyncRecord } from '../../contract/sync';
import type { Disk } from './disk';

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

const versionSchema = z.object({ atMs: z.number(), deleted: z.boolean() });
type Version = z.infer<typeof versionSchema>;

/** Cursor and stamps share one line, so that damage loses both or neither. */
const ledgerSchema = z.object({
  place: progressSchema,
  onServer: z.array(z.tuple([z.string(), versionSchema])),
});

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
  /** Whether this installation was syncing when it last ran. */
  wasOn: boolean;
  place(): SyncProgress;
  move(change: Partial<SyncProgress>): void;
  /** By `refOf`. Only a pull adds to it, so it is true for as long as the server knows the cursor. */
  onServer: Map<string, Version>;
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

export async function openSyncLedger(disk: Disk): Promise<SyncLedger> {
  const file = disk.file('sync.jsonl', ledgerSchema);
  const heldFile = disk.file('sync-held.jsonl', syncPageSchema.shape.records.element);
  const [wasOn, [saved], kept] = await Promise.all([file.exists(), file.read(), heldFile.read()]);
  const onServer = new Map(saved?.onServer);
  const held = new Map(kept.map((record) => [refOf(record.kind, record.id), record]));
  let place = saved?.place ?? BEGINNING;
  let savedPlace = place;

  const saveHeld = (): void => heldFile.replace([...held.values()]);

  function forget(): void {
    onServer.clear();
    held.clear();
    place = savedPlace = BEGINNING;
  }

  async function save(): Promise<void> {
    if (place === savedPlace) return;
    const snapshot = { place, onServer: [...onServer] };
    if (!(await disk.flush())) return;
    savedPlace = snapshot.place;
    file.replace([snapshot]);
  }

  return {
    wasOn,
    place: () => place,
    move: (change) => void (place = { ...place, ...change }),
    onServer,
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
      place = { ...BEGINNING, brought };
      saveHeld();
      await save();
      return place === savedPlace && disk.flush();
    },
    async erase() {
      forget();
      await Promise.all([file.erase(), heldFile.erase()]);
    },
  };
}
