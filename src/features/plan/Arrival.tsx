import { createContext, useContext, useMemo, type ReactNode } from 'react';

import type { Waypoint } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { newDayText, planWindText } from '../../i18n/planText';
import type { PlanRow } from '../../lib/plan/plan';
import { useRowInView } from '../routes/rowsInView';
import { useShownPlan } from './ShownPlan';

/** All that the departure changes in one row. */
type Worded = Pick<PlanRow, 'light' | 'gate'> & {
  newDay: string | null;
  eta: string;
  forecast: string | null;
};

const ArrivalContext = createContext<Worded | null>(null);

export function useArrival(): Worded {
  const arrival = useContext(ArrivalContext);
  if (!arrival) throw new Error('This part of a row needs an Arrival around it');
  return arrival;
}

type Props = { at: Waypoint; index: number; children: ReactNode };

export function Arrival({ at, index, children }: Props): ReactNode {
  const wording = useWording();
  const { plan } = useShownPlan(useRowInView(at));
  const worded = useMemo(() => {
    const { etaMs, light, wind, gate } = plan.rows[index];
    return {
      light,
      gate,
      newDay: newDayText(plan, index, wording),
      eta: wording.format.time(etaMs),
      forecast: wind && planWindText(wind, wording),
    };
  }, [plan, index, wording]);
  return <ArrivalContext value={worded}>{children}</ArrivalContext>;
}
