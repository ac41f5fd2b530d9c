import { useStore } from 'zustand';

import type { Route } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useActiveRouteId } from '../routes/useActiveRouteId';

/** The route that was chosen, or else the active one, or else the newest. */
export function usePlannedRoute(chosenId?: string): Route | undefined {
  const { items } = useStore(useServices().routes.state);
  const activeId = useActiveRouteId();
  return (
    items.find(({ id }) => id === chosenId) ??
    items.find(({ id }) => id === activeId) ??
    items.at(-1)
  );
}
