import type { Job } from '../lib/alarms/alarm';
import { createLatePart, type LatePart } from '../lib/latePart';
import type { Device, Stop } from '../lib/ports';
import { createSignal } from '../lib/signal';
import { openStores, type Stores } from '../store/openStores';
import { createHarbourMode, type HarbourMode } from './ais/harbourMode';
import { createLookout, type Lookout } from './ais/lookout';
import { startAlarmNotifications } from './alarms/alarmNotifications';
import { createAlarms } from './alarms/alarms';
import { createGuards, guardedPosition, guardedPulse } from './alarms/faults';
import { startBackgroundMode, type BackgroundMode } from './background/backgroundMode';
import { followDuties } from './background/duties';
import { startPositionAlarm } from './background/positionAlarm';
import { startStoppedWarning } from './background/stoppedWarning';
import type { Base } from './base';
import { createCoast, type Coast } from './charts/coast';
import { startPacks, type Packs } from './charts/packs';
import { createServerCharts, type ServerCharts } from './charts/serverCharts';
import { createGpxExport, type GpxExport } from './files/gpxExport';
import { createGpxImport, type GpxImport } from './files/gpxImport';
import { openFile } from './files/openFile';
import { createPdfExport, type PdfExport } from './files/pdfExport';
import type { Harbours } from './library/harbours';
import { createLibrary, type Library } from './library/library';
import { createLogbook, type Logbook } from './logbook/logbook';
import { rebuildLostTrips } from './logbook/lostTrips';
import { openRecorder, type Recorder } from './logbook/recorder';
import { logRefuels } from './logbook/refuels';
import { createTrips, type Trips } from './logbook/trips';
import { createPulse } from './pulse';
import { startPurging } from './purge';
import { startGateway, type GatewayLink } from './receivers/gateway';
import { createPosition, type Position } from './receivers/position';
import { createSounder, type Sounder } from './receivers/sounder';
import { createAnchor, type Anchor } from './safety/anchor';
import { createDistressPositions, type DistressPositions } from './safety/distressPositions';
import { createMob, type Mob } from './safety/mob';
import { createServer } from './server';
import { createHelm, type Helm } from './steering/helm';
import { followProgress, type Progress } from './steering/progress';
import { openSync } from './sync/openSync';
import type { Sync } from './sync/types';
import { createFuel, type Fuel } from './vessel/fuel';
import { startFuelWarning } from './vessel/fuelWarning';
import { createOwnVessel, type OwnVessel } from './vessel/vessel';
import { createTides, type Tides } from './weather/tides';
import { createWind, type WindService } from './weather/wind';
import { followWording, type CurrentWording } from './wording';

const RETRY_WRITES_MS = 10_000;

export type Services = Pick<
  Device,
  'clock' | 'newId' | 'share' | 'tiles' | 'tileStore' | 'sound' | 'notifications'
> &
  Pick<
    Stores,
    'disk' | 'reading' | 'settings' | 'routes' | 'folders' | 'marks' | 'crew' | 'watchSlots'
  > &
  Pick<Base, 'server' | 'pulse' | 'alarms' | 'announcements'> & {
    wording: CurrentWording;
    position: Position;
    recorder: Recorder;
    wind: WindService;
    logbook: Logbook;
    tides: Tides;
    weatherPlace: Stores['weatherPlace'];
    trips: Trips;
    library: Library;
    helm: Helm;
    progress: Progress;
    mob: Mob;
    distressPositions: DistressPositions;
    ownVessel: OwnVessel;
    fuel: Fuel;
    pdfExport: PdfExport;
    serverCharts: ServerCharts;
    packs: Packs;
    gpxImport: GpxImport;
    /** Imports the files that other apps open with this one. */
    receiveFiles(): Stop;
    gpxExport: GpxExport;
    harbourMode: HarbourMode;
    harbours: LatePart<Harbours>;
    coast: Coast;
    lookout: Lookout;
    sounder: Sounder;
    anchor: Anchor;
    gateway: GatewayLink;
    backgroundMode: BackgroundMode;
    sync: Sync;
  };

