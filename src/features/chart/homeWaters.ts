import type { LatLon } from '../../../contract/records';
import type { Services } from '../../services/startServices';

/** The skipper's waters, until there is a position to go by. */
export function homeWaters({ helm, routes }: Services): LatLon[] {
  const route = helm.state.getState().passage ?? routes.state.getState().items.at(-1);
  return route?.waypoints ?? [];
}
