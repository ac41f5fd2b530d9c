import path from 'node:path';

import type { Database } from 'better-sqlite3';

import type { Chart, ChartCover } from '../../contract/charts';
import { imageType } from '../../contract/images';
import { latitudeAt } from '../../contract/mercator';
import { creditOf } from './credit';
import { copyWithIndexes, isIndexed } from './indexing';
import { flipRow, openMbtiles } from './mbtiles';

export type SurveyJob = { file: string; copyFile: string };
/** `readFrom` is the file itself, or its indexed copy. */
export type Survey = Omit<Chart, 'layer'> & { readFrom: string };

const MAX_ZOOM = 24;
/** A raster file may begin with a few blank or broken tiles. */
const SAMPLE_TILES = 100;
const MAX_NAME_LENGTH = 100;

type Extent = [zoom: number, west: number, south: number, east: number, north: number];

/** Each hemisphere has its own box, or a chart of Fiji would span the world. */
const EXTENTS_QUERY = `
  SELECT zoom_level, min(tile_column), min(tile_row), max(tile_column), max(tile_row) FROM tiles
  WHERE zoom_level BETWEEN 0 AND ${MAX_ZOOM}
    AND min(tile_column, tile_row) >= 0 AND max(tile_column, tile_row) < 1 << zoom_level
  GROUP BY zoom_level, tile_column * 2 >= 1 << zoom_level
  ORDER BY 1, 2`;

function coverOf([zoom, west, south, east, north]: Extent): ChartCover {
  const lon = (column: number): number => (column / 2 ** zoom) * 360 - 180;
  const topLat = (row: number): number => latitudeAt(flipRow(zoom, row) / 2 ** zoom);
  return { zoom, bbox: [lon(west), topLat(south - 1), lon(east + 1), topLat(north)] };
}

function metadata(db: Database, name: string): string {
  if (!db.prepare("SELECT 1 FROM sqlite_master WHERE name = 'metadata'").get()) return '';
  const value = db.prepare('SELECT value FROM metadata WHERE name = ?').pluck().get(name);
  return String(value ?? '').trim();
}

function checkRaster(db: Database): void {
  const tiles = db.prepare(`SELECT tile_data FROM tiles LIMIT ${SAMPLE_TILES}`).pluck().all();
  if (tiles.some((bytes) => Buffer.isBuffer(bytes) && imageType(bytes))) return;
  throw new Error(
    metadata(db, 'format') === 'pbf'
      ? 'It holds vector tiles, and only raster tiles are served'
      : 'It holds no PNG, JPEG or WebP tiles',
  );
}

function using<T>(file: string, read: (db: Database) => T): T {
  const db = openMbtiles(file);
  try {
    return read(db);
  } finally {
    db.close();
  }
}

/** Zooms and bounds come from the tiles, since the metadata is often wrong. Throws with the cause. */
export function survey({ file, copyFile }: SurveyJob): Survey {
  const readFrom = using(file, isIndexed) ? file : copyFile;
  if (readFrom === copyFile) copyWithIndexes(file, copyFile);
  return using(readFrom, (db) => {
    if (!isIndexed(db)) throw new Error('Its tiles cannot be indexed');
    checkRaster(db);
    const cover = (db.prepare(EXTENTS_QUERY).raw().all() as Extent[]).map(coverOf);
    if (cover.length === 0) throw new Error('None of its tiles lies on the map');
    const name = (metadata(db, 'name') || path.parse(file).name).slice(0, MAX_NAME_LENGTH);
    return { name, credit: creditOf(metadata(db, 'attribution'), name), cover, readFrom };
  });
}
