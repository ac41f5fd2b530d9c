import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import type { LatLon } from '../../../../contract/records';
import type { TideCache } from '../../../../contract/tides';
import { useWording } from '../../../hooks/useWording';
import { clamp } from '../../../lib/measures';
import type { GateWindow } from '../../../lib/tide/gates';
import { isNegligible, isWithin, levelAt, turnsIn, type Span } from '../../../lib/tide/prediction';
import { space, useTheme } from '../../../theme';
import { PlotLabel } from '../../../ui';
import { plotTide } from './plot';
import { PlotGround } from './PlotGround';
import { Water } from './Water';
import { windowPaint } from './windowPaint';

export const AXIS_WIDTH = 28;
const TOP = 24;
const FLOOR = 232;
/** Above high water and below low water, for two lines of text. */
const LABEL_ROOM = 42;
const LINE_HEIGHT = 13;
const HALF_LABEL_WIDTH = 20;
const LANES_TOP = FLOOR + space.xl;
const LANE_HEIGHT = 34;

/** A gate, with the part of the span that its tide covers and the times at which it is open. */
export type Lane = { name: string; known: Span; windows: GateWindow[] };

export function plotHeight(laneCount: number): number {
  return LANES_TOP + laneCount * LANE_HEIGHT;
}

type Props = {
  width: number;
  tide: TideCache;
  place: LatLon;
  span: Span;
  lanes: Lane[];
  nowMs: number;
  cursorMs: number;
};

export function TidePlot({ width, tide, place, span, lanes, nowMs, cursorMs }: Props): ReactNode {
  const { t, format } = useWording();
  const { colors } = useTheme();
  const box = { left: AXIS_WIDTH, right: width, top: TOP + LABEL_ROOM, bottom: FLOOR - LABEL_ROOM };
  const plot = plotTide(tide, span, box);
  const { x, y } = plot;
  const turns = isNegligible(tide) ? [] : turnsIn(tide, span);
  const upright = (atMs: number): object => ({ x1: x(atMs), x2: x(atMs), y1: TOP, y2: FLOOR });
  const across = ({ fromMs, toMs }: Span): object => ({ x: x(fromMs), width: x(toMs) - x(fromMs) });

  return (
    <Svg width={width} height={plotHeight(lanes.length)} style={styles.plot}>
      <PlotGround plot={plot} place={place} top={TOP} floor={FLOOR} />
      {isWithin(span, nowMs) && (
        <Line {...upright(nowMs)} stroke={colors.muted} strokeDasharray="3 3" />
      )}
      {cursorMs !== nowMs && (
        <Line {...upright(cursorMs)} stroke={colors.accent} strokeWidth={1.5} strokeOpacity={0.6} />
      )}
      <Water plot={plot} floor={FLOOR} marked={levelAt(tide, cursorMs)} />
      {turns.map(({ kind, atMs, heightM }) => {
        const middle = clamp(x(atMs), AXIS_WIDTH + HALF_LABEL_WIDTH, width - HALF_LABEL_WIDTH);
        const first =
          y(heightM) + (kind === 'HW' ? -space.sm - LINE_HEIGHT : space.xs + LINE_HEIGHT);
        return (
          <G key={atMs}>
            <Circle cx={x(atMs)} cy={y(heightM)} r={3} fill={colors.accent} />
            <PlotLabel x={middle} y={first} color="text" text={t(`tides.short.${kind}`)} />
            <PlotLabel x={middle} y={first + LINE_HEIGHT} color="text" text={format.time(atMs)} />
          </G>
        );
      })}
      {lanes.map(({ name, known, windows }, index) => {
        const top = plotHeight(index);
        const bar = { y: top + space.lg + space.xs, height: space.sm, rx: space.xs };
        return (
          <G key={index}>
            <PlotLabel
              x={AXIS_WIDTH}
              y={top + LINE_HEIGHT}
              anchor="start"
              color="starboard"
              text={t('tides.gates.lane', { name })}
            />
            <Rect {...bar} {...across(known)} fill={colors.raised} />
            {windows.map((open) => (
              <Rect key={open.fromMs} {...bar} {...across(open)} {...windowPaint(open, colors)} />
            ))}
          </G>
        );
      })}
    </Svg>
  );
}

// Touches must land on the frame around it, as their place is given within what was touched.
const styles = StyleSheet.create({ plot: { position: 'absolute', pointerEvents: 'none' } });
