import type { Route } from '../../contract/records';
import { useRoutes } from './useRoutes';

export function useStoredRoute(id: string): Route | undefined {
  return useRoutes().find((route) => route.id === id);
}
