import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';

/** The first of "Route 1", "Route 2", … that no route has yet. */
export function useFreeRouteName(): string {
  const { t } = useWording();
  const { items } = useStore(useServices().routes.state);
  const taken = new Set(items.map(({ name }) => name));
  let number = 1;
  while (taken.has(t('routes.numbered', { number }))) number++;
  return t('routes.numbered', { number });
}
