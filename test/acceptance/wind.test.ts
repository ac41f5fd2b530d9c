import { failingBackend } from '../../src/lib/backend';
import { DAY_MS, HOUR_MS, KNOTS_PER_MPS } from '../../src/lib/measures';
import { areaOf } from '../../src/lib/wind/area';
import { outlookAt, outlookOver, placeWithWind } from '../../src/lib/wind/outlook';
import { areaText } from '../../src/presenters/windText';
import { launch, settle } from '../fakes/app';
import { fakeDevice, START } from '../fakes/device';
import { windGrid } from '../fakes/wind';

const SOLENT = { lat: 50.76, lon: -1.38 };
const RUN = Date.parse('2027-06-01T06:00:00Z');
const answer = (grid) => ({ ok: true, value: windGrid({ runMs: RUN, ...grid }) });
const heads = (app) => app.wind.state.getState().heads;
const job = (app) => app.wind.grib.state.getState().job;
const mps = (app, lat, lon, utcMs = RUN) => {
  const wind = app.wind.at({ lat, lon }, utcMs);
  return wind && Number((wind.speedKn / KNOTS_PER_MPS).toFixed(3));
};

function online(grid = {}) {
  const wind = jest.fn(async ({ bbox }) => answer({ bbox, ...grid }));
  return launch({ ...fakeDevice(), backend: { ...failingBackend('unreachable'), wind } });
}

function pick(app, reply, file = {}) {
  const arrayBuffer = async () => new ArrayBuffer(8);
  app.device.pickFile = async () => ({ name: 'wind.grb', size: 8, arrayBuffer, ...file });
  app.device.backend.grib = jest.fn(async () => reply);
  return app.wind.grib.pick();
}

async function imported(grid) {
  const app = await online();
  await pick(app, answer(grid));
  return app;
}

describe('reading a grid', () => {
  test.each([
    [0, -5, 0],
    [-5, 0, 90],
    [0, 5, 180],
    [5, 0, 270],
  ])('u = %d, v = %d m/s is from %d° at 9.7 kn', async (u, v, fromDeg) => {
    const app = await imported({ wind: () => [u, v] });
    expect(app.wind.at(SOLENT, START).fromDeg).toBeCloseTo(fromDeg);
    expect(app.wind.at(SOLENT, START).speedKn).toBeCloseTo(9.72);
  });

  test('it is interpolated in space and time, up to its edges and no farther', async () => {
    const app = await imported({ wind: (column, row, step) => [column + 10 * row + 2 * step, 0] });
    expect(mps(app, 50.5, -2.75, RUN + 3 * HOUR_MS)).toBe(6.25);
    expect(mps(app, 52, 0, RUN + 30 * HOUR_MS)).toBe(33);
    expect(app.wind.at({ lat: 50, lon: -3 }, RUN)).toMatchObject({ speedKn: 0, fromDeg: null });
    const outside = [
      [52.01, 0],
      [49.99, -1],
      [51, 0.01],
      [51, -3.01],
      [51, -1, RUN - 1],
      [51, -1, RUN + 31 * HOUR_MS],
    ];
    expect(outside.filter((where) => mps(app, ...where) !== null)).toEqual([]);
  });

  test('a wind that veers through north keeps its strength', async () => {
    const app = await imported({ wind: (column, row, step) => [step ? -16 : 16, -12] });
    expect(mps(app, 51, -1, RUN + 3 * HOUR_MS)).toBe(20);
    expect(app.wind.at({ lat: 51, lon: -1 }, RUN + 3 * HOUR_MS).fromDeg).toBeCloseTo(0);
  });

  test('it reaches across 180°, and a global one across its seam', async () => {
    const wind = (column) => [column, 0];
    const pacific = await imported({ bbox: [170, -20, 200, 0], wind });
    expect([175, -175, 0].map((lon) => mps(pacific, -10, lon))).toEqual([0.5, 1.5, null]);
    const world = await imported({ bbox: [0, -90, 270, 90], wind });
    expect(mps(world, 0, -30)).toBe(1);
  });

  test('a masked point is no calm, and a gap of days is not bridged', async () => {
    const wind = (column) => (column < 3 ? [null, null] : [8, 0]);
    const app = await imported({ hours: [0, 72], wind });
    expect([-0.25, -0.75, -2].map((lon) => mps(app, 51, lon))).toEqual([8, null, null]);
    expect(mps(app, 51, 0, RUN + DAY_MS)).toBeNull();
    expect(placeWithWind(app.wind.state.getState().grids[0])).toEqual({ lat: 50, lon: 0 });
  });

  test('an import leads while it lasts, and the forecast goes on from there', async () => {
    const app = await imported({ hours: [3, 9, 15] });
    await app.wind.ensure(areaOf([SOLENT]));
    const { grids } = app.wind.state.getState();
    const brief = ({ utcMs, grid }) => `${(utcMs - RUN) / HOUR_MS} ${grid.origin.kind}`;
    const expected = '4.25 import,9 import,15 import,18 forecast,24 forecast,30 forecast';
    expect(outlookAt(grids, SOLENT, START).map(brief).join()).toBe(expected);
    expect(
      outlookOver(grids, areaOf([SOLENT]), START)
        .map(brief)
        .join(),
    ).toBe(expected);
  });

  test('today’s import leads an old forecast in a view that it does not fill', async () => {
    const app = await online({ runMs: RUN - 4 * DAY_MS, hours: [96, 108, 120] });
    const view = [-6, 48, 1, 52];
    await app.wind.ensure(view);
    await pick(app, answer());
    const [now] = outlookOver(app.wind.state.getState().grids, view, START);
    expect(now.grid.origin.kind).toBe('import');
  });

  test.each([
    [false, 'forecast'],
    [true, 'import'],
  ])(
    'against an import two days older, with simulated = %s, the %s leads',
    async (simulated, kind) => {
      const app = await online({ simulated });
      await pick(app, answer({ runMs: RUN - 2 * DAY_MS, hours: [48, 60] }));
      await app.wind.ensure(areaOf([SOLENT]));
      expect(app.wind.at(SOLENT, START).grid.origin.kind).toBe(kind);
    },
  );
});

