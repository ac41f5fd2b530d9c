import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type Animated } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme';

/** Wider than the button, so that it shows around the thumb. */
const SIZE = 104;
const STROKE = 8;
const MIDDLE = SIZE / 2;
const RING = { cx: MIDDLE, cy: MIDDLE, r: MIDDLE - STROKE / 2, strokeWidth: STROKE, fill: 'none' };
const GIRTH = 2 * Math.PI * RING.r;

type Props = { progress: Animated.Value };

export function HoldRing({ progress }: Props): ReactNode {
  const { colors } = useTheme();
  const [share, setShare] = useState(0);
  useEffect(() => {
    const listener = progress.addListener(({ value }) => setShare(value));
    return () => progress.removeListener(listener);
  }, [progress]);

  if (share === 0) return null;
  return (
    <View testID="mob-ring" style={styles.ring}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.line} />
        <Circle {...RING} stroke={colors.port} strokeDasharray={[GIRTH * share, GIRTH]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
});
