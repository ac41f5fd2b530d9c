import type { Waypoint } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { applyEdit, namedWaypoints, openDraft } from '../../lib/route/draft';
import { useToast } from '../../ui';

/** Moves a waypoint of a saved route to another place in its order, and offers to undo that. */
export function useMoveWaypoint(routeId: string): (waypoint: Waypoint, index: number) => void {
  const { routes } = useServices();
  const { t } = useWording();
  const toast = useToast();

  function setWaypoints(waypoints: Waypoint[]): void {
    const stored = routes.get(routeId);
    if (stored) routes.save({ ...stored, waypoints });
  }

  return ({ id, name }, index) => {
    const route = routes.get(routeId);
    if (!route) return;
    const moved = applyEdit(openDraft(route), { type: 'move', id, index });
    setWaypoints(namedWaypoints(moved.current.points));
    toast({
      text: t('desktop.order.moved', { name, number: index + 1 }),
      onUndo: () => setWaypoints(route.waypoints),
    });
  };
}
