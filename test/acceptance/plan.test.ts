import fc from 'fast-check';

import { departureSchema } from '../../src/features/plan/departureForm';
import { DAY_MS, HOUR_MS, isoTime, MINUTE_MS } from '../../src/lib/measures';
import { gateStates } from '../../src/lib/tide/gates';
import { gateText, turnTexts } from '../../src/presenters/gateText';
import { fuelVerdict, newDayText } from '../../src/presenters/planText';
import { launch, settle } from '../fakes/app';
import { START } from '../fakes/device';
import { planOf } from '../fakes/plan';
import { launchOnline, predict } from '../fakes/tides';
import { setZone } from '../fakes/zone';
import { visible, wordingFor } from '../unit/i18n/support';

const wording = wordingFor('en-GB');
const hours = (count) => START + count * HOUR_MS;
const GATE = { stationId: 'quay', reference: 'HW', hoursBefore: 1, hoursAfter: 1 };
const stored = (fromH, days) => [
  {
    tide: predict({ lat: 0, lon: 0, from: isoTime(hours(fromH)), days, station: 'quay' }),
    squares: [],
  },
];
/** Six miles, and so an hour, apart. */
const route = (...gates) =>
  gates.map((gate, i) => ({ id: `${i}`, name: `WP ${i}`, lat: 0, lon: i / 10, gate }));
const plan = (input) =>
  planOf({
    waypoints: route(undefined, GATE),
    departureMs: hours(-1),
    speedKn: 6,
    nowMs: hours(-30),
    vessel: null,
    tank: null,
    tides: stored(-48, 5),
    grids: [],
    ...input,
  });
const states = ({ rows }) => rows.flatMap(({ gate }) => gate?.state ?? []);

afterEach(() => jest.restoreAllMocks());

test('the hour that the clocks repeat is told apart, and so is a new day', () => {
  setZone(120, 60, '2027-10-31T01:00Z');
  const made = plan({
    waypoints: route(...Array(5)),
    departureMs: Date.parse('2027-10-30T21:30Z'),
  });
  expect(
    made.rows.map(({ etaMs }, i) => [
      wording.format.time(etaMs),
      visible(newDayText(made, i, wording) ?? ''),
    ]),
  ).toEqual([
    ['23:30', ''],
    ['00:30', '31_Oct_2027, UTC+2'],
    ['01:30', ''],
    ['02:30', ''],
    ['02:30', '31_Oct_2027, UTC+1'],
  ]);
});

test('a leg across 180° goes the short way, in the light of that place', () => {
  const { rows, durationMs } = plan({
    waypoints: [179, -179].map((lon) => ({ lat: 0, lon })),
    departureMs: Date.parse('2027-03-20T00:00Z'),
    speedKn: 10,
  });
  expect(rows[1].leg).toEqual({
    bearingDeg: expect.closeTo(90),
    distanceNm: expect.closeTo(120, 0),
    speedKn: 10,
  });
  expect(durationMs / HOUR_MS).toBeCloseTo(12, 1);
  expect(rows.map(({ light }) => light)).toEqual(['day', 'night']);
});

