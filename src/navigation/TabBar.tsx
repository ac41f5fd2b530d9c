import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MobButton } from '../features/safety/mob/MobButton';
import { space, touch, useTheme } from '../theme';
import { TABBED_AREAS, type Area, type AreaChoice } from './areas';
import { AreaTab } from './AreaTab';

const TABS_BEFORE_MOB = 2;

export function TabBar(choice: AreaChoice): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const ground = {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    paddingBottom: Math.max(bottom, space.xs),
  };
  const half = (areas: Area[]): ReactNode => (
    <View role="tablist" style={styles.half}>
      {areas.map((area) => (
        <AreaTab key={area} {...choice} area={area} nameVariant="small" style={styles.tab} />
      ))}
    </View>
  );
  return (
    <View role="navigation" style={[styles.bar, ground]}>
      {half(TABBED_AREAS.slice(0, TABS_BEFORE_MOB))}
      <MobButton />
      {half(TABBED_AREAS.slice(TABS_BEFORE_MOB))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs, padding: space.xs, borderTopWidth: 1 },
  half: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, minHeight: touch.hurried },
});
