import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useWording } from '../../hooks/useWording';
import type { Harbour } from '../../lib/harbour';
import { SECOND_MS } from '../../lib/measures';
import { space, touch } from '../../theme';
import { Pill } from '../../ui';

const SHOWN_MS = 10 * SECOND_MS;

type Props = { harbour: Harbour; onTake: () => void; onLapse: () => void };

/** A small offer for a tapped harbour or town, as the tap may be stray. Goes inside a ChartView. */
export function HarbourOffer({ harbour, onTake, onLapse }: Props): ReactNode {
  const { t } = useWording();
  const lapse = useLatestCallback(onLapse);
  useEffect(() => {
    const timer = setTimeout(() => lapse(), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [harbour, lapse]);

  return (
    <View role="status" style={styles.place}>
      <Pill
        icon="navigation-variant-outline"
        color="accent"
        label={t('marks.goToNamed', { name: harbour.name })}
        onPress={onTake}
        testID="harbour-offer"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    // Clear of the column of buttons.
    paddingHorizontal: touch.normal + space.sm,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
