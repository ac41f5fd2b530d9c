import { useSyncExternalStore } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useWording } from '../../../hooks/useWording';

/** A running stopwatch. It counts from a UTC time, so a restart does not set it back. */
export function useElapsed(since: number): string {
  const { clock, pulse } = useServices();
  const { format } = useWording();
  return useSyncExternalStore(pulse.onBeat, () => format.stopwatch(clock.now() - since));
}
