import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Route } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useActiveRouteId } from '../routes/useActiveRouteId';
import { PlanPanes } from './PlanPanes';
import { ShownPlan } from './ShownPlan';
import { usePlan } from './usePlan';

type Props = { route: Route; onChoose: (route: Route) => void; onBack: () => void };

export function RoutePlan({ route, ...links }: Props): ReactNode {
  const active = useActiveRouteId() === route.id;
  const [wantsLive, setWantsLive] = useState(false);
  const live = active && wantsLive;
  const start = useStore(useServices().progress, (state) => (live ? state.start : null));
  const { reckoning, plan } = usePlan(route, start);

  return (
    <ShownPlan route={route} plan={plan}>
      <PlanPanes
        {...links}
        id={route.id}
        name={route.name}
        waypoints={route.waypoints}
        reckoning={reckoning}
        live={live}
        onLive={active ? setWantsLive : null}
      />
    </ShownPlan>
  );
}
