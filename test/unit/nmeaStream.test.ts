import * as fc from 'fast-check';

import { aivdm, gga, rmc, sentence } from '../../dev/simulator/sentences';
import { createReader } from '../../src/lib/nmea/reader';
import { messagesFrom } from './nmeaReading';

const SEEDED = { seed: 10110, numRuns: 500 };
const SHIP = aivdm({ type: 1, mmsi: '235000001', lat: 50.7, lon: -1.4, sogKn: 12, cogDeg: 80 });
const TRAFFIC = [
  rmc({ lat: 50.75, lon: -1.5, sogKn: 6, cogDeg: 250 }),
  SHIP,
  aivdm({ type: 5, mmsi: '235000001', name: 'RED FALCON' }),
  gga({ lat: 50.75, lon: -1.5 }),
  aivdm({ type: 18, mmsi: '211000002', lat: 50.8, lon: -1.3 }),
  aivdm({ type: 14, mmsi: '972000003', text: 'MOB ACTIVE' }),
].join('');
const LINES = TRAFFIC.split(/(?<=\n)/);
const CLEAN = messagesFrom(TRAFFIC);

const noise = fc
  .uint8Array({ maxLength: 300, size: 'max' })
  .map((bytes) => String.fromCharCode(...bytes));
const forEachLine = (item) => fc.tuple(...LINES.map(() => item));

function expectNoFalseTarget(stream) {
  for (const message of messagesFrom(stream)) {
    if (message.kind === 'ais') expect(CLEAN).toContainEqual(message);
    else expect(message).toMatchObject({ lat: 50.75, lon: -1.5 });
  }
}

test('any chunking and any line ending, or none, give the same messages', () => {
  expect(CLEAN).toHaveLength(6);
  const cutsAt = fc.array(fc.nat(TRAFFIC.length), { maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(cutsAt, fc.constantFrom('\r\n', '\n', '\r', ''), (cuts, ending) => {
      const text = TRAFFIC.replaceAll('\r\n', ending);
      const starts = [0, ...cuts].sort((a, b) => a - b);
      expect(messagesFrom(...starts.map((at, i) => text.slice(at, starts[i + 1])))).toEqual(CLEAN);
    }),
    SEEDED,
  );
});

test('binary noise between sentences adds nothing and loses nothing', () => {
  fc.assert(
    fc.property(forEachLine(noise), (noises) => {
      expect(messagesFrom(...LINES.map((line, i) => noises[i] + line))).toEqual(CLEAN);
    }),
    SEEDED,
  );
});

test('cut lines make no false target', () => {
  const cut = fc.tuple(fc.nat(90), fc.constantFrom('', '\r\n'));
  fc.assert(
    fc.property(forEachLine(cut), (cuts) => {
      expectNoFalseTarget(LINES.map((line, i) => line.slice(0, cuts[i][0]) + cuts[i][1]).join(''));
    }),
    SEEDED,
  );
});

test('a changed, added or missing byte makes no false target', () => {
  const byte = fc.oneof(fc.nat(255).map(String.fromCharCode), fc.constant(''));
  fc.assert(
    fc.property(fc.nat(TRAFFIC.length), byte, fc.nat(1), (at, added, removed) => {
      expectNoFalseTarget(TRAFFIC.slice(0, at) + added + TRAFFIC.slice(at + removed));
    }),
    SEEDED,
  );
});

test('garbage in a field under a right checksum gives no impossible figure', () => {
  const garbage = fc.oneof(
    fc.string(),
    fc.double().map(String),
    fc.stringMatching(/^[1235>BCEH][0-W`-w]{27,70}$/, { size: 'max' }),
  );
  const limits = { lat: 90, lon: 180, cogDeg: 359.999, headingDeg: 359, sogKn: 1e9 };
  fc.assert(
    fc.property(fc.constantFrom(...LINES), fc.nat(9), garbage, (line, index, field) => {
      const fields = line.split('*')[0].split(',');
      fields[index] = field;
      for (const message of messagesFrom(sentence(fields.join(',')))) {
        for (const [key, most] of Object.entries(limits)) {
          expect(Math.abs(message[key] ?? 0)).toBeLessThanOrEqual(most);
        }
      }
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});

test('a sentence over 1,024 characters is dropped, and the next is read', () => {
  const ofLength = (length) => sentence(SHIP.split('*')[0].padEnd(length - 3, ','));
  expect(messagesFrom(ofLength(1024))).toHaveLength(1);
  expect(messagesFrom(...ofLength(1024))).toHaveLength(1);
  expect(messagesFrom(ofLength(1025))).toHaveLength(0);
  expect(messagesFrom(...ofLength(1025))).toHaveLength(0);
  expect(messagesFrom('x'.repeat(1e6), SHIP)).toHaveLength(1);
});

test('tells a sentence of any type from noise', () => {
  const read = createReader({ monotonic: () => 0, onMessage: () => {} });
  expect(read(sentence('$IIMWV,338,R,13.4,N,A'))).toBe(true);
  expect(read('HTTP/1.1 400 Bad Request\r\n$*00\r\n$IIMWV,338*00\r\n')).toBe(false);
});
