import { trackPointSchema, type TrackPoint } from '../../contract/records';
import type { Disk } from './disk';
import type { StoredFile } from './storedFile';

/** Small enough to read without holding up an alarm. */
const POINTS_PER_PART = 2000;

function partFile(disk: Disk, trackId: string, index: number): StoredFile<TrackPoint> {
  return disk.file(`tracks/${trackId}/${index}.jsonl`, trackPointSchema);
}

export async function countParts(disk: Disk, trackId: string): Promise<number> {
  let count = 0;
  while (await partFile(disk, trackId, count).exists()) count++;
  return count;
}

export function readPart(disk: Disk, trackId: string, index: number): Promise<TrackPoint[]> {
  return partFile(disk, trackId, index).read();
}

/** Appends to new parts from `firstPart` on, so that nothing older has to be read first. */
export function createPointWriter(
  disk: Disk,
  trackId: string,
  firstPart: number,
): (point: TrackPoint) => void {
  let written = 0;
  return (point) =>
    partFile(disk, trackId, firstPart + Math.floor(written++ / POINTS_PER_PART)).append(point);
}
