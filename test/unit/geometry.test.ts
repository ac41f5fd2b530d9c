import * as fc from 'fast-check';

import { approachOf, motionOf } from '../../src/lib/ais/approach';
import { wrap180 } from '../../src/lib/geo/angles';
import { bearingDeg, destination, distanceNm } from '../../src/lib/geo/sphere';
import { distanceToLegNm, hasPassed } from '../../src/lib/route/leg';

const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
const place = fc.record({ lat: between(-70, 70), lon: between(-180, 180) });
const course = between(0, 360);
const holds = (...property) => fc.assert(fc.property(...property), { seed: 1852, numRuns: 500 });

test('a correction is the shorter way round', () => {
  holds(course, course, (wanted, steered) => {
    const turn = wrap180(wanted - steered);
    expect(Math.abs(turn)).toBeLessThanOrEqual(180);
    expect(Math.cos(((steered + turn - wanted) * Math.PI) / 180)).toBeCloseTo(1, 9);
  });
});

test('a boat beside a leg has passed exactly when it is farther along than the leg is long', () => {
  const share = fc.oneof(between(0.01, 0.99), between(1.01, 3));
  holds(
    place,
    course,
    between(0.01, 500),
    share,
    between(-5, 5),
    (from, legDeg, lengthNm, along, offNm) => {
      const leg = { from, to: destination(from, legDeg, lengthNm) };
      const foot = destination(from, legDeg, lengthNm * along);
      const boat = destination(foot, bearingDeg(foot, from) + 90, offNm);
      expect(hasPassed(boat, leg)).toBe(along > 1);
      expect(distanceToLegNm(boat, leg)).toBeCloseTo(
        along > 1 ? distanceNm(boat, leg.to) : Math.abs(offNm),
        4,
      );
    },
  );
});

test('two boats that will meet have a CPA near zero, at that time', () => {
  const speed = between(2, 25);
  holds(
    place,
    course,
    between(20, 340),
    speed,
    speed,
    between(1, 15),
    (meeting, ownDeg, apartDeg, ownKn, theirKn, minutes) => {
      function bound(fromDeg, sogKn) {
        const start = destination(meeting, fromDeg, (sogKn * minutes) / 60);
        const halfway = destination(meeting, fromDeg, (sogKn * minutes) / 120);
        return motionOf(start, sogKn, bearingDeg(halfway, meeting), 0);
      }
      const { cpaNm, tcpaMin } = approachOf(
        bound(ownDeg, ownKn),
        bound(ownDeg + apartDeg, theirKn),
      );
      expect(cpaNm).toBeLessThan(0.02);
      expect(Math.abs(tcpaMin - minutes)).toBeLessThan(0.1);
    },
  );
});
