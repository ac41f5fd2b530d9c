import { createTiles } from '../../src/device/tiles';
import { dateOf } from '../../src/lib/charts/pack';
import { launch, settle } from '../fakes/app';
import { fakeDevice, START } from '../fakes/device';
import { hang, keysOf, packOf, packsOf, pass, routeAt, store, storedKeys } from '../fakes/packs';
import { answer, TILE } from '../fakes/tiles';
import format1 from '../stored/format1.json';

const DAY_S = 86_400;
const NEWER = new Uint8Array([...TILE, 0]);
const HARBOUR = {
  layer: 'base',
  name: 'Harbour',
  credit: { text: '© Survey', url: null },
  cover: [{ zoom: 16, bbox: [-1.41, 50.69, -1.39, 50.71] }],
};

const serverKeys = (app) => storedKeys(app).filter((key) => key.startsWith('server-base/16/'));
const sizesOf = (app) => [...app.device.tileStore.stored.values()].map(({ length }) => length);
const hostsAsked = (app) => new Set(app.device.tiles.asked.map((url) => new URL(url).host));

/** With the addresses of a build that sets none, and these charts on our server. */
async function withDefaults(respond, charts = [], device = fakeDevice()) {
  Object.assign(device.tiles, { templates: createTiles({}).templates, respond });
  const list = jest.fn(async () => ({ ok: true, value: { version: 'a 1', charts } }));
  device.backend = { ...device.backend, address: 'https://our.test', charts: list };
  const app = await launch(device);
  await app.serverCharts.refresh();
  return app;
}

async function stored(respond = () => answer(200, TILE), charts = []) {
  const app = await withDefaults(respond, charts);
  await store(app, routeAt(app, -1.4));
  await settle();
  return app;
}

async function restarted(app, respond) {
  await app.disk.flush();
  const { files, tileStore, clock } = app.device;
  const kept = { texts: new Map(files.texts), stored: new Map(tileStore.stored) };
  const next = await withDefaults(
    respond,
    [],
    fakeDevice({ ...kept, now: clock.now() + DAY_S * 1000 }),
  );
  await settle();
  return next;
}

describe('with default settings', () => {
  test('the seamarks are stored, and only OpenSeaMap is asked', async () => {
    const app = await stored();
    expect(packOf(app)).toMatchObject({ status: 'done', layers: ['seamarks'], storedAt: START });
    expect(storedKeys(app)).toEqual(keysOf(packOf(app)));
    expect(hostsAsked(app)).toEqual(new Set(['tiles.openseamap.org']));
  });

  test('two requests are open at most', async () => {
    const app = await stored(hang);
    await store(app, routeAt(app, -3));
    await pass(app, 5);
    expect(app.device.tiles.asked).toHaveLength(2);
  });

  test('a pack with no seamark is not done, and fetching again asks for every tile', async () => {
    const app = await stored(() => answer(404));
    expect(packOf(app)).toMatchObject({ status: 'failed', failure: 'noSeamarks' });
    app.device.tiles.respond = () => answer(200, TILE);
    app.packs.resume(packOf(app).routeId);
    await settle();
    expect(packOf(app).status).toBe('done');
    expect(sizesOf(app)).toEqual(Array(packOf(app).tileCount).fill(TILE.length));
  });

  test('seamarks shared with another pack do not hide that the server is broken', async () => {
    const app = await stored();
    app.device.tiles.respond = () => answer(404);
    await store(app, routeAt(app, -1.3));
    await settle();
    expect(packsOf(app)[1].failure).toBe('noSeamarks');
  });

  test('a pack that is resumed with only open water left is done', async () => {
    const inshore = (url) => url.includes('/9/');
    const app = await stored((url) => (inshore(url) ? answer(200, TILE) : answer(403)));
    app.device.tiles.respond = (url) => (inshore(url) ? answer(200, TILE) : answer(404));
    app.packs.resume(packOf(app).routeId);
    await settle();
    expect(packOf(app).status).toBe('done');
  });

  test('a pack is as old as the tiles that it takes over', async () => {
    const app = await restarted(await stored(), () => answer(200, TILE));
    for (const lon of [-1.3, -3]) await store(app, routeAt(app, lon));
    expect(packsOf(app).map(dateOf)).toEqual([START, START, START + DAY_S * 1000]);
  });
});

