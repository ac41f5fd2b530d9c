import { useRoute } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useStoredRoute } from '../../../hooks/useStoredRoute';
import type { PackRoute } from '../../../lib/charts/pack';

/** The saved route whose screen this is, or else the one that is being followed. */
export function useRouteInView(): PackRoute | null {
  const { helm } = useServices();
  const { id = '' }: { id?: string } = useRoute().params ?? {};
  const opened = useStoredRoute(id);
  const passage = useStore(helm.state, (state) => state.passage);
  return opened ?? (passage && { ...passage, id: passage.routeId });
}
