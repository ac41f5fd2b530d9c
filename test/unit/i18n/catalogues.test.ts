import { LANGUAGES } from '../../../src/lib/settings';
import { textsOf } from './support';

const words = (list) => new RegExp(`(?<![\\p{L}-])(${list.replaceAll(', ', '|')})(?!\\p{L})`, 'iu');

const SPACED_PERCENT = { 'no no-break space before %': /[^\u00a0]%/ };
const TIGHT_PUNCTUATION = { 'a space before punctuation': /\s[:;?!]/ };

const FAULTS = {
  all: {
    'an empty text or a stray space': /^$|^\s|\s$| {2}/,
    'a straight quote or apostrophe': /['"]/,
    'three points for an ellipsis': /\.{3}/,
    'a malformed placeholder': /[{}]/,
    'a breaking space before a unit':
      /\d (kn|nd|nós|NM|sm|MN|M|km|m|ft|[lL]|gal|min|s|h)(?![\p{L}’])/u,
  },
  en: {
    ...TIGHT_PUNCTUATION,
    'foreign quotation marks': /[“”„«»]/,
    'a space before %': /\s%/,
    'American spelling': words(
      'harbors?, liters?, (kilo)?meters?, maneuver\\w*, colors?, center(ed)?',
    ),
  },
  de: {
    ...TIGHT_PUNCTUATION,
    ...SPACED_PERCENT,
    'foreign quotation marks': /[«»”‘]/,
    'the familiar address': words('du, dich, dir, dein\\w*, tippe'),
    'a false friend': words(
      'Lager, Überschrift, Lehrgang, Reparatur, Bein, Hobeln, Diagramm, Schaukel, Erdung, Kummer, stiller Alarm',
    ),
  },
  es: {
    ...TIGHT_PUNCTUATION,
    ...SPACED_PERCENT,
    'foreign quotation marks': /[“”„‘]/,
    'an unopened question or exclamation': /^[^¿]*\?|^[^¡]*!/,
    'the formal address': words('usted, pulse, introduzca, seleccione'),
    'a false friend': words(
      'rodamiento, encabezado, arreglo, piernas?, objetivos?, columpio, angustia, marcación',
    ),
  },
  pt: {
    ...TIGHT_PUNCTUATION,
    'foreign quotation marks': /[“”„‘]/,
    'a space before %': /\s%/,
    'a Brazilian word': words(
      'você, telas?, arquivos?, configurações, compartilh\\w+, salvar, registros?, boreste, aplicativos?, usuários?, celular, tanques?, excluir',
    ),
    'a false friend': words('rolamento, faixas?, balanço, aterramento, angústia, marcação, cambar'),
  },
  fr: {
    ...SPACED_PERCENT,
    'foreign quotation marks': /[“”„‘]/,
    'no no-break space at punctuation': /[^\u00a0]([;?!»]|:(\s|$))|«[^\u00a0]/,
    'the familiar address': words('tu, toi, tes'),
    'a false friend': words(
      'roulement, correctif, pistes?, jambes?, rabotage, objectifs?, balançoire, mise à la terre, alerte silencieuse',
    ),
  },
};

/** Where the English has the term, the others must have the sailor's word for it. */
const TERMS = [
  { en: /\bstarboard/i, de: /steuerbord/i, es: /estribor/i, pt: /estibordo/i, fr: /tribord/i },
  { en: /\bto port\b/i, de: /backbord/i, es: /babor/i, pt: /bombordo/i, fr: /bâbord/i },
  { en: /\bbearing/i, de: /peilung/i, es: /demora/i, pt: /azimute/i, fr: /relèvement/i },
  { en: /\blegs?\b/i, de: /abschnitt/i, es: /tramo/i, pt: /pernada/i, fr: /segment/i },
  { en: /\bcharts?\b/i, de: /karte/i, es: /carta/i, pt: /carta/i, fr: /carte/i },
  { en: /\bplaning/i, de: /gleit/i, es: /plane[oa]/i, pt: /plan(ei|a)/i, fr: /déjaug/i },
  { en: /\btargets?\b/i, de: /ziel/i, es: /blanco/i, pt: /alvo/i, fr: /cible/i },
  {
    en: /\bdistress/i,
    de: /not/i,
    es: /socorro|radiobaliza/i,
    pt: /socorro|radiobaliza/i,
    fr: /détresse/i,
  },
];

const PLACEHOLDER = /%\{\w+\}/g;

/** As it reads once filled in. */
const filled = (text) => text.replace(PLACEHOLDER, 'X');

/** A singular may spell its count out. */
function outline({ key, form, text }) {
  const placeholders = new Set(text.match(PLACEHOLDER));
  if (form === 'one') placeholders.add('%{count}');
  return `${key} ${[...placeholders].sort()}`;
}

const english = textsOf('en');

describe.each(LANGUAGES)('the %s catalogue', (language) => {
  const texts = textsOf(language);

  test('has the English keys and placeholders', () => {
    expect(texts.map(outline).sort()).toEqual(english.map(outline).sort());
  });

  test('has the same placeholders in singular and plural', () => {
    const outlines = (wanted) => texts.filter(({ form }) => form === wanted).map(outline);
    expect(outlines('one')).toEqual(outlines('other'));
  });

  test('keeps to its typography, address and vocabulary', () => {
    const found = Object.entries({ ...FAULTS.all, ...FAULTS[language] }).flatMap(
      ([fault, pattern]) =>
        texts
          .filter(({ text }) => pattern.test(filled(text)))
          .map(({ key, text }) => `${key} has ${fault}: ${text}`),
    );
    expect(found).toEqual([]);
  });

  test('uses the sailor’s terms', () => {
    const found = TERMS.flatMap((term) => {
      const keys = english.filter(({ text }) => term.en.test(filled(text))).map(({ key }) => key);
      return texts
        .filter(({ key, text }) => keys.includes(key) && !term[language].test(filled(text)))
        .map(({ key, text }) => `${key} lacks ${term[language]}: ${text}`);
    });
    expect(found).toEqual([]);
  });
});
