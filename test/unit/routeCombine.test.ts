import { closestPair, combine, partnersFor, reversedWaypoints } from '../../src/lib/route/combine';

/** Along the equator, by name and longitude. */
const route = (id, points) => ({
  id,
  name: id,
  waypoints: Object.entries(points).map(([name, lon]) => ({ id: name, name, lat: 0, lon })),
});
const names = (waypoints) => waypoints.map(({ name }) => name);

const OUT = route('out', { Home: 0, 'WP 2': 1, 'WP 3': 2 });
const ON = route('on', { Cape: 2.00001, 'WP 2': 3, Port: 4 });
const FAR = route('far', { Isle: 9, Rock: 5 });

test('reversing counts numbered waypoints anew and keeps given names', () => {
  expect(reversedWaypoints(OUT)).toMatchObject([
    { name: 'WP 1', lon: 2 },
    { name: 'WP 2', lon: 1 },
    { name: 'Home', lon: 0 },
  ]);
});

test('a shared end is kept once, under its given name, whichever route was chosen first', () => {
  for (const pair of [closestPair(OUT, ON), closestPair(ON, OUT)]) {
    const { waypoints, stretches, linkNm } = combine(pair);
    expect(names(waypoints)).toEqual(['Home', 'WP 2', 'Cape', 'WP 4', 'Port']);
    expect(names(stretches[1])).toEqual(['Cape', 'WP 4', 'Port']);
    expect(linkNm).toBe(0);
  }
});

test('routes that do not meet get the shortest new leg', () => {
  const { waypoints, linkNm } = combine(closestPair(ON, FAR));
  expect(names(waypoints)).toEqual(['Cape', 'WP 2', 'Port', 'Rock', 'Isle']);
  expect(linkNm).toBeCloseTo(60, 0);
});

test('180° east and west are one place', () => {
  const pair = closestPair(route('a', { A: 179, B: 180 }), route('b', { C: -180, D: -179 }));
  expect(names(combine(pair).waypoints)).toEqual(['A', 'B', 'D']);
});

test('partners are offered from the nearest', () => {
  expect(names(partnersFor(OUT, [FAR, OUT, ON]))).toEqual(['on', 'far']);
});
