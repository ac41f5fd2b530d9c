import { useRef, type KeyboardEvent, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { touch } from '../theme';
import { isShielded, shieldTap } from './TapShield';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  /** For steppers and zoom, where each of several quick taps is meant. */
  immediate?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** react-native-web presses only buttons with the space bar, but these are expected to follow it. */
const TOGGLE_ROLES: Role[] = ['switch', 'radio', 'checkbox'];

/** The base of all that can be pressed: a thumb's size, a role, and pressed and disabled looks. */
export function Touchable({
  role = 'button',
  disabled,
  immediate,
  onPress,
  style,
  ...rest
}: Props): ReactNode {
  const view = useRef<View>(null);

  function pressOnce(event?: GestureResponderEvent): void {
    // For a key, a browser hands over its own event, which has no `nativeEvent`.
    if (event?.nativeEvent && !immediate) {
      if (isShielded(event.nativeEvent)) return;
      shieldTap(event.nativeEvent, view.current?.getBoundingClientRect());
    }
    onPress();
  }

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
      onPress={pressOnce}
      ref={view}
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
