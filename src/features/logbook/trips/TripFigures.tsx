import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Track } from '../../../../contract/records';
import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { space } from '../../../theme';
import { Card, Figure, Text } from '../../../ui';
import { tripSpan } from './tripSpan';

type Props = { trip: Track };

export function TripFigures({ trip }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { distanceNm, durationMs, engineMs } = useServices().recorder.totals(trip);
  return (
    <Card testID="trip-figures">
      <View style={styles.figures}>
        <Figure size="sm" label={t('trips.distance')} {...format.distance(distanceNm, 1)} />
        <Figure size="sm" label={t('trips.duration')} {...format.duration(durationMs)} />
        <Figure
          size="sm"
          label={t('trips.engine')}
          spokenLabel={t('trips.engineHours')}
          {...format.duration(engineMs)}
        />
      </View>
      <Text variant="caption" color="muted">
        {tripSpan(trip, wording)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
