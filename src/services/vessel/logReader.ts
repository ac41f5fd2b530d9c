import type { FuelEntry, FuelUse } from '../../../contract/records';
import { CARRIED, carriedOver } from '../../lib/fuel/carried';
import { createFuelLog, type FuelLog } from '../../lib/fuel/log';
import { endOf, packed } from '../../lib/fuel/runs';
import type { Base } from '../base';
import type { OwnUse } from './ownUse';

const RECORDS_PER_TURN = 30;

/** Keeps the fuel log in step with the records. */
export type LogReader = {
  /** Folds what has changed: at once if that is little, and otherwise in turns. */
  refresh(): void;
  /** The time of the last entry read so far, and of the last fact of any kind. */
  lastEntryAt(): number;
  lastFactAt(): number;
  leadMs(): number;
  tankBefore: FuelLog['tankBefore'];
};

export function createLogReader(
  { stores, pulse, pulledPages }: Base,
  ownUse: OwnUse,
  tankL: () => number | undefined,
  onFolded: (log: FuelLog) => void,
): LogReader {
  const { fuelEntries, fuelUse, tankReports, vessels } = stores;
  const log = createFuelLog();
  let [lastEntryAt, lastUseAt, leadMs] = [0, 0, 0];
  /** The records that have still to be put into the log, in order. */
  const changes: Iterator<FuelEntry | FuelUse>[] = [];
  let [opened, working, pulled] = [false, false, false];

  function put(record: FuelEntry | FuelUse): void {
    if ('runs' in record) {
      log.putRuns(record.id, record.deleted ? [] : record.runs);
      lastUseAt = record.runs.reduce((last, run) => Math.max(last, endOf(run)), lastUseAt);
      leadMs = Math.max(leadMs, record.leadMs ?? 0);
    } else {
      log.putEntry(record.id, record.deleted ? null : record);
      lastEntryAt = Math.max(lastEntryAt, record.at);
    }
  }

  function putReports(): void {
    const { entry, runs } = carriedOver(tankReports.state.getState().items);
    log.putEntry(CARRIED, entry);
    log.putRuns(CARRIED, runs.map(packed));
    lastEntryAt = Math.max(lastEntryAt, entry?.at ?? 0);
    lastUseAt = Math.max(lastUseAt, runs.at(-1)?.to ?? 0);
  }

  /** Gives whether all is done. */
  function step(): boolean {
    for (let count = 0; changes.length > 0;) {
      const next = changes[0].next();
      if (next.done) changes.shift();
      else put(next.value);
      if (!next.done && ++count === RECORDS_PER_TURN) return false;
    }
    const sizeL = tankL();
    if (sizeL === undefined) return true;
    log.putRuns('unpublished', ownUse.unpublished());
    if (!log.fold(sizeL)) return false;
    onFolded(log);
    return true;
  }

  async function finishInTurns(): Promise<void> {
    working = true;
    try {
      do await pulse.nextTurn();
      while (!step());
    } finally {
      working = false;
    }
  }

  function refresh(): void {
    if (!opened) {
      if ([fuelEntries, fuelUse, tankReports].some(({ state }) => state.getState().loading)) return;
      opened = true;
      putReports();
      changes.push(fuelEntries.state.getState().items.values());
      changes.push(fuelUse.state.getState().items.values());
    }
    if (!working && !step()) finishInTurns().catch(console.error);
  }

  for (const store of [fuelEntries, fuelUse]) {
    for (const listen of [store.onEdit, store.onPull])
      listen((record) => void (opened && changes.push([record].values())));
  }
  for (const listen of [tankReports.onEdit, tankReports.onPull]) listen(putReports);
  for (const store of [fuelEntries, fuelUse, tankReports, vessels]) {
    store.onPull(() => void (pulled = true));
    if (store.state.getState().loading) store.whenLoaded(refresh);
  }
  // Half a pull may hold a trip without the refuel that came before it.
  pulledPages.listen(({ more }) => {
    if (more || !pulled) return;
    pulled = false;
    refresh();
  });

  return {
    refresh,
    lastEntryAt: () => lastEntryAt,
    lastFactAt: () => Math.max(lastEntryAt, lastUseAt),
    leadMs: () => leadMs,
    tankBefore: log.tankBefore,
  };
}
