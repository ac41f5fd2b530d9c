import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { TideCache } from '../../../../contract/tides';
import { HOUR_MS } from '../../../lib/measures';
import { levelAt } from '../../../lib/tide/prediction';
import { plotTide } from './plot';
import { Water } from './Water';

const BEFORE_MS = 6 * HOUR_MS;
const AFTER_MS = 12 * HOUR_MS;
/** Room for the dot at high and low water. */
const INSET = 6;

type Props = { tide: TideCache; atMs: number; height: number };

/** The hours around one moment, without axes. The words beside it say what it shows. */
export function SmallCurve({ tide, atMs, height }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const span = { fromMs: atMs - BEFORE_MS, toMs: atMs + AFTER_MS };
  const plot = plotTide(tide, span, { left: 0, right: width, top: INSET, bottom: height - INSET });
  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Water plot={plot} floor={height} marked={levelAt(tide, atMs)} />
      </Svg>
    </View>
  );
}
