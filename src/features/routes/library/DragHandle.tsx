import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { space, touch } from '../../../theme';
import { gripGesture, gripStyle, Icon } from '../../../ui';
import type { RowDrag } from './rowDrag';

type Props = { id: string; drag: RowDrag };

/** For a finger or a mouse. Keyboards and screen readers move a row from its menu. */
export function DragHandle({ id, drag }: Props): ReactNode {
  const pressed = useStore(drag.state, ({ pressedId }) => pressedId === id);
  const gesture = gripGesture({
    take: ({ pageY }, inRowPx) => drag.take(id, pageY, inRowPx),
    follow: ({ pageY }) => drag.follow(pageY),
    release: drag.release,
    cancel: drag.cancel,
  });

  return (
    <View aria-hidden testID="drag-handle" {...gesture} style={styles.handle}>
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
    ...gripStyle,
  },
});
