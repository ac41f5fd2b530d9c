import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';

type PulledChange = 'changed' | 'deleted' | null;

/** How another device has changed a route since this view opened. */
export function usePulledChange(routeId: string): PulledChange {
  const { routes } = useServices();
  const [change, setChange] = useState<PulledChange>(null);
  useEffect(
    () =>
      routes.onPull(({ id, deleted }) => {
        if (id === routeId) setChange(deleted ? 'deleted' : 'changed');
      }),
    [routes, routeId],
  );
  return change;
}
