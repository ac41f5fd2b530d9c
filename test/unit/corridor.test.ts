import * as fc from 'fast-check';

import { cleanTemplate, isTemplate } from '../../src/lib/charts/address';
import * as estimate from '../../src/lib/charts/estimate';
import * as extent from '../../src/lib/charts/extent';
import { tileKey } from '../../src/lib/charts/tile';
import { destination } from '../../src/lib/geo/sphere';

const { covers, isSamePassage } = extent;
const BOTH = { layers: ['base', 'seamarks'], charts: [] };
const estimatePack = (path, offer = BOTH) => estimate.estimatePack(path, offer, async () => {});
const tilesOf = (pack) => [...extent.tilesOf({ ...BOTH, ...pack })].flat();
const pathOf = (...points) => points.map(([lat, lon]) => ({ lat, lon }));

/** The slippy-map formula, written apart from the app's. */
function keyAt({ lat, lon }, z) {
  const y = (1 - Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / Math.PI) / 2;
  return `base/${z}/${Math.floor(((lon + 180) / 360) * 2 ** z) % 2 ** z}/${Math.floor(y * 2 ** z)}`;
}

test('a pack has every tile within 5 NM of a leg, and at zoom 14 none 7.5 NM off', () => {
  const whole = (min, max) => fc.integer({ min, max });
  const start = fc.record({ lat: whole(-75, 75), lon: whole(-180, 180) });
  fc.assert(
    fc.property(start, whole(0, 359), whole(0, 30), (from, course, length) => {
      const path = [from, destination(from, course, length)];
      const keys = new Set(tilesOf({ path, zoomMax: 14 }).map(tileKey));
      const holes = [];
      for (let run = 0; run <= length; run++) {
        for (let bearing = 0; bearing < 360; bearing += 15) {
          const edge = destination(destination(from, course, run), bearing, 4.99);
          holes.push(...[8, 11, 14].map((z) => keyAt(edge, z)).filter((key) => !keys.has(key)));
        }
      }
      expect(holes).toEqual([]);
      for (const side of [90, 180, 270]) {
        expect(keys.has(keyAt(destination(from, course + side, 7.5), 14))).toBe(false);
      }
    }),
    { seed: 6, numRuns: 40 },
  );
});

test('a leg across 180° goes the short way', () => {
  const columns = tilesOf({ path: pathOf([0, 179], [0, -179]), zoomMax: 8 }).map(({ x }) => x);
  expect(new Set(columns)).toEqual(new Set([255, 0]));
});

test('an ocean gets a lower top zoom, and exactly the tiles that were estimated', async () => {
  const path = pathOf([28.1, -15.4], [14.1, -61]);
  const { zoomMax, tileCount } = await estimatePack(path);
  expect(tilesOf({ path, zoomMax })).toHaveLength(tileCount);
  expect(tileCount).toBeLessThanOrEqual(20_000);
  expect(tilesOf({ path, zoomMax: zoomMax + 1 }).length).toBeGreaterThan(20_000);
});

test('a route over the pole keeps to the cap, and one that crosses an ocean 2,000 times is refused', async () => {
  expect((await estimatePack(pathOf([89, 0], [90, 0], [89, 180]))).tileCount).toBeLessThanOrEqual(
    20_000,
  );
  const zigzag = Array.from({ length: 2000 }, (_, index) => ({ lat: 0, lon: (index % 2) * 50 }));
  expect(await estimatePack(zigzag)).toBeNull();
});

test('only an edit that takes the corridor beyond the pack outgrows it', () => {
  const [from, to] = pathOf([50, -2], [50.5, -2]);
  const pack = { path: [from, to], zoomMax: 14 };
  expect(covers(pack, [to, from])).toBe(true);
  expect(covers(pack, [from, { lat: 50.21, lon: -2 }, to])).toBe(true);
  expect(covers(pack, [from, { lat: 50.21, lon: -2.05 }, to])).toBe(false);
});

test('a reversed route is the same passage, and half of it is not', () => {
  const [from, half, to] = pathOf([50, -2], [50.25, -2], [50.5, -2]);
  const pack = { path: [from, to], zoomMax: 14 };
  expect(isSamePassage(pack, [to, half, from])).toBe(true);
  expect(isSamePassage(pack, [from, half])).toBe(false);
});

describe('with charts on the server', () => {
  const chart = (name, bbox, zooms) => ({
    name,
    layer: 'base',
    credit: { text: name, url: null },
    cover: zooms.map((zoom) => ({ zoom, bbox })),
  });
  const region = chart('Region', [-6, 49, 2, 52], [6, 10, 12, 14, 15, 16, 17, 18]);
  const harbour = chart('Harbour', [-2.01, 50.49, -1.99, 50.51], [17, 18]);
  const far = chart('Far', [10, 54, 11, 55], [12]);

  test('the corridor, the harbours at its ends and a harbour chart on the way fit the cap', async () => {
    const path = pathOf([50, -2], [51, -2]);
    const pack = await estimatePack(path, { layers: ['seamarks'], charts: [region, harbour, far] });
    const keys = new Set(tilesOf(pack).map(tileKey));
    const has = (point, zoom) => keys.has(`server-${keyAt(point, zoom)}`);
    const [onTheWay, atSea] = pathOf([50.5, -2], [50.25, -2.1]);
    expect(keys.size).toBe(pack.tileCount);
    expect(keys.size).toBeLessThanOrEqual(20_000);
    expect(pack.charts.map(({ name }) => name)).toEqual(['Region', 'Harbour']);
    expect([10, 13, 14, 15, 18].map((zoom) => has(atSea, zoom))).toEqual([
      true,
      false,
      true,
      true,
      false,
    ]);
    expect([...path, onTheWay].map((point) => has(point, 18))).toEqual([true, true, true]);
  });

  test('with no layer and no chart near but a world map, there is nothing to store', async () => {
    const charts = [far, chart('World', [-180, -85, 180, 85], [0, 1])];
    expect(await estimatePack(pathOf([50, -2], [51, -2]), { layers: [], charts })).toBeNull();
  });
});

test.each([
  ' https://a.charts.test/{z}/{x}/{y}.png\n',
  'HTTPS://a.charts.test/{Z}/{X}/{Y}.png',
  'https://a.charts.test/%7Bz%7D/%7Bx%7D/%7By%7D.png',
  'https://{s}.charts.test/{zoom}/{x}/{y}{r}.png',
  'a.charts.test/${z}/${x}/${y}.png',
])('the address %j is read as the clean one', (typed) => {
  expect(cleanTemplate(typed)).toBe('https://a.charts.test/{z}/{x}/{y}.png');
  expect(isTemplate(cleanTemplate(typed))).toBe(true);
});

test.each([
  '',
  'https://charts.test/8/127/85.png',
  'https://charts.test/#map={z}/{x}/{y}',
  'https://charts.test/{z}/{x}/{y}.png?key={key}',
  'https://me:secret@charts.test/{z}/{x}/{y}.png',
  'ftp://charts.test/{z}/{x}/{y}.png',
])('the address %j is refused', (typed) => {
  expect(isTemplate(cleanTemplate(typed))).toBe(false);
});