/** Builds all that runs without a screen. Views only subscribe. */
export async function startServices(device: Device): Promise<Services> {
  const { clock, newId, tiles, sound, notifications } = device;
  const pulse = createPulse(clock);
  // A large file is written in turns, which must go on with the screen locked.
  const stores = await openStores({ ...device, clock: { ...clock, nextTurn: pulse.nextTurn } });
  const { disk, settings, routes, marks } = stores;
  const alarms = createAlarms(sound, pulse);
  const base: Base = {
    device,
    stores,
    server: createServer(device, stores),
    pulse,
    alarms,
    announcements: createSignal(),
    pulledPages: createSignal(),
  };

  const guardOf = createGuards(alarms);
  const baseFor = (job: Job): Base => ({ ...base, pulse: guardedPulse(pulse, guardOf(job)) });
  const position = createPosition(baseFor('position'), guardOf('position'));
  const inputsFor = (job: Job): [Base, Position] => [
    baseFor(job),
    guardedPosition(position, guardOf(job)),
  ];

  const wording = followWording(base);
  const recorder = await openRecorder(...inputsFor('log'));
  const wind = createWind(...inputsFor('downloads'), recorder);
  const logbook = createLogbook(...inputsFor('log'), recorder, wind);
  logRefuels(base, recorder, logbook);
  const helm = createHelm(...inputsFor('steering'), recorder);
  const ownVessel = createOwnVessel(base);
  const fuel = createFuel(...inputsFor('fuel'), recorder, logbook, ownVessel);
  const anchor = createAnchor(...inputsFor('anchor'));
  const harbourMode = createHarbourMode(...inputsFor('ais'));
  const lookout = createLookout(...inputsFor('ais'), logbook);
  const sounder = createSounder(baseFor('depth'));

  startAlarmNotifications(baseFor('lockedScreen'), wording);
  // After the notifications, since an unacknowledged MOB sounds again at once.
  const mob = createMob(...inputsFor('mob'), logbook);
  startFuelWarning(baseFor('fuel'), fuel);
  const duties = followDuties(base, { helm, recorder, anchor, mob, fuel });
  const backgroundMode = startBackgroundMode(...inputsFor('lockedScreen'), duties, wording);
  startPositionAlarm(...inputsFor('position'), duties);
  startStoppedWarning(...inputsFor('lockedScreen'), duties, wording);
  baseFor('storage').pulse.every(RETRY_WRITES_MS, () => {
    if (disk.state.getState().writeFailed) void disk.flush();
  });
  startPurging(baseFor('storage'));
  rebuildLostTrips(base, recorder).catch(console.error);
  position.start();
  const guardedLookout = { ...lookout, receive: guardOf('ais')(lookout.receive) };
  const gateway = startGateway(...inputsFor('ais'), guardedLookout, sounder);
  const serverCharts = createServerCharts(baseFor('downloads'));
  const sync = await openSync(baseFor('sync'));
  const gpxImport = createGpxImport(base, wording);

  return {
    clock,
    newId,
    share: device.share,
    server: base.server,
    tiles,
    tileStore: device.tileStore,
    sound,
    notifications,
    disk,
    reading: stores.reading,
    settings,
    routes,
    folders: stores.folders,
    marks,
    crew: stores.crew,
    watchSlots: stores.watchSlots,
    pulse,
    alarms,
    announcements: base.announcements,
    wording,
    position,
    recorder,
    wind,
    logbook,
    tides: createTides(base),
    weatherPlace: stores.weatherPlace,
    trips: createTrips(baseFor('log')),
    library: createLibrary(base),
    helm,
    progress: followProgress(...inputsFor('steering'), helm),
    mob,
    distressPositions: createDistressPositions(base, logbook),
    ownVessel,
    fuel,
    serverCharts,
    packs: startPacks(baseFor('downloads'), serverCharts),
    pdfExport: createPdfExport(base, wording, recorder, logbook, ownVessel),
    gpxImport,
    receiveFiles: () => device.onOpenFile((file) => void openFile(file, gpxImport, wind.grib)),
    gpxExport: createGpxExport(base, wording),
    harbourMode,
    harbours: createLatePart(async () => (await import('./library/harbours')).createHarbours()),
    coast: createCoast(device),
    lookout,
    sounder,
    anchor,
    gateway,
    backgroundMode,
    sync,
  };
}
