import type { Route, Waypoint } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { applyEdit, namedWaypoints, openDraft } from '../../lib/route/draft';
import { useToast } from '../../ui';

/** Moves a waypoint of a saved route to another place in its order, and offers to undo that. */
export function useMoveWaypoint(route: Route): (waypoint: Waypoint, index: number) => void {
  const { routes } = useServices();
  const { t } = useWording();
  const toast = useToast();

  function setWaypoints(waypoints: Waypoint[]): void {
    const stored = routes.get(route.id);
    if (stored) routes.save({ ...stored, waypoints });
  }

  return ({ id, name }, index) => {
    const moved = applyEdit(openDraft(route), { type: 'move', id, index });
    setWaypoints(namedWaypoints(moved.current.points));
    toast({
      text: t('desktop.order.moved', { name, number: index + 1 }),
      onUndo: () => setWaypoints(route.waypoints),
    });
  };
}
