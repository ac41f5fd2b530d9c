import { walk } from '../walker';

const path = '/voyage/vessel';
const REFUEL = ['vessel.refuel.title', ['vessel.refuel.amount', '30']];

walk('vessel', [
  { name: 'tank and curve', path, shows: 'vessel.curve.title' },
  { name: 'none yet', path, start: 'empty', shows: 'vessel.none.title' },
  {
    name: 'without fuel',
    path,
    steps: ['vessel.edit', 'vessel.form.countFuel', 'common.save'],
    shows: 'vessel.noFuel.title',
  },
  {
    name: 'form with errors',
    path: `${path}/edit`,
    steps: ['vessel.form.planes', ['vessel.mmsi', '2350'], 'common.save'],
    shows: 'vessel.form.mmsiPattern',
  },
  { name: 'level sheet', path, steps: ['vessel.level.title'], shows: 'vessel.level.now' },
  {
    name: 'low fuel',
    path,
    steps: ['vessel.level.title', ['vessel.level.now', '9'], 'common.save'],
    shows: 'vessel.tank.low',
  },
  { name: 'refuel sheet', path, steps: REFUEL, shows: 'vessel.refuel.levelAfter' },
  {
    name: 'correcting a refuel',
    path,
    steps: [...REFUEL, 'vessel.refuel.save', 'vessel.refuels.full'],
    shows: 'vessel.refuels.correct',
  },
  {
    name: 'discard question',
    path,
    steps: [...REFUEL, 'common.close'],
    shows: 'common.discard.title',
  },
]);
