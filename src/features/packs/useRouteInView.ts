import { useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import type { PackRoute } from '../../lib/charts/pack';

/** The saved route whose screen this is, or else the one that is being followed. */
export function useRouteInView(): PackRoute | null {
  const { routes, helm } = useServices();
  const { id = '' }: { id?: string } = useRoute().params ?? {};
  const opened = useStore(routes.state, () => routes.get(id));
  const passage = useStore(helm.state, (state) => state.passage);
  return opened ?? (passage && { ...passage, id: passage.routeId });
}
