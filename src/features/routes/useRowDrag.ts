import { useEffect, useState, type RefObject } from 'react';
import { Platform, type FlatList, type ScrollViewProps, type View } from 'react-native';
import { useStore } from 'zustand';

import { useDismissKey } from '../../ui';
import { createRowDrag, type DragRules, type RowDrag } from './rowDrag';

type Reordering<Item, Drop> = {
  drag: RowDrag<Item, Drop>;
  listProps: ScrollViewProps & { windowSize: number };
};

/** Lets a list's rows be dragged. `windowSize` is the list's own while nothing is dragged. */
export function useRowDrag<Item extends { id: string }, Drop>(
  list: RefObject<FlatList<Item> | null>,
  windowSize: number,
  rules: DragRules<Item, Drop>,
): Reordering<Item, Drop> {
  const [drag] = useState(createRowDrag<Item, Drop>);
  const dragging = useStore(drag.state, ({ pressedId }) => pressedId !== null);
  const pagesAway = useStore(drag.state, (state) => state.pagesAway);

  useDismissKey(dragging, drag.cancel);
  useEffect(() => drag.cancel, [drag]);
  useEffect(() => {
    drag.attach({
      ...rules,
      viewport: () => (list.current?.getNativeScrollRef() as View | null)?.getBoundingClientRect(),
      scrollTo: (offset) => list.current?.scrollToOffset({ offset, animated: false }),
    });
  });

  return {
    drag,
    listProps: {
      // The held row must stay mounted however far the list scrolls, or its gesture would end.
      windowSize: windowSize + 2 * pagesAway,
      scrollEnabled: Platform.OS === 'web' || !dragging,
      scrollEventThrottle: 1,
      onScroll: ({ nativeEvent }) => drag.setScrolled(nativeEvent.contentOffset.y),
    },
  };
}