describe('forecasts', () => {
  test('a route across 180° asks once for a narrow box of whole degrees', async () => {
    const app = await online();
    const area = areaOf([
      { lat: -17.2, lon: 179.2 },
      { lat: -16.8, lon: -179.1 },
    ]);
    await Promise.all([app.wind.ensure(area), app.wind.ensure(area)]);
    await app.wind.ensure(areaOf([{ lat: -17, lon: -179.9 }]));
    expect(app.device.backend.wind.mock.calls).toMatchObject([[{ bbox: [178, -18, 182, -16] }]]);
  });

  test('one survives a restart with its age, and is read only when needed', async () => {
    const before = await online({ columns: 90, rows: 90, wind: (column) => [column / 10, 0] });
    await before.wind.ensure(areaOf([SOLENT]));
    const app = await before.restart(2 * 3600);
    expect(app.wind.state.getState()).toMatchObject({ heads: [{ storedMs: START }], grids: [] });
    expect(await app.wind.ensure(areaOf([SOLENT]))).not.toBeNull();
    expect(mps(app, 52, 0, RUN + 30 * HOUR_MS)).toBe(8.9);
  });

  test('one is in use before a slow disk has taken it', async () => {
    const app = await online();
    app.device.files.write = () => new Promise(() => {});
    void app.wind.ensure(areaOf([SOLENT]));
    await settle();
    expect(mps(app, 51, -1)).toBe(5);
  });

  test('their number is bounded, and the boat’s is the last to go', async () => {
    const app = await online();
    app.fix(SOLENT);
    await app.wind.ensure(areaOf([SOLENT]));
    for (let lon = 10; lon < 110; lon += 5) await app.wind.ensure(areaOf([{ lat: 0, lon }]));
    expect([heads(app).length, app.filesIn('wind').length]).toEqual([12, 12]);
    expect([mps(app, 51, -1), mps(app, 0, 10), mps(app, 0, 105)]).toEqual([5, null, 5]);
  });

  test('a downloaded one outlasts any number of glances, until it runs out', async () => {
    const before = await online();
    const cherbourg = { lat: 49.65, lon: -1.62, id: null, name: 'Cherbourg' };
    expect(await before.wind.download(cherbourg)).toEqual({ untilMs: RUN + 30 * HOUR_MS });
    const app = await before.restart();
    app.device.backend.wind = before.device.backend.wind;
    for (let lon = 10; lon < 110; lon += 5) await app.wind.ensure(areaOf([{ lat: 0, lon }]));
    await app.wind.load(areaOf([cherbourg]));
    expect([heads(app).length, mps(app, 49.65, -1.62)]).toEqual([13, 5]);
    app.device.clock.skip(2 * DAY_MS);
    await app.wind.ensure(areaOf([{ lat: 20, lon: 20 }]));
    expect([heads(app).length, mps(app, 49.65, -1.62)]).toEqual([12, null]);
  });

  test('a shorter one does not erase the downloaded days, and a past one is no download', async () => {
    const app = await online();
    const solent = { ...SOLENT, id: null, name: null };
    await app.wind.download(solent);
    app.device.clock.skip(2 * HOUR_MS);
    app.device.backend.wind = async ({ bbox }) => answer({ bbox, hours: [0, 12] });
    expect(await app.wind.download(solent)).toEqual({ untilMs: RUN + 30 * HOUR_MS });
    expect(app.weatherPlace.state.getState().downloads).toHaveLength(1);
    app.device.clock.skip(2 * DAY_MS);
    expect(await app.wind.download(solent)).toEqual({ problem: 'noForecast' });
  });

  test('a damaged part gives no wind, and the rest stands', async () => {
    const before = await imported({ columns: 100, rows: 100 });
    before.device.files.texts.set(before.filesIn('wind')[0], '{"format":1,"count":1}\n[0,-5');
    const app = await before.restart();
    await app.wind.load(areaOf([SOLENT]));
    expect([mps(app, 51, -1), mps(app, 51, -1, RUN + DAY_MS)]).toEqual([null, 5]);
    expect(app.disk.state.getState().troubles).toMatchObject([{ trouble: 'damaged' }]);
  });
});

