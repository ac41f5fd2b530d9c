import { z } from 'zod';

import type { Stamp } from '../../contract/records';
import type { Clock } from '../lib/ports';
import { hasContents } from '../lib/records/edits';
import { readRecord } from '../lib/records/unknownFields';
import type { Disk } from './disk';
import { lastLineWith, STEP_LENGTH } from './lines';

const RECORDS_PER_TURN = 10_000;
/** Spares a short file a rewrite at every other edit. */
const SPARE_LINES = 20;

/** A file to which each change of a record is appended. A later line supersedes an earlier one. */
export type RecordFile<T extends Stamp> = {
  /** Resolves once `get` and `lastWith` can answer. A long file is still being read then. */
  opened: Promise<void>;
  /** Resolves to the ids of the deleted records whose contents the file still holds. */
  loaded: Promise<string[]>;
  /** Oldest first. Until it is loaded, these are only the ones put since it was opened. */
  all(): ReadonlyMap<string, T | Stamp>;
  get(id: string): T | Stamp | undefined;
  /** While it is being read, the last record that was written with this value. */
  lastWith(field: string, value: string): T | Stamp | undefined;
  put(record: T | Stamp): void;
  wasDamaged(): Promise<boolean>;
  /** Rewrites it without superseded lines, and resolves to whether that worked. */
  compact(): Promise<boolean>;
};

export function openRecordFile<T extends Stamp>(
  clock: Clock,
  disk: Disk,
  path: string,
  schema: z.ZodType<T>,
): RecordFile<T> {
  const lineSchema = z.unknown().transform((raw) => readRecord(schema, raw)) as z.ZodType<
    T | Stamp
  >;
  const file = disk.file(path, lineSchema);
  let records = new Map<string, T | Stamp>();
  /** Null once it has been read. */
  let unread: string | null = '';
  let lineCount = 0;
  let open = (): void => {};
  const opened = new Promise<void>((resolve) => (open = resolve));

  async function load(): Promise<string[]> {
    const lines = await file.readInSteps((text) => {
      unread = text;
      if (text.length > STEP_LENGTH) open();
    });
    const read = new Map<string, T | Stamp>();
    const lingering: string[] = [];
    for (let index = 0; index < lines.length; index++) {
      const record = lines[index];
      if (record.deleted && (read.has(record.id) || hasContents(record))) lingering.push(record.id);
      read.set(record.id, record);
      if ((index + 1) % RECORDS_PER_TURN === 0) await clock.nextTurn();
    }
    for (const [id, record] of records) read.set(id, record);
    [records, unread] = [read, null];
    lineCount += lines.length;
    return lingering.filter((id) => read.get(id)?.deleted);
  }

  const search = (part: string): T | Stamp | undefined =>
    unread ? lastLineWith(unread, part, lineSchema) : undefined;
  const get = (id: string): T | Stamp | undefined =>
    records.get(id) ?? search(`\n{"id":${JSON.stringify(id)}`);

  function compact(): Promise<boolean> {
    lineCount = records.size;
    return file.compact(() => [...records.values()]);
  }

  const loaded = load();
  return {
    opened: Promise.race([opened, loaded.then(() => {})]),
    loaded,
    all: () => records,
    get,
    lastWith(field, value) {
      const written = search(`"${field}":${JSON.stringify(value)}`);
      return written && get(written.id);
    },
    put(record) {
      records.set(record.id, record);
      file.append(record);
      if (++lineCount > 2 * records.size + SPARE_LINES && unread === null) void compact();
    },
    wasDamaged: file.wasDamaged,
    compact,
  };
}
