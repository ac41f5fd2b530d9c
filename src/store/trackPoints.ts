import { trackPointSchema, type TrackPoint } from '../../contract/records';
import { createTally, type Tally } from '../lib/track/tally';
import type { Disk } from './disk';
import type { StoredFile } from './storedFile';

/** Small enough to read without holding up an alarm. */
const POINTS_PER_PART = 2000;
export const TRACKS_FOLDER = 'tracks';

export type PointWriter = { write(point: TrackPoint): void; partCount(): number };

const partPath = (trackId: string, index: number): string =>
  `${TRACKS_FOLDER}/${trackId}/${index}.jsonl`;

function partFile(disk: Disk, trackId: string, index: number): StoredFile<TrackPoint> {
  return disk.file(partPath(trackId, index), trackPointSchema);
}

export function partAtPath(path: string): { trackId: string; index: number } | null {
  const match = /^tracks\/(.+)\/(\d+)\.jsonl$/.exec(path);
  return match && { trackId: match[1], index: Number(match[2]) };
}

export function hasPart(disk: Disk, trackId: string, index: number): Promise<boolean> {
  return partFile(disk, trackId, index).exists();
}

/** Parts are numbered without gaps. Start-up waits for this, so it strides over them. */
export async function countParts(disk: Disk, trackId: string): Promise<number> {
  let count = 0;
  for (const stride of [64, 8, 1]) {
    while (await hasPart(disk, trackId, count + stride - 1)) count += stride;
  }
  return count;
}

export function readPart(disk: Disk, trackId: string, index: number): Promise<TrackPoint[]> {
  return partFile(disk, trackId, index).read();
}

/** Null if the file may not hold the whole part: it is missing or unreadable, or writes wait. */
export async function readStoredPart(
  disk: Disk,
  trackId: string,
  index: number,
): Promise<TrackPoint[] | null> {
  if (!(await hasPart(disk, trackId, index)) || disk.state.getState().writeFailed) return null;
  const points = await readPart(disk, trackId, index);
  const unread = disk.state
    .getState()
    .troubles.some(
      ({ trouble, path }) => trouble !== 'damaged' && path === partPath(trackId, index),
    );
  return unread && points.length === 0 ? null : points;
}

/** Stores another device's copy of a part, unless as much of it is here already. */
export async function mendPart(
  disk: Disk,
  trackId: string,
  index: number,
  points: readonly TrackPoint[],
): Promise<void> {
  const file = partFile(disk, trackId, index);
  if ((await file.exists()) && (await file.read()).length >= points.length) return;
  file.replace(points);
  await file.flush();
}

export async function readLastPoint(
  disk: Disk,
  trackId: string,
  partCount: number,
): Promise<TrackPoint | null> {
  let last: TrackPoint | undefined;
  for (let part = partCount - 1; part >= 0 && !last; part--) {
    last = (await readPart(disk, trackId, part)).at(-1);
  }
  return last ?? null;
}

export async function visitPoints(
  disk: Disk,
  trackId: string,
  partCount: number,
  visit: (point: TrackPoint) => void,
): Promise<void> {
  for (let part = 0; part < partCount; part++) (await readPart(disk, trackId, part)).forEach(visit);
}

export async function tallyParts(disk: Disk, trackId: string, partCount: number): Promise<Tally> {
  const tally = createTally();
  await visitPoints(disk, trackId, partCount, tally.add);
  return tally;
}

/** From the last to the first, so that what an interruption leaves can still be counted. */
export async function eraseParts(disk: Disk, trackId: string): Promise<void> {
  let left = await countParts(disk, trackId);
  while (left > 0 && (await partFile(disk, trackId, left - 1).erase())) left--;
}

/** Appends to new parts from `firstPart` on, so that nothing older is written to again. */
export function createPointWriter(disk: Disk, trackId: string, firstPart: number): PointWriter {
  let written = 0;
  return {
    write: (point) =>
      partFile(disk, trackId, firstPart + Math.floor(written++ / POINTS_PER_PART)).append(point),
    partCount: () => firstPart + Math.ceil(written / POINTS_PER_PART),
  };
}
