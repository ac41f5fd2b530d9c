import type { LatLon, LogEntry, Mark } from '../../../contract/records';
import type { HeardBeacon } from '../../lib/ais/beacon';
import { FORGET_TARGET_MS } from '../../lib/ais/contact';
import type { Target } from '../../lib/ais/target';
import type { AlarmCause } from '../../lib/alarms/alarm';
import { isoTime, MINUTE_MS } from '../../lib/measures';
import type { Base } from '../base';
import type { Logbook } from '../logbook/logbook';

/** A beacon's entry is minutes old, and going through years of log would hold up its alarm. */
const RECENT_ENTRIES = 5000;

export type BeaconMonitor = {
  /** A report from the beacon has just arrived. */
  hear(beacon: Target): void;
  /** Sounds again for a beacon that was logged and marked before a restart. */
  resume(beacon: Target): void;
  unacknowledged(): HeardBeacon[];
  /** Its mark, which comes back if it was deleted. Null while it has no position. */
  mark(beacon: HeardBeacon): Mark | null;
  forget(mmsi: string): void;
};

export function distressCause(beacon: Target): AlarmCause {
  const { mmsi, test, position, rangeNm, bearingDeg, sector, silentMs } = beacon;
  const located = position !== null;
  return { kind: 'distress', mmsi, test, located, rangeNm, bearingDeg, sector, silentMs };
}

export const beaconMarkId = (mmsi: string): string => `beacon-${mmsi}`;

/** One alarm, one log entry and one mark for each time that a beacon goes off. */
export function createBeaconMonitor(
  { stores: { marks, logEntries, beacons }, alarms }: Base,
  logbook: Logbook,
): BeaconMonitor {
  const wasTest = new Map<string, boolean>();
  const placed = new Set<string>();

  const unacknowledged = (): HeardBeacon[] => beacons.state.getState().unacknowledged;

  const isSounding = ({ mmsi }: HeardBeacon): boolean =>
    alarms.state
      .getState()
      .alarms.some(
        ({ cause, acknowledged }) =>
          cause.kind === 'distress' && cause.mmsi === mmsi && !acknowledged,
      );

  const lastEntry = (mmsi: string): LogEntry | undefined =>
    logEntries.state
      .getState()
      .items.slice(-RECENT_ENTRIES)
      .findLast(({ event }) => event.type === 'distress' && event.beacon?.mmsi === mmsi);

  /** After a restart it sounds again, but the logbook has it already. */
  function isLogged({ mmsi, test, lastSeen }: HeardBeacon): boolean {
    const isRecent = (time: string | null): boolean =>
      time !== null && lastSeen - Date.parse(time) < FORGET_TARGET_MS;
    const marked = marks.get(beaconMarkId(mmsi));
    if (marked?.beacon?.test === test && isRecent(marked.receivedAt)) return true;
    const entry = lastEntry(mmsi);
    return (
      entry?.event.type === 'distress' && entry.event.beacon?.test === test && isRecent(entry.t)
    );
  }

  function completeEntry(mmsi: string, at: LatLon): void {
    const entry = lastEntry(mmsi);
    if (entry?.event.type === 'distress' && !entry.event.at)
      logEntries.save({ ...entry, event: { ...entry.event, at } });
  }

  function mark(beacon: HeardBeacon): Mark | null {
    const { mmsi, test, position, lastSeen } = beacon;
    if (!position) return null;
    const id = beaconMarkId(mmsi);
    const saved = marks.get(id);
    if (saved && isUpToDate(saved, beacon)) return saved;
    return marks.save({
      ...(saved ?? { id, kind: 'distress', name: null, symbol: 'distress', note: '' }),
      lat: position.lat,
      lon: position.lon,
      receivedAt: isoTime(lastSeen),
      beacon: { mmsi, test },
    });
  }

  function hear(target: Target): void {
    const { mmsi, test, position } = target;
    const isNews = !wasTest.has(mmsi) || (wasTest.get(mmsi) === true && !test);
    wasTest.set(mmsi, test);

    if (isNews) {
      alarms.raise(distressCause(target));
      if (!isLogged(target))
        logbook.add({ type: 'distress', beacon: { mmsi, test }, at: position });
    } else {
      alarms.show([distressCause(target)]);
    }
    if (isSounding(target)) {
      const others = unacknowledged().filter((other) => other.mmsi !== mmsi);
      beacons.update({ unacknowledged: [...others, target] });
    }

    if (!position) return;
    const isFirstPosition = !placed.has(mmsi);
    placed.add(mmsi);
    if (isFirstPosition) logEntries.whenLoaded(() => completeEntry(mmsi, position));
    // Further reports do not bring back a mark that the skipper has deleted.
    if (isNews || isFirstPosition || marks.get(beaconMarkId(mmsi))) mark(target);
  }

  alarms.state.subscribe(() => {
    // One that has not resumed yet is not sounding, though nobody has acknowledged it.
    const left = unacknowledged().filter((each) => !wasTest.has(each.mmsi) || isSounding(each));
    if (left.length < unacknowledged().length) beacons.update({ unacknowledged: left });
  });

  return {
    hear,
    resume(target) {
      alarms.raise(distressCause(target));
      wasTest.set(target.mmsi, target.test);
      if (target.position) placed.add(target.mmsi);
    },
    unacknowledged,
    mark,
    forget(mmsi) {
      placed.delete(mmsi);
      if (wasTest.delete(mmsi)) alarms.clear({ kind: 'distress', mmsi });
    },
  };
}

function isUpToDate(mark: Mark, { position, test, lastSeen }: HeardBeacon): boolean {
  return (
    mark.lat === position?.lat &&
    mark.lon === position.lon &&
    mark.beacon?.test === test &&
    mark.receivedAt !== null &&
    lastSeen - Date.parse(mark.receivedAt) < MINUTE_MS
  );
}
