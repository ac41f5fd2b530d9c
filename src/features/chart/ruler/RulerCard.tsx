import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '../../../../contract/records';
import { useWording } from '../../../hooks/useWording';
import { bearingDeg, pathLengthNm } from '../../../lib/geo/sphere';
import { space, touch } from '../../../theme';
import { Card, Figure, IconButton, Text } from '../../../ui';

type Props = { points: readonly LatLon[]; onRemoveLast: () => void };

export function RulerCard({ points, onRemoveLast }: Props): ReactNode {
  const { t, format } = useWording();
  const [from, to] = points.slice(-2);
  const length = format.shortDistance(pathLengthNm(points));
  const bearing = format.bearing(to ? bearingDeg(from, to) : null);
  const several = points.length > 2;

  return (
    <View style={styles.place}>
      <Card testID="ruler" style={styles.card}>
        <View aria-live="polite" style={styles.reading}>
          {to ? (
            <>
              <Figure
                testID="ruler-distance"
                size="sm"
                label={t(several ? 'desktop.ruler.total' : 'routes.figures.distance')}
                value={length.value}
                unit={length.unit}
              />
              <Figure
                testID="ruler-bearing"
                size="sm"
                label={t(several ? 'desktop.ruler.lastBearing' : 'desktop.ruler.bearing')}
                value={bearing.value}
                unit={bearing.unit}
              />
            </>
          ) : (
            <Text variant="captionStrong" style={styles.hint}>
              {t(from ? 'desktop.ruler.next' : 'desktop.ruler.first')}
            </Text>
          )}
        </View>
        <IconButton
          immediate
          icon="backspace-outline"
          label={t('desktop.ruler.removeLast')}
          disabled={!from}
          onPress={onRemoveLast}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // Above the scale, and clear of the button column.
  place: {
    position: 'absolute',
    left: 0,
    right: touch.normal + space.md,
    bottom: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingRight: space.xs,
  },
  reading: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  hint: { flexShrink: 1 },
});
