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
    name: 'route changed elsewhere',
    path,
    steps: [redrawRoutes, 'sync.start.create', '#sync-now', '#tab-chart'],
    shows: '#helm-redrawn',
    changesFrame: true,
  },
]);
