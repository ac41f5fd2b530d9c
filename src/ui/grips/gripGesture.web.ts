import type { DOMAttributes } from 'react';

import type { GripListener } from './grip';

/** Captures the pointer, since react-native-web's list contests the responder at each scroll step. */
export function gripGesture(drag: GripListener): DOMAttributes<HTMLElement> {
  return {
    onPointerDown({ button, isPrimary, currentTarget, pointerId, pageX, pageY }) {
      if (button !== 0 || !isPrimary) return;
      currentTarget.setPointerCapture(pointerId);
      drag.take({ pageX, pageY });
    },
    onPointerMove: (event) => event.isPrimary && drag.follow(event),
    onPointerUp: (event) => event.isPrimary && drag.release(),
    onLostPointerCapture: drag.cancel,
  };
}
