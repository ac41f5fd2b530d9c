import * as fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '../../../src/lib/measures';
import { setZone } from '../../fakes/zone';
import { METRIC_AND_US, SEEDED, visible, wordingFor } from './support';

const { format } = wordingFor('en-GB');
const FIRST_OF_JUNE = Date.UTC(2025, 5, 1, 12, 7);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-GB', '6.4_kn 2.49_NM 3.1_L/h 72% 080°T 1_Jun_2025 12_s ago'],
  ['en-US', '6.4_kn 2.49_NM 3.1_L/h 72% 080°T Jun_1,_2025 12_s ago'],
  ['de-AT', '6,4_kn 2,49_sm 3,1_L/h 72_% 080°rw 1._Juni_2025 vor 12_s'],
  ['de-CH', '6.4_kn 2.49_sm 3.1_L/h 72_% 080°rw 1._Juni_2025 vor 12_s'],
  ['es-ES', '6,4_kn 2,49_MN 3,1_L/h 72_% 080°v 1_jun_2025 hace 12_s'],
  ['es-MX', '6.4_kn 2.49_MN 3.1_L/h 72_% 080°v 1_jun_2025 hace 12_s'],
  ['pt-PT', '6,4_nós 2,49_MN 3,1_L/h 72% 080°v 1_jun._2025 há 12_s'],
  ['pt-BR', '6,4_nós 2,49_MN 3,1_L/h 72% 080°v 1_de_jun._de_2025 há 12_s'],
  ['fr-FR', '6,4_nd 2,49_MN 3,1_L/h 72_% 080°v 1er_juin_2025 il y a 12_s'],
])('%s writes figures its own way', (tag, expected) => {
  setZone(0);
  const { format } = wordingFor(tag);
  const quantities = [
    format.speed(6.4),
    format.distance(2.49),
    format.fuelRate(3.1),
    format.percent(72),
    format.bearing(80),
  ];
  const texts = [
    ...quantities.map(({ text }) => text),
    format.date(FIRST_OF_JUNE),
    format.age(12_000),
  ];
  expect(visible(texts.join(' '))).toBe(expected);
});

test('other units are converted from the stored ones, and back', () => {
  const { format } = wordingFor('en-US', METRIC_AND_US);
  const quantities = [
    format.speed(10),
    format.distance(1),
    format.volume(100),
    format.fuelRate(10),
    format.length(10),
  ];
  expect(visible(quantities.map(({ text }) => text).join(' '))).toBe(
    '18.5_km/h 1.85_km 26_gal 2.6_gal/h 33_ft',
  );
  expect(format.toStored(1, 'volume')).toBeCloseTo(3.785, 3);
  expect(format.toShown(1, 'distance')).toBe(1.852);
});

test('a screen reader gets the unit in full', () => {
  expect(format.bearing(80)).toEqual({
    value: '080°',
    unit: 'T',
    text: '080°T',
    spoken: '80 degrees true',
  });
  expect(wordingFor('fr').format.distance(2.49).spoken).toBe('2,49 milles marins');
  expect(wordingFor('de').format.duration(65 * MINUTE_MS).spoken).toBe('1 Stunde 5 Minuten');
});

test('distances lose decimals as they grow, and a near miss keeps its own', () => {
  const values = [2.494, 9.996, 14.33, 99.96, 1780, -0.001].map((nm) => format.distance(nm).value);
  expect(values).toEqual(['2.49', '10.0', '14.3', '100', '1780', '0.00']);
  expect([0.04, 0.21].map((nm) => format.distance(nm, 1).value)).toEqual(['0.04', '0.2']);
  expect([0.0767, 0.3].map((nm) => visible(format.shortDistance(nm).text))).toEqual([
    '142_m',
    '0.30_NM',
  ]);
});

test.each([null, NaN, Infinity])('%s reads as a dash with no unit', (value) => {
  const quantities =
    'speed distance shortDistance length volume fuelRate minutes percent bearing angle duration';
  for (const name of quantities.split(' ')) {
    expect(format[name](value)).toMatchObject({ value: '—', unit: '', text: '—' });
  }
  for (const name of ['time', 'date', 'age', 'number']) expect(format[name](value)).toBe('—');
});

test('a bearing has three digits and is never 360°', () => {
  expect([359.5, -0.2, 720, -10].map((deg) => format.bearing(deg).value)).toEqual([
    '000°',
    '000°',
    '000°',
    '350°',
  ]);
  fc.assert(
    fc.property(fc.integer({ min: -7200, max: 7200 }), (tenths) => {
      expect(format.bearing(tenths / 10).value).toMatch(/^([0-2]\d|3[0-5])\d°$/);
    }),
    SEEDED,
  );
});

test('a correction is neither padded nor signed', () => {
  expect(format.angle(-9.6).text).toBe('10°');
});

test.each([
  [{ lat: 50.7595, lon: -1.385 }, '50°_45.57′_N, 001°_23.10′_W'],
  [{ lat: -9.99999, lon: 179.99999 }, '10°_00.00′_S, 180°_00.00′_E'],
  [{ lat: -1e-9, lon: -1e-9 }, '00°_00.00′_N, 000°_00.00′_E'],
])('%j is written %s', (position, expected) => {
  expect(visible(format.position(position))).toBe(expected);
});

test.each([
  [-5000, '0_s'],
  [59_600, '1_min'],
  [59.6 * MINUTE_MS, '1_h_00_min'],
  [125 * MINUTE_MS, '2_h_05_min'],
  [47.999 * HOUR_MS, '2_d_0_h'],
  [77 * HOUR_MS, '3_d_5_h'],
])('%d ms last %s', (durationMs, expected) => {
  expect(visible(format.duration(durationMs).text)).toBe(expected);
});

test.each([
  [0, '1_Jun_2025 12:07 UTC'],
  [120, '1_Jun_2025 14:07 UTC+2'],
  [-210, '1_Jun_2025 08:37 UTC−3:30'],
  [720, '2_Jun_2025 00:07 UTC+12'],
])('times follow the device into a zone %d minutes from UTC', (offsetMin, expected) => {
  setZone(offsetMin);
  const texts = [format.date, format.time, format.utcOffset].map((write) => write(FIRST_OF_JUNE));
  expect(visible(texts.join(' '))).toBe(expected);
});

test('an MMSI is grouped in threes', () => {
  expect(visible(format.mmsi('002351742'))).toBe('002_351_742');
});
