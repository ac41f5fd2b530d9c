import { entrySchema } from '../../src/features/logbook/entryForm';
import { departureOf, departureSchema } from '../../src/features/plan/departureForm';

test.each([0, 9, 23])('a departure at 24:00 ends the day, picked at %d o’clock', (hour) => {
  const values = departureSchema.parse({ dayMs: +new Date(2027, 5, 12, hour), time: '24:00' });
  expect(new Date(departureOf(values))).toEqual(new Date(2027, 5, 13));
});

test('a log entry can be moved to 24:00 only once its day has ended', () => {
  const oldMs = +new Date(2027, 5, 12, 14);
  const times = { oldMs, trip: { fromMs: oldMs, toMs: +new Date(2027, 5, 12, 23, 30) } };
  const values = {
    event: { type: 'custom' },
    names: '',
    days: null,
    text: 'A',
    position: null,
    sogKn: null,
    cogDeg: null,
    time: '24:00',
  };
  const acceptsAt = (now) => entrySchema(times, () => +now).safeParse(values).success;
  expect([new Date(2027, 5, 12, 23, 59), new Date(2027, 5, 13)].map(acceptsAt)).toEqual([
    false,
    true,
  ]);
});
