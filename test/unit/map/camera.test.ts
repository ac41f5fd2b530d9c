import * as fc from 'fast-check';

import { createWording } from '../../../src/i18n/wording';
import { distanceNm } from '../../../src/lib/geo/sphere';
import { DEFAULT_SETTINGS } from '../../../src/lib/settings';
import { createCamera } from '../../../src/map/camera';
import { COASTAL_ZOOM } from '../../../src/map/fit';
import { nextLookAhead } from '../../../src/map/lookAhead';
import { fromLngLat, offsetOf, positionAt } from '../../../src/map/mercator';
import { scaleFor } from '../../../src/map/scale';

const SIZE = { width: 360, height: 240 };
const boat = { lat: 50.75, lon: -1.4 };
const later = { lat: 50.75, lon: -1.401 };
const aside = { lat: 50.8, lon: -1.3 };

/** A camera on a renderer that arrives at once. */
function mounted(points = []) {
  const camera = createCamera(points);
  const panned = jest.fn();
  camera.resize(SIZE);
  camera.attach((to) => camera.settled(to));
  camera.onPan(panned);
  return { camera, panned, view: () => camera.state.getState().viewpoint };
}

describe('closing in', () => {
  test('gives the earlier scale back when it ends', () => {
    const { camera, view } = mounted();
    camera.follow(boat);
    camera.zoomBy(-1);
    const end = camera.closeIn(boat);
    camera.follow(later);
    expect(view().zoom).toBe(14);
    end();
    expect(view()).toEqual({ centre: later, zoom: COASTAL_ZOOM - 1 });
  });

  test('leaves a scale that was chosen meanwhile', () => {
    const { camera, view } = mounted();
    const end = camera.closeIn(boat);
    camera.zoomBy(1);
    end();
    expect(view().zoom).toBe(15);
  });
});

describe('fitting', () => {
  test('shows every point, anywhere on earth', () => {
    const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
    const spread = fc.array(fc.tuple(degrees(8), degrees(8)), { minLength: 1 });
    fc.assert(
      fc.property(degrees(180), degrees(65), spread, (lon, lat, steps) => {
        const points = steps.map(([east, north]) => fromLngLat([lon + east, lat + north]));
        const { view } = mounted(points);
        for (const { x, y } of points.map((point) => offsetOf(view(), point))) {
          expect(Math.abs(x)).toBeLessThan(SIZE.width / 2);
          expect(Math.abs(y)).toBeLessThan(SIZE.height / 2);
        }
      }),
      { seed: 7 },
    );
  });

  test('takes the short way across 180°', () => {
    const { view } = mounted([179, -179].map((lon) => ({ lat: 0, lon })));
    expect(Math.abs(view().centre.lon)).toBeGreaterThan(179);
    expect(view().zoom).toBeGreaterThan(5);
  });

  test('gives a single point a coastal view', () => {
    expect(mounted([boat]).view().zoom).toBe(COASTAL_ZOOM);
  });

  test('waits until a hidden chart has a size again', () => {
    const { camera, view } = mounted();
    camera.resize({ width: 0, height: 0 });
    camera.fit([boat, aside]);
    camera.resize(SIZE);
    expect(view()).toEqual(mounted([boat, aside]).view());
  });
});

describe('following', () => {
  test('resuming keeps the zoom that was chosen', () => {
    const { camera, view } = mounted([boat]);
    camera.zoomBy(2);
    camera.follow(later);
    expect(view()).toEqual({ centre: later, zoom: COASTAL_ZOOM + 2 });
  });

  test.each([[[]], [[boat, aside]]])(
    'the first fix brings the view of %j to the boat',
    (points) => {
      const { camera, view } = mounted(points);
      camera.follow(boat);
      expect(view()).toEqual({ centre: boat, zoom: COASTAL_ZOOM });
    },
  );

  test('a fix leaves the chart to the finger, and the pan is reported', () => {
    const { camera, view, panned } = mounted();
    camera.follow(boat);
    camera.moved({ ...view(), centre: aside }, true);
    camera.follow(later);
    expect(view().centre).toEqual(aside);
    camera.settled(view());
    expect(panned).toHaveBeenCalledTimes(1);
  });

  test('a pinch keeps its zoom and returns to the boat', () => {
    const { camera, view, panned } = mounted();
    camera.follow(boat);
    camera.moved({ centre: aside, zoom: 4 }, true);
    camera.settled(view());
    expect(view()).toEqual({ centre: boat, zoom: 4 });
    camera.follow(later);
    expect(view()).toEqual({ centre: later, zoom: 4 });
    expect(panned).not.toHaveBeenCalled();
  });

  test('a tap is no pan', () => {
    const { camera, view, panned } = mounted();
    camera.follow(boat);
    camera.moved(view(), true);
    camera.settled(view());
    camera.follow(later);
    expect(view().centre).toEqual(later);
    expect(panned).not.toHaveBeenCalled();
  });

  test('neither a second press nor a fix cuts a zoom short', () => {
    const { camera } = mounted();
    const slowRenderer = jest.fn();
    camera.follow(boat);
    camera.attach(slowRenderer);
    camera.zoomBy(1);
    camera.zoomBy(1);
    camera.follow(later);
    expect(slowRenderer).toHaveBeenLastCalledWith({ centre: later, zoom: COASTAL_ZOOM + 2 }, 0);
  });
});

