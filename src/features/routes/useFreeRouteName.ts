import { useRoutes } from '../../hooks/useRoutes';
import { useWording } from '../../hooks/useWording';
import { freeNames } from '../../lib/freeNames';

/** The first of "Route 1", "Route 2", … that no route has yet. */
export function useFreeRouteName(): string {
  const { t } = useWording();
  const items = useRoutes();
  return freeNames(items, (number) => t('routes.numbered', { number }))();
}
