import { createStore } from 'zustand/vanilla';

import type { LatLon } from '../../../contract/records';
import { MAX_RADIUS_M, MIN_RADIUS_M, type AnchorWatch } from '../../lib/anchor/swing';
import { metresBetween } from '../../lib/geo/sphere';
import { clamp, MINUTE_MS, SECOND_MS } from '../../lib/measures';
import { MAX_TRAIL_POINTS } from '../../store/anchorTrail';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';
import type { Position } from '../receivers/position';
import { startDraggingAlarm, startPoorAccuracyAlarm } from './anchorAlarms';

/** Shorter steps are the receiver's noise. */
const TRAIL_STEP_M = 3;
const TRAIL_STEP_MS = 10 * SECOND_MS;
const SAVE_TRAIL_MS = MINUTE_MS;

export type AnchorState = AnchorWatch & { trail: LatLon[] };

export type Anchor = {
  /** The watch is running while `point` is not null. */
  state: Readable<AnchorState>;
  /** Starts the watch at the boat. Without a live fix it does nothing. */
  start(): void;
  /** Takes a new radius in the same step, or the circle in between could end an alarm. */
  move(to: LatLon, radiusM?: number): void;
  setRadius(radiusM: number): void;
  end(): void;
};

const allowed = (radiusM: number): number => clamp(radiusM, MIN_RADIUS_M, MAX_RADIUS_M);

export function createAnchor(base: Base, position: Position): Anchor {
  const { anchorWatch, anchorTrail } = base.stores;
  const state = createStore<AnchorState>(() => ({
    ...anchorWatch.state.getState(),
    trail: anchorTrail.saved,
  }));
  let steppedAt = -Infinity;
  let unsavedCount = 0;

  function restartTrail(trail: LatLon[]): void {
    unsavedCount = 0;
    anchorTrail.replace(trail);
    state.setState({ trail });
  }

  anchorWatch.state.subscribe((watch) => state.setState(watch));
  startDraggingAlarm(base, position);
  startPoorAccuracyAlarm(base, position);

  position.onFix(({ lat, lon, at }) => {
    const { point, trail } = state.getState();
    if (!point || at - steppedAt < TRAIL_STEP_MS) return;
    const last = trail.at(-1);
    if (last && metresBetween(last, { lat, lon }) < TRAIL_STEP_M) return;
    steppedAt = at;
    unsavedCount++;
    state.setState({ trail: [...trail, { lat, lon }].slice(-MAX_TRAIL_POINTS) });
  });

  base.pulse.every(SAVE_TRAIL_MS, () => {
    if (unsavedCount > 0) anchorTrail.extend(state.getState().trail, unsavedCount);
    unsavedCount = 0;
  });

  return {
    state,
    start() {
      const fix = position.liveFix();
      if (!fix) return;
      const point = { lat: fix.lat, lon: fix.lon };
      restartTrail([point]);
      anchorWatch.update({ point });
    },
    move({ lat, lon }, radiusM = state.getState().radiusM) {
      if (!state.getState().point) return;
      anchorWatch.update({ point: { lat, lon }, radiusM: allowed(radiusM) });
    },
    setRadius: (radiusM) => anchorWatch.update({ radiusM: allowed(radiusM) }),
    end() {
      anchorWatch.update({ point: null });
      restartTrail([]);
    },
  };
}
