import { routeSchema } from '../../contract/records';
import { HOUR_MS } from '../../src/lib/measures';
import { DEFAULT_SETTINGS } from '../../src/lib/settings';
import { storedSubjects } from '../../src/presenters/storageText';
import { headerLine, lastLineWith, unwrittenPart, valueLines } from '../../src/store/lines';
import { launch, settle } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { LEG, makeTrip } from '../fakes/fleet';

const notes = (app) => app.logbook.state.getState().items.map(({ text }) => text);
const trips = (app) => app.trips.state.getState().saved;
const troubles = (app) => app.disk.state.getState().troubles;
const tripOf = (app) => makeTrip({ ...app, savedTrips: () => trips(app) });

/** The device with its files as `change` leaves them. */
async function deviceAfter(app, change) {
  await app.disk.flush();
  const texts = new Map(app.device.files.texts);
  change(texts);
  return fakeDevice({ texts, stored: new Map(app.device.tileStore.stored), now: app.clock.now() });
}

async function untilRead(app) {
  do await settle();
  while (app.reading.getState().loading);
  await settle();
  return app;
}

test.each([
  ['leaves the file', () => {}],
  ['has deleted the file', (texts, to) => texts.delete(to)],
])('a shortening whose last move fails and %s loses nothing saved later', async (_, harm) => {
  const app = await launch();
  const { files } = app.device;
  const { move } = files;
  app.saveRoute(LEG, 'Earlier');
  app.routes.remove(app.saveRoute(LEG, 'Deleted').id);
  await app.disk.flush();
  files.move = async (from, to) => {
    if (to !== 'routes.jsonl') return move(from, to);
    files.move = move;
    harm(files.texts, to);
    throw new Error('full');
  };
  app.wait(70);
  await app.disk.flush();
  expect(files.move).toBe(move);
  app.saveRoute(LEG, 'Later');
  const { items } = (await app.restart()).routes.state.getState();
  expect(items.map(({ name }) => name)).toEqual(['Earlier', 'Later']);
});

test('a torn line does not hide the version before it while a long file is read', async () => {
  const route = (await launch()).saveRoute(LEG);
  const text = headerLine() + valueLines([route, { ...route, name: 'Torn' }]).slice(0, -9);
  expect(lastLineWith(text, `\n{"id":"${route.id}"`, routeSchema)).toEqual(route);
});

test('a torn file that is met on a full disk is written to again once there is room', async () => {
  const first = await launch();
  for (const text of ['One', 'Two']) first.logbook.add({ type: 'custom' }, text);
  const device = await deviceAfter(first, (texts) =>
    texts.set('log.jsonl', texts.get('log.jsonl').slice(0, -9)),
  );
  const working = { ...device.files };
  device.files.write = device.files.append = () => Promise.reject(new Error('full'));
  const app = await untilRead(await launch(device));
  app.logbook.add({ type: 'custom' }, 'Three');
  expect(await app.disk.flush()).toBe(false);

  Object.assign(device.files, working);
  app.wait(10);
  await settle();
  expect(app.disk.state.getState()).toEqual({
    writeFailed: false,
    troubles: [{ trouble: 'damaged', path: 'log.jsonl' }],
  });
  expect(notes(await app.restart())).toEqual(['One', 'Three']);
});

test('an append that stops at any byte is completed, and nothing is doubled', () => {
  for (const before of ['', headerLine() + valueLines([[1], [2]])]) {
    const attempt = (before ? '' : headerLine()) + valueLines([[3], [4, 'é'], [5]]);
    for (let length = 0; length <= attempt.length; length++) {
      const torn = before + attempt.slice(0, length);
      expect(torn + unwrittenPart(torn, attempt)).toBe(before + attempt);
    }
  }
  expect(unwrittenPart('{}\n[3]\n["\uFFFD', '\n[3]\n["é"]')).toBe('\n["é"]');
});

test('a track keeps its length on a disk that takes only part of each write', async () => {
  const app = await launch();
  const { append } = app.device.files;
  const { id } = app.recorder.start();
  app.device.files.append = async (path, text) => {
    await append(path, text.slice(0, text.length * 0.6));
    throw new Error('full');
  };
  for (let leg = 0; leg < 3; leg++) {
    app.sail(200, { sogKn: 6, cogDeg: 90 });
    await settle();
  }
  app.device.files.append = append;
  const again = await untilRead(await app.restart());
  expect(again.recorder.state.getState()).toMatchObject({
    track: { id },
    distanceNm: expect.closeTo(1, 1),
  });
  expect(troubles(again)).toEqual([]);
});

test.each([
  [
    'its last line',
    (lines, id) =>
      lines.with(
        lines.findLastIndex((line) => line.includes(id)),
        '\0',
      ),
  ],
  ['all its lines', (lines, id) => lines.map((line) => (line.includes(id) ? '\0' : line))],
])('a trip that has lost %s is rebuilt from its points and entries', async (_, damage) => {
  const first = await launch();
  const made = [tripOf(first), tripOf(first)];
  for (const { id, startedAt, summary } of made) {
    const device = await deviceAfter(first, (texts) =>
      texts.set('tracks.jsonl', damage(texts.get('tracks.jsonl').split('\n'), id).join('\n')),
    );
    const app = await untilRead(await launch(device));
    const { distanceNm, pointCount, durationMs } = summary;
    expect(app.recorder.state.getState().track).toBeNull();
    expect(trips(await app.restart())).toHaveLength(2);
    expect(trips(app).find((trip) => trip.id === id)).toMatchObject({
      startedAt,
      summary: { distanceNm, pointCount, durationMs },
    });
    const paths = troubles(app).map(({ path }) => path);
    expect(storedSubjects(paths, app.wording.state.getState())).toBe('Trips');
  }
});

