import { roundTo } from '../../contract/measures';
import { MAX_WIND_VALUES, type Bbox } from '../../contract/wind';
import type { Grid, Lattice } from '../grib/grid';

/** A position this near a grid line, as a share of the spacing, is on it: files round their corners. */
export const ON_LINE = 0.01;

function widthDeg({ closed, columns, lonStepDeg }: Grid): number {
  return closed ? 360 : (columns - 1) * lonStepDeg;
}

/** The whole world, cut open where that does not part the grid. */
export function worldAround(grid: Grid): Bbox {
  const middle = widthDeg(grid) >= 360 ? 0 : grid.west + widthDeg(grid) / 2;
  return [middle - 180, -90, middle + 180, 90];
}

/** A part of a box that a grid covers, and the grid's west edge in the box's own longitudes. */
type Overlap = { box: Bbox; gridWest: number };

/** A grid may enter a box from both sides, since longitudes repeat every 360°. */
export function overlaps(grid: Grid, [west, boxSouth, boxEast, boxNorth]: Bbox): Overlap[] {
  const south = Math.max(boxSouth, grid.south);
  const north = Math.min(boxNorth, grid.south + (grid.rows - 1) * grid.latStepDeg);
  if (south > north) return [];
  const east = Math.min(boxEast, west + 360);
  const width = widthDeg(grid);
  const firstWest = grid.west + Math.ceil((west - grid.west - width) / 360) * 360;
  return [firstWest, firstWest + 360]
    .filter((gridWest) => gridWest <= east)
    .map((gridWest) => ({
      box: [Math.max(west, gridWest), south, Math.min(east, gridWest + width), north],
      gridWest,
    }));
}

/** How much of the box the grid covers, from 0 to 1, given that it touches it. */
export function coverage(grid: Grid, bbox: Bbox): number {
  const area = ([west, south, east, north]: Bbox): number =>
    Math.min(360, east - west) * (north - south);
  const covered = overlaps(grid, bbox).reduce((sum, { box }) => sum + area(box), 0);
  return area(bbox) === 0 ? 1 : Math.fround(covered / area(bbox));
}

export function cellArea({ lonStepDeg, latStepDeg }: Lattice): number {
  return lonStepDeg * latStepDeg;
}

/**
 * The points of an answer: those of the finest grid, carried on as far as any of the grids covers
 * the box and out to the next line, then thinned to fit. Every grid must touch the box.
 */
export function latticeFor(grids: Grid[], bbox: Bbox, timeCount: number): Lattice {
  const finest = grids.reduce((best, grid) => (cellArea(grid) < cellArea(best) ? grid : best));
  const { lonStepDeg, latStepDeg } = finest;
  const [{ gridWest }] = overlaps(finest, bbox);
  const boxes = grids.flatMap((grid) => overlaps(grid, bbox).map(({ box }) => box));
  const [west, south] = [0, 1].map((side) => Math.min(...boxes.map((box) => box[side])));
  const [east, north] = [2, 3].map((side) => Math.max(...boxes.map((box) => box[side])));

  const column = (lon: number): number => (lon - gridWest) / lonStepDeg;
  const row = (lat: number): number => (lat - finest.south) / latStepDeg;
  const below = (line: number): number => Math.floor(line + ON_LINE);
  const above = (line: number): number => Math.ceil(line - ON_LINE);
  const allRound = east - west >= 360;
  const firstColumn = (allRound ? above : below)(column(west));
  const lonSteps = above(column(east)) - firstColumn;
  const firstRow = Math.max(below(row(south)), above(row(-90)));
  const latSteps = Math.min(above(row(north)), below(row(90))) - firstRow;

  let stride = 1;
  const kept = (steps: number): number => Math.floor(steps / stride) + 1;
  while (kept(lonSteps) * kept(latSteps) * timeCount > MAX_WIND_VALUES) {
    // One at a time for any real grid, and still soon done for an absurdly fine one.
    stride = Math.ceil(stride * 1.01);
  }
  const firstLon = gridWest + firstColumn * lonStepDeg;
  return {
    west: firstLon - Math.floor((firstLon + 180 + ON_LINE * lonStepDeg) / 360) * 360,
    south: finest.south + firstRow * latStepDeg,
    lonStepDeg: lonStepDeg * stride,
    latStepDeg: latStepDeg * stride,
    columns: kept(lonSteps),
    rows: kept(latSteps),
  };
}

export function bboxOf({ west, south, lonStepDeg, latStepDeg, columns, rows }: Lattice): Bbox {
  const tidy = (deg: number): number => roundTo(deg, 6);
  return [
    tidy(west),
    tidy(Math.max(-90, south)),
    tidy(west + (columns - 1) * lonStepDeg),
    tidy(Math.min(90, south + (rows - 1) * latStepDeg)),
  ];
}
