import { countPlanned, withoutKnown } from '../../src/lib/gpx/plan';
import { MARK_SYMBOLS } from '../../src/lib/marks';
import { problemTexts } from '../../src/presenters/gpxText';
import { launch } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { exportAll, importAll, items, job, open, trips } from '../fakes/gpx';
import { launchWithGateway } from '../fakes/watch';

const points = (tag, count) =>
  Array.from({ length: count }, (_, i) => `<${tag} lat="${i / 1e4}" lon="1"/>`).join('');
const track = (count) => `<trk><trkseg>${points('trkpt', count)}</trkseg></trk>`;
const MIXED = `<gpx>${points('wpt', 2)}<rte>${points('rtept', 2)}</rte>${track(3)}</gpx>`;
const LONG = `<gpx>${track(6000)}</gpx>`;

test('nothing is stored before the summary is accepted, and unnamed things get free numbers', async () => {
  const app = await launch();
  app.saveRoute(
    [
      [5, 5],
      [6, 6],
    ],
    'Route 1',
  );
  await open(app, MIXED.replace('<rte>', '<rte/><rte>'));
  expect([items(app.routes).length, items(app.marks), app.filesIn('tracks')]).toEqual([1, [], []]);

  await app.gpxImport.add(job(app).plan);
  const later = await app.restart();
  expect(items(later.routes)[1]).toMatchObject({
    name: 'Route 3',
    waypoints: [{ name: 'WP 1' }, { name: 'WP 2' }],
  });
  expect(items(later.marks)).toMatchObject([{ name: 'Mark 1' }, { name: 'Mark 2' }]);
  expect(trips(later)).toMatchObject([
    { name: 'Track 1', summary: { pointCount: 3, partCount: 1, durationMs: null } },
  ]);
});

test('the summary says what cannot be added, and why', async () => {
  const app = await launch();
  const told = () => problemTexts(job(app).plan, app.wording.state.getState());
  await open(
    app,
    `<gpx><wpt lat="91" lon="0"/><wpt lat="1" lon="0"><name>R\ufffdgen</name></wpt>
    <rte>${points('rtept', 1)}</rte><rte>${points('rtept', 2001)}</rte>
    <rte>${points('rtept', 2)}<rtept lat="1"/></rte><rte>${points('rtept', 2000)}</rte>
    <trk/><trk><trkseg><trkpt/>${points('trkpt', 2)}</trkseg></trk></gpx>`,
  );
  expect(countPlanned(job(app).plan)).toBe(3);
  expect(told()).toEqual([
    'The route ‘Route 1’ is left out: it has fewer than two waypoints.',
    'The route ‘Route 2’ is left out: it is over the limit of 2,000 waypoints.',
    'The route ‘Route 3’ is left out: the waypoint on line 3 has no valid position.',
    'The track ‘Track 1’ is left out: it has no points.',
    'One point of ‘Track 2’, on line 4, has no valid position and is left out.',
    'The mark on line 1 has no valid position and is left out.',
    expect.stringMatching(/‘R\ufffdgen’.*encoding UTF-8/),
  ]);

  app.gpxImport.close();
  await open(app, '<gpx/>');
  expect(told()).toEqual(['There are no routes, tracks or marks in this file.']);
});

test('a second import knows what is there, though not what was deleted', async () => {
  const app = await launch();
  await importAll(app, MIXED);
  app.routes.save({ ...items(app.routes)[0], name: 'Renamed' });
  app.marks.remove(items(app.marks)[0].id);
  await open(app, MIXED);
  expect(withoutKnown(job(app).plan)).toMatchObject({
    routes: [],
    tracks: [],
    marks: [{ lat: 0 }],
  });
});

test('an export reads back the same elsewhere, and is known where it was made', async () => {
  const app = await launch();
  const looks = Object.entries(MARK_SYMBOLS).flatMap(([kind, symbols]) =>
    [...symbols, 'Diamond, Red'].map((symbol) => ({ kind, symbol })),
  );
  const marks = looks.map((look) => ({
    ...look,
    name: 'B&G <Île>',
    lat: 46.7,
    lon: -2.35,
    note: 'VHF 9\r\n< 2 m',
  }));
  app.marks.saveAll(marks.map((mark) => ({ ...mark, receivedAt: null, beacon: null })));
  const folder = app.folders.save({ name: 'Été & hiver' });
  app.routes.save({
    ...app.saveRoute([
      [0, 179],
      [0, -179],
    ]),
    folderId: folder.id,
  });
  app.saveRoute(
    [
      [1, 1],
      [2, 2],
    ],
    'Loose',
  );
  app.recorder.start();
  app.sail(300, { lat: 50, sogKn: 6, cogDeg: 40 });
  app.recorder.stop();
  const file = await exportAll(app);

  const other = await launch();
  await importAll(other, file);
  expect(items(other.marks)).toMatchObject(marks);
  expect(items(other.folders)).toMatchObject([{ name: folder.name }]);
  expect(trips(other)[0].summary.pointCount).toBe(trips(app)[0].summary.pointCount);
  expect(await exportAll(other)).toBe(file);

  await open(app, file);
  expect(countPlanned(withoutKnown(job(app).plan))).toBe(0);
  expect(job(app).plan.updates).toEqual([]);
});

