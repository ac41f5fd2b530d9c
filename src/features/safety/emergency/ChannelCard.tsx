import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWording } from '../../../hooks/useWording';
import { Card, Figure, Text } from '../../../ui';

const DISTRESS_CHANNEL = 16;

/** How to raise the alarm by radio. */
export function ChannelCard(): ReactNode {
  const { t, format } = useWording();
  return (
    <Card style={styles.card}>
      <Figure
        label={t('emergency.channel')}
        value={format.number(DISTRESS_CHANNEL)}
        size="xl"
        color="port"
      />
      <Text variant="caption" style={styles.procedure}>
        {t('emergency.procedure')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  procedure: { flex: 1 },
});
