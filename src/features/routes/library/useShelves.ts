import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRoutes } from '../../../hooks/useRoutes';
import { useServices } from '../../../hooks/useServices';
import { shelve, type Shelf } from '../../../lib/library/entries';

export function useShelves(): Shelf[] {
  const folders = useStore(useServices().folders.state).items;
  const routes = useRoutes();
  return useMemo(() => shelve(folders, routes), [folders, routes]);
}
