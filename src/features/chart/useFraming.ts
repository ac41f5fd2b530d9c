import { type NavigationProp, type ParamListBase, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { LatLon } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { onDiagonal } from '../../lib/wind/area';

/** How another screen has something shown: `navigate('Chart', { target: mmsi })`. */
export type ChartRequest = {
  target?: string;
  mark?: string;
  trip?: string;
  /** An imported wind grid. */
  grib?: string;
  harbour?: string;
  /** Any position, as "lat,lon" in degrees. */
  at?: string;
};

/** Calls `show` with the boat and a route that was just activated, or whatever a screen asked for. */
export function useFraming(
  { mark, trip, grib }: ChartRequest,
  show: (points: LatLon[]) => void,
): void {
  const { helm, marks, position, trips, wind } = useServices();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();

  const showWithBoat = useLatestCallback((points: LatLon[]) => {
    const boat = position.liveFix();
    show(boat ? [boat, ...points] : points);
  });

  const showAlone = useLatestCallback((points: LatLon[]) => show(points));

  useEffect(
    () => helm.onActivate(() => showWithBoat(helm.state.getState().passage?.waypoints ?? [])),
    [helm, showWithBoat],
  );

  useEffect(() => {
    if (!mark) return;
    const place = marks.get(mark);
    if (place) showWithBoat([place]);
    // Cleared, so that the same thing can be asked for again.
    navigation.setParams({ mark: undefined });
  }, [mark, marks, navigation, showWithBoat]);

  useEffect(() => {
    if (!trip) return;
    trips.show(trip);
    const summary = trips.state.getState().saved.find(({ id }) => id === trip)?.summary;
    if (summary) showAlone(summary.outline.flat());
    navigation.setParams({ trip: undefined });
  }, [trip, trips, navigation, showAlone]);

  useEffect(() => {
    if (!grib) return;
    const area = wind.state.getState().heads.find(({ id }) => id === grib)?.bbox;
    // By way of its middle, since an area may reach more than half round the world.
    if (area) showAlone([0, 0.5, 1].map((share) => onDiagonal(area, share)));
    navigation.setParams({ grib: undefined });
  }, [grib, wind, navigation, showAlone]);
}
