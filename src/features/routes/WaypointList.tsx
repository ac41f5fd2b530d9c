import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useStore } from 'zustand';

import type { Waypoint } from '../../../contract/records';
import { useTheme } from '../../theme';
import { useLegRowHeight } from './LegRow';
import { OrderGrip } from './OrderGrip';
import type { RowDrag } from './rowDrag';
import { useRowDrag } from './useRowDrag';

/** In heights of the list. Every edit redraws the rows that are mounted, so they are kept few. */
const MOUNTED_WINDOW = 3;

/** How far a row is drawn from its own place while row `from` is dragged over row `to`. */
function shiftOf(index: number, from: number, to: number, tops: readonly number[]): number {
  const heldHeight = tops[from + 1] - tops[from];
  if (index === from) return to > from ? tops[to + 1] - tops[from + 1] : tops[to] - tops[from];
  if (index > from && index <= to) return -heldHeight;
  return index < from && index >= to ? heldHeight : 0;
}

type ShiftedProps = ViewProps & {
  drag: RowDrag<Waypoint, number>;
  shiftFor: (to: number) => number;
};

/** Subscribes to the drag itself, so that a pointer move renders only the rows that shift. */
function Shifted({ drag, shiftFor, style, children }: ShiftedProps): ReactNode {
  const translateY = useStore(drag.state, ({ drop }) => (drop === null ? 0 : shiftFor(drop)));
  return <View style={[style, { transform: [{ translateY }] }]}>{children}</View>;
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
  const { drag, listProps } = useRowDrag<Waypoint, number>(list, MOUNTED_WINDOW, {
    items: waypoints,
    dropAt: (from, { index }) => (index === from ? null : index),
    onDrop: (from, to) => onMove?.(waypoints[from], to),
  });
  const pressedId = useStore(drag.state, (state) => state.pressedId);
  const pressedIndex = waypoints.findIndex(({ id }) => id === pressedId);
  const [headHeight, setHeadHeight] = useState(0);
  // By id, for the rows whose measured height differs from `rowHeight`.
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

  function measure({ id }: Waypoint, height: number): void {
    // On a hidden screen every row measures 0.
    if (height === 0 || Math.abs(height - (heights.get(id) ?? rowHeight)) < 1) return;
    setHeights((known) => new Map(known).set(id, height));
  }

  const drawItem = ({ item, index }: ListRenderItemInfo<Waypoint>): ReactElement => (
    <View
      ref={(view) => drag.setRow(item.id, view)}
      onLayout={({ nativeEvent }) => measure(item, nativeEvent.layout.height)}
    >
      <Shifted
        drag={drag}
        shiftFor={(to) => shiftOf(index, pressedIndex, to, tops)}
        style={[
          rowStyle?.(index),
          item.id === (pressedId ?? selectedId) && { backgroundColor: colors.raised },
        ]}
      >
        {index > 0 && <View style={[styles.line, { backgroundColor: colors.line }]} />}
        {drawRow(
          index,
          onMove && (
            <OrderGrip
              waypoint={item}
              index={index}
              count={waypoints.length}
              drag={drag}
              onMove={onMove}
            />
          ),
        )}
      </Shifted>
    </View>
  );

  return (
    <FlatList
      ref={list}
      data={waypoints}
      {...listProps}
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
