import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/joined';
import type { CallPosition } from '../../i18n/mayday';
import { RADIO_DECIMALS } from '../../i18n/radioWords';
import { figureStyles } from '../../theme';
import { Card, IconButton, Note, Text } from '../../ui';

type Props = { position: CallPosition | null; onRefresh: () => void };

export function HeldPositionCard({ position, onRefresh }: Props): ReactNode {
  const { t, format } = useWording();
  const latest = useStore(useServices().position.state);
  if (!position) return <Note tone="warning" text={t('emergency.held.none')} />;
  const { fix, ageMs, old } = position;
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text variant="label" color={old ? 'port' : 'muted'}>
          {t(old ? 'cockpit.position.lastKnown' : 'emergency.held.title')}
        </Text>
        <Text selectable style={figureStyles.xs} testID="emergency-position">
          {format.position(fix, RADIO_DECIMALS)}
        </Text>
        <Text variant="caption" color={old ? 'port' : 'muted'}>
          {joined(format.utcTime(fix.t), format.age(ageMs))}
        </Text>
      </View>
      <IconButton
        floating
        icon="refresh"
        label={t('emergency.held.refresh')}
        disabled={!latest.live && latest.fix === fix}
        onPress={onRefresh}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