describe('an update', () => {
  test('keeps every old tile through a restart, and goes on from where it was', async () => {
    let asks = 0;
    const first = await restarted(await stored(), (...ask) =>
      ++asks > 100 ? hang(...ask) : answer(200, NEWER),
    );
    const { routeId, tileCount } = packOf(first);
    await first.packs.update(routeId);
    await pass(first, 10);
    expect(dateOf(packOf(first))).toBe(START);
    expect(sizesOf(first).filter(Boolean)).toHaveLength(tileCount);

    const app = await restarted(first, () => answer(200, NEWER));
    expect(app.device.tiles.asked).toHaveLength(tileCount - 100);
    expect(sizesOf(app)).toEqual(Array(tileCount).fill(NEWER.length));
    expect(packOf(app)).toMatchObject({ status: 'done', storedAt: START + DAY_S * 1000 });
  });

  test.each([
    ['noSeamarks', 404],
    ['refused', 403],
  ])('that fails as %s loses nothing', async (failure, status) => {
    const app = await restarted(await stored(), () => answer(status));
    const before = sizesOf(app);
    await app.packs.update(packOf(app).routeId);
    await settle();
    expect([packOf(app).failure, dateOf(packOf(app))]).toEqual([failure, START]);
    expect(sizesOf(app)).toEqual(before);
    expect(packOf(app).bytes).toBe(before.length * TILE.length);
  });

  test('takes away a buoy that has gone', async () => {
    const app = await stored();
    app.device.tiles.respond = (url) => (url.includes('/9/') ? answer(404) : answer(200, TILE));
    await app.packs.update(packOf(app).routeId);
    await settle();
    expect(packOf(app).status).toBe('done');
    expect(app.device.tileStore.stored.get('seamarks/9/254/172')).toHaveLength(0);
  });
});

describe('the server’s charts', () => {
  test('are stored beside the seamarks, and a tile that they lack is no failure', async () => {
    const app = await stored(
      (url) => (/0\?v=/.test(url) ? answer(404) : answer(200, TILE)),
      [HARBOUR],
    );
    expect(packOf(app)).toMatchObject({ status: 'done', charts: [HARBOUR] });
    expect(storedKeys(app)).toEqual(keysOf(packOf(app)));
    expect(app.device.tiles.asked).toContain('https://our.test/charts/base/16/32513/22029?v=a%201');
    expect(hostsAsked(app)).toEqual(new Set(['tiles.openseamap.org', 'our.test']));
  });

  test('are stored while OpenSeaMap refuses', async () => {
    const app = await stored((url) => answer(url.includes('our.') ? 200 : 403, TILE), [HARBOUR]);
    expect(packOf(app).failure).toBe('refused');
    expect(serverKeys(app)).toEqual(keysOf({ ...packOf(app), layers: [] }));
  });

  test('are not claimed if none of their tiles lies along the route', async () => {
    const app = await stored((url) => answer(url.includes('our.') ? 404 : 200, TILE), [HARBOUR]);
    expect(packOf(app)).toMatchObject({ status: 'done', charts: [] });
  });

  test('stay stored through an update after the server has lost them', async () => {
    const first = await stored(undefined, [HARBOUR]);
    const app = await restarted(first, (url) => answer(url.includes('our.') ? 404 : 200, TILE));
    await app.packs.update(packOf(app).routeId);
    await settle();
    expect(packOf(app).failure).toBe('missing');
    expect(sizesOf(app)).toEqual(sizesOf(first));
  });

  test('are listed anew every ten minutes, and the list is kept offline', async () => {
    const app = await withDefaults(hang);
    app.device.backend.charts.mockResolvedValue({
      ok: true,
      value: { version: 'b', charts: [HARBOUR] },
    });
    app.wait(600);
    await settle();
    const offline = await app.restart();
    await offline.serverCharts.refresh();
    expect(offline.serverCharts.state.getState().charts).toEqual([HARBOUR]);
  });
});

test('a pack of release 1.0 opens whole, and its base map outlasts an update', async () => {
  const first = await launch();
  await store(first, routeAt(first, -1.4));
  await settle();
  const { routeId, name, path, tileCount, bytes, credits } = packOf(first);
  const counts = { zoomMax: 14, tileCount, storedCount: tileCount, bytes };
  const released = { routeId, name, path, ...counts, status: 'done', failure: null, credits };
  const [header] = format1['settings.jsonl'].split('\n');
  const text = `${header}\n${JSON.stringify({ packs: [released], leftovers: true })}`;
  const texts = new Map([['chart-packs.jsonl', text]]);
  const device = fakeDevice({ texts, stored: new Map(first.device.tileStore.stored) });

  const app = await withDefaults(() => answer(200, NEWER), [], device);
  await settle();
  expect(packOf(app)).toMatchObject({ ...released, storedAt: null });
  expect(app.disk.state.getState().troubles).toEqual([]);
  expect(storedKeys(app)).toEqual(storedKeys(first));
  expect(storedKeys(app)).toEqual(expect.arrayContaining(['base/8/127/86', 'seamarks/9/254/172']));

  await app.packs.update(routeId);
  await settle();
  expect(packOf(app)).toMatchObject({ status: 'done', storedAt: START, credits });
  expect(storedKeys(app)).toEqual(storedKeys(first));
  expect(hostsAsked(app)).toEqual(new Set(['tiles.openseamap.org']));
});
