import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Waypoint } from '../../../contract/records';
import { Card } from '../../ui';
import { LegHead, LegRow, useLegRowHeight } from './LegRow';

/** In heights of the list. Every edit redraws the rows that are mounted, so they are kept few. */
const MOUNTED_WINDOW = 3;

type Props = {
  waypoints: readonly Waypoint[];
  /** Marked, and scrolled into view. */
  selectedId: string | null;
  onPress: (waypoint: Waypoint) => void;
};

export function LegTable({ waypoints, selectedId, onPress }: Props): ReactNode {
  const list = useRef<FlatList<Waypoint>>(null);
  const rowHeight = useLegRowHeight();
  const selectedIndex = waypoints.findIndex(({ id }) => id === selectedId);

  useEffect(() => {
    if (selectedIndex < 0) return;
    list.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: false });
  }, [selectedIndex]);

  return (
    <Card list style={styles.card}>
      <LegHead />
      <FlatList
        ref={list}
        data={waypoints}
        windowSize={MOUNTED_WINDOW}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        renderItem={({ item, index }) => (
          <LegRow
            from={waypoints[index - 1]}
            to={item}
            selected={index === selectedIndex}
            onPress={onPress}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexShrink: 1 } });
