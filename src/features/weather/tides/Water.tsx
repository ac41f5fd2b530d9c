import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { Level } from '../../../lib/tide/prediction';
import { useTheme } from '../../../theme';
import type { Plot } from './plot';

type Props = { plot: Plot; floor: number; marked: Level | null };

/** The curve with the water under it, and a dot on one moment. */
export function Water({ plot, floor, marked }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Path d={plot.area(floor)} fill={colors.accent} fillOpacity={0.2} />
      <Path
        d={plot.line}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.25}
        strokeLinejoin="round"
      />
      {marked && (
        <Circle
          cx={plot.x(marked.atMs)}
          cy={plot.y(marked.heightM)}
          r={5}
          fill={colors.text}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      )}
    </>
  );
}
