import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';

import { useLayout } from '../../../hooks/useLayout';
import { useWording } from '../../../hooks/useWording';
import type { Pointer } from '../../../lib/mob';
import { space, useTheme } from '../../../theme';
import { Text } from '../../../ui';

const TICKS_DEG = Array.from({ length: 12 }, (_, hour) => hour * 30);
const MAX_WIDTHS = { rail: '100%', tabBar: 160, narrowRail: 112 } as const;

type Props = { pointer: Pointer | null };

export function PointerDial({ pointer }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const maxWidth = MAX_WIDTHS[useLayout().navigation];
  return (
    <View testID="mob-pointer" style={[styles.column, { maxWidth }]}>
      <View aria-hidden style={styles.dial}>
        <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
          <Circle r={98} fill="none" stroke={colors.line} strokeWidth={2.5} />
          {TICKS_DEG.map((deg) => (
            <Line
              key={deg}
              y1={-97}
              y2={deg === 0 ? -80 : -89}
              stroke={deg === 0 ? colors.text : colors.muted}
              strokeWidth={2.5}
              transform={`rotate(${deg})`}
            />
          ))}
          {pointer && (
            <Polygon
              points="0,-74 41,53 0,29 -41,53"
              fill={colors.accent}
              transform={`rotate(${pointer.turnDeg})`}
            />
          )}
        </Svg>
      </View>
      <Text variant="small" color="muted" style={styles.caption}>
        {t(`mob.pointer.${pointer?.up ?? 'none'}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: space.sm },
  dial: { width: '100%', aspectRatio: 1 },
  caption: { textAlign: 'center' },
});
