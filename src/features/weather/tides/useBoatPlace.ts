import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LatLon } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { roundTo } from '../../../lib/measures';

/** About 100 m, so that curves are not drawn anew with each fix. */
const DECIMALS = 3;

/** The boat's last known position, however old. */
export function useBoatPlace(): LatLon | null {
  return useStore(
    useServices().position.state,
    useShallow(
      ({ fix }) => fix && { lat: roundTo(fix.lat, DECIMALS), lon: roundTo(fix.lon, DECIMALS) },
    ),
  );
}
