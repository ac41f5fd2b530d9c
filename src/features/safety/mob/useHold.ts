import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import {
  Animated,
  Easing,
  Platform,
  type GestureResponderEvent,
  type PressableProps,
} from 'react-native';

import { HOLD_TO_RAISE_MS } from '../../../lib/mob';

/** How far a finger may slide off the button on a rolling deck. */
const WOBBLE_ROOM = 64;

const IN_BROWSER = {
  delayPressIn: 0,
  onContextMenu: (event: Event): void => event.preventDefault(),
};

type Hold = { progress: Animated.Value; handlers: PressableProps };

/**
 * `prepare` runs at touch-down, and what it returns runs if the hold is completed. Pressable's own
 * long press will not do: it gives up when the finger moves 10 points, and ignores the keyboard.
 */
export function useHold(prepare: () => () => void, onTap: () => void): Hold {
  const [progress] = useState(() => new Animated.Value(0));
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const keyHeld = useRef(false);
  useEffect(() => () => clearTimeout(timer.current), []);

  function reset(): void {
    clearTimeout(timer.current);
    progress.setValue(0);
  }

  function complete(act: () => void): void {
    act();
    reset();
    void notificationAsync(NotificationFeedbackType.Warning);
  }

  // A screen reader cannot hold, and its activation is deliberate already.
  const activate = (): void => complete(prepare());

  function begin({ nativeEvent }: GestureResponderEvent): void {
    const act = prepare();
    reset();
    keyHeld.current = 'key' in nativeEvent;
    timer.current = setTimeout(() => complete(act), HOLD_TO_RAISE_MS);
    const filling = { toValue: 1, duration: HOLD_TO_RAISE_MS, easing: Easing.linear };
    Animated.timing(progress, { ...filling, useNativeDriver: false }).start();
    void impactAsync(ImpactFeedbackStyle.Medium);
  }

  function release(): void {
    reset();
    // A browser sends the space bar's click after its release.
    if (keyHeld.current) timer.current = setTimeout(() => (keyHeld.current = false));
  }

  function tap({ nativeEvent }: GestureResponderEvent): void {
    // In a browser, a click that neither a pointer nor a key made is a screen reader's.
    const pointerless = 'detail' in nativeEvent && nativeEvent.detail === 0;
    if (pointerless && !keyHeld.current) activate();
    else onTap();
  }

  return {
    progress,
    handlers: {
      ...Platform.select({ web: IN_BROWSER }),
      cancelable: false,
      pressRetentionOffset: WOBBLE_ROOM,
      onPressIn: begin,
      onPressOut: release,
      onPress: tap,
      onBlur: () => keyHeld.current && release(),
      accessibilityActions: [{ name: 'activate' }],
      onAccessibilityAction: activate,
      onAccessibilityTap: activate,
    },
  };
}
