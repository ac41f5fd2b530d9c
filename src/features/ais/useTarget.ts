import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import type { Target } from '../../lib/ais/target';

/** Renewed once a second, and undefined once the lookout has forgotten it. */
export function useTarget(mmsi: string | null): Target | undefined {
  const { lookout } = useServices();
  return useStore(lookout.state, ({ targets }) => targets.find((target) => target.mmsi === mmsi));
}
