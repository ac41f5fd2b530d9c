import type { Vessel } from '../../../contract/records';
import type { Base } from '../base';

/** Turns the count that release 1.0 left on this device into its last tank report. */
export function reportReleasedCount({ device, stores }: Base, vessel: Vessel | null): void {
  const { fuelCount, tankReports, disk } = stores;
  const { ledger, reportId } = fuelCount.state.getState();
  if (!ledger || !vessel) return;
  const id = reportId ?? device.newId();
  fuelCount.update({ reportId: id, tank: ledger.tank, tankL: ledger.system.tankL });
  const claimedAt = tankReports.get(id)?.claimedAt ?? 0;
  tankReports.save({ ...ledger, id, claimedAt, vesselAt: vessel.updatedAt });
  void disk.flush().then((succeeded) => {
    if (succeeded) fuelCount.update({ ledger: undefined, reportId: undefined });
  });
}
