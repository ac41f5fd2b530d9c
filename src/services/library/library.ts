import type { Route } from '../../../contract/records';
import type { ListSlot } from '../../lib/library/drop';
import { shelve, type LibraryView } from '../../lib/library/entries';
import { inOrder, placed } from '../../lib/library/order';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';

export type Library = {
  view: Readable<LibraryView>;
  setOpen(folderId: string, open: boolean): void;
  setByName(byName: boolean): void;
  /** Moves a route, or a folder among the folders. */
  move(id: string, to: ListSlot): void;
  /** Saves a route that was made from `original`, just above it. */
  addBeside(original: Route, made: Pick<Route, 'name' | 'waypoints'>): Route;
};

export function createLibrary({ device, stores }: Base): Library {
  const { routes, folders, libraryView } = stores;

  function putRoute(route: Route, to: ListSlot): Route {
    const folderId = (to.folderId && folders.get(to.folderId)?.id) ?? null;
    const siblings = shelve(folders.state.getState().items, routes.state.getState().items)
      .filter(({ folder }) => (folder?.id ?? null) === folderId)
      .flatMap((shelf) => shelf.routes);
    return routes.saveAll(placed({ ...route, folderId }, siblings, to.beforeId))[0];
  }

  return {
    view: libraryView.state,
    setOpen(folderId, open) {
      const others = libraryView.state.getState().collapsedIds.filter((id) => id !== folderId);
      libraryView.update({ collapsedIds: open ? others : [...others, folderId] });
    },
    setByName: (byName) => libraryView.update({ byName }),
    move(id, to) {
      const [route, folder] = [routes.get(id), folders.get(id)];
      if (route) putRoute(route, to);
      if (folder)
        folders.saveAll(placed(folder, inOrder(folders.state.getState().items), to.beforeId));
    },
    addBeside(original, made) {
      // Two routes may hold waypoints with the same id, which one route must not.
      const waypoints = made.waypoints.map((waypoint) => ({ ...waypoint, id: device.newId() }));
      return putRoute(
        // The original's departure was chosen for its own start and gates.
        { ...original, id: device.newId(), name: made.name, waypoints, departureAt: undefined },
        { folderId: original.folderId, beforeId: original.id },
      );
    },
  };
}
