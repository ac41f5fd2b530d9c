import { LOST_FIX_MS } from '../../lib/fix';
import { MINUTE_MS } from '../../lib/measures';
import type { Base } from '../base';
import type { Position } from '../receivers/position';
import { followSnooze } from '../safety/anchorAlarms';
import type { Duties } from './duties';

/** A fix this shortly before a restart means that fixes had been coming. */
const BEFORE_RESTART_MS = 10 * MINUTE_MS;

/** Sounds when the fixes stop while something depends on them. */
export function startPositionAlarm(base: Base, position: Position, duties: Duties): void {
  const { stores, pulse, alarms } = base;
  const { clock } = base.device;
  const isDueAgain = followSnooze(base, { kind: 'positionLost' });
  const startedAt = clock.monotonic();
  const earlier = position.state.getState().fix;
  const atAnchor = (): boolean => stores.anchorWatch.state.getState().point !== null;
  // An anchor watch is blind without fixes, however long the app was closed.
  const expected = atAnchor() || (earlier !== null && startedAt - earlier.at < BEFORE_RESTART_MS);
  let lastFixAt = expected ? startedAt : null;

  position.onFix((fix) => {
    lastFixAt = fix.at;
    alarms.clear({ kind: 'positionLost' });
  });

  pulse.onBeat(() => {
    const lost = lastFixAt !== null && clock.monotonic() - lastFixAt >= LOST_FIX_MS;
    if (lost) lastFixAt = null;
    if (!atAnchor() && !duties.getState().guarding) alarms.dismiss({ kind: 'positionLost' });
    else if (lost || (atAnchor() && isDueAgain())) alarms.raise({ kind: 'positionLost' });
  });
}
