import { approachOf, motionOf, type Motion } from '../../lib/ais/approach';
import { isSilencedInHarbour, type Situation } from '../../lib/ais/judge';
import type { Target } from '../../lib/ais/target';
import type { CollisionCause } from '../../lib/alarms/alarm';
import { MINUTE_MS } from '../../lib/measures';
import type { Alarms } from '../alarms/alarms';

/** A yacht yaws, so one ship drifts in and out of the limits dozens of times in one encounter. */
const REARM_MS = 2 * MINUTE_MS;
/** Farther beyond the CPA limit than a ship's own yawing takes it. */
const WELL_CLEAR_NM = 0.75;
const CLOSE_QUARTERS_NM = 0.1;
const CLOSE_QUARTERS_MIN = 3;
/** A boat in company can stay inside the limits for hours, and come close more than once. */
const REARM_CLOSE_MS = 5 * MINUTE_MS;

export type CollisionMonitor = {
  /** Raises the alarm when it is due. Gives the present figures while the target's alarm lasts. */
  review(target: Target, situation: Situation): CollisionCause | null;
  forget(mmsi: string): void;
};

type ShipAlarm = {
  insideAt: number;
  /** The own boat when the ship was last inside the limits. */
  ownThen: Motion;
  turnedClear: boolean;
  closeAt: number;
  soundedAgain: boolean;
};

export function createCollisionMonitor(alarms: Alarms): CollisionMonitor {
  const standing = new Map<string, ShipAlarm>();

  function forget(mmsi: string): void {
    if (standing.delete(mmsi)) alarms.clear({ kind: 'collision', mmsi });
  }

  function review(target: Target, situation: Situation): CollisionCause | null {
    const { at, own, limits, harbourMode } = situation;
    const { mmsi, dangerous } = target;
    const alarm = standing.get(mmsi);
    const close = isClose(target);
    if (own && dangerous && (!alarm || alarm.turnedClear)) {
      standing.set(mmsi, {
        insideAt: at,
        ownThen: own,
        turnedClear: false,
        closeAt: close ? at : -Infinity,
        soundedAgain: false,
      });
      alarms.raise(causeOf(target, false));
      return null;
    }
    if (!alarm) return null;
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
    if (own && dangerous) alarm.ownThen = own;
    else if (own) {
      // On our former course too, so that our own yaw or turn is not taken for the ship's.
      const unturned = { ...alarm.ownThen, lat: own.lat, lon: own.lon };
      const clearNm = limits.cpaNm + WELL_CLEAR_NM;
      alarm.turnedClear ||= [own, unturned].every((boat) => staysBeyond(clearNm, boat, target));
    }
    if (close && at - alarm.closeAt >= REARM_CLOSE_MS) {
      alarm.soundedAgain = true;
      alarms.raise(causeOf(target, true));
    }
    if (close) alarm.closeAt = at;
    return causeOf(target, alarm.soundedAgain && close);
  }

  return { review, forget };
}

function isClose({ cpaNm, tcpaMin }: Target): boolean {
  return (
    cpaNm !== null && tcpaMin !== null && cpaNm < CLOSE_QUARTERS_NM && tcpaMin < CLOSE_QUARTERS_MIN
  );
}

function staysBeyond(clearNm: number, own: Motion, { position, sogKn, cogDeg }: Target): boolean {
  const motion = position && motionOf(position, sogKn, cogDeg, own.at);
  if (!motion || motion.uncertain) return false;
  const { cpaNm, rangeNm } = approachOf(own, motion);
  return (cpaNm ?? rangeNm) >= clearNm;
}

function causeOf(target: Target, closeQuarters: boolean): CollisionCause {
  const { mmsi, name, rangeNm, bearingDeg, sector, cpaNm, tcpaMin } = target;
  return {
    kind: 'collision',
    mmsi,
    name,
    closeQuarters,
    clearing: rangeNm !== null && !target.dangerous && !closeQuarters,
    lyingStill: isSilencedInHarbour(target) && !target.drifting,
    rangeNm,
    bearingDeg,
    sector,
    cpaNm,
    tcpaMin,
    passes: target.encounter && target.encounter.passes,
  };
}
