import { useStore } from 'zustand';

import type { Route } from '../../../contract/records';
import { useRoutes } from '../../hooks/useRoutes';
import { useServices } from '../../hooks/useServices';

/** The route that was chosen, or else the active one, or else the newest. */
export function usePlannedRoute(chosenId?: string): Route | undefined {
  const routes = useRoutes();
  // Includes a finished passage, so that an open plan keeps its route when the boat arrives.
  const activeId = useStore(useServices().helm.state, ({ passage }) => passage?.routeId);
  return (
    routes.find(({ id }) => id === chosenId) ??
    routes.find(({ id }) => id === activeId) ??
    routes.at(-1)
  );
}