describe('looking ahead', () => {
  const TABLET = { width: 1080, height: 600 };
  const UNDER_PILLS = { width: 360, height: 216 };
  const near = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

  test.each([
    [0, TABLET, near(0, 100)],
    [90, TABLET, near(-180, 0)],
    [270, SIZE, near(60, 0)],
    [180, SIZE, near(0, 0)],
    [90, UNDER_PILLS, near(0, 36)],
    [null, UNDER_PILLS, near(0, 36)],
  ])('on %s° in %j the boat keeps its place through a zoom', (courseDeg, size, place) => {
    const { camera, view } = mounted();
    camera.follow(boat, courseDeg);
    camera.resize(size);
    expect(offsetOf(view(), boat)).toEqual(place);
    camera.zoomBy(1);
    expect(offsetOf(view(), boat)).toEqual(place);
  });

  const yaw = (second) => 15 * Math.cos(second * 0.7);

  test.each([
    ['a yaw across north', (s) => [6, (360 + yaw(s)) % 360], [15]],
    ['a tack', (s) => [6, 45 + 9 * Math.min(10, s)], [45, 135]],
    ['swinging at anchor', (s) => [s % 20 === 9 ? 1.4 : 0.6, s * 3], [null]],
    ['ghosting at about 1 kn', (s) => [s % 40 < 20 ? 1.1 : 0.8, 90], [90]],
    ['stopping', (s) => [s < 30 ? 6 : 0.2, 90], [90, null]],
  ])('%s shifts the chart no more than it must', (_, motionAt, courses) => {
    const shown = [];
    let ahead = null;
    for (let second = 0; second < 120; second++) {
      const [sogKn, cogDeg] = motionAt(second);
      ahead = nextLookAhead(ahead, { sogKn, cogDeg, at: second * 1000 });
      if (ahead.courseDeg !== shown.at(-1)) shown.push(ahead.courseDeg);
    }
    expect(shown).toEqual(courses);
  });
});

test.each([
  ['en', {}, 11, '1 NM', 1],
  ['de', {}, 12, '0,5 sm', 0.5],
  ['en', { distance: 'metric' }, 11, '2 km', 2 / 1.852],
  ['en', {}, 16, '50 m', 50 / 1852],
  ['en', { length: 'feet' }, 16, '200 ft', (200 * 0.3048) / 1852],
])('the scale in %s with %j at zoom %d is %s long', (language, units, zoom, text, lengthNm) => {
  const choice = { language, preferred: [], units: { ...DEFAULT_SETTINGS.units, ...units } };
  const viewpoint = { centre: boat, zoom };
  const scale = scaleFor(viewpoint, createWording(choice).format);
  const end = positionAt(viewpoint, { x: scale.widthPx, y: 0 });
  expect(scale.text.replace(/\s/, ' ')).toBe(text);
  expect(distanceNm(boat, end) / lengthNm).toBeCloseTo(1, 1.7);
});

test.each([
  [5, 0],
  [150, 1],
])('a chart of half the width keeps a ship %d px off by zooming out %d', (x, levels) => {
  const { camera, view } = mounted([boat]);
  const ship = positionAt(view(), { x, y: 0 });
  camera.keepInView(() => [ship]);
  camera.resize({ ...SIZE, width: SIZE.width / 2 });
  expect(view().zoom).toBeCloseTo(COASTAL_ZOOM - levels);
});
