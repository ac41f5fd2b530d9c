import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { createManualClock } from '../../../dev/headless/clock';
import { coastFile } from '../../../dev/headless/coast';
import { landPolygons, shoreLines } from '../../../src/lib/coast/piece';
import { coastArea } from '../../../src/map/viewArea';
import { createCoast } from '../../../src/services/charts/coast';

const file = coastFile();
const clock = createManualClock(0);
const coast = createCoast({ readCoast: async () => file, clock });
const around = (lat, lon, zoom) =>
  coastArea({ viewpoint: { centre: { lat, lon }, zoom }, size: { width: 1180, height: 820 } });

test('the coast takes at most 8 MB', () => {
  expect(file.length).toBeLessThanOrEqual(8e6);
});

test.each([
  ['the Isle of Wight', 50.67, -1.32, true],
  ['the Solent', 50.74, -1.43, false],
  ['the Sahara', 23, 10, true],
  ['the Atlantic', 30, -40, false],
  ['the Black Sea', 43, 34, false],
  ['Chukotka, west of 180°', 67, 179.99, true],
  ['Chukotka, east of 180°', 67, -179.99, true],
  ['Antarctica', -84, 100, true],
])('%s is the same at every zoom', async (_, lat, lon, isLand) => {
  for (const zoom of [4, 6.9, 9, 18]) {
    const coordinates = (await coast.piecesIn(around(lat, lon, zoom))).flatMap(landPolygons);
    expect(booleanPointInPolygon([lon, lat], { type: 'MultiPolygon', coordinates })).toBe(isLand);
  }
});

test.each([0, 3, 5])('at zoom %d no shore runs along a cut, or leaps at 180°', async (zoom) => {
  const shores = (await coast.piecesIn(around(10, 180, zoom))).flatMap(shoreLines);
  const edges = shores.flatMap((line) => line.slice(1).map((to, i) => [line[i], to]));
  const isFalse = ([[lonA, latA], [lonB, latB]]) =>
    Math.abs(lonA - lonB) > 90 ||
    (lonA === lonB && lonA % 180 === 0) ||
    (latA === latB && Math.abs(latA) > 85);
  expect(edges.length).toBeGreaterThan(100);
  expect(edges.filter(isFalse)).toEqual([]);
});

test('a close view reads only its own surroundings', async () => {
  const corners = (await coast.piecesIn(around(59.4, 18.8, 12))).flatMap(landPolygons).flat(2);
  expect(corners.length).toBeGreaterThan(500);
  expect(corners.filter(([lon, lat]) => Math.hypot(lon - 18.8, lat - 59.4) > 3)).toEqual([]);
});

test('a file that could not be read is tried again', async () => {
  const readCoast = jest.fn(async () => file).mockRejectedValueOnce(new Error('Offline'));
  const { piecesIn } = createCoast({ readCoast, clock });
  expect(await piecesIn(around(50, 0, 0))).toEqual([]);
  expect(await piecesIn(around(50, 0, 0))).toHaveLength(1);
});
