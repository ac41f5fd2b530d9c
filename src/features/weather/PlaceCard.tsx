import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { Place } from '../../lib/route/goTo';
import { Card, Row } from '../../ui';

type Props = {
  /** A bare position is the boat's. */
  place: Place | LatLon;
  onPress: () => void;
};

export function PlaceCard({ place, onPress }: Props): ReactNode {
  const { t, format } = useWording();
  const live = useStore(useServices().position.state, (position) => position.live);
  const chosen = 'name' in place;
  return (
    <Card list>
      <Row
        icon={chosen ? 'map-marker-outline' : 'crosshairs-gps'}
        title={
          chosen
            ? (place.name ?? t('marks.target'))
            : t(live ? 'tides.place.boat' : 'cockpit.position.lastKnown')
        }
        subtitle={format.position(place)}
        onPress={onPress}
        testID="weather-place"
      />
    </Card>
  );
}
