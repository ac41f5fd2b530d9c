import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { freeNames } from '../../lib/freeNames';

/** The first of "Route 1", "Route 2", … that no route has yet. */
export function useFreeRouteName(): string {
  const { t } = useWording();
  const { items } = useStore(useServices().routes.state);
  return freeNames(items, (number) => t('routes.numbered', { number }))();
}
