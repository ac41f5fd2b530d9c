import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { space } from '../../../theme';
import { Card, Figure } from '../../../ui';
import { SwingPlot } from './SwingPlot';
import { useSwing } from './useSwing';

const LEAST_HEIGHT = 200;

export function AnchorGlimpse(): ReactNode {
  const { t, format } = useWording();
  const radiusM = useStore(useServices().anchor.state, (state) => state.radiusM);
  const { distanceM } = useSwing();
  return (
    <Card style={styles.card}>
      <SwingPlot />
      <View style={styles.figures}>
        <Figure label={t('anchor.distance')} {...format.length(distanceM)} />
        <Figure label={t('anchor.radius.label')} {...format.length(radiusM)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: LEAST_HEIGHT },
  figures: { justifyContent: 'center', gap: space.md },
});
