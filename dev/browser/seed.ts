import type { Device, Reading } from '../../src/lib/ports';
import { type Services, startServices } from '../../src/services/startServices';
import { LOOPBACK } from '../addresses';
import { createHandFedPosition } from '../headless/position';
import { signOnDemoCrew } from './demoCrew';
import { DEMO_FOLDERS, DEMO_LEVEL_L, DEMO_ROUTES, DEMO_VESSEL } from './demoData';
import { dropDemoMarks } from './demoMarks';
import { sailPastTrip } from './pastTrip';

/** Marks the storage as seeded, and holds the gateway port that it was last opened with. */
const MARKER_PATH = 'scenario-port';

type Opening = {
  port: number;
  firstRunDone: boolean;
  /** Where the boat sets out, if that is known beforehand. */
  start: Reading | null;
  /** A capture sails other waters than the demo's route. */
  replaying?: boolean;
};

function fitOut(services: Services, replaying: boolean): void {
  const { ownVessel, fuel, folders, routes, helm, newId } = services;
  const folderIds = new Map<string | undefined, string>(
    DEMO_FOLDERS.map((name) => [name, folders.save({ name }).id]),
  );
  const [demoRoute] = DEMO_ROUTES.map(({ name, folder, waypoints }) =>
    routes.save({
      name,
      folderId: folderIds.get(folder),
      waypoints: waypoints.map((point) => ({ ...point, id: newId() })),
    }),
  );
  if (!replaying) helm.activate(demoRoute);
  ownVessel.save(DEMO_VESSEL);
  fuel.setFirstLevel(DEMO_LEVEL_L);
  fuel.setEngine(true);
}

/** Fills new storage through the app's own services. Resolves to whether it was new. */
export async function seed(
  device: Device,
  { port, firstRunDone, start, replaying = false }: Opening,
): Promise<boolean> {
  const seededPort = await device.files.read(MARKER_PATH);
  if (seededPort === String(port)) return false;
  if (seededPort === null) await sailPastTrip(device);

  const { deliver, ...position } = createHandFedPosition();
  // With no ticks and no input, these services never write again once the app has its own.
  const services = await startServices({
    ...device,
    clock: { ...device.clock, everySecond: () => () => {} },
    position,
    gateway: null,
    secrets: { ...device.secrets, readKey: async () => null },
  });
  if (seededPort === null) {
    if (start) deliver(start);
    fitOut(services, replaying);
    signOnDemoCrew(services);
    dropDemoMarks(services);
    services.settings.update({ firstRunDone });
  }
  services.settings.update({ gatewayOn: true, gateway: { protocol: 'tcp', host: LOOPBACK, port } });
  await services.disk.flush();
  await device.files.write(MARKER_PATH, String(port));
  return seededPort === null;
}
