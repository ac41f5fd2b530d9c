import type { LatLon } from '../../../contract/records';
import type { Bbox } from '../../../contract/wind';
import { DAY_MS } from '../measures';
import { onDiagonal, overlaps } from './area';
import { coverOf, coversTime, endMs, NO_VALUE, windAt, type Grid, type GridHead } from './grid';
import type { Wind } from './wind';

/** The skipper picked that model, so it leads until the server's run is this much newer. */
const IMPORT_LEAD_MS = DAY_MS;

/** A time that can be shown, and the grid that is used for it. */
export type Moment = { utcMs: number; grid: Grid };
export type WindReading = Moment & Wind;

/** Real wind before simulated, then the newest model run, then the latest download. */
export function bestFirst(a: GridHead, b: GridHead): number {
  const real = ({ origin }: GridHead): number => Number(origin.kind !== 'simulated');
  const rankMs = ({ origin, runMs }: GridHead): number =>
    runMs + (origin.kind === 'import' ? IMPORT_LEAD_MS : 0);
  return real(b) - real(a) || rankMs(b) - rankMs(a) || b.storedMs - a.storedMs;
}

/** From the first of the grids that has a value there and then. */
export function readWind(grids: readonly Grid[], at: LatLon, utcMs: number): WindReading | null {
  for (const grid of grids) {
    const wind = windAt(grid, at, utcMs);
    if (wind) return { ...wind, utcMs, grid };
  }
  return null;
}

/** The present, and each later time that is a step of the grid used for it. */
function fromNowOn<T extends Moment>(
  grids: readonly Grid[],
  nowMs: number,
  read: (utcMs: number) => T | null,
): T[] {
  const later = new Set(grids.flatMap(({ timesMs }) => timesMs.filter((ms) => ms > nowMs)));
  return [nowMs, ...[...later].sort((a, b) => a - b)].flatMap((utcMs) => {
    const found = read(utcMs);
    return found && (utcMs === nowMs || found.grid.timesMs.includes(utcMs)) ? [found] : [];
  });
}

/** Where a grid that is shown alone begins: one that has run out is shown whole. */
export const startMs = (grid: GridHead, nowMs: number): number =>
  endMs(grid) < nowMs ? grid.timesMs[0] : nowMs;

export function outlookAt(grids: readonly Grid[], at: LatLon, fromMs: number): WindReading[] {
  return fromNowOn(grids, fromMs, (utcMs) => readWind(grids, at, utcMs));
}

/** The times that can be shown for an area, each with the best grid that reaches into it. */
export function outlookOver(grids: readonly Grid[], area: Bbox, fromMs: number): Moment[] {
  const near = grids.filter((grid) => overlaps(coverOf(grid), area));
  return fromNowOn(near, fromMs, (utcMs) => {
    const grid = near.find((each) => coversTime(each, utcMs));
    return grid ? { utcMs, grid } : null;
  });
}

/** In runs of 24 hours from the first. */
export function inDays(readings: readonly WindReading[]): WindReading[][] {
  const days = new Map<number, WindReading[]>();
  for (const reading of readings) {
    const day = Math.floor((reading.utcMs - readings[0].utcMs) / DAY_MS);
    days.set(day, [...(days.get(day) ?? []), reading]);
  }
  return [...days.values()];
}

/** The middle of a grid or, where that is masked, its first point with a value. */
export function placeWithWind(grid: Grid): LatLon {
  const { bbox, columns, rows, values, timesMs } = grid;
  const middle = onDiagonal(bbox, 0.5);
  const first = values.findIndex((value) => value !== NO_VALUE);
  if (first < 0 || windAt(grid, middle, timesMs[0])) return middle;
  const point = Math.floor(first / 2) % (columns * rows);
  return {
    lat: onDiagonal(bbox, Math.floor(point / columns) / (rows - 1 || 1)).lat,
    lon: onDiagonal(bbox, (point % columns) / (columns - 1 || 1)).lon,
  };
}
