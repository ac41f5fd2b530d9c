import { chartSources } from '../../src/lib/charts/sources';
import { launch, settle } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { hang, keysOf, packOf, packsOf, pass, routeAt, store, storedKeys } from '../fakes/packs';
import { answer, TILE } from '../fakes/tiles';

const LOGIN_PAGE = new TextEncoder().encode('<html>Welcome to the marina</html>');

/** Starts a download whose source answers well `goodCount` times, and then as `fault` does. */
async function storing(fault = undefined, goodCount = 100) {
  const app = await launch();
  const source = app.device.tiles;
  const good = source.respond;
  if (fault) source.respond = (...ask) => (source.asked.length > goodCount ? fault : good)(...ask);
  const route = routeAt(app, -1.4);
  await store(app, route);
  await settle();
  return { app, source, route, mend: () => (source.respond = good) };
}

function setSource(app, layer, template) {
  const own = { [layer]: { template, credit: '© Own' } };
  app.settings.update({ ownSources: { base: null, seamarks: null, ...own } });
}

test('a pack stores the estimated tiles once each, though half of its seamarks are 404', async () => {
  const { app, source, route } = await storing();
  const { tileCount } = await app.packs.estimate(route.waypoints);
  const bytes = source.asked.filter((url) => /base|[02468]\.png/.test(url)).length * TILE.length;
  expect(packOf(app)).toMatchObject({ status: 'done', zoomMax: 14, tileCount, bytes });
  expect(storedKeys(app)).toEqual(keysOf(packOf(app)));
  expect(source.asked).toHaveLength(tileCount);
  expect(packsOf(await app.restart())).toEqual(packsOf(app));
});

test.each([200, 204])('seamarks that come empty with status %i are no failure', async (status) => {
  const { app } = await storing((url) =>
    url.includes('seamarks') ? answer(status) : answer(200, TILE),
  );
  expect(packOf(app).status).toBe('done');
});

test.each([
  ['a login page', 'notATile', () => answer(200, LOGIN_PAGE)],
  ['half an image', 'notATile', () => answer(200, TILE.slice(0, 40))],
  ['a picture that says "blocked"', 'refused', () => answer(403, TILE)],
  ['a redirect', 'refused', () => answer(302)],
  ['a server fault', 'unreachable', () => answer(503, LOGIN_PAGE)],
  ['no connection', 'unreachable', () => Promise.reject(new Error('Offline'))],
  ['endless 429s', 'busy', () => answer(429)],
])('%s fails the pack, and resuming fetches only the rest', async (_what, failure, fault) => {
  const { app, source, route, mend } = await storing(fault);
  await pass(app, 60);
  expect(packOf(app)).toMatchObject({ status: 'failed', failure, storedCount: 100 });
  expect(storedKeys(app)).toHaveLength(100);

  mend();
  source.asked.length = 0;
  app.packs.resume(route.id);
  await pass(app, 60);
  expect(packOf(app).status).toBe('done');
  expect(source.asked).toHaveLength(packOf(app).tileCount - 100);
});

test('one missing base tile keeps a pack from being done, and the rest is stored', async () => {
  let asks = 0;
  const { app } = await storing(() => (asks++ === 0 ? answer(404) : answer(200, TILE)), 0);
  const { failure, storedCount, tileCount } = packOf(app);
  expect([failure, storedCount]).toEqual(['missing', tileCount - 1]);
});

test.each(['40', 'Tue, 01 Jun 2027 10:15:40 GMT'])(
  'a 429 with Retry-After "%s" holds all requests, through a resume too',
  async (retryAfter) => {
    const { app, source, route, mend } = await storing(() => answer(429, LOGIN_PAGE, retryAfter));
    mend();
    source.asked.length = 0;
    app.packs.cancel(route.id);
    app.packs.resume(route.id);
    await pass(app, 39);
    expect(source.asked).toEqual([]);
    await pass(app);
    expect(packOf(app).status).toBe('done');
  },
);

test('two packs keep four requests open to each server, and cancelling ends those', async () => {
  const { app, source, route } = await storing(hang);
  const other = routeAt(app, -3);
  await store(app, other);
  await pass(app);
  expect(packOf(app)).toMatchObject({ status: 'downloading', storedCount: 100 });
  app.packs.cancel(other.id);
  app.packs.cancel(route.id);
  await pass(app, 10);
  expect(source.asked).toHaveLength(108);
  expect(packsOf(app).map(({ failure }) => failure)).toEqual(['cancelled', 'cancelled']);
});

/** Each look at the clock finds that the turn is over. */
async function onSlowDevice() {
  const device = fakeDevice();
  const { monotonic } = device.clock;
  let workedMs = 0;
  device.clock.monotonic = () => monotonic() + (workedMs += 20);
  return launch(device);
}

