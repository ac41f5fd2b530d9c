import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { Route, Waypoint } from '../../../contract/records';
import { useCommand } from '../../hooks/useCommand';
import { useLayout } from '../../hooks/useLayout';
import { useWording } from '../../hooks/useWording';
import type { ChartCamera } from '../../map/camera';
import type { ChartPress } from '../../map/ChartView';
import { IconButton, MenuButton } from '../../ui';
import { PackNote } from '../chart/packs/PackNote';
import { useStoreCharts } from '../chart/packs/useStoreCharts';
import { useRuler } from '../chart/ruler/useRuler';
import { ActiveBadge } from '../routes/ActiveBadge';
import { PlanningButtons } from '../routes/PlanningButtons';
import { PlanningFrame } from '../routes/PlanningFrame';
import { RouteChart } from '../routes/RouteChart';
import { useActiveRouteId } from '../routes/useActiveRouteId';
import { useMoveWaypoint } from '../routes/useMoveWaypoint';
import { usePlanningLayout } from '../routes/usePlanningLayout';
import { useRouteActions } from '../routes/useRouteActions';
import { useRouteLinks } from '../routes/useRouteLinks';
import { FuelCard } from './FuelCard';
import { PlanInputs } from './PlanInputs';
import { PlanNotes } from './PlanNotes';
import { PlanTable } from './PlanTable';
import { PlanTotals } from './PlanTotals';
import { usePlan } from './usePlan';
import { usePlanExport } from './usePlanExport';
import { usePlanSheets } from './usePlanSheets';

type Props = { route: Route };

export function RouteInspector({ route }: Props): ReactNode {
  const { name, waypoints } = route;
  const { t } = useWording();
  const { toLibrary, toPlan } = useRouteLinks();
  const { activate, edit, rename, reverse, join, exportGpx, remove, sheets } =
    useRouteActions(route);
  const charts = useStoreCharts(route);
  const plan = usePlan(route, null);
  const { fuel } = plan;
  const planSheets = usePlanSheets(route, plan);
  const active = useActiveRouteId() === route.id;
  const moveWaypoint = useMoveWaypoint(route.id);
  const { desktop } = useLayout();
  const exportPdf = usePlanExport(name, plan);
  const openPlan = {
    label: t('plan.title'),
    icon: 'timetable',
    onPress: () => toPlan(route.id),
  } as const;
  // The plan is one tap away in each layout. A low window has no room beside the title.
  const { inTitle, inFooter, inMenu } = {
    wide: { inTitle: [openPlan, edit], inFooter: [charts.action, exportPdf], inMenu: [] },
    stacked: { inTitle: [openPlan], inFooter: [edit, charts.action], inMenu: [exportPdf] },
    low: { inTitle: [], inFooter: [edit, openPlan], inMenu: [charts.action, exportPdf] },
  }[usePlanningLayout()];
  const ruler = useRuler();
  const camera = useRef<ChartCamera>(null);
  const [selectedId, select] = useState<string | null>(null);

  // Fits the chart again when a waypoint has moved, but not after other changes to the route.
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
    <PlanningFrame
      title={name}
      onBack={toLibrary}
      actions={
        <>
          {inTitle.map((action) => (
            <IconButton key={action.label} {...action} />
          ))}
          <MenuButton
            title={name}
            items={[
              ...inMenu,
              rename,
              reverse,
              join,
              exportGpx,
              { ...remove, onPress: leaveAndRemove },
            ]}
          />
        </>
      }
      footer={<PlanningButtons primary={activate} others={inFooter} />}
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
      <PlanTable
        plan={plan}
        selectedId={selectedId}
        onPress={centre}
        // Only on a desktop: on a touch screen, an attempt to scroll could reorder a saved route.
        onMove={desktop ? moveWaypoint : undefined}
        above={
          <>
            {active && (
              <View style={styles.badge}>
                <ActiveBadge />
              </View>
            )}
            <PlanTotals legs={plan} />
            <PackNote route={route} />
            <PlanInputs route={route} plan={plan} onEdit={planSheets.open} />
            <PlanNotes route={route} plan={plan} />
            {(fuel?.lowBy || fuel?.beyondCurve) && <FuelCard fuel={fuel} />}
          </>
        }
      />
      {planSheets.view}
      {charts.sheet}
      {sheets}
    </PlanningFrame>
  );
}

const styles = StyleSheet.create({ badge: { flexDirection: 'row' } });
