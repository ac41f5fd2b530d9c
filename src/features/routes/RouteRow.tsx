import { useState, type ReactNode } from 'react';

import type { Route } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { Row, type MenuItem } from '../../ui';
import { useRouteExport } from '../gpx/useGpxExports';
import { JoinSheet } from '../library/JoinSheet';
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
  const { t } = useWording();
  const { toRoute } = useRouteLinks();
  const { activate, edit, rename, reverse, remove, renameSheet } = useRouteActions(route);
  const size = useRouteSize(route.waypoints);
  const exportGpx = useRouteExport(route);
  const [joining, setJoining] = useState(false);
  const join: MenuItem = {
    label: t('library.join.with'),
    icon: 'call-merge',
    onPress: () => setJoining(true),
  };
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
      {renameSheet}
      {joining && <JoinSheet route={route} onClose={() => setJoining(false)} />}
    </>
  );
}
