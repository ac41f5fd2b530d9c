import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { TripInspector } from '../../features/logbook/trips/TripInspector';
import { useTrip } from '../../features/logbook/trips/useTrip';
import { useTripLinks } from '../../features/logbook/trips/useTripLinks';
import { useWording } from '../../hooks/useWording';
import { EmptyState, Screen } from '../../ui';

type Props = StaticScreenProps<{ id: string }>;

export function TripScreen({ route: { params } }: Props): ReactNode {
  const { t } = useWording();
  const { toTrips } = useTripLinks();
  const trip = useTrip(params.id);
  if (trip) return <TripInspector key={trip.id} trip={trip} />;
  return (
    <Screen title={t('trips.title')} onBack={toTrips}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('trips.missing.title')}
        text={t('trips.missing.text')}
        action={{ label: t('trips.missing.action'), onPress: toTrips }}
      />
    </Screen>
  );
}
