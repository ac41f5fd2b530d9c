import type { ReactNode } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { tripName } from '../../../presenters/tripName';
import { Pill } from '../../../ui';
import { useShownTrip } from './useTrip';

export function ShownTripPill(): ReactNode {
  const { trips } = useServices();
  const wording = useWording();
  const trip = useShownTrip();
  if (!trip) return null;
  return (
    <Pill
      label={wording.t('trips.hideBrief')}
      spokenLabel={wording.t('trips.hide', { name: tripName(trip, wording) })}
      icon="eye-off-outline"
      onPress={() => trips.show(null)}
      testID="pill-trip"
    />
  );
}
