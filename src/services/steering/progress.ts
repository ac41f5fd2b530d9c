import { createStore } from 'zustand/vanilla';

import { STALE_FIX_MS, type Fix } from '../../lib/fix';
import { MINUTE_MS } from '../../lib/measures';
import type { LegsInput } from '../../lib/plan/legs';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';
import type { Position } from '../receivers/position';
import type { Helm } from './helm';

const AVERAGE_MS = 10 * MINUTE_MS;
/** A long plan is not worth working out again at every fix. */
const REFRESH_MS = 5000;

/** What is left of the active route, from the boat, at the speed that it has been making. */
export type LiveStart = Pick<LegsInput, 'boat' | 'waypoints' | 'measuredKn'> & {
  departureMs: number;
};

/** Null without a fresh fix or a waypoint to steer to. */
export type Progress = Readable<{ start: LiveStart | null }>;

type Stretch = { fromAt: number; toAt: number; sogKn: number };

export function followProgress({ pulse }: Base, position: Position, helm: Helm): Progress {
  const state = createStore<{ start: LiveStart | null }>(() => ({ start: null }));
  const stretches: Stretch[] = [];
  let last: Fix | null = null;

  /** Weighted by time, since receivers report at very different rates. */
  function meanSogKn(fix: Fix): number | null {
    let [totalMs, knotMs] = [0, 0];
    for (const { fromAt, toAt, sogKn } of stretches) {
      const spanMs = toAt - Math.max(fromAt, fix.at - AVERAGE_MS);
      if (spanMs <= 0) continue;
      totalMs += spanMs;
      knotMs += spanMs * sogKn;
    }
    return totalMs > 0 ? knotMs / totalMs : fix.sogKn;
  }

  function liveStart(): LiveStart | null {
    const fix = position.liveFix();
    const { passage } = helm.state.getState();
    if (!fix || !passage || passage.stage === 'joining' || passage.stage === 'arrived') return null;
    return {
      boat: fix,
      waypoints: passage.waypoints.slice(passage.toIndex),
      departureMs: fix.t,
      measuredKn: meanSogKn(fix),
    };
  }

  const refresh = (): void => state.setState({ start: liveStart() });

  position.onFix((fix) => {
    // Nothing is known of the speed during a gap in the fixes.
    if (last && last.sogKn !== null && fix.at - last.at <= STALE_FIX_MS) {
      stretches.push({ fromAt: last.at, toAt: fix.at, sogKn: last.sogKn });
    }
    last = fix;
    while (stretches.length > 0 && stretches[0].toAt <= fix.at - AVERAGE_MS) stretches.shift();
    if (!state.getState().start) refresh();
  });
  position.onStale(refresh);
  helm.state.subscribe((now, before) => {
    if (now.passage !== before.passage) refresh();
  });
  pulse.every(REFRESH_MS, refresh);

  return state;
}
