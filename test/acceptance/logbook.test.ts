import { momentOf } from '../../src/features/logbook/entryForm';
import { logLines } from '../../src/lib/log/lines';
import { entryText } from '../../src/presenters/entryText';
import { launch } from '../fakes/app';
import { fakeDevice } from '../fakes/device';
import { setZone } from '../fakes/zone';

beforeEach(() => setZone(0));
afterEach(() => jest.restoreAllMocks());

async function recordingAt(time) {
  const app = await launch(fakeDevice({ now: Date.parse(time) }));
  app.recorder.start();
  return app;
}

function pass(app, minutes) {
  for (let step = 0; step < 3 * minutes; step++) {
    app.device.clock.skip(20_000);
    app.fix({ lat: 50, lon: -1, sogKn: 6, cogDeg: 240 });
  }
}

const entriesOf = (app) => app.logbook.state.getState().items;
function timesOf(app) {
  const { format } = app.wording.state.getState();
  return entriesOf(app).map(
    ({ t }) => `${format.time(Date.parse(t))} ${format.utcOffset(Date.parse(t))}`,
  );
}

describe('the hourly entry', () => {
  test.each([
    [
      'as summer time begins',
      60,
      120,
      '2027-03-28T01:00Z',
      ['01:00 UTC+1', '03:00 UTC+2', '04:00 UTC+2'],
    ],
    [
      'as summer time ends',
      120,
      60,
      '2027-10-31T01:00Z',
      ['02:00 UTC+2', '02:00 UTC+1', '03:00 UTC+1'],
    ],
    [
      'in India',
      330,
      330,
      '2027-06-01T06:30Z',
      ['11:00 UTC+5:30', '12:00 UTC+5:30', '13:00 UTC+5:30'],
    ],
    [
      'off Newfoundland',
      -210,
      -150,
      '2027-03-14T05:30Z',
      ['01:00 UTC−3:30', '03:00 UTC−2:30', '04:00 UTC−2:30'],
    ],
    [
      'as Lord Howe moves by half an hour',
      630,
      660,
      '2027-10-02T15:30Z',
      ['01:00 UTC+10:30', '03:00 UTC+11'],
    ],
  ])('follows the local clock %s', async (_, before, after, at, expected) => {
    setZone(before, after, at);
    const app = await recordingAt(new Date(Date.parse(at) - 70 * 60_000).toISOString());
    pass(app, 140);
    expect(timesOf(app)).toEqual(expected);
  });

  test('is not doubled by a restart or by a clock set back', async () => {
    const first = await recordingAt('2027-06-01T09:59Z');
    pass(first, 1);
    const app = await first.restart();
    pass(app, 2);
    app.device.clock.setNow(Date.parse('2027-06-01T09:59Z'));
    pass(app, 2);
    expect(entriesOf(app)).toEqual(entriesOf(first));
    expect(entriesOf(app)).toMatchObject([
      { event: { type: 'hourly' }, position: { lat: 50, lon: -1 }, sogKn: 6, cogDeg: 240 },
    ]);
  });

  test('is not invented for hours that the app slept through or was closed', async () => {
    const first = await recordingAt('2027-06-01T09:30Z');
    first.device.clock.skip(2 * 3_600_000);
    pass(first, 1);
    const app = await first.restart(2 * 3600);
    pass(app, 30);
    expect(timesOf(app)).toEqual(['14:00 UTC']);
  });

  test('stays deleted, and starts no track', async () => {
    const app = await recordingAt('2027-06-01T09:59Z');
    pass(app, 1);
    app.logbook.remove(entriesOf(app)[0].id);
    pass(app, 1);
    app.recorder.stop();
    pass(app, 70);
    expect(entriesOf(app)).toEqual([]);
  });
});

test('a corrected entry is marked, moves to its new time and outlives a restart', async () => {
  const first = await recordingAt('2027-06-02T00:10Z');
  const { trackId } = first.logbook.add({ type: 'manoeuvre', manoeuvre: 'sailsUp' });
  const note = first.logbook.add({ type: 'custom' }, 'Dolfins');
  first.logbook.correct(note, { ...note, text: 'Dolphins', t: '2027-06-01T23:50:00.000Z' });
  expect(logLines(entriesOf(await first.restart()), trackId)).toMatchObject([
    { entry: { text: '', corrected: false }, opensDay: true, closesDay: true },
    { entry: { text: 'Dolphins', corrected: true }, opensDay: true, closesDay: true },
  ]);
});

test.each([
  ['keeps its seconds if unchanged', '2027-03-27T10:05:42Z', '11:05', '2027-03-27T10:05:42Z'],
  ['stays within the trip', '2027-03-27T22:00Z', '09:00', '2027-03-27T08:00Z'],
  ['goes back to the evening before', '2027-03-27T01:30Z', '22:30', '2027-03-26T21:30Z'],
  ['may lie just before the trip', '2027-03-26T20:10Z', '20:50', '2027-03-26T19:50Z'],
  ['crosses a change of the clocks', '2027-03-28T01:10Z', '01:50', '2027-03-28T00:50Z'],
])('a corrected time %s', (_, made, minute, expected) => {
  setZone(60, 120, '2027-03-28T01:00Z');
  const trip = { fromMs: Date.parse('2027-03-26T20:00Z'), toMs: Date.parse('2027-03-28T02:00Z') };
  expect(momentOf({ time: minute, days: null }, { oldMs: Date.parse(made), trip })).toBe(
    Date.parse(expected),
  );
});

test('a MOB is worded with the place of the fall, newest first', async () => {
  const app = await recordingAt('2027-06-01T09:10Z');
  pass(app, 1);
  app.mob.start(app.mob.pinpoint());
  app.mob.end();
  const wording = app.wording.state.getState();
  const details = [`MOB position: ${wording.format.position({ lat: 50, lon: -1 })}`];
  const lines = logLines(entriesOf(app), app.recorder.start().id);
  expect(lines.map(({ entry }) => entryText(entry, wording))).toEqual([
    { title: 'MOB ended', details },
    { title: 'Man overboard', details },
  ]);
});
