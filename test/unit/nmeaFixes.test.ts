import * as fc from 'fast-check';

import { gga, rmc, sentence } from '../../dev/simulator/sentences';
import { messagesFrom } from './nmeaReading';

const HERE = { lat: 50.75, lon: -1.5 };
const GLL = sentence('$IIGLL,5045.000,N,00130.000,W,120000,A,A');

test('reads the textbook RMC', () => {
  expect(
    messagesFrom('$GPRMC,123519,A,4807.038,N,01131.000,E,022.4,084.4,230394,003.1,W*6A\r\n'),
  ).toEqual([
    {
      kind: 'fix',
      lat: expect.closeTo(48.1173, 6),
      lon: expect.closeTo(11.516667, 6),
      sogKn: 22.4,
      cogDeg: 84.4,
      accuracyM: null,
      talker: 'GP',
      type: 'RMC',
      timeOfDayMs: Date.parse('1970-01-01T12:35:19Z'),
    },
  ]);
});

test('reads back any position and time', () => {
  const reports = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    t: fc.integer({ min: 4e8, max: 3e9 }).map((seconds) => seconds * 1000),
  });
  fc.assert(
    fc.property(reports, (report) => {
      const position = { lat: expect.closeTo(report.lat, 6), lon: expect.closeTo(report.lon, 6) };
      expect(messagesFrom(rmc(report), gga(report))).toMatchObject([
        { ...position, timeOfDayMs: report.t % 86_400_000 },
        { ...position, timeOfDayMs: report.t % 86_400_000 },
      ]);
    }),
    { seed: 183 },
  );
});

test.each([
  ['another talker', '$GNRMC,120000,A,5045.000,N,00130.000,W,,,010625,,,D,V'],
  ['a GLL from before it had a status', '$LCGLL,5045.00,N,00130.00,W'],
  ['degrees without leading zeros', '$GPGLL,5045.0,N,130.0,W,120000,A'],
])('accepts %s', (_, body) => {
  expect(messagesFrom(sentence(body))).toMatchObject([{ ...HERE, sogKn: null, cogDeg: null }]);
});

test.each([
  ['a void RMC', rmc({ lat: 0, lon: 0, valid: false })],
  ['a void GGA', gga({ ...HERE, valid: false })],
  ['a void GLL', sentence('$GPGLL,5045.000,N,00130.000,W,120000,V')],
  ['a void GLL with status and mode swapped', sentence('$GPGLL,5045.0,N,00130.0,W,120000,N,V')],
  ['demo mode', sentence('$GPGGA,120000,5045.000,N,00130.000,W,8,10,2.0,,M,,M,,')],
  ['dead reckoning', sentence('$GPGGA,120000,5045.000,N,00130.000,W,6,00,,,M,,M,,')],
  ...[...'EMS'].flatMap((mode) => [
    [`RMC mode ${mode}`, sentence(`$GPRMC,120000,A,5045.0,N,00130.0,W,5,90,010625,,,${mode}`)],
    [`GLL mode ${mode}`, sentence(`$GPGLL,5045.0,N,00130.0,W,120000,A,${mode}`)],
    [`VTG mode ${mode}`, sentence(`$GPVTG,90,T,,M,5.0,N,,K,${mode}`)],
  ]),
  ['a void VTG', sentence('$GPVTG,0.0,T,,M,0.0,N,0.0,K,N')],
  ['an empty VTG', sentence('$IIVTG,,T,,M,,N,,K')],
  ['an empty position', sentence('$GPRMC,120000,A,,,,,5.0,90.0,010625,,')],
  ['a missing hemisphere', sentence('$GPGLL,5045.000,,00130.000,W,120000,A')],
  ['75 minutes', sentence('$GPGLL,5075.000,N,00130.000,W,120000,A')],
  ['latitude 91', sentence('$GPGLL,9100.000,N,00130.000,W,120000,A')],
  ["a maker's sentence", sentence('$PGRMC,120000,A,5045.000,N,00130.000,W,5.0,90.0,010625,,')],
  ['a wrong checksum', GLL.replace('5045', '5046')],
  ['no checksum', GLL.replace(/\*../, '')],
])('makes no fix of %s', (_, line) => {
  expect(messagesFrom(line)).toEqual([]);
});

test.each([
  ['$IIVTG,224.4,T,221.0,M,5.8,N,,,D', { sogKn: 5.8, cogDeg: 224.4 }],
  ['$IIVTG,,T,221.0,M,,N,18.52,K', { sogKn: 10, cogDeg: null }],
  ['$GPGGA,120000,5045.0,N,00130.0,W,1,09,1.2,,M,,M,,', { accuracyM: 6 }],
  ['$GPGGA,120000,5045.0,N,00130.0,W,1,09,0.0,,M,,M,,', { accuracyM: null }],
  ['$SDDPT,4.5,0.5,', { depthM: 5, below: 'surface' }],
  ['$SDDPT,4.5,-1.5,100', { depthM: 3, below: 'keel' }],
  ['$SDDPT,1.0,-1.5,', { depthM: -0.5, below: 'keel' }],
  ['$IIDPT,004.5,,', { depthM: 4.5, below: 'transducer' }],
  ['$IIDBT,034.44,f,010.50,M,005.67,F', { depthM: 10.5, below: 'transducer' }],
  ['$SDDBT,10.0,f,,M,,F', { depthM: 3.048 }],
  ['$SDDBT,,f,,M,5,F', { depthM: expect.closeTo(9.144) }],
])('%s says %j', (body, figures) => {
  expect(messagesFrom(sentence(body))).toMatchObject([figures]);
});

test.each(['$SDDPT,,0.5,', '$SDDPT,0.0,0.5,', '$SDDBT,,f,,M,,F'])('%s is no depth', (body) => {
  expect(messagesFrom(sentence(body))).toEqual([]);
});
