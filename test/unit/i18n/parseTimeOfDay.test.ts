import { wordingFor } from './support';

const { parse, format } = wordingFor('en-GB');

test.each([
  ['08:00', ['8', '08', '800', '0800', '8:00', '8h', '8 Uhr', '8 am', ' 8\u00a0h 00 ', '0800 hrs']],
  ['08:30', ['830', '0830', '8.30', '8,30', '8h30', '8H30', '8 30', '08:30 h', '\u200e8:30 a. m.']],
  ['12:30', ['1230', '12.30', '12:30 PM']],
  ['20:00', ['20', '2000', '8pm']],
  ['00:00', ['0', '000', '12 am']],
  ['24:00', ['24', '2400', '24:00', '24h']],
])('%s is read from each way of typing it', (value, texts) => {
  expect(texts.map(parse.timeOfDay)).toEqual(texts.map(() => ({ ok: true, value })));
});

test.each(['25', '24:01', '860', '8.5', '8:', '-8', '12345', '13 pm', '0 am', 'noon', '8-12'])(
  '"%s" is refused',
  (text) => expect(parse.timeOfDay(text)).toEqual({ ok: false, problem: 'notATime' }),
);

test('an empty field is asked for', () => {
  expect(parse.timeOfDay(' ')).toEqual({ ok: false, problem: 'required' });
});

test('every minute of the day reads back, with its colon or without', () => {
  const times = Array.from({ length: 1440 }, (_, minute) => format.timeOfDay(minute));
  expect(times.map((time) => parse.timeOfDay(time).value)).toEqual(times);
  expect(times.map((time) => parse.timeOfDay(time.replace(':', '')).value)).toEqual(times);
});
