import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import type { FuelSystem } from '../../../../contract/records';
import { useWording } from '../../../hooks/useWording';
import { curveLph } from '../../../lib/fuel/curve';
import { space, textStyles, useTheme } from '../../../theme';
import { axisTicks, PlotLabel, svgLines } from '../../../ui';

export const PLOT_HEIGHT = 200;
const MARGIN = { top: space.xxl, right: space.lg, bottom: space.xl, left: space.xxl + space.xs };
const SAMPLES = 120;
/** Shows how the curve goes on past its fastest point. */
const OVERSHOOT = 1.15;
const POINT_RADIUS = 7;
/** Fits inside a point, as boats mostly run at the speed of one. */
const NOW_RADIUS = 4.5;

type Props = { width: number; system: FuelSystem; factor: number; sogKn: number | null };

/** The calibrated curve as a solid line, over the dashed one through the points as entered. */
export function ConsumptionPlot({ width, system, factor, sogKn }: Props): ReactNode {
  const { format } = useWording();
  const { colors } = useTheme();
  const points = [system.displacement, system.planing].filter((point) => point !== null);

  const fastestKn = Math.max(sogKn ?? 0, ...points.map(({ speedKn }) => speedKn * OVERSHOOT));
  const speedsKn = axisTicks(format.toShown(fastestKn, 'speed')).map((tick) =>
    format.toStored(tick, 'speed'),
  );
  const topKn = Math.max(...speedsKn);
  const highestLph = curveLph(system, topKn) * Math.max(1, factor);
  const ratesLph = axisTicks(format.toShown(highestLph, 'fuelRate')).map((tick) =>
    format.toStored(tick, 'fuelRate'),
  );
  const topLph = Math.max(...ratesLph);

  const x = (speedKn: number): number =>
    MARGIN.left + (speedKn / topKn) * (width - MARGIN.left - MARGIN.right);
  const y = (lph: number): number =>
    MARGIN.top + (1 - lph / topLph) * (PLOT_HEIGHT - MARGIN.top - MARGIN.bottom);

  function curve(scale: number): string {
    const samplesKn = Array.from({ length: SAMPLES + 1 }, (_, index) => (topKn * index) / SAMPLES);
    return svgLines([samplesKn.map((kn) => ({ x: x(kn), y: y(curveLph(system, kn) * scale) }))]);
  }

  const calibrated = curve(factor);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <PlotLabel
        x={0}
        y={textStyles.small.fontSize}
        anchor="start"
        text={format.unit('fuelRate')}
      />
      {ratesLph.map((lph) => (
        <G key={lph}>
          <Line x1={x(0)} x2={x(topKn)} y1={y(lph)} y2={y(lph)} stroke={colors.line} />
          <PlotLabel
            x={x(0) - space.sm}
            y={y(lph) + space.xs}
            anchor="end"
            text={format.exact(lph, 'fuelRate').value}
          />
        </G>
      ))}
      {speedsKn.slice(1, -1).map((kn) => (
        <PlotLabel
          key={kn}
          x={x(kn)}
          y={PLOT_HEIGHT - space.xs}
          text={format.exact(kn, 'speed').value}
        />
      ))}
      <PlotLabel x={x(topKn)} y={PLOT_HEIGHT - space.xs} text={format.unit('speed')} />

      <Path d={`${calibrated}V${y(0)}Z`} fill={colors.accent} fillOpacity={0.14} />
      <Path d={curve(1)} fill="none" stroke={colors.muted} strokeDasharray="4 4" />
      <Path d={calibrated} fill="none" stroke={colors.accent} strokeWidth={2.5} />
      {points.map(({ speedKn, lph }) => (
        <Circle
          key={speedKn}
          cx={x(speedKn)}
          cy={y(lph)}
          r={POINT_RADIUS}
          fill={colors.surface}
          stroke={colors.text}
          strokeWidth={2}
        />
      ))}
      {sogKn !== null && (
        <G>
          <Line x1={x(sogKn)} x2={x(sogKn)} y1={y(0)} y2={y(topLph)} stroke={colors.accent} />
          <Circle
            cx={x(sogKn)}
            cy={y(curveLph(system, sogKn) * factor)}
            r={NOW_RADIUS}
            fill={colors.accent}
          />
        </G>
      )}
    </Svg>
  );
}
