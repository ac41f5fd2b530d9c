import type { Database } from 'better-sqlite3';

/** Runs the steps that the file has not had yet: all of them, or none if one fails. */
export function migrate(db: Database, steps: string[]): void {
  db.transaction(() => {
    const version = db.pragma('user_version', { simple: true }) as number;
    if (version > steps.length) throw new Error('a newer version of the server wrote it');
    for (const sql of steps.slice(version)) db.exec(sql);
    db.pragma(`user_version = ${steps.length}`);
  }).immediate();
}
