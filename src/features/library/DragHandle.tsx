import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { space, touch } from '../../theme';
import { Icon } from '../../ui';
import { handleGesture } from './handleGesture';
import type { RowDrag } from './rowDrag';

type Props = { id: string; drag: RowDrag };

/** For a finger or a mouse. Keyboards and screen readers move a row from its menu. */
export function DragHandle({ id, drag }: Props): ReactNode {
  const pressed = useStore(drag.state, ({ pressedId }) => pressedId === id);

  return (
    <View aria-hidden testID="drag-handle" {...handleGesture(drag, id)} style={styles.handle}>
      <Icon name="drag-vertical" color={pressed ? 'accent' : 'muted'} />
    </View>
  );
}

const styles = StyleSheet.create({
  // It reaches over the start of the thumbnail, which leaves a narrow row more room for its name.
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: touch.normal,
    justifyContent: 'center',
    paddingLeft: space.xs / 2,
    pointerEvents: 'box-only',
    ...Platform.select({
      web: { cursor: 'grab', touchAction: 'none', userSelect: 'none' } as object,
    }),
  },
});
