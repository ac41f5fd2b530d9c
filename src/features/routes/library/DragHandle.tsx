import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Drop } from '../../../lib/library/drop';
import type { Entry } from '../../../lib/library/entries';
import { space, touch } from '../../../theme';
import { gripStyle, Icon } from '../../../ui';
import type { RowDrag } from '../rowDrag';

type Props = { id: string; drag: RowDrag<Entry, Drop> };

/** For a finger or a mouse. Keyboards and screen readers move a row from its menu. */
export function DragHandle({ id, drag }: Props): ReactNode {
  const pressed = useStore(drag.state, ({ pressedId }) => pressedId === id);
  return (
    <View aria-hidden testID="drag-handle" {...drag.gesture(id)} style={styles.handle}>
      <Icon name="drag-vertical" color={pressed ? 'accent' : 'muted'} />
    </View>
  );
}

const styles = StyleSheet.create({
  // It overlaps the thumbnail's left edge, to leave more room for the name on a narrow screen.
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: touch.normal,
    justifyContent: 'center',
    paddingLeft: space.xs / 2,
    pointerEvents: 'box-only',
    ...gripStyle,
  },
});
