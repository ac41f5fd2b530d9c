import { useSyncExternalStore } from 'react';

import type { Route } from '../../contract/records';
import { useScreenInView } from './useScreenInView';
import { useServices } from './useServices';

const unsubscribed = () => (): void => {};

/** The saved routes. A hidden screen does not subscribe, so that a save renders only the shown one. */
export function useRoutes(): Route[] {
  const { subscribe, getState } = useServices().routes.state;
  return useSyncExternalStore(useScreenInView() ? subscribe : unsubscribed, getState).items;
}
