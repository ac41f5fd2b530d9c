import { countPlanned, withoutKnown } from '../../src/lib/gpx/plan';
import { updateText } from '../../src/presenters/gpxText';
import { launch } from '../fakes/app';
import { exportAll, importAll, items, job, open, trips } from '../fakes/gpx';

const GATE = { stationId: 'dover', reference: 'HW', hoursBefore: 1, hoursAfter: 2 };
const route = (name, start = '') =>
  `<rte><name>${name}</name><rtept lat="1" lon="1">${start}</rtept><rtept lat="2" lon="1"/></rte>`;
const mark = (name, more = '') => `<wpt lat="1" lon="2"><name>${name}</name>${more}</wpt>`;
const track = (name) => `<trk><name>${name}</name><trkseg><trkpt lat="1" lon="1"/></trkseg></trk>`;
const file = (...parts) => `<gpx>${parts.join('')}</gpx>`;

const offers = (app) =>
  job(app).plan.updates.map((update) => updateText(update, app.wording.state.getState()));
const accept = (app, updates = job(app).plan.updates) =>
  app.gpxImport.add(withoutKnown(job(app).plan), updates);

function editStart(app, details) {
  const [stored] = items(app.routes);
  const waypoints = stored.waypoints.with(0, { ...stored.waypoints[0], ...details });
  return app.routes.save({ ...stored, waypoints });
}

async function withImported(...parts) {
  const app = await launch();
  await importAll(app, file(...parts));
  return app;
}

test('changes are offered, and only the chosen ones are made', async () => {
  const app = await withImported(mark('Rock'), route('Out'), track('Race'));
  const changed = file(
    mark('Ledge', '<desc>Dries</desc>'),
    route('Across', '<name>Start</name>'),
    track('Regatta'),
  );
  const names = () =>
    [app.routes, app.marks]
      .flatMap(items)
      .concat(trips(app))
      .map(({ name }) => name);
  await open(app, changed);
  expect(offers(app)).toEqual([
    'New name: ‘Across’\nChanges: waypoint names',
    'New name: ‘Regatta’',
    'New name: ‘Ledge’\nChanges: notes',
  ]);
  await accept(app, job(app).plan.updates.slice(1));
  expect(names()).toEqual(['Out', 'Ledge', 'Regatta']);

  await open(app, changed);
  await accept(app);
  expect(names()).toEqual(['Across', 'Ledge', 'Regatta']);
  await open(app, changed);
  expect(offers(app)).toEqual([]);
});

test('another plotter’s update keeps what the skipper added', async () => {
  const app = await withImported(route('Out'));
  const edited = editStart(app, { name: 'Race', gate: GATE, stopHours: 2, speedKn: 7 });
  app.routes.save({ ...edited, plannedSpeedKn: 5 });
  await open(app, file(route('Out', '<name>WP 1</name><desc>Overfalls</desc>')));
  expect(offers(app)).toEqual(['Changes: notes']);
  await accept(app);
  expect(items((await app.restart()).routes)).toMatchObject([
    {
      id: edited.id,
      plannedSpeedKn: 5,
      waypoints: [{ ...edited.waypoints[0], note: 'Overfalls' }, edited.waypoints[1]],
    },
  ]);
});

test('our own export can remove a detail, and says so', async () => {
  const app = await withImported(route('Out'));
  editStart(app, { gate: GATE });
  const before = await exportAll(app);
  const edited = editStart(app, { gate: { ...GATE, reversed: true }, stopHours: 2, note: 'Lock' });
  app.routes.save({ ...edited, plannedSpeedKn: 5 });
  await open(app, before);
  expect(offers(app)).toEqual(['Changes: tidal gates\nRemoves: notes, stops, speeds']);
  await accept(app);
  expect(await exportAll(app)).toBe(before);
});

test('an export of release 1.0 brings its gates, and removes nothing that it could not hold', async () => {
  const released = route(
    'Out',
    '<name>WP 1</name><extensions><alidade:gate reference="HW" before="1" after="2"><alidade:station>dover</alidade:station></alidade:gate></extensions>',
  );
  const app = await withImported(released);
  expect(items(app.routes)[0].waypoints[0].gate).toEqual(GATE);
  editStart(app, { stopHours: 2, note: 'Lock' });
  await open(app, file(released));
  expect(offers(app)).toEqual([]);
});

test.each([
  ['a second mark in a known one’s place', [mark('Buoy'), mark('Rock')]],
  ['another kind of mark in that place', [mark('Diesel', '<sym>Fuel</sym>')]],
  ['a second route on a known path', [route('Spring tides'), route('Out')]],
])('%s is new, not a change', async (_, parts) => {
  const app = await withImported(mark('Rock'), route('Out'));
  await open(app, file(...parts));
  expect([countPlanned(withoutKnown(job(app).plan)), offers(app)]).toEqual([1, []]);
});

test('an update leaves alone what happened while the summary was open', async () => {
  const app = await withImported(mark('Rock'), route('Out'));
  await open(app, file(mark('Ledge'), route('Across')));
  app.marks.remove(items(app.marks)[0].id);
  editStart(app, { lat: 1.5 });
  await accept(app);
  expect(items(app.marks)).toEqual([]);
  expect(items(app.routes)).toMatchObject([{ name: 'Across', waypoints: [{ lat: 1.5 }, {}] }]);
});
