import { DAY_MS, HOUR_MS, isoTime } from '../../src/lib/measures';
import { combine, reversedWaypoints } from '../../src/lib/route/combine';
import { applyEdit, hasChanges, openDraft } from '../../src/lib/route/draft';
import { gatesNear, gateStateAt, gateWindows } from '../../src/lib/tide/gates';
import { isNegligible, levelAt, levelsIn, spanOf } from '../../src/lib/tide/prediction';
import { findTide } from '../../src/lib/tide/stored';
import { launch, settle } from '../fakes/app';
import { START } from '../fakes/device';
import { launchOnline, predict } from '../fakes/tides';

const COWES = { lat: 50.7791, lon: -1.2973 };
const GATE = { stationId: 'a&b/<1>', reference: 'HW', hoursBefore: 1, hoursAfter: 4.5 };
const hours = (count) => START + count * HOUR_MS;

const found = (app, target = COWES) =>
  findTide(app.tides.state.getState().stored, target, app.clock.now());

async function look(app, target = COWES) {
  app.tides.want(target);
  await settle();
}

function saveGated(app, gate = GATE) {
  const waypoints = [
    { id: 'a', name: 'Hurst', lat: 50.7025, lon: -1.543, gate },
    { id: 'b', name: 'Needles', lat: 50.66, lon: -1.62 },
  ];
  return app.routes.save({ name: 'Out', waypoints });
}

test('check 11: seven downloaded days show offline with their age, and nothing after them', async () => {
  const app = await launchOnline();
  expect(await app.tides.download(COWES)).toBeNull();

  const atSea = await app.restart((7 * DAY_MS) / 1000);
  expect(await atSea.tides.download(COWES)).toBe('unreachable');
  const { tide, substitute } = found(atSea);
  expect([substitute, tide.fetchedAt]).toEqual([false, isoTime(START)]);
  expect(levelAt(tide, atSea.clock.now()).heightM).toBeCloseTo(2);
  const drawn = levelsIn(tide, { fromMs: atSea.clock.now(), toMs: START + 9 * DAY_MS });
  expect(drawn.at(-1).atMs).toBe(spanOf(tide).toMs);

  expect(found(await atSea.restart(DAY_MS / 1000))).toBeNull();
});

test('the server gets a rounded position, once', async () => {
  const app = await launchOnline();
  await look(app);
  app.wait(600);
  await look(app, { lat: 50.781, lon: -1.31 });
  expect(app.device.backend.tides.mock.calls).toEqual([
    [expect.objectContaining({ lat: 50.8, lon: -1.3 })],
  ]);
});

test('offline, a view asks again only every five minutes, or when the skipper does', async () => {
  const app = await launch();
  const asked = jest.spyOn(app.device.backend, 'tides');
  for (let minute = 0; minute < 9; minute++) {
    await look(app);
    app.wait(60);
  }
  expect([asked.mock.calls.length, found(app)]).toEqual([2, null]);
  app.tides.retry(COWES);
  expect(asked).toHaveBeenCalledTimes(3);
});

test('looking at other places neither shortens a download nor pushes it out', async () => {
  const app = await launchOnline();
  await app.tides.download(COWES);
  const { tide } = found(app);
  app.device.backend.tides.mockImplementationOnce(async (query) => ({
    ok: true,
    value: predict({ ...query, station: tide.stationId }),
  }));
  for (let lat = 0; lat < 30; lat++) await look(app, { lat, lon: 0 });
  expect(found(app).tide).toEqual(tide);
});

test('a stored station stands in within 100 NM and says so, but never for a named one', async () => {
  const app = await launchOnline();
  await app.tides.download(COWES);
  expect(found(app, { lat: 49.5, lon: -1.3 }).substitute).toBe(true);
  expect(found(app, { lat: 49, lon: -1.3 })).toBeNull();
  expect(found(app, { ...COWES, stationId: 'another' })).toBeNull();
});

describe('a tidal gate', () => {
  const query = { ...COWES, from: isoTime(hours(1)), days: 1 };
  const tide = predict(query);

  test('is open for its hours, and unknown where a tide outside the data could open it', () => {
    const states = [2, 10.9, 11, 16.5, 16.6, 30].map((at) => gateStateAt(GATE, tide, hours(at)));
    expect(states).toEqual([null, 'closed', 'open', 'open', 'closed', null]);
    expect(gateWindows({ ...GATE, reference: 'LW' }, tide)[0]).toEqual({
      fromMs: hours(5),
      toMs: hours(10.5),
      doubtMs: 0,
    });
    expect(gateWindows({ ...GATE, hoursBefore: 8 }, tide)).toHaveLength(1);
  });

  test('has a negligible tide under a range of 0.3 m', () => {
    expect([0.14, 0.16].map((m) => isNegligible(predict(query, m)))).toEqual([true, false]);
  });

  test('is listed once, and downloaded with a place near it', async () => {
    const app = await launchOnline();
    const routes = [saveGated(app), saveGated(app)];
    expect(gatesNear(routes, COWES)).toHaveLength(1);
    expect(gatesNear(routes, { lat: 54, lon: 10 })).toEqual([]);
    await app.tides.download(COWES);
    expect(spanOf(found(app, { ...COWES, ...GATE }).tide).toMs).toBeGreaterThan(START + 7 * DAY_MS);
  });

  test('counts as an edit only when it differs', async () => {
    const route = saveGated(await launch());
    const changes = (point, gate) =>
      hasChanges(
        applyEdit(openDraft(route), { type: 'change', id: point.id, to: { ...point, gate } }),
      );
    const [gated, plain] = route.waypoints;
    expect([changes(gated, { ...GATE }), changes(plain, undefined)]).toEqual([false, false]);
    expect([changes(gated, undefined), changes(plain, GATE)]).toEqual([true, true]);
  });

  test('survives reversing, and joining at its waypoint', async () => {
    const app = await launch();
    const route = saveGated(app);
    const before = app.saveRoute([
      [50.8, -1.3],
      [50.7025, -1.543],
    ]);
    const joined = combine([before, route].map((each) => ({ route: each, reversed: false })));
    expect(joined.waypoints.map(({ gate }) => gate)).toEqual([undefined, GATE, undefined]);
    expect(reversedWaypoints(route).map(({ gate }) => gate)).toEqual([
      undefined,
      { ...GATE, reversed: true },
    ]);
  });

  test.each([GATE, { ...GATE, stationId: null }])(
    'survives GPX with station $stationId',
    async (gate) => {
      const app = await launch();
      await app.gpxExport.send('Out', { marks: [], routes: [saveGated(app, gate)], tracks: [] });
      await app.gpxImport.importFile(new File([app.device.share.sent[0].content], 'Out.gpx'));
      const [{ waypoints }] = app.gpxImport.state.getState().job.plan.routes;
      expect(waypoints.map((point) => point.gate)).toEqual([gate, undefined]);
    },
  );
});
