import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Route } from '../../../contract/records';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { DAY_MS, MINUTE_MS } from '../../lib/measures';
import { computePlan, type Plan } from '../../lib/plan/plan';
import type { Reckoning } from '../../lib/plan/reckoning';
import { gatesOf, gateTarget } from '../../lib/tide/gates';
import { areaOf } from '../../lib/wind/area';
import type { LiveStart } from '../../services/steering/progress';
import { useTides } from '../weather/tides/useTides';
import { useWindGrids } from '../weather/wind/useWindGrids';
import { useReckoning } from './useReckoning';

/** The advice tries a day later, and a gate may open for a tide that comes later still. */
const TIDE_MARGIN_MS = 1.5 * DAY_MS;

/** A route's plan, or the live one. Tide and wind that it lacks are fetched while it is shown. */
export function usePlan(
  route: Route,
  live: LiveStart | null,
): { reckoning: Reckoning; plan: Plan } {
  const reckoning = useReckoning(route, live);
  const { waypoints, durationMs } = reckoning;
  const nowMs = useNow(MINUTE_MS);
  const departureMs =
    live?.departureMs ?? (route.departureAt ? Date.parse(route.departureAt) : nowMs);
  const tides = useStore(useServices().tides.state).stored;
  const { grids } = useWindGrids(useMemo(() => areaOf(route.waypoints), [route.waypoints]));

  const untilMs = departureMs + (durationMs ?? 0) + TIDE_MARGIN_MS;
  useTides(gatesOf(waypoints).map((gate) => ({ ...gateTarget(gate), untilMs })));

  const plan = useMemo(
    () => computePlan(reckoning, { departureMs, nowMs, tides, grids }),
    [reckoning, departureMs, nowMs, tides, grids],
  );
  return { reckoning, plan };
}
