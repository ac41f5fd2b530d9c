import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Route } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { reckon, type Reckoning } from '../../lib/plan/reckoning';
import type { LiveStart } from '../../services/steering/progress';
import { useShownTank } from './useShownTank';

/** For a vessel whose cruising speed is not known. */
const DEFAULT_SPEED_KN = 5;

/** A route's legs, times and fuel, or the live ones. A new departure leaves it as it is. */
export function useReckoning(route: Route, live: LiveStart | null): Reckoning {
  const { waypoints, plannedSpeedKn } = route;
  const { vessel } = useStore(useServices().ownVessel.state);
  const tank = useShownTank();
  const speedKn = plannedSpeedKn ?? vessel?.fuel?.displacement.speedKn ?? DEFAULT_SPEED_KN;
  return useMemo(
    () => reckon({ waypoints, speedKn, ...live, vessel, tank }),
    [waypoints, speedKn, live, vessel, tank],
  );
}
