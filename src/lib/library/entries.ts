import { z } from 'zod';

import type { Folder, Route } from '../../../contract/records';
import { inOrder } from './order';

/** How this device shows the library. It changes no record. */
export const libraryViewSchema = z.object({
  collapsedIds: z.array(z.string()),
  byName: z.boolean(),
});
export type LibraryView = z.infer<typeof libraryViewSchema>;
export const DEFAULT_LIBRARY_VIEW: LibraryView = { collapsedIds: [], byName: false };

/** No record can have this id. */
const UNFILED_ID = '(unfiled)';

/** A folder's routes, or with no folder, those at the top level. */
export type Shelf = { folder: Folder | null; routes: Route[] };
export type ShownShelf = Shelf & { open: boolean };

/** One row of the list. */
export type Entry = { id: string; folderId: string | null } & (
  ({ kind: 'heading' } & ShownShelf) | { kind: 'route'; route: Route }
);

type Spelling = {
  compare(a: string, b: string): number;
  matches(text: string, query: string): boolean;
};

/** The folders in order and then the top level, which also lists routes whose folder is missing. */
export function shelve(folders: readonly Folder[], routes: readonly Route[]): Shelf[] {
  const filed = new Map<string | null, Shelf>(
    inOrder(folders).map((folder) => [folder.id, { folder, routes: [] }]),
  );
  const unfiled: Shelf = { folder: null, routes: [] };
  for (const route of inOrder(routes)) (filed.get(route.folderId) ?? unfiled).routes.push(route);
  return [...filed.values(), unfiled];
}

function sortedByName(shelves: readonly Shelf[], { compare }: Spelling): Shelf[] {
  return shelves
    .map(({ folder, routes }) => ({
      folder,
      routes: [...routes].sort((a, b) => compare(a.name, b.name)),
    }))
    .sort(({ folder: a }, { folder: b }) => (a && b ? compare(a.name, b.name) : a ? -1 : 1));
}

/** A search looks at a route's name together with its folder's, and opens closed folders. */
export function shownShelves(
  shelves: readonly Shelf[],
  { collapsedIds, byName }: LibraryView,
  query: string,
  spelling: Spelling,
): ShownShelf[] {
  const sorted = byName ? sortedByName(shelves, spelling) : shelves;
  if (query.trim() === '') {
    return sorted.map(({ folder, routes }) => ({
      folder,
      routes,
      open: !folder || !collapsedIds.includes(folder.id),
    }));
  }
  return sorted
    .map(({ folder, routes }) => ({
      folder,
      routes: routes.filter(({ name }) => spelling.matches(`${folder?.name ?? ''} ${name}`, query)),
      open: true,
    }))
    .filter(({ routes }) => routes.length > 0);
}

/** The top level has a heading only where a folder stands above it. */
export function entriesOf(shelves: readonly ShownShelf[]): Entry[] {
  return shelves.flatMap((shelf, index): Entry[] => {
    const folderId = shelf.folder?.id ?? null;
    const rows = (shelf.open ? shelf.routes : []).map((route): Entry => ({
      kind: 'route',
      id: route.id,
      folderId,
      route,
    }));
    if (!shelf.folder && index === 0) return rows;
    return [{ kind: 'heading', id: folderId ?? UNFILED_ID, folderId, ...shelf }, ...rows];
  });
}

export function nameOf(entry: Entry): string {
  return (entry.kind === 'route' ? entry.route : entry.folder)?.name ?? '';
}
