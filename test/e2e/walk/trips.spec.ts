import { walk } from '../walker';

const path = '/logbook/trips';

walk('trips', [
  { name: 'list', path, shows: 'trips.title' },
  { name: 'empty list', path, start: 'empty', shows: 'trips.empty.title' },
  { name: 'menu', path, steps: ['common.moreFor'], shows: 'trips.delete' },
  { name: 'details', path, steps: ['#trip-row'], shows: 'trips.show' },
  { name: 'not found', path: `${path}/gone`, shows: 'trips.missing.title' },
]);
