import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { barbOf, type BarbPath } from '../../lib/wind/barb';
import type { Wind } from '../../lib/wind/wind';
import { useTheme } from '../../theme';

const SIDE_PX = 40;
const SHAFT_PX = 25;

const drawn = (paths: BarbPath[]): string =>
  paths
    .map((path) => `M${path.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');

type Props = { wind: Wind; lat: number };

export function BarbSymbol({ wind, lat }: Props): ReactNode {
  const { colors } = useTheme();
  const { strokes, pennants } = barbOf(wind, lat, SHAFT_PX);
  const viewBox = `${-SIDE_PX / 2} ${-SIDE_PX / 2} ${SIDE_PX} ${SIDE_PX}`;
  return (
    <Svg aria-hidden width={SIDE_PX} height={SIDE_PX} viewBox={viewBox}>
      <Path d={drawn(pennants)} fill={colors.text} />
      <Path
        d={drawn(strokes)}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
