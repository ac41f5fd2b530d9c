import { LOW_FUEL_SHARE, REARM_FUEL_SHARE } from '../../lib/fuel/tank';
import type { Base } from '../base';
import type { Fuel, FuelState } from './fuel';

/** Sounds once when the tank runs low, and not again until it has been topped up. */
export function startFuelWarning({ stores: { fuelCount }, alarms }: Base, fuel: Fuel): void {
  function check({ tank, share }: FuelState): void {
    const { warningArmed } = fuelCount.state.getState();
    if (!tank || share === null || share >= LOW_FUEL_SHARE) {
      alarms.clear({ kind: 'fuel' });
      if (!warningArmed && (share === null || share > REARM_FUEL_SHARE))
        fuelCount.update({ warningArmed: true });
    } else if (warningArmed) {
      alarms.raise({ kind: 'fuel', levelL: tank.levelL });
      fuelCount.update({ warningArmed: false });
    } else {
      alarms.show([{ kind: 'fuel', levelL: tank.levelL }]);
    }
  }

  check(fuel.state.getState());
  fuel.state.subscribe(check);
}
