import { parseHours } from '../../src/i18n/parse/hours';
import { HOUR_MS, isoTime } from '../../src/lib/measures';
import { combine, reversedWaypoints } from '../../src/lib/route/combine';
import { applyEdit, hasChanges, openDraft } from '../../src/lib/route/draft';
import { guide } from '../../src/lib/route/guidance';
import { planPrintout } from '../../src/presenters/pdf/planPrintout';
import { adviceText } from '../../src/presenters/planText';
import { START } from '../fakes/device';
import { planOf } from '../fakes/plan';
import { predict } from '../fakes/tides';
import { wordingFor } from '../unit/i18n/support';

const wording = wordingFor('en-GB');
/** High water is at hour 0, and every 12 hours from there. */
const hours = (count) => START + count * HOUR_MS;
const GATE = { stationId: 'quay', reference: 'HW', hoursBefore: 1, hoursAfter: 1 };
const TIDE = predict({ lat: 0, lon: 0, from: isoTime(hours(-48)), days: 6, station: 'quay' });
const SIX_MILES = 6 / 60.04;
/** An hour apart at the plan's 6 kn. */
const route = (...details) =>
  details.map((each, i) => ({ id: `${i}`, name: 'ABCDE'[i], lat: 0, lon: i * SIX_MILES, ...each }));
const plan = (waypoints, input) =>
  planOf({
    waypoints,
    departureMs: hours(0),
    speedKn: 6,
    nowMs: hours(-30),
    vessel: {
      type: 'motor',
      fuel: { tankL: 200, displacement: { speedKn: 6, lph: 8 }, planing: null },
    },
    tank: { levelL: 200, calibrationFactor: 1 },
    tides: [{ tide: TIDE, squares: ['0,0', '0,0.2'] }],
    grids: [],
    ...input,
  });
const etas = ({ rows }) => rows.map(({ etaMs }) => +((etaMs - START) / HOUR_MS).toFixed(2));
const states = ({ rows }) => rows.flatMap(({ gate }) => gate?.state ?? []);

test('a stop delays what follows, burns nothing, and does not count at the ends', () => {
  const made = plan(route({ stopHours: 5 }, { stopHours: 14 }, {}, { stopHours: 5 }));
  expect(etas(made)).toEqual([0, 1, 16, 17]);
  expect(made.durationMs / HOUR_MS).toBeCloseTo(17);
  expect(made.fuel.neededL).toBeCloseTo(24);
});

test('a leg’s own speed gives its time and fuel', () => {
  const made = plan(route({ speedKn: 20 }, { speedKn: 3 }, {}));
  expect(etas(made)).toEqual([0, 2, 3]);
  // Two hours at an eighth of 8 L/h.
  expect(made.rows.map(({ fuelL }) => Math.round(fuelL))).toEqual([0, 2, 10]);
  expect(made.fuel.beyondCurve).toBe(false);
  expect(plan(route({}, { speedKn: 20 }, {})).fuel.beyondCurve).toBe(true);
});

test.each([
  ['holds for every leg without a speed of its own', {}, [2, 3.5, 5.5]],
  ['on a leg with its own speed says nothing about the others', { speedKn: 9 }, [2, 3.5, 4.5]],
])('the measured speed %s', (_, next, expected) => {
  const [boat, ...ahead] = route({}, { ...next, stopHours: 1 }, { speedKn: 12 }, {});
  expect(etas(plan(ahead, { boat, measuredKn: 3 }))).toEqual(expected);
});

describe('the advice with a stop', () => {
  const overnight = (stopHours) => route({ gate: GATE }, { stopHours }, { gate: GATE });

  test('moves the departure where that opens every gate', () => {
    const { advice } = plan(overnight(10), { departureMs: hours(2) });
    expect(advice).toEqual({
      kind: 'earlier',
      departureMs: expect.any(Number),
      byMs: expect.any(Number),
    });
    expect((advice.departureMs - START) / HOUR_MS).toBeCloseTo(0.75, 1);
  });

  test('otherwise times each stage, and never leaves a stop before it is reached', () => {
    const first = plan(overnight(2), { departureMs: hours(2) }).advice;
    expect(adviceText(first, wording)).toMatch(/^A – B: Leave 1\sh\s15\smin earlier/);

    const { advice } = plan(overnight(2));
    expect(adviceText(advice, wording)).toMatch(/^B – C: Leave 7\sh\s1[56]\smin later/);
    const stopHours = (advice.departureMs - advice.stage.stoppedMs) / HOUR_MS;
    expect(states(plan(overnight(stopHours)))).toEqual(['open', 'open']);
  });

  test('checks a sill on the way out too, and times the stop by it', () => {
    const overSill = (stopHours) =>
      plan(route({}, { stopHours, gate: GATE }, {}), { departureMs: hours(-1) });
    const made = overSill(6);
    expect(made.rows[1]).toMatchObject({ gate: { state: 'open' }, exitGate: { state: 'closed' } });
    expect(adviceText(made.advice, wording)).toMatch(/^B – C: Leave 5\sh\s1[56]\smin/);
    const { tables } = planPrintout({ name: 'Out', plan: made }, null, START, wording);
    expect(tables.at(-1).rows.map(({ cells }) => /^(Gate )?\w+/.exec(cells[2])[0])).toEqual([
      'Departure',
      'Gate open',
      'Arrival',
      'Gate closed',
      'Departure',
      'Arrival',
    ]);
    expect(overSill(12)).toMatchObject({ advice: null });
  });

  test('is about the stop once the boat has left', () => {
    const { advice } = plan(route({}, { stopHours: 14 }, { gate: GATE }), { nowMs: hours(12) });
    expect(advice).toMatchObject({ kind: 'later', stage: { from: { name: 'B' } } });
    expect((advice.departureMs - START) / HOUR_MS).toBeCloseTo(22.25, 1);
  });
});

