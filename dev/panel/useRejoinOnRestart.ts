import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../src/hooks/useServices';
import { distanceNm } from '../../src/lib/geo/sphere';
import type { Link } from '../browser/link';

const PASSAGE_KEY = 'alidade-dev-passage';
const CAUGHT_UP_NM = 0.1;

/** A restart puts the yacht back at her start, while the app remembers a later leg. */
export function useRejoinOnRestart(link: Link): void {
  const { helm, position } = useServices();
  const passageId = useStore(link.simulator, ({ status }) => status.passageId);
  useEffect(() => {
    const stop = position.onFix((fix) => {
      // The app takes a few seconds to believe the jump.
      const { yacht } = link.simulator.getState().status;
      if (yacht && distanceNm(yacht, fix) > CAUGHT_UP_NM) return;
      stop();
      if ((localStorage.getItem(PASSAGE_KEY) ?? passageId) !== passageId) helm.rejoin();
      localStorage.setItem(PASSAGE_KEY, passageId);
    });
    return stop;
  }, [helm, position, link, passageId]);
}
