import Sqlite, { type Database } from 'better-sqlite3';

import { imageType } from '../../contract/images';
import type { TileAddress, TileImage } from './charts';

export const TILE_QUERY =
  'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?';
/** A server may hold hundreds of files open, and the system caches their pages anyway. */
const CACHE_KB = 500;

export type TileReader = {
  read(address: TileAddress): TileImage | null;
  close(): void;
};

export function openMbtiles(file: string): Database {
  // Waiting for a writer's lock would stop the whole server.
  return new Sqlite(file, { readonly: true, fileMustExist: true, timeout: 0 });
}

/** MBTiles rows count from the south, even in files whose `scheme` says "xyz". */
export function flipRow(zoom: number, row: number): number {
  return 2 ** zoom - 1 - row;
}

export function openTileReader(file: string): TileReader {
  const db = openMbtiles(file);
  db.pragma(`cache_size = -${CACHE_KB}`);
  const query = db.prepare(TILE_QUERY).pluck();
  return {
    read({ z, x, y }) {
      const bytes = query.get(z, x, flipRow(z, y));
      if (!Buffer.isBuffer(bytes)) return null;
      const type = imageType(bytes);
      return type && { bytes, type };
    },
    close: () => db.close(),
  };
}
