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
import { SILENT_BEACON_MS } from './beacon';
import { LOST_TARGET_MS, type Contact } from './contact';
import { stopped } from './rest';
import { sectorOf } from './sector';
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
  const { at } = situation;
  const { kind, gap } = contact;
  const drifting = gap !== null && gap.drifting;
  const atRest = gap !== null && !drifting;
  const own = atRest && situation.own ? stopped(situation.own) : situation.own;
  const motion = contact.motion && (atRest ? stopped(contact.motion) : project(contact.motion, at));
  // A beacon's motion is jitter and an aircraft circles, so both stay where they last reported.
  const position = kind === 'beacon' || kind === 'aircraft' ? contact.motion : motion;
  const approach = own && position && approachOf(own, position);
  const closest = kind === 'aircraft' ? null : approach;
  const bearingDeg =
    approach && (Math.atan2(approach.eastNm, approach.northNm) / RADIANS_PER_DEGREE + 360) % 360;
  const ageMs = at - contact.heardAt;
  const watched = kind === 'ship' && !(situation.harbourMode && isSilencedInHarbour(contact));
  const dangerous =
    watched &&
    !!(own && motion && approach) &&
    isInside(situation.limits, approach, own.uncertain || motion.uncertain || drifting);
  const drawn = dangerous || contact.mmsi === situation.selectedMmsi;

  return {
    mmsi: contact.mmsi,
    kind,
    name: contact.name,
    callSign: contact.callSign,
    shipType: contact.shipType,
    navStatus: contact.navStatus,
    position,
    sogKn: contact.sogKn,
    cogDeg: contact.cogDeg,
    headingDeg: contact.headingDeg,
    safetyText: contact.safetyText,
    lastSeen: situation.now - ageMs,
    lost: ageMs >= LOST_TARGET_MS,
    silentMs: kind === 'beacon' && ageMs >= SILENT_BEACON_MS ? ageMs : null,
    rangeNm: approach && approach.rangeNm,
    bearingDeg,
    sector: own && bearingDeg !== null ? sectorOf(own, bearingDeg) : null,
    cpaNm: closest && closest.cpaNm,
    tcpaMin: closest && closest.tcpaMin,
    dangerous,
    clearing: false,
    drifting,
    test: contact.beaconMode === 'test',
    encounter: drawn && own && motion && closest ? encounterOf(own, motion, closest) : null,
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
