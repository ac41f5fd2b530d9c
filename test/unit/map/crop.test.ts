import fc from 'fast-check';

import { crop, hasLeft } from '../../../src/map/crop';
import { pathFeature, pointFeature } from '../../../src/map/features';
import { positionAt } from '../../../src/map/mercator';

const size = { width: 1000, height: 600 };
const frame = { viewpoint: { centre: { lat: -17, lon: 179.99 }, zoom: 11 }, size };
const at = (x, y) => positionAt(frame.viewpoint, { x, y });
const cropped = (features, labels) => crop({ id: 'ships', features, labels }, frame);

test('a crop drops what is far off, but keeps a line that crosses the view from there', () => {
  const crossing = pathFeature([at(-3000, 0), at(3000, 0)], {});
  const passing = pathFeature([at(-3000, 700), at(3000, 700)], {});
  const [near, far] = [{ position: at(400, 0) }, { position: at(0, -700) }];
  expect(cropped([pointFeature(at(1100, 0)), crossing, passing], [near, far])).toMatchObject({
    features: [crossing],
    labels: [near],
  });
});

test('until a crop is due again it holds all that is in view, across 180° too', () => {
  const within = (limit) => fc.integer({ min: -limit, max: limit });
  const side = fc.constantFrom(-0.5, 0.5);
  fc.assert(
    fc.property(within(600), within(400), within(100), side, side, (x, y, step, right, down) => {
      const viewpoint = { centre: at(x, y), zoom: frame.viewpoint.zoom + step / 100 };
      fc.pre(!hasLeft(frame, { viewpoint, size }));
      const corner = positionAt(viewpoint, { x: right * size.width, y: down * size.height });
      expect(cropped([pointFeature(corner)]).features).toHaveLength(1);
    }),
    { seed: 1 },
  );
});

test('a chart that grows is cropped anew', () => {
  expect(hasLeft(frame, frame)).toBe(false);
  expect(hasLeft(frame, { ...frame, size: { width: 600, height: 1000 } })).toBe(true);
});
