import { useMemo, type ReactNode } from 'react';
import { G, Line, Rect } from 'react-native-svg';

import type { LatLon } from '../../../../contract/records';
import { useWording } from '../../../hooks/useWording';
import { space, useTheme } from '../../../theme';
import { axisTicks, PlotLabel } from '../../../ui';
import { clockMarks, lightSpans, type Plot } from './plot';

const SHADE = { day: 0, twilight: 0.5, night: 1 };
/** On a light ground, much less of the shade shows the night. */
const LIGHT_GROUND_SHARE = 0.33;
/** The room that a time and a date need. */
const TIME_WIDTH = 48;
const DATE_WIDTH = 96;

type Props = { plot: Plot; place: LatLon; top: number; floor: number };

/** What lies behind the curve: day and night, heights, hours and dates. */
export function PlotGround({ plot, place, top, floor }: Props): ReactNode {
  const { format } = useWording();
  const { colors, palette } = useTheme();
  const share = palette === 'day' ? LIGHT_GROUND_SHARE : 1;
  const { span, x, y } = plot;
  const light = useMemo(() => lightSpans(place, span), [place, span]);
  const [left, right] = [x(span.fromMs), x(span.toMs)];

  const [low, high] = [plot.lowM, plot.highM].map((m) => format.toShown(m, 'length'));
  const ticks = axisTicks(high - low);
  const heightsM = ticks
    .map((tick) => tick + Math.ceil(low / ticks[1]) * ticks[1])
    .filter((tick) => tick <= high)
    .map((tick) => format.toStored(tick, 'length'));
  const sixHourly = clockMarks(span, 6);
  const hours = sixHourly.length * TIME_WIDTH <= right - left ? sixHourly : clockMarks(span, 12);

  return (
    <>
      <Rect x={left} y={top} width={right - left} height={floor - top} fill={colors.raised} />
      {light.map(({ phase, fromMs, toMs }) => (
        <Rect
          key={fromMs}
          x={x(fromMs)}
          y={top}
          width={x(toMs) - x(fromMs)}
          height={floor - top}
          fill={colors.scrim}
          opacity={SHADE[phase] * share}
        />
      ))}
      <PlotLabel x={left - space.xs} y={top - space.sm} anchor="end" text={format.unit('length')} />
      {heightsM.map((heightM) => (
        <G key={heightM}>
          <Line
            x1={left}
            x2={right}
            y1={y(heightM)}
            y2={y(heightM)}
            stroke={colors.muted}
            strokeOpacity={0.18}
          />
          <PlotLabel
            x={left - space.xs}
            y={y(heightM) + space.xs}
            anchor="end"
            text={format.exact(heightM, 'length').value}
          />
        </G>
      ))}
      {hours
        .filter((atMs) => x(atMs) + TIME_WIDTH / 2 <= right)
        .map((atMs) => (
          <G key={atMs}>
            <Line
              x1={x(atMs)}
              x2={x(atMs)}
              y1={floor}
              y2={floor + space.xs}
              stroke={colors.muted}
            />
            <PlotLabel x={x(atMs)} y={floor + space.lg} text={format.time(atMs)} />
          </G>
        ))}
      {clockMarks(span, 24).map((atMs) => (
        <G key={atMs}>
          <Line
            x1={x(atMs)}
            x2={x(atMs)}
            y1={space.xs}
            y2={floor}
            stroke={colors.muted}
            strokeOpacity={0.3}
          />
          {x(atMs) + DATE_WIDTH <= right && (
            <PlotLabel
              x={x(atMs) + space.xs}
              y={top - space.sm}
              anchor="start"
              text={format.date(atMs)}
            />
          )}
        </G>
      ))}
    </>
  );
}
