import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { touch } from '../theme';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** react-native-web presses only buttons with the space bar, but these are expected to follow it. */
const TOGGLE_ROLES: Role[] = ['switch', 'radio', 'checkbox'];

/** The base of all that can be pressed: a thumb's size, a role, and pressed and disabled looks. */
export function Touchable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...rest
}: Props): ReactNode {
  function toggleOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || disabled || !TOGGLE_ROLES.includes(role)) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      {...rest}
      {...Platform.select({ web: { onKeyDown: toggleOnSpace } as object })}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: touch.normal, minHeight: touch.normal },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
