import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { space } from '../../theme';

type Props = { children: ReactNode };

/** A prompt would cover most of a phone's chart, so one that needs the chart lies on the instruments. */
export function BesideSmallChart({ children }: Props): ReactNode {
  const { navigation } = useLayout();
  const { right } = useSafeAreaInsets();
  const focused = useIsFocused();
  if (navigation === 'rail') return children;
  if (!focused) return null;
  return (
    <Portal>
      <View
        style={[styles.room, { right }, navigation === 'tabBar' ? styles.under : styles.beside]}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  room: { position: 'absolute', top: 0, pointerEvents: 'box-none' },
  // There is no attribution to stay clear of.
  under: { left: 0, bottom: -space.xl },
  beside: { left: '54%', bottom: 0 },
});
