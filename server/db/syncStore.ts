import type { Database } from 'better-sqlite3';
import { createHash } from 'node:crypto';

import { isoTime } from '../../contract/measures';
import { fillPage, supersedes, type SyncRecord } from '../../contract/sync';
import type { Clock } from '../clock';
import { syncRefusal } from '../errors';
import { createSyncCursors } from './syncCursors';

type KeyRow = { id: number; lastSeq: number; usedBytes: number };
type RecordRow = { seq: number; bytes: number; json: string };

export type SyncStore = {
  knows(key: string): boolean;
  /** This and `push` give the cursor at the end of the key's history. */
  register(key: string): string;
  push(key: string, records: SyncRecord[], pushed: string): string;
  /** The page as JSON. */
  pull(key: string, since: string, pushed: string): string;
  erase(key: string): void;
};

/** A key is 130 random bits, so it needs neither salt nor a slow hash. */
function hashOf(key: string): Buffer {
  return createHash('sha256').update(key).digest();
}

export function createSyncStore(db: Database, clock: Clock, quotaBytes: number): SyncStore {
  const cursors = createSyncCursors(db);
  const selectKey = db.prepare<[Buffer], KeyRow>(
    'SELECT id, last_seq AS lastSeq, used_bytes AS usedBytes FROM sync_keys WHERE hash = ?',
  );
  const insertKey = db.prepare('INSERT INTO sync_keys (hash) VALUES (?) ON CONFLICT DO NOTHING');
  const updateKey = db.prepare('UPDATE sync_keys SET last_seq = ?, used_bytes = ? WHERE id = ?');
  const deleteKey = db.prepare('DELETE FROM sync_keys WHERE hash = ?');
  const selectRecord = db.prepare<[number, string, string], RecordRow>(
    'SELECT seq, bytes, json FROM sync_records WHERE key_id = ? AND kind = ? AND id = ?',
  );
  const selectAfter = db.prepare<[number, number], RecordRow>(
    'SELECT seq, bytes, json FROM sync_records WHERE key_id = ? AND seq > ? ORDER BY seq',
  );
  const replaceRecord = db.prepare(
    'REPLACE INTO sync_records (key_id, kind, id, seq, bytes, json) VALUES (?, ?, ?, ?, ?, ?)',
  );

  /** The key's row, provided that its history still holds all that the device has seen. */
  function admit(key: string, ...seen: string[]): KeyRow {
    const row = selectKey.get(hashOf(key));
    if (!row) throw syncRefusal('unknownKey');
    if (!seen.every((cursor) => cursors.isKnown(row.id, cursor)))
      throw syncRefusal('unknownCursor');
    return row;
  }

  function register(key: string): string {
    insertKey.run(hashOf(key));
    const { id, lastSeq } = admit(key);
    return cursors.at(id, lastSeq);
  }

  function push(key: string, records: SyncRecord[], pushed: string): string {
    const owner = admit(key, pushed);
    let { lastSeq, usedBytes } = owner;
    for (const record of records) {
      const held = selectRecord.get(owner.id, record.kind, record.id);
      if (!supersedes(record, held && JSON.parse(held.json))) continue;
      const json = JSON.stringify(record);
      const bytes = Buffer.byteLength(json);
      replaceRecord.run(owner.id, record.kind, record.id, ++lastSeq, bytes, json);
      usedBytes += bytes - (held?.bytes ?? 0);
    }
    if (usedBytes > quotaBytes) throw syncRefusal('quotaFull');
    if (lastSeq > owner.lastSeq) {
      cursors.tagPush(owner.id, lastSeq);
      updateKey.run(lastSeq, usedBytes, owner.id);
    }
    return cursors.at(owner.id, lastSeq);
  }

  function pull(key: string, since: string, pushed: string): string {
    const { id } = admit(key, since, pushed);
    const afterSeq = parseInt(since, 10);
    const { rows, more } = fillPage(selectAfter.iterate(id, afterSeq));
    const cursor = cursors.at(id, rows.at(-1)?.seq ?? afterSeq);
    // The rows are JSON already, and parsing them would be most of a pull's work.
    const records = rows.map(({ json }) => json).join();
    return `{"records":[${records}],"cursor":"${cursor}","more":${more},"now":"${isoTime(clock.now())}"}`;
  }

  return {
    knows: (key) => selectKey.get(hashOf(key)) !== undefined,
    register: db.transaction(register).immediate,
    push: db.transaction(push).immediate,
    pull: db.transaction(pull),
    erase(key) {
      if (deleteKey.run(hashOf(key)).changes === 0) throw syncRefusal('unknownKey');
      // The write-ahead log still holds copies of the erased pages.
      db.pragma('wal_checkpoint(TRUNCATE)');
    },
  };
}
