import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { readFileSync } from 'node:fs';

import { DEMO_WAYPOINTS } from '../../dev/simulator/demoRoute';
import { FLEET } from '../../dev/simulator/fleet';
import { createReplay } from '../../dev/simulator/replay';
import { aivdm, rmc } from '../../dev/simulator/sentences';
import { shipOnVoyage } from '../../dev/simulator/stations';
import { createWorld } from '../../dev/simulator/world';
import { createYacht } from '../../dev/simulator/yacht';
import { angleBetweenDeg } from '../../src/lib/geo/angles';
import { distanceNm, pathLengthNm } from '../../src/lib/geo/sphere';
import { createReader } from '../../src/lib/nmea/reader';

const coast = JSON.parse(readFileSync('dev/charts/solent-coast.geojson', 'utf8'));
const aground = ({ lat, lon }) => booleanPointInPolygon([lon, lat], coast);

/** Takes a step for each second, and keeps one result in thirty. */
function sample(hours, step) {
  return Array.from({ length: hours * 3600 }, step).filter((_, second) => second % 30 === 0);
}

test('the coast tells land from water', () => {
  expect(aground({ lat: 50.7, lon: -1.3 })).toBe(true);
});

test.each([6.4, 60])('at %d kn the yacht sails the whole route and back, afloat', (sogKn) => {
  const yacht = createYacht();
  yacht.obey({ type: 'speed', sogKn });
  const track = sample((2.1 * pathLengthNm(DEMO_WAYPOINTS)) / sogKn, () => {
    yacht.sailOneSecond();
    return yacht.state();
  });
  expect(track.filter(aground)).toEqual([]);
  const missed = DEMO_WAYPOINTS.filter((point) => track.every((at) => distanceNm(at, point) > 0.3));
  expect(missed).toEqual([]);
});

test.each(FLEET)('$name stays on the water for a whole round', (voyage) => {
  const ship = shipOnVoyage(voyage);
  const hours = 0.1 + (2 * pathLengthNm(voyage.lane)) / (voyage.sogKn || 1);
  expect(sample(hours, () => ship.next().value[0]).filter(aground)).toEqual([]);
});

test("the app's reader hears the yacht and every ship's name, and no fix while GPS is lost", () => {
  const messages = [];
  const read = createReader({ monotonic: () => 0, onMessage: (message) => messages.push(message) });
  const world = createWorld();
  read(world.nextSecond(0));
  expect(messages[0]).toMatchObject({ kind: 'fix', sogKn: 6.4 });
  expect(messages.map(({ name }) => name)).toEqual(
    expect.arrayContaining(FLEET.map(({ name }) => name)),
  );

  messages.length = 0;
  world.obey({ type: 'gpsLost', on: true });
  read(world.nextSecond(1000) + world.nextSecond(2000));
  expect(new Set(messages.map(({ kind }) => kind))).toEqual(new Set(['ais', 'depth']));
});

test('her measured course steps by about 11° from second to second, one time in twenty', () => {
  const yacht = createYacht();
  const courses = Array.from({ length: 2000 }, () => {
    yacht.sailOneSecond();
    return yacht.measured().cogDeg;
  });
  const steps = courses.slice(1).map((deg, i) => angleBetweenDeg(deg, courses[i]));
  expect(steps.sort((a, b) => a - b)[1900]).toBeCloseTo(11, 0);
});

describe('a replay', () => {
  const fix = (second) => rmc({ lat: 54, lon: 12, t: Date.UTC(2013, 6, 31, 23, 59, 59 + second) });
  const ship = aivdm({ type: 1, mmsi: '211000001' });
  function play(lines, seconds) {
    const replay = createReplay(lines);
    return Array.from({ length: seconds }, () => replay.nextSecond(0));
  }

  test("keeps the capture's pace across midnight, then starts over", () => {
    expect(play([fix(0), ship, fix(1), fix(3)], 5)).toEqual([
      fix(0) + ship,
      fix(1),
      '',
      fix(3),
      fix(0) + ship,
    ]);
  });

  test('does not wait out a splice', () => {
    expect(play([fix(0), fix(9000), fix(5)], 3)).toEqual([fix(0), fix(9000), fix(5)]);
  });

  test.each([
    ['frozen', () => fix(-600)],
    ['18 s ahead', (second) => fix(second + 18)],
    ['a second late', (second) => fix(second - 1)],
  ])('keeps the pace beside a receiver that is %s', (_, other) => {
    const seconds = Array.from({ length: 20 }, (_, second) => [fix(second), other(second)]);
    expect(play(seconds.flat(), 15)).toEqual(seconds.slice(0, 15).map((pair) => pair.join('')));
  });

  test('paces a capture that has no times', () => {
    expect(play(Array(30).fill(ship), 2)).toEqual([ship.repeat(20), ship.repeat(10)]);
  });
});
