import * as fc from 'fast-check';

import { readGpx } from '../../src/lib/gpx/read';
import { GpxRefused } from '../../src/lib/gpx/refusal';
import { gpxFile, routeElement, trackElement } from '../../src/lib/gpx/write';

const STEP_BYTES = 64 * 1024;

/** The contents, or the refusal. */
function read(file, encoding?) {
  try {
    const steps = readGpx(Uint8Array.from(Buffer.from(file, encoding)));
    let step = steps.next();
    while (!step.done) step = steps.next();
    return step.value;
  } catch (error) {
    if (error instanceof GpxRefused) return error.refusal;
    throw error;
  }
}

const mark = (name) => `<wpt lat="1" lon="2"><name>${name}</name></wpt>`;
const declared = (encoding) => `<?xml version="1.0" encoding="${encoding}"?>`;

test.each([
  ['', 'utf8'],
  ['\ufeff', 'utf8'],
  [`\n\n${declared('UTF-8')}`, 'utf8'],
  [declared('ISO-8859-1'), 'latin1'],
  ['', 'latin1'],
  [declared('UTF-8'), 'latin1'],
  [declared('UTF-16'), 'utf8'],
  [declared('UTF-16'), 'utf16le'],
  [`\ufeff${declared('UTF-8')}`, 'utf16le'],
])('a file that starts %j, saved as %s and padded, keeps its letters', (start, encoding) => {
  expect(read(`${start}<gpx>${mark('Ærø')}</gpx>\r\n\0\0`, encoding).marks[0].name).toBe('Ærø');
});

test.each(['utf8', 'latin1'])('undeclared %s keeps a letter at the edge of a step', (encoding) => {
  const before = `<gpx>${mark('Î')}`.indexOf('Î');
  for (let offset = 65_533; offset <= 65_537; offset++) {
    const file = `<gpx>${' '.repeat(offset - before)}${mark('Île')}</gpx>`;
    expect(read(file, encoding).marks[0].name).toBe('Île');
  }
});

test.each([
  ['Windows-1252 has its own signs', 'L\x92\x8cuf', 'L’Œuf'],
  ['a letter that a plotter cut in half spoils no other', 'K\xc3\xb8ge \xc3', 'Køge \ufffd'],
])('%s', (_, bytes, name) => {
  expect(read(`<gpx>${mark(bytes)}</gpx>`, 'latin1').marks[0].name).toBe(name);
});

test('prefixes are passed over, and names elsewhere are not taken for the route’s', () => {
  const { routes } = read(`<p:gpx><p:name>File</p:name><p:rte>
    <p:extensions><x:name>Colour</x:name></p:extensions>
    <p:rtept lon="2" lat="1"><p:name>Start</p:name></p:rtept>
    <p:name> B<![CDATA[&]]>G\r\n  route </p:name></p:rte></p:gpx>`);
  expect(routes).toMatchObject([{ name: 'B&G route', points: [{ name: 'Start' }] }]);
});

test.each([
  [' +50.5 ', 50.5],
  ['50,5', 50.5],
  ['5.0E-4', 0.0005],
  ...['', ' ', '90.1', 'NaN', '0x10', '50°46', '1,234.5'].map((text) => [text, undefined]),
])('the latitude %j is %s', (text, lat) => {
  expect(read(`<gpx><wpt lat="${text}" lon="0"/></gpx>`).marks[0].position?.lat).toBe(lat);
});

test.each([
  ['2027-06-01T10:15:00', Date.UTC(2027, 5, 1, 10, 15)],
  ['2027-06-01 12:15:00.0000000+0200', Date.UTC(2027, 5, 1, 10, 15)],
  ['0001-01-01T00:00:00Z', null],
  ['2027-13-01T00:00:00Z', null],
  ['01/06/2027', null],
])('the time %j is %s', (text, utcMs) => {
  const file = `<gpx><trk><trkseg><trkpt lat="1" lon="2"><time>${text}</time></trkpt></trkseg></trk></gpx>`;
  expect(read(file).tracks[0].points[0][0]).toBe(utcMs);
});

test('a long name is shortened between characters', () => {
  expect(read(`<gpx>${mark(`${'a'.repeat(59)}𝄞`)}</gpx>`).marks[0].name).toBe('a'.repeat(59));
});

