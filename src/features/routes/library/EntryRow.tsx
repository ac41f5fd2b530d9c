import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { useWording } from '../../../hooks/useWording';
import type { Drop } from '../../../lib/library/drop';
import type { Entry } from '../../../lib/library/entries';
import { radius, space, useTheme } from '../../../theme';
import { Text } from '../../../ui';
import { RouteRow } from '../RouteRow';
import type { RowDrag } from '../rowDrag';
import { useActiveRouteId } from '../useActiveRouteId';
import { DragHandle } from './DragHandle';
import { FolderRow } from './FolderRow';

const MARK_PX = 3;

type Props = {
  entry: Entry;
  drag: RowDrag<Entry, Drop>;
  draggable: boolean;
  /** Opens the sheet that moves a row without dragging. */
  onMove: (id: string) => void;
};

function PlainEntryRow({ entry, drag, draggable, onMove }: Props): ReactNode {
  const { id } = entry;
  const { t } = useWording();
  const { colors } = useTheme();
  const activeId = useActiveRouteId();
  const held = useStore(drag.state, (state) => state.held?.id === id);
  const mark = useStore(drag.state, ({ drop }) => (drop?.markedId === id ? drop.mark : null));
  const hasHandle = draggable && (entry.kind === 'route' || entry.folder !== null);

  function content(): ReactNode {
    const move = { icon: 'swap-vertical', onPress: () => onMove(id) } as const;
    if (entry.kind === 'route') {
      return (
        <RouteRow
          route={entry.route}
          active={id === activeId}
          move={{ ...move, label: t('library.move.route') }}
        />
      );
    }
    return entry.folder ? (
      <FolderRow
        folder={entry.folder}
        routes={entry.routes}
        open={entry.open}
        move={{ ...move, label: t('library.move.folder'), disabled: !draggable }}
      />
    ) : (
      <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.unfiled}>
        {t('library.folder.none')}
      </Text>
    );
  }

  return (
    <View
      testID="library-entry"
      ref={(view) => drag.setRow(id, view)}
      style={[
        styles.entry,
        { borderColor: colors.line },
        entry.kind === 'heading' && { backgroundColor: colors.raised },
      ]}
    >
      <View style={[hasHandle && styles.besideHandle, held && styles.held]}>{content()}</View>
      {hasHandle && <DragHandle id={id} drag={drag} />}
      {mark && (
        <View
          testID="drop-mark"
          style={[styles.mark, styles[mark], { borderColor: colors.accent }]}
        />
      )}
    </View>
  );
}

/** Every change rebuilds all entries, so they are compared by their fields. */
export const EntryRow = memo(
  PlainEntryRow,
  ({ entry: a, ...before }, { entry: b, ...now }) => shallow(a, b) && shallow(before, now),
);

const styles = StyleSheet.create({
  entry: { borderTopWidth: 1 },
  besideHandle: { paddingLeft: space.md },
  held: { opacity: 0.35 },
  unfiled: { paddingHorizontal: space.lg, paddingVertical: space.md },
  mark: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  above: { borderTopWidth: MARK_PX },
  below: { borderBottomWidth: MARK_PX },
  into: { borderWidth: MARK_PX, borderRadius: radius.md },
});
