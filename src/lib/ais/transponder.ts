import type { Fix } from '../fix';
import { MINUTE_MS, SECOND_MS } from '../measures';
import type { AisMessage } from '../nmea/messages';
import { isWithinReach } from '../position/reach';

/** Long enough for the echo of one report. Shore feeds and mixed-up gateways send stray VDOs. */
const HEARD_ONCE_MS = 5 * SECOND_MS;
/** A transponder at rest reports every three minutes, so this spans one report missed. */
const HEARD_OFTEN_MS = 7 * MINUTE_MS;
/** A network that doubles a sentence delivers both within this. */
const COPY_MS = 500;
/** A transponder may repeat a position of this age. */
const REPORT_AGE_MS = 20 * SECOND_MS;

/** The station that the gateway calls the boat's own. Its time is on the monotonic clock. */
export type Transponder = Pick<AisMessage, 'mmsi' | 'lat' | 'lon'> & {
  heardAt: number;
  confirmed: boolean;
};

export function ownMmsi(transponder: Transponder | null, at: number): string | null {
  if (!transponder) return null;
  const lifeMs = transponder.confirmed ? HEARD_OFTEN_MS : HEARD_ONCE_MS;
  return at - transponder.heardAt < lifeMs ? transponder.mmsi : null;
}

function isElsewhere({ lat, lon }: AisMessage, boat: Fix | null): boolean {
  if (!boat || lat === null || lon === null) return false;
  return !isWithinReach(boat, { lat, lon, accuracyM: null }, REPORT_AGE_MS);
}

/** The transponder after a VDO. It takes two position reports where the boat is to confirm one. */
export function afterVdo(
  known: Transponder | null,
  vdo: AisMessage,
  boat: Fix | null,
  at: number,
): Transponder | null {
  const heard = { mmsi: vdo.mmsi, lat: vdo.lat, lon: vdo.lon, heardAt: at, confirmed: false };
  if (known?.mmsi !== vdo.mmsi || at - known.heardAt >= HEARD_OFTEN_MS) {
    const taken = known?.confirmed && ownMmsi(known, at) !== null;
    return taken || isElsewhere(vdo, boat) ? known : heard;
  }
  if (!boat?.fromTransponder && isElsewhere(vdo, boat)) return null;
  if (vdo.lat === null) return { ...known, heardAt: at };
  const isCopy = at - known.heardAt < COPY_MS && vdo.lat === known.lat && vdo.lon === known.lon;
  return { ...heard, confirmed: known.confirmed || (known.lat !== null && !isCopy) };
}
