import { correctionSchema } from '../../src/features/logbook/entryForm';
import { departureOf, departureSchema } from '../../src/features/plan/departureForm';
import { setZone } from '../fakes/zone';

beforeEach(() => setZone('Europe/London'));

test.each([
  ['2027-06-12T09:00Z', '2027-06-12T23:00Z'],
  ['2027-06-11T23:00Z', '2027-06-12T23:00Z'],
  ['2027-10-31T09:00Z', '2027-11-01T00:00Z'],
])('a departure at 24:00 on the day of %s is at %s', (day, departure) => {
  const values = departureSchema.parse({ dayMs: Date.parse(day), time: '24:00' });
  expect(departureOf(values)).toBe(Date.parse(departure));
});

test('a log entry can be moved to 24:00 only once its day has ended', () => {
  const entry = { t: '2027-06-12T14:00:00Z', event: { type: 'custom' } };
  const values = { ...entry, text: 'A', position: null, sogKn: null, cogDeg: null, time: '24:00' };
  const acceptsAt = (now) =>
    correctionSchema(entry, () => Date.parse(now)).safeParse(values).success;
  expect(['2027-06-12T22:59Z', '2027-06-12T23:01Z'].map(acceptsAt)).toEqual([false, true]);
});
