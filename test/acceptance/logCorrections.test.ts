import { HOUR_MS, isoTime, MINUTE_MS } from '../../src/lib/measures';
import { destination } from '../../src/lib/geo/sphere';
import { entryText } from '../../src/presenters/entryText';
import { tripName } from '../../src/presenters/tripName';
import { launch, settle } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { exchange, fleet } from '../fakes/fleet';
import { windGrid } from '../fakes/wind';
import { setZone } from '../fakes/zone';
import format1 from '../stored/format1.json';

const EVENING = Date.parse('2027-06-01T21:30Z');
const BERTH = { lat: 50.5, lon: -1.5 };
const FUEL = { tankL: 100, displacement: { speedKn: 6, lph: 3 }, planing: null };
const after = (hours) => isoTime(EVENING + hours * HOUR_MS);

beforeEach(() => setZone(0));
afterEach(() => jest.restoreAllMocks());

async function aboard(type = 'sail') {
  const app = await launch(fakeDevice({ now: EVENING }));
  app.ownVessel.save({
    name: 'Tern',
    type,
    callSign: null,
    mmsi: null,
    personsOnBoard: 2,
    fuel: FUEL,
  });
  let boat = BERTH;
  app.fix(boat);
  /** North, with a fix each 20 s. */
  function run(hours, sogKn = 6) {
    app.fix({ sogKn, cogDeg: 0 });
    for (let step = 0; step < hours * 180; step++) {
      app.device.clock.skip(20_000);
      app.fix((boat = destination(boat, 0, sogKn / 180)));
    }
  }
  return { ...app, run };
}

const entriesOf = (app) => app.logbook.state.getState().items;
const titlesOf = (app) =>
  entriesOf(app).map((entry) => entryText(entry, app.wording.state.getState()).title);
const running = (app) => app.recorder.state.getState().track;
const lastTrip = (app) => app.trips.state.getState().saved[0];
const switchedOn = (app) => app.fuel.state.getState().engineSwitch;
const manoeuvre = (name) => ({ type: 'manoeuvre', manoeuvre: name });
const forgotten = (hours, event) => ({
  t: after(hours),
  event,
  text: '',
  position: null,
  sogKn: null,
  cogDeg: null,
});

async function engineHours(app) {
  await app.logbook.settled();
  return +(app.recorder.totals(running(app) ?? lastTrip(app)).engineMs / HOUR_MS).toFixed(2);
}

test('a night passage is corrected next morning, and its PDF agrees with itself', async () => {
  const night = await aboard();
  night.logbook.add(manoeuvre('sailsUp'));
  night.run(0.5);
  night.fuel.setEngine(true);
  night.run(3);
  const change = night.logbook.add({ type: 'watchChange', names: ['Ana'] });
  night.run(2.5);
  const late = night.fuel.setEngine(false).entry;
  night.recorder.stop();
  const app = await night.restart(6 * 3600);
  expect(await engineHours(app)).toBe(5.5);

  app.logbook.correct(late, { ...late, t: after(2.25) });
  app.logbook.correct(change, { ...change, event: { type: 'watchChange', names: ['Bo', 'Cy'] } });
  app.logbook.addLater(late.trackId, forgotten(4, manoeuvre('reef')));
  await app.pdfExport.logbook(lastTrip(app));

  const { facts, tables } = app.device.pdf.printouts.at(-1);
  const rows = tables.flatMap((table) => table.rows).map(({ cells }) => cells);
  expect(facts.flat().find(({ label }) => label === 'Engine hours').value).toMatch(
    /^1\sh\s45\smin$/,
  );
  expect(
    rows
      .filter((cells) => !cells[1].startsWith('Hourly'))
      .map((cells) => [cells[0], cells[1], cells[3]]),
  ).toEqual([
    ['21:30', 'Sails up', '0.0'],
    ['22:00', 'Engine on', '3.0'],
    ['23:45', 'Engine off (corrected)', '13.5'],
    ['01:00', 'Watch change (corrected)\nOn watch: Bo, Cy', '21.0'],
    ['01:30', 'Reefed (added later)', '24.0'],
  ]);
  // 13.5 NM north of the berth.
  expect(entriesOf(app).find(({ id }) => id === late.id).position.lat).toBeCloseTo(50.725, 2);
  expect(entriesOf(app).at(-1)).toMatchObject({
    sogKn: 6,
    position: { lat: expect.closeTo(50.9, 2) },
  });
});

