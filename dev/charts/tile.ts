import type { SKRSContext2D } from '@napi-rs/canvas';

import { latitudeAt, mercatorY } from '../../contract/mercator';
import type { LatLon } from '../../contract/records';
import { METRES_PER_NM } from '../../src/lib/measures';
import { groundScaleNm, type Pixels } from '../../src/map/mercator';

export const TILE_PX = 256;
export const FONT = 'Chart';

export type Tile = { z: number; x: number; y: number };
export type Painter = (context: SKRSContext2D, tile: Tile) => void;

/** Into the Mercator square, which runs from 0 to 1 both ways. */
export function inWorld({ lat, lon }: LatLon): Pixels {
  return { x: lon / 360 + 0.5, y: mercatorY(lat) };
}

export function onTile({ z, x, y }: Tile, point: Pixels): Pixels {
  return { x: (point.x * 2 ** z - x) * TILE_PX, y: (point.y * 2 ** z - y) * TILE_PX };
}

export function metresPerPixel({ z, y }: Tile): number {
  const centre = { lat: latitudeAt((y + 0.5) / 2 ** z), lon: 0 };
  // MapLibre counts zoom in tiles of twice this size.
  return groundScaleNm({ centre, zoom: z - 1 }) * METRES_PER_NM;
}
