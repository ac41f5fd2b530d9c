import type { DOMAttributes } from 'react';

import type { RowDrag } from './rowDrag';

/** Captures the pointer, since react-native-web's list contests the responder at each scroll step. */
export function handleGesture(drag: RowDrag, id: string): DOMAttributes<HTMLElement> {
  return {
    onPointerDown({ button, isPrimary, currentTarget, pointerId, clientY, pageY }) {
      if (button !== 0 || !isPrimary) return;
      currentTarget.setPointerCapture(pointerId);
      drag.take(id, pageY, clientY - currentTarget.getBoundingClientRect().top);
    },
    onPointerMove: ({ isPrimary, pageY }) => isPrimary && drag.follow(pageY),
    onPointerUp: ({ isPrimary }) => isPrimary && drag.release(),
    onLostPointerCapture: drag.cancel,
  };
}
