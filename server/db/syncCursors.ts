import type { Database } from 'better-sqlite3';
import { randomBytes } from 'node:crypto';

import { FIRST_CURSOR } from '../../contract/sync';

const TAG_BYTES = 9;

type SyncCursors = {
  /** Gives a random tag to the sequence numbers since the push before. */
  tagPush(keyId: number, lastSeq: number): void;
  at(keyId: number, seq: number): string;
  isKnown(keyId: number, cursor: string): boolean;
};

/** A cursor is a sequence number and its push's tag. After a restore only the numbers repeat. */
export function createSyncCursors(db: Database): SyncCursors {
  const insert = db.prepare('INSERT INTO sync_pushes (key_id, last_seq, tag) VALUES (?, ?, ?)');
  const selectPush = db.prepare<[number, number], { tag: string }>(
    'SELECT tag FROM sync_pushes WHERE key_id = ? AND last_seq >= ? ORDER BY last_seq LIMIT 1',
  );

  function at(keyId: number, seq: number): string {
    const push = seq > 0 && selectPush.get(keyId, seq);
    return push ? `${seq}.${push.tag}` : FIRST_CURSOR;
  }

  return {
    tagPush(keyId, lastSeq) {
      insert.run(keyId, lastSeq, randomBytes(TAG_BYTES).toString('base64url'));
    },
    at,
    isKnown: (keyId, cursor) => at(keyId, parseInt(cursor, 10)) === cursor,
  };
}
