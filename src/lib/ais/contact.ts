import { MINUTE_MS } from '../measures';
import type { AisMessage } from '../nmea/messages';
import type { Clock } from '../ports';
import { motionOf, type Motion } from './approach';
import { beaconMode, isFromBeacon, type BeaconMode, type HeardBeacon } from './beacon';
import type { Gap } from './rest';
import type { Target } from './target';

/** A ship at anchor reports every three minutes, so this is two reports missed. */
export const LOST_TARGET_MS = 8 * MINUTE_MS;
export const FORGET_TARGET_MS = 20 * MINUTE_MS;

const KINDS_BY_MESSAGE_TYPE: Partial<Record<number, Target['kind']>> = { 9: 'aircraft', 21: 'aid' };

/** All that has been heard from one MMSI. It is changed in place, as reports come by the hundred. */
export type Contact = Pick<
  Target,
  | 'mmsi'
  | 'kind'
  | 'name'
  | 'callSign'
  | 'shipType'
  | 'navStatus'
  | 'sogKn'
  | 'cogDeg'
  | 'headingDeg'
  | 'safetyText'
> & {
  motion: Motion | null;
  /** On the monotonic clock. Once a ship has a position, only a new one keeps it alive. */
  heardAt: number;
  beaconMode: BeaconMode;
  /** Only while it and the own boat are both at rest. */
  gap: Gap | null;
};

export function newContact(mmsi: string, at: number): Contact {
  return {
    mmsi,
    kind: 'ship',
    name: null,
    callSign: null,
    shipType: null,
    navStatus: null,
    sogKn: null,
    cogDeg: null,
    headingDeg: null,
    safetyText: null,
    motion: null,
    heardAt: at,
    beaconMode: 'unstated',
    gap: null,
  };
}

/** Places a beacon from before a restart on this run's monotonic clock. */
export function reviveBeacon(
  { mmsi, test, position, lastSeen }: HeardBeacon,
  clock: Clock,
): Contact {
  const at = clock.monotonic() - Math.max(0, clock.now() - lastSeen);
  return {
    ...newContact(mmsi, at),
    kind: 'beacon',
    beaconMode: test ? 'test' : 'active',
    motion: position && motionOf(position, null, null, at),
  };
}

export function hear(contact: Contact, message: AisMessage, at: number, now: number): void {
  const { lat, lon, sogKn, cogDeg } = message;
  contact.name = message.name ?? contact.name;
  contact.callSign = message.callSign ?? contact.callSign;
  contact.shipType = message.shipType ?? contact.shipType;
  contact.navStatus = message.navStatus ?? contact.navStatus;

  if (isFromBeacon(message)) {
    contact.kind = 'beacon';
    contact.beaconMode = beaconMode(message, contact.beaconMode);
  } else if (message.text) {
    contact.safetyText = { text: message.text, receivedAt: now };
  }
  if (lat !== null && lon !== null) {
    if (contact.kind !== 'beacon') contact.kind = KINDS_BY_MESSAGE_TYPE[message.type] ?? 'ship';
    contact.motion = motionOf({ lat, lon }, sogKn, cogDeg, at);
    contact.sogKn = sogKn;
    contact.cogDeg = cogDeg;
    contact.headingDeg = message.headingDeg;
    contact.heardAt = at;
  } else if (contact.kind === 'beacon' || !contact.motion) {
    contact.heardAt = at;
  }
}
