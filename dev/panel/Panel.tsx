import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useLayout } from '../../src/hooks/useLayout';
import { useServices } from '../../src/hooks/useServices';
import { joined } from '../../src/i18n/joined';
import { space, useTheme } from '../../src/theme';
import { Icon, Text, Touchable } from '../../src/ui';
import type { Link } from '../browser/link';
import { network } from '../browser/network';
import type { Status } from '../simulator/simulator';
import { Controls } from './Controls';
import { Dock } from './Dock';
import { useRejoinOnRestart } from './useRejoinOnRestart';

type Props = { link: Link };

function summarise({ yacht, rate, silent }: Status, offline: boolean): string {
  return joined(
    yacht ? 'Simulator' : 'Replay',
    rate > 1 && `time ×${rate}`,
    yacht?.gpsLost && 'no GPS',
    silent && 'gateway silent',
    offline && 'offline',
  );
}

export function Panel({ link }: Props): ReactNode {
  const { colors } = useTheme();
  const { navigation } = useLayout();
  // A phone on its side has no height to spare.
  const beside = navigation === 'narrowRail';
  // The app's night dimming does not reach out here.
  const opacity = useStore(useServices().settings.state, ({ night, nightBrightnessPercent }) =>
    night ? nightBrightnessPercent / 100 : 1,
  );
  const { offline } = useStore(network);
  const summary = useStore(link.simulator, ({ status }) => summarise(status, offline));
  const [open, setOpen] = useState(false);
  useRejoinOnRestart(link);

  return (
    <Dock side={beside ? 'right' : 'top'}>
      <View
        role="complementary"
        style={[
          styles[navigation],
          { opacity, backgroundColor: colors.background, borderColor: colors.line },
        ]}
      >
        <Touchable
          aria-label="Simulator"
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.handle}
        >
          <Icon name={open ? 'close' : 'tune-variant'} size="sm" color="muted" />
          {!beside && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {summary}
            </Text>
          )}
        </Touchable>
        {open && (
          <ScrollView contentContainerStyle={styles.controls}>
            <Controls link={link} />
          </ScrollView>
        )}
      </View>
    </Dock>
  );
}

const styles = StyleSheet.create({
  tabBar: { maxHeight: '21%', borderBottomWidth: 1 },
  rail: { maxHeight: '32%', borderBottomWidth: 1 },
  narrowRail: { maxWidth: '32%', flexDirection: 'row-reverse', borderLeftWidth: 1 },
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: space.xl,
    minHeight: space.xl,
  },
  controls: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.md },
});
