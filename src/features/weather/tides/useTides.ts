import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { TideCache } from '../../../../contract/tides';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import type { BackendProblem } from '../../../lib/backend';
import { MINUTE_MS } from '../../../lib/measures';
import { findTide, targetKey, type TideTarget } from '../../../lib/tide/stored';

export type TideView = {
  tide: TideCache | null;
  /** The tide is only that of the nearest stored station. */
  substitute: boolean;
  problem: BackendProblem | null;
};

/** The stored tide for each target. What is lacking is fetched while the view is shown. */
export function useTides(targets: readonly TideTarget[]): TideView[] {
  const { tides } = useServices();
  const nowMs = useNow(MINUTE_MS);
  const { stored } = useStore(tides.state);
  const attempts = useStore(tides.attempts);
  useEffect(() => targets.forEach(tides.want));

  return targets.map((target) => ({
    ...(findTide(stored, target, nowMs) ?? { tide: null, substitute: false }),
    problem: attempts[targetKey(target)]?.problem ?? null,
  }));
}
