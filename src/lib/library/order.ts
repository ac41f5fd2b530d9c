import { SECOND_MS } from '../measures';
import type { Device } from '../ports';

export type Ranked = { id: string; sortIndex: number };

/** Gives ever smaller indexes. They follow the clock, so that they agree between devices. */
export function newestFirst(clock: Device['clock']): () => number {
  let last = 0;
  return () => (last = Math.min(last - 1, -Math.floor(clock.now() / SECOND_MS)));
}

/** Equal indexes, which two devices can give, are settled the same way on both. */
export function inOrder<T extends Ranked>(records: readonly T[]): T[] {
  return [...records].sort((a, b) => a.sortIndex - b.sortIndex || (a.id < b.id ? -1 : 1));
}

/** The records that need a new index for all to stand as listed. None passes a newer record. */
export function renumbered<T extends Ranked>(listed: readonly T[]): T[] {
  const first = listed.reduce((least, { sortIndex }) => Math.min(least, sortIndex), Infinity);
  return listed.flatMap((record, place) =>
    record.sortIndex === first + place ? [] : [{ ...record, sortIndex: first + place }],
  );
}
