import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Route } from '../../../contract/records';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { space } from '../../theme';
import { Button, Card, IconButton, Note, Screen, SwitchRow } from '../../ui';
import { useActiveRouteId } from '../routes/useActiveRouteId';
import { useRouteLinks } from '../routes/useRouteLinks';
import { FuelCard } from './FuelCard';
import { PlanInputs } from './PlanInputs';
import { PlanNotes } from './PlanNotes';
import { PlanTable } from './PlanTable';
import { PlanTotals } from './PlanTotals';
import { RouteChoice } from './RouteChoice';
import { usePlan } from './usePlan';
import { usePlanExport } from './usePlanExport';
import { usePlanSheets } from './usePlanSheets';
import { useWaypointSheet } from './useWaypointSheet';

type Props = { route: Route; onChoose: (route: Route) => void; onBack: () => void };

export function RoutePlan({ route, onChoose, onBack }: Props): ReactNode {
  const { t } = useWording();
  const { split } = useLayout();
  const { toRoute } = useRouteLinks();
  const active = useActiveRouteId() === route.id;
  const { settings, progress } = useServices();
  const live = useStore(settings.state, ({ livePlan }) => livePlan) && active;
  const start = useStore(progress, (state) => (live ? state.start : null));
  const plan = usePlan(route, start);
  const exportPdf = usePlanExport(route.name, plan);
  const waypointSheet = useWaypointSheet(route);
  const planSheets = usePlanSheets(route, plan);

  const choices = (
    <>
      <Card list>
        <RouteChoice route={route} onChoose={onChoose} />
        {active && (
          <SwitchRow
            title={t('plan.live.title')}
            subtitle={t('plan.live.about')}
            value={live}
            onChange={(livePlan) => settings.update({ livePlan })}
          />
        )}
      </Card>
      {live && !start && <Note tone="warning" text={t('plan.live.noFix')} />}
      <PlanInputs route={route} plan={plan} onEdit={planSheets.open} />
      <PlanNotes route={route} plan={plan} />
    </>
  );
  const fuel = plan.fuel && <FuelCard fuel={plan.fuel} />;

  return (
    <Screen
      title={t('plan.title')}
      onBack={onBack}
      actions={
        <IconButton
          icon="map-outline"
          label={t('plan.showRoute')}
          onPress={() => toRoute(route.id)}
        />
      }
      scroll={false}
      wide={split}
      footer={<Button testID="plan-export" {...exportPdf} />}
    >
      <View style={styles.panes}>
        {split && (
          <View style={styles.side}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.stack}>
              {choices}
              {fuel}
            </ScrollView>
          </View>
        )}
        <View style={styles.table}>
          <PlanTable
            plan={plan}
            wind={split ? 'beside' : 'below'}
            onPress={waypointSheet.open}
            above={
              <>
                {!split && choices}
                <PlanTotals legs={plan} />
              </>
            }
            below={!split && fuel}
          />
        </View>
      </View>
      {planSheets.view}
      {waypointSheet.view}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.lg, marginBottom: -space.lg },
  side: { flex: 3 },
  table: { flex: 5 },
  stack: { gap: space.md, paddingBottom: space.md },
});
