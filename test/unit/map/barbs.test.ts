import { barbOf } from '../../../src/lib/wind/barb';
import { beaufort } from '../../../src/lib/wind/wind';
import { fromLngLat, offsetOf } from '../../../src/map/mercator';
import { latticeOf, windOverlay } from '../../../src/map/overlays/wind';

const SIZE = { width: 800, height: 600 };
const NORTHERLY = { fromDeg: 0, speedKn: 9.7 };

/** Each stroke in pixels, rightwards and downwards. */
function drawn(viewpoint, wind = NORTHERLY) {
  return windOverlay(latticeOf(viewpoint, SIZE), () => wind).features.map(({ geometry }) =>
    geometry.coordinates.map((corner) => offsetOf(viewpoint, fromLngLat(corner))),
  );
}

test.each([
  [50, 1],
  [-35, -1],
])('at latitude %d a northerly has its feather at the north end, on side %d', (lat, side) => {
  const [[tip, tail], [root, end]] = drawn({ centre: { lat, lon: 0 }, zoom: 9 });
  expect(tail.x).toBeCloseTo(tip.x);
  expect(tail.y - tip.y).toBeCloseTo(-32, 0);
  expect(root).toEqual(tail);
  expect(Math.sign(end.x - root.x)).toBe(side);
});

test('an easterly has its feather at the east end', () => {
  const [[tip, tail]] = drawn(
    { centre: { lat: 50, lon: 0 }, zoom: 9 },
    { fromDeg: 90, speedKn: 10 },
  );
  expect(tail.x - tip.x).toBeCloseTo(32, 0);
});

test.each([3, 7.4, 11.3, 18])('at zoom %d barbs fill the chart evenly, across 180°', (zoom) => {
  const shafts = drawn({ centre: { lat: 60, lon: 180 }, zoom }).filter((_, i) => i % 2 === 0);
  for (const [axis, lengthPx] of [
    ['x', SIZE.width],
    ['y', SIZE.height],
  ]) {
    const lines = [...new Set(shafts.map(([tip]) => Math.round(tip[axis])))];
    const gaps = lines.slice(1).map((px, i) => px - lines[i]);
    expect(gaps.filter((px) => px < 68 || px > 84)).toEqual([]);
    expect(lines.at(-1) - lines[0]).toBeGreaterThan(lengthPx - 85);
  }
});

test.each([
  [5, 0, [5]],
  [9.7, 0, [10]],
  [27, 0, [10, 10, 5]],
  [48, 1, []],
  [65, 1, [10, 5]],
])('%d kn has %d pennants and the feathers %j', (speedKn, pennantCount, feathers) => {
  const { strokes, pennants } = barbOf({ fromDeg: 0, speedKn }, 50, 100);
  const reaches = strokes
    .slice(1)
    .filter((path) => path.length === 2)
    .map(([, end]) => end.x);
  expect(pennants).toHaveLength(pennantCount);
  expect(reaches.map((px) => (px > 30 ? 10 : 5))).toEqual(feathers);
});

test('Beaufort forces change where the scale says', () => {
  const knots = [0.4, 1, 3, 4, 9.7, 10.4, 10.5, 21, 22, 33, 34, 63, 64, 120];
  expect(knots.map(beaufort)).toEqual([0, 1, 1, 2, 3, 3, 4, 5, 6, 7, 8, 11, 12, 12]);
});
