import { useMemo } from 'react';

import type { LatLon, Waypoint } from '../../../contract/records';
import { symbolOf, type OwnMark } from '../../lib/marks';
import type { Overlay } from '../../map/overlay';
import { useMarksOverlay } from '../places/useMarksOverlay';

/** A tap beside a hazard is meant to clear it, and must not put a waypoint on it. */
const isSafe = (mark: OwnMark): boolean => symbolOf(mark) !== 'hazard';

const keyOf = (name: string, { lat, lon }: LatLon): string => `${lat} ${lon} ${name}`;

/** The marks on a route's chart. One that has become a waypoint is not named twice. */
export function useMarksBeside(waypoints: readonly Waypoint[]): Overlay {
  const marks = useMarksOverlay(isSafe);
  return useMemo(() => {
    const named = new Set(waypoints.map((waypoint) => keyOf(waypoint.name, waypoint)));
    const labels = marks.labels?.filter(({ text, position }) => !named.has(keyOf(text, position)));
    return labels?.length === marks.labels?.length ? marks : { ...marks, labels };
  }, [marks, waypoints]);
}
