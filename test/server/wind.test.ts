import { appendFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { windGridSchema } from '../../contract/wind';
import { simulatedForecasts } from '../../dev/simulator/forecast';
import { folderForecasts } from '../../server/wind/folder';
import { simple } from '../grib/packings';
import { all, gribField, gribWind } from '../grib/write';
import { startServer } from '../startServer';

jest.setTimeout(30_000);

const SOLENT = 'bbox=-1.6,50.6,-1.2,50.8';
const LATER_RUN = '2027-06-01T06:00:00.000Z';
const at = (hour) => new Date(Date.UTC(2027, 5, 1, hour)).toISOString();

const folder = mkdtempSync(path.join(tmpdir(), 'alidade-wind-'));
const put = (name, ...parts) => writeFileSync(path.join(folder, name), Buffer.concat(parts));
const steady = (speed, hours, options?) =>
  hours.map((hour) => gribWind(all(speed), all(0), { hours: hour, ...options }));

let server;
let warn;
beforeAll(async () => (server = await startServer({ forecasts: folderForecasts(folder) })));
afterAll(() => server.stop());
beforeEach(() => {
  mkdirSync(path.join(folder, 'icon'), { recursive: true });
  warn = jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(() => {
  rmSync(folder, { recursive: true });
  warn.mockRestore();
});

async function ask(query = SOLENT) {
  const response = await fetch(`${server.origin}/wind?${query}`);
  const body = await response.json();
  return response.ok ? windGridSchema.parse(body) : `${response.status} ${body.error.code}`;
}
const speeds = async (query?) => (await ask(query)).u.map((step) => step[0]);

test('files count from when they are whole until they are removed', async () => {
  expect(await ask()).toBe('404 noForecast');
  const file = Buffer.concat(steady(4, [0, 3]));
  put('gfs', file.subarray(0, -50));
  put('next.part', ...steady(9, [0]));
  expect([await ask(), await ask()]).toEqual(['404 noForecast', '404 noForecast']);
  expect(warn.mock.calls).toEqual([['Wind in gfs is skipped. The file is cut short.']]);

  appendFileSync(path.join(folder, 'gfs'), file.subarray(-50));
  const grid = await ask();
  expect(grid).toMatchObject({
    source: 'forecast',
    runAt: at(0),
    bbox: [-2, 50, -1, 51],
    times: [at(0), at(3)],
  });
  expect(grid.simulated).toBeUndefined();

  rmSync(path.join(folder, 'gfs'));
  expect(await ask()).toBe('404 noForecast');
});

test('components and times may each have their own file', async () => {
  for (const hours of [0, 1, 2])
    put(`icon/u${hours}.gz`, gzipSync(gribField(2, all(hours), { hours })));
  for (const hours of [0, 1]) put(`icon/v${hours}`, gribField(3, all(-5), { hours }));
  expect(await speeds()).toEqual([0, 1]);
});

test('the newest run wins, and an older one stands in while it arrives', async () => {
  put('new-0', ...steady(8, [0], { run: LATER_RUN }));
  put('new-3', gribField(2, all(8), { run: LATER_RUN, hours: 3 }));
  put('old', ...steady(4, [0, 3, 6, 9]));
  const query = `${SOLENT}&from=${at(6)}`;
  expect([await speeds(query), (await ask(query)).runAt]).toEqual([[8, 4], at(0)]);

  put('new-3', ...steady(8, [3], { run: LATER_RUN }));
  expect([await speeds(query), (await ask(query)).runAt]).toEqual([[8, 8], LATER_RUN]);
});

test('a field that proves damaged gives way to the run before', async () => {
  const packing = (numbers) => simple()(numbers.slice(9));
  put('old', ...steady(4, [6, 9]));
  put('new', ...steady(8, [0], { run: LATER_RUN }), ...steady(8, [3], { run: LATER_RUN, packing }));
  expect(await speeds()).toEqual([8, 4]);
});

test('a newer local model is laid over a wider one, at the wider one’s times', async () => {
  put('wide', ...steady(4, [6, 9]));
  put(
    'local',
    ...steady(8, [0, 1, 2, 3], {
      run: LATER_RUN,
      first: [51, -2],
      last: [50, -1],
      columns: 2,
      rows: 2,
    }),
  );
  expect(await speeds()).toEqual([8, 8, 8, 8]);
  expect((await ask('bbox=-3,50,-1,51')).u).toEqual(new Array(2).fill([4, 8, 8, 4, 8, 8]));
});

test('the times enclose the request, and nothing is made up beyond the data', async () => {
  put('gfs', ...steady(4, [0, 3, 6, 9, 12]));
  expect((await ask(`${SOLENT}&from=${at(4)}&to=${at(7)}`)).times).toEqual([3, 6, 9].map(at));
  expect((await ask(`${SOLENT}&from=${at(9)}&to=${at(40)}`)).times).toEqual([9, 12].map(at));
  expect(await ask(`${SOLENT}&from=${at(13)}`)).toBe('404 noForecast');
  expect(await ask('bbox=10,54,11,55')).toBe('404 noForecast');
  expect((await ask('bbox=2,51,20,60')).bbox).toEqual([2, 51, 3, 52]);
});

describe.each([0, -180])('a worldwide grid that starts at %i°', (start) => {
  test.each([
    ['-15,0,5,0', [-20, 0, 10, 0], [34, 35, 0, 1]],
    ['175,0,195,0', [170, 0, 200, 0], [17, 18, 19, 20]],
    ['175,0,-165,0', [170, 0, 200, 0], [17, 18, 19, 20]],
    ['-185,0,-165,0', [170, 0, 200, 0], [17, 18, 19, 20]],
  ])('is cropped to %s', async (box, bbox, values) => {
    const world = { first: [90, start], last: [-90, start + 350], columns: 36, rows: 19 };
    put(
      'world',
      gribWind((_lat, lon) => ((lon + 360) % 360) / 10, all(0), world),
    );
    expect(await ask(`bbox=${box}`)).toMatchObject({ bbox, u: [values] });
  });
});

test.each([
  '',
  'bbox=1,2,3',
  'bbox=0,51,1,50',
  'bbox=0,,1,5',
  'bbox=0,0,1,91',
  `${SOLENT}&from=today`,
  `${SOLENT}&from=${at(3)}&to=${at(0)}`,
])('the query %j is refused', async (query) => expect(await ask(query)).toBe('400 badRequest'));

test('the simulated forecast says that it is', async () => {
  const request = {
    bbox: [-1.62, 50.66, -1.29, 50.78],
    fromMs: Date.parse(at(1)),
    toMs: Date.parse(at(5)),
  };
  expect(windGridSchema.parse(await simulatedForecasts.wind(request))).toMatchObject({
    simulated: true,
    bbox: [-1.7, 50.6, -1.2, 50.8],
    times: [0, 3, 6].map(at),
  });
});
