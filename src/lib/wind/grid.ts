import { z } from 'zod';

import type { LatLon } from '../../../contract/records';
import type { Bbox, WindGrid } from '../../../contract/wind';
import { wrap360 } from '../geo/angles';
import { DAY_MS, KNOTS_PER_MPS, RADIANS_PER_DEGREE } from '../measures';
import type { Wind } from './wind';

export const UNITS_PER_MPS = 10;
export const NO_VALUE = -32768;
/** Nothing can be said of the wind between two times that lie farther apart. */
const MAX_GAP_MS = DAY_MS;
/** Beside a hole in the data, such as masked land, the known points must carry this much weight. */
const MIN_KNOWN_SHARE = 0.5;
/** A position on the grid's edge may miss it by a rounding error. */
const EDGE_DEG = 1e-6;

const boxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

/** All that is known of a grid without reading its values. Times are UTC milliseconds. */
export const gridHeadSchema = z.object({
  id: z.string(),
  origin: z.discriminatedUnion('kind', [
    z.object({ kind: z.enum(['forecast', 'simulated']), asked: boxSchema }),
    z.object({ kind: z.literal('import'), fileName: z.string() }),
  ]),
  runMs: z.number(),
  storedMs: z.number(),
  bbox: boxSchema,
  columns: z.int().min(1),
  rows: z.int().min(1),
  timesMs: z.array(z.number()).min(1),
});
export type GridHead = z.infer<typeof gridHeadSchema>;

/** `values` holds u and v in turn, by time, row and column. */
export type Grid = GridHead & { values: Int16Array };

export function headOf(
  { runAt, bbox, columns, rows, times }: WindGrid,
  own: Pick<GridHead, 'id' | 'origin' | 'storedMs'>,
): GridHead {
  return { ...own, runMs: Date.parse(runAt), bbox, columns, rows, timesMs: times.map(Date.parse) };
}

export const endMs = ({ timesMs }: GridHead): number => timesMs[timesMs.length - 1];

/** Whether one more column would be the first again. */
function closesCircle({ bbox: [west, , east], columns }: GridHead): boolean {
  const stepDeg = (east - west) / (columns - 1);
  return Math.abs(stepDeg * columns - 360) < stepDeg / 2;
}

export function coverOf(head: GridHead): Bbox {
  const [west, south, , north] = head.bbox;
  return closesCircle(head) ? [west, south, west + 360, north] : head.bbox;
}

/** Whether two hold the same wind, whatever their files were called. */
export function isSameWind(a: Grid, b: Grid): boolean {
  const shape = ({ runMs, bbox, columns, rows, timesMs }: GridHead): string =>
    [runMs, bbox, columns, rows, timesMs].join();
  return shape(a) === shape(b) && a.values.every((value, index) => value === b.values[index]);
}

type Weighted = [index: number, weight: number][];

function around(place: number): Weighted {
  const before = Math.floor(place);
  const pair: Weighted = [
    [before, 1 - (place - before)],
    [before + 1, place - before],
  ];
  return pair.filter(([, weight]) => weight > 0);
}

function alongAxis(offsetDeg: number, spanDeg: number, gaps: number): Weighted {
  if (offsetDeg < -EDGE_DEG || offsetDeg > spanDeg + EDGE_DEG) return [];
  return around(offsetDeg <= 0 ? 0 : Math.min(1, offsetDeg / spanDeg) * gaps);
}

function inTime(timesMs: number[], utcMs: number): Weighted {
  const next = timesMs.findIndex((ms) => ms >= utcMs);
  if (timesMs[next] === utcMs) return around(next);
  if (next < 1) return [];
  const gapMs = timesMs[next] - timesMs[next - 1];
  return gapMs > MAX_GAP_MS ? [] : around(next - (timesMs[next] - utcMs) / gapMs);
}

export const coversTime = ({ timesMs }: GridHead, utcMs: number): boolean =>
  inTime(timesMs, utcMs).length > 0;

/**
 * Linear in space and time, and null outside the data. The speed is averaged apart from the
 * direction, or a gale that veers between two steps would read as a lull.
 */
export function windAt(grid: Grid, { lat, lon }: LatLon, utcMs: number): Wind | null {
  const { columns, rows, values } = grid;
  const [west, south, east, north] = coverOf(grid);
  const eastwardDeg = wrap360(lon - west + EDGE_DEG) - EDGE_DEG;
  const across = alongAxis(eastwardDeg, east - west, closesCircle(grid) ? columns : columns - 1);
  const up = alongAxis(lat - south, north - south, rows - 1);
  const steps = inTime(grid.timesMs, utcMs);
  if (steps.length === 0) return null;

  const mean = { u: 0, v: 0, speed: 0 };
  for (const [step, stepWeight] of steps) {
    const sum = { u: 0, v: 0, speed: 0, weight: 0 };
    for (const [row, rowWeight] of up) {
      for (const [column, columnWeight] of across) {
        const index = 2 * ((step * rows + row) * columns + (column % columns));
        const [u, v, weight] = [values[index], values[index + 1], rowWeight * columnWeight];
        if (u === NO_VALUE || v === NO_VALUE) continue;
        sum.u += u * weight;
        sum.v += v * weight;
        sum.speed += Math.hypot(u, v) * weight;
        sum.weight += weight;
      }
    }
    if (sum.weight < MIN_KNOWN_SHARE) return null;
    mean.u += (sum.u / sum.weight) * stepWeight;
    mean.v += (sum.v / sum.weight) * stepWeight;
    mean.speed += (sum.speed / sum.weight) * stepWeight;
  }
  const calm = mean.u === 0 && mean.v === 0;
  return {
    speedKn: (mean.speed / UNITS_PER_MPS) * KNOTS_PER_MPS,
    fromDeg: calm ? null : wrap360(Math.atan2(-mean.u, -mean.v) / RADIANS_PER_DEGREE),
  };
}
