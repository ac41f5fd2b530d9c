import type { FuelUse, PackedRun } from '../../../contract/records';
import { dayOf, endOf, packed, unpacked, withRun, type Run } from '../../lib/fuel/runs';
import { MINUTE_MS } from '../../lib/measures';
import type { Base } from '../base';

/** Devices aboard count for themselves, so only those ashore wait for a record. */
const PUBLISH_EVERY_MS = 10 * MINUTE_MS;
/** With nothing burnt for this long the boat has stopped, and the app may soon be closed. */
const SETTLED_MS = MINUTE_MS;

/**
 * The use that this device counts, on its way into records. A run that a crash leaves both in the
 * count and in a record does no harm: the fuel log charges each moment once.
 */
export type OwnUse = {
  add(run: Run, lastEntryAt: number): void;
  /** Takes back the unpublished runs that began after this time. */
  dropAfter(at: number): void;
  unpublished(): PackedRun[];
  /** What the count must hold in case of a crash. */
  unwritten(): PackedRun[];
  isDue(): boolean;
  publish(): void;
};

export function createOwnUse({ device: { clock }, stores }: Base): OwnUse {
  const { fuelUse, fuelCount, disk } = stores;
  let fresh = fuelCount.state.getState().runs.map(unpacked);
  let writing: PackedRun[] = [];
  /** Each launch begins its own, so that a copy of this device never edits the same record. */
  let record: FuelUse | undefined;
  let [firstAddedAt, lastAddedAt] = [-Infinity, -Infinity];

  function append(runs: PackedRun[]): void {
    const day = dayOf(endOf(runs[0]));
    const before = record && dayOf(endOf(record.runs[0])) === day ? record : undefined;
    const ofDay = runs.filter((run) => dayOf(endOf(run)) === day);
    record = fuelUse.save({ id: before?.id, runs: [...(before?.runs ?? []), ...ofDay] });
    if (ofDay.length < runs.length) append(runs.filter((run) => !ofDay.includes(run)));
  }

  return {
    add(run, lastEntryAt) {
      lastAddedAt = clock.monotonic();
      if (fresh.length === 0) firstAddedAt = lastAddedAt;
      fresh = withRun(fresh, run, lastEntryAt);
    },
    dropAfter: (at) => void (fresh = fresh.filter(({ from }) => from < at)),
    unpublished: () => fresh.map(packed),
    unwritten: () => [...writing, ...fresh.map(packed)],
    isDue: () =>
      fresh.length > 0 &&
      clock.monotonic() >= Math.min(firstAddedAt + PUBLISH_EVERY_MS, lastAddedAt + SETTLED_MS),
    publish() {
      if (fresh.length === 0) return;
      const runs = fresh.map(packed);
      const written = (writing = [...writing, ...runs]);
      fresh = [];
      append(runs);
      void disk.flush().then((succeeded) => {
        if (succeeded) writing = writing.filter((run) => !written.includes(run));
      });
    },
  };
}
