import { chmodSync, constants, copyFileSync } from 'node:fs';

import Sqlite, { type Database } from 'better-sqlite3';

import { TILE_QUERY } from './mbtiles';

const KEY_COLUMNS_QUERY = `
  SELECT printf('"%w"', tables.name), json_group_array(printf('"%w"', columns.name))
  FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
  WHERE tables.type = 'table' AND tables.name NOT LIKE 'sqlite%'
    AND columns.name != 'tile_data' AND columns.type NOT LIKE 'blob'
  GROUP BY tables.name`;

/** Whether SQLite finds a tile by all three of its numbers, without reading a whole table. */
export function isIndexed(db: Database): boolean {
  const plan = db.prepare(`EXPLAIN QUERY PLAN ${TILE_QUERY}`).all(0, 0, 0) as { detail: string }[];
  const steps = plan.map(({ detail }) => detail).join('\n');
  return !/\b(SCAN|AUTOMATIC)\b/.test(steps) && /(=\?.*){3}/.test(steps);
}

/**
 * The operator's file is never written to, hence a copy. `tiles` may be a view of tables with any
 * names, so every table gets an index for a tile's three numbers, and one for each possible join.
 */
export function copyWithIndexes(file: string, copyFile: string): void {
  copyFileSync(file, copyFile, constants.COPYFILE_FICLONE);
  chmodSync(copyFile, 0o600);
  const copy = new Sqlite(copyFile);
  try {
    copy.exec('PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF');
    const tables = copy.prepare(KEY_COLUMNS_QUERY).raw().all() as [string, string][];
    const targets = tables.flatMap(([table, json]) => {
      const columns: string[] = JSON.parse(json);
      return [...new Set([columns.join(), ...columns])].map((key) => `${table} (${key})`);
    });
    targets.forEach((target, index) => copy.exec(`CREATE INDEX alidade_${index} ON ${target}`));
  } finally {
    copy.close();
  }
}
