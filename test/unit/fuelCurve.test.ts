import { curveLph } from '../../src/lib/fuel/curve';

const displacement = { speedKn: 6, lph: 8 };
const planing = { speedKn: 22, lph: 72 };

test.each([
  ['at rest', planing, 0, 0],
  ['by the cube below the displacement speed', planing, 3, 1],
  ['in a line between the points', planing, 14, 40],
  ['along that line above them', planing, 30, 104],
  ['no higher than at twice the planing speed', planing, 90, 160],
  ['by the cube with no planing point', null, 9, 27],
  ['no higher than at twice the displacement speed', null, 40, 64],
])('consumption runs %s', (_, point, sogKn, lph) => {
  expect(curveLph({ tankL: 100, displacement, planing: point }, sogKn)).toBeCloseTo(lph);
});
