import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type Animated } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { space, useTheme } from '../../../theme';
import { Icon } from '../../../ui';

/** Wider than the button, so that it shows around the thumb. */
const AROUND_SIZE = 104;
const ABOVE_SIZE = 64;
const STROKE = 8;

type Props = {
  progress: Animated.Value;
  /** Floats above the thumb, where the screen's edge would cut a ring around the button. */
  above: boolean;
};

export function HoldRing({ progress, above }: Props): ReactNode {
  const { colors } = useTheme();
  const [share, setShare] = useState(0);
  useEffect(() => {
    const listener = progress.addListener(({ value }) => setShare(value));
    return () => progress.removeListener(listener);
  }, [progress]);

  if (share === 0) return null;
  const size = above ? ABOVE_SIZE : AROUND_SIZE;
  const ring = { cx: size / 2, cy: size / 2, r: (size - STROKE) / 2, strokeWidth: STROKE };
  const girth = 2 * Math.PI * ring.r;
  return (
    <View
      testID="mob-ring"
      style={[styles.ring, { width: size, height: size }, above && styles.above]}
    >
      <View style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.line} fill={above ? colors.surface : 'none'} />
          <Circle
            {...ring}
            stroke={colors.port}
            fill="none"
            strokeDasharray={[girth * share, girth]}
          />
        </Svg>
      </View>
      {above && <Icon name="lifebuoy" color="port" />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  above: { top: -ABOVE_SIZE - space.lg },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
