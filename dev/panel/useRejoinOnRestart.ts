import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../src/hooks/useServices';
import type { Link } from '../browser/link';

const PASSAGE_KEY = 'alidade-dev-passage';

/** A restart puts the yacht back at her start, while the app remembers a later leg. */
export function useRejoinOnRestart(link: Link): void {
  const { helm, position } = useServices();
  const passageId = useStore(link.simulator, ({ status }) => status.passageId);
  useEffect(() => {
    const stop = position.onFix(() => {
      stop();
      if ((localStorage.getItem(PASSAGE_KEY) ?? passageId) !== passageId) helm.rejoin();
      localStorage.setItem(PASSAGE_KEY, passageId);
    });
    return stop;
  }, [helm, position, passageId]);
}
