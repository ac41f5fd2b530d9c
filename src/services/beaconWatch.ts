import type { Mark } from '../../contract/records';
import { FORGET_TARGET_MS } from '../lib/ais/contact';
import type { Target } from '../lib/ais/target';
import type { AlarmCause } from '../lib/alarms/alarm';
import { isoTime, MINUTE_MS } from '../lib/measures';
import type { Base } from './base';
import type { Logbook } from './logbook';

export type BeaconWatch = {
  /** A report from the beacon has just arrived. */
  hear(beacon: Target): void;
  forget(mmsi: string): void;
};

export function distressCause({ mmsi, test, rangeNm, bearingDeg }: Target): AlarmCause {
  return { kind: 'distress', mmsi, test, rangeNm, bearingDeg };
}

/** One alarm, one log entry and one mark for each time that a beacon goes off. */
export function createBeaconWatch(
  { stores: { marks }, alarms }: Base,
  logbook: Logbook,
): BeaconWatch {
  const wasTest = new Map<string, boolean>();
  const placed = new Set<string>();

  function hear(target: Target): void {
    const { mmsi, test, position, lastSeen } = target;
    const id = `beacon-${mmsi}`;
    const mark = marks.get(id);
    const silenceMs = mark?.receivedAt ? lastSeen - Date.parse(mark.receivedAt) : Infinity;
    const isNews = !wasTest.has(mmsi) || (wasTest.get(mmsi) === true && !test);
    wasTest.set(mmsi, test);

    if (isNews) {
      alarms.raise(distressCause(target));
      // After a restart it sounds again, but the logbook has it already.
      const logged = silenceMs < FORGET_TARGET_MS && mark?.beacon?.test === test;
      if (!logged) logbook.add({ type: 'distress', beacon: { mmsi, test }, at: position });
    } else {
      alarms.show([distressCause(target)]);
    }

    // A mark that the skipper has deleted comes back only with a new alarm.
    if (!position || (!mark && !isNews && placed.has(mmsi))) return;
    placed.add(mmsi);
    if (mark && isUpToDate(mark, target) && silenceMs < MINUTE_MS) return;
    marks.save({
      ...(mark ?? { id, kind: 'distress', name: null, symbol: 'distress', note: '' }),
      lat: position.lat,
      lon: position.lon,
      receivedAt: isoTime(lastSeen),
      beacon: { mmsi, test },
    });
  }

  return {
    hear,
    forget(mmsi) {
      placed.delete(mmsi);
      if (wasTest.delete(mmsi)) alarms.clear({ kind: 'distress', mmsi });
    },
  };
}

function isUpToDate(mark: Mark, { position, test }: Target): boolean {
  return mark.lat === position?.lat && mark.lon === position.lon && mark.beacon?.test === test;
}
