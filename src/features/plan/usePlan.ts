import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Route } from '../../../contract/records';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { DAY_MS, MINUTE_MS } from '../../lib/measures';
import { computePlan, type Plan } from '../../lib/plan/plan';
import { gatesOf, gateTarget } from '../../lib/tide/gates';
import { areaOf } from '../../lib/wind/area';
import type { LiveStart } from '../../services/progress';
import { useTides } from '../tides/useTides';
import { useWindGrids } from '../wind/useWindGrids';
import { useShownTank } from './useShownTank';

/** For a vessel whose cruising speed is not known. */
const DEFAULT_SPEED_KN = 5;
/** The advice tries a day later, and a gate may open for a tide that comes later still. */
const TIDE_MARGIN_MS = 1.5 * DAY_MS;

/** A route's plan, or the live one. Tide and wind that it lacks are fetched while it is shown. */
export function usePlan(route: Route, live: LiveStart | null): Plan {
  const services = useServices();
  const { waypoints, departureAt, plannedSpeedKn } = route;
  const nowMs = useNow(MINUTE_MS);
  const vessel = useStore(services.fuel.state, (fuel) => fuel.vessel);
  const tank = useShownTank();
  const tides = useStore(services.tides.state).stored;
  const { grids } = useWindGrids(useMemo(() => areaOf(waypoints), [waypoints]));

  const plan = useMemo(() => {
    const start = live ?? {
      waypoints,
      departureMs: departureAt ? Date.parse(departureAt) : nowMs,
      speedKn: plannedSpeedKn ?? vessel?.fuel?.displacement.speedKn ?? DEFAULT_SPEED_KN,
    };
    return computePlan({ ...start, nowMs, vessel, tank, tides, grids });
  }, [live, waypoints, departureAt, plannedSpeedKn, nowMs, vessel, tank, tides, grids]);

  const untilMs = plan.departureMs + (plan.durationMs ?? 0) + TIDE_MARGIN_MS;
  useTides(gatesOf(live?.waypoints ?? waypoints).map((gate) => ({ ...gateTarget(gate), untilMs })));
  return plan;
}
