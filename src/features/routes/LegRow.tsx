import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextStyle } from 'react-native';

import type { LatLon, Waypoint } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import { joined } from '../../i18n/joined';
import { bearingDeg, distanceNm } from '../../lib/geo/sphere';
import { figureStyles, space, touch } from '../../theme';
import { Icon, Text, Touchable } from '../../ui';

const FIGURE_WIDTH = 42;

/** That of most rows, so that a list of thousands can jump to any one. */
export function useLegRowHeight(): number {
  return Math.ceil(touch.normal * Math.max(1, useWindowDimensions().fontScale));
}

export function useFigureColumn(width = FIGURE_WIDTH): TextStyle {
  return { minWidth: width * useWindowDimensions().fontScale, textAlign: 'right' };
}

type FigureProps = { value?: string; width?: number };

export function LegFigure({ value, width }: FigureProps): ReactNode {
  return <Text style={[figureStyles.xs, useFigureColumn(width)]}>{value}</Text>;
}

export function LegHead({ gripped, children }: Pick<Props, 'gripped' | 'children'>): ReactNode {
  const { t, format } = useWording();
  const column = useFigureColumn();
  return (
    <View aria-hidden style={[styles.row, styles.head, gripped && styles.headPastGrip]}>
      <Text variant="label" color="muted" style={styles.name}>
        {t('routes.legs.waypoint')}
      </Text>
      <View style={styles.figures}>
        <Text variant="small" color="muted" style={column}>
          {t('routes.legs.bearing', { true: t('units.degreesTrue.symbol') })}
        </Text>
        <Text variant="small" color="muted" style={column}>
          {format.unit('distance')}
        </Text>
        {children}
      </View>
    </View>
  );
}

type Props = {
  /** The first waypoint has no leg that leads to it. */
  from: LatLon | undefined;
  to: Waypoint;
  selected: boolean;
  /** The row has a grip on its left. */
  gripped: boolean;
  onPress: (waypoint: Waypoint) => void;
  /** Further columns, and what a screen reader says for them. */
  children?: ReactNode;
  spokenMore?: string;
};

/** A waypoint with the bearing and length of the leg that ends at it. */
export function LegRow({
  from,
  to,
  selected,
  gripped,
  onPress,
  children,
  spokenMore = '',
}: Props): ReactNode {
  const { t, format } = useWording();
  const minHeight = useLegRowHeight();
  const leg = from && {
    bearing: format.bearing(bearingDeg(from, to)),
    distance: format.distance(distanceNm(from, to), 1),
  };
  const { name } = to;
  const spoken = leg
    ? t('routes.legs.spoken', { name, bearing: leg.bearing.spoken, distance: leg.distance.spoken })
    : t('routes.legs.spokenStart', { name });

  return (
    <Touchable
      testID="route-waypoint"
      aria-label={joined(spoken, spokenMore, to.gate !== undefined && t('tides.form.gate'))}
      aria-current={selected}
      onPress={() => onPress(to)}
      style={[styles.row, styles.fill, { minHeight }, gripped && styles.pastGrip]}
    >
      <Text variant="strong" style={styles.name}>
        {name}
      </Text>
      <View style={styles.figures}>
        {to.gate && !children && <Icon name="waves" size="sm" color="accent" />}
        {leg && (
          <>
            <LegFigure value={leg.bearing.value} />
            <LegFigure value={leg.distance.value} />
          </>
        )}
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Where a name leaves too little room, the figures move under it, so that neither is cut.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  name: { flexShrink: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: space.sm,
  },
  head: { paddingVertical: space.sm },
  pastGrip: { paddingLeft: 0 },
  headPastGrip: { paddingLeft: touch.normal },
  fill: { flex: 1, minWidth: 0 },
});