test('a slow device works an estimate out over several turns', async () => {
  const app = await onSlowDevice();
  const done = jest.fn();
  const estimate = app.packs.estimate(routeAt(app, -1.4).waypoints).finally(done);
  for (let turn = 0; turn < 7; turn++) await settle();
  expect(done).not.toHaveBeenCalled();
  expect(await estimate).toMatchObject({ zoomMax: 14 });
});

test('a pack that is cancelled while its tiles are listed fetches none', async () => {
  const app = await onSlowDevice();
  const route = routeAt(app, -1.4);
  await store(app, route);
  await settle();
  app.packs.cancel(route.id);
  for (let turn = 0; turn < 50; turn++) await settle();
  expect([packOf(app).failure, app.device.tiles.asked]).toEqual(['cancelled', []]);
});

test('a download goes on after a restart, without fetching stored tiles again', async () => {
  const app = await (await storing(hang)).app.restart();
  await settle();
  expect(packOf(app).status).toBe('done');
  expect(app.device.tiles.asked).toHaveLength(packOf(app).tileCount - 100);
});

test('a full disk fails the pack at once, and it can be resumed', async () => {
  const app = await launch();
  const put = jest.spyOn(app.device.tileStore, 'put').mockRejectedValue(new Error('ENOSPC'));
  app.device.tiles.respond = () => answer(200, TILE);
  await store(app, routeAt(app, 0));
  await settle();
  expect(packOf(app)).toMatchObject({ status: 'failed', failure: 'diskFull', storedCount: 0 });
  expect(app.device.tiles.asked).toHaveLength(8);
  put.mockRestore();
  app.packs.resume(packOf(app).routeId);
  await settle();
  expect(packOf(app).status).toBe('done');
});

test('packs share tiles, and deleting one leaves exactly the other', async () => {
  const { app, source, route } = await storing();
  await store(app, routeAt(app, -1.3));
  await settle();
  expect(new Set(source.asked).size).toBe(source.asked.length);
  app.packs.remove(route.id);
  await pass(app, 15);
  expect(storedKeys(app)).toEqual(keysOf(packOf(app)));
});

test('deleting can be undone, and is finished after a restart', async () => {
  const { app, route } = await storing();
  const undo = app.packs.remove(route.id);
  await pass(app, 10);
  undo();
  await pass(app, 30);
  expect(packOf(app).status).toBe('done');
  expect(storedKeys(app)).toEqual(keysOf(packOf(app)));

  app.packs.remove(route.id);
  const restarted = await app.restart();
  await settle();
  expect(storedKeys(restarted)).toEqual([]);
});

test('a pack that returns after its tiles were erased is not done', async () => {
  const { app, route } = await storing();
  const undo = app.packs.remove(route.id);
  await store(app, routeAt(app, -3));
  await pass(app);
  undo();
  expect(packsOf(app).map(({ status }) => status)).toEqual(['done', 'failed']);
});

test('storing an edited route fetches what is new and erases what is left behind', async () => {
  const { app, source, route } = await storing();
  await store(app, { ...routeAt(app, -1.3), id: route.id });
  await pass(app);
  expect(packsOf(app)).toMatchObject([{ status: 'done' }]);
  expect(storedKeys(app)).toEqual(keysOf(packOf(app)));
  expect(new Set(source.asked).size).toBe(source.asked.length);
});

test('stored tiles keep their credit when the source changes', async () => {
  const { app } = await storing();
  setSource(app, 'base', 'https://own.test/{z}/{x}/{y}.png');
  const { ownSources } = app.settings.state.getState();
  const { credits } = chartSources(app.tiles, ownSources, [packOf(app).credits]);
  expect(credits.base.map(({ text }) => text)).toEqual(['© Own', '© Test']);
});

describe.each(['base', 'seamarks'])('with the %s layer at', (layer) => {
  test.each([
    'https://tile.openstreetmap.org',
    'http://b.tile.openstreetmap.org:80',
    'HTTPS://Tile.OpenStreetMap.ORG.',
    'https://{z}.tile.osm.org',
    'https://tile.%6Fpenstreetmap.org',
    'https://tile。ｏｐｅｎｓｔｒｅｅｔｍａｐ。org',
    'https://own.test@tile.openstreetmap.org',
    'https:\\\\tile.openstreetmap.org',
    '//tile.openstreetmap.org',
    'https://tile.openstreetmap.de',
    'https://api.mapbox.com/v4/mapbox.satellite',
    'https://a.tiles.mapbox.com',
  ])('%s, neither a new pack nor a resumed one asks there', async (origin) => {
    const { app, source, route, mend } = await storing(() => answer(403), 0);
    mend();
    source.asked.length = 0;
    setSource(app, layer, `${origin}/{z}/{x}/{y}.png`);
    app.packs.resume(route.id);
    await store(app, routeAt(app, 0));
    await pass(app);
    const other = layer === 'base' ? 'seamarks' : 'base';
    expect(source.asked.filter((url) => !url.startsWith(`https://${other}.test/`))).toEqual([]);
    expect(packsOf(app)).toMatchObject([
      { failure: 'barred' },
      { status: 'done', layers: [other] },
    ]);
  });
});
