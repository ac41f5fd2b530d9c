import { gripOffsets, hitAt } from '../../../src/map/hit';
import { positionAt } from '../../../src/map/mercator';
import { boatOverlay } from '../../../src/map/overlays/boat';
import { routeOverlay } from '../../../src/map/overlays/route';

const ZOOM = 11;
const alongEquator = (lons) => lons.map((lon, i) => ({ id: `w${i}`, name: `W${i}`, lat: 0, lon }));
const beside = (lon, x, y) => positionAt({ centre: { lat: 0, lon }, zoom: ZOOM }, { x, y });

test.each([
  ['a waypoint before the leg it lies on', beside(0, 20, 0), { kind: 'waypoint', id: 'w0' }],
  ['the nearer of two waypoints', beside(0.1, 3, 5), { kind: 'waypoint', id: 'w1' }],
  ['a leg', beside(0.05, 0, 10), { kind: 'leg', id: 'w1' }],
  ['nothing in the water beside a leg', beside(0.05, 0, 20), null],
  ['nothing beyond the end of a leg', beside(0, -30, 0), null],
])('a press finds %s', (_, at, hit) => {
  const overlays = [
    routeOverlay(alongEquator([0, 0.1, 0.105])),
    boatOverlay({ ...at, sogKn: 5, cogDeg: 0, accuracyM: 4 }, false),
  ];
  expect(hitAt(overlays, at, ZOOM)).toEqual(hit);
});

test('a leg across 180° is found on both sides, and not on the far side of the world', () => {
  const overlays = [routeOverlay(alongEquator([179, -179]))];
  const kinds = [179.5, -179.5, 0].map((lon) => hitAt(overlays, { lat: 0, lon }, ZOOM)?.kind);
  expect(kinds).toEqual(['leg', 'leg', undefined]);
});

test('2,000 waypoints need only as many grips as fit across the chart', () => {
  const points = alongEquator(Array.from({ length: 2000 }, (_, i) => (i - 1000) / 5000));
  const viewpoint = { centre: { lat: 0, lon: 0 }, zoom: ZOOM };
  expect(gripOffsets(points, viewpoint, { width: 480, height: 480 })).toHaveLength(20);
});
