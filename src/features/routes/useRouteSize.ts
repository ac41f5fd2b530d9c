import { useMemo } from 'react';

import type { LatLon } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import type { Quantity } from '../../i18n/format/quantity';
import { joined } from '../../i18n/joined';
import { pathLengthNm } from '../../lib/geo/sphere';

/** A route's length, and one line that gives it with the number of waypoints. */
export function useRouteSize(waypoints: readonly LatLon[]): { length: Quantity; line: string } {
  const { t, format } = useWording();
  const lengthNm = useMemo(() => pathLengthNm(waypoints), [waypoints]);
  const length = format.distance(lengthNm, 1);
  const count = t('routes.waypointCount', { count: waypoints.length });
  return { length, line: joined(length.text, count) };
}
