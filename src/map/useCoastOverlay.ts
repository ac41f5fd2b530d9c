import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';

import { useServices } from '../hooks/useServices';
import type { CoastPiece } from '../lib/coast/piece';
import type { Camera, CameraState } from './camera';
import type { Overlay } from './overlay';
import { coastOverlay } from './overlays/coast';
import { COAST_MARGIN_PX, coastArea } from './viewArea';

/** The built-in coast in and around the view. It keeps up during a gesture too. */
export function useCoastOverlay({ state }: Camera, wanted: boolean): Overlay {
  const { coast } = useServices();
  const area = useStore(
    state,
    useShallow(({ viewpoint, size }: CameraState) =>
      wanted && size ? coastArea({ viewpoint, size }, COAST_MARGIN_PX) : null,
    ),
  );
  const drawn = useRef<CoastPiece[]>([]);
  const [overlay, setOverlay] = useState(() => coastOverlay([]));

  useEffect(() => {
    if (!area) return;
    const moved = new AbortController();
    void coast.piecesIn(area, moved.signal).then((found) => {
      if (moved.signal.aborted || shallow(found, drawn.current)) return;
      drawn.current = found;
      setOverlay(coastOverlay(found));
    });
    return () => moved.abort();
  }, [coast, area]);

  return overlay;
}
