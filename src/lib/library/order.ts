import { SECOND_MS } from '../measures';
import type { Device } from '../ports';

type Ranked = { id: string; sortIndex: number };

/** Gives ever smaller indexes. They come from the time, so they are comparable between devices. */
export function newestFirst(clock: Device['clock']): () => number {
  let last = 0;
  return () => (last = Math.min(last - 1, -Math.floor(clock.now() / SECOND_MS)));
}

/** Two devices can assign the same index, so ties are broken in the same way on every device. */
export function inOrder<T extends Ranked>(records: readonly T[]): T[] {
  return [...records].sort((a, b) => a.sortIndex - b.sortIndex || (a.id < b.id ? -1 : 1));
}

/**
 * The records to save so that `moved` stands before `beforeId` among its ordered siblings, or last.
 * That is `moved` alone, unless no number is left between its neighbours.
 */
export function placed<T extends Ranked>(
  moved: T,
  siblings: readonly T[],
  beforeId: string | null,
): T[] {
  const others = siblings.filter(({ id }) => id !== moved.id);
  if (others.length === 0) return [moved];
  const place = others.findIndex(({ id }) => id === beforeId);
  if (place < 0) return [{ ...moved, sortIndex: others[others.length - 1].sortIndex + 1 }];
  if (place === 0) return [{ ...moved, sortIndex: others[0].sortIndex - 1 }];

  const [low, high] = [others[place - 1].sortIndex, others[place].sortIndex];
  const sortIndex = (low + high) / 2;
  if (low < sortIndex && sortIndex < high) return [{ ...moved, sortIndex }];

  const shifted = [{ ...moved, sortIndex: low + 1 }];
  for (const next of others.slice(place)) {
    if (next.sortIndex > low + shifted.length) break;
    shifted.push({ ...next, sortIndex: low + shifted.length + 1 });
  }
  return shifted;
}
