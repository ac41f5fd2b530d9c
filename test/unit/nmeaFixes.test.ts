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
      receiverTime: Date.parse('1994-03-23T12:35:19Z'),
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
        { ...position, receiverTime: report.t },
        position,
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

describe('figures that a sentence has no field for', () => {
  const moving = rmc({ ...HERE, sogKn: 6, cogDeg: 90 });
  const accurate = gga({ ...HERE, hdop: 1.2 });
  const last = (...steps) => messagesFrom(...steps).at(-1);

  test('come from the sentences just before', () => {
    const all = { sogKn: 6, cogDeg: 90, accuracyM: 6 };
    expect(last(moving, accurate)).toMatchObject(all);
    expect(last(accurate, 1, moving)).toMatchObject(all);
    expect(last(moving, accurate, 2, GLL)).toMatchObject(all);
  });

  test('come from a VTG, in knots or km/h, unless it is void', () => {
    const after = (body) => last(sentence(body), GLL);
    expect(after('$IIVTG,224.4,T,221.0,M,5.8,N,,,D')).toMatchObject({ sogKn: 5.8, cogDeg: 224.4 });
    expect(after('$IIVTG,,T,221.0,M,,N,18.52,K')).toMatchObject({ sogKn: 10, cogDeg: null });
    expect(after('$GPVTG,0.0,T,,M,0.0,N,0.0,K,N')).toMatchObject({ sogKn: null, cogDeg: null });
  });

  test('expire, however many fixes have borrowed them', () => {
    expect(last(moving, accurate, 2, GLL, 2, GLL, 2, GLL)).toMatchObject({
      sogKn: null,
      cogDeg: null,
      accuracyM: null,
    });
  });

  test("do not fill an RMC's own empty course", () => {
    const stopped = rmc({ ...HERE, sogKn: 0.02, cogDeg: null });
    expect(last(moving, stopped)).toMatchObject({ sogKn: 0.02, cogDeg: null });
    expect(last(moving, stopped, accurate)).toMatchObject({ sogKn: 0.02, cogDeg: null });
  });

  test('do not include an HDOP of 0', () => {
    expect(last(gga({ ...HERE, hdop: 0 }), moving)).toMatchObject({ accuracyM: null });
  });
});
