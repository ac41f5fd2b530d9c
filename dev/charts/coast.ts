import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { MultiPolygon, Position } from 'geojson';
import { readFileSync } from 'node:fs';

import { COAST_MAX_ZOOM, openCoast } from '../../src/lib/coast/archive';
import { landPolygons, shoreLines } from '../../src/lib/coast/piece';
import { clamp } from '../../src/lib/measures';
import type { Pixels } from '../../src/map/mercator';
import { coastFile } from '../headless/coast';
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

/** In the Mercator square. The land is in rings, and the shores leave out where it was cut. */
type Outline = { land: Pixels[][]; shores: Pixels[][] };

const project = (path: Position[]): Pixels[] => path.map(([lon, lat]) => inWorld({ lat, lon }));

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

const world = openCoast(coastFile());

function worldAround({ z, x, y }: Tile): Outline {
  const levels = Math.max(0, z - COAST_MAX_ZOOM);
  // Only close in do the shallows of a shore reach into the next tile.
  const reach = z < DETAIL_FROM_ZOOM ? 0 : 1;
  const area = {
    z: z - levels,
    left: (x - reach) >> levels,
    right: (x + reach) >> levels,
    top: Math.max(0, y - reach) >> levels,
    bottom: Math.min(2 ** z - 1, y + reach) >> levels,
  };
  const pieces = world.squaresIn(area).map(world.read);
  return {
    land: pieces.flatMap(landPolygons).flat().map(project),
    shores: pieces.flatMap(shoreLines).map(project),
  };
}

const solentFile: MultiPolygon = JSON.parse(
  readFileSync(require.resolve('./solent-coast.geojson'), 'utf8'),
);
const solentRings = solentFile.coordinates.flat().map(cutCorners).map(cutCorners).map(project);
const solent: Outline = {
  land: solentRings,
  shores: solentRings.map((ring) => [...ring, ring[0]]),
};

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

function paintOutline(context: SKRSContext2D, tile: Tile, outline: Outline, look: CoastLook): void {
  const [land, shores] = [pathOf(outline.land, tile), pathOf(outline.shores, tile)];
  const edge = (colour: string, widthPx: number): void => {
    context.strokeStyle = colour;
    context.lineWidth = 2 * widthPx;
    context.stroke(shores);
  };
  context.save();
  context.fillStyle = look.sea;
  context.fillRect(0, 0, TILE_PX, TILE_PX);
  context.lineJoin = 'round';
  context.lineCap = 'round';
  for (const { colour, widthM } of look.shallows) {
    edge(colour, Math.min(MARGIN_PX, widthM / metresPerPixel(tile)));
  }
  edge(look.shore, 1);
  context.clip(land, 'evenodd');
  look.paintLand(context, tile);
  context.restore();
}

export function paintCoast(context: SKRSContext2D, tile: Tile, look: CoastLook): void {
  if (tile.z < DETAIL_FROM_ZOOM) return paintOutline(context, tile, worldAround(tile), look);
  const [[left, top], [right, bottom]] = SOLENT_CORNERS.map((corner) => {
    const { x, y } = onTile(tile, inWorld(corner));
    return [x, y].map((px) => Math.round(clamp(px, 0, TILE_PX)));
  });
  const detailedShare = ((right - left) * (bottom - top)) / TILE_PX ** 2;
  if (detailedShare < 1) paintOutline(context, tile, worldAround(tile), look);
  if (detailedShare === 0) return;
  context.save();
  context.beginPath();
  context.rect(left, top, right - left, bottom - top);
  context.clip();
  paintOutline(context, tile, solent, look);
  context.restore();
}
