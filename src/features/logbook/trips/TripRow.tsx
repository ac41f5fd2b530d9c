import type { ReactNode } from 'react';

import type { Track } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { Thumbnail } from '../../../map/Thumbnail';
import { tripName } from '../../../presenters/tripName';
import { Row } from '../../../ui';
import { tripSpan } from './tripSpan';
import { useTripActions } from './useTripActions';
import { useTripLinks } from './useTripLinks';

type Props = { trip: Track };

export function TripRow({ trip }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { toTrip } = useTripLinks();
  const { show, pdf, gpx, toRoute, rename, remove, sheets } = useTripActions(trip);
  const { distanceNm, durationMs, engineMs } = useServices().recorder.totals(trip);
  const lines = [
    tripSpan(trip, wording),
    `${format.distance(distanceNm, 1).text} · ${format.duration(durationMs).text}`,
    t('trips.engineTime', { duration: format.duration(engineMs).text }),
  ];
  return (
    <>
      <Row
        testID="trip-row"
        title={tripName(trip, wording)}
        subtitle={(engineMs ? lines : lines.slice(0, -1)).join('\n')}
        leading={<Thumbnail paths={trip.summary?.outline ?? []} />}
        menu={[show, pdf, gpx, toRoute, rename, remove]}
        onPress={() => toTrip(trip.id)}
      />
      {sheets}
    </>
  );
}
