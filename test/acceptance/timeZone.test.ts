import { departureOf, departureSchema } from '../../src/features/plan/departureForm';
import { minuteOfDay } from '../../src/lib/timeOfDay';
import { followZone, offsetMin } from '../../src/lib/zoneOffset';
import { etaReadout } from '../../src/presenters/readouts';
import { launch } from '../fakes/app';

const { DateTimeFormat } = Intl;

/** As on a phone: new formatters are in the new zone, and `Date` stays in the old one. */
function moveTo(timeZone, more = {}) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (tag, options) => new DateTimeFormat(tag, { timeZone, ...more, ...options }),
    );
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Europe/London', '2027-03-28T00:59Z', 0],
  ['Europe/London', '2027-03-28T01:00Z', 60],
  ['America/St_Johns', '2027-01-01T01:00Z', -210],
  ['Asia/Kathmandu', '2027-05-31T18:15Z', 345],
  ['Pacific/Kiritimati', '2027-12-31T22:00Z', 840],
  ['Pacific/Pago_Pago', '2027-03-01T00:00Z', -660],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z', 660],
])('%s at %s is %s minutes ahead, on a clock of 12 or 24 hours', (zone, at, expected) => {
  for (const hourCycle of ['h12', 'h23', 'h24']) {
    moveTo('Etc/GMT+5');
    followZone();
    moveTo(zone, { hourCycle });
    followZone();
    expect(offsetMin(Date.parse(at))).toBe(expected);
  }
});

test('a running app follows the device into another zone', async () => {
  moveTo('Europe/London');
  const app = await launch();
  app.wait(60);
  const before = app.wording.state.getState();
  const eta = Date.parse('2027-06-01T22:30Z');
  expect(before.format.time(eta)).toBe('23:30');

  moveTo('Europe/Paris');
  app.wait(60);
  const wording = app.wording.state.getState();
  expect(wording).not.toBe(before);
  expect(etaReadout(eta, app.clock.now(), wording)).toMatchObject({
    value: '00:30',
    unit: expect.stringMatching(/^\+1/),
  });
  expect(minuteOfDay(eta)).toBe(30);
  expect(departureOf({ dayMs: eta, time: '08:00' })).toBe(Date.parse('2027-06-02T06:00Z'));
  const skipped = { dayMs: Date.parse('2027-03-28T10:00Z'), time: '02:30' };
  expect(departureSchema.safeParse(skipped).success).toBe(false);
});
