import { createContext, use, useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import type { Route } from '../../../contract/records';
import type { Plan } from '../../lib/plan/plan';
import { DepartureSheet } from './DepartureSheet';
import { SpeedSheet } from './SpeedSheet';

type Choice = 'departure' | 'speed';
type Shown = { route: Route; plan: Plan; edit: (choice: Choice) => void };

const Latest = createContext<Shown | null>(null);
const Deferred = createContext<Shown | null>(null);

/** What is only heard can be `deferred`: it gets a new departure after the frame that draws it. */
export function useShownPlan({ deferred = false } = {}): Shown {
  const shown = use(deferred ? Deferred : Latest);
  if (!shown) throw new Error('This part of a plan needs a ShownPlan around it');
  return shown;
}

/** A piece of a view that follows the departure, while the view itself stays as it is. */
export function Timed({ children }: { children: (plan: Plan) => ReactNode }): ReactNode {
  return children(useShownPlan().plan);
}

type Props = { route: Route; plan: Plan; children: ReactNode };

/**
 * Hands the plan straight to the parts that follow the departure, so that the views around them
 * need not render again. It holds the sheets too: their boxes move when the device is turned.
 */
export function ShownPlan({ route, plan, children }: Props): ReactNode {
  const [editing, edit] = useState<Choice | null>(null);
  const { departureMs, speedKn } = plan;
  const sheet = { route, onClose: () => edit(null) };
  const latest = useMemo(() => ({ route, plan, edit }), [route, plan]);
  const deferred = useDeferredValue(latest);
  const sameRows = deferred.plan.waypoints === plan.waypoints;
  return (
    <Latest value={latest}>
      <Deferred value={sameRows ? deferred : latest}>{children}</Deferred>
      {editing === 'departure' && <DepartureSheet {...sheet} departureMs={departureMs} />}
      {editing === 'speed' && speedKn !== null && <SpeedSheet {...sheet} speedKn={speedKn} />}
    </Latest>
  );
}
