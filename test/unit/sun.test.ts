import { Body, Observer, SearchAltitude } from 'astronomy-engine';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/measures';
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

const CROSSINGS = [
  { altitudeDeg: -6, direction: 1, phases: ['night', 'twilight'] },
  { altitudeDeg: 0, direction: 1, phases: ['twilight', 'day'] },
  { altitudeDeg: 0, direction: -1, phases: ['day', 'twilight'] },
  { altitudeDeg: -6, direction: -1, phases: ['twilight', 'night'] },
];

test.each([
  ['Kiel', 54.32, 10.14],
  ['Lerwick', 60.15, -1.14],
  ['Lisbon', 38.71, -9.14],
  ['Rio de Janeiro', -22.91, -43.17],
])('at %s the light changes within a minute of astronomy-engine all year', (_, lat, lon) => {
  const observer = new Observer(lat, lon, 0);
  for (let dayMs = Date.UTC(2027, 0); dayMs < Date.UTC(2028, 0); dayMs += DAY_MS) {
    for (const { altitudeDeg, direction, phases } of CROSSINGS) {
      const { date } = SearchAltitude(
        Body.Sun,
        observer,
        direction,
        new Date(dayMs),
        2,
        altitudeDeg,
      );
      const around = [-MINUTE_MS, MINUTE_MS].map((ms) => sunAt({ lat, lon }, +date + ms).phase);
      expect([date, ...around]).toEqual([date, ...phases]);
    }
  }
});

test.each([
  ['Longyearbyen', '2027-06-21', 78.22, 15.63, ['day']],
  ['Longyearbyen', '2027-12-21', 78.22, 15.63, ['night']],
  ['Tromsø', '2027-12-21', 69.65, 18.96, ['night', 'twilight']],
  ['McMurdo', '2027-12-21', -77.85, 166.67, ['day']],
])('the sun neither rises nor sets at %s on %s', (_, day, lat, lon, phases) => {
  const hours = Array.from({ length: 24 }, (_, hour) => Date.parse(day) + hour * HOUR_MS);
  expect(new Set(hours.map((ms) => sunAt({ lat, lon }, ms).phase))).toEqual(new Set(phases));
});
