import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { splitAtMidnight, type DaySpan } from '../../../../lib/timeOfDay';
import { space, useTheme } from '../../../../theme';
import { Text } from '../../../../ui';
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
  const place = (span: DaySpan): ViewStyle => ({
    left: x(span.startMin),
    width: x(span.lengthMin),
  });
  const onAccent = { color: colors.onAccent, backgroundColor: colors.accent };
  const needle = { left: x(nowMin), backgroundColor: colors.text, borderColor: colors.surface };

  return (
    <View style={[styles.lane, { width, backgroundColor: colors.background }]}>
      {ticksMin.slice(1, -1).map((minute) => (
        <View
          key={minute}
          style={[styles.tick, { left: x(minute), backgroundColor: colors.line }]}
        />
      ))}
      {pieces.map((piece, index) => (
        <Bar key={index} kind={piece.kind} style={[styles.piece, place(piece)]} />
      ))}
      <View style={[styles.needle, needle]} />
      {/* Last, so that the needle passes behind the figures. */}
      {pieces
        .filter(({ label, lengthMin }) => label && holdsLabel(lengthMin))
        .map((piece, index) => (
          <View key={index} style={[styles.piece, styles.label, place(piece)]}>
            <Text variant="small" style={piece.kind === 'onNow' && onAccent}>
              {piece.label}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { height: BAR_HEIGHT, borderRadius: space.xs },
  tick: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  piece: { position: 'absolute' },
  label: { top: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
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
