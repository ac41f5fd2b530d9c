import { stationListSchema, tideCacheSchema } from '../../contract/tides';
import { gateStateAt, gateWindows } from '../../src/lib/tide/gates';
import { startServer } from '../startServer';

// Trying a station over a month takes seconds under Jest.
jest.setTimeout(30_000);

const GATE = { reference: 'HW', hoursBefore: 1, hoursAfter: 4 };
const PORTSMOUTH = 'lat=50.8&lon=-1.11';
const RACE = 'lat=49.7&lon=-2.05';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const ask = async (path) => (await fetch(`${server.origin}/tides${path}`)).json();
const tide = async (query) => tideCacheSchema.parse(await ask(`?${query}`));
const search = async (name, place = RACE) =>
  stationListSchema.parse(await ask(`/stations?${place}&name=${encodeURIComponent(name)}`))
    .stations;
const inDoubt = ({ events }, kind = 'HW') =>
  events
    .filter((event) => event.kind === kind && event.doubtMin > 0)
    .map(({ t }) => t.slice(0, 10));

describe('each tide is judged by itself', () => {
  test('a jump at Portsmouth leaves the rest of the week sure', async () => {
    const week = await tide(`${PORTSMOUTH}&from=2027-08-11&days=8`);
    expect(inDoubt(week)).toEqual(['2027-08-14', '2027-08-15', '2027-08-16']);
    expect(gateWindows(GATE, week)).toHaveLength(15);
    const high = week.events.filter(({ kind }) => kind === 'HW')[1];
    expect(gateStateAt(GATE, week, Date.parse(high.t))).toBe('open');
    expect(week.unsteady).toEqual({ kinds: ['HW'], steadyStationId: null });
  });

  test('whatever days are asked for', async () => {
    const long = await tide('lat=49.48&lon=0.11&from=2027-02-01&days=10');
    const short = await tide('lat=49.48&lon=0.11&from=2027-02-05&days=1');
    expect(inDoubt(short)).toHaveLength(2);
    expect(long.events).toEqual(expect.arrayContaining(short.events));
  });

  test('San Diego is in doubt only where a tide is about to vanish', async () => {
    const days = await tide('lat=32.71&lon=-117.17&from=2027-02-03&days=18');
    expect(inDoubt(days)).toEqual(['2027-02-16']);
  });

  test('the Hook of Holland’s second low waters are in doubt, however many follow each other', async () => {
    const hook = await tide('lat=51.98&lon=4.12&from=2027-02-05&days=2');
    expect([inDoubt(hook, 'LW').length, inDoubt(hook, 'HW').length]).toEqual([4, 0]);
  });

  test.each([
    ['Dover', 'lat=51.11&lon=1.32'],
    ['Brest', 'lat=48.383&lon=-4.495'],
    ['San Francisco', 'lat=37.8&lon=-122.46'],
  ])('nothing is in doubt at %s', async (_, place) => {
    expect((await tide(`${place}&from=2027-02-01&days=15`)).unsteady).toBeUndefined();
  });
});

test.each([
  ['Hurst', 'lat=50.7&lon=-1.55', expect.stringContaining('sandown')],
  ['Portland Bill', 'lat=50.51&lon=-2.46', expect.stringContaining('west_bay')],
  ['St Alban’s Head', 'lat=50.57&lon=-2.05', null],
])('a steady station for %s is close by, or there is none', async (_, place, proposed) => {
  expect((await tide(`${place}&days=1`)).unsteady.steadyStationId).toEqual(proposed);
});

describe('a station is found by name', () => {
  test('the nearest of its namesakes first, each with its country', async () => {
    const [dover, ...others] = await search('DOVER');
    expect(dover).toMatchObject({ stationId: 'ticon/dover-dov-gbr-bodc', country: 'GB' });
    expect(others).toContainEqual(expect.objectContaining({ name: 'Dover', country: 'US' }));
    expect((await tide(`${RACE}&days=1&station=${dover.stationId}`)).name).toBe('Dover');
  });

  test.each([
    ['st. malo', /Malo/],
    ['Saint-Hélier', /Helier/],
    ['diélette', /^Di.lette/],
  ])('as "%s"', async (typed, name) => {
    expect((await search(typed))[0].name).toMatch(name);
  });

  test('the official one first', async () => {
    expect((await search('Monterey'))[0].stationId).toBe('noaa/9413450');
  });

  test('or not at all', async () => {
    expect([await search('Atlantis'), await search('.')]).toEqual([[], []]);
    expect((await ask(`/stations?${RACE}&name=`)).error.code).toBe('badRequest');
  });
});
