import type { TankReport, Vessel } from '../../../contract/records';
import { adopted, type Ledger } from '../../lib/fuel/ledger';
import { MINUTE_MS } from '../../lib/measures';
import type { Base } from '../base';

/** Devices aboard count for themselves, so only those ashore wait for a report. */
const REPORT_EVERY_MS = 10 * MINUTE_MS;
/** With nothing burnt for this long the boat has stopped, and the app may soon be closed. */
const SETTLED_MS = MINUTE_MS;
const LEAST_NEWS_L = 0.5;

/** How one device's count of the tank reaches the others. */
export type TankReports = {
  /** Publishes now, and from now on. */
  claim(ledger: Ledger, vessel: Vessel): void;
  isPublishing(): boolean;
  /** Publishes, if that is this device's turn and there is news. `settled` does not wait. */
  keepUp(ledger: Ledger, vessel: Vessel, settled: boolean): void;
  /** The ledger after the other devices' reports. Taking one in again changes no figure. */
  takeIn(ledger: Ledger | null, vessel: Vessel): Ledger | null;
};

export function createTankReports({ device: { clock, newId }, stores }: Base): TankReports {
  const { tankReports, fuelCount } = stores;
  const all = (): TankReport[] => tankReports.state.getState().items;
  const isOwn = ({ id }: TankReport): boolean => id === fuelCount.state.getState().reportId;
  const latestClaim = (): number => Math.max(0, ...all().map(({ claimedAt }) => claimedAt));
  const ownIfLatest = (): TankReport | undefined =>
    all().find((report) => isOwn(report) && report.claimedAt === latestClaim());

  function publish({ tank, reckoning, system }: Ledger, vessel: Vessel, claimedAt: number): void {
    const id = fuelCount.state.getState().reportId ?? newId();
    fuelCount.update({ reportId: id });
    tankReports.save({ id, claimedAt, tank, reckoning, system, vesselAt: vessel.updatedAt });
  }

  return {
    claim: (ledger, vessel) => publish(ledger, vessel, Math.max(clock.now(), latestClaim() + 1)),
    isPublishing: () => ownIfLatest() !== undefined,
    keepUp(ledger, vessel, settled) {
      const own = ownIfLatest();
      if (!own) return;
      if (Math.abs(ledger.tank.levelL - own.tank.levelL) < LEAST_NEWS_L) return;
      const due =
        settled ||
        clock.now() - ledger.reckoning.countedAt >= SETTLED_MS ||
        clock.now() - Date.parse(own.updatedAt) >= REPORT_EVERY_MS;
      if (due) publish(ledger, vessel, own.claimedAt);
    },
    takeIn: (ledger, vessel) =>
      all()
        // A report that overtook its vessel's record waits for it.
        .filter((it) => !isOwn(it) && Date.parse(it.vesselAt) <= Date.parse(vessel.updatedAt))
        .reduce((own, report) => adopted(own ?? { ...report, burns: [] }, report), ledger),
  };
}
