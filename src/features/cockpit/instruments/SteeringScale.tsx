import type { ReactNode } from 'react';
import Svg, { G, Line, Rect } from 'react-native-svg';

import type { Correction } from '../../../lib/route/guidance';
import { useTheme } from '../../../theme';

/** The scale ends here. A larger correction shows as a full bar. */
const FULL_SCALE_DEG = 30;
const TICK_DEG = 5;
const TICKS_DEG = Array.from(
  { length: (2 * FULL_SCALE_DEG) / TICK_DEG + 1 },
  (_, index) => index * TICK_DEG - FULL_SCALE_DEG,
);
const HEIGHT = 18;
const BAR_HEIGHT = 10;
/** Just under half, which leaves room for the strokes of the outermost ticks. */
const PERCENT_PER_DEG = 49 / FULL_SCALE_DEG;

const across = (deg: number): string => `${50 + deg * PERCENT_PER_DEG}%`;

function tick(deg: number, length: number, color: string): ReactNode {
  const [x, top] = [across(deg), (HEIGHT - length) / 2];
  return <Line key={deg} x1={x} x2={x} y1={top} y2={top + length} stroke={color} strokeWidth={2} />;
}

type Props = { correction: Correction | null };

/** A bar that grows from the middle towards the side to steer to. */
export function SteeringScale({ correction }: Props): ReactNode {
  const { colors } = useTheme();
  const barDeg = Math.min(correction?.deg ?? 0, FULL_SCALE_DEG);
  const toPort = correction?.side === 'port';
  return (
    <Svg width="100%" height={HEIGHT}>
      <G opacity={0.6}>
        {TICKS_DEG.map((deg) =>
          tick(deg, deg % (2 * TICK_DEG) === 0 ? BAR_HEIGHT : 4, colors.muted),
        )}
      </G>
      <Rect
        x={across(toPort ? -barDeg : 0)}
        y={(HEIGHT - BAR_HEIGHT) / 2}
        width={`${barDeg * PERCENT_PER_DEG}%`}
        height={BAR_HEIGHT}
        rx={2}
        fill={toPort ? colors.port : colors.starboard}
      />
      {tick(0, HEIGHT, colors.text)}
    </Svg>
  );
}
