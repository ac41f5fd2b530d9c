import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../hooks/useServices';
import type { ReckoningInput } from '../../lib/plan/reckoning';

const STEPS_PER_LITRE = 10;

/** In steps, or a running engine would have the plan worked out again at every fix. */
export function useShownTank(): ReckoningInput['tank'] {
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
