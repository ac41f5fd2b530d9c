import type { RefObject } from 'react';

import type { LatLon } from '../../../contract/records';
import { useWording } from '../../hooks/useWording';
import type { PlainKey } from '../../i18n/keys';
import type { ChartCamera } from '../../map/camera';
import type { ChartButton } from './ChartControls';

/** The button that brings all of a chart's subject into view. */
export function useFitButton(
  words: PlainKey,
  camera: RefObject<ChartCamera | null>,
  points: readonly LatLon[],
): ChartButton {
  return {
    icon: 'fit-to-screen-outline',
    label: useWording().t(words),
    disabled: points.length === 0,
    onPress: () => camera.current?.fit(points),
  };
}
