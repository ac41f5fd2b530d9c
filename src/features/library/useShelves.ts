import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { shelve, type Shelf } from '../../lib/library/entries';

export function useShelves(): Shelf[] {
  const services = useServices();
  const folders = useStore(services.folders.state).items;
  const routes = useStore(services.routes.state).items;
  return useMemo(() => shelve(folders, routes), [folders, routes]);
}
