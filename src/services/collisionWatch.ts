import type { AlarmCause } from '../lib/alarms/alarm';
import { isSilencedInHarbour, type Situation } from '../lib/ais/judge';
import type { Target } from '../lib/ais/target';
import type { Alarms } from './alarms';

/** A yacht yaws, so one ship drifts in and out of the limits dozens of times in one encounter. */
const REARM_MS = 120_000;
const CLOSE_QUARTERS_NM = 0.1;
const CLOSE_QUARTERS_MIN = 3;

export type CollisionWatch = {
  /** Sounds if it must. Gives the present figures while the target's alarm stands. */
  review(target: Target, situation: Situation): AlarmCause | null;
  forget(mmsi: string): void;
};

type Standing = { insideAt: number; wasClose: boolean; soundedAgain: boolean };

export function createCollisionWatch(alarms: Alarms): CollisionWatch {
  const standing = new Map<string, Standing>();

  function forget(mmsi: string): void {
    if (standing.delete(mmsi)) alarms.clear({ kind: 'collision', mmsi });
  }

  function review(target: Target, { at, own, harbourMode }: Situation): AlarmCause | null {
    const { mmsi, dangerous } = target;
    const alarm = standing.get(mmsi);
    if (!alarm) {
      if (!dangerous) return null;
      standing.set(mmsi, { insideAt: at, wasClose: isClose(target), soundedAgain: false });
      alarms.raise(causeOf(target, false));
      return null;
    }
    if (harbourMode && isSilencedInHarbour(target)) {
      standing.delete(mmsi);
      alarms.dismiss({ kind: 'collision', mmsi });
      return null;
    }
    // Without an own fix nobody can say that the target is clear.
    if (dangerous || !own) alarm.insideAt = at;
    if (at - alarm.insideAt >= REARM_MS) {
      forget(mmsi);
      return null;
    }
    if (!alarm.wasClose && isClose(target)) {
      alarm.wasClose = alarm.soundedAgain = true;
      alarms.raise(causeOf(target, true));
    }
    return causeOf(target, alarm.soundedAgain && isClose(target));
  }

  return { review, forget };
}

function isClose({ cpaNm, tcpaMin }: Target): boolean {
  return (
    cpaNm !== null && tcpaMin !== null && cpaNm < CLOSE_QUARTERS_NM && tcpaMin < CLOSE_QUARTERS_MIN
  );
}

function causeOf(
  { mmsi, name, rangeNm, cpaNm, tcpaMin }: Target,
  closeQuarters: boolean,
): AlarmCause {
  return { kind: 'collision', mmsi, name, closeQuarters, rangeNm, cpaNm, tcpaMin };
}
