import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Camera, CameraState } from './camera';
import { crop, type Frame, hasLeft } from './crop';
import type { Overlay } from './overlay';

/** Crops the overlay that is `crowded`, and keeps up with the view during a gesture too. */
export function useCropped({ state }: Camera, overlays: readonly Overlay[]): Overlay[] {
  const crowd = overlays.find(({ crowded }) => crowded);
  const [frame, setFrame] = useState<Frame | null>(null);
  const next = useStore(
    state,
    useShallow(({ viewpoint, size }: CameraState) =>
      crowd && size && (!frame || hasLeft(frame, { viewpoint, size })) ? { viewpoint, size } : null,
    ),
  );
  if (next) setFrame(next);
  const cropped = useMemo(() => crowd && frame && crop(crowd, frame), [crowd, frame]);
  return overlays.map((overlay) => (overlay === crowd && cropped ? cropped : overlay));
}
