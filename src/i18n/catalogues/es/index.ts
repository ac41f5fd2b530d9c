import { ais } from './ais';
import { alarms } from './alarms';
import { anchor } from './anchor';
import { backend } from './backend';
import { chart } from './chart';
import { cockpit } from './cockpit';
import { common } from './common';
import { crew } from './crew';
import { desktop } from './desktop';
import { distress } from './distress';
import { emergency } from './emergency';
import { firstRun } from './firstRun';
import { gpx } from './gpx';
import { library } from './library';
import { logbook } from './logbook';
import { marks } from './marks';
import { mob } from './mob';
import { packs } from './packs';
import { paper } from './paper';
import { permissions } from './permissions';
import { plan } from './plan';
import { routes } from './routes';
import { settings } from './settings';
import { share } from './share';
import { shell } from './shell';
import { sync } from './sync';
import { tides } from './tides';
import { trips } from './trips';
import { units } from './units';
import { validation } from './validation';
import { vessel } from './vessel';
import { watch } from './watch';
import { wind } from './wind';

export const es = {
  ais,
  alarms,
  anchor,
  backend,
  chart,
  cockpit,
  common,
  crew,
  desktop,
  distress,
  emergency,
  firstRun,
  gpx,
  library,
  logbook,
  marks,
  mob,
  packs,
  paper,
  permissions,
  plan,
  routes,
  settings,
  share,
  shell,
  sync,
  tides,
  trips,
  units,
  validation,
  vessel,
  watch,
  wind,
};
