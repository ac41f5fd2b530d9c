import type { LatLon } from '../../../contract/records';
import type { Harbour } from '../../lib/harbour';
import type { Place } from '../../lib/route/goTo';

/** A chosen place and where it came from. One from the chart is null until the chart is tapped. */
export type Choice = { source: 'mark' | 'position' | Harbour['type']; place: Place | null };

export function harbourChoice({ type, name, lat, lon }: Harbour): Choice {
  return { source: type, place: { id: null, name, lat, lon } };
}

export function positionChoice(position: LatLon | null): Choice {
  return { source: 'position', place: position && { ...position, id: null, name: null } };
}
