import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import type { Waypoint } from '../../../contract/records';
import { useTheme } from '../../theme';
import { Card } from '../../ui';
import { LegHead, LegRow, useLegRowHeight } from './LegRow';
import { OrderGrip } from './OrderGrip';

/** In heights of the list. Every edit redraws the rows that are mounted, so they are kept few. */
const MOUNTED_WINDOW = 3;

type Held = { from: number; to: number };

/** How many places a row is drawn from its own while one is being dragged. */
function shiftOf(index: number, { from, to }: Held): number {
  if (index === from) return to - from;
  if (index > from && index <= to) return -1;
  return index < from && index >= to ? 1 : 0;
}

type Props = {
  waypoints: readonly Waypoint[];
  /** Marked, and scrolled into view. */
  selectedId: string | null;
  onPress: (waypoint: Waypoint) => void;
  /** Gives each row a grip that moves it to another place in the route. */
  onMove?: (waypoint: Waypoint, index: number) => void;
};

export function LegTable({ waypoints, selectedId, onPress, onMove }: Props): ReactNode {
  const { colors } = useTheme();
  const list = useRef<FlatList<Waypoint>>(null);
  const rowHeight = useLegRowHeight();
  const [held, setHeld] = useState<Held | null>(null);
  const selectedIndex = waypoints.findIndex(({ id }) => id === selectedId);
  const gripped = onMove !== undefined;

  useEffect(() => {
    if (selectedIndex < 0) return;
    list.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: false });
  }, [selectedIndex]);

  function hover(from: number, to: number | null): void {
    if (to !== held?.to) setHeld(to === null ? null : { from, to });
  }

  const drawRow = ({ item, index }: ListRenderItemInfo<Waypoint>): ReactElement => (
    <View
      style={[
        styles.row,
        index === (held?.from ?? selectedIndex) && { backgroundColor: colors.raised },
        { transform: [{ translateY: held ? shiftOf(index, held) * rowHeight : 0 }] },
      ]}
    >
      {index > 0 && <View style={[styles.line, { backgroundColor: colors.line }]} />}
      {gripped && (
        <OrderGrip
          name={item.name}
          index={index}
          count={waypoints.length}
          onHover={(to) => hover(index, to)}
          onMove={(to) => onMove(item, to)}
        />
      )}
      <LegRow
        from={waypoints[index - 1]}
        to={item}
        selected={index === selectedIndex}
        gripped={gripped}
        onPress={onPress}
      />
    </View>
  );

  return (
    <Card list style={styles.card}>
      <LegHead gripped={gripped} />
      <FlatList
        ref={list}
        data={waypoints}
        windowSize={MOUNTED_WINDOW}
        scrollEnabled={!held}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        renderItem={drawRow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  row: { flexDirection: 'row' },
  line: { position: 'absolute', top: 0, left: 0, right: 0, height: 1 },
});
