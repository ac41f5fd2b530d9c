import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitAtMidnight, type DaySpan } from '../../../lib/timeOfDay';
import { space, useTheme } from '../../../theme';
import { Bar, BAR_HEIGHT, type BarKind } from './Bar';
import type { DayScale } from './scale';

type Props = {
  spans: (DaySpan & { kind: BarKind; label?: string })[];
  scale: DayScale;
  nowMin: number;
};

/** One day from midnight to midnight, with a needle at the present. */
export function Lane({ spans, scale, nowMin }: Props): ReactNode {
  const { colors } = useTheme();
  const { x, width, ticksMin, holdsLabel } = scale;
  const pieces = spans.flatMap((span) =>
    splitAtMidnight(span).map((piece) => ({ ...span, ...piece })),
  );
  const needle = { left: x(nowMin), backgroundColor: colors.text, borderColor: colors.surface };

  return (
    <View style={[styles.lane, { width, backgroundColor: colors.background }]}>
      {ticksMin.slice(1, -1).map((minute) => (
        <View
          key={minute}
          style={[styles.tick, { left: x(minute), backgroundColor: colors.line }]}
        />
      ))}
      {pieces.map(({ kind, label, startMin, lengthMin }, index) => (
        <Bar
          key={index}
          kind={kind}
          label={holdsLabel(lengthMin) ? label : undefined}
          style={[styles.piece, { left: x(startMin), width: x(lengthMin) }]}
        />
      ))}
      <View style={[styles.needle, needle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { height: BAR_HEIGHT, borderRadius: space.xs },
  tick: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  piece: { position: 'absolute' },
  needle: {
    position: 'absolute',
    top: -space.xs,
    bottom: -space.xs,
    width: 4,
    marginLeft: -2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
});
