import type { RectProps } from 'react-native-svg';

import type { GateWindow } from '../../../lib/tide/gates';
import type { ColorName } from '../../../theme';

/** An uncertain window is hollow, so that it is not told by its colour alone. */
export function windowPaint({ doubtMs }: GateWindow, colors: Record<ColorName, string>): RectProps {
  return doubtMs
    ? { fill: 'none', stroke: colors.warning, strokeWidth: 1.5, strokeDasharray: '4 3' }
    : { fill: colors.starboard };
}
