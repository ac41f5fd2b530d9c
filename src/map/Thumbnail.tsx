import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { LatLon } from '../../contract/records';
import { radius, useTheme } from '../theme';
import { Icon, svgLines } from '../ui';
import { fitInSquare } from './fit';

const SIZE = 56;
const MARGIN = 9;
const END_RADIUS = 2.5;

type Props = { paths: readonly (readonly LatLon[])[] };

/** The shape of a track or route for a list row: north up, from a ring to a dot. */
export function Thumbnail({ paths }: Props): ReactNode {
  const { accent, raised } = useTheme().colors;
  const drawn = fitInSquare(paths, SIZE, MARGIN);
  const [start, end] = [drawn.at(0)?.at(0), drawn.at(-1)?.at(-1)];
  const outline = svgLines(drawn);
  const pen = { stroke: accent, strokeWidth: 1.5 };
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: raised }]}>
      {start && end ? (
        <Svg width={SIZE} height={SIZE}>
          <Path {...pen} d={outline} fill="none" strokeLinecap="round" strokeLinejoin="round" />
          <Circle {...pen} cx={start.x} cy={start.y} r={END_RADIUS} fill={raised} />
          <Circle {...pen} cx={end.x} cy={end.y} r={END_RADIUS} fill={accent} />
        </Svg>
      ) : (
        <Icon name="map-marker-off-outline" color="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