test.each([
  [' \n', { reason: 'empty' }],
  ['PK\x03\x04', { reason: 'notGpx' }],
  ['<kml></kml>', { reason: 'notGpx' }],
  ['<gpx>\n<rte>\n<rtept lat="5', { reason: 'cutOff', line: 3 }],
  ['<!DOCTYPE gpx [<!ENTITY a "b">]>\n<gpx>&a;</gpx>', { reason: 'invalidXml', line: 2 }],
])('%j is refused', (file, refusal) => expect(read(file)).toEqual(refusal));

test('nesting and points are limited', () => {
  const nested = (depth) => `<gpx>${'<a>'.repeat(depth - 1)}${'</a>'.repeat(depth - 1)}</gpx>`;
  expect(read(nested(64)).marks).toEqual([]);
  expect(read(nested(65))).toEqual({ reason: 'tooDeep', limit: 64 });
  expect(read(`<gpx><trk>${'<trkpt/>'.repeat(500_001)}</trk></gpx>`).reason).toBe('tooManyPoints');
  expect(read(`<gpx>${'<trk/><rte/>'.repeat(250_001)}</gpx>`).reason).toBe('tooManyPoints');
});

test('a fault is named on its line, whatever stands around it and wherever a step ends', () => {
  const sound = fc.array(
    fc.constantFrom(
      '',
      mark('A &amp; B;'),
      mark('<![CDATA[B&G]]>'),
      '<!-- R&D -->',
      mark('Ærø ⛵'),
    ),
  );
  const fault = fc.constantFrom(
    [mark('B&G'), 'bareAmpersand'],
    ['<link href="?a=1&b=2"/>', 'bareAmpersand'],
    [mark('1 < 2'), 'invalidXml'],
    [mark('\0'), 'invalidXml'],
    ['<wpt lat=1/>', 'invalidXml'],
    ['<rte></trk>', 'invalidXml'],
  );
  const lineEnd = fc.constantFrom('\n', '\r\n', '\r');
  fc.assert(
    fc.property(
      sound,
      fault,
      sound,
      lineEnd,
      fc.nat(300),
      (before, [text, reason], after, end, short) => {
        const lines = ['<gpx>'.padEnd(STEP_BYTES - short), ...before, text, ...after, '</gpx>'];
        expect(read(lines.join(end))).toEqual({ reason, line: before.length + 2 });
      },
    ),
    { seed: 6 },
  );
});

test('a step may end inside a letter, a reference or a tag', () => {
  const element = mark('Æ⛵𝄞&amp;');
  for (let short = 0; short <= Buffer.byteLength(element); short++) {
    expect(read(`${'<gpx>'.padEnd(STEP_BYTES - short)}${element}</gpx>`).marks[0].name).toBe(
      'Æ⛵𝄞&',
    );
  }
});

test('any route and track read back as they were written', () => {
  const degrees = (most) =>
    fc.integer({ min: -most * 1e6, max: most * 1e6 - 1 }).map((n) => n / 1e6);
  const name = fc
    .string({ unit: fc.constantFrom(...'a &<>"\']é⛵𝄞;#') })
    .map((text) => text.trim());
  const t = fc.option(fc.integer({ min: 1, max: Date.UTC(2099, 0) }));
  const tenths = fc.option(fc.nat(3599).map((n) => n / 10));
  const places = fc.array(
    fc.record({ name, lat: degrees(90), lon: degrees(180), t, kn: tenths, deg: tenths }),
  );
  fc.assert(
    fc.property(name, places, (title, waypoints) => {
      const points = waypoints.map((at, index) => [
        at.t,
        at.lat,
        at.lon,
        at.kn,
        at.deg,
        index >> 2,
      ]);
      const track = trackElement(title, true);
      track.add(points);
      expect(
        read(gpxFile([routeElement({ name: title, waypoints }, title), track.text()])),
      ).toMatchObject({
        routes: [
          {
            name: title,
            folder: title,
            points: waypoints.map(({ lat, lon, ...at }) => ({
              name: at.name,
              position: { lat, lon },
            })),
          },
        ],
        tracks: [{ name: title, points }],
      });
    }),
    { seed: 6 },
  );
});

test('a damaged file is read or refused, and one that is cut short is always refused', () => {
  const file = `<gpx>${mark('A')}<trk><trkseg><trkpt lat="1" lon="2"><time/></trkpt></trkseg></trk></gpx>`;
  fc.assert(
    fc.property(fc.nat(file.length - 1), fc.nat(20), fc.string(), (at, lost, noise) => {
      const result = read(file.slice(0, at) + noise + file.slice(at + lost));
      expect(result.reason ?? result.marks).toBeDefined();
      expect(read(file.slice(0, at))).toHaveProperty('reason');
    }),
    { seed: 6, numRuns: 500 },
  );
});
