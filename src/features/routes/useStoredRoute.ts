import { useStore } from 'zustand';

import type { Route } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';

export function useStoredRoute(id: string): Route | undefined {
  const { routes } = useServices();
  return useStore(routes.state, () => routes.get(id));
}
