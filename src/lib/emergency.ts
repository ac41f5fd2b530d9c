import type { LatLon, Mark } from '../../contract/records';
import { SILENT_BEACON_MS } from './ais/beacon';
import type { PastFix } from './fix';
import { MINUTE_MS } from './measures';

export const NATURES_OF_DISTRESS = [
  'sinking',
  'flooding',
  'fire',
  'aground',
  'collision',
  'medical',
  'mob',
  'other',
] as const;
export type NatureOfDistress = (typeof NATURES_OF_DISTRESS)[number];

/** Long enough to read the call once. After that the boat may be cables away. */
const PRESENT_FOR_MS = 2 * MINUTE_MS;

type TimedPosition = Pick<PastFix, 'lat' | 'lon' | 't'>;

/** An `earlier` position is no longer the present one, and a newer is to be had. */
export type CallPosition = {
  fix: TimedPosition;
  ageMs: number;
  standing: 'present' | 'earlier' | 'lastKnown';
};

type Known = { fix: TimedPosition | null; live: boolean };

/** What a call may truthfully say of the fix that is held for reading out. */
export function callPosition(held: Known, latest: Known, nowMs: number): CallPosition | null {
  const { fix } = held;
  if (!fix) return null;
  const ageMs = nowMs - fix.t;
  if (held.live && ageMs < PRESENT_FOR_MS) return { fix, ageMs, standing: 'present' };
  return { fix, ageMs, standing: latest.live || latest.fix !== fix ? 'earlier' : 'lastKnown' };
}

/** A beacon's mark can be a minute behind its reports. */
const SILENT_AFTER_MS = SILENT_BEACON_MS + MINUTE_MS;

/** How long a beacon has not been heard. Null while it is sending, and for a typed position. */
export function silenceMs({ beacon, receivedAt }: Mark, nowMs: number): number | null {
  const ageMs = beacon && receivedAt ? nowMs - Date.parse(receivedAt) : 0;
  return ageMs >= SILENT_AFTER_MS ? ageMs : null;
}

/** Whether a logged casualty was put at this very position. */
export function isAt({ at }: { at: LatLon | null }, { lat, lon }: LatLon): boolean {
  return at?.lat === lat && at.lon === lon;
}

/** Only numbers with a published source. docs/credits.md names them. */
export const EMERGENCY_NUMBERS = [
  { service: 'eu', number: '112' },
  { service: 'uk', number: '999' },
  { service: 'germany', number: '+49 421 536870' },
  { service: 'germanyMobile', number: '124 124' },
  { service: 'france', number: '196' },
  { service: 'spain', number: '900 202 202' },
  { service: 'brazil', number: '185' },
  { service: 'us', number: '911' },
] as const;
