import { walk } from '../walker';

const path = '/voyage/plan';

walk('plan', [
  { name: 'active route', path, shows: '#plan-export' },
  { name: 'departure', path, steps: ['#plan-departure'], shows: 'plan.departure.title' },
  { name: 'speed', path, steps: ['#plan-speed'], shows: 'plan.plannedSpeed' },
  { name: 'no route', path, start: 'empty', shows: 'plan.needsRoute' },
]);
