import type { ViewProps } from 'react-native';

import type { RowDrag } from './rowDrag';

export function handleGesture(drag: RowDrag, id: string): ViewProps {
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }) {
      drag.take(id, nativeEvent.pageY, nativeEvent.locationY);
      // Keeps Android's list from taking the gesture for a scroll.
      return true;
    },
    onResponderMove: ({ nativeEvent }) => drag.follow(nativeEvent.pageY),
    onResponderRelease: drag.release,
    onResponderTerminate: drag.cancel,
  };
}