test.each([
  ['damaged', (text) => text.slice(0, -30)],
  ['newer', (text) => text.replace(/"format":\d+/, '"format":99')],
])('a %s list of packs costs no tile, also when another pack is deleted', async (_, spoil) => {
  async function storePack(app, lon) {
    const route = app.saveRoute([50.7, 50.72].map((lat) => [lat, lon]));
    app.packs.store(route, await app.packs.estimate(route.waypoints));
    await settle();
    return route.id;
  }
  const first = await launch();
  await storePack(first, -1.5);
  const keys = [...first.device.tileStore.stored.keys()];
  const app = await launch(
    await deviceAfter(first, (texts) =>
      texts.set('chart-packs.jsonl', spoil(texts.get('chart-packs.jsonl'))),
    ),
  );
  app.packs.remove(await storePack(app, 3));
  app.wait(20);
  const again = await untilRead(await app.restart());

  expect(keys.length).toBeGreaterThan(100);
  expect([...again.device.tileStore.stored.keys()]).toEqual(expect.arrayContaining(keys));
});

test('a missing or wrong setting is reset alone', async () => {
  const gateway = { protocol: 'tcp', host: '192.168.1.1', port: 2000 };
  const { night: _night, ...settings } = { ...DEFAULT_SETTINGS, gatewayOn: true, gateway };
  const stored = { ...settings, appearance: 'sepia', aisLimits: { cpaNm: 1 } };
  const app = await launch(
    fakeDevice({ texts: new Map([['settings.jsonl', headerLine(1) + valueLines([stored])]]) }),
  );
  expect(app.settings.state.getState()).toEqual({
    ...DEFAULT_SETTINGS,
    gatewayOn: true,
    gateway,
    aisLimits: { cpaNm: 1, tcpaMin: 15 },
  });
});

test.each([-3, 3])(
  'a clock that is set by %d h changes neither a trip nor the time in the water',
  async (hours) => {
    const first = await launch();
    first.recorder.start();
    first.fix();
    first.mob.start(first.mob.pinpoint());
    first.wait(60);
    first.clock.setNow(first.clock.now() + hours * HOUR_MS);
    first.wait(59);

    const app = await first.restart();
    expect(app.clock.now() - app.mob.state.getState().event.t).toBe(120_000);
    app.recorder.stop();
    expect(trips(app)[0].summary.durationMs).toBe(120_000);
  },
);

describe('with years of records', () => {
  async function relaunched() {
    const first = await launch();
    const route = first.saveRoute(LEG, 'Needles');
    first.helm.activate(route);
    first.logbook.add({ type: 'custom' }, 'Before');
    const device = await deviceAfter(first, (texts) => {
      for (const path of ['routes.jsonl', 'tracks.jsonl', 'log.jsonl']) {
        const record = { ...JSON.parse(texts.get(path).split('\n')[1]), status: 'saved', text: '' };
        const older = Array.from({ length: 2000 }, (_, n) => ({ ...record, id: `old-${n}` }));
        texts.set(path, texts.get(path) + valueLines(older));
      }
    });
    return { app: await launch(device), route, track: first.recorder.state.getState().track };
  }

  test('the track goes on and a MOB is logged before they have been read', async () => {
    const { app, route, track } = await relaunched();
    expect(app.reading.getState().loading).toBe(true);
    expect(app.routes.get(route.id)).toEqual(route);
    app.routes.save({ ...route, name: 'Hurst' });
    app.mob.start(app.mob.pinpoint());
    expect(app.device.sound.repeating).toBe('distress');

    for (const each of [await untilRead(app), await untilRead(await app.restart())]) {
      const entries = each.logbook.state.getState().items;
      expect(entries).toHaveLength(2002);
      expect([entries[0].text, entries[2001]]).toMatchObject(['Before', { trackId: track.id }]);
      expect(each.routes.state.getState().items[0].name).toBe('Hurst');
    }
  });

  test('a logbook that is printed before they have been read has its entries', async () => {
    const { app, track } = await relaunched();
    const render = jest.spyOn(app.device.pdf, 'render').mockResolvedValue(new Uint8Array());
    expect(app.logbook.state.getState().loading).toBe(true);
    await app.pdfExport.logbook(track);
    expect(JSON.stringify(render.mock.lastCall)).toContain('Before');
  });

  test('a save writes one record', async () => {
    const { app, route } = await relaunched();
    const before = (await untilRead(app)).device.files.texts.get('routes.jsonl');
    const saved = app.routes.save({ ...route, name: 'Hurst' });
    await app.disk.flush();
    expect(app.device.files.texts.get('routes.jsonl')).toBe(before + valueLines([saved]));
  });
});

test('a file of many edits is shortened, and a disk with no room for that still takes edits', async () => {
  const app = await launch();
  const route = app.saveRoute(LEG);
  const lineCount = () => app.device.files.texts.get('routes.jsonl').split('\n').length;
  async function rename(times) {
    for (let n = 1; n <= times; n++) {
      app.routes.save({ ...route, name: `${n}` });
      await app.disk.flush();
    }
  }
  await rename(100);
  expect(lineCount()).toBeLessThan(25);
  app.device.files.write = () => Promise.reject(new Error('full'));
  await rename(50);
  expect(app.disk.state.getState().writeFailed).toBe(false);
  expect((await app.restart()).routes.get(route.id).name).toBe('50');
});
