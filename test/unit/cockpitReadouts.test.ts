import { nextCourseDeg } from '../../src/lib/route/guidance';
import {
  accuracyReadout,
  crossTrackReadout,
  depthReadout,
  etaReadout,
  passageProgress,
} from '../../src/presenters/readouts';
import { visible, wordingFor } from './i18n/support';

const english = wordingFor('en-GB');
const local = (day, hour, minute = 0) => new Date(2027, 2, day, hour, minute).getTime();

test.each([
  [{ source: 'device', accuracyM: 4.2 }, '±4_m'],
  [{ source: 'gateway', accuracyM: 6 }, '≈6_m'],
  [{ source: 'gateway', accuracyM: null }, '±?'],
])('the accuracy of %j reads %s', (fix, text) => {
  expect(visible(accuracyReadout(fix, english).text)).toBe(text);
});

test.each([
  ['late today', local(26, 0, 5), local(26, 23, 55), '23:55', ''],
  ['just past midnight', local(26, 23, 50), local(27, 0, 10), '00:10', '+1_d'],
  ['after the clocks change', local(27, 12), local(30, 9), '09:00', '+3_d'],
  ['that is unknown', local(26, 12), null, '—', ''],
])('an ETA %s counts calendar days', (_, now, eta, time, days) => {
  const { value, unit } = etaReadout(eta, now, english);
  expect([value, visible(unit)]).toEqual([time, days]);
});

test.each([
  [{ stage: 'steering', toIndex: 2 }, 'Leg 2 of 3'],
  [{ stage: 'steering', toIndex: 2, directFrom: { lat: 0, lon: 0 } }, 'Straight to the waypoint'],
  [{ stage: 'chosen', toIndex: 0 }, 'Straight to the waypoint'],
  [{ stage: 'joining', toIndex: 0 }, 'Waiting for a position'],
  [{ stage: 'arrived', toIndex: 3 }, 'Arrived'],
])('a passage at %j reads "%s"', (passage, text) => {
  expect(passageProgress({ waypoints: Array(4), ...passage }, english)).toBe(text);
});

test.each([
  [0.12, '0.12_NM', 'starboard'],
  [-0.12, '0.12_NM', 'port'],
  [-0.004, '0.00_NM', null],
  [0, '0.00_NM', null],
  [null, '—', null],
])('a cross-track error of %s reads %s, to %s', (crossTrackNm, text, side) => {
  const readout = crossTrackReadout(crossTrackNm, english);
  expect([visible(readout.text), readout.side]).toEqual([text, side]);
});

test.each([
  [2.84, 'keel', 'metres', '2.8_m below keel'],
  [2.84, 'surface', 'feet', '9.3_ft below surface'],
  [142.2, 'transducer', 'metres', '142_m below transducer'],
])('%d m below the %s, in %s, reads %s', (depthM, below, length, text) => {
  expect(visible(depthReadout({ depthM, below }, wordingFor('en-GB', { length })).text)).toBe(text);
});

test.each([
  ['steering', 0, 90],
  ['steering', 1, 180],
  ['steering', 3, null],
  ['joining', 0, null],
])('%s to waypoint %d, the next course is %s', (stage, toIndex, courseDeg) => {
  // East, a waypoint entered twice, then south.
  const waypoints = [
    [0, 0],
    [0, 1],
    [0, 1],
    [-1, 1],
  ].map(([lat, lon]) => ({ lat, lon }));
  expect(nextCourseDeg({ waypoints, stage, toIndex })).toEqual(
    courseDeg && expect.closeTo(courseDeg),
  );
});
