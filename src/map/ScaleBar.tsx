import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useWording } from '../hooks/useWording';
import { space, textStyles, useTheme } from '../theme';
import type { Camera } from './camera';
import { MAX_SCALE_PX, scaleFor } from './scale';

type Props = { camera: Camera };

export function ScaleBar({ camera }: Props): ReactNode {
  const { t, format } = useWording();
  const { chart: ink } = useTheme();
  const { text, widthPx } = useStore(
    camera.state,
    useShallow(({ viewpoint }) => scaleFor(viewpoint, format)),
  );
  const { fontFamily, fontSize } = textStyles.captionStrong;
  const lettering = { x: 10, y: 17, fontFamily, fontSize };
  const bar = { d: `M3 18v7h${widthPx}v-7`, fill: 'none' };
  const halo = { stroke: ink.halo, strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
  return (
    <View
      testID="chart-scale"
      accessible
      role="img"
      aria-label={t('chart.scale', { distance: text })}
      style={styles.scale}
    >
      <Svg width={MAX_SCALE_PX + 6} height={28}>
        <Path {...bar} {...halo} strokeWidth={4.5} />
        <Path {...bar} stroke={ink.label} strokeWidth={2} />
        <Text {...lettering} {...halo} strokeWidth={3}>
          {text}
        </Text>
        <Text {...lettering} fill={ink.label}>
          {text}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { marginLeft: space.md, marginBottom: space.sm, pointerEvents: 'none' },
});
