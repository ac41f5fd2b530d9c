import * as fc from 'fast-check';

import { everyWording, METRIC_AND_US, SEEDED, wordingFor } from './support';

const MEASURES = ['speed', 'distance', 'length', 'volume', 'fuelRate', 'minutes'];

describe.each(['en', 'de', 'es', 'pt', 'fr'])('a litres field in %s', (language) => {
  const { parse } = wordingFor(language);
  const readAll = (cases) =>
    cases.map(([text]) => {
      const { value, problem } = parse.number(text, 'volume');
      return [text, value ?? problem];
    });

  test('reads figures as people type them', () => {
    const cases = [
      ['6.4', 6.4],
      [' 6,4 ', 6.4],
      [',5', 0.5],
      ['12.', 12],
      ['0,125', 0.125],
      ['1,20', 1.2],
      ['1 200', 1200],
      ['1\u202f200,5', 1200.5],
      ['1’200.5', 1200.5],
      ['1.200,5', 1200.5],
      ['1,200.5', 1200.5],
      ['1.200.000', 1200000],
      ['60L', 60],
      ['60 Ltr.', 60],
      ['\u200e+60', 60],
      ['−3', -3],
      ['– 3', -3],
      ['-0', 0],
    ];
    expect(readAll(cases)).toEqual(cases);
  });

  test('names the cause of a refusal', () => {
    const cases = [
      ['  ', 'required'],
      ['1.200', 'ambiguousNumber'],
      ['1,200 l', 'ambiguousNumber'],
      ['20 gal', 'wrongUnit'],
      ['full', 'notANumber'],
      ['1e3', 'notANumber'],
      ['0x10', 'notANumber'],
      ['1.2.3', 'notANumber'],
      ['1.200.5', 'notANumber'],
      ['6 4', 'notANumber'],
      ['1/2', 'notANumber'],
      ['.', 'notANumber'],
      ['9'.repeat(400), 'notANumber'],
    ];
    expect(readAll(cases)).toEqual(cases);
  });
});

test.each([
  ['2,5 Seemeilen', 'distance'],
  ['2,5 millas náuticas', 'distance'],
  ['2,5 milhas', 'distance'],
  ['2,5 milles', 'distance'],
  ['2,5 Liter/Std.', 'fuelRate'],
  ['2,5 litros por hora', 'fuelRate'],
  ['2,5 quilómetros', 'distance', METRIC_AND_US],
  ['2,5 galones', 'volume', METRIC_AND_US],
  ['2,5 US-Gallonen', 'volume', METRIC_AND_US],
])('%s is read with its unit spelled out', (...[text, measure, units]) => {
  expect(wordingFor('en', units).parse.number(text, measure)).toEqual({
    ok: true,
    value: wordingFor('en', units).parse.number('2.5', measure).value,
  });
});

test('metres are not taken for French miles', () => {
  const { parse } = wordingFor('fr');
  expect(parse.number('2 M', 'distance')).toEqual({ ok: true, value: 2 });
  expect(parse.number('2 m', 'distance')).toEqual({ ok: false, problem: 'wrongUnit' });
});

test('a form in other units gives back the values that it was filled with', () => {
  const { format, parse } = wordingFor('en-US', METRIC_AND_US);
  for (const [stored, measure] of [
    [100, 'volume'],
    [3.1, 'fuelRate'],
    [1, 'speed'],
    [0.05, 'distance'],
  ]) {
    expect(parse.number(format.exact(stored, measure).value, measure).value).toBe(stored);
  }
});

test('a formatted figure reads back the same in every language, region and unit', () => {
  const figures = fc
    .tuple(fc.nat(100_000), fc.nat(5))
    .map(([digits, shift]) => digits / 10 ** shift);
  fc.assert(
    fc.property(
      fc.constantFrom(...everyWording()),
      fc.constantFrom(...MEASURES),
      figures,
      ({ format, parse }, measure, stored) => {
        for (const write of [format[measure], (value) => format.exact(value, measure)]) {
          const { text } = write(stored);
          expect(write(parse.number(text, measure).value).text).toBe(text);
        }
      },
    ),
    SEEDED,
  );
});

test('any text gives a finite number or a problem that has words', () => {
  const { parse, t } = wordingFor('en');
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0019., -’le') }), (text) => {
      const { ok, value, problem } = parse.number(text, 'volume');
      expect(ok ? Number.isFinite(value) : !t(`validation.${problem}`).includes('missing')).toBe(
        true,
      );
    }),
    SEEDED,
  );
});
