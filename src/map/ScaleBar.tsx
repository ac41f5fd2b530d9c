import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useWording } from '../hooks/useWording';
import { MAX_FONT_SCALE, space, type ChartColors } from '../theme';
import { Text } from '../ui';
import type { Camera } from './camera';
import { MAX_SCALE_PX, scaleFor } from './scale';

type Props = { camera: Camera; ink: ChartColors };

export function ScaleBar({ camera, ink }: Props): ReactNode {
  const { t, format } = useWording();
  const { text, widthPx } = useStore(
    camera.state,
    useShallow(({ viewpoint }) => scaleFor(viewpoint, format)),
  );
  return (
    <View
      testID="chart-scale"
      accessible
      role="img"
      aria-label={t('chart.scale', { distance: text })}
      style={styles.scale}
    >
      <Text
        variant="small"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.distance, { color: ink.label, backgroundColor: ink.halo }]}
      >
        {text}
      </Text>
      <View style={[styles.bar, { width: widthPx, borderColor: ink.label }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    width: MAX_SCALE_PX,
    marginLeft: space.md,
    marginBottom: space.sm,
    pointerEvents: 'none',
  },
  distance: {
    alignSelf: 'flex-start',
    marginLeft: space.xs,
    marginBottom: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
  },
  bar: { height: space.sm, borderWidth: 2, borderTopWidth: 0 },
});
