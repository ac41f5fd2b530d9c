import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { space, useTheme, type ColorName } from '../../../../theme';

/** They differ in shape too, as night leaves little colour. */
const LOOKS = {
  watch: { color: 'accent', opacity: 0.16 },
  onNow: { color: 'accent', opacity: 1 },
  kept: { color: 'starboard', opacity: 1, shape: { marginVertical: space.md } },
  overlap: { color: 'warning', opacity: 1, shape: { marginVertical: space.sm } },
  gap: { color: 'port', opacity: 0.14, shape: { borderStyle: 'dashed' } },
} satisfies Record<string, Look>;

type Look = { color: ColorName; opacity: number; shape?: ViewStyle };

export type BarKind = keyof typeof LOOKS;

export const BAR_HEIGHT = 28;

type Props = { kind: BarKind; style: StyleProp<ViewStyle> };

export function Bar({ kind, style }: Props): ReactNode {
  const { colors } = useTheme();
  const { color, opacity, shape }: Look = LOOKS[kind];
  return (
    <View style={[styles.place, style]}>
      <View
        style={[styles.bar, shape, { borderColor: colors[color], backgroundColor: colors.surface }]}
      >
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors[color], opacity }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { height: BAR_HEIGHT },
  bar: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: space.xs,
    borderWidth: 1,
  },
});
