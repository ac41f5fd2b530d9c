import { openSync } from 'fontkit';

import { textsOf } from '../../../dev/inspect/texts';
import { LANGUAGE_NAMES } from '../../../src/i18n/locale';
import { LANGUAGES } from '../../../src/lib/settings';
import { fonts } from '../../../src/theme/typography';
import { everyWording } from './support';

function lacking(font, text) {
  const [family, weight] = font.split('_');
  const folder = family.replace(/\B[A-Z]/g, '-$&').toLowerCase();
  const file = openSync(require.resolve(`@expo-google-fonts/${folder}/${weight}/${font}.ttf`));
  return [...new Set(text.replaceAll('\n', ''))].filter(
    (character) => !file.hasGlyphForCodePoint(character.codePointAt(0)),
  );
}

function figures({ t, format }) {
  const quantities = 'speed distance length volume fuelRate percent bearing duration'.split(' ');
  return [
    ...quantities.flatMap((name) =>
      [null, -1234.5, 6e6, 7890e6].map((value) => format[name](value).text),
    ),
    ...Array.from({ length: 12 }, (_, month) => format.date(Date.UTC(2025, month, 1, 12))),
    format.position({ lat: 1, lon: 1 }),
    format.position({ lat: -1, lon: -1 }),
    format.time(0),
    t('units.metres.spoken', { count: 20_000 }),
  ];
}

test.each(Object.values(fonts))(
  '%s has every character of the catalogues and formatters',
  (font) => {
    const text = [
      ...LANGUAGES.flatMap(textsOf).map(({ text }) => text),
      ...Object.values(LANGUAGE_NAMES),
      ...everyWording().flatMap(figures),
    ].join('');
    // Labels are set in capitals.
    expect(lacking(font, text + text.toUpperCase())).toEqual([]);
  },
);

test('the narrow space that Intl gives for French would be caught', () => {
  expect(lacking(fonts.figures, '20\u202f000')).toEqual(['\u202f']);
});