describe('a gate', () => {
  test('gives its window and the tides either side of the arrival', () => {
    const { rows, advice } = plan({ departureMs: hours(-0.5) });
    expect(rows[1].gate).toMatchObject({
      state: 'open',
      window: { fromMs: hours(-1), toMs: hours(1) },
    });
    expect(
      turnTexts(rows[1].gate.tide, rows[1].etaMs, wording).map((text) => text.slice(0, 8)),
    ).toEqual([`HW ${wording.format.time(hours(0))}`, `LW ${wording.format.time(hours(6))}`]);
    expect(advice).toBeNull();
  });

  test.each([
    ['nothing is stored', { tides: [] }],
    ['the data ends too soon', { departureMs: hours(200) }],
    [
      'only another station is stored',
      { waypoints: route(undefined, { ...GATE, stationId: null }) },
    ],
  ])('says so when %s, and the rest stands', (_, input) => {
    const { rows, advice, departureMs } = plan(input);
    expect(gateText(rows[1].gate, wording)).toMatch(/^No tide data/);
    expect((rows[1].etaMs - departureMs) / HOUR_MS).toBeCloseTo(1);
    expect(advice).toBeNull();
  });

  test('gets its tide for a departure in three weeks, straight after a look at today', async () => {
    const app = await launchOnline();
    for (const days of [0, 23]) {
      app.tides.want({ lat: 0, lon: 0, stationId: 'quay', untilMs: START + days * DAY_MS });
      await settle();
    }
    const tides = app.tides.state.getState().stored;
    expect(states(plan({ tides, departureMs: hours(21 * 24 - 1) }))).toEqual(['open']);
  });
});

describe('the advice', () => {
  test('is the smallest change that arrives 15 minutes inside the window, unless that has passed', () => {
    expect(plan({ departureMs: hours(1) }).advice).toMatchObject({
      kind: 'earlier',
      byMs: 76 * MINUTE_MS,
    });
    expect(plan({ departureMs: hours(1), nowMs: hours(0.5) }).advice).toMatchObject({
      kind: 'later',
      departureMs: hours(10.25),
    });
  });

  test.each([0, 1.3, 4, 7.77, 9.9])('opens every gate from a departure at %s h', (atH) => {
    const input = { waypoints: route(undefined, GATE, GATE), nowMs: hours(-2) };
    const { departureMs } = plan({ ...input, departureMs: hours(atH) }).advice;
    expect(departureMs).toBeGreaterThan(input.nowMs);
    expect(states(plan({ ...input, departureMs }))).toEqual(['open', 'open']);
  });

  test('rules a day out only where the data covers it', () => {
    const waypoints = route(GATE, { ...GATE, reference: 'LW' });
    expect(plan({ waypoints }).advice).toEqual({ kind: 'none' });
    expect(plan({ waypoints, tides: stored(-12, 1) }).advice).toEqual({ kind: 'unknown' });
  });

  test('is what trying every minute of a day either way finds', () => {
    const tides = stored(-24, 3);
    const tenths = (min, max) => fc.integer({ min, max }).map((count) => count / 10);
    const gate = fc.record({
      stationId: fc.constant('quay'),
      reference: fc.constantFrom('HW', 'LW'),
      hoursBefore: tenths(0, 50),
      hoursAfter: tenths(0, 50),
    });
    const passage = fc.record({
      waypoints: fc.array(gate, { minLength: 1, maxLength: 3 }).map((gates) => route(...gates)),
      departureMs: tenths(-180, 400).map(hours),
      nowMs: tenths(-400, 100).map(hours),
    });
    const shifts = Array.from({ length: 1440 }, (_, n) => [n + 1, -n - 1]).flat();

    const agrees = (input) => {
      const made = plan({ ...input, tides });
      fc.pre(states(made).includes('closed') && made.rows.every((row) => row.gate.tide));
      const gates = made.rows.map(({ gate }) => ({ ...gate, ...gateStates(gate.rule, gate.tide) }));
      const openAt = (minutes) =>
        gates.every(
          ({ stateAt, arrivalMs }) => stateAt(arrivalMs + minutes * MINUTE_MS) === 'open',
        );
      const possible = shifts
        .map((minutes) => ({
          minutes,
          departureMs: input.departureMs + minutes * MINUTE_MS,
          met: gates.map(({ stateAt, arrivalMs }) => stateAt(arrivalMs + minutes * MINUTE_MS)),
        }))
        .filter(({ departureMs, met }) => departureMs > input.nowMs && !met.includes('closed'));
      const [best] = [15, 10, 5, 0].flatMap(
        (margin) =>
          possible.find(({ minutes }) =>
            [minutes - margin, minutes, minutes + margin].every(openAt),
          ) ?? [],
      );
      if (best) expect(made.advice.departureMs).toBe(best.departureMs);
      else if (input.departureMs < input.nowMs) expect(made.advice).toBeNull();
      else expect(made.advice).toEqual({ kind: possible.length > 0 ? 'unknown' : 'none' });
    };
    fc.assert(fc.property(passage, agrees), { seed: 1852, numRuns: 300 });
  });

  test('promises nothing while one gate has no tide', () => {
    const waypoints = route(GATE, { ...GATE, stationId: 'other' });
    expect(plan({ waypoints, departureMs: hours(3) }).advice).toEqual({ kind: 'unknown' });
  });
});

