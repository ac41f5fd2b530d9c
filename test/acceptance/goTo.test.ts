import { goToPlace } from '../../src/lib/route/goTo';
import { isSteering } from '../../src/services/helm';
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
  app.fix({ lat: 0.001, lon: 0.1001 });
  expect(app.announced).toEqual([]);
  app.fix({ lat: 0.0008, lon: 0.1 });
  app.fix({ lat: 0.01 });
  expect(app.announced).toEqual([{ kind: 'arrived', name: 'Cove' }]);
  expect(helmOf(app).guidance).toBeNull();
  expect(isSteering(helmOf(await app.restart()))).toBe(false);
});

test('its mark’s new name keeps the leg, a new place begins another, and deleting changes nothing', async () => {
  const { app, mark } = await boundForCove();
  app.fix({ lon: 0.05 });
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
