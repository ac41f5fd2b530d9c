import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { useWording } from '../../../hooks/useWording';
import type { Combination } from '../../../lib/route/combine';
import { fitInSquare } from '../../../map/fit';
import { iconSize, radius, space, useTheme } from '../../../theme';
import { Button, Card, Figure, svgPoints, Text } from '../../../ui';
import { useRouteSize } from '../useRouteSize';

const SIDE = 148;
const END_RADIUS = 4.5;
const PART_COLORS = ['accent', 'starboard'] as const;

/** Shows in a route's row how its line is drawn in the preview. */
export function PartNumber({ index }: { index: number }): ReactNode {
  const { format } = useWording();
  const color = PART_COLORS[index];
  return (
    <View style={[styles.number, { borderColor: useTheme().colors[color] }]}>
      <Text variant="captionStrong" color={color}>
        {format.number(index + 1)}
      </Text>
    </View>
  );
}

type Props = { combination: Combination; onSwap: () => void };

/** The joined route from a ring to a dot, with a new leg dashed, beside its totals. */
export function JoinPreview({ combination: { waypoints, stretches }, onSwap }: Props): ReactNode {
  const { t, format } = useWording();
  const { colors } = useTheme();
  const { length } = useRouteSize(waypoints);
  const [first, second] = fitInSquare(stretches, SIDE, space.md);
  const [start, end] = [first[0], second[second.length - 1]];
  const [firstPen, secondPen] = PART_COLORS.map(
    (color) =>
      ({ stroke: colors[color], strokeWidth: 2.5, strokeLinejoin: 'round', fill: 'none' }) as const,
  );

  return (
    <Card testID="join-preview" style={styles.card}>
      <View style={styles.line}>
        <View aria-hidden style={[styles.picture, { backgroundColor: colors.raised }]}>
          <Svg width={SIDE} height={SIDE}>
            <Polyline
              points={svgPoints([first[first.length - 1], second[0]])}
              stroke={colors.warning}
              strokeWidth={2}
              strokeDasharray="4 4"
            />
            <Polyline {...firstPen} points={svgPoints(first)} />
            <Polyline {...secondPen} points={svgPoints(second)} />
            <Circle {...firstPen} cx={start.x} cy={start.y} r={END_RADIUS} fill={colors.raised} />
            <Circle {...secondPen} cx={end.x} cy={end.y} r={END_RADIUS} fill={secondPen.stroke} />
          </Svg>
        </View>
        <View style={styles.totals}>
          <Figure label={t('routes.figures.distance')} value={length.value} unit={length.unit} />
          <Figure label={t('routes.figures.waypoints')} value={format.number(waypoints.length)} />
        </View>
      </View>
      <Button
        variant="secondary"
        icon="swap-vertical"
        label={t('library.join.swap')}
        onPress={onSwap}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  picture: { flex: 3, minWidth: SIDE, alignItems: 'center', borderRadius: radius.sm },
  totals: { flex: 2, gap: space.md },
  number: {
    minWidth: iconSize.md,
    minHeight: iconSize.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
  },
});
