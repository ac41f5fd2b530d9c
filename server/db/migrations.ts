/**
 * The schema's steps as SQL, numbered from 1 by their place. Add at the end, and never change one
 * that has been released.
 */
export const MIGRATIONS = [
  // 1: "ALDD" marks the file as ours.
  'PRAGMA application_id = 0x414c4444',
  // 2: sync. Each key numbers its own writes, so a cursor tells nothing about other keys.
  `CREATE TABLE sync_keys (
    id INTEGER PRIMARY KEY,
    hash BLOB NOT NULL UNIQUE,
    last_seq INTEGER NOT NULL DEFAULT 0,
    used_bytes INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE TABLE sync_records (
    key_id INTEGER NOT NULL REFERENCES sync_keys ON DELETE CASCADE,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (key_id, kind, id),
    UNIQUE (key_id, seq)
  ) STRICT;
  CREATE TABLE sync_pushes (
    key_id INTEGER NOT NULL REFERENCES sync_keys ON DELETE CASCADE,
    last_seq INTEGER NOT NULL,
    tag TEXT NOT NULL,
    PRIMARY KEY (key_id, last_seq)
  ) STRICT, WITHOUT ROWID`,
  // 3: deleted records lose their contents.
  `UPDATE sync_records SET json = json_set(json, '$.data', NULL) WHERE json ->> '$.deleted';
  UPDATE sync_records SET bytes = octet_length(json) WHERE bytes != octet_length(json);
  UPDATE sync_keys SET used_bytes =
    (SELECT coalesce(sum(bytes), 0) FROM sync_records WHERE key_id = sync_keys.id)`,
];
