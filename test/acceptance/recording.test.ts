import { countParts, readPart } from '../../src/store/trackPoints';
import { launch } from '../fakes/app';
import { fakeDevice } from '../fakes/device';

async function pointsOf(app, { id }) {
  const parts = Array.from({ length: await countParts(app.disk, id) }, (_, part) =>
    readPart(app.disk, id, part),
  );
  return (await Promise.all(parts)).flat();
}

test.each([
  ['every 10 s at rest', 0, 7],
  ['every 20 m at speed', 20, 31],
])('a point is written %s', async (_, sogKn, count) => {
  const app = await launch();
  const track = app.recorder.start();
  app.sail(60, { sogKn, cogDeg: 0 });
  expect(await pointsOf(app, track)).toHaveLength(count);
});

test('check 9: the same track goes on after a restart, with every point', async () => {
  const first = await launch();
  const track = first.recorder.start();
  first.sail(600, { sogKn: 6, cogDeg: 0 });
  const before = await pointsOf(first, track);

  const app = await first.restart();
  app.sail(600, first.position.liveFix());
  const after = await pointsOf(app, track);
  expect(after.slice(0, before.length)).toEqual(before);
  expect(after).toHaveLength(2 * before.length);
  expect(app.recorder.state.getState()).toMatchObject({ track, distanceNm: expect.closeTo(2, 1) });
});

test('after a restart the distance is unknown, not short, until the old points are read', async () => {
  let before = await launch();
  const { id } = before.recorder.start();
  before.sail(600, { sogKn: 6, cogDeg: 0 });
  const boat = before.position.liveFix();
  before = await before.restart();
  before.fix(boat);
  await before.disk.flush();

  const device = fakeDevice({ texts: before.device.files.texts, now: before.clock.now() + 1000 });
  const { read } = device.files;
  let release;
  const slowDisk = new Promise((resolve) => (release = resolve));
  device.files.read = async (path) => {
    if (path === `tracks/${id}/0.jsonl`) await slowDisk;
    return read(path);
  };
  const app = await launch(device);
  expect(app.recorder.state.getState().distanceNm).toBeNull();
  app.sail(60, boat);
  expect(app.recorder.state.getState().distanceNm).toBeNull();
  release();
  await app.clock.nextTurn();
  expect(app.recorder.state.getState().distanceNm).toBeCloseTo(1.1, 1);
});

test('a gap of over five minutes adds no distance', async () => {
  const app = await launch();
  app.recorder.start();
  app.fix();
  app.wait(301);
  app.fix({ lat: 1 });
  expect(app.recorder.state.getState().distanceNm).toBe(0);
});

test('a log entry starts a track, and carries the figures of the moment', async () => {
  const app = await launch();
  app.fix({ lat: 50, lon: -1, sogKn: 4, cogDeg: 200 });
  app.fuel.setEngine(true);
  expect((await app.restart()).logbook.state.getState().items).toMatchObject([
    {
      trackId: app.recorder.state.getState().track.id,
      event: { type: 'manoeuvre', manoeuvre: 'engineOn' },
      position: { lat: 50, lon: -1 },
      sogKn: 4,
      cogDeg: 200,
    },
  ]);
});

test('the jitter of a boat at its berth adds no distance', async () => {
  const app = await launch();
  app.recorder.start();
  for (let step = 0; step < 360; step++) {
    app.fix({ lat: (step % 2) * 0.00003, sogKn: 0.1 });
    app.wait(10);
  }
  expect(app.recorder.state.getState().distanceNm).toBe(0);
});

describe.each([
  ['points', ({ id }) => `tracks/${id}/0.jsonl`, pointsOf],
  ['log entries', () => 'log.jsonl', (app) => app.logbook.state.getState().items],
])('stored %s', (_, pathOf, valuesOf) => {
  let texts, track, path, whole;

  beforeAll(async () => {
    const app = await launch();
    track = app.recorder.start();
    for (const text of ['Île d’Yeu', 'Böen', 'Cádiz ⛵']) {
      app.sail(20, { lat: 50.1, lon: -1.2, sogKn: 6, cogDeg: 45 });
      app.logbook.add({ type: 'custom' }, text);
    }
    await app.disk.flush();
    [texts, path, whole] = [app.device.files.texts, pathOf(track), await valuesOf(app, track)];
  });

  async function expectSalvage(damaged, kept) {
    const app = await launch(fakeDevice({ texts: new Map(texts).set(path, damaged) }));
    expect(await valuesOf(app, track)).toEqual(kept);
    expect(app.device.files.texts.get(`${path}.bak`)).toBe(damaged);
    expect(app.disk.state.getState().troubles).toEqual([{ trouble: 'damaged', path }]);

    app.fix({ lat: 50.1, lon: -1.2 });
    app.logbook.add({ type: 'custom' }, 'Going on');
    const again = await app.restart();
    expect(await valuesOf(again, track)).toEqual([...kept, expect.anything()]);
    expect(again.disk.state.getState().troubles).toEqual([]);
  }

  test('cut at any byte of the last write lose only that write', async () => {
    const bytes = Buffer.from(texts.get(path));
    for (let length = bytes.lastIndexOf('\n') + 1; length < bytes.length; length++) {
      await expectSalvage(bytes.toString('utf8', 0, length), whole.slice(0, -1));
    }
  });

  test('with a damaged line in the middle lose only that line', async () => {
    const lines = texts.get(path).split('\n');
    lines[2] = `${lines[2].slice(0, 9)}\0\0\0${lines[2].slice(12)}`;
    await expectSalvage(lines.join('\n'), [whole[0], ...whole.slice(2)]);
  });
});

describe('after a restart with an active route', () => {
  async function underWay() {
    const app = await launch();
    const route = app.saveRoute([
      [0, 0],
      [1, 0],
    ]);
    app.helm.activate(route);
    await app.disk.flush();
    return app;
  }

  test('a track that had not reached the disk is started', async () => {
    const first = await underWay();
    first.device.files.texts.delete('tracks.jsonl');
    const { track } = (await first.restart()).recorder.state.getState();
    expect(track).toMatchObject({ status: 'recording' });
  });

  test('a track that was ended, or deleted too, is not', async () => {
    const first = await underWay();
    const { id } = first.recorder.state.getState().track;
    first.recorder.stop();
    const second = await first.restart();
    expect(second.recorder.state.getState().track).toBeNull();
    second.trips.remove(id);
    expect((await second.restart()).recorder.state.getState().track).toBeNull();
  });
});
