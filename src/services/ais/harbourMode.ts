import { distanceNm } from '../../lib/geo/sphere';
import type { Readable } from '../../store/readable';
import type { Base } from '../base';
import type { Position } from '../receivers/position';

/** It ends by itself, so that a ship stopped at sea is never silenced by a forgotten switch. */
const HARBOUR_RADIUS_NM = 1;

export type HarbourMode = { state: Readable<{ on: boolean }>; set(on: boolean): void };

export function createHarbourMode(
  { stores: { harbourMode }, announcements }: Base,
  position: Position,
): HarbourMode {
  position.onFix((fix) => {
    const { on, origin } = harbourMode.state.getState();
    if (!on) return;
    if (!origin) {
      harbourMode.update({ origin: fix });
    } else if (distanceNm(origin, fix) >= HARBOUR_RADIUS_NM) {
      harbourMode.update({ on: false, origin: null });
      announcements.emit({ kind: 'harbourModeEnded' });
    }
  });

  return {
    state: harbourMode.state,
    set: (on) => harbourMode.update({ on, origin: on ? position.liveFix() : null }),
  };
}
