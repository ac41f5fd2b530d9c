import { useEffect, useMemo } from 'react';

import type { Camera } from '../camera';

/** A moving chart reports every frame, so this long without a report means that it stands. */
const QUIET_MS = 300;

type Touches = Record<'onTouchStart' | 'onTouchMove' | 'onTouchEnd', () => void>;

function watchRest(camera: Camera): { touches: Touches; restart(): void; cancel(): void } {
  let lifted = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => clearTimeout(timer);

  function restart(): void {
    cancel();
    const { moving, viewpoint } = camera.state.getState();
    if (lifted && moving) timer = setTimeout(() => camera.settled(viewpoint), QUIET_MS);
  }

  const touched = (ended: boolean) => (): void => {
    lifted = ended;
    restart();
  };

  const touches = {
    onTouchStart: touched(false),
    onTouchMove: touched(false),
    onTouchEnd: touched(true),
  };
  return { touches, restart, cancel };
}

/**
 * On iOS, a touch that cuts a zoom or a glide short swallows the event that ends it. So the chart
 * has also come to rest once the finger has lifted and nothing moves. Gives the map's handlers.
 */
export function useRest(camera: Camera): Touches {
  const { touches, restart, cancel } = useMemo(() => watchRest(camera), [camera]);

  useEffect(() => {
    const unsubscribe = camera.state.subscribe(restart);
    return () => {
      unsubscribe();
      cancel();
    };
  }, [camera, restart, cancel]);

  return touches;
}
