import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space, touch, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { memoButton } from './memoButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Look = { fill: ColorName | null; border: ColorName; ink: ColorName };

const LOOKS = {
  primary: { fill: 'accent', border: 'accent', ink: 'onAccent' },
  secondary: { fill: null, border: 'line', ink: 'text' },
  danger: { fill: 'alarm', border: 'alarm', ink: 'onAlarm' },
  /** For a button that stands on the alarm colour. */
  onAlarm: { fill: null, border: 'onAlarm', ink: 'onAlarm' },
} satisfies Record<string, Look>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** Taller, for what is pressed in a hurry. */
  hurried?: boolean;
  /** Each of several quick taps counts. */
  immediate?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export const Button = memoButton(function Button({
  label,
  variant = 'primary',
  icon,
  hurried,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  const { fill, border, ink }: Look = LOOKS[variant];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[
        styles.button,
        hurried && styles.hurried,
        { borderColor: colors[border] },
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={ink} size="sm" />}
      <Text variant="strong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
  hurried: { minHeight: touch.hurried },
  label: { flexShrink: 1, textAlign: 'center' },
});
