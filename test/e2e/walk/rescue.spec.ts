import { holdMob } from '../mobSteps';
import { walk } from '../walker';

const path = '/safety/distress';
const TYPED = [
  '#distress-add',
  ['common.position', '50 44.5 N 1 24.0 W'],
  ['distress.heard.name', 'Petrel'],
];
const SAVED = [...TYPED, 'common.save'];

walk('rescue', [
  { name: 'MOB', path: '/safety', steps: [holdMob, '#alarm-acknowledge'], shows: '#mob-elapsed' },
  { name: 'MOB with no fix', path, boat: null, steps: [holdMob], shows: 'mob.awaitingFix' },
  { name: 'ending a MOB', path, steps: [holdMob, '#mob-end'], shows: 'mob.end.keep' },
  { name: 'heard by radio', path, steps: TYPED, shows: 'distress.heard.title' },
  { name: 'distress positions', path, steps: SAVED, shows: '#distress-steer' },
  {
    name: 'steering to one',
    path,
    steps: [...SAVED, '#distress-steer', '#chart-go-to', '#distress-row', 'distress.direct'],
    shows: '#go-to-sheet',
  },
]);
