import { useState, type ReactNode } from 'react';

import type { Route } from '../../../contract/records';
import type { Plan } from '../../lib/plan/plan';
import { DepartureSheet } from './DepartureSheet';
import { SpeedSheet } from './SpeedSheet';

export type PlanChoice = 'departure' | 'speed';

type PlanSheets = { open: (choice: PlanChoice) => void; view: ReactNode };

/** The screen holds the sheets, because turning the device remounts the boxes that open them. */
export function usePlanSheets(route: Route, { departureMs, speedKn }: Plan): PlanSheets {
  const [shown, open] = useState<PlanChoice | null>(null);
  const sheet = { route, onClose: () => open(null) };
  return {
    open,
    view: (
      <>
        {shown === 'departure' && <DepartureSheet {...sheet} departureMs={departureMs} />}
        {shown === 'speed' && speedKn !== null && <SpeedSheet {...sheet} speedKn={speedKn} />}
      </>
    ),
  };
}
