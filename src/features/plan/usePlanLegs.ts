import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Route } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { computeLegs, type PlanLegs } from '../../lib/plan/legs';
import type { LiveStart } from '../../services/steering/progress';
import { useRoundedTank } from './useRoundedTank';

/** For a vessel whose cruising speed is not known. */
const DEFAULT_SPEED_KN = 5;

/** A route's legs, duration and fuel, or the live ones. Unlike `usePlan`, it fetches nothing. */
export function usePlanLegs(route: Route, live: LiveStart | null): PlanLegs {
  const { waypoints, plannedSpeedKn } = route;
  const { vessel } = useStore(useServices().ownVessel.state);
  const tank = useRoundedTank();
  const speedKn = plannedSpeedKn ?? vessel?.fuel?.displacement.speedKn ?? DEFAULT_SPEED_KN;
  return useMemo(
    () => computeLegs({ waypoints, speedKn, ...live, vessel, tank }),
    [waypoints, speedKn, live, vessel, tank],
  );
}
