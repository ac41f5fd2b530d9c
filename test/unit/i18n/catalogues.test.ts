import { filledTexts, textsOf } from '../../../dev/inspect/texts';
import { LANGUAGES } from '../../../src/lib/settings';

const words = (list) => new RegExp(`(?<![\\p{L}-])(${list.replaceAll(', ', '|')})(?!\\p{L})`, 'iu');

const SPACED_PERCENT = { 'no no-break space before %': /[^\u00a0]%/ };
const TIGHT_PUNCTUATION = { 'a space before punctuation': /\s[:;?!]/ };

const FAULTS = {
  all: {
    'an empty text or a stray space': /^$|^\s|\s$| {2}/,
    'a straight quote or apostrophe': /['"]/,
    'three points for an ellipsis': /\.{3}/,
    'a malformed placeholder': /[{}]|undefined/,
    // A count alone with its unit is only ever spoken.
    'a breaking space before a unit':
      /(?<!^[\d\s]*)\d (kn|nd|nós|NM|sm|MN|M|km|m|ft|[lL]|gal|min|s|h)(?![\p{L}’])/u,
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
  },
  es: {
    ...TIGHT_PUNCTUATION,
    ...SPACED_PERCENT,
    'foreign quotation marks': /[“”„‘]/,
    'an unopened question or exclamation': /^[^¿]*\?|^[^¡]*!/,
    'a name after a preposition that would contract': words('(a|de) El Ferrol'),
    'a time without its article': words('(a|de|desde|hasta|para) \\d\\d:\\d\\d'),
    'a plural article for one o’clock': words('las 01:40'),
    'the formal address': words('usted, pulse, introduzca, seleccione'),
  },
  pt: {
    ...TIGHT_PUNCTUATION,
    'foreign quotation marks': /[“”„‘]/,
    'a space before %': /\s%/,
    'a name after a preposition that would take its article': words(
      '(a|até|de|em|para|por) Funchal',
    ),
    'a time without its article': words('(a|até|de|desde|em|para) \\d\\d:\\d\\d'),
    'a plural article for one o’clock': words('(às|as|das) 01:40'),
    'a Brazilian word': words(
      'você, telas?, arquivos?, configurações, compartilh\\w+, salvar, registros?, boreste, aplicativos?, usuários?, celular, tanques?, excluir',
    ),
  },
  fr: {
    ...SPACED_PERCENT,
    'foreign quotation marks': /[“”„‘]/,
    'no no-break space at punctuation': /[^\u00a0]([;?!»]|:(\s|$))|«[^\u00a0]/,
    'a name after a preposition that would contract': words('(à|de) Le Havre, (de|que) Audierne'),
    'a time without its preposition': words('(le|du|au) \\d\\d:\\d\\d'),
    'the familiar address': words('tu, toi, tes'),
  },
};

/** Where the English has the term, these are a dictionary's words and not a sailor's. */
const FALSE_FRIENDS = [
  { en: 'watch', de: 'Uhr', es: 'reloj', pt: 'relógio', fr: 'montre' },
  { en: 'to port', de: 'Hafen', es: 'puerto', pt: 'porto', fr: 'port' },
  { en: 'port', de: 'Hafen', pt: 'porto' },
  {
    en: 'bearings?',
    de: 'Lager',
    es: 'rodamiento, marcación',
    pt: 'rolamento, marcação',
    fr: 'roulement',
  },
  { en: 'heading', de: 'Überschrift', es: 'encabezado', pt: 'título', fr: 'titre' },
  { en: 'courses?', de: 'Lehrgang', es: 'cursos?', pt: 'cursos?', fr: 'cours' },
  { en: 'courses?(?!.*bearing)', de: 'Peilung', es: 'demora', pt: 'azimute', fr: 'relèvement' },
  { en: 'course over ground', de: 'Steuerkurs', pt: 'proa', fr: 'cap' },
  { en: 'fix', de: 'Reparatur', es: 'arreglo', pt: 'correção', fr: 'correctif' },
  { en: 'track', de: 'Titel, Spur', es: 'pista', pt: 'faixa', fr: 'piste' },
  { en: 'legs?', de: 'Beine?', es: 'piernas?', fr: 'jambes?' },
  { en: 'reef(ed)?', de: 'Riff', es: 'arrecife', pt: 'recife', fr: 'récif' },
  { en: 'mark', de: 'Note', es: 'nota', pt: 'nota', fr: 'note' },
  { en: 'log(book)?', de: 'Protokoll', es: 'tronco', pt: 'tronco', fr: 'bûche' },
  { en: 'planing', de: 'Planung, Hobeln', es: 'planificación', pt: 'planeamento', fr: 'rabotage' },
  {
    en: 'charts?',
    de: 'Diagramme?',
    es: 'gráficos?',
    pt: 'gráficos?',
    fr: '(les?|du|des|un|ce) graphiques?',
  },
  { en: '(high|low) water', de: 'Flut, Ebbe' },
  { en: 'gates?', de: 'Tore?', es: 'puertas?', pt: 'portão', fr: 'portes?' },
  { en: 'targets?', es: 'objetivos?', pt: 'metas?', fr: 'objectifs?' },
  { en: 'dragging', de: 'zieh\\w+', pt: 'arrast\\w+', fr: 'gliss\\w+' },
  { en: 'swing', de: 'Schaukel', es: 'columpio', pt: 'balanço', fr: 'balançoire' },
  { en: '(boat)?yard', de: 'Hof', es: 'patio', pt: 'quintal', fr: 'cour' },
  {
    en: 'distress',
    de: 'Kummer, Dringlichkeit',
    es: 'angustia, urgencia',
    pt: 'angústia, urgência',
    fr: 'urgence',
  },
  { en: 'silence', de: 'stiller Alarm', fr: 'alerte silencieuse' },
  { en: 'refuel(ling)?', fr: '(faire|faites) le plein' },
];

const PLACEHOLDER = /%\{\w+\}/g;

/** A bracketed question mark is a symbol, not punctuation. */
const asRead = (language) =>
  filledTexts(language).map(({ key, text }) => ({ key, text: text.replace('(±?)', '(±)') }));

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

  test('says how long DISTRESS must be held', () => {
    const { text } = texts.find(({ key }) => key === 'emergency.procedure');
    expect(text).toMatch(/DISTRESS[^.]*5\ss|5\ss[^.]*DISTRESS/);
  });

  test('has the same placeholders in singular and plural', () => {
    const outlines = (wanted) => texts.filter(({ form }) => form === wanted).map(outline);
    expect(outlines('one')).toEqual(outlines('other'));
  });

  test('keeps to its typography, grammar and vocabulary, with real values filled in', () => {
    const read = asRead(language);
    const found = Object.entries({ ...FAULTS.all, ...FAULTS[language] }).flatMap(
      ([fault, pattern]) =>
        read
          .filter(({ text }) => pattern.test(text))
          .map(({ key, text }) => `${key} has ${fault}: ${text}`),
    );
    expect(found).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has no false friend',
  (language) => {
    const texts = asRead(language);
    const found = FALSE_FRIENDS.filter((term) => term[language]).flatMap((term) => {
      const [meant, wrong] = [words(term.en), words(term[language])];
      const keys = english
        .filter(({ text }) => meant.test(text.replace(PLACEHOLDER, '')))
        .map(({ key }) => key);
      return texts.filter(({ key, text }) => keys.includes(key) && wrong.test(text));
    });
    expect(found).toEqual([]);
  },
);
