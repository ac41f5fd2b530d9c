import type { ReactNode } from 'react';

import type { Route } from '../../../contract/records';
import { Row, type MenuItem } from '../../ui';
import { ActiveBadge } from './ActiveBadge';
import { RouteThumbnail } from './RouteThumbnail';
import { useRouteActions } from './useRouteActions';
import { useRouteLinks } from './useRouteLinks';
import { useRouteSize } from './useRouteSize';

type Props = {
  route: Route;
  active: boolean;
  /** Offered where the list shows the library's order. */
  move?: MenuItem;
};

export function RouteRow({ route, active, move }: Props): ReactNode {
  const { toRoute } = useRouteLinks();
  const { activate, edit, rename, reverse, join, exportGpx, remove, sheets } =
    useRouteActions(route);
  const size = useRouteSize(route.waypoints);
  return (
    <>
      <Row
        testID="route-row"
        title={route.name}
        subtitle={size.line}
        leading={<RouteThumbnail waypoints={route.waypoints} />}
        badge={active && <ActiveBadge />}
        menu={[activate, edit, rename, ...(move ? [move] : []), reverse, join, exportGpx, remove]}
        onPress={() => toRoute(route.id)}
      />
      {sheets}
    </>
  );
}
