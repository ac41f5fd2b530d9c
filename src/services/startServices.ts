import type { Job } from '../lib/alarms/alarm';
import type { Device } from '../lib/ports';
import { createSignal } from '../lib/signal';
import { openStores, type Stores } from '../store/openStores';
import { startAlarmNotifications } from './alarmNotifications';
import { createAlarms } from './alarms';
import { createAnchor, type Anchor } from './anchor';
import type { Base } from './base';
import { createCoast, type Coast } from './coast';
import { createDistressPositions, type DistressPositions } from './distressPositions';
import { followDuties } from './duties';
import { createGuards, guardedPosition, guardedPulse } from './faults';
import { createFuel, type Fuel } from './fuel';
import { startFuelWarning } from './fuelWarning';
import { startGateway, type GatewayLink } from './gateway';
import { createGpxExport, type GpxExport } from './gpxExport';
import { createGpxImport, type GpxImport } from './gpxImport';
import { createHarbourMode, type HarbourMode } from './harbourMode';
import { createHarbours, type Harbours } from './harbours';
import { createHelm, type Helm } from './helm';
import { createLibrary, type Library } from './library';
import { createLogbook, type Logbook } from './logbook';
import { createLookout, type Lookout } from './lookout';
import { createMob, type Mob } from './mob';
import { startPacks, type Packs } from './packs';
import { createPaper, type Paper } from './paper';
import { createPosition, type Position } from './position';
import { startPositionAlarm } from './positionAlarm';
import { followProgress, type Progress } from './progress';
import { createPulse } from './pulse';
import { openRecorder, type Recorder } from './recorder';
import { createServerCharts, type ServerCharts } from './serverCharts';
import { createSounder, type Sounder } from './sounder';
import { startStoppedWarning } from './stoppedWarning';
import { openSync } from './sync/openSync';
import type { Sync } from './sync/types';
import { createTides, type Tides } from './tides';
import { createTrips, type Trips } from './trips';
import { startWatch, type Watch } from './watch';
import { createWind, type WindService } from './wind';
import { followWording, type CurrentWording } from './wording';

const RETRY_WRITES_MS = 10_000;

export type Services = Pick<
  Device,
  'clock' | 'newId' | 'share' | 'tiles' | 'tileStore' | 'sound' | 'notifications'
> &
  Pick<Stores, 'disk' | 'settings' | 'routes' | 'folders' | 'marks' | 'crew' | 'watchSlots'> &
  Pick<Base, 'pulse' | 'alarms' | 'announcements'> & {
    hasServer: boolean;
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
    fuel: Fuel;
    paper: Paper;
    serverCharts: ServerCharts;
    packs: Packs;
    gpxImport: GpxImport;
    gpxExport: GpxExport;
    harbourMode: HarbourMode;
    harbours: Harbours;
    coast: Coast;
    lookout: Lookout;
    sounder: Sounder;
    anchor: Anchor;
    gateway: GatewayLink;
    watch: Watch;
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
  const base: Base = { device, stores, pulse, alarms, announcements: createSignal() };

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
  const helm = createHelm(...inputsFor('steering'), recorder);
  const fuel = createFuel(...inputsFor('fuel'), recorder, logbook, helm);
  const anchor = createAnchor(...inputsFor('anchor'));
  const harbourMode = createHarbourMode(...inputsFor('ais'));
  const lookout = createLookout(...inputsFor('ais'), logbook);
  const sounder = createSounder(baseFor('depth'));

  startAlarmNotifications(baseFor('lockedScreen'), wording);
  // After the notifications, since an unacknowledged MOB sounds again at once.
  const mob = createMob(...inputsFor('mob'), logbook);
  startFuelWarning(baseFor('fuel'), fuel);
  const duties = followDuties(base, { helm, recorder, anchor, mob });
  const watch = startWatch(...inputsFor('lockedScreen'), duties, wording);
  startPositionAlarm(...inputsFor('position'), duties);
  startStoppedWarning(...inputsFor('lockedScreen'), duties, wording);
  baseFor('storage').pulse.every(RETRY_WRITES_MS, () => {
    if (disk.state.getState().writeFailed) void disk.flush();
  });
  position.start();
  const guardedLookout = { ...lookout, receive: guardOf('ais')(lookout.receive) };
  const gateway = startGateway(...inputsFor('ais'), guardedLookout, sounder);
  const serverCharts = createServerCharts(baseFor('downloads'));
  const sync = await openSync(baseFor('sync'));

  return {
    clock,
    newId,
    share: device.share,
    hasServer: device.backend.hasServer,
    tiles,
    tileStore: device.tileStore,
    sound,
    notifications,
    disk,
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
    fuel,
    serverCharts,
    packs: startPacks(baseFor('downloads'), serverCharts),
    paper: createPaper(base, wording, recorder, fuel),
    gpxImport: createGpxImport(base, wording),
    gpxExport: createGpxExport(base, wording),
    harbourMode,
    harbours: createHarbours(),
    coast: createCoast(device),
    lookout,
    sounder,
    anchor,
    gateway,
    watch,
    sync,
  };
}
