import type { ViewProps } from 'react-native';

import type { GripListener } from './grip';

export function gripGesture(drag: GripListener): ViewProps {
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }) {
      drag.take(nativeEvent);
      // Keeps Android's list from taking the gesture for a scroll.
      return true;
    },
    onResponderMove: ({ nativeEvent }) => drag.follow(nativeEvent),
    onResponderRelease: drag.release,
    onResponderTerminate: drag.cancel,
  };
}
