import { isoTime } from '../../src/lib/measures';
import type { Device } from '../../src/lib/ports';
import type { Services } from '../../src/services/startServices';
import { openStores } from '../../src/store/openStores';
import { DEMO_VESSEL } from './demoData';

const TANK_L = 100;
const FALLING_LEVELS_L = [16, 15.6, 15.2, 14.8, 14.4, 14];
const FALL_STEP_MS = 1000;
const USED_L = 50;
const PENDING_KEY = 'alidade-dev-fuel-used';

function fitTank({ ownVessel }: Services): void {
  const vessel = ownVessel.state.getState().vessel ?? DEMO_VESSEL;
  ownVessel.save({ ...vessel, fuel: { ...(vessel.fuel ?? DEMO_VESSEL.fuel), tankL: TANK_L } });
}

export async function runTankLow(services: Services): Promise<void> {
  fitTank(services);
  // Filling it first arms the warning again.
  services.fuel.setLevel(TANK_L);
  for (const levelL of FALLING_LEVELS_L) {
    services.fuel.setLevel(levelL);
    await new Promise((resolve) => setTimeout(resolve, FALL_STEP_MS));
  }
}

/** The running app counts only fuel that it saw burnt, so this is stored across a restart. */
export async function requestFuelUsed(services: Services): Promise<void> {
  fitTank(services);
  services.fuel.setEngine(false);
  await services.disk.flush();
  sessionStorage.setItem(PENDING_KEY, 'yes');
  location.reload();
}

export async function storeRequestedFuelUse(device: Device): Promise<void> {
  if (!sessionStorage.getItem(PENDING_KEY)) return;
  sessionStorage.removeItem(PENDING_KEY);
  const { fuelCount, fuelEntries, fuelUse, disk } = await openStores(device);
  const { skewMs, loggedTo } = fuelCount.state.getState();
  const at = Math.max(Math.round(device.clock.now()) + skewMs, loggedTo + 1);
  const time = isoTime(device.clock.now());
  // A full tank with the factor 1, and then the use.
  fuelEntries.save({ at, time, event: { kind: 'refuel', litres: USED_L, toFull: true } });
  fuelEntries.save({ at: at + 1, time, event: { kind: 'curveChanged' } });
  fuelUse.save({ runs: [[at + 1, 1, USED_L, 0, false]] });
  fuelCount.update({ countedTo: null, loggedTo: at + 2 });
  await disk.flush();
}
