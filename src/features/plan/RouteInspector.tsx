import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Route, Waypoint } from '../../../contract/records';
import { useCommand } from '../../hooks/useCommand';
import { useWording } from '../../hooks/useWording';
import type { ChartCamera } from '../../map/camera';
import type { ChartPress } from '../../map/ChartView';
import { IconButton, MenuButton } from '../../ui';
import { useStoreCharts } from '../chart/packs/useStoreCharts';
import { useRuler } from '../chart/ruler/useRuler';
import { PlanningButtons } from '../routes/PlanningButtons';
import { PlanningFrame } from '../routes/PlanningFrame';
import { RouteChart } from '../routes/RouteChart';
import { usePlanningLayout } from '../routes/usePlanningLayout';
import { useRouteActions } from '../routes/useRouteActions';
import { useRouteLinks } from '../routes/useRouteLinks';
import { InspectorTable } from './InspectorTable';
import { ShownPlan } from './ShownPlan';
import { usePlan } from './usePlan';
import { usePlanExport } from './usePlanExport';

type Props = { route: Route };

export function RouteInspector({ route }: Props): ReactNode {
  const { name, waypoints } = route;
  const { t } = useWording();
  const { toLibrary, toPlan } = useRouteLinks();
  const { activate, edit, rename, reverse, join, exportGpx, remove, sheets } =
    useRouteActions(route);
  const charts = useStoreCharts(route);
  const { reckoning, plan } = usePlan(route, null);
  const exportPdf = usePlanExport(name, plan);
  const openPlan = {
    label: t('plan.title'),
    icon: 'timetable',
    onPress: () => toPlan(route.id),
  } as const;
  const wide = usePlanningLayout() === 'wide';
  const ruler = useRuler();
  const camera = useRef<ChartCamera>(null);
  const [selectedId, select] = useState<string | null>(null);

  // An edit may have taken the route out of view. A new departure leaves the chart as it is.
  const path = useMemo(() => waypoints.map(({ lat, lon }) => [lat, lon]).join(), [waypoints]);
  const fit = useLatestCallback(() => camera.current?.fit(waypoints));
  useEffect(() => fit(), [fit, path]);

  const selectHit = useCallback(({ hit }: ChartPress) => select(hit?.id ?? null), []);
  const centre = useCallback((waypoint: Waypoint) => {
    select(waypoint.id);
    camera.current?.centre(waypoint);
  }, []);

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
    <ShownPlan route={route} plan={plan}>
      <PlanningFrame
        title={name}
        onBack={toLibrary}
        actions={
          <>
            {wide && <IconButton {...edit} />}
            <MenuButton
              title={name}
              items={[
                openPlan,
                ...(wide ? [] : [exportPdf]),
                rename,
                reverse,
                join,
                exportGpx,
                { ...remove, onPress: leaveAndRemove },
              ]}
            />
          </>
        }
        footer={
          <PlanningButtons
            primary={activate}
            others={wide ? [charts.action, exportPdf] : [edit, charts.action]}
          />
        }
        chart={
          <RouteChart
            camera={camera}
            ruler={ruler}
            waypoints={waypoints}
            selectedId={selectedId}
            onPress={selectHit}
          />
        }
      >
        <InspectorTable
          id={route.id}
          name={name}
          reckoning={reckoning}
          selectedId={selectedId}
          onPress={centre}
        />
        {charts.sheet}
        {sheets}
      </PlanningFrame>
    </ShownPlan>
  );
}
