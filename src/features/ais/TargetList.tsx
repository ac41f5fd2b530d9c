import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { space, useTheme } from '../../theme';
import { cardSlices } from '../../ui';
import { TargetHead } from './TargetHead';
import { TargetRow } from './TargetRow';

type Props = {
  /** Scrolls with the rows. */
  header: ReactNode;
  empty: ReactNode;
  onOpen: (mmsi: string) => void;
};

/** Looks like one card, but each row draws its own part, as only those in view are mounted. */
export function TargetList({ header, empty, onOpen }: Props): ReactNode {
  const { colors } = useTheme();
  const { targets, selectedMmsi } = useStore(useServices().lookout.state);
  const slice = [
    cardSlices.each,
    styles.slice,
    { backgroundColor: colors.surface, borderColor: colors.line },
  ];

  const head = (
    <View style={[slice, cardSlices.first]}>
      <TargetHead />
    </View>
  );

  return (
    <FlatList
      data={targets}
      keyExtractor={({ mmsi }) => mmsi}
      // Every mounted row is drawn again each second.
      windowSize={3}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {targets.length > 0 ? head : empty}
        </View>
      }
      renderItem={({ item, index }) => (
        <View style={[slice, index === targets.length - 1 && cardSlices.last]}>
          <TargetRow
            target={item}
            selected={item.mmsi === selectedMmsi}
            onPress={() => onOpen(item.mmsi)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The rows scroll on through the screen's bottom margin.
  list: { marginBottom: -space.lg },
  content: { paddingBottom: space.lg },
  header: { gap: space.md },
  slice: { overflow: 'hidden' },
});
