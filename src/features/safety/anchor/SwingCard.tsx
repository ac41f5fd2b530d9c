import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { isPoor } from '../../../lib/fix';
import { accuracyReadout } from '../../../presenters/readouts';
import { space } from '../../../theme';
import { Card, Dot, Figure, Text } from '../../../ui';
import { useSwing } from './useSwing';

export function SwingCard(): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { standing, distanceM, bearingDeg, light } = useSwing();
  const { fix, live } = useStore(useServices().position.state);
  return (
    <Card>
      <View style={styles.standing}>
        <Dot color={light} />
        <Text variant="strong" color={light} style={styles.words}>
          {t(`anchor.standing.${standing}`)}
        </Text>
      </View>
      <View style={styles.figures}>
        <Figure
          label={t('anchor.distance')}
          {...format.length(distanceM)}
          size="lg"
          testID="anchor-distance"
        />
        <Figure
          label="BRG"
          spokenLabel={t('anchor.bearing')}
          {...format.bearing(bearingDeg)}
          size="lg"
        />
        <Figure
          label="GPS"
          spokenLabel={t('settings.help.terms.gps.name')}
          {...(fix && live ? accuracyReadout(fix, wording) : format.length(null))}
          color={fix && live && isPoor(fix) ? 'warning' : undefined}
          size="lg"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  standing: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.md,
  },
});
