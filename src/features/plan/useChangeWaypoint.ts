import type { Route, Waypoint } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';

export function useChangeWaypoint(route: Route): (id: string, to: Partial<Waypoint>) => void {
  const { routes } = useServices();
  return (id, to) => {
    const waypoints = route.waypoints.map((each) => (each.id === id ? { ...each, ...to } : each));
    routes.save({ ...route, waypoints });
  };
}
