import { useEffect, useRef, useState, type ReactNode } from 'react';

import type { Route } from '../../../contract/records';
import { useLayout } from '../../hooks/useLayout';
import type { ChartCamera } from '../../map/camera';
import { MenuButton } from '../../ui';
import { useCommand } from '../desktop/useCommand';
import { useStoreCharts } from '../packs/useStoreCharts';
import { useRuler } from '../ruler/useRuler';
import { LegTable } from './LegTable';
import { PlanningButtons } from './PlanningButtons';
import { PlanningFrame } from './PlanningFrame';
import { RouteChart } from './RouteChart';
import { RouteFigures } from './RouteFigures';
import { useActiveRouteId } from './useActiveRouteId';
import { useMoveWaypoint } from './useMoveWaypoint';
import { useRouteActions } from './useRouteActions';
import { useRouteLinks } from './useRouteLinks';

type Props = { route: Route };

export function RouteInspector({ route }: Props): ReactNode {
  const { name, waypoints } = route;
  const { toLibrary } = useRouteLinks();
  const { activate, edit, rename, reverse, join, exportGpx, remove, sheets } =
    useRouteActions(route);
  const charts = useStoreCharts(route);
  const active = useActiveRouteId() === route.id;
  const { desktop } = useLayout();
  const moveWaypoint = useMoveWaypoint(route);
  const ruler = useRuler();
  const camera = useRef<ChartCamera>(null);
  const [selectedId, select] = useState<string | null>(null);

  // An edit may have taken the route out of view.
  useEffect(() => camera.current?.fit(waypoints), [waypoints]);

  function leaveAndRemove(): void {
    toLibrary();
    remove.onPress();
  }

  useCommand('editRoute', edit.onPress);
  useCommand('renameRoute', rename.onPress);
  useCommand('reverseRoute', reverse.onPress);
  useCommand('joinRoutes', join.onPress);
  useCommand('exportRoute', exportGpx.onPress);
  useCommand('deleteRoute', leaveAndRemove);

  return (
    <PlanningFrame
      title={name}
      onBack={toLibrary}
      actions={
        <MenuButton
          title={name}
          items={[rename, reverse, join, exportGpx, { ...remove, onPress: leaveAndRemove }]}
        />
      }
      footer={<PlanningButtons primary={activate} others={[edit, charts.action]} />}
      chart={
        <RouteChart
          camera={camera}
          ruler={ruler}
          waypoints={waypoints}
          selectedId={selectedId}
          onPress={({ hit }) => select(hit?.id ?? null)}
        />
      }
    >
      <RouteFigures waypoints={waypoints} active={active} />
      {charts.view}
      <LegTable
        waypoints={waypoints}
        selectedId={selectedId}
        onPress={(waypoint) => {
          select(waypoint.id);
          camera.current?.centre(waypoint);
        }}
        // At the helm, a finger that meant to scroll must not change a saved route.
        onMove={desktop ? moveWaypoint : undefined}
      />
      {sheets}
    </PlanningFrame>
  );
}