test.each([
  [80, /needs 30.* leaves 50/],
  [32, /below 15.?% before WP 2\.$/],
  [22, /before WP 1\. The tank runs dry before WP 3\./],
  [12, /already below 15/],
])('the fuel verdict with %s L in the tank', (levelL, verdict) => {
  const { fuel } = plan({
    waypoints: route(...Array(4)),
    vessel: {
      type: 'sail',
      fuel: { tankL: 100, displacement: { speedKn: 6, lph: 8 }, planing: null },
    },
    tank: { levelL, calibrationFactor: 1.25 },
  });
  expect(fuel.ifMotoring).toBe(true);
  expect(fuelVerdict(fuel, wording)).toMatch(verdict);
});

test('a departure needs a time of day', () => {
  const accepts = (time) => departureSchema.safeParse({ dayMs: START, time }).success;
  expect(['17:10', '25:00', 'noon', ''].map(accepts)).toEqual([true, false, false, false]);
});

test('a new departure leaves the waypoints the very same, so that their rows stay', async () => {
  const app = await launch();
  const saved = app.saveRoute([
    [0, 0],
    [0, 0.1],
  ]);
  const changed = app.routes.save({ ...saved, name: ' Out ', departureAt: isoTime(hours(5)) });
  expect(changed.waypoints).toBe(saved.waypoints);
  expect(changed.name).toBe('Out');
});

describe('under way', () => {
  async function underWay() {
    const app = await launch();
    const saved = app.saveRoute([
      [0, 0],
      [0, 0.1],
      [0, 0.2],
      [0, 0.3],
    ]);
    app.fix({ lon: 0.11, sogKn: 4, cogDeg: 90 });
    app.helm.activate(saved);
    return { app, saved, live: () => plan(app.progress.getState().start) };
  }

  test('the plan starts at the boat, at the last ten minutes’ speed weighted by time', async () => {
    const { app, live } = await underWay();
    app.sail(120, { sogKn: 20 });
    app.sail(300, { sogKn: 4 });
    for (let fixes = 0; fixes <= 60; fixes++) {
      app.fix({ sogKn: 8 });
      app.wait(5);
    }
    expect(live().speedKn).toBeCloseTo(6, 1);
    expect(live().rows.map(({ waypoint }) => waypoint.name)).toEqual(['3', '4']);
    expect(live().rows[0].leg.distanceNm).toBeCloseTo(4.4, 1);
  });

  test('a drifting boat has no ETAs, and a lost fix no live plan', async () => {
    const { app, live } = await underWay();
    app.sail(30, { sogKn: 0.2 });
    expect(live().rows.map(({ etaMs }) => etaMs)).toEqual([null, null]);
    app.wait(11);
    expect(app.progress.getState().start).toBeNull();
  });

  test('departure and speed are kept with the route, which does not rejoin', async () => {
    const { app, saved } = await underWay();
    const chosen = { departureAt: isoTime(hours(5)), plannedSpeedKn: 7 };
    app.helm.step(1);
    app.routes.save({ ...saved, ...chosen });
    expect(app.helm.state.getState().passage.toIndex).toBe(3);
    expect((await app.restart()).routes.get(saved.id)).toMatchObject(chosen);
  });
});
