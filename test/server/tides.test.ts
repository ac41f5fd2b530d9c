import { stations, stationsById } from '@neaps/tide-database';

import { tideCacheSchema } from '../../contract/tides';
import { startServer } from '../startServer';

// The search for a steady station takes seconds under Jest.
jest.setTimeout(30_000);

const NOW = '2026-06-15T00:04:00.000Z';
const BREST = 'lat=48.383&lon=-4.495';
const SOUTHAMPTON = 'lat=50.89&lon=-1.39';

let server;
beforeAll(async () => (server = await startServer({ clock: { now: () => Date.parse(NOW) } })));
afterAll(() => server.stop());

const ask = (query) => fetch(`${server.origin}/tides?${query}`);
const tide = async (query) => tideCacheSchema.parse(await (await ask(query)).json());
const hoursBetween = (a, b) => (Date.parse(b.t) - Date.parse(a.t)) / 3_600_000;
const only = (kind, { events }) => events.filter((event) => event.kind === kind);

async function refusal(query) {
  const response = await ask(query);
  return { status: response.status, ...(await response.json()).error };
}

test('seven days from now come from the nearest station', async () => {
  const brest = await tide(BREST);
  expect(brest).toMatchObject({
    name: 'Brest',
    datum: 'LAT',
    attribution: expect.stringContaining('CC BY 4.0'),
    fetchedAt: NOW,
    validUntil: '2026-06-22T00:10:00.000Z',
  });
  expect(brest.distanceNm).toBeLessThan(1);
  expect(brest.events).toHaveLength(27);
  expect([brest.curve[0].t, brest.curve.at(-1).t]).toEqual([
    '2026-06-15T00:00:00Z',
    '2026-06-22T00:10:00Z',
  ]);
  // The moon is new, and Brest's springs reach about 7 m.
  expect(Math.max(...brest.curve.map(({ heightM }) => heightM))).toBeCloseTo(7, 0);
});

test('a subordinate station follows its reference by its offsets, on the curve too', async () => {
  const { id, offsets } = stationsById.get('noaa/8448208');
  const oakBluffs = await tide('lat=41.4583&lon=-70.555');
  const reference = await tide(`lat=41.4583&lon=-70.555&station=${offsets.reference}`);
  const [high, referenceHigh] = [oakBluffs, reference].map((each) => only('HW', each)[1]);
  expect(oakBluffs.stationId).toBe(id);
  expect(hoursBetween(referenceHigh, high) * 60).toBeCloseTo(offsets.time.high, 1);
  expect(high.heightM).toBeCloseTo(referenceHigh.heightM * offsets.height.high, 2);
  for (const event of oakBluffs.events) {
    const sample = oakBluffs.curve.find(({ t }) => t >= event.t);
    expect(sample.heightM).toBeCloseTo(event.heightM, 2);
  }
});

test.each([
  ['Southampton’s double high water', SOUTHAMPTON],
  ['Bournemouth’s double high water', 'lat=50.71&lon=-1.9'],
  ['Weymouth’s double low water', 'lat=50.6&lon=-2.45'],
  ['the Hook of Holland’s double low water', 'lat=51.98&lon=4.12'],
])('%s is given once in each tide', async (_, place) => {
  const { events } = await tide(`${place}&days=30`);
  expect([115, 116]).toContain(events.length);
  expect(events.map(({ kind }) => kind).join('')).not.toMatch(/HWHW|LWLW/);
});

test('Southampton’s spring high waters keep to the first peak, and the curve shows the stand', async () => {
  const southampton = await tide(`${SOUTHAMPTON}&days=7`);
  const highs = only('HW', southampton);
  for (const [i, high] of highs.slice(1).entries()) {
    expect(Math.abs(hoursBetween(highs[i], high) - 12.42)).toBeLessThan(1);
  }
  const twoHoursOn = southampton.curve.find((sample) => hoursBetween(highs[0], sample) >= 2);
  expect(Math.abs(twoHoursOn.heightM - highs[0].heightM)).toBeLessThan(0.2);
});

test('a double low water has the lower of its two heights', async () => {
  const weymouth = await tide('lat=50.6&lon=-2.45');
  const [first, second] = only('HW', weymouth);
  const between = ({ t }) => t > first.t && t < second.t;
  const lowestM = Math.min(...weymouth.curve.filter(between).map(({ heightM }) => heightM));
  expect(weymouth.events.find(between).heightM).toBeCloseTo(lowestM, 2);
});

test('a request that starts between two peaks does not make the second a high water', async () => {
  const { events } = await tide(`${SOUTHAMPTON}&days=1&from=2026-06-15T12:00:00Z`);
  expect(events[0].kind).toBe('LW');
});

test.each(['2026-07-01', '2026-07-01T00:00Z', '2026-07-01T02:00:00+02:00'])(
  'from=%s is understood',
  async (from) => {
    expect((await tide(`${BREST}&days=1&from=${from}`)).validUntil).toBe(
      '2026-07-02T00:00:00.000Z',
    );
  },
);

test('a named station answers at any distance', async () => {
  const { stationId, lat, lon, events } = await tide(BREST);
  const named = await tide(`lat=${lat - 3}&lon=${lon}&station=${stationId}`);
  expect(named).toMatchObject({ stationId, events, distanceNm: expect.closeTo(180, 0) });
});

test('the nearest station counts only within 100 NM', async () => {
  const { lat, lon } = await tide('lat=-15.92&lon=-5.72');
  expect((await tide(`lat=${lat - 99 / 60}&lon=${lon}`)).distanceNm).toBeGreaterThan(95);
  expect(await refusal(`lat=${lat - 105 / 60}&lon=${lon}`)).toMatchObject({
    status: 404,
    code: 'noStation',
  });
});

test('a station is found across the antimeridian', async () => {
  expect((await tide('lat=-18.1&lon=-179.99')).lon).toBeGreaterThan(178);
});

test.each([
  ['is not for commercial use', (station) => !station.license.commercial_use],
  [
    'has no constants',
    (station) => station.kind === 'tide' && !station.harmonic_constituents.length,
  ],
  ['measures a current', (station) => station.kind === 'current'],
])('a station that %s is never used', async (_, matches) => {
  const { id, latitude, longitude } = stations.find(matches);
  const place = `lat=${latitude}&lon=${longitude}`;
  expect((await (await ask(place)).json()).stationId).not.toBe(id);
  expect(await refusal(`${place}&station=${id}`)).toMatchObject({
    status: 404,
    code: 'unknownStation',
  });
});

test.each([
  ['lon=1', 'lat'],
  ['lat=&lon=1', 'lat'],
  ['lat=91&lon=1', 'lat'],
  ['lat=1&lat=2&lon=1', 'lat'],
  ['lat=50&lon=west', 'lon'],
  [`${BREST}&days=0`, 'days'],
  [`${BREST}&days=32`, 'days'],
  [`${BREST}&from=tomorrow`, 'from'],
  [`${BREST}&from=2026-02-30`, 'from'],
  [`${BREST}&from=9999-12-31`, 'from'],
])('%s is refused, naming %s', async (query, field) => {
  expect(await refusal(query)).toEqual({
    status: 400,
    code: 'badRequest',
    message: expect.stringMatching(`^${field}: `),
  });
});
