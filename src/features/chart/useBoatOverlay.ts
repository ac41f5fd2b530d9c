import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import type { Overlay } from '../../map/overlay';
import { boatOverlay } from '../../map/overlays/boat';

export function useBoatOverlay(): Overlay {
  const { fix, live } = useStore(useServices().position.state);
  return useMemo(() => boatOverlay(fix, !live), [fix, live]);
}
