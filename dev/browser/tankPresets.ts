import { burn, fullTank } from '../../src/lib/fuel/tank';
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
  const { fuelCount, disk } = await openStores(device);
  const tank = burn(fullTank(TANK_L, 1, isoTime(device.clock.now())), USED_L, false);
  const { ledger } = fuelCount.state.getState();
  fuelCount.update({ ledger: ledger && { ...ledger, tank }, countedTo: null });
  await disk.flush();
}
