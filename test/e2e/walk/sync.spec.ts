import { walk } from '../walker';

const path = '/settings/sync';

/** What the server answers once another device has erased its copy. */
const forgetKey = ({ page }) =>
  page.route('**/sync/records*', (route) =>
    route.fulfill({ status: 401, json: { error: { code: 'unknownKey', message: 'Unknown key' } } }),
  );

walk('sync', [
  { name: 'off', path, shows: 'sync.start.create' },
  {
    name: 'enter a key',
    path,
    steps: ['sync.join.title', ['sync.key.title', 'abc'], 'sync.join.confirm'],
    shows: 'sync.problems.notAKey',
  },
  {
    name: 'erase',
    path,
    steps: ['sync.start.create', 'sync.eraseServerCopy.action'],
    shows: 'sync.eraseServerCopy.text',
  },
  {
    name: 'paused',
    path,
    steps: [forgetKey, 'sync.start.create'],
    shows: 'sync.registerAgain',
    provokes: /401/,
  },
]);
