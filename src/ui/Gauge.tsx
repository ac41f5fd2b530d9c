import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '../lib/measures';
import { radius, useTheme, type ColorName } from '../theme';

type Props = {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  thick?: boolean;
};

export function Gauge({ fraction, label, color = 'accent', thick }: Props): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, thick && styles.thick, { backgroundColor: colors.line }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, borderRadius: radius.round, overflow: 'hidden' },
  thick: { height: 12 },
  fill: { height: '100%', borderRadius: radius.round },
});
