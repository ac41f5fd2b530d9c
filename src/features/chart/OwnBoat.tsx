import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { Pixels } from '../../map/mercator';
import { useTheme, type ColorName } from '../../theme';

const HULL = 'M0 -11Q7 -3 5 9H-5Q-7 -3 0 -11Z';

type Props = { at: Pixels; courseDeg: number | null; color?: ColorName };

/** The own boat in a drawn plot: a hull on its course, or a dot without one. */
export function OwnBoat({ at, courseDeg, color = 'accent' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${at.x} ${at.y}) rotate(${courseDeg ?? 0})`} fill={colors[color]}>
      {courseDeg === null ? <Circle r={6} /> : <Path d={HULL} />}
    </G>
  );
}
