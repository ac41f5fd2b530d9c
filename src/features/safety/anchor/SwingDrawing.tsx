import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Polyline } from 'react-native-svg';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { reliableCourseDeg } from '../../../lib/fix';
import { offsetOf, type Pixels, type Size } from '../../../map/mercator';
import { useTheme } from '../../../theme';
import { svgPoints } from '../../../ui';
import { OwnBoat } from '../../chart/OwnBoat';
import type { SwingView } from './swingView';
import { useSwing } from './useSwing';

const ANCHOR = 'M0 -6V10M-5 -2H5M-9 3Q-7 10 0 10Q7 10 9 3M0 -6a2.5 2.5 0 1 1 0.01 0';
const DASHES = '6 8';

type Props = {
  view: SwingView;
  size: Size;
  /** From the middle, which it leaves only while it is dragged. */
  anchorAt: Pixels;
  /** Of a circle around it that is not yet watched, and so is dashed. */
  draftRadiusM: number | null;
};

export function SwingDrawing({ view, size, anchorAt, draftRadiusM }: Props): ReactNode {
  const { colors } = useTheme();
  const { anchor, position } = useServices();
  const { point, radiusM, trail } = useStore(anchor.state);
  const { fix, live } = useStore(position.state);
  const light = colors[useSwing().light];
  const radiusPx = radiusM * view.pixelsPerM;
  const watched = offsetOf(view, point ?? view.centre);
  const boat = fix && offsetOf(view, fix);
  const wake = [...trail.map((each) => offsetOf(view, each)), ...(boat ? [boat] : [])];

  return (
    <Svg {...size}>
      <G
        transform={`translate(${size.width / 2} ${size.height / 2})`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <G transform={`translate(${watched.x} ${watched.y})`}>
          <Circle r={radiusPx} fill={colors.surface} />
          <Circle r={radiusPx / 2} stroke={colors.line} />
          <Line x1={-radiusPx} x2={radiusPx} stroke={colors.line} />
          <Line y1={-radiusPx} y2={radiusPx} stroke={colors.line} />
          <Circle
            r={radiusPx}

            stroke={light}
            strokeWidth={2.5}
            strokeDasharray={point ? undefined : DASHES}
          />
        </G>
        <G transform={`translate(${anchorAt.x} ${anchorAt.y})`}>
          {draftRadiusM !== null && (
            <Circle
              r={draftRadiusM * view.pixelsPerM}
              stroke={colors.accent}
              strokeWidth={2.5}
              strokeDasharray={DASHES}
            />
          )}
          {point && (
            <>
              <Circle r={18} fill={colors.raised} stroke={colors.muted} />
              <Path d={ANCHOR} stroke={colors.text} strokeWidth={2} />
            </>
          )}
        </G>
        <Polyline
          points={svgPoints(wake)}
          stroke={colors.accent}
          strokeOpacity={0.5}
          strokeWidth={2}
        />
        {fix && boat && (
          <>
            {live && (
              <Circle
                cx={boat.x}
                cy={boat.y}
                r={(fix.accuracyM ?? 0) * view.pixelsPerM}
                fill={colors.accent}
                fillOpacity={0.15}
              />
            )}
            <OwnBoat
              at={boat}
              courseDeg={reliableCourseDeg(fix)}
              color={live ? 'accent' : 'muted'}
            />
          </>
        )}
      </G>
    </Svg>
  );
}
