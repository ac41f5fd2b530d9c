import { createWording } from '../../../src/i18n/wording';
import { DEFAULT_SETTINGS } from '../../../src/lib/settings';
import { visible, wordingFor } from './support';

const choose = (language, preferred) =>
  createWording({ language, preferred, units: DEFAULT_SETTINGS.units });

test.each([
  [null, ['de-AT'], 'de', '6,4'],
  [null, ['de_CH'], 'de', '6.4'],
  [null, ['pt-BR'], 'pt', '6,4'],
  [null, ['es-419'], 'es', '6.4'],
  [null, ['nl-NL', 'fr', 'en'], 'fr', '6,4'],
  [null, ['ja-JP', 'frr', 'C'], 'en', '6.4'],
  [null, [], 'en', '6.4'],
  [null, ['en-Latn-US-u-nu-arab'], 'en', '6.4'],
  [null, ['en-US@posix'], 'en', '6.4'],
  ['de', ['en-US'], 'de', '6,4'],
  ['es', ['en-US', 'es-MX'], 'es', '6.4'],
])('choosing %s on a device set to %j gives %s and %s', (chosen, preferred, language, figure) => {
  const wording = choose(chosen, preferred);
  expect(wording.language).toBe(language);
  expect(wording.format.speed(6.4).value).toBe(figure);
});

test.each([
  ['en-GB', ['0 knots', '1 knot', '1.5 knots']],
  ['fr-FR', ['0 nœud', '1 nœud', '1,5 nœud']],
  ['pt-PT', ['0 nós', '1 nó', '1,5 nós']],
  ['pt-BR', ['0 nó', '1 nó', '1,5 nó']],
])('%s follows its own plural rule', (tag, expected) => {
  const { t } = wordingFor(tag);
  expect([0, 1, 1.5].map((count) => t('units.knots.spoken', { count }))).toEqual(expected);
});

test.each([
  ['en-GB', '1,000,000 metres'],
  ['de-DE', '1.000.000 Meter'],
  ['es-ES', '1_000_000 metros'],
  ['pt-BR', '1.000.000 metros'],
  ['fr-FR', '1_000_000 mètres'],
])('%s groups a count', (tag, expected) => {
  expect(visible(wordingFor(tag).t('units.metres.spoken', { count: 1e6 }))).toBe(expected);
});

test.each(['%{name}', '{{x}}', '$& $1 $$', '_#$#_', '<b>'])('a ship called %s stays so', (name) => {
  expect(wordingFor('en').t('units.ago', { duration: name })).toBe(`${name} ago`);
});

test('names sort by the language, with numbers by size', () => {
  const sorted = (tag, names) => names.sort(wordingFor(tag).compare);
  expect(sorted('de', ['Zingst', 'WP 10', 'Ärö', 'WP 2', 'baabe'])).toEqual([
    'Ärö',
    'baabe',
    'WP 2',
    'WP 10',
    'Zingst',
  ]);
  expect(sorted('es', ['Ña', 'Nz'])).toEqual(['Nz', 'Ña']);
  expect(sorted('en', ['Nz', 'Ña'])).toEqual(['Ña', 'Nz']);
});

test.each([
  ['A Coruña', 'CORUNA', true],
  ['Île-d’Yeu', "ile d'yeu", true],
  ['Großenbrode', 'grossen', true],
  ['Ærøskøbing', 'aerosko', true],
  ['Hurst Narrows', ' narrows  hurst', true],
  ['Cowes', '', true],
  ['Cowes', 'cowes east', false],
])('searching %s for "%s" gives %s', (text, query, found) => {
  expect(wordingFor('en').matches(text, query)).toBe(found);
});
