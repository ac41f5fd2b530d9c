import type { Entry } from './entries';

/** In a folder or at the top level, and before a sibling or last. */
export type ListSlot = { folderId: string | null; beforeId: string | null };

type DropMark = 'above' | 'below' | 'into';

/** Where a dragged row would land, and the row that shows it. */
export type Drop = { place: ListSlot; markedId: string; mark: DropMark };

/** A row, and how far down it the pointer is. That is outside 0 to 1 beyond the list's ends. */
export type Spot = { index: number; share: number };

/** Counts from the top of the dragged row, since rows far from it may never have been laid out. */
export function spotAt(heightsPx: readonly number[], fromIndex: number, offsetPx: number): Spot {
  let [index, restPx] = [fromIndex, offsetPx];
  while (restPx < 0 && index > 0) restPx += heightsPx[--index];
  while (restPx >= heightsPx[index] && index < heightsPx.length - 1) restPx -= heightsPx[index++];
  return { index, share: restPx / heightsPx[index] };
}

function routeIdAt(entries: readonly Entry[], index: number): string | null {
  return entries[index]?.kind === 'route' ? entries[index].id : null;
}

function nextHeading(entries: readonly Entry[], index: number): Entry | undefined {
  return entries.slice(index + 1).find(({ kind }) => kind === 'heading');
}

/** A row's present slot. */
export function slotOf(entries: readonly Entry[], index: number): ListSlot {
  const { kind, folderId } = entries[index];
  return kind === 'route'
    ? { folderId, beforeId: routeIdAt(entries, index + 1) }
    : { folderId: null, beforeId: nextHeading(entries, index)?.folderId ?? null };
}

function routeDrop(entries: readonly Entry[], { index, share }: Spot): Drop {
  const { kind, id, folderId } = entries[index];
  const mark = kind === 'heading' ? 'into' : share < 0.5 ? 'above' : 'below';
  const beforeId = mark === 'above' ? id : routeIdAt(entries, index + 1);
  return { place: { folderId, beforeId }, markedId: id, mark };
}

/** Folders do not nest, so one always lands above a heading. The last heading is the top level's. */
function folderDrop(entries: readonly Entry[], { index, share }: Spot): Drop {
  const headings = entries.filter(({ kind }) => kind === 'heading');
  const heading =
    entries[index].kind === 'heading' && share < 0.5
      ? entries[index]
      : (nextHeading(entries, index) ?? headings[headings.length - 1]);
  return {
    place: { folderId: null, beforeId: heading.folderId },
    markedId: heading.id,
    mark: 'above',
  };
}

/** Null where letting go would change nothing. */
export function dropAt(entries: readonly Entry[], fromIndex: number, spot: Spot): Drop | null {
  const { kind, id } = entries[fromIndex];
  const drop = kind === 'route' ? routeDrop(entries, spot) : folderDrop(entries, spot);
  const { folderId, beforeId } = drop.place;
  const now = slotOf(entries, fromIndex);
  return folderId === now.folderId && (beforeId === id || beforeId === now.beforeId) ? null : drop;
}
