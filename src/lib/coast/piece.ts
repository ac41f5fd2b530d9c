import type { Position } from 'geojson';
import Pbf from 'pbf';

import { latitudeAt } from '../../../contract/mercator';

/** A square of the Mercator world, numbered as map tiles are. */
export type Square = { z: number; x: number; y: number };

/** Whole steps right and down from a square's corner. A ring ends where it began. */
export type GridRing = [x: number, y: number][];

/** The coast in one square, as longitudes and latitudes. */
export type CoastPiece = {
  /** Polygons whose every edge is a shore. */
  islands: Position[][][];
  /** Polygons that the square's sides cut through. */
  cutLand: Position[][][];
  /** The edges of `cutLand` that are no cuts. */
  shores: Position[][];
};

const FIELD = { steps: 1, ring: 2, hole: 3 };

const rounded = (deg: number): number => Math.round(deg * 1e5) / 1e5;

/** `steps` is the length of the square's side. Each corner is written as a move from the last. */
export function encodePiece(polygons: GridRing[][], steps: number): Uint8Array {
  const pbf = new Pbf();
  pbf.writeVarintField(FIELD.steps, steps);
  for (const rings of polygons) {
    rings.forEach((ring, index) => {
      const moves = ring.slice(1).flatMap(([x, y], i) => {
        const [fromX, fromY] = i === 0 ? [0, 0] : ring[i];
        return [x - fromX, y - fromY];
      });
      pbf.writePackedSVarint(index === 0 ? FIELD.ring : FIELD.hole, moves);
    });
  }
  return pbf.finish();
}

function ringOf(moves: number[]): GridRing {
  const ring: GridRing = [];
  for (let i = 0, x = 0, y = 0; i < moves.length; i += 2) {
    x += moves[i];
    y += moves[i + 1];
    ring.push([x, y]);
  }
  ring.push(ring[0]);
  return ring;
}

/** A ring's stretches between the edges that run along a side of the square. */
function stretchesOf(ring: GridRing, steps: number): GridRing[] {
  const stretches: GridRing[] = [];
  let start = 0;
  for (let i = 1; i < ring.length; i++) {
    const x = ring[i][0];
    const y = ring[i][1];
    if ((x % steps === 0 && x === ring[i - 1][0]) || (y % steps === 0 && y === ring[i - 1][1])) {
      stretches.push(ring.slice(start, i));
      start = i;
    }
  }
  stretches.push(ring.slice(start));
  return stretches;
}

export function decodePiece(bytes: Uint8Array, { z, x, y }: Square): CoastPiece {
  const polygons: GridRing[][] = [];
  let steps = 0;
  new Pbf(bytes).readFields((field, _, pbf) => {
    if (field === FIELD.steps) steps = pbf.readVarint();
    else if (field === FIELD.ring) polygons.push([ringOf(pbf.readPackedSVarint())]);
    else polygons[polygons.length - 1].push(ringOf(pbf.readPackedSVarint()));
  }, null);

  const across = 2 ** z;
  const onEarth = (path: GridRing): Position[] =>
    path.map((corner) => [
      rounded(((x + corner[0] / steps) / across) * 360 - 180),
      rounded(latitudeAt((y + corner[1] / steps) / across)),
    ]);

  const piece: CoastPiece = { islands: [], cutLand: [], shores: [] };
  for (const rings of polygons) {
    const stretches = rings.flatMap((ring) => stretchesOf(ring, steps));
    const isCut = stretches.length > rings.length;
    (isCut ? piece.cutLand : piece.islands).push(rings.map(onEarth));
    if (isCut) piece.shores.push(...stretches.filter(({ length }) => length > 1).map(onEarth));
  }
  return piece;
}

export const landPolygons = ({ islands, cutLand }: CoastPiece): Position[][][] => [
  ...islands,
  ...cutLand,
];

export const shoreLines = ({ islands, shores }: CoastPiece): Position[][] => [
  ...islands.flat(),
  ...shores,
];
