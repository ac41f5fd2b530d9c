import type { Route } from '../../../contract/records';
import { useActiveRouteId } from '../routes/useActiveRouteId';
import { useRoutes } from '../routes/useRoutes';

/** The route that was chosen, or else the active one, or else the newest. */
export function usePlannedRoute(chosenId?: string): Route | undefined {
  const routes = useRoutes();
  const activeId = useActiveRouteId();
  return (
    routes.find(({ id }) => id === chosenId) ??
    routes.find(({ id }) => id === activeId) ??
    routes.at(-1)
  );
}
