import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../../hooks/useWording';
import { joined } from '../../../i18n/joined';
import type { CallPosition } from '../../../lib/emergency';
import { RADIO_DECIMALS } from '../../../presenters/radioWords';
import { figureStyles, space } from '../../../theme';
import { Button, Card, Note, Text } from '../../../ui';

type Props = { position: CallPosition | null; onRefresh: () => void };

export function HeldPositionCard({ position, onRefresh }: Props): ReactNode {
  const { t, format } = useWording();
  if (!position) return <Note tone="warning" text={t('emergency.held.none')} />;
  const { fix, ageMs, standing } = position;
  const old = standing !== 'present';
  const lastKnown = standing === 'lastKnown';
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text variant="label" color={lastKnown ? 'port' : 'muted'}>
          {t(lastKnown ? 'cockpit.position.lastKnown' : 'emergency.held.title')}
        </Text>
        <Text selectable style={figureStyles.xs} testID="emergency-position">
          {format.position(fix, RADIO_DECIMALS)}
        </Text>
        <Text variant="caption" color={old ? 'port' : 'muted'}>
          {joined(format.utcTime(fix.t), format.age(ageMs))}
        </Text>
      </View>
      <Button
        variant={standing === 'earlier' ? 'primary' : 'secondary'}
        icon="refresh"
        label={t('emergency.held.refresh')}
        disabled={lastKnown}
        onPress={onRefresh}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
  },
  words: { flexGrow: 100, flexShrink: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
});
