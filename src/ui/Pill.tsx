import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { figureStyles, radius, space, touch, useTheme, type ColorName } from '../theme';
import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Tighter than the scale's steps, so that three pills share a line on a small phone. */
const TRIM = 2;

type Props = {
  /** A reading in large digits, before the label. */
  figure?: string;
  label: string;
  /** Shows only the icon. */
  bare?: boolean;
  /** For screen readers, where the label is shortened. */
  spokenLabel?: string;
  dot?: ColorName;
  icon?: IconName;
  color?: ColorName;
  /** Without it the pill only informs. */
  onPress?: () => void;
  /** Makes it a switch. */
  checked?: boolean;
  testID?: string;
};

/** A status on the chart. It looks slim, but its touch target has the full height. */
export function Pill({
  figure,
  label,
  bare,
  spokenLabel = label,
  dot,
  icon,
  color,
  onPress,
  checked,
  testID,
}: Props): ReactNode {
  const { colors } = useTheme();
  const pill = (
    <View style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      {dot && <Dot color={dot} />}
      {icon && <Icon name={icon} size="sm" color={color} />}
      {figure && (
        <Text color={color} style={styles.figure}>
          {figure}
        </Text>
      )}
      {!bare && (
        <Text variant="captionStrong" color={color} style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  );
  return onPress ? (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      aria-label={spokenLabel}
      onPress={onPress}
      testID={testID}
      style={styles.target}
    >
      {pill}
    </Touchable>
  ) : (
    <View
      accessible
      role="group"
      aria-label={spokenLabel}
      testID={testID}
      style={[styles.target, styles.untouchable]}
    >
      {pill}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: touch.normal,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
  untouchable: { pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm - TRIM,
    paddingHorizontal: space.md - TRIM,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  figure: { ...figureStyles.xs, marginVertical: -TRIM, marginRight: -TRIM },
  label: { flexShrink: 1 },
});
