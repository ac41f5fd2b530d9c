import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';

import type { Route } from '../../../contract/records';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { space } from '../../theme';
import { Button, Card, Note, Screen, SwitchRow } from '../../ui';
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

type Props = { route: Route; onChoose: (route: Route) => void; onBack: () => void };

export function RoutePlan({ route, onChoose, onBack }: Props): ReactNode {
  const { t } = useWording();
  const { split } = useLayout();
  const { toRoute } = useRouteLinks();
  const active = useActiveRouteId() === route.id;
  const [wantsLive, setWantsLive] = useState(false);
  const live = active && wantsLive;
  const start = useStore(useServices().progress, (state) => (live ? state.start : null));
  const plan = usePlan(route, start);
  const exportPdf = usePlanExport(route.name, plan);
  const openRoute = useLatestCallback(() => toRoute(route.id));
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
            onChange={setWantsLive}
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
            onPress={openRoute}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.lg, marginBottom: -space.lg },
  side: { flex: 3 },
  table: { flex: 5 },
  stack: { gap: space.md, paddingBottom: space.md },
});
