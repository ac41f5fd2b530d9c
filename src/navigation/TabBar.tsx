import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, touch, useTheme } from '../theme';
import { TABBED_AREAS, type AreaChoice } from './areas';
import { AreaTab } from './AreaTab';

export function TabBar(choice: AreaChoice): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const ground = {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    paddingBottom: Math.max(bottom, space.xs),
  };
  return (
    <View role="tablist" style={[styles.bar, ground]}>
      {TABBED_AREAS.map((area) => (
        <AreaTab key={area} {...choice} area={area} nameVariant="small" style={styles.tab} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: space.xs, borderTopWidth: 1 },
  tab: { flex: 1, minHeight: touch.hurried },
});
