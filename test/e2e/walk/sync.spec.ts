import { walk } from '../walker';

const path = '/settings/sync';

/** What the server answers once another device has erased its copy. */
const forgetKey = ({ page }) =>
  page.route('**/sync/records*', (route) =>
    route.fulfill({ status: 401, json: { error: { code: 'unknownKey', message: 'Unknown key' } } }),
  );

/** The server gets each route as if another device had since moved it north. */
const redrawRoutes = ({ page }) =>
  page.route('**/sync/records', (route) => {
    const push = route.request().postDataJSON();
    for (const record of push.records.filter(({ kind }) => kind === 'route')) {
      record.updatedAt = new Date(Date.parse(record.updatedAt) + 1).toISOString();
      record.data.waypoints.forEach((waypoint) => (waypoint.lat += 0.001));
    }
    return route.continue({ postData: push });
  });

/** The same server, under another name. */
async function renameServer({ page }) {
  const field = page.getByRole('textbox');
  await field.fill((await field.inputValue()).replace('127.0.0.1', 'localhost'));
}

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
    changesFrame: true,
    provokes: /401/,
  },
  {
    name: 'address changed',
    path: '/settings',
    steps: [
      'settings.sync.title',
      'sync.start.create',
      'common.back',
      'settings.server.title',
      '#server-address',
      renameServer,
      'backend.address.check',
    ],
    shows: 'sync.problems.otherServer',
    changesFrame: true,
    provokes: /401/,
  },
  {
    name: 'route changed elsewhere',
    path,
    steps: [redrawRoutes, 'sync.start.create', '#sync-now', '#tab-chart'],
    shows: '#helm-redrawn',
    changesFrame: true,
  },
]);
