import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { useWording } from '../../hooks/useWording';
import { clamp, HOUR_MS } from '../../lib/measures';
import type { JudgedGate } from '../../lib/plan/gate';
import { gateWindows } from '../../lib/tide/gates';
import { levelAt, overlap, type Span } from '../../lib/tide/prediction';
import { timeNear } from '../../presenters/gateText';
import { space, useTheme } from '../../theme';
import { PlotLabel } from '../../ui';
import { plotTide } from '../weather/tides/plot';
import { Water } from '../weather/tides/Water';
import { windowPaint } from '../weather/tides/windowPaint';

const MARGIN_MS = 5 * HOUR_MS;
/** Windows that run into each other can last for days. */
const REACH_MS = 26 * HOUR_MS;
const ARRIVAL_BASELINE = 11;
const TOP = 20;
const FLOOR = 64;
const BAR_HEIGHT = 6;
const HEIGHT = 92;
/** Room for the dot at low water. */
const INSET = 6;
const HALF_ARRIVAL_WIDTH = 52;
/** Of a time with its date. */
const LABEL_WIDTH = 100;

type Props = { gate: JudgedGate; leaving: boolean };

/** The tide around the arrival, with the gate's windows under it. The words above say the same. */
export function GateCurve({ gate, leaving }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { tide, rule, arrivalMs, window } = gate;
  const span = {
    fromMs: clamp(window?.fromMs ?? arrivalMs, arrivalMs - REACH_MS, arrivalMs) - MARGIN_MS,
    toMs: clamp(window?.toMs ?? arrivalMs, arrivalMs, arrivalMs + REACH_MS) + MARGIN_MS,
  };
  const plot = plotTide(tide, span, { left: 0, right: width, top: TOP, bottom: FLOOR - INSET });
  const { x } = plot;
  const across = ({ fromMs, toMs }: Span): object => ({ x: x(fromMs), width: x(toMs) - x(fromMs) });
  const arrivalX = x(arrivalMs);
  const named = window && overlap(window, span);

  return (
    <View
      aria-hidden
      style={styles.curve}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Line
            x1={arrivalX}
            x2={arrivalX}
            y1={TOP - space.xs}
            y2={FLOOR + BAR_HEIGHT + 2}
            stroke={colors.muted}
          />
          <Water plot={plot} floor={FLOOR} marked={levelAt(tide, arrivalMs)} />
          {gateWindows(rule, tide).map((open) => {
            const shown = overlap(open, span);
            return (
              shown && (
                <Rect
                  key={open.fromMs}
                  y={FLOOR + 2}
                  height={BAR_HEIGHT}
                  rx={BAR_HEIGHT / 2}
                  {...across(shown)}
                  {...windowPaint(open, colors)}
                />
              )
            );
          })}
          <PlotLabel
            x={clamp(arrivalX, HALF_ARRIVAL_WIDTH, width - HALF_ARRIVAL_WIDTH)}
            y={ARRIVAL_BASELINE}
            color="text"
            text={`${t(leaving ? 'paper.plan.departure' : 'plan.eta')} ${format.time(arrivalMs)}`}
          />
          {named && (
            <PlotLabel
              x={clamp(x((named.fromMs + named.toMs) / 2), LABEL_WIDTH, width - LABEL_WIDTH)}
              y={HEIGHT - space.xs}
              color={window.doubtMs ? 'warning' : 'starboard'}
              text={[window.fromMs, window.toMs]
                .map((atMs) => timeNear(atMs, arrivalMs, wording))
                .join('–')}
            />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ curve: { height: HEIGHT } });
