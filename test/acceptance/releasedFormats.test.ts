import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openDatabase } from '../../server/db/open';
import { createBackend } from '../../src/device/backend';
import { DAY_MS } from '../../src/lib/measures';
import { launch, settle } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { TILE } from '../fakes/tiles';
import { startServer } from '../startServer';
// Never made anew: these and server2.db are the files as release 1.0.0 wrote them.
import synced from '../stored/format1-synced.json';
import format1 from '../stored/format1.json';

test('what release 1.0.0 stored opens whole', async () => {
  const app = await launch(fakeDevice({ texts: new Map(Object.entries(format1)) }));
  const stateOf = (service) => app[service].state.getState();
  const collections = {
    routes: 'routes',
    folders: 'folders',
    marks: 'marks',
    crew: 'crew',
    watchSlots: 'watches',
    logbook: 'log',
  };

  for (const [service, file] of Object.entries(collections)) {
    const [, ...lines] = format1[`${file}.jsonl`].split('\n');
    expect(stateOf(service).items).toMatchObject(lines.map((line) => JSON.parse(line)));
  }
  expect(stateOf('settings').language).toBe('de');
  expect(stateOf('helm')).toMatchObject({ passage: { toIndex: 2 }, goTo: { kind: 'mob' } });
  expect(stateOf('fuel').tank.levelL).toBeCloseTo(86, 0);
  expect(stateOf('anchor').point.lat).toBeCloseTo(50.76);
  expect(stateOf('tides').stored).not.toEqual([]);
  expect(stateOf('recorder').track.status).toBe('recording');
  expect(await app.trips.readLine(stateOf('trips').saved[0])).not.toEqual([]);
  await app.disk.flush();
  expect(stateOf('disk')).toEqual({ writeFailed: false, troubles: [] });
});

describe('two devices and a server that release 1.0.0 left in sync', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'alidade-released-'));
  let server;
  let backend;
  beforeEach(async () => {
    const file = path.join(mkdtempSync(path.join(folder, 'server-')), 'alidade.db');
    copyFileSync(path.join(__dirname, '../stored/server2.db'), file);
    server = await startServer({ db: openDatabase(file) });
    backend = createBackend(server.origin);
  });
  afterEach(() => server.stop());
  afterAll(() => rmSync(folder, { recursive: true }));

  const now = Date.parse(synced.savedAt) + 60_000;
  const tileKeys = synced.tileKeys.split(' ');
  const upgrade = (name, files = {}, laterMs = 0) =>
    launch({
      ...fakeDevice({
        texts: new Map(Object.entries({ ...synced[name], ...files })),
        stored: new Map(name === 'tablet' ? tileKeys.map((key) => [key, TILE]) : []),
        keychain: { key: synced.key },
        now: now + laterMs,
      }),
      backend,
    });
  const TANK = { levelL: expect.closeTo(150), calibrationFactor: expect.closeTo(1.2) };
  const tankOf = (app) => app.fuel.state.getState().tank;

  async function exchange(...apps) {
    await settle();
    for (const app of [...apps, ...apps]) await app.sync.retry();
  }

  test("the tablet keeps its charts, go-to, weather place and library's view", async () => {
    const app = await upgrade('tablet');
    await exchange(app);

    expect(app.packs.state.getState().packs).toMatchObject([{ name: 'Hurst', status: 'done' }]);
    expect([...app.device.tileStore.stored.keys()]).toEqual(tileKeys);
    expect(app.helm.state.getState().goTo.to.name).toBe('Yarmouth');
    expect(app.weatherPlace.state.getState().last.name).toBe('Cherbourg');
    expect(app.library.view.getState()).toEqual({
      byName: true,
      collapsedIds: app.folders.state.getState().items.map(({ id }) => id),
    });
    expect(app.disk.state.getState()).toEqual({ writeFailed: false, troubles: [] });
  });

  test('both keep the level and the factor, before and after they sync', async () => {
    const apps = [await upgrade('tablet'), await upgrade('phone')];
    expect(apps.map(tankOf)).toMatchObject([TANK, TANK]);
    await exchange(...apps);
    expect(apps.map(tankOf)).toMatchObject([TANK, TANK]);
    for (const app of apps) {
      expect(app.sync.state.getState()).toMatchObject({
        status: { phase: 'inSync' },
        waitingCount: 0,
        setAsideCount: 0,
      });
    }
  });

  test('the next full tank calibrates from the use and the part fill that were carried over', async () => {
    const apps = [await upgrade('tablet'), await upgrade('phone')];
    apps[0].fuel.refuel({ litres: 55, toFull: true });
    await exchange(...apps);
    const full = { levelL: 200, calibrationFactor: expect.closeTo(1.3) };
    expect(apps.map(tankOf)).toMatchObject([full, full]);
  });

  test.each([
    ['motors', (app) => app.sail(100, { sogKn: 6, cogDeg: 90 }), 114],
    ['adds fuel', (app) => app.fuel.refuel({ litres: 15, toFull: false }), 141],
    ['sets the level', (app) => app.fuel.setLevel(90), 66],
  ])('the tablet %s, and days later the phone brings use it never sent', async (_, act, levelL) => {
    const tablet = await upgrade('tablet');
    tablet.fuel.setEngine(true);
    tablet.jump({ lat: 50.7, lon: -1.46932 });
    act(tablet);
    tablet.fuel.setEngine(false);
    await exchange(tablet);

    // The next day, release 1.0 counted 20 L on the phone.
    const [header, line] = synced.phone['fuel.jsonl'].split('\n');
    const count = JSON.parse(line);
    const { tank, reckoning, burns } = count.ledger;
    const spell = { from: now + DAY_MS, to: now + DAY_MS + 200_000 };
    Object.assign(tank, { levelL: 126, calculatedL: 70 });
    reckoning.spells.push(spell);
    reckoning.countedAt = spell.to;
    burns.push({ ...spell, calculatedL: 20, gap: null });
    const files = { 'fuel.jsonl': `${header}\n${JSON.stringify(count)}` };
    const phone = await upgrade('phone', files, 3 * DAY_MS);
    expect(tankOf(phone).levelL).toBeCloseTo(126);

    await exchange(phone, tablet);
    const apps = [tablet, phone, await phone.restart()];
    expect(apps.map((app) => Math.round(tankOf(app).levelL))).toEqual([levelL, levelL, levelL]);
  });

  test('a new device gets the tank, the route and the trips from the server alone', async () => {
    const app = await launch({ ...fakeDevice({ now }), backend });
    await app.sync.join(synced.key);
    await exchange(app);

    expect(tankOf(app)).toMatchObject(TANK);
    expect(app.routes.state.getState().items).toMatchObject([{ name: 'Hurst' }]);
    expect(app.trips.state.getState().saved).toHaveLength(3);
  });
});

test("the server's upgrade erases what was deleted, and gives its room back", () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'alidade-released-'));
  const file = path.join(folder, 'alidade.db');
  copyFileSync(path.join(__dirname, '../stored/server2.db'), file);
  expect(readFileSync(file).includes('Old pots')).toBe(true);

  const db = openDatabase(file);
  const rows = db.prepare('SELECT json FROM sync_records').pluck().all();
  expect(db.prepare('SELECT used_bytes FROM sync_keys').pluck().get()).toBe(
    Buffer.byteLength(rows.join('')),
  );
  db.close();
  expect(readFileSync(file).includes('Old pots')).toBe(false);
  rmSync(folder, { recursive: true });
});
