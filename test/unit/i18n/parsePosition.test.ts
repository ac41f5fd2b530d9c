import * as fc from 'fast-check';

import { latLonSchema } from '../../../contract/records';
import { parsePosition } from '../../../src/i18n/parse/position';
import { everyWording, SEEDED } from './support';

const near = (lat, lon) => ({ lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) });

test.each([
  '50.76, -1.385',
  '50.76,-1.385',
  '50,76 −1,385',
  '50,76, -1,385',
  '(+50.76; -1.385)',
  '50.76° N, 1.385° W',
  '50.76n1.385w',
  'Lat: 50.76 Lon: -1.385',
  '50° 45.6′ N, 001° 23.1′ W',
  "50°45,6'N 1°23,1'W",
  '50º45.6’N 1˚23.1´W',
  "50*45.6'n/1*23.1'w",
  "50o45.6'N 1o23.1'W",
  'N50 45.6 W001 23.1',
  'N 50 45.6 1 23.1 W',
  '50 45.6 N W 1 23.1',
  '50 45.6 -1 23.1',
  '50-45.6N 001-23.1W',
  "50°45.6'N - 001°23.1'W",
  "50°45'.6N 1°23'.1W",
  "50°45',60 N 001°23',10 W",
  "50°45'·60N 01°23'·10W",
  '1 23.1 W 50 45.6 N',
  '50°45\'36"N 1°23\'06"W',
  "50°45'36''N 1°23'6''W",
  '50°45′36.0″N\n1°23′06.0”W',
  '50d45m36sN 1d23m6sW',
  '50 45 36 nord 1 23 6 ouest',
  "N 50°45.600' W001°23.100'",
  "50°45'600 N 001°23'100 W",
  "N 50°45'600 W 001°23'100",
  "50º 45'6' N 1º 23'1' W",
  "φ = 50°45,6'N λ = 001°23,1'W",
  "l = 50º 45,6' N, L = 001º 23,1' W",
  "L : 50°45,6' N G : 001°23,1' W",
  'Breitengrad: 50,76 Längengrad: -1,385',
  '50 Grad 45,6 Minuten Nord, 1 Grad 23,1 Minuten West',
  '50 grados 45 minutos 36 segundos norte 1 grado 23 minutos 6 segundos oeste',
  '50 graus 45,6 min N 1 grau 23,1 min W',
  '50 degrés 45,6 minutes nord 1 degré 23,1 minutes ouest',
  '5045.6N 00123.1W',
  '5045.600,N,00123.100,W',
  'N5045,6 W00123,1',
  '5045.6n0123.1w',
  '504536N 0012306W',
  '50°45.6′N 001°23.1′W (WGS84)',
  '50.76, -1.385 WGS 84',
  'WGS-84: 5045.6N 00123.1W',
  'geo:50.76,-1.385',
  'GEO:50.76,-1.385,12;u=35?z=14',
  'geo:0,0?q=50.76,-1.385(Hamstead)',
  'https://www.google.com/maps/@50.76,-1.385,15z?entry=ttu',
  'google.de/maps/@50.76,-1.385,1200m/data=!3m1!1e3',
  'Pin https://maps.google.com/?ll=50.7,-1.3&q=50.76,-1.385',
  'https://www.google.com/maps/search/?api=1&query=50.76%2C-1.385',
  'https://www.google.com/maps/search/50.76,+-1.385?entry=tts',
  "https://www.google.com/maps/place/50%C2%B045'36.0%22N+1%C2%B023'06.0%22W/@50.7,-1.3,12z",
  'https://www.google.co.uk/maps/place/Hamstead+Ledge/@50.71,-1.45,12z/data=!4m14!1m7!3m6!1s0x48:0x1!2sCowes!8m2!3d50.7!4d-1.3!3m5!1s0x48:0x2!8m2!3d50.76!4d-1.385!16s%2Fg%2',
])('%s is off Hamstead', (text) => {
  expect(parsePosition(text)).toEqual({ ok: true, value: near(50.76, -1.385) });
});

test.each([
  ['54.5 10.25', 54.5, 10.25],
  ['54,5,10,25', 54.5, 10.25],
  ['54 10', 54, 10],
  ['54 30 Nord 10 15 Ost', 54.5, 10.25],
  ['25 30 s 32 45 L', -25.5, 32.75],
  ["-0°30' -0°15'", -0.5, -0.25],
  ['3351S 15112E', -33.85, 151.2],
  ['90 S 180 W', -90, -180],
  ["48°30'030 N 2°00'006 W", 48.5005, -2.0001],
])('%s is %d, %d', (text, lat, lon) => {
  expect(parsePosition(text)).toEqual({ ok: true, value: near(lat, lon) });
});

