import { callPosition } from '../../../src/lib/emergency';
import { callWordings, maydayCall } from '../../../src/presenters/mayday';
import { positionInWords, spelled } from '../../../src/presenters/radioWords';
import { wordingFor } from './support';

const fix = { lat: 50.205, lon: -1.76, t: Date.parse('2027-06-01T03:04:50Z') };
const vessel = { name: 'Tern', callSign: 'MZQX7', mmsi: '235098765', personsOnBoard: 4 };
const facts = {
  vessel,
  position: { fix, ageMs: 0, standing: 'present' },
  nature: 'sinking',
  fall: null,
};
const call = (change) => maydayCall({ ...facts, ...change }, wordingFor('en'));
const texts = (change) => call(change).map(({ text }) => text.replaceAll('\u00a0', ' '));

test('the call has the name three times, and its parts in order', () => {
  expect(texts()).toEqual([
    'MAYDAY MAYDAY MAYDAY',
    'THIS IS Tern, Tern, Tern',
    'Call sign MZQX7, MMSI 235 098 765',
    'MAYDAY Tern, MZQX7, 235 098 765',
    'My position is 50° 12.3′ N, 001° 45.6′ W',
    'We are sinking',
    'I require immediate assistance',
    'Persons on board: 4',
    'OVER',
  ]);
  expect(call()[2].words).toBe('Mike Zulu Quebec X-ray seven');
});

test('what is unknown is a blank to fill, or left out', () => {
  expect(texts({ vessel: null, position: null, nature: null }).slice(1, -1)).toEqual([
    'THIS IS [boat’s name], [boat’s name], [boat’s name]',
    'MAYDAY [boat’s name]',
    'My position is [bearing and distance from a known place]',
    '[nature of distress]',
    'I require immediate assistance',
    'Persons on board: [number]',
  ]);
});

test.each([
  [0.1, '03:04 UTC'],
  [72, '03:04 UTC (3 d 0 h ago)'],
])('a position %d hours old is the last known, with its time', (hours, time) => {
  const position = { fix, ageMs: hours * 3_600_000, standing: 'lastKnown' };
  expect(texts({ position })[4]).toBe(
    `My last known position, at ${time}, is 50° 12.3′ N, 001° 45.6′ W`,
  );
});

const HERE = '50° 12.3′ N, 001° 45.6′ W';
const newer = { ...fix, t: fix.t + 60_000 };

test.each([
  [true, { fix: newer, live: true }, 119, `My position is ${HERE}`],
  [true, { fix: newer, live: true }, 120, `My position at 03:04 UTC was ${HERE}`],
  [true, { fix: newer, live: false }, 120, `My position at 03:04 UTC was ${HERE}`],
  [false, { fix, live: false }, 20, `My last known position, at 03:04 UTC, is ${HERE}`],
])('a held fix is the last known only if no newer is known (%#)', (live, latest, ageS, text) => {
  const position = callPosition({ fix, live }, latest, fix.t + ageS * 1000);
  expect(texts({ position })[4]).toBe(text);
});

const FELL = 'A person fell overboard at 03:00 UTC';
const THERE = '50° 12.0′ N, 001° 45.0′ W';

test.each([
  [1, [`${FELL}, in position ${THERE}`]],
  [-600, [FELL, `My position at 02:50 UTC was ${THERE}`]],
  [null, [FELL]],
])('a MOB fixed after %s s is told of, whatever the nature', (afterS, lines) => {
  const t = Date.parse('2027-06-01T03:00:00Z');
  const position = afterS && { lat: 50.2, lon: -1.75, t: t + afterS * 1000 };
  expect(texts({ fall: { t, position } }).slice(5, -3)).toEqual(['We are sinking', ...lines]);
});

test.each([
  [
    'en',
    'five zero degrees, one two decimal three minutes north\nzero zero one degrees, four five decimal six minutes west',
  ],
  [
    'de',
    'fünf null Grad, eins zwo Komma drei Minuten Nord\nnull null eins Grad, vier fünf Komma sechs Minuten West',
  ],
  [
    'es',
    'cinco cero grados, uno dos coma tres minutos norte\ncero cero uno grados, cuatro cinco coma seis minutos oeste',
  ],
  [
    'pt',
    'cinco zero graus, um dois vírgula três minutos norte\nzero zero um graus, quatro cinco vírgula seis minutos oeste',
  ],
  [
    'fr',
    'cinq zéro degrés, un deux virgule trois minutes nord\nzéro zéro un degrés, quatre cinq virgule six minutes ouest',
  ],
])('a position is read digit by digit in %s', (language, words) => {
  expect(positionInWords(fix, wordingFor(language).t)).toBe(words);
});

test('the words round as the figures do, and keep leading zeros', () => {
  expect(positionInWords({ lat: -8.9999, lon: 179.05 }, wordingFor('en').t)).toBe(
    'zero nine degrees, zero zero decimal zero minutes south\none seven nine degrees, zero three decimal zero minutes east',
  );
});

test('every letter has its word', () => {
  const letters = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
  expect(spelled(letters, wordingFor('fr').t).replace(/[^A-Z]/g, '')).toBe(letters);
});

test.each([
  ['en', ['en']],
  ['de', ['en', 'de']],
  ['fr', ['fr', 'en']],
])('in %s the calls are %j', (own, languages) => {
  expect(callWordings(wordingFor(own)).map(({ language }) => language)).toEqual(languages);
});
