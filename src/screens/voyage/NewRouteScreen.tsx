import type { ReactNode } from 'react';

import { RouteEditor } from '../../features/routes/RouteEditor';
import { useFreeRouteName } from '../../features/routes/useFreeRouteName';
import { useRouteLinks } from '../../features/routes/useRouteLinks';

export function NewRouteScreen(): ReactNode {
  const name = useFreeRouteName();
  const { toLibrary } = useRouteLinks();
  return <RouteEditor route={{ name, waypoints: [] }} onLeave={toLibrary} />;
}
