import Sqlite, { type Database } from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';

/** Creates the file and its folder if need be, and brings the schema up to date. */
export function openDatabase(file: string): Database {
  try {
    mkdirSync(path.dirname(file), { recursive: true });
    const db = new Sqlite(file);
    // What a user erases must not linger in the file's free pages.
    db.pragma('secure_delete = ON');
    migrate(db, MIGRATIONS);
    db.pragma('journal_mode = WAL');
    // What the server has confirmed must outlast a power cut.
    db.pragma('synchronous = FULL');
    db.pragma('foreign_keys = ON');
    return db;
  } catch (cause) {
    throw new Error(`The database ${file} cannot be opened: ${(cause as Error).message}.`, {
      cause,
    });
  }
}
