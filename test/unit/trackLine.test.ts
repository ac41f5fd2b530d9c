import { sizeOf } from '../../src/lib/track/line';
import { createTally } from '../../src/lib/track/tally';
import { fitInSquare } from '../../src/map/fit';

function tallyOf(count, placeOf) {
  const tally = createTally();
  for (let n = 0; n < count; n++) {
    const [lat, lon, segment = 0] = placeOf(n);
    tally.add([null, lat, lon, null, null, segment]);
  }
  return tally;
}

test('a long, winding track stays one line of bounded size with both its ends', () => {
  const tally = tallyOf(20_000, (n) => [Math.sin(n / 3) / 2000 + Math.sin(n / 500) / 10, n / 5000]);
  const [path, ...others] = tally.line();
  expect(others).toEqual([]);
  expect(path.length).toBeLessThanOrEqual(4100);
  expect([path[0].lon, path.at(-1).lon]).toEqual([0, 19_999 / 5000]);
  expect(sizeOf(tally.counts().outline)).toBeLessThanOrEqual(64);
});

test('thousands of segments are bounded too, and never joined', () => {
  const line = tallyOf(6000, (n) => [0, n / 1000, n >> 1]).line();
  expect(sizeOf(line)).toBeLessThanOrEqual(4100);
  expect(line.every((path) => path.length === 2)).toBe(true);
});

test('a new point leaves the settled line as it is, and the tail goes on from its end', () => {
  const tally = tallyOf(150, (n) => [0, n / 1000]);
  const { settled } = tally.progress();
  tally.add([null, 0, 0.15, null, null, 0]);
  expect(tally.progress().settled).toBe(settled);
  expect(tally.progress().tail[0]).toEqual(settled[0].at(-1));
});

test('points with no speed add up a slow run in each segment, but not a night’s jitter', () => {
  const metres = (count) => count / 1852 / 60;
  const run = tallyOf(1008, (n) => [metres(2 * n), 0, Math.floor(n / 504)]);
  const night = tallyOf(3600, (n) => [metres(5 * Math.sin(n)), metres(5 * Math.cos(2 * n))]);
  expect(run.progress().distanceNm * 1852).toBeCloseTo(2 * 1006, -1);
  expect(night.progress().distanceNm).toBeLessThan(0.01);
});

test('a thumbnail crosses 180° the short way', () => {
  const [path] = fitInSquare([[179, -180, -179].map((lon) => ({ lat: 0, lon }))], 60, 10);
  expect(path.map(({ x }) => Math.round(x))).toEqual([10, 30, 50]);
});
