import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useStore } from 'zustand';

import type { LatLon } from '../../../contract/records';
import { useServices } from '../../hooks/useServices';
import { useWording } from '../../hooks/useWording';
import type { Target } from '../../lib/ais/target';
import { reliableCourseDeg } from '../../lib/fix';
import { fitViewpoint } from '../../map/fit';
import { offsetOf, type Pixels, type Size } from '../../map/mercator';
import { iconSize, radius, space, useTheme } from '../../theme';
import { Icon, Text } from '../../ui';
import { OwnBoat } from '../chart/OwnBoat';
import { TargetSymbol } from './TargetSymbol';
import { targetColor } from './targetWords';

const PADDING = { top: space.xl, right: space.xl, bottom: space.lg, left: space.xl };

type Props = { target: Target; height: number };

function plot(positions: LatLon[], size: Size): Pixels[] {
  const viewpoint = fitViewpoint(positions, size, PADDING);
  return positions
    .map((position) => offsetOf(viewpoint, position))
    .map(({ x, y }) => ({ x: x + size.width / 2, y: y + size.height / 2 }));
}

const between = (a: Pixels, b: Pixels): object => ({ x1: a.x, y1: a.y, x2: b.x, y2: b.y });

function Run({ from, to, color }: { from: Pixels; to: Pixels; color: string }): ReactNode {
  return (
    <>
      <Line {...between(from, to)} stroke={color} strokeWidth={1.5} strokeDasharray="5 4" />
      <Circle cx={to.x} cy={to.y} r={3.5} fill={color} />
    </>
  );
}

/** Both boats north-up and to scale, each with its run to the closest point of approach. */
export function EncounterPlot({ target, height }: Props): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const { fix, live } = useStore(useServices().position.state);
  const [width, setWidth] = useState(0);
  const { position, encounter } = target;
  if (!fix || !live || !position) return null;

  const courseDeg = reliableCourseDeg(fix);
  const [own, other, ownThen, otherThen] = plot(
    encounter ? [fix, position, encounter.own, encounter.target] : [fix, position],
    { width: width || height, height },
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('ais.plot.label')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.plot, { backgroundColor: colors.raised }]}
    >
      <Svg width="100%" height={height} opacity={width > 0 ? 1 : 0}>
        {encounter ? (
          <>
            <Line {...between(ownThen, otherThen)} stroke={colors.muted} strokeWidth={2} />
            <Run from={own} to={ownThen} color={colors.accent} />
            <Run from={other} to={otherThen} color={colors[targetColor(target)]} />
          </>
        ) : (
          <Line {...between(own, other)} stroke={colors.muted} strokeDasharray="1 4" />
        )}
        <OwnBoat at={own} courseDeg={courseDeg} />
        <TargetSymbol target={target} at={other} />
      </Svg>
      <View style={styles.legend}>
        <Key text={t('ais.plot.own')}>
          <Svg width={iconSize.sm} height={iconSize.sm} viewBox="-14 -14 28 28">
            <OwnBoat at={{ x: 0, y: 0 }} courseDeg={courseDeg} />
          </Svg>
        </Key>
        {encounter && (
          <Key text={t('ais.figure.cpa.label')}>
            <Icon name="ray-start-end" size="sm" color="muted" />
          </Key>
        )}
        <Key text={t('ais.plot.north')}>
          <Icon name="arrow-up" size="sm" color="muted" />
        </Key>
      </View>
    </View>
  );
}

function Key({ text, children }: { text: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.key}>
      {children}
      <Text variant="small" color="muted">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { borderRadius: radius.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, padding: space.sm },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
