import type { SyncPage } from '../../contract/sync';
import type { Device } from '../lib/ports';
import type { Signal } from '../lib/signal';
import type { Stores } from '../store/openStores';
import type { Alarms } from './alarms/alarms';
import type { Announcements } from './announcements';
import type { Pulse } from './pulse';
import type { Server } from './server';

/** What every service is given. */
export type Base = {
  device: Device;
  stores: Stores;
  server: Server;
  pulse: Pulse;
  alarms: Alarms;
  announcements: Announcements;
  /** Each answer to a pull, once its records have been taken in. */
  pulledPages: Signal<SyncPage>;
};
