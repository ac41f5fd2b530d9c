import { z } from 'zod';

import type { WindGrid } from '../../contract/wind';
import { NO_VALUE, UNITS_PER_MPS, type Grid, type GridHead } from '../lib/wind/grid';
import type { Disk } from './disk';
import type { StoredFile } from './storedFile';

/** Small enough to read or write without holding up an alarm. */
const VALUES_PER_PART = 20_000;
/** Some files mark a missing value with a figure such as 9999. */
const MAX_MPS = 200;

const partSchema = z.array(z.number()).max(VALUES_PER_PART);

const valueCount = ({ columns, rows, timesMs }: GridHead): number =>
  2 * columns * rows * timesMs.length;

function partFile(disk: Disk, id: string, part: number): StoredFile<number[]> {
  return disk.file(`wind/${id}-${part}.jsonl`, partSchema);
}

export const partCount = (head: GridHead): number => Math.ceil(valueCount(head) / VALUES_PER_PART);

export function blankGrid(head: GridHead): Grid {
  return { ...head, values: new Int16Array(valueCount(head)).fill(NO_VALUE) };
}

function partOf({ values }: Grid, part: number): Int16Array {
  return values.subarray(part * VALUES_PER_PART, (part + 1) * VALUES_PER_PART);
}

/** Fills one part of the grid from its file. A lost part stays without values. */
export async function readPart(disk: Disk, grid: Grid, part: number): Promise<void> {
  const [saved] = await partFile(disk, grid.id, part).read();
  const values = partOf(grid, part);
  if (saved?.length === values.length) values.set(saved);
}

/** Fills one part of the grid from the server's answer, and saves it. */
export function writePart(disk: Disk, grid: Grid, part: number, { u, v }: WindGrid): void {
  const points = grid.columns * grid.rows;
  const values = partOf(grid, part);
  for (let index = 0; index < values.length; index++) {
    const pair = Math.floor((part * VALUES_PER_PART + index) / 2);
    const mps = (index % 2 === 0 ? u : v)[Math.floor(pair / points)][pair % points];
    if (mps !== null && Math.abs(mps) <= MAX_MPS) values[index] = Math.round(mps * UNITS_PER_MPS);
  }
  partFile(disk, grid.id, part).replace([Array.from(values)]);
}

/** Resolves to whether all are gone. */
export async function eraseParts(disk: Disk, head: GridHead): Promise<boolean> {
  let left = partCount(head);
  while (left > 0 && (await partFile(disk, head.id, left - 1).erase())) left--;
  return left === 0;
}
