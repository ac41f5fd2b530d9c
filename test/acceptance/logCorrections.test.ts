import { HOUR_MS, isoTime } from '../../src/lib/measures';
import { launch } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { exchange, fleet } from '../fakes/fleet';
import {
  aboard,
  after,
  engineHours,
  entriesOf,
  forgotten,
  lastTrip,
  manoeuvre,
  switchedOn,
} from '../fakes/nightPassage';
import { setZone } from '../fakes/zone';
import format1 from '../stored/format1.json';

beforeEach(() => setZone(0));
afterEach(() => jest.restoreAllMocks());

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
