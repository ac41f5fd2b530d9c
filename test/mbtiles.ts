import Sqlite from 'better-sqlite3';

const TABLE = `CREATE TABLE tiles (zoom_level integer, tile_column integer, tile_row integer, tile_data blob);`;
const VIEW = `
  CREATE TABLE map (z integer, x integer, y integer, id text);
  CREATE TABLE images (tile_data blob, id text);
  CREATE VIEW tiles AS SELECT z AS zoom_level, x AS tile_column, y AS tile_row, tile_data
    FROM map JOIN images USING (id);
  CREATE TRIGGER fill INSTEAD OF INSERT ON tiles BEGIN
    INSERT INTO map VALUES (new.zoom_level, new.tile_column, new.tile_row, hex(randomblob(8)));
    INSERT INTO images SELECT new.tile_data, id FROM map WHERE rowid = last_insert_rowid();
  END;`;

const LAYOUTS = {
  indexed: `${TABLE} CREATE UNIQUE INDEX place ON tiles (zoom_level, tile_column, tile_row);`,
  unindexed: TABLE,
  view: `${VIEW} CREATE INDEX place ON map (z, x, y); CREATE INDEX image ON images (id);`,
  unindexedView: VIEW,
};

/** `tiles` holds pairs of "z/x/y", with rows from the north, and bytes. */
export function writeMbtiles(
  file: string,
  tiles: Iterable<[string, Buffer]>,
  {
    layout = 'indexed',
    metadata = {},
  }: { layout?: keyof typeof LAYOUTS; metadata?: object | null } = {},
): void {
  const db = new Sqlite(file);
  db.exec(`BEGIN; ${LAYOUTS[layout]}`);
  const insert = db.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)');
  for (const [address, bytes] of tiles) {
    const [z, x, y] = address.split('/').map(Number);
    insert.run(z, x, 2 ** z - 1 - y, bytes);
  }
  if (metadata) db.exec('CREATE TABLE metadata (name text, value text)');
  for (const entry of Object.entries(metadata ?? {})) {
    db.prepare('INSERT INTO metadata VALUES (?, ?)').run(entry);
  }
  db.exec('COMMIT').close();
}
