import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { barbOf } from '../../../lib/wind/barb';
import type { Wind } from '../../../lib/wind/wind';
import { useTheme } from '../../../theme';
import { svgLines } from '../../../ui';

const SIDE_PX = 40;
const SHAFT_PX = 25;

type Props = { wind: Wind; lat: number };

export function BarbSymbol({ wind, lat }: Props): ReactNode {
  const { colors } = useTheme();
  const { strokes, pennants } = barbOf(wind, lat, SHAFT_PX);
  const viewBox = `${-SIDE_PX / 2} ${-SIDE_PX / 2} ${SIDE_PX} ${SIDE_PX}`;
  return (
    <Svg aria-hidden width={SIDE_PX} height={SIDE_PX} viewBox={viewBox}>
      <Path d={svgLines(pennants)} fill={colors.text} />
      <Path
        d={svgLines(strokes)}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
