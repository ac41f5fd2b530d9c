import * as fc from 'fast-check';
import { AisDecode } from 'ggencoder';

import { aisPayload } from '../../dev/simulator/aisPayload';
import { aivdm, aivdo, rmc, sentence } from '../../dev/simulator/sentences';
import { messagesFrom } from './nmeaReading';

const mmsi = '235001234';
const MOORED = '!AIVDM,1,1,,B,177KQJ5000G?tO`K>RA1wUbN0TKH,0*5C';
const carrying = (payload, fill = 0) => sentence(`!AIVDM,1,1,,A,${payload},${fill}`);

test('reads the textbook position report', () => {
  expect(messagesFrom(`${MOORED}\r\n`)).toEqual([
    {
      kind: 'ais',
      own: false,
      unmeasured: false,
      type: 1,
      mmsi: '477553000',
      lat: expect.closeTo(47.582833, 6),
      lon: expect.closeTo(-122.345833, 6),
      sogKn: 0,
      cogDeg: 51,
      headingDeg: 181,
      navStatus: 5,
      shipType: null,
      name: null,
      callSign: null,
      text: null,
    },
  ]);
});

test('reads back any position report, as an independent decoder does', () => {
  const reports = fc.record({
    type: fc.constantFrom(1, 18),
    mmsi: fc.nat(999_999_999).map((number) => String(number).padStart(9, '0')),
    lat: fc.integer({ min: -89_999, max: 89_999 }).map((n) => n / 1000),
    lon: fc.integer({ min: -179_999, max: 179_999 }).map((n) => n / 1000),
    sogKn: fc.nat(1022).map((n) => n / 10),
    cogDeg: fc.nat(3599).map((n) => n / 10),
    headingDeg: fc.nat(359),
  });
  fc.assert(
    fc.property(reports, (report) => {
      const [message] = messagesFrom(aivdm(report));
      const { lat, lon, sog, cog } = new AisDecode(aivdm(report), {});
      expect(message).toMatchObject({ ...report });
      expect(message).toMatchObject({ lat, lon, sogKn: sog, cogDeg: cog });
    }),
    { seed: 1371 },
  );
});

test.each([
  { type: 5, name: 'RED FALCON', callSign: 'MSCW2', shipType: 60 },
  { type: 14, text: 'SART ACTIVE' },
  { type: 21, name: 'NEEDLES FAIRWAY', lat: 50.64, lon: -1.65 },
  { type: 24, part: 'A', name: "PETREL'S WAKE" },
  { type: 24, part: 'B', callSign: 'DK1234', shipType: 36 },
])('reads type $type $part', ({ part, ...fields }) => {
  expect(messagesFrom(aivdm({ mmsi, part, ...fields }))).toMatchObject([{ mmsi, ...fields }]);
});

test('reads an extended class B report', () => {
  // Up to the timestamp it is a type 18. The characters after that spell TERN, a sailing vessel.
  const report = { mmsi, lat: 50.7, lon: -1.4, sogKn: 5.5, cogDeg: 270 };
  const start = aisPayload({ type: 18, ...report }).payload.slice(1, 24);
  expect(messagesFrom(carrying(`C${start}\`:TL${'0'.repeat(16)}B0000000`))).toMatchObject([
    { type: 19, ...report, name: 'TERN', shipType: 36 },
  ]);
});

test("joins an aid's long name with its extension", () => {
  const { payload } = aisPayload({
    type: 21,
    mmsi,
    name: 'SOUTH WEST SHINGLES ',
    lat: 50,
    lon: -1,
  });
  // Two bits into the last character begin "A" and "B".
  expect(messagesFrom(carrying(`${payload}@P`, 4))).toMatchObject([
    { name: 'SOUTH WEST SHINGLES AB' },
  ]);
});

test('gives null for each "not available" code', () => {
  expect(messagesFrom(aivdm({ type: 1, mmsi }), aivdm({ type: 5, mmsi, name: '' }))).toMatchObject([
    { lat: null, lon: null, sogKn: null, cogDeg: null, headingDeg: null },
    { name: null, callSign: null, shipType: null },
  ]);
  expect(messagesFrom(aivdm({ type: 1, mmsi, lat: 50 }))).toMatchObject([{ lat: null, lon: null }]);
});

test("marks the boat's own transponder", () => {
  expect(messagesFrom(aivdo({ type: 18, mmsi }))).toMatchObject([{ own: true, mmsi }]);
});

test.each([
  ['a tag block', `\\s:harbour,c:1748779200*00\\${MOORED}\n`],
  ['text after the checksum', `${MOORED},d-080,1748779200\n`],
  ['a checksum in lower case', `${MOORED.replace('*5C', '*5c')}\n`],
  ['the stump of a cut sentence before it', `$GPRMC,1200${MOORED}\n`],
  ['an extra field', sentence('!AIVDM,1,1,7,,177KQJ5000G?tO`K>RA1wUbN0TKH,0,0')],
  ['wrong fill bits', carrying('177KQJ5000G?tO`K>RA1wUbN0TKH', 4)],
  ['another talker', sentence('!BSVDM,1,1,,A,177KQJ5000G?tO`K>RA1wUbN0TKH,0')],
])('copes with %s', (_, line) => {
  expect(messagesFrom(line)).toEqual(messagesFrom(`${MOORED}\n`));
});

test.each([
  ['too short for its fields', '177KQJ5000G?tO`K>RA1'],
  ['with a character outside the alphabet', '177KQJ5000G?tOXK>RA1wUbN0TKH'],
  ['of a type that is not read', 'K77KQJ5000G?tO`K>RA1wUbN0TKH'],
  ['with a ten-digit MMSI', '1?wwwww000G?tO`K>RA1wUbN0TKH'],
  ['that is empty', ''],
])('drops a payload %s', (_, payload) => {
  expect(messagesFrom(carrying(payload))).toEqual([]);
});

describe('fragments', () => {
  const parts = (id, name) => aivdm({ type: 5, mmsi: id, name }).split(/(?<=\n)/);
  const [a1, a2] = parts('235000001', 'ALPHA');
  const [b1, b2] = parts('235000002', 'BRAVO');

  test('are joined across other sentences and other fragments', () => {
    expect(messagesFrom(a1, rmc({ lat: 50, lon: 0 }), b1, `${MOORED}\n`, a2, b2)).toMatchObject([
      { kind: 'fix' },
      { type: 1 },
      { name: 'ALPHA' },
      { name: 'BRAVO' },
    ]);
  });

  test('are joined in any order', () => {
    expect(messagesFrom(a2, b2, b1, 0.1, a1)).toMatchObject([{ name: 'BRAVO' }, { name: 'ALPHA' }]);
  });

  test('make no message when alone or long apart', () => {
    expect(messagesFrom(a1, b2)).toEqual([]);
    expect(messagesFrom(a2, 1, a1)).toEqual([]);
    expect(messagesFrom(a1, 60, a2)).toEqual([]);
  });

  test('are used once', () => {
    expect(messagesFrom(a1, a1, a2, a2)).toHaveLength(1);
  });
});
