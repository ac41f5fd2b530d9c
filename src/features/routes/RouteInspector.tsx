import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Route } from '../../../contract/records';
import { useLayout } from '../../hooks/useLayout';
import { useWording } from '../../hooks/useWording';
import type { ChartCamera } from '../../map/camera';
import { IconButton, MenuButton } from '../../ui';
import { useCommand } from '../desktop/useCommand';
import { useStoreCharts } from '../packs/useStoreCharts';
import { FuelCard } from '../plan/FuelCard';
import { PlanInputs } from '../plan/PlanInputs';
import { PlanNotes } from '../plan/PlanNotes';
import { PlanTable } from '../plan/PlanTable';
import { PlanTotals } from '../plan/PlanTotals';
import { usePlan } from '../plan/usePlan';
import { usePlanExport } from '../plan/usePlanExport';
import { usePlanSheets } from '../plan/usePlanSheets';
import { useRuler } from '../ruler/useRuler';
import { ActiveBadge } from './ActiveBadge';
import { PlanningButtons } from './PlanningButtons';
import { PlanningFrame } from './PlanningFrame';
import { RouteChart } from './RouteChart';
import { useActiveRouteId } from './useActiveRouteId';
import { useMoveWaypoint } from './useMoveWaypoint';
import { usePlanningLayout } from './usePlanningLayout';
import { useRouteActions } from './useRouteActions';
import { useRouteLinks } from './useRouteLinks';

type Props = { route: Route };

export function RouteInspector({ route }: Props): ReactNode {
  const { name, waypoints } = route;
  const { t } = useWording();
  const { toLibrary, toPlan } = useRouteLinks();
  const { activate, edit, rename, reverse, join, exportGpx, remove, sheets } =
    useRouteActions(route);
  const charts = useStoreCharts(route);
  const plan = usePlan(route, null);
  const exportPdf = usePlanExport(name, plan);
  const planSheets = usePlanSheets(route, plan);
  const openPlan = {
    label: t('plan.title'),
    icon: 'timetable',
    onPress: () => toPlan(route.id),
  } as const;
  const active = useActiveRouteId() === route.id;
  const { desktop } = useLayout();
  const wide = usePlanningLayout() === 'wide';
  const moveWaypoint = useMoveWaypoint(route);
  const ruler = useRuler();
  const camera = useRef<ChartCamera>(null);
  const [selectedId, select] = useState<string | null>(null);

  // An edit may have taken the route out of view. A new departure leaves the chart as it is.
  const path = waypoints.map(({ lat, lon }) => [lat, lon]).join();
  const fit = useEffectEvent(() => camera.current?.fit(waypoints));
  useEffect(() => fit(), [path]);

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
    <>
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
            onPress={({ hit }) => select(hit?.id ?? null)}
          />
        }
      >
        <PlanTable
          plan={plan}
          above={
            <>
              {active && (
                <View style={styles.badge}>
                  <ActiveBadge />
                </View>
              )}
              <PlanTotals plan={plan} />
              {charts.view}
              <PlanInputs route={route} plan={plan} onEdit={planSheets.open} />
              <PlanNotes route={route} plan={plan} />
              {(plan.fuel?.lowBy || plan.fuel?.beyondCurve) && <FuelCard fuel={plan.fuel} />}
            </>
          }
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
      {planSheets.view}
    </>
  );
}

const styles = StyleSheet.create({ badge: { flexDirection: 'row' } });
