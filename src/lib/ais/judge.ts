import { RADIANS_PER_DEGREE } from '../measures';
import type { AisLimits } from '../settings';
import {
  approachOf,
  encounterOf,
  project,
  STATIONARY_KN,
  type Approach,
  type Motion,
} from './approach';
import { LOST_TARGET_MS, type Contact } from './contact';
import type { Target } from './target';

/** What every target is judged against. */
export type Situation = {
  /** The present, on the monotonic clock and in UTC. */
  at: number;
  now: number;
  /** Projected to the present. Null without a fresh fix. */
  own: Motion | null;
  limits: AisLimits;
  harbourMode: boolean;
  selectedMmsi: string | null;
};

export function isSilencedInHarbour({ sogKn }: Pick<Target, 'sogKn'>): boolean {
  return sogKn !== null && sogKn < STATIONARY_KN;
}

export function judge(contact: Contact, situation: Situation): Target {
  const { at, own } = situation;
  const motion = contact.motion && project(contact.motion, at);
  // A person in the water is searched for where the beacon was, not where its jitter points.
  const position = contact.kind === 'beacon' ? contact.motion : motion;
  const approach = own && position && approachOf(own, position);
  const watched =
    contact.kind === 'ship' && !(situation.harbourMode && isSilencedInHarbour(contact));
  const dangerous =
    watched &&
    !!(own && motion && approach) &&
    isInside(situation.limits, approach, own.uncertain || motion.uncertain);
  const drawn = dangerous || contact.mmsi === situation.selectedMmsi;

  return {
    mmsi: contact.mmsi,
    kind: contact.kind,
    name: contact.name,
    callSign: contact.callSign,
    shipType: contact.shipType,
    navStatus: contact.navStatus,
    position,
    sogKn: contact.sogKn,
    cogDeg: contact.cogDeg,
    headingDeg: contact.headingDeg,
    lastSeen: situation.now - (at - contact.heardAt),
    lost: at - contact.heardAt >= LOST_TARGET_MS,
    rangeNm: approach && approach.rangeNm,
    bearingDeg:
      approach && (Math.atan2(approach.eastNm, approach.northNm) / RADIANS_PER_DEGREE + 360) % 360,
    cpaNm: approach && approach.cpaNm,
    tcpaMin: approach && approach.tcpaMin,
    dangerous,
    test: contact.beaconMode === 'test',
    encounter: drawn && own && motion && approach ? encounterOf(own, motion, approach) : null,
  };
}

function isInside(
  limits: AisLimits,
  { rangeNm, cpaNm, tcpaMin }: Approach,
  uncertain: boolean,
): boolean {
  if (uncertain && rangeNm < limits.cpaNm) return true;
  return cpaNm !== null && tcpaMin !== null && cpaNm < limits.cpaNm && tcpaMin < limits.tcpaMin;
}
