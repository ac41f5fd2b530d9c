import { coverOf, nextFreeSpan } from '../../src/lib/crew/cover';
import { likelyRelief, membersOf, turnsAt, turnsOf } from '../../src/lib/crew/schedule';
import { fromHHMM } from '../../src/lib/timeOfDay';
import { scheduleText } from '../../src/presenters/scheduleText';
import { launch } from '../fakes/app';
import { wordingFor } from '../unit/i18n/support';

const { format } = wordingFor('en-GB');
const crewOf = (app) => app.crew.state.getState().items;
const turns = (app) => turnsOf(app.watchSlots.state.getState().items, crewOf(app));
const names = (members) => members.map(({ name }) => name).join(' ');
const cover = (app) => coverOf(turns(app)).map((span) => `${span.kind} ${format.daySpan(span)}`);

/** Each watch is written "22:00 02:00 Ana Ben". */
async function withWatches(...watches) {
  const app = await launch();
  for (const [startHHMM, endHHMM, ...crewIds] of watches.map((watch) => watch.split(' '))) {
    crewIds.forEach((name) => app.crew.save({ id: name, name, role: 'hand' }));
    app.watchSlots.save({ startHHMM, endHHMM, crewIds });
  }
  return app;
}

test('a watch across midnight is on from its start until just before its end', async () => {
  const app = await withWatches('22:00 02:00 Ana Ben');
  const onAt = (time) => names(membersOf(turnsAt(turns(app), fromHHMM(time))));
  expect(['22:00', '00:00', '01:59'].map(onAt)).toEqual(['Ana Ben', 'Ana Ben', 'Ana Ben']);
  expect(['21:59', '02:00'].map(onAt)).toEqual(['', '']);
});

test.each([
  [[], ['gap 00:00–24:00']],
  [['08:00 08:00 Ana'], ['kept 00:00–24:00']],
  [['06:00 18:00 Ana', '18:00 06:00 Ben'], ['kept 00:00–24:00']],
  [['06:00 22:00 Ana'], ['kept 06:00–22:00', 'gap 22:00–06:00']],
  [
    ['12:00 00:30 Ana', '23:00 11:59 Ben'],
    ['kept 00:30–11:59', 'gap 11:59–12:00', 'kept 12:00–23:00', 'overlap 23:00–00:30'],
  ],
])('the watches %j cover the day as %j', async (watches, expected) => {
  expect(cover(await withWatches(...watches))).toEqual(expected);
});

test.each([
  ['23:50', 'Ana Ben'],
  ['00:00', 'Ana Ben'],
  ['00:20', 'Ana Ben'],
  ['01:30', 'Cleo'],
  ['04:10', 'Cleo'],
  ['04:50', 'Dan'],
  ['12:00', 'Eva'],
])('a watch change at %s proposes %s', async (time, expected) => {
  const app = await withWatches(
    '00:00 04:00 Ana',
    '00:00 04:00 Ben',
    '04:00 05:00 Cleo',
    '05:00 09:00 Dan',
    '20:00 00:00 Eva',
  );
  expect(names(likelyRelief(turns(app), fromHHMM(time)).members)).toBe(expected);
});

test('deleting a member leaves a gap, and undoing it after a restart fills it again', async () => {
  const before = await withWatches('00:00 00:00 Ana');
  before.crew.remove('Ana');
  const app = await before.restart();
  expect(cover(app)).toEqual(['gap 00:00–24:00']);
  expect(likelyRelief(turns(app), 0)).toBeNull();
  app.crew.restore('Ana');
  expect(cover(app)).toEqual(['kept 00:00–24:00']);
});

test.each([
  [[], '00:00–04:00'],
  [['21:00 00:00 Ana'], '00:00–03:00'],
  [['08:00 06:00 Ana'], '06:00–08:00'],
])('after %j a new watch is offered as %s', async (watches, expected) => {
  expect(format.daySpan(nextFreeSpan(turns(await withWatches(...watches))))).toBe(expected);
});

test('the shared text lists the day in order, with its gaps and the crew', async () => {
  const app = await withWatches('20:00 04:00 Ana Ben', '04:00 12:00 Ben');
  app.crew.save({ id: 'Ana', name: 'Änne %{name}', role: 'mate' });
  const schedule = { crew: crewOf(app), turns: turns(app), vesselName: 'Möwe', nowMs: 0 };
  expect(scheduleText(wordingFor('de-DE'), schedule).body.split('\n')).toEqual([
    'Wachplan: Möwe',
    `Täglich, in Bordzeit (${format.utcOffset(0)})`,
    '',
    '04:00–12:00  Ben',
    '12:00–20:00  Niemand',
    '20:00–04:00  Änne %{name}, Ben',
    '',
    'Crew',
    'Änne %{name} (Co-Skipper)',
    'Ben (Crewmitglied)',
  ]);
});