test('the printout has stops, speeds, notes, and the tide where the boat leaves and arrives', () => {
  const made = plan(route({ note: 'Call VTS' }, { stopHours: 2 }, { speedKn: 3 }));
  const { tables } = planPrintout({ name: 'Out', plan: made }, null, START, wording);
  const remarks = tables.flatMap(({ rows }) => rows.flatMap(({ remark }) => remark || []));
  const at = (count) => wording.format.time(hours(count));
  expect(remarks).toEqual([
    'Call VTS',
    expect.stringMatching(new RegExp(`^Stop for 2\\sh\\s00\\smin, leaving .*${at(3)}`)),
    expect.stringMatching(/^3\.0\skn on the leg/),
  ]);
  const tides = expect.stringMatching(new RegExp(`HW ${at(0)}.*\nLW ${at(6)}`));
  expect(
    tables.at(-1).rows.map(({ cells }) => [cells[1].split('\n')[0], cells[2], cells[3]]),
  ).toEqual([
    ['A', 'Departure', tides],
    ['B', expect.stringMatching(/^Arrival\nNo tide data/), '—'],
    ['B', expect.stringMatching(/^Departure\nNo tide data/), '—'],
    ['C', 'Arrival', tides],
  ]);
});

test('the printout leaves out the hours of a reversed gate', () => {
  const made = plan(route({}, { gate: { ...GATE, reversed: true }, stopHours: 2 }, {}));
  const { tables } = planPrintout({ name: 'Back', plan: made }, null, START, wording);
  const gates = tables.at(-1).rows.filter(({ strong }) => strong);
  expect(gates.map(({ cells }) => cells[2])).toEqual([wording.t('tides.gates.reversed')]);
});

test('the cockpit’s ETA at the destination counts the stops ahead, as the live plan does', () => {
  const waypoints = route({ stopHours: 5 }, { stopHours: 14 }, {}, { stopHours: 5 });
  const fix = { lat: 0, lon: 0, sogKn: 6, cogDeg: 90, t: START };
  const { toWaypoint, toDestination } = guide({ waypoints, toIndex: 1, stage: 'steering' }, fix);
  expect(toWaypoint.ttgMs / HOUR_MS).toBeCloseTo(1);
  expect((toDestination.eta - START) / HOUR_MS).toBeCloseTo(17);
  expect(etas(plan(waypoints.slice(1), { boat: fix, measuredKn: 6 }))).toEqual([1, 16, 17]);
});

test.each([
  ['14', 14],
  ['120', 120],
  ['1,5 h', 1.5],
  ['13:45', 13.75],
  ['2h30', 2.5],
  ['1.30', null],
  ['-2', null],
])('a stop typed as %s is %s hours', (typed, read) => expect(parseHours(typed)).toBe(read));

describe('editing', () => {
  const out = {
    name: 'Out',
    waypoints: route({}, { speedKn: 3, gate: GATE }, { note: 'Fuel', stopHours: 9 }),
  };

  test('reversed, a speed stays with its leg and a gate asks for its hours', () => {
    const back = reversedWaypoints(out);
    expect(back.map(({ speedKn }) => speedKn)).toEqual([undefined, undefined, 3]);
    expect(back[1].gate).toEqual({ ...GATE, reversed: true });
    expect(reversedWaypoints({ waypoints: back })).toEqual(out.waypoints);
  });

  test('a split leg keeps its speed, and a note alone is a change', () => {
    const point = { id: 'new', name: null, lat: 0, lon: 0.05 };
    const split = applyEdit(openDraft(out), { type: 'insert', point, index: 1 });
    expect(split.current.points.map(({ speedKn }) => speedKn)).toEqual([
      undefined,
      3,
      3,
      undefined,
    ]);
    const to = { lat: 0, lon: 0, note: 'Ch 12' };
    expect(hasChanges(applyEdit(openDraft(out), { type: 'change', id: '0', to }))).toBe(true);
  });

  test('the link between joined routes has no speed of its own', () => {
    const on = {
      waypoints: [
        { lat: 1, lon: 1, speedKn: 9 },
        { lat: 2, lon: 1, speedKn: 4 },
      ],
    };
    const { waypoints } = combine([out, on].map((each) => ({ route: each, reversed: false })));
    expect(waypoints.slice(-2).map(({ speedKn }) => speedKn)).toEqual([undefined, 4]);
  });

  test('joined routes keep the stop and both notes where they meet', () => {
    const on = {
      waypoints: [
        { ...out.waypoints[2], note: 'Lock', stopHours: undefined },
        { lat: 1, lon: 1 },
      ],
    };
    const { waypoints } = combine([out, on].map((each) => ({ route: each, reversed: false })));
    expect(waypoints[2]).toMatchObject({ stopHours: 9, note: 'Fuel\nLock' });
  });
});
