import { walk } from '../walker';
import { BEACON, DANGEROUS_SHIP, PASSING_SHIP } from '../walker/traffic';

const path = '/safety/ais';

walk('safety', [
  { name: 'hub', path: '/safety', shows: 'ais.title' },
  {
    name: 'no position',
    path: '/safety/position',
    boat: null,
    shows: 'cockpit.position.searching',
  },
  { name: 'AIS off', path, start: 'empty', shows: 'ais.empty.off.title' },
  { name: 'AIS list', path, traffic: [PASSING_SHIP, DANGEROUS_SHIP, BEACON], shows: '#ais-target' },
  {
    name: 'AIS target',
    path,
    traffic: [PASSING_SHIP],
    steps: ['#ais-target'],
    shows: 'ais.showOnChart',
  },
  {
    name: 'AIS settings',
    path: `${path}/settings`,
    steps: [['ais.settings.host', 'no such host'], 'common.save'],
    shows: 'ais.settings.hostError',
  },
]);
