import { sunAt } from '../../src/lib/sun';

const OBLIQUITY_DEG = 23.436;
const [MIDNIGHT, NOON] = ['2027-06-21T00:02Z', '2027-06-21T12:02Z'].map(Date.parse);

test.each([
  [50, 'night'],
  // The refracted sun would still be above −6° here, and above the horizon at 66.4°.
  [60.4, 'night'],
  [60.7, 'twilight'],
  [66.4, 'twilight'],
  [66.7, 'day'],
  [78, 'day'],
])('at midsummer on %d° N the altitude is geometric, and midnight is %s', (lat, phase) => {
  const place = { lat, lon: 0 };
  expect(sunAt(place, MIDNIGHT)).toEqual({
    altitudeDeg: expect.closeTo(lat + OBLIQUITY_DEG - 90, 1),
    phase,
  });
  expect(sunAt(place, NOON).altitudeDeg).toBeCloseTo(90 - lat + OBLIQUITY_DEG, 1);
});
