import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Route } from '../../../contract/records';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { DAY_MS, MINUTE_MS } from '../../lib/measures';
import { computePlan, type Plan } from '../../lib/plan/plan';
import { gatesOf, gateTarget } from '../../lib/tide/gates';
import { areaOf } from '../../lib/wind/area';
import type { LiveStart } from '../../services/steering/progress';
import { useTides } from '../weather/tides/useTides';
import { useWindGrids } from '../weather/wind/useWindGrids';
import { usePlanLegs } from './usePlanLegs';

/** The advice tries departures up to a day later, and a gate can open hours before its tide. */
const TIDE_MARGIN_MS = 1.5 * DAY_MS;

/** A route's plan, or the live one. Tide and wind that it lacks are fetched while it is shown. */
export function usePlan(route: Route, live: LiveStart | null): Plan {
  const legs = usePlanLegs(route, live);
  const { waypoints, durationMs } = legs;
  const nowMs = useNow(MINUTE_MS);
  const departureMs =
    live?.departureMs ?? (route.departureAt ? Date.parse(route.departureAt) : nowMs);
  const tides = useStore(useServices().tides.state).stored;
  const { grids } = useWindGrids(useMemo(() => areaOf(route.waypoints), [route.waypoints]));

  const plan = useMemo(
    () => computePlan(legs, { departureMs, nowMs, tides, grids }),
    [legs, departureMs, nowMs, tides, grids],
  );

  const untilMs = departureMs + (durationMs ?? 0) + TIDE_MARGIN_MS;
  const places = [
    ...gatesOf(waypoints).map(gateTarget),
    ...plan.calls.map((call) => call.waypoint),
  ];
  useTides(places.map((place) => ({ ...place, untilMs })));
  return plan;
}
