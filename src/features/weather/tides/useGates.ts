import { useMemo } from 'react';

import type { LatLon } from '../../../../contract/records';
import type { TideCache } from '../../../../contract/tides';
import { useRoutes } from '../../../hooks/useRoutes';
import type { BackendProblem } from '../../../lib/backend';
import { gatesNear, gateTarget, type GatePoint } from '../../../lib/tide/gates';
import { useTides } from './useTides';

export type GateView = { point: GatePoint; tide: TideCache | null; problem: BackendProblem | null };

/** The saved gates near a place. Another station's tide would give wrong hours, so none stands in. */
export function useGates(place: LatLon): GateView[] {
  const items = useRoutes();
  const points = useMemo(() => gatesNear(items, place), [items, place]);
  return useTides(points.map(gateTarget)).map(({ tide, substitute, problem }, index) => ({
    point: points[index],
    tide: substitute ? null : tide,
    problem,
  }));
}
