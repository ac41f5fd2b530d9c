import { MINUTE_MS } from '../measures';
import type { AisMessage } from '../nmea/messages';
import { motionOf, type Motion } from './approach';
import { beaconMode, isFromBeacon, type BeaconMode } from './beacon';
import type { Target } from './target';

/** A ship at anchor reports every three minutes, so this is two reports missed. */
export const LOST_TARGET_MS = 8 * MINUTE_MS;
export const FORGET_TARGET_MS = 20 * MINUTE_MS;

const AID_MESSAGE_TYPE = 21;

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
> & {
  motion: Motion | null;
  /** On the monotonic clock. Once a ship has a position, only a new one keeps it alive. */
  heardAt: number;
  beaconMode: BeaconMode;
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
    motion: null,
    heardAt: at,
    beaconMode: 'unstated',
  };
}

export function hear(contact: Contact, message: AisMessage, at: number): void {
  const { lat, lon, sogKn, cogDeg } = message;
  contact.name = message.name ?? contact.name;
  contact.callSign = message.callSign ?? contact.callSign;
  contact.shipType = message.shipType ?? contact.shipType;
  contact.navStatus = message.navStatus ?? contact.navStatus;

  if (isFromBeacon(message)) {
    contact.kind = 'beacon';
    contact.beaconMode = beaconMode(message, contact.beaconMode);
  }
  if (lat !== null && lon !== null) {
    if (contact.kind !== 'beacon')
      contact.kind = message.type === AID_MESSAGE_TYPE ? 'aid' : 'ship';
    contact.motion = motionOf({ lat, lon }, sogKn, cogDeg, at);
    contact.sogKn = sogKn;
    contact.cogDeg = cogDeg;
    contact.headingDeg = message.headingDeg;
    contact.heardAt = at;
  } else if (contact.kind === 'beacon' || !contact.motion) {
    contact.heardAt = at;
  }
}
