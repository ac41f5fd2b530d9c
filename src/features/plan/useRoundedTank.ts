import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../hooks/useServices';
import type { LegsInput } from '../../lib/plan/legs';

const STEPS_PER_LITRE = 10;

/** The level is rounded so that the plan is not recomputed at every fix while the engine runs. */
export function useRoundedTank(): LegsInput['tank'] {
  return useStore(
    useServices().fuel.state,
    useShallow(
      ({ tank }) =>
        tank && {
          levelL: Math.round(tank.levelL * STEPS_PER_LITRE) / STEPS_PER_LITRE,
          calibrationFactor: tank.calibrationFactor,
        },
    ),
  );
}
