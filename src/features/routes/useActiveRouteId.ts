import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';

/** The route that is being followed, until the boat has arrived. */
export function useActiveRouteId(): string | null {
  return useStore(useServices().helm.state, ({ passage }) =>
    passage && passage.stage !== 'arrived' ? passage.routeId : null,
  );
}
