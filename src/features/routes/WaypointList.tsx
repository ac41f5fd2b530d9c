import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Waypoint } from '../../../contract/records';
import { useTheme } from '../../theme';
import { useLegRowHeight } from './LegRow';
import { OrderGrip } from './OrderGrip';

/** In heights of the list. Every edit redraws the rows that are mounted, so they are kept few. */
const MOUNTED_WINDOW = 3;

type Held = { from: number; to: number };

/** How far a row is drawn from its own place while one is being dragged. */
function shiftOf(index: number, { from, to }: Held, tops: readonly number[]): number {
  const heldHeight = tops[from + 1] - tops[from];
  if (index === from) return to > from ? tops[to + 1] - tops[from + 1] : tops[to] - tops[from];
  if (index > from && index <= to) return -heldHeight;
  return index < from && index >= to ? heldHeight : 0;
}

type Props = {
  waypoints: readonly Waypoint[];
  /** Marked, and scrolled into view. */
  selectedId?: string | null;
  /** Gives each row a grip that moves it to another place in the route. */
  onMove?: (waypoint: Waypoint, index: number) => void;
  drawRow: (index: number, grip: ReactNode) => ReactNode;
  rowStyle?: (index: number) => StyleProp<ViewStyle>;
  /** These two scroll with the rows. */
  head?: ReactNode;
  foot?: ReactElement;
};

export function WaypointList({
  waypoints,
  selectedId,
  onMove,
  drawRow,
  rowStyle,
  head,
  foot,
}: Props): ReactNode {
  const { colors } = useTheme();
  const list = useRef<FlatList<Waypoint>>(null);
  const rowHeight = useLegRowHeight();
  const [held, setHeld] = useState<Held | null>(null);
  const [headHeight, setHeadHeight] = useState(0);
  // By id, for the rows that turned out higher than a plain one.
  const [heights, setHeights] = useState<ReadonlyMap<string, number>>(new Map());
  const selectedIndex = waypoints.findIndex(({ id }) => id === selectedId);

  const tops = useMemo(() => {
    const sums = [headHeight];
    waypoints.forEach(({ id }, index) => sums.push(sums[index] + (heights.get(id) ?? rowHeight)));
    return sums;
  }, [waypoints, heights, headHeight, rowHeight]);

  useEffect(() => {
    if (selectedIndex < 0) return;
    list.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: false });
  }, [selectedIndex]);

  function hover(from: number, to: number | null): void {
    if (to !== held?.to) setHeld(to === null ? null : { from, to });
  }

  function measure({ id }: Waypoint, height: number): void {
    // A screen that lies behind another measures as nothing.
    if (height === 0 || Math.abs(height - (heights.get(id) ?? rowHeight)) < 1) return;
    setHeights((known) => new Map(known).set(id, height));
  }

  const drawItem = ({ item, index }: ListRenderItemInfo<Waypoint>): ReactElement => (
    <View
      onLayout={({ nativeEvent }) => measure(item, nativeEvent.layout.height)}
      style={[
        rowStyle?.(index),
        index === (held?.from ?? selectedIndex) && { backgroundColor: colors.raised },
        held && { transform: [{ translateY: shiftOf(index, held, tops) }] },
      ]}
    >
      {index > 0 && <View style={[styles.line, { backgroundColor: colors.line }]} />}
      {drawRow(
        index,
        onMove && (
          <OrderGrip
            name={item.name}
            index={index}
            count={waypoints.length}
            onHover={(to) => hover(index, to)}
            onMove={(to) => onMove(item, to)}
          />
        ),
      )}
    </View>
  );

  return (
    <FlatList
      ref={list}
      data={waypoints}
      windowSize={MOUNTED_WINDOW}
      scrollEnabled={!held}
      keyboardShouldPersistTaps="handled"
      getItemLayout={(_, index) => ({
        index,
        length: tops[index + 1] - tops[index],
        offset: tops[index],
      })}
      renderItem={drawItem}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => setHeadHeight(nativeEvent.layout.height)}>{head}</View>
      }
      ListFooterComponent={foot}
    />
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, left: 0, right: 0, height: 1 },
});