test.each(["50°45,6'N 1°23,1'O", 'n 50.76 o 1.385', '1.385o 50.76n'])(
  '%s asks east or west',
  (text) => {
    expect(parsePosition(text)).toEqual({
      ok: false,
      problem: 'eastOrWest',
      ask: { east: near(50.76, 1.385), west: near(50.76, -1.385) },
    });
  },
);

test.each([
  ['', 'required'],
  ['Cowes', 'notAPosition'],
  ['50,1,5', 'notAPosition'],
  ['54.5 - 10.2', 'notAPosition'],
  ['5045.6N 123.1W', 'notAPosition'],
  ['50456N 001231W', 'notAPosition'],
  ['5045.6 -00123.1', 'notAPosition'],
  ['5065.6N 00123.1W', 'minutesRange'],
  ['50°45.6′N 001°23.1′W (ED50)', 'otherDatum'],
  ['https://maps.app.goo.gl/Ab12Cd34', 'shortLink'],
  ['Cowes goo.gl/maps/Ab12', 'shortLink'],
  ['geo:0,0?q=Cowes', 'linkWithoutPosition'],
  ['https://www.google.com/maps?q=Cowes', 'linkWithoutPosition'],
  ['https://www.google.com/maps/dir/Cowes/Yarmouth/@50.73,-1.4,12z', 'linkWithoutPosition'],
  ['geo:95,0', 'latitudeRange'],
  ['50.5 30 N 1 W', 'notAPosition'],
  ['50 45 36 1 N 1 W', 'notAPosition'],
  ['Lon -1.385 Lat 50.76', 'notAPosition'],
  ['50.76', 'halfAPosition'],
  ['50° 45.6', 'halfAPosition'],
  ['50 45.6 N', 'halfAPosition'],
  ["50°45.6' 1°23.1'", 'hemispheres'],
  ['50 45.6 N 1 23.1', 'hemispheres'],
  ['50 N 1 S', 'hemispheres'],
  ['50.76 N -1.385 W', 'signAndLetter'],
  ["36º 07'5 N 005º 21'3 W", 'secondsOrDecimals'],
  ['47°30’25 N, 2°55’80 W', 'secondsOrDecimals'],
  ['L = -1,385 l = 50,76', 'notAPosition'],
  ['50 60 N 1 0 W', 'minutesRange'],
  ['90 0.1 N 1 0 W', 'latitudeRange'],
  ['50.76 -181', 'longitudeRange'],
])('"%s" is refused with %s', (text, problem) => {
  expect(parsePosition(text)).toEqual({ ok: false, problem });
});

test('a formatted position reads back the same in every language, and never has 60 minutes', () => {
  // Half of them lie a hair from a whole degree, where rounding carries.
  const degrees = (most) =>
    fc.oneof(
      fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((micro) => micro / 1e6),
      fc.integer({ min: -most, max: most }).map((whole) => whole * (1 - 1e-9)),
    );
  const positions = fc.record({ lat: degrees(90), lon: degrees(180) });
  fc.assert(
    fc.property(
      fc.constantFrom(...everyWording()),
      positions,
      fc.constantFrom(1, 2, 3),
      ({ format, parse }, position, decimals) => {
        const text = format.position(position, decimals);
        expect(text).not.toMatch(/60[.,]0+′/);
        const { value } = parse.position(text);
        const halfStepDeg = 0.5001 / 60 / 10 ** decimals;
        expect(Math.abs(value.lat - position.lat)).toBeLessThan(halfStepDeg);
        expect(Math.abs(value.lon - position.lon)).toBeLessThan(halfStepDeg);
      },
    ),
    SEEDED,
  );
});

test('any text gives a position on the globe or a problem', () => {
  const pieces = fc.constantFrom(
    '5',
    '50',
    '179',
    '.5',
    ',',
    ' ',
    ' ',
    '-',
    '°',
    "'",
    'N',
    's',
    'W',
    'o',
  );
  fc.assert(
    fc.property(fc.string({ unit: pieces }), (text) => {
      const { ok, value, problem } = parsePosition(text);
      expect(ok ? latLonSchema.safeParse(value).success : Boolean(problem)).toBe(true);
    }),
    SEEDED,
  );
});
