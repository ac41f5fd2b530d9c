import { sentence } from '../../../dev/simulator/sentences';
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
  { name: 'anchor without a fix', path: '/safety/anchor', boat: null, shows: 'anchor.needsFix' },
  {
    name: 'anchor watch',
    path: '/safety/anchor',
    traffic: [sentence('$SDDBT,,f,12.3,M,,F')],
    steps: ['#anchor-start'],
    shows: 'anchor.standing.inside',
  },
  {
    name: 'anchor watch ending',
    path: '/safety/anchor',
    steps: ['#anchor-start', 'anchor.end.open'],
    shows: 'anchor.end.text',
  },
  { name: 'emergency card', path: '/safety/emergency?nature=mob', shows: '#emergency-position' },
  {
    name: 'emergency card unfilled',
    path: '/safety/emergency',
    start: 'empty',
    shows: 'emergency.held.none',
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
