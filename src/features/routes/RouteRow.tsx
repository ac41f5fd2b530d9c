import type { ReactNode } from 'react';

import type { Route } from '../../../contract/records';
import { Row } from '../../ui';
import { ActiveBadge } from './ActiveBadge';
import { useRouteActions } from './useRouteActions';
import { useRouteLinks } from './useRouteLinks';
import { useRouteSize } from './useRouteSize';

type Props = { route: Route; active: boolean };

export function RouteRow({ route, active }: Props): ReactNode {
  const { toRoute } = useRouteLinks();
  const { activate, edit, rename, remove, renameSheet } = useRouteActions(route);
  const size = useRouteSize(route.waypoints);
  return (
    <>
      <Row
        testID="route-row"
        title={route.name}
        subtitle={size.line}
        trailing={active && <ActiveBadge />}
        menu={[activate, edit, rename, remove]}
        onPress={() => toRoute(route.id)}
      />
      {renameSheet}
    </>
  );
}
