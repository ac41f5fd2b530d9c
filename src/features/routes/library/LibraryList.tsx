import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';
import { nameOf, type Entry } from '../../../lib/library/entries';
import { Card, useDismissKey, useToast } from '../../../ui';
import { DragLabel } from './DragLabel';
import { EntryRow } from './EntryRow';
import { MoveSheet } from './MoveSheet';
import { createRowDrag } from './rowDrag';

/** In heights of the list. */
const MOUNTED_WINDOW = 5;

type Props = { entries: readonly Entry[]; draggable: boolean };

export function LibraryList({ entries, draggable }: Props): ReactNode {
  const { library, routes, folders } = useServices();
  const { t } = useWording();
  const toast = useToast();
  const focused = useIsFocused();
  const frame = useRef<View>(null);
  const list = useRef<FlatList<Entry>>(null);
  const knownIds = useRef<Set<string>>(null);
  const [drag] = useState(createRowDrag);
  const [movingId, setMovingId] = useState<string | null>(null);
  const dragging = useStore(drag.state, ({ pressedId }) => pressedId !== null);
  const pagesAway = useStore(drag.state, (state) => state.pagesAway);

  useDismissKey(dragging, drag.cancel);
  useEffect(() => drag.cancel, [drag]);
  useEffect(() => {
    drag.attach({
      entries,
      measure: (done) =>
        frame.current?.measure((_x, _y, _width, height, _left, top) => done(top, height)),
      scrollTo: (offset) => list.current?.scrollToOffset({ offset, animated: false }),
      onMove({ entry, from, to }) {
        library.move(entry.id, to);
        toast({
          text: t('library.move.done', { name: nameOf(entry) }),
          onUndo: () => library.move(entry.id, from),
        });
      },
    });
  }, [drag, entries, library, t, toast]);

  // What has just been made or imported is brought into view.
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
    <View ref={frame} collapsable={false} style={styles.shrink}>
      <Card list style={styles.shrink}>
        <FlatList
          ref={list}
          testID="library-list"
          data={entries}
          extraData={draggable}
          // The held row must stay mounted however far the list scrolls, or its gesture would end.
          windowSize={MOUNTED_WINDOW + 2 * pagesAway}
          scrollEnabled={Platform.OS === 'web' || !dragging}
          scrollEventThrottle={1}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.rows}
          onScroll={({ nativeEvent }) => drag.noteScroll(nativeEvent.contentOffset.y)}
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
