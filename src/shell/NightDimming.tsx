import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useSounding } from '../features/frame/alarms/useSounding';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../theme';

/** Bright enough to read an alarm at a glance, without costing the helm its night vision. */
const ALARM_BRIGHTNESS_PERCENT = 70;

export function NightDimming(): ReactNode {
  const { colors } = useTheme();
  const { settings, mob } = useServices();
  const { night, nightBrightnessPercent } = useStore(settings.state);
  const rescuing = useStore(mob.state, ({ event }) => event !== null);
  const leastPercent = useSounding() || rescuing ? ALARM_BRIGHTNESS_PERCENT : 0;
  if (!night) return null;
  const opacity = 1 - Math.max(nightBrightnessPercent, leastPercent) / 100;
  return (
    <View
      testID="night-dimming"
      style={[
        StyleSheet.absoluteFill,
        styles.veil,
        { backgroundColor: colors.background, opacity },
      ]}
    />
  );
}

const styles = StyleSheet.create({ veil: { pointerEvents: 'none' } });
