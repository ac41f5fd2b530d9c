import { createContext, useContext } from 'react';
import type { ViewToken } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { Waypoint } from '../../../contract/records';

type InView = {
  /** Of the waypoints whose rows a list shows just now. */
  ids: StoreApi<string[]>;
  /** For the list, which refuses a callback that changes. */
  report(info: { viewableItems: ViewToken[] }): void;
};

export function createRowsInView(): InView {
  const ids = createStore<string[]>(() => []);
  return {
    ids,
    report({ viewableItems }) {
      const keys = viewableItems.map(({ key }) => key);
      ids.setState(keys, true);
    },
  };
}

export const RowsInView = createContext(createRowsInView());

export function useRowInView({ id }: Waypoint): boolean {
  return useStore(useContext(RowsInView).ids, (ids) => ids.includes(id));
}
