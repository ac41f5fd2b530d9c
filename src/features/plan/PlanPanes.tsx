import { memo, type ComponentProps, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useWording } from '../../hooks/useWording';
import type { Reckoning } from '../../lib/plan/reckoning';
import { space } from '../../theme';
import { Button, Card, Note, Screen, SwitchRow } from '../../ui';
import { useRouteLinks } from '../routes/useRouteLinks';
import { FuelCard } from './FuelCard';
import { PlanInputs } from './PlanInputs';
import { PlanNotes } from './PlanNotes';
import { PlanTable } from './PlanTable';
import { PlanTotals } from './PlanTotals';
import { RouteChoice } from './RouteChoice';
import { useShownPlan } from './ShownPlan';
import { usePlanExport } from './usePlanExport';

function ExportButton(): ReactNode {
  const { route, plan } = useShownPlan();
  return <Button testID="plan-export" {...usePlanExport(route.name, plan)} />;
}

type Props = ComponentProps<typeof RouteChoice> & {
  id: string;
  reckoning: Reckoning;
  live: boolean;
  /** Null unless the boat follows this route. */
  onLive: ((live: boolean) => void) | null;
  onBack: () => void;
};

/** The plan's screen. None of its props changes with the departure. */
export const PlanPanes = memo(function PlanPanes({
  id,
  reckoning,
  live,
  onLive,
  onBack,
  ...choice
}: Props): ReactNode {
  const { t } = useWording();
  const { split } = useLayout();
  const { toRoute } = useRouteLinks();

  const choices = (
    <>
      <Card list>
        <RouteChoice {...choice} />
        {onLive && (
          <SwitchRow
            title={t('plan.live.title')}
            subtitle={t('plan.live.about')}
            value={live}
            onChange={onLive}
          />
        )}
      </Card>
      {live && !reckoning.boat && <Note tone="warning" text={t('plan.live.noFix')} />}
      <PlanInputs />
      <PlanNotes />
    </>
  );
  const fuel = reckoning.fuel && <FuelCard fuel={reckoning.fuel} />;

  return (
    <Screen
      title={t('plan.title')}
      onBack={onBack}
      scroll={false}
      wide={split}
      footer={<ExportButton />}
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
            reckoning={reckoning}
            wind={split ? 'beside' : 'below'}
            onPress={() => toRoute(id)}
            above={
              <>
                {!split && choices}
                <PlanTotals reckoning={reckoning} />
              </>
            }
            below={!split && fuel}
          />
        </View>
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.lg, marginBottom: -space.lg },
  side: { flex: 3 },
  table: { flex: 5 },
  stack: { gap: space.md, paddingBottom: space.md },
});
