import { z } from 'zod';

import { beaconSchema, latLonSchema } from '../../../contract/records';
import { MINUTE_MS } from '../measures';
import type { AisMessage } from '../nmea/messages';

export type BeaconKind = 'sart' | 'mob' | 'epirb';

/** `unstated` is treated as a real emergency. */
export type BeaconMode = 'active' | 'test' | 'unstated';

/** A beacon's last report, as it is kept across a restart. */
export const heardBeaconSchema = beaconSchema.extend({
  position: latLonSchema.nullable(),
  lastSeen: z.number(),
});
export type HeardBeacon = z.infer<typeof heardBeaconSchema>;

/** A beacon sends every minute. */
export const SILENT_BEACON_MS = 2 * MINUTE_MS;

const KINDS: Record<string, BeaconKind | undefined> = {
  '970': 'sart',
  '972': 'mob',
  '974': 'epirb',
};
const BEACON_MESSAGE_TYPES = new Set([1, 2, 3, 14, 18, 19]);
const ACTIVE_STATUS = 14;
const TEST_STATUS = 15;

export function beaconKind(mmsi: string): BeaconKind | null {
  return KINDS[mmsi.slice(0, 3)] ?? null;
}

export function isFromBeacon({ mmsi, type }: AisMessage): boolean {
  return beaconKind(mmsi) !== null && BEACON_MESSAGE_TYPES.has(type);
}

export function beaconMode({ text, navStatus }: AisMessage, before: BeaconMode): BeaconMode {
  if (text?.includes('TEST')) return 'test';
  if (text?.includes('ACTIVE') || navStatus === ACTIVE_STATUS) return 'active';
  // The test status is also the default one, so it never overrules a beacon that said it is active.
  return navStatus === TEST_STATUS && before !== 'active' ? 'test' : before;
}
