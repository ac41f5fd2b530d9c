import { useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { space } from '../theme';

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** The pinned buttons of a screen or a sheet. */
export function Footer({ style, children }: Props): ReactNode {
  const typing = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  // Above its keyboard, a phone on its side has room for the field or the buttons, not both.
  const cramped = useLayout().navigation === 'narrowRail' && typing;
  return children && !cramped ? <View style={[styles.footer, style]}>{children}</View> : null;
}

const styles = StyleSheet.create({
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
