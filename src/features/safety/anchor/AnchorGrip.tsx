import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { PRESS_SLOP_PX } from '../../../map/canvas/props';
import type { Pixels } from '../../../map/mercator';
import { touch } from '../../../theme';
import { gripStyle } from '../../../ui';

type Props = {
  /** How far the finger has come, and null once it is lifted. */
  onDrag: (travel: Pixels | null) => void;
  onDrop: () => void;
};

/** An unseen handle over the anchor in the middle of the plot. A mere tap moves nothing. */
export function AnchorGrip({ onDrag, onDrop }: Props): ReactNode {
  const contact = useRef({ x: 0, y: 0, dragging: false });

  function grab({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    contact.current = { x: pageX, y: pageY, dragging: false };
  }

  function drag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const travel = { x: pageX - contact.current.x, y: pageY - contact.current.y };
    contact.current.dragging ||= Math.hypot(travel.x, travel.y) >= PRESS_SLOP_PX;
    if (contact.current.dragging) onDrag(travel);
  }

  function release(): void {
    onDrop();
    onDrag(null);
  }

  return (
    <View
      testID="anchor-grip"
      collapsable={false}
      style={styles.grip}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={drag}
      onResponderRelease={release}
      onResponderTerminate={() => onDrag(null)}
    />
  );
}

const styles = StyleSheet.create({
  grip: {
    position: 'absolute',
    width: touch.hurried,
    height: touch.hurried,
    ...gripStyle,
  },
});
