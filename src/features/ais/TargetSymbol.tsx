import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { Target } from '../../lib/ais/target';
import { reliableCourseDeg } from '../../lib/fix';
import type { Pixels } from '../../map/mercator';
import { useTheme } from '../../theme';
import { targetColor } from './targetWords';

const OUTLINES = {
  ship: 'M0 -10L6 8L0 5L-6 8Z',
  aid: 'M0 -8L8 0L0 8L-8 0Z',
  aircraft: 'M0 -9V8M0 -3L-9 2M0 -3L9 2M0 7L-4 9M0 7L4 9',
  beacon: 'M-9 0a9 9 0 1 0 18 0a9 9 0 1 0 -18 0M-6 -6L6 6M6 -6L-6 6',
};
/** A ship with no heading or course. */
const DOT = 'M-5 0a5 5 0 1 0 10 0a5 5 0 1 0 -10 0';

type Props = { target: Target; at: Pixels };

/** Goes inside an Svg, and reaches 12 from its centre. */
export function TargetSymbol({ target, at }: Props): ReactNode {
  const { colors } = useTheme();
  const ink = colors[targetColor(target)];
  const turns = target.kind === 'ship' || target.kind === 'aircraft';
  const bowDeg = turns ? (target.headingDeg ?? reliableCourseDeg(target)) : 0;
  return (
    <Path
      d={bowDeg === null ? DOT : OUTLINES[target.kind]}
      transform={`translate(${at.x} ${at.y}) rotate(${bowDeg ?? 0})`}
      fill={target.dangerous ? ink : colors.surface}
      stroke={ink}
      strokeWidth={1.75}
      strokeLinejoin="round"
    />
  );
}
