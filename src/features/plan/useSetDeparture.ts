import type { Route } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { isoTime } from '../../lib/measures';

/** Null stores no departure, so the plan starts at the current time. */
export function useSetDeparture(route: Route): (utcMs: number | null) => void {
  const { routes } = useServices();
  return (utcMs) =>
    void routes.save({ ...route, departureAt: utcMs === null ? undefined : isoTime(utcMs) });
}
