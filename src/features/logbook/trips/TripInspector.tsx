import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Track } from '../../../../contract/records';
import { useWording } from '../../../hooks/useWording';
import { tripName } from '../../../presenters/tripName';
import { space } from '../../../theme';
import { MenuButton, Note } from '../../../ui';
import { PlanningButtons } from '../../routes/PlanningButtons';
import { PlanningFrame } from '../../routes/PlanningFrame';
import { EntryList } from '../EntryList';
import { TripChart } from './TripChart';
import { TripFigures } from './TripFigures';
import { useTripActions } from './useTripActions';
import { useTripLinks } from './useTripLinks';

type Props = { trip: Track };

export function TripInspector({ trip }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const name = tripName(trip, wording);
  const { toTrips } = useTripLinks();
  const { show, pdf, gpx, toRoute, rename, remove, sheets } = useTripActions(trip);

  function leaveAndRemove(): void {
    toTrips();
    remove.onPress();
  }

  return (
    <PlanningFrame
      title={name}
      onBack={toTrips}
      actions={
        <MenuButton
          title={name}
          items={[gpx, toRoute, rename, { ...remove, onPress: leaveAndRemove }]}
        />
      }
      footer={<PlanningButtons primary={show} others={[pdf]} />}
      chart={<TripChart trip={trip} />}
    >
      <View style={styles.entries}>
        <EntryList
          track={trip}
          header={
            <>
              <TripFigures trip={trip} />
              {trip.summary?.partCount === 0 && <Note text={t('trips.noPoints')} />}
            </>
          }
          empty={<Note text={t('trips.noEntries')} />}
        />
      </View>
      {sheets}
    </PlanningFrame>
  );
}

// The list reaches through a screen's margin, which the frame has already taken away.
const styles = StyleSheet.create({ entries: { flex: 1, marginBottom: space.lg } });
