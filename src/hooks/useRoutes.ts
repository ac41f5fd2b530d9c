import { useSyncExternalStore } from 'react';

import type { Route } from '../../contract/records';
import { useScreenInView } from './useScreenInView';
import { useServices } from './useServices';

const unsubscribed = () => (): void => {};

/** The saved routes. A screen that lies behind another catches up when it is back in view. */
export function useRoutes(): Route[] {
  const { subscribe, getState } = useServices().routes.state;
  return useSyncExternalStore(useScreenInView() ? subscribe : unsubscribed, getState).items;
}
