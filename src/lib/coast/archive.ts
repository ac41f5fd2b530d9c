import { unzipSync } from 'fflate';

import { type CoastPiece, decodePiece, type Square } from './piece';

/** No square is smaller than those of this zoom. */
export const COAST_MAX_ZOOM = 9;
/** Two large screens' worth. */
const KEPT_PIECES = 48;

/** The squares of one zoom, edges included. Columns may run past either side of the world. */
export type Area = { z: number; left: number; right: number; top: number; bottom: number };

export type CoastArchive = {
  /** The squares that cover an area, as detailed as its zoom needs. */
  squaresIn(area: Area): Square[];
  /** The same object for as long as it is in use. */
  read(square: Square): CoastPiece;
};

export const wrapColumn = (x: number, z: number): number => x & (2 ** z - 1);

export const entryName = ({ z, x, y }: Square): string => `${z}/${x}/${y}`;

/**
 * A zip of pieces. A square with much coast holds it simplified, and is split in four. One with
 * little holds every detail, and serves all closer zooms. So no piece takes long to read.
 */
export function openCoast(zip: Uint8Array): CoastArchive {
  const entries = unzipSync(zip);
  const kept = new Map<string, CoastPiece>();

  function holderOf({ z, x, y }: Square): Square {
    const found = entryName({ z, x, y }) in entries;
    return found ? { z, x, y } : holderOf({ z: z - 1, x: x >> 1, y: y >> 1 });
  }

  return {
    squaresIn({ z, left, right, top, bottom }) {
      const squares = new Map<string, Square>();
      for (let x = left; x <= right; x++) {
        for (let y = top; y <= bottom; y++) {
          const holder = holderOf({ z, x: wrapColumn(x, z), y });
          squares.set(entryName(holder), holder);
        }
      }
      return [...squares.values()];
    },
    read(square) {
      const name = entryName(square);
      const piece = kept.get(name) ?? decodePiece(entries[name], square);
      // A map keeps its order, so the first is the one unused for longest.
      kept.delete(name);
      kept.set(name, piece);
      if (kept.size > KEPT_PIECES) kept.delete([...kept.keys()][0]);
      return piece;
    },
  };
}
