import { latLonSchema, nameSchema } from '../../contract/records';
import { matches } from '../../contract/search';
import { distanceNm } from '../../src/lib/geo/sphere';
import { createHarbours } from '../../src/services/library/harbours';

const harbours = createHarbours();
const SOLENT = { lat: 50.76, lon: -1.38 };
const ALL = harbours.search('', SOLENT, Infinity);

test.each([
  ['southampton', 'Southampton', 'port', 'GB'],
  ['LYMINGTON ', 'Lymington', 'town', 'GB'],
  ['malaga', 'Málaga', 'port', 'ES'],
  ['camaret sur mer', 'Camaret-sur-Mer', 'town', 'FR'],
  ['marstal', 'Marstal', 'town', 'DK'],
  ['Yarmouth', 'Yarmouth', 'town', 'GB'],
  ['Cherbourg', 'Cherbourg', 'town', 'FR'],
  ['St Peter Port', 'Saint Peter Port', 'town', 'GG'],
  ['St. Peter Port', 'Saint Peter Port', 'town', 'GG'],
  ['Saint Peter Port', 'Saint Peter Port', 'town', 'GG'],
  ['st-malo', 'Saint-Malo', 'town', 'FR'],
  ['Saint Ives', 'St Ives', 'town', 'GB'],
  ['St. Peter-Ording', 'Sankt Peter-Ording', 'town', 'DE'],
  ['Ste Maxime', 'Sainte-Maxime', 'town', 'FR'],
  ['laboe', 'Laboe', 'town', 'DE'],
])('"%s" finds %s, a %s', (query, name, type, country) => {
  const [found] = harbours.search(query, SOLENT, 5);
  expect(found).toMatchObject({ name, type, country });
  expect(harbours.get(found.id)).toEqual(found);
});

test.each([
  ['', SOLENT],
  ['port s', SOLENT],
  ['a', { lat: -17, lon: 179.9 }],
])('"%s" gives the nearest matches in order, across 180° too', (query, boat) => {
  const nearestNm = ALL.filter(({ name }) => matches(name, query))
    .map((harbour) => distanceNm(boat, harbour))
    .sort((a, b) => a - b);
  const foundNm = harbours.search(query, boat, 20).map((harbour) => distanceNm(boat, harbour));
  expect(foundNm.slice(0, 20)).toEqual(nearestNm.slice(0, 20));
});

test('a far place is found by its whole name, however many nearer names hold it', () => {
  expect(harbours.search('bar', SOLENT, 3).map(({ name }) => name)).toContain('Bar');
});

test('with no position the closest name leads, and an empty query finds nothing', () => {
  expect(harbours.search('kiel', null, 5)[0].name).toBe('Kiel');
  expect(harbours.search(' ', null, 5)).toEqual([]);
});

test('inland towns and unknown ids are not there', () => {
  expect(harbours.search('Salzburg', SOLENT, 5)).toEqual([]);
  expect(['-1', 'x', '9999999'].map(harbours.get)).toEqual([undefined, undefined, undefined]);
});

test('every place can be steered to', () => {
  const schema = latLonSchema.extend({ name: nameSchema });
  expect(ALL.length).toBeGreaterThan(15_000);
  expect(ALL.filter((harbour) => !schema.safeParse(harbour).success)).toEqual([]);
});
