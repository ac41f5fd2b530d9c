import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { dropAt, slotOf, type Drop } from '../../../lib/library/drop';
import { nameOf, type Entry } from '../../../lib/library/entries';
import { Card, useToast } from '../../../ui';
import { useRowDrag } from '../useRowDrag';
import { DragLabel } from './DragLabel';
import { EntryRow } from './EntryRow';
import { MoveSheet } from './MoveSheet';

/** In heights of the list. */
const MOUNTED_WINDOW = 5;

type Props = { entries: readonly Entry[]; draggable: boolean };

export function LibraryList({ entries, draggable }: Props): ReactNode {
  const { library, routes, folders } = useServices();
  const { t } = useWording();
  const toast = useToast();
  const focused = useIsFocused();
  const list = useRef<FlatList<Entry>>(null);
  const knownIds = useRef<Set<string>>(null);
  const [movingId, setMovingId] = useState<string | null>(null);
  const { drag, listProps } = useRowDrag<Entry, Drop>(list, MOUNTED_WINDOW, {
    items: entries,
    dropAt: (index, spot) => dropAt(entries, index, spot),
    onDrop(index, { place }) {
      const entry = entries[index];
      library.move(entry.id, place);
      toast({
        text: t('library.move.done', { name: nameOf(entry) }),
        onUndo: () => library.move(entry.id, slotOf(entries, index)),
      });
    },
  });

  // Scrolls to a route or folder that has just been made or imported.
  useEffect(() => {
    if (!focused) return;
    const known = knownIds.current;
    const ids = new Set(
      [...routes.state.getState().items, ...folders.state.getState().items].map(({ id }) => id),
    );
    const index = known ? entries.findIndex(({ id }) => ids.has(id) && !known.has(id)) : -1;
    knownIds.current = ids;
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [entries, focused, folders, routes]);

  return (
    <View style={styles.shrink}>
      <Card list style={styles.shrink}>
        <FlatList
          ref={list}
          testID="library-list"
          data={entries}
          extraData={draggable}
          {...listProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.rows}
          onScrollToIndexFailed={({ index, averageItemLength }) =>
            list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
          }
          renderItem={({ item }) => (
            <EntryRow entry={item} drag={drag} draggable={draggable} onMove={setMovingId} />
          )}
        />
      </Card>
      <DragLabel drag={drag} />
      {movingId !== null && <MoveSheet id={movingId} onClose={() => setMovingId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  // Hides the first row's line, which would double the card's.
  rows: { marginTop: -1 },
});
