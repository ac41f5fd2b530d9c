import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { MultiPolygon, Position } from 'geojson';
import { readFileSync } from 'node:fs';

import { clamp } from '../../src/lib/measures';
import { landPolygons } from '../../src/map/land';
import type { Pixels } from '../../src/map/mercator';
import { inWorld, metresPerPixel, onTile, type Tile, TILE_PX } from './tile';

/** Just inside the box that the detailed coast was cut to. */
const SOLENT_CORNERS = [
  { lat: 50.985, lon: -2.79 },
  { lat: 50.3, lon: -0.61 },
];
const DETAIL_FROM_ZOOM = 8;
const MAX_CUT_DEG = 0.002;
/** How far beyond a tile a shore can still tint it. */
const MARGIN_PX = 600;

const read = (file: string): unknown => JSON.parse(readFileSync(require.resolve(file), 'utf8'));

function lazyRings(load: () => Position[][][]): () => Pixels[][] {
  let rings: Pixels[][] | undefined;
  const project = (ring: Position[]): Pixels[][] => {
    const points = ring.map(([lon, lat]) => inWorld({ lat, lon }));
    // What runs over one edge of the world comes in again at the other.
    const over = points.find(({ x }) => x < 0 || x > 1);
    return over ? [points, points.map(({ x, y }) => ({ x: x - Math.sign(over.x), y }))] : [points];
  };
  return () => (rings ??= load().flat().flatMap(project));
}

/** The coast was traced from a grid, and shows its steps unless their corners are cut. */
function cutCorners(ring: Position[]): Position[] {
  return ring.flatMap(([lon, lat], i) => {
    const [nextLon, nextLat] = ring[(i + 1) % ring.length];
    const cut = Math.min(0.25, MAX_CUT_DEG / Math.hypot(nextLon - lon, nextLat - lat));
    return [cut, 1 - cut].map((share) => [
      lon + (nextLon - lon) * share,
      lat + (nextLat - lat) * share,
    ]);
  });
}

const coarse = lazyRings(() => landPolygons(read('world-atlas/land-50m.json')));
const fine = lazyRings(() => landPolygons(read('world-atlas/land-10m.json')));
const solent = lazyRings(() =>
  (read('./solent-coast.geojson') as MultiPolygon).coordinates.map((rings) =>
    rings.map(cutCorners).map(cutCorners),
  ),
);

/** One bit for each side of the tile that a point lies far beyond. */
function sidesBeyond({ x, y }: Pixels): number {
  const far = TILE_PX + MARGIN_PX;
  return +(x < -MARGIN_PX) | (+(x > far) << 1) | (+(y < -MARGIN_PX) << 2) | (+(y > far) << 3);
}

/** Leaves out the corners that make no difference to this tile, which are nearly all. */
function pathOf(rings: Pixels[][], tile: Tile): Path2D {
  const path = new Path2D();
  for (const ring of rings) {
    const sides = ring.map((point) => sidesBeyond(onTile(tile, point)));
    if (sides.reduce((a, b) => a & b)) continue;
    sides.forEach((side, i) => {
      if (side && side === sides[i - 1] && side === sides[i + 1]) return;
      const { x, y } = onTile(tile, ring[i]);
      if (i === 0) path.moveTo(x, y);
      else path.lineTo(x, y);
    });
    path.closePath();
  }
  return path;
}

export type CoastLook = {
  sea: string;
  /** Bands along the shore, the widest first. */
  shallows: { colour: string; widthM: number }[];
  shore: string;
  /** Fills the tile, which is clipped to the land. */
  paintLand(context: SKRSContext2D, tile: Tile): void;
};

function paintRings(context: SKRSContext2D, tile: Tile, rings: Pixels[][], look: CoastLook): void {
  const land = pathOf(rings, tile);
  const edge = (colour: string, widthPx: number): void => {
    context.strokeStyle = colour;
    context.lineWidth = 2 * widthPx;
    context.stroke(land);
  };
  context.save();
  context.fillStyle = look.sea;
  context.fillRect(0, 0, TILE_PX, TILE_PX);
  context.lineJoin = 'round';
  for (const { colour, widthM } of look.shallows) {
    edge(colour, Math.min(MARGIN_PX, widthM / metresPerPixel(tile)));
  }
  edge(look.shore, 1);
  context.clip(land, 'evenodd');
  look.paintLand(context, tile);
  context.restore();
}

export function paintCoast(context: SKRSContext2D, tile: Tile, look: CoastLook): void {
  if (tile.z < DETAIL_FROM_ZOOM) return paintRings(context, tile, coarse(), look);
  const [[left, top], [right, bottom]] = SOLENT_CORNERS.map((corner) => {
    const { x, y } = onTile(tile, inWorld(corner));
    return [x, y].map((px) => Math.round(clamp(px, 0, TILE_PX)));
  });
  const detailedShare = ((right - left) * (bottom - top)) / TILE_PX ** 2;
  if (detailedShare < 1) paintRings(context, tile, fine(), look);
  if (detailedShare === 0) return;
  context.save();
  context.beginPath();
  context.rect(left, top, right - left, bottom - top);
  context.clip();
  paintRings(context, tile, solent(), look);
  context.restore();
}
