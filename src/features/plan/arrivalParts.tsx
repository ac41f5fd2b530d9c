import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { UNKNOWN } from '../../i18n/numerals';
import { space } from '../../theme';
import { Icon, Text } from '../../ui';
import { useArrival } from './Arrival';

const LIGHT_ICONS = {
  day: { name: 'weather-sunny', color: 'warning' },
  twilight: { name: 'weather-sunset', color: 'warning' },
  night: { name: 'weather-night', color: 'muted' },
} as const;

// Bare strings, so that the texts around them need not render again.
export const Eta = (): string => useArrival().eta;
export const Forecast = (): string => useArrival().forecast ?? UNKNOWN;

export function Light(): ReactNode {
  const { light } = useArrival();
  return light && <Icon {...LIGHT_ICONS[light]} size="sm" />;
}

export function NewDay(): ReactNode {
  const { newDay } = useArrival();
  return (
    newDay && (
      <Text variant="captionStrong" color="accent" style={styles.day}>
        {newDay}
      </Text>
    )
  );
}

export function WindBelow(): ReactNode {
  const { t } = useWording();
  const { forecast } = useArrival();
  return (
    forecast && (
      <Text
        variant="caption"
        color="muted"
        style={styles.below}
      >{`${t('plan.wind')} ${forecast}`}</Text>
    )
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: space.lg, paddingTop: space.sm },
  // Drawn up to its waypoint, whose touch target is taller than its words.
  below: {
    marginTop: -space.xs,
    pointerEvents: 'none',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
