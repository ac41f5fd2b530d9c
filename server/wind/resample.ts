import type { Grid, Lattice } from '../grib/grid';
import { ON_LINE } from './area';
import { NO_VALUE } from './frames';

/** The grid lines on either side of a position, and how far it lies towards the second. */
type Between = { low: number; high: number; share: number };

function locate(line: number, lines: number, closed: boolean): Between | null {
  const low = Math.floor(line + ON_LINE);
  const share = line - low < ON_LINE ? 0 : line - low;
  const high = share === 0 ? low : low + 1;
  if (closed) return { low: low % lines, high: high % lines, share };
  return low >= 0 && high < lines ? { low, high, share } : null;
}

/**
 * Fills the empty places of `out`, which lies on `lattice`, in m/s. Where the points coincide, as
 * they do for a file with one grid, values pass unchanged; elsewhere they are interpolated.
 */
export function fillFrom(
  tenths: Int16Array,
  grid: Grid,
  lattice: Lattice,
  out: (number | null)[],
): void {
  const columns = Array.from({ length: lattice.columns }, (_, column) => {
    const offsetDeg = lattice.west + column * lattice.lonStepDeg - grid.west;
    const turns = Math.floor((offsetDeg + (ON_LINE / 2) * grid.lonStepDeg) / 360);
    return locate((offsetDeg - turns * 360) / grid.lonStepDeg, grid.columns, grid.closed);
  });

  function alongRow(row: number, { low, high, share }: Between): number {
    const west = tenths[row * grid.columns + low];
    const east = tenths[row * grid.columns + high];
    return west === NO_VALUE || east === NO_VALUE ? NaN : west + (east - west) * share;
  }

  for (let row = 0; row < lattice.rows; row++) {
    const lat = lattice.south + row * lattice.latStepDeg;
    const rows = locate((lat - grid.south) / grid.latStepDeg, grid.rows, false);
    if (!rows) continue;
    columns.forEach((between, column) => {
      if (!between) return;
      const south = alongRow(rows.low, between);
      const value = south + (alongRow(rows.high, between) - south) * rows.share;
      if (!Number.isNaN(value)) out[row * lattice.columns + column] ??= Math.round(value) / 10;
    });
  }
}