describe('engine hours', () => {
  test('follow a deleted entry and its undo, and the switch follows the log', async () => {
    const app = await aboard();
    app.recorder.start();
    app.run(1);
    const on = app.fuel.setEngine(true).entry;
    app.run(1);
    app.logbook.remove(on.id);
    expect([await engineHours(app), switchedOn(app)]).toEqual([0, false]);
    app.logbook.restore(on.id);
    expect([await engineHours(app), switchedOn(app)]).toEqual([1, true]);
    app.logbook.addLater(on.trackId, forgotten(1.25, manoeuvre('engineOff')));
    await app.logbook.settled();
    app.run(1);
    expect([await engineHours(app), switchedOn(app)]).toEqual([0.25, false]);
  });

  test('keep the time before the first entry, if the engine ran as the track began', async () => {
    const app = await aboard();
    app.fuel.setEngine(true);
    app.recorder.stop();
    app.device.clock.skip(1);
    app.recorder.start();
    app.run(2);
    const off = app.fuel.setEngine(false).entry;
    app.logbook.correct(off, { ...off, t: after(-0.5) });
    expect(await engineHours(app)).toBe(0);
    app.recorder.stop();
    const later = await app.restart();
    later.logbook.correct(off, { ...off, t: after(0.5) });
    expect(await engineHours(later)).toBe(0.5);
  });

  test('match the minutes shown, once one end has been typed', async () => {
    const app = await aboard();
    app.device.clock.skip(50_000);
    app.fuel.setEngine(true);
    app.run(2);
    const off = app.fuel.setEngine(false).entry;
    app.logbook.correct(off, { ...off, t: after(1.75) });
    expect(await engineHours(app)).toBe(1.75);
  });

  test('follow both of two devices that each correct another entry', async () => {
    const { apps } = await fleet();
    const [helm, desk] = apps;
    const on = helm.fuel.setEngine(true).entry;
    apps.forEach(({ device }) => device.clock.skip(5 * HOUR_MS));
    const off = helm.fuel.setEngine(false).entry;
    helm.recorder.stop();
    await exchange(helm, desk);

    const moved = (entry, hours) => ({ ...entry, t: isoTime(Date.parse(on.t) + hours * HOUR_MS) });
    helm.logbook.correct(on, moved(on, 1));
    desk.logbook.correct(off, moved(off, 3));
    expect(await Promise.all(apps.map(engineHours))).toEqual([4, 3]);
    await exchange(helm, desk, helm, desk);
    expect(await Promise.all(apps.map(engineHours))).toEqual([2, 2]);
    expect(apps.map((app) => app.syncState().waitingCount)).toEqual([0, 0]);
  });

  test('of a motor boat keep the time that it was making way', async () => {
    const app = await aboard('motor');
    app.recorder.start();
    app.run(1);
    const on = app.fuel.setEngine(true).entry;
    app.run(1);
    app.run(3, 0);
    const off = app.fuel.setEngine(false).entry;
    app.recorder.stop();
    app.logbook.correct(off, { ...off, t: after(2.5) });
    app.logbook.correct(on, { ...on, t: after(0.5) });
    expect(await engineHours(app)).toBeCloseTo(2.5, 1);
  });
});

test('an entry that is moved into a gap in the track loses its old position', async () => {
  const app = await aboard();
  app.recorder.start();
  app.device.clock.skip(HOUR_MS);
  app.run(1);
  const reef = app.logbook.add(manoeuvre('reef'));
  app.logbook.correct(reef, { ...reef, t: after(0.5) });
  await app.logbook.settled();
  expect(entriesOf(app).at(-1)).toMatchObject({ position: null, sogKn: null, runNm: 0 });
});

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

test('a trip of release 1.0 keeps its totals, and its entries get their distance', async () => {
  const app = await (
    await launch(fakeDevice({ texts: new Map(Object.entries(format1)) }))
  ).restart();
  const { id, summary } = lastTrip(app);
  const logged = entriesOf(app).filter(({ trackId }) => trackId === id);
  const runs = [...(await app.logbook.measure(logged)).values()];
  expect([runs.length, runs[0], Math.max(...runs)]).toEqual([
    logged.length,
    0,
    expect.closeTo(summary.distanceNm, 1),
  ]);

  app.logbook.correct(logged[0], { ...logged[0], text: 'Cold start' });
  await app.logbook.settled();
  expect(lastTrip(app).summary).toEqual(summary);
});
