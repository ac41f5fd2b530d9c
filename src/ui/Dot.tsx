import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, useTheme, type ColorName } from '../theme';

type Props = { color: ColorName };

/** A status light. The words beside it must say the same. */
export function Dot({ color }: Props): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: space.sm, height: space.sm, borderRadius: radius.round },
});
