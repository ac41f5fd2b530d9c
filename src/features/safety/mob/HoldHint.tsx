import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, radius, space, useTheme } from '../../../theme';
import { Text } from '../../../ui';

/** Without a width of its own, it would be no wider than the button. */
const ROOM = 240;
const TIP = space.md;

type Props = { side: 'above' | 'right'; text: string };

/** A bubble that points at the button, where the eye already is. */
export function HoldHint({ side, text }: Props): ReactNode {
  const ground = { backgroundColor: useTheme().colors.alarm };
  return (
    <View style={[styles.place, styles[side]]}>
      <View style={[styles.tip, ground]} />
      <View testID="mob-hint" style={[styles.bubble, ground]}>
        <Text variant="heading" color="onAlarm" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', width: ROOM, alignItems: 'center', pointerEvents: 'none' },
  above: { bottom: '100%', paddingBottom: space.lg, flexDirection: 'column-reverse' },
  right: { left: '100%', paddingLeft: space.md, flexDirection: 'row' },
  tip: { width: TIP, height: TIP, margin: -TIP / 2, transform: [{ rotate: '45deg' }] },
  bubble: { flexShrink: 1, padding: space.md, borderRadius: radius.sm },
});
