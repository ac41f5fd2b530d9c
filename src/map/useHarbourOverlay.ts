import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useLatePart } from '../hooks/useLatePart';
import { useServices } from '../hooks/useServices';
import type { Camera } from './camera';
import type { Overlay } from './overlay';
import { harboursOverlay } from './overlays/places';

/** Farther out, the towns would bury the coast. */
const FROM_ZOOM = 10;
/** More than a large screen holds at that zoom, on all but the most crowded coasts. */
const MAX_SHOWN = 120;
/** A chart that follows the boat moves at each fix, and looks anew only after some miles. */
const CELLS_PER_DEGREE = 10;
/** Lets a pan end, and the chart appear at start-up, before the database is read. */
const SETTLE_MS = 400;

const NONE = harboursOverlay([]);
const coarse = (deg: number): number => Math.round(deg * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;

/** The database's harbours around the middle of the chart, while it is zoomed in. */
export function useHarbourOverlay({ state }: Camera, wanted: boolean): Overlay {
  const harbours = useLatePart(useServices().harbours).value;
  const shown = useStore(state, ({ viewpoint }) => wanted && viewpoint.zoom >= FROM_ZOOM);
  const lat = useStore(state, ({ viewpoint }) => (shown ? coarse(viewpoint.centre.lat) : null));
  const lon = useStore(state, ({ viewpoint }) => (shown ? coarse(viewpoint.centre.lon) : null));
  const [overlay, setOverlay] = useState(NONE);

  useEffect(() => {
    if (!harbours || lat === null || lon === null) return;
    const timer = setTimeout(
      () => setOverlay(harboursOverlay(harbours.search('', { lat, lon }, MAX_SHOWN))),
      SETTLE_MS,
    );
    return () => clearTimeout(timer);
  }, [harbours, lat, lon]);

  return shown ? overlay : NONE;
}
