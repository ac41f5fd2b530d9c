import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { space } from '../../theme';
import { Button, Card, Dot, Figure, Text } from '../../ui';

type Props = { onEnd: () => void };

function Elapsed({ since }: { since: string }): ReactNode {
  const { t, format } = useWording();
  const elapsed = format.duration(useNow() - Date.parse(since));
  return (
    <Figure size="sm" label={t('cockpit.track.duration')} {...elapsed} style={styles.figure} />
  );
}

export function TrackCard({ onEnd }: Props): ReactNode {
  const { t, format } = useWording();
  const { recorder } = useServices();
  const { track, distanceNm } = useStore(recorder.state);
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Dot color={track ? 'port' : 'muted'} />
        <Text variant="strong" style={styles.state}>
          {t(track ? 'logbook.track.recording' : 'logbook.track.idle')}
        </Text>
      </View>
      {track ? (
        <View style={styles.line}>
          <Figure
            size="sm"
            label={t('cockpit.distance')}
            {...format.distance(distanceNm)}
            style={styles.figure}
          />
          <Elapsed since={track.startedAt} />
          <Button
            variant="secondary"
            label={t('logbook.track.end')}
            onPress={onEnd}
            testID="log-end"
          />
        </View>
      ) : (
        <>
          <Text variant="caption" color="muted">
            {t('logbook.track.startsItself')}
          </Text>
          <Button
            icon="record-circle-outline"
            label={t('logbook.track.start')}
            onPress={() => recorder.start()}
            testID="log-start"
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  state: { flex: 1 },
  figure: { flexGrow: 1 },
});
