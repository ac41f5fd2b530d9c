import { HOUR_MS, MINUTE_MS } from '../../src/lib/measures';
import { tripName } from '../../src/presenters/tripName';
import { settle } from '../fakes/app';
import {
  aboard,
  after,
  BERTH,
  engineHours,
  entriesOf,
  EVENING,
  lastTrip,
  manoeuvre,
  running,
  switchedOn,
  titlesOf,
} from '../fakes/nightPassage';
import { windGrid } from '../fakes/wind';
import { setZone } from '../fakes/zone';

beforeEach(() => setZone(0));
afterEach(() => jest.restoreAllMocks());

test('the distance run goes on through a restart, and keeps its tenths beyond 100 NM', async () => {
  const first = await aboard();
  first.recorder.start();
  first.run(5, 20.5);
  const app = await first.restart();
  app.logbook.add(manoeuvre('reef'));
  await app.pdfExport.logbook(running(app));
  const { cells } = app.device.pdf.printouts.at(-1).tables.at(-1).rows.at(-1);
  expect([cells[1], cells[3]]).toEqual(['Reefed', '102.5']);
});

describe('closing entries', () => {
  test('go to the trip that has just ended, and start no track', async () => {
    const app = await aboard();
    app.fuel.setEngine(true);
    app.run(0.25);
    app.recorder.stop();
    app.device.clock.skip(15 * MINUTE_MS);
    app.logbook.addClosing(manoeuvre('moored'));
    expect(app.fuel.setEngine(false).entry).toMatchObject({
      trackId: lastTrip(app).id,
      runNm: expect.closeTo(1.5),
    });
    expect([running(app), await engineHours(app)]).toEqual([null, 0.5]);
  });

  test('are not logged two days later, or with no trip', async () => {
    const app = await aboard();
    expect(app.fuel.setEngine(false).entry).toBeNull();
    app.fuel.setEngine(true);
    app.recorder.stop();
    app.device.clock.skip(48 * HOUR_MS);
    expect([app.fuel.setEngine(false).entry, switchedOn(app), running(app)]).toEqual([
      null,
      false,
      null,
    ]);
  });
});

test('the engine is logged although its switch is there already', async () => {
  const app = await aboard('motor');
  app.recorder.start();
  app.fuel.setEngine(false);
  app.fuel.setEngine(true);
  app.fuel.setEngine(true).undo();
  expect([titlesOf(app), switchedOn(app)]).toEqual([['Engine off', 'Engine on'], true]);
});

test('an undo removes the track that its entry began, unless a route needs it', async () => {
  const first = await aboard();
  first.fuel.setEngine(true).undo();
  const app = await first.restart();
  expect([running(app), lastTrip(app), switchedOn(app), entriesOf(app)]).toEqual([
    null,
    undefined,
    false,
    [],
  ]);

  const entry = app.logbook.add(manoeuvre('sailsUp'));
  app.helm.activate(
    app.saveRoute([
      [0, 0],
      [0, 1],
    ]),
  );
  app.logbook.undo(entry);
  expect(running(app).id).toBe(entry.trackId);
});

test('a note keeps the moment at which it was begun, and so does its track', async () => {
  const app = await aboard();
  const tapped = app.logbook.stamp();
  app.run(0.1);
  expect(app.logbook.add({ type: 'custom' }, 'Seal', tapped)).toMatchObject({
    t: after(0),
    position: BERTH,
  });
  expect(running(app).startedAt).toBe(after(0));
});

test('a refuel is logged only during a trip, and its entry follows the fuel log', async () => {
  const app = await aboard();
  const before = app.fuel.refuel({ litres: 5, toFull: false });
  app.run(0.1);
  app.recorder.start();
  const fuelEntry = (id) => app.fuel.entries.getState().items.find((each) => each.id === id);
  app.fuel.correct(fuelEntry(before), { litres: 6, toFull: false });
  const id = app.fuel.refuel({ litres: 40, toFull: false });
  app.fuel.correct(fuelEntry(id), { litres: 45, toFull: true });
  app.fuel.remove(id);
  expect(entriesOf(app)).toEqual([]);
  app.fuel.restore(id);
  expect(entriesOf(app)).toMatchObject([{ event: { type: 'refuel', litres: 45, toFull: true } }]);
});

test('an hour without a fix says so, unless one comes within its minute', async () => {
  const app = await aboard();
  app.recorder.start();
  app.device.clock.skip(29 * MINUTE_MS);
  app.wait(150);
  app.device.clock.skip(58 * MINUTE_MS);
  app.wait(50);
  app.fix();
  expect(titlesOf(app)).toEqual(['No GPS fix on the hour', 'Hourly position']);
  expect(entriesOf(app)[0].t).toBe(after(0.5));
});

test('the entry that starts a track gets its wind when the forecast arrives', async () => {
  const app = await aboard();
  app.device.backend.wind = async () => ({
    ok: true,
    value: windGrid({ runMs: EVENING - HOUR_MS }),
  });
  expect(app.logbook.add(manoeuvre('sailsUp')).windKn).toBeNull();
  app.run(0.01);
  await settle();
  expect(entriesOf(app)).toMatchObject([{ windKn: expect.closeTo(9.7, 1), corrected: false }]);
});

test('two trips on one day have different names', async () => {
  const app = await aboard();
  const names = [0, 1].map(() => {
    const track = app.recorder.start();
    app.run(0.1);
    app.recorder.stop();
    return tripName(track, app.wording.state.getState()).replaceAll('\u00a0', ' ');
  });
  expect(names).toEqual(['Trip on 1 Jun 2027, 21:30', 'Trip on 1 Jun 2027, 21:36']);
});
