import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RoutePlan } from '../../features/plan/RoutePlan';
import { usePlannedRoute } from '../../features/plan/usePlannedRoute';
import { useRouteLinks } from '../../features/routes/useRouteLinks';
import { useWording } from '../../hooks/useWording';
import { EmptyState, Screen } from '../../ui';

type Props = StaticScreenProps<{ id?: string } | undefined>;

export function PlanScreen({ route: { params } }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const { toNewRoute } = useRouteLinks();
  const route = usePlannedRoute(params?.id);

  return route ? (
    <RoutePlan
      key={route.id}
      route={route}
      onChoose={({ id }) => navigation.dispatch(CommonActions.setParams({ id }))}
      onBack={navigation.goBack}
    />
  ) : (
    <Screen title={t('plan.title')} onBack={navigation.goBack}>
      <EmptyState
        icon="timetable"
        title={t('routes.empty.title')}
        text={t('plan.needsRoute')}
        action={{ label: t('routes.new'), icon: 'plus', onPress: toNewRoute }}
      />
    </Screen>
  );
}
