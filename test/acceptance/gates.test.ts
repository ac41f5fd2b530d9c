import { parseGateHours } from '../../src/i18n/parse/hours';
import { createWording } from '../../src/i18n/wording';
import { HOUR_MS, isoTime } from '../../src/lib/measures';
import { planGate } from '../../src/lib/plan/gate';
import { DEFAULT_SETTINGS } from '../../src/lib/settings';
import { gateStateAt, gateWindows } from '../../src/lib/tide/gates';
import { gateText } from '../../src/presenters/gateText';
import { ruleText } from '../../src/presenters/tideText';
import { settle } from '../fakes/app';
import { START } from '../fakes/device';
import { launchOnline, predict } from '../fakes/tides';

const RACE = { lat: 49.7, lon: -2.05 };
const GATE = { stationId: 'dover', reference: 'HW', hoursBefore: -4, hoursAfter: 6 };
const hours = (count) => START + count * HOUR_MS;
const wording = createWording({
  language: 'en',
  preferred: ['en-GB'],
  units: DEFAULT_SETTINGS.units,
});

/** High water at 12, 24, 36 and 48 hours. The data runs from 1 to 49. */
const DOVER = predict({ lat: 51.1, lon: 1.3, station: 'dover', from: isoTime(hours(1)), days: 2 });
const statesAt = (gate, tide, moments) => moments.map((at) => gateStateAt(gate, tide, hours(at)));
const planned = (gate, tide, at) => planGate({ ...RACE, gate }, hours(at), [{ tide, squares: [] }]);

test('a gate can open after its tide, and is unknown while an unstored tide could hold it open', () => {
  expect(statesAt(GATE, DOVER, [5, 7.5, 12, 15.9, 16, 18, 18.1, 49])).toEqual([
    null,
    'closed',
    'closed',
    'closed',
    'open',
    'open',
    'closed',
    'closed',
  ]);
});

test('a gate can close before its tide', () => {
  const gate = { ...GATE, hoursBefore: 5, hoursAfter: -2 };
  expect(statesAt(gate, DOVER, [1, 7, 10, 10.1, 43.5, 47])).toEqual([
    'closed',
    'open',
    'open',
    'closed',
    'open',
    null,
  ]);
});

test('an uncertain window shows, and only the time around it is neither open nor closed', () => {
  const events = DOVER.events.map((event) => ({
    ...event,
    doubtMin: event.t === isoTime(hours(24)) ? 90 : 0,
  }));
  const tide = { ...DOVER, events, unsteady: { kinds: ['HW'], steadyStationId: null } };
  expect(statesAt(GATE, tide, [17, 26.4, 26.6, 29, 31.4, 31.6, 41])).toEqual([
    'open',
    'closed',
    null,
    null,
    null,
    'closed',
    'open',
  ]);
  expect(planned(GATE, tide, 31)).toMatchObject({
    state: 'uncertain',
    window: { fromMs: hours(28), toMs: hours(30) },
  });
  expect(gateText(planned(GATE, tide, 25), wording)).toMatch(/^Gate closed until about/);
});

test('a reversed gate is neither open nor closed', () => {
  const gate = { ...GATE, reversed: true };
  expect([gateWindows(gate, DOVER), statesAt(gate, DOVER, [12, 17])]).toEqual([[], [null, null]]);
  expect(gateText(planned(gate, DOVER, 17), wording)).toMatch(/hours for this direction/);
});

test('a jumping tide stored by version 1.0 times no gate, and is fetched again whole', async () => {
  const app = await launchOnline();
  const target = { ...RACE, stationId: 'dover' };
  const stored = () => app.tides.state.getState().stored[0].tide;
  app.device.backend.tides.mockImplementationOnce(async (query) => ({
    ok: true,
    value: { ...predict(query), unsteady: { kinds: ['HW'], steadyStationId: null } },
  }));
  app.tides.want({ ...target, untilMs: hours(200) });
  await settle();
  expect(statesAt(GATE, stored(), [12, 17, 190])).toEqual([null, null, null]);

  app.tides.retry(target);
  await settle();
  expect(statesAt(GATE, stored(), [12, 17, 190])).toEqual(['closed', 'open', 'closed']);
});

test('a time on another day than the arrival has its date', () => {
  const gate = { ...GATE, hoursBefore: 12, hoursAfter: 12 };
  expect(gateText(planned(gate, DOVER, 30), wording)).toMatch(
    /^Gate open \d\d:\d\d \(\d+\s\w+\)–\d\d:\d\d \(\d+\s\w+\)$/,
  );
});

test.each([
  [-4, 6, 'HW +4 to HW +6'],
  [1, 4.5, 'HW −1 to HW +4:30'],
  [2, 0, 'HW −2 to HW'],
])('%d hours before and %d after read "%s"', (hoursBefore, hoursAfter, text) => {
  expect(ruleText({ ...GATE, hoursBefore, hoursAfter }, wording).replace(/\s/g, ' ')).toBe(text);
});

test.each([
  ['HW +4', 4],
  ['hw−1', -1],
  ['PM - 2h30', -2.5],
  ['+4:30', 4.5],
  ['-0130', -1.5],
  ['4,5', 4.5],
  ['4.25', 4.25],
  ['4½ h', 4.5],
  ['12', 12],
  ['HW', 0],
  ['-0', 0],
  ['4.30', null],
  ['4:75', null],
  ['LW +1', null],
  ['30 min', null],
  ['HW +4 to HW +6', null],
  ['-', null],
  ['', null],
])('"%s" is read as %s hours after high water', (typed, read) => {
  expect(parseGateHours(typed, ['HW', 'PM'])).toBe(read);
});
