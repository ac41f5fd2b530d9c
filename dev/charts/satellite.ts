import type { Pixels } from '../../src/map/mercator';
import { type CoastLook, paintCoast } from './coast';
import { onTile, type Painter, TILE_PX } from './tile';

const FIELDS_FROM_ZOOM = 10;
/** One field to a tile of this zoom, which makes it about 400 m across. */
const FIELD_ZOOM = 16;
const CROPS = ['#46603a', '#52693f', '#3d5635', '#5d7044', '#4b6339', '#6f7650', '#344c30'];

/** From 0 to 1, and the same for the same place on every tile. */
function scatter(column: number, row: number): number {
  return Math.abs(Math.sin(column * 91.37 + row * 47.11) * 9973) % 1;
}

const paintFields: Painter = (context, tile) => {
  context.fillStyle = CROPS[0];
  context.fillRect(0, 0, TILE_PX, TILE_PX);
  if (tile.z < FIELDS_FROM_ZOOM) return;

  const corner = (column: number, row: number): Pixels =>
    onTile(tile, {
      x: (column + 0.7 * scatter(column, row)) / 2 ** FIELD_ZOOM,
      y: (row + 0.7 * scatter(row, column)) / 2 ** FIELD_ZOOM,
    });
  const across = 2 ** (FIELD_ZOOM - tile.z);
  context.strokeStyle = '#2c412a80';
  context.lineWidth = 8 / across;
  for (let i = Math.floor(tile.x * across) - 1; i <= (tile.x + 1) * across; i++) {
    for (let j = Math.floor(tile.y * across) - 1; j <= (tile.y + 1) * across; j++) {
      const field = [corner(i, j), corner(i + 1, j), corner(i + 1, j + 1), corner(i, j + 1)];
      context.beginPath();
      field.forEach(({ x, y }) => context.lineTo(x, y));
      context.closePath();
      context.fillStyle = CROPS[Math.floor(scatter(i + j, i - j) * CROPS.length)];
      context.fill();
      context.stroke();
    }
  }
};

const LOOK: CoastLook = {
  sea: '#173f52',
  // Many faint bands add up to water that pales toward the beach.
  shallows: Array.from({ length: 12 }, (_, i) => ({
    colour: '#5fa3950f',
    widthM: 900 * 0.78 ** i,
  })),
  shore: '#b3a888',
  paintLand: paintFields,
};

export const paintSatellite: Painter = (context, tile) => paintCoast(context, tile, LOOK);
