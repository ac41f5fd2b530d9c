import type { ReactNode } from 'react';

import type { Route } from '../../../../contract/records';
import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import { momentText } from '../../../presenters/planText';
import { Note } from '../../../ui';
import { PlanTotals } from '../../plan/PlanTotals';
import { usePlannedRoute } from '../../plan/usePlannedRoute';
import { usePlanLegs } from '../../plan/usePlanLegs';
import { useRouteLinks } from '../../routes/useRouteLinks';
import type { HubEntry } from './Hub';
import { HubRow } from './HubRow';

function PlanLink(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { toPlan } = useRouteLinks();
  const route = usePlannedRoute();
  return (
    <HubRow
      icon="timetable"
      title={t('plan.title')}
      subtitle={
        route?.departureAt
          ? joined(route.name, momentText(Date.parse(route.departureAt), wording))
          : t('plan.summary')
      }
      onPress={() => toPlan()}
    />
  );
}

function RouteTotals({ route }: { route: Route }): ReactNode {
  return <PlanTotals legs={usePlanLegs(route, null)} />;
}

function PlanGlimpse(): ReactNode {
  const { t } = useWording();
  const route = usePlannedRoute();
  return route ? <RouteTotals route={route} /> : <Note text={t('plan.needsRoute')} />;
}

export const PLAN_ENTRY: HubEntry = { Link: PlanLink, Glimpse: PlanGlimpse };
