import { destination } from '../../src/lib/geo/sphere';
import { followGoTo, goToPlace } from '../../src/lib/route/goTo';
import { isSteering } from '../../src/services/steering/helm';
import { launch } from '../fakes/app';

const COVE = { name: 'Cove', lat: 0, lon: 0.1 };
const helmOf = (app) => app.helm.state.getState();

async function boundForCove(boat = { sogKn: 6, cogDeg: 90 }) {
  const app = await launch();
  if (boat) app.fix(boat);
  const mark = app.marks.save({
    ...COVE,
    kind: 'free',
    symbol: 'pin',
    note: '',
    receivedAt: null,
    beacon: null,
  });
  app.helm.goTo(goToPlace(mark));
  return { app, mark };
}

test('it is one leg from where it began, starts the track and survives a restart', async () => {
  const { app } = await boundForCove();
  expect(app.recorder.state.getState().track.status).toBe('recording');
  const again = await app.restart();
  again.fix({ lat: -0.01, lon: 0.05 });
  expect(helmOf(again).goTo).toMatchObject({ to: COVE, from: { lat: 0, lon: 0 } });
  expect(helmOf(again).guidance.crossTrackNm).toBeCloseTo(0.6, 2);
});

test('begun without a position, its leg starts at the first fix', async () => {
  const { app } = await boundForCove(null);
  expect(helmOf(app)).toMatchObject({ goTo: { from: null }, guidance: null });
  app.fix({ lat: 1 });
  expect(helmOf(app).goTo.from).toEqual({ lat: 1, lon: 0 });
});

test('it arrives once, within 0.05 NM and not abeam', async () => {
  const { app } = await boundForCove();
  app.jump({ lat: 0.001, lon: 0.1001 });
  expect(app.announced).toEqual([]);
  app.fix({ lat: 0.0008, lon: 0.1 });
  app.jump({ lat: 0.01 });
  expect(app.announced).toEqual([{ kind: 'arrived', name: 'Cove' }]);
  expect(helmOf(app).guidance).toBeNull();
  expect(isSteering(helmOf(await app.restart()))).toBe(false);
});

test('its mark’s new name keeps the leg, a new place begins another, and deleting changes nothing', async () => {
  const { app, mark } = await boundForCove();
  app.jump({ lon: 0.05 });
  app.marks.save({ ...mark, name: 'Bay' });
  expect(helmOf(app).goTo).toMatchObject({ to: { name: 'Bay' }, from: { lon: 0 } });
  app.marks.save({ ...mark, lat: 1 });
  app.marks.remove(mark.id);
  expect(helmOf(app).goTo).toMatchObject({ to: { lat: 1 }, from: { lon: 0.05 } });
});

test('activating a route ends it, and a route waits for a later one', async () => {
  const { app, mark } = await boundForCove();
  app.helm.activate(
    app.saveRoute([
      [0, 0],
      [1, 0],
    ]),
  );
  expect(helmOf(app).goTo).toBeNull();
  app.helm.goTo(goToPlace(mark));
  expect(helmOf(app).guidance.bearingDeg).toBeCloseTo(90);
  app.helm.endGoTo();
  expect(helmOf(app).guidance.bearingDeg).toBeCloseTo(0);
});

describe('a waiting route', () => {
  const along = (...lons) => lons.map((lon) => [0, lon]);
  const EASTWARD = along(0, 0.01, 0.02, 0.03);
  const BAY = { id: null, name: 'Bay', lat: 0, lon: 0.025 };

  async function sailing(points, boat = {}) {
    const app = await launch();
    app.fix({ lon: 0.005, sogKn: 12, cogDeg: 90, ...boat });
    app.helm.activate(app.saveRoute(points));
    return app;
  }

  function steerToDistress(app) {
    const to = app.distressPositions.add({ position: BAY, name: 'Petrel', note: '' });
    app.helm.goTo({ kind: 'distress', to });
  }

  test.each([
    ['a go-to', (app) => app.helm.goTo(goToPlace(BAY)), (app) => app.helm.endGoTo()],
    ['steering to a distress', steerToDistress, (app) => app.helm.endGoTo()],
    ['a deleted distress', steerToDistress, (app) => app.marks.remove(helmOf(app).goTo.to.id)],
    ['a long MOB search', (app) => app.mob.start(app.mob.pinpoint()), (app) => app.mob.end()],
  ])('rejoins at its nearest leg after %s, and is recorded', async (_, leave, end) => {
    const app = await sailing(EASTWARD);
    leave(app);
    app.sail(360);
    app.recorder.stop();
    end(app);
    expect(helmOf(app).passage).toMatchObject({ stage: 'steering', toIndex: 3, directFrom: null });
    expect(helmOf(app).guidance.correction.side).toBe('onCourse');
    expect(app.announced.at(-1)).toEqual({ kind: 'waypoint', name: '4' });
    expect(app.recorder.state.getState().track.status).toBe('recording');
  });

  test('keeps a waypoint that a MOB has left close astern', async () => {
    const app = await sailing(EASTWARD);
    app.mob.start(app.mob.pinpoint());
    app.sail(150);
    app.mob.end();
    expect(helmOf(app).passage).toMatchObject({ stage: 'steering', toIndex: 1 });
  });

  test('rejoins at the first fix if the go-to was ended without one, through restarts', async () => {
    const app = await sailing(EASTWARD);
    app.helm.goTo(goToPlace(BAY));
    const second = await app.restart(600);
    second.helm.endGoTo();
    const third = await second.restart();
    third.fix(BAY);
    expect(helmOf(third).passage).toMatchObject({ stage: 'steering', toIndex: 3 });
  });

  test.each([
    ['out', 90, 1],
    ['home', 270, 2],
  ])('bound %s on an out-and-back route, it goes on that way', async (_, cogDeg, toIndex) => {
    const app = await sailing(along(0, 0.03, 0), { lon: 0.015, cogDeg });
    app.helm.goTo(goToPlace(BAY));
    app.sail(30, { cogDeg: 360 - cogDeg });
    app.helm.endGoTo();
    expect(helmOf(app).passage.toIndex).toBe(toIndex);
  });

  test('rejoins when its stop is undone after the go-to', async () => {
    const app = await sailing(EASTWARD);
    app.helm.goTo(goToPlace(BAY));
    app.sail(360);
    app.helm.stop();
    app.helm.endGoTo();
    app.helm.undoStop();
    expect(helmOf(app).passage).toMatchObject({ stage: 'steering', toIndex: 3 });
  });

  test('gives way to another route without a word', async () => {
    const app = await sailing(EASTWARD);
    app.helm.goTo(goToPlace({ ...BAY, lat: 1 }));
    app.sail(360);
    app.helm.activate(app.saveRoute(along(0, 1), 'Other'));
    expect(helmOf(app)).toMatchObject({ goTo: null, passage: { name: 'Other', toIndex: 1 } });
    expect(app.announced).toEqual([]);
  });
});

test('a poor fix arrives only if all of its circle is within 0.05 NM', () => {
  const goTo = goToPlace({ ...COVE, id: null });
  const arrives = (offM, accuracyM) =>
    followGoTo(goTo, { ...destination(COVE, 270, offM / 1852), accuracyM }).arrived;
  expect([arrives(0, 300), arrives(40, 60), arrives(30, 60), arrives(90, 50)]).toEqual([
    false,
    false,
    true,
    true,
  ]);
});
