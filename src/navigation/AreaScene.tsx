import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { CrashGuard } from '../ui/CrashGuard';

type Props = { children: ReactNode };

export function AreaScene({ children }: Props): ReactNode {
  const focused = useIsFocused();
  return (
    <View
      // Inert of its own, it is not restyled when a sheet makes the whole frame so.
      {...Platform.select({ web: { inert: !focused } })}
      style={[styles.scene, !focused && Platform.OS === 'web' && styles.behind]}
    >
      <CrashGuard>{children}</CrashGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // A browser only stacks the other areas behind this one, where the Tab key would reach them.
  behind: { visibility: 'hidden' },
});
