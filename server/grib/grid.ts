import { MAX_GRIB_FIELD_POINTS } from '../../contract/wind';
import { damaged, tooLarge } from './error';

/** Evenly spaced points, counted from the south-west corner. */
export type Lattice = {
  west: number;
  south: number;
  lonStepDeg: number;
  latStepDeg: number;
  columns: number;
  rows: number;
};

export type Grid = Lattice & {
  /** The first column follows the last, round the world. */
  closed: boolean;
  /** The order of the values in the file: a sum of the flags below. */
  scan: number;
};

const WESTWARD = 0x80;
const NORTHWARD = 0x40;
const BY_COLUMN = 0x20;
const ALTERNATING = 0x10;

/** A single row or column has no spacing, and any will do. */
const LONE_STEP_DEG = 1;

type Corner = { lat: number; lon: number };
type Description = { columns: number; rows: number; first: Corner; last: Corner; scan: number };

/** The spacing comes from the corners: the stated one is rounded, signed or absent in real files. */
export function gridBetween({ columns, rows, first, last, scan }: Description): Grid {
  if (columns * rows > MAX_GRIB_FIELD_POINTS) {
    throw tooLarge(`${MAX_GRIB_FIELD_POINTS / 1e6} million points in a field`);
  }
  const [west, east] = scan & WESTWARD ? [last.lon, first.lon] : [first.lon, last.lon];
  const widthDeg = east > west ? east - west : east - west + 360;
  const heightDeg = Math.abs(last.lat - first.lat);
  const onEarth = [first, last].every(
    ({ lat, lon }) => Math.abs(lat) < 90.001 && Math.abs(lon) <= 720,
  );
  if (!onEarth || columns * rows === 0 || widthDeg <= 0 || (rows > 1 && heightDeg === 0)) {
    throw damaged('a grid is impossible');
  }

  const lonStepDeg = columns > 1 ? widthDeg / (columns - 1) : LONE_STEP_DEG;
  const closed = Math.abs(lonStepDeg * columns - 360) < lonStepDeg / 4;
  return {
    west,
    south: Math.min(first.lat, last.lat),
    lonStepDeg: closed ? 360 / columns : lonStepDeg,
    latStepDeg: rows > 1 ? heightDeg / (rows - 1) : LONE_STEP_DEG,
    columns,
    rows,
    closed,
    scan: last.lat > first.lat ? scan | NORTHWARD : scan & ~NORTHWARD,
  };
}

/** Visits the points in the file's order, with each one's index from the south-west by rows. */
export function scanGrid({ columns, rows, scan }: Grid, visit: (index: number) => void): void {
  const [lines, length] = scan & BY_COLUMN ? [columns, rows] : [rows, columns];
  const lonStride = scan & WESTWARD ? -1 : 1;
  const latStride = scan & NORTHWARD ? columns : -columns;
  const [lineStride, stride] = scan & BY_COLUMN ? [lonStride, latStride] : [latStride, lonStride];
  const start = (lonStride < 0 ? columns - 1 : 0) + (latStride < 0 ? (rows - 1) * columns : 0);
  for (let line = 0; line < lines; line++) {
    const backwards = scan & ALTERNATING && line % 2 === 1;
    for (let along = 0; along < length; along++) {
      visit(start + line * lineStride + (backwards ? length - 1 - along : along) * stride);
    }
  }
}