describe('log entries', () => {
  const logged = (app) => app.logbook.add({ type: 'hourly' });
  async function stay(app, minutes, place = SOLENT) {
    app.device.clock.skip(minutes * 60_000);
    app.fix(place);
    await settle();
  }

  test('the boat’s forecast is renewed hourly, and only while a track records', async () => {
    const app = await online();
    await stay(app, 1);
    expect(app.device.backend.wind).not.toHaveBeenCalled();
    app.recorder.start();
    await stay(app, 1);
    expect(logged(app)).toMatchObject({ windKn: expect.closeTo(9.72), windDirDeg: 0 });
    await stay(app, 30);
    expect(app.device.backend.wind).toHaveBeenCalledTimes(1);
    await stay(app, 31);
    expect(app.device.backend.wind).toHaveBeenCalledTimes(2);
    expect(app.filesIn('wind')).toHaveLength(1);
  });

  test('offline they carry the stored wind, and none outside its area or times', async () => {
    const app = await (await imported()).restart();
    await stay(app, 1);
    expect(logged(app).windKn).toBeCloseTo(9.72);
    await stay(app, 1, { lat: 49, lon: -1 });
    expect(logged(app)).toMatchObject({ windKn: null, windDirDeg: null });
    await stay(app, 48 * 60);
    expect(logged(app)).toMatchObject({ windKn: null, windDirDeg: null });
  });
});

describe('GRIB import', () => {
  const unread = () => Promise.reject(new Error('not readable'));

  test.each([
    ['overSize', answer(), { size: 50 * 2 ** 20 + 1, arrayBuffer: unread }],
    ['unreadable', answer(), { arrayBuffer: unread }],
    ['empty', answer(), { arrayBuffer: async () => new ArrayBuffer(0) }],
    ['zipped', answer(), { arrayBuffer: async () => Uint8Array.of(80, 75, 3, 4, 20).buffer }],
    ['gribCut', { ok: false, problem: 'gribCut' }, {}],
    ['unreachable', { ok: false, problem: 'unreachable' }, {}],
  ])('%s is named, and nothing is stored', async (refusal, reply, file) => {
    const app = await online();
    await pick(app, reply, file);
    expect(job(app)).toEqual({ stage: 'refused', refusal, fileName: 'wind.grb' });
    expect(app.filesIn('wind')).toEqual([]);
  });

  test.each(['sending', 'storing'])('cancelled while %s, it leaves nothing', async (stage) => {
    const app = await online();
    app.wind.grib.state.subscribe(({ job }) => {
      if (job?.stage === stage) queueMicrotask(app.wind.grib.close);
    });
    await pick(app, answer({ columns: 100, rows: 100 }));
    expect(app.device.backend.grib.mock.calls[0][1].signal.aborted).toBe(true);
    expect([job(app), heads(app), app.filesIn('wind')]).toEqual([null, [], []]);
  });

  test('a removal can be undone, and frees its files at the next start', async () => {
    const app = await imported();
    const [head] = heads(app);
    app.wind.remove(head);
    expect(mps(app, 51, -1)).toBeNull();
    await app.wind.restore(head);
    expect(mps(app, 51, -1)).toBe(5);
    app.wind.remove(head);
    const next = await app.restart();
    await settle();
    expect(next.filesIn('wind')).toEqual([]);
  });

  test('the same file twice is one import, also renamed and after a restart', async () => {
    const app = await (await imported()).restart();
    await pick(app, answer(), { name: 'wind (1).grb' });
    expect(heads(app)).toMatchObject([{ origin: { fileName: 'wind (1).grb' } }]);
    expect([job(app).stage, app.filesIn('wind').length]).toEqual(['imported', 1]);
  });

  test.each([
    [[-180, -90, 180, 90], 'All round the world (90° S – 90° N)'],
    [[0, -60, 270, 75], 'All round the world (60° S – 75° N)'],
  ])('the area %j reads "%s"', async (bbox, text) => {
    const app = await imported({ bbox });
    expect(areaText(heads(app)[0], app.wording.state.getState()).replace(/\s/g, ' ')).toBe(text);
  });

  test('an eleventh is refused, and pushes none out', async () => {
    const app = await online();
    for (let count = 0; count < 11; count++) await pick(app, answer({ wind: () => [count, 0] }));
    expect([job(app).refusal, heads(app).length]).toEqual(['tooMany', 10]);
  });
});
