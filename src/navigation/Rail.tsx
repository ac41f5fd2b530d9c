import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MobButton } from '../features/safety/mob/MobButton';
import { TideWindow } from '../features/weather/tides/TideWindow';
import { useLayout } from '../hooks/useLayout';
import { space, touch, useTheme } from '../theme';
import { TABBED_AREAS, type AreaChoice } from './areas';
import { AreaTab } from './AreaTab';

/** In less height than this, the tabs close up to leave room for the tide. */
const ROOMY_FROM_HEIGHT = 680;

export function Rail(choice: AreaChoice): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const narrow = useLayout().navigation === 'narrowRail';
  const low = useWindowDimensions().height - insets.top - insets.bottom < ROOMY_FROM_HEIGHT;
  const margin = narrow || low ? space.xs : space.sm;
  const ground = {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    gap: margin,
    paddingTop: insets.top + margin + space.xs,
    paddingRight: margin,
    paddingBottom: insets.bottom + margin + space.xs,
    paddingLeft: insets.left + margin,
  };
  return (
    <View role="navigation" style={[styles.rail, ground]}>
      <View role="tablist" style={{ gap: margin }}>
        {TABBED_AREAS.map((area) => (
          <AreaTab
            key={area}
            {...choice}
            area={area}
            nameVariant={narrow ? undefined : 'captionStrong'}
            style={narrow ? styles.narrowTab : [styles.tab, !low && styles.tall]}
          />
        ))}
      </View>
      {!narrow && <TideWindow />}
      <View role="tablist" style={styles.foot}>
        <AreaTab {...choice} area="Settings" />
      </View>
      <MobButton large={!narrow} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Above the screens, which the MOB button's ring reaches over.
  rail: { borderRightWidth: 1, zIndex: 1 },
  tab: { width: 92, minHeight: touch.hurried },
  tall: { minHeight: touch.hurried + space.md },
  narrowTab: { minWidth: touch.hurried },
  foot: { marginTop: 'auto' },
});
