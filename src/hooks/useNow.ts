import { useSyncExternalStore } from 'react';

import { SECOND_MS } from '../lib/measures';
import { useServices } from './useServices';

/** The present in UTC, rounded down to a step. The view renders again at each step. */
export function useNow(stepMs: number = SECOND_MS): number {
  const { clock, pulse } = useServices();
  return useSyncExternalStore(pulse.onBeat, () => Math.floor(clock.now() / stepMs) * stepMs);
}