test('another plotter’s fuel symbol makes a harbour entry', async () => {
  const app = await launch();
  await importAll(
    app,
    '<gpx><wpt lat="1" lon="2"><cmt>Diesel</cmt><sym>gas\u00a0station</sym></wpt></gpx>',
  );
  expect(items(app.marks)).toMatchObject([
    { kind: 'harbourEntry', symbol: 'fuelDock', note: 'Diesel' },
  ]);
});

test('a file over 50 MB is refused unread, and a picker that fails says so', async () => {
  const app = await launch();
  const arrayBuffer = jest.fn();
  await app.gpxImport.importFile({ name: 'Big', size: 50 * 2 ** 20 + 1, arrayBuffer });
  expect(job(app).refusal).toEqual({ reason: 'tooLarge', limit: 50 });
  expect(arrayBuffer).not.toHaveBeenCalled();

  app.gpxImport.close();
  app.device.pickFile = () => Promise.reject(new Error('Offline'));
  await app.gpxImport.pick();
  expect(job(app).refusal).toEqual({ reason: 'unreadable' });
});

test('an alarm sounds while a file is being read', async () => {
  const app = await launchWithGateway();
  const reading = open(app, LONG);
  await app.clock.nextTurn();
  app.hear({ mmsi: '972000001', lat: 1, lon: 1 });
  expect([app.device.sound.repeating, job(app).stage]).toEqual(['distress', 'reading']);
  expect(job(app).done).toBeGreaterThan(0);
  await reading;
});

test('cancelling one file goes on to the next that was dropped', async () => {
  const app = await launch();
  const reading = open(app, LONG);
  await open(app, MIXED, 'Second');
  await app.clock.nextTurn();
  app.gpxImport.close();
  await reading;
  expect(job(app)).toMatchObject({ fileName: 'Second', plan: { marks: { length: 2 } } });
});

test('cancelling while it is stored leaves nothing behind', async () => {
  const app = await launch();
  await open(app, LONG);
  const adding = app.gpxImport.add(job(app).plan);
  while (app.filesIn('tracks').length === 0) await app.clock.nextTurn();
  app.gpxImport.close();
  expect(await adding).toBe(false);
  await app.clock.nextTurn();
  expect([job(app), trips(app), app.filesIn('tracks')]).toEqual([null, [], []]);
});

test('the next start erases the points that a crash left, and no others', async () => {
  const app = await launch();
  await importAll(app, MIXED);
  const kept = app.filesIn('tracks');
  await open(app, LONG);
  const adding = app.gpxImport.add(job(app).plan);
  while (app.filesIn('tracks').length < 3) await app.clock.nextTurn();

  const later = await launch(fakeDevice({ texts: new Map(app.device.files.texts) }));
  await later.clock.nextTurn();
  expect(later.filesIn('tracks')).toEqual(kept);
  await adding;
});

test('many marks are checked and written over many turns, and appear at once', async () => {
  const app = await launch();
  await open(app, `<gpx>${points('wpt', 10_000)}</gpx>`);
  void app.gpxImport.add(job(app).plan);
  const counts = [];
  while (!(app.device.files.texts.get('marks.jsonl')?.split('\n').length > 10_000)) {
    counts.push(items(app.marks).length);
    await app.clock.nextTurn();
  }
  expect([...new Set(counts)]).toEqual([0, 10_000]);
  expect(counts.indexOf(10_000)).toBeGreaterThan(5);
  expect(counts.length - counts.indexOf(10_000)).toBeGreaterThan(1);
  expect(items((await app.restart()).marks)).toHaveLength(10_000);
});

test('an export can be cancelled, and one that fails says so', async () => {
  const app = await launch();
  await importAll(app, LONG);
  const sending = app.gpxExport.send('Trip', { tracks: trips(app) });
  app.gpxExport.close();
  await sending;
  expect(app.device.share.sent).toEqual([]);

  app.device.share.file = () => Promise.reject(new Error('Disk full'));
  await app.gpxExport.send('Trip', { tracks: trips(app) });
  expect(app.gpxExport.state.getState().job).toEqual({ stage: 'failed' });
});

test('a track is simplified into a route through its turns', async () => {
  const app = await launch();
  app.recorder.start();
  for (const cogDeg of [0, 90, 0]) app.sail(300, { sogKn: 6, cogDeg });
  app.recorder.stop();
  const { waypoints } = await app.trips.makeRoute(trips(app)[0], 'Again');
  expect(waypoints.map(({ name }) => name)).toEqual(['WP 1', 'WP 2', 'WP 3', 'WP 4']);

  await importAll(app, `<gpx>${track(1)}</gpx>`);
  expect(await app.trips.makeRoute(trips(app)[0], 'Dot')).toBeNull();
});
