import { crossTrackNm } from '../../src/lib/geo/sphere';
import { shelve } from '../../src/lib/library/entries';
import { problemTexts } from '../../src/presenters/gpxText';
import { launch } from '../fakes/app';
import { exportAll, importAll, items, job, open, trips } from '../fakes/gpx';

const rtept = (lat, lon, inner = '') => `<rtept lat="${lat}" lon="${lon}">${inner}</rtept>`;
const LEG = rtept(50, -1) + rtept(51, -1);

function garmin(shaping) {
  const points = shaping.map(([lat, lon]) => `<gpxx:rpt lat="${lat}" lon="${lon}"/>`).join('');
  const extension = `<gpxx:RoutePointExtension>${points}</gpxx:RoutePointExtension>`;
  return `<gpx><rte>${rtept(50, 0, `<name>East</name><extensions>${extension}</extensions>`)}
    ${rtept(50, -1, '<name>West</name>')}</rte></gpx>`;
}

async function summary(text, name?) {
  const app = await launch();
  await open(app, text, name);
  const { plan } = job(app);
  return { ...plan, told: problemTexts(plan, app.wording.state.getState()) };
}

describe('Garmin’s shaping points', () => {
  const curve = (count, latOf) =>
    Array.from({ length: count }, (_, i) => [latOf(i), -(i + 1) / (count + 1)]);

  test('become waypoints, less those that repeat a neighbour', async () => {
    const shaping = [
      [50, 0],
      [49.9, -0.2],
      [49.9, -0.2],
      [49.9, -0.8],
      [50, -1],
    ];
    expect((await summary(garmin(shaping))).routes[0].waypoints).toEqual([
      { name: 'East', lat: 50, lon: 0 },
      { name: 'WP 2', lat: 49.9, lon: -0.2 },
      { name: 'WP 3', lat: 49.9, lon: -0.8 },
      { name: 'West', lat: 50, lon: -1 },
    ]);
  });

  test('are thinned when too many, within the distance that the warning gives', async () => {
    const shaping = curve(9000, (i) => 50 + 0.01 * Math.sin(i / 100));
    const { routes, told } = await summary(garmin(shaping));
    const { waypoints } = routes[0];
    expect([waypoints[0].name, waypoints.at(-1).name]).toEqual(['East', 'West']);
    expect(told).toEqual([expect.stringMatching(/thinned .* 2,000 waypoints.* up to 5\sm/)]);
    const offM = shaping.map(([lat, lon]) => {
      const next = waypoints.findIndex((waypoint) => waypoint.lon <= lon);
      return 1852 * Math.abs(crossTrackNm({ lat, lon }, waypoints[next - 1], waypoints[next]));
    });
    expect(Math.max(...offM)).toBeLessThan(5.1);
  });

  test.each([
    [curve(2500, (i) => 50 + (i % 2) / 10), 'longRoute'],
    [[[99, 0]], 'faultyRoute'],
  ])('that cannot be followed leave the route out (%#)', async (shaping, reason) => {
    expect(await summary(garmin(shaping))).toMatchObject({ routes: [], problems: [{ reason }] });
  });
});

test('OpenCPN’s notes and speeds are read, and a speed of 0 is none', async () => {
  const speed = (kn) => `<extensions><opencpn:rte_properties planned_speed="${kn}"/></extensions>`;
  const app = await launch();
  await importAll(
    app,
    `<gpx><rte><extensions><opencpn:planned_speed>5.50</opencpn:planned_speed></extensions>
    ${rtept(1, 1, `<cmt>Short</cmt><desc>Call VTS</desc>${speed('0.0')}`)}
    ${rtept(2, 358.615, `<cmt>Fair tide</cmt>${speed('8.2')}`)}</rte></gpx>`,
  );
  const [{ plannedSpeedKn, waypoints }] = items(app.routes);
  expect(plannedSpeedKn).toBe(5.5);
  expect(waypoints.map(({ lon, note, speedKn }) => [lon, note, speedKn])).toEqual([
    [1, 'Call VTS', undefined],
    [-1.385, 'Fair tide', 8.2],
  ]);
});

test.each([
  [`<metadata><author><name>Ana</name></author><name>Saturday</name></metadata>`, ['Saturday']],
  ['<name>Sunday</name>', ['Sunday']],
  ['', ['To St. Malo']],
  [`<name>Both</name><rte>${LEG}</rte>`, ['Route 1', 'Route 2']],
])('after %j, unnamed routes are called %j', async (before, names) => {
  const { routes } = await summary(`<gpx>${before}<rte>${LEG}</rte></gpx>`, 'To St. Malo.GPX');
  expect(routes.map(({ name }) => name)).toEqual(names);
});

test('an export keeps a route’s plan, the folders’ order and unnamed harbour entries', async () => {
  const gate = { stationId: 'dover', reference: 'HW', hoursBefore: -4, hoursAfter: 6 };
  const waypoints = [
    { name: 'A', lat: 1, lon: 1, note: 'VHF 9 & <12>\nThen 80', stopHours: 0 },
    { name: 'B', lat: 2, lon: 1, gate, stopHours: 14.5, speedKn: 8.5 },
    {
      name: 'C',
      lat: 3,
      lon: 1,
      gate: { ...gate, hoursBefore: 3, hoursAfter: -1, reversed: true },
    },
  ];
  const app = await launch();
  const folders = ['One', 'Two', 'Three'].map((name) => app.folders.save({ name }));
  for (const [index, place] of [1, 2, 0, 1].entries()) {
    app.routes.save({
      name: `R${index}`,
      folderId: folders[place].id,
      plannedSpeedKn: 5.5,
      waypoints: waypoints.map((waypoint) => ({ ...waypoint, id: waypoint.name })),
    });
  }
  const entry = { kind: 'harbourEntry', symbol: 'water', name: null, lat: 1, lon: 2, note: '' };
  app.marks.save({ ...entry, receivedAt: null, beacon: null });
  const file = await exportAll(app);

  const other = await launch();
  await importAll(other, file);
  const library = ({ folders, routes }) =>
    shelve(items(folders), items(routes)).map((shelf) => [
      shelf.folder?.name,
      shelf.routes.map(({ name, plannedSpeedKn }) => [name, plannedSpeedKn]),
    ]);
  expect(library(other)).toEqual(library(app));
  expect(items(other.routes)[0].waypoints.map(({ id, ...rest }) => rest)).toEqual(waypoints);
  expect(items(other.marks)).toMatchObject([entry]);
  await open(app, file);
  expect(job(app).plan.updates).toEqual([]);
});

test.each([
  ['points', [[3, 2, 1, 0]]],
  [
    'points and segments',
    [
      [3, 2],
      [1, 0],
    ],
  ],
  [
    'segments',
    [
      [2, 3],
      [0, 1],
    ],
  ],
  [
    'nothing',
    [
      [0, 1],
      [2, 3],
    ],
  ],
])('a route runs as sailed when its track lists %s newest first', async (_, segments) => {
  const point = (hour) =>
    `<trkpt lat="${hour}" lon="${hour % 2}"><time>2026-06-01T1${hour}:00:00Z</time></trkpt>`;
  const text = segments.map((hours) => `<trkseg>${hours.map(point).join('')}</trkseg>`).join('');
  const app = await launch();
  await importAll(app, `<gpx><trk>${text}</trk></gpx>`);
  const { waypoints } = await app.trips.makeRoute(trips(app)[0], 'Again');
  expect(waypoints.map(({ lat }) => lat)).toEqual([0, 1, 2, 3]);
});
