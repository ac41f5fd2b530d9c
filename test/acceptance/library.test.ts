import * as fc from 'fast-check';

import { dropAt, spotAt } from '../../src/lib/library/drop';
import { entriesOf, nameOf, shelve, shownShelves } from '../../src/lib/library/entries';
import { launch } from '../fakes/app';

const LEG = [
  [50, -1],
  [50, -2],
];

function entries({ folders, routes, library, wording }, query = '') {
  const shelves = shelve(folders.state.getState().items, routes.state.getState().items);
  return entriesOf(shownShelves(shelves, library.view.getState(), query, wording.state.getState()));
}

const listed = (app, query = '') =>
  entries(app, query)
    .map((entry) => (entry.kind === 'route' ? nameOf(entry) : `[${nameOf(entry)}]`))
    .join(' ');

/** [F] a b [G] [] c d, each with its name as its id. */
async function stocked() {
  const app = await launch();
  const waypoints = LEG.map(([lat, lon]) => ({ id: `${lon}`, name: 'Buoy', lat, lon }));
  for (const id of 'GF') app.folders.save({ id, name: id });
  for (const id of 'dc') app.routes.save({ id, name: id, waypoints });
  for (const id of 'ba') app.routes.save({ id, name: id, waypoints, folderId: 'F' });
  const written = [];
  for (const records of [app.routes, app.folders]) records.onEdit(({ id }) => written.push(id));
  return { app, written };
}

test('a move rewrites only what moved, and outlasts a restart', async () => {
  const { app, written } = await stocked();
  app.library.move('d', { folderId: 'F', beforeId: 'b' });
  app.library.move('F', { folderId: null, beforeId: null });
  expect(written).toEqual(['d', 'F']);

  const later = await app.restart(60);
  later.saveRoute(LEG, 'new');
  expect(listed(later)).toBe('[G] [F] a d b [] new c');
});

test('the order holds after one gap has been halved until no number is left', async () => {
  const { app } = await stocked();
  app.library.move('c', { folderId: 'F', beforeId: null });
  app.library.move('d', { folderId: 'F', beforeId: null });
  for (let round = 0; round < 200; round++) {
    const [id, beforeId] = round % 2 ? 'bc' : 'cb';
    app.library.move(id, { folderId: 'F', beforeId });
    expect(listed(app)).toBe(`[F] a ${id} ${beforeId} d [G] []`);
  }
});

test('any moves give the order of a plain list, also from equal indexes', async () => {
  const anyId = fc.constantFrom(...'abcd');
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(anyId, fc.option(anyId))), async (moves) => {
      const { app } = await stocked();
      let order = [...'abcd'];
      for (const id of order)
        app.routes.save({ ...app.routes.get(id), folderId: null, sortIndex: 7 });
      for (const [id, beforeId] of moves.filter(([a, b]) => a !== b)) {
        app.library.move(id, { folderId: null, beforeId });
        order = order.filter((other) => other !== id);
        order.splice(beforeId ? order.indexOf(beforeId) : order.length, 0, id);
      }
      expect(listed(app)).toBe(`[F] [G] [] ${order.join(' ')}`);
    }),
    { seed: 6, numRuns: 40 },
  );
});

test('a deleted folder leaves its routes at the top level, and takes them back on undo', async () => {
  const { app, written } = await stocked();
  app.library.setOpen('F', false);
  expect(listed(await app.restart())).toBe('[F] [G] [] c d');
  app.folders.remove('F');
  expect(listed(app)).toBe('[G] [] a b c d');
  app.folders.restore('F');
  app.library.setOpen('F', true);
  expect(listed(app)).toBe('[F] a b [G] [] c d');
  expect(written).toEqual(['F', 'F']);
});

test('a route whose folder never arrived is at the top level, and others move around it', async () => {
  const { app } = await stocked();
  app.routes.save({ ...app.routes.get('a'), folderId: 'elsewhere' });
  app.library.move('d', { folderId: null, beforeId: 'a' });
  expect(listed(app)).toBe('[F] b [G] [] d a c');
});

test('a reversed or joined route keeps the planned speed, but not the departure', async () => {
  const { routes, library } = (await stocked()).app;
  const planned = { departureAt: '2027-06-02T05:00:00Z', plannedSpeedKn: 7 };
  const out = routes.save({ ...routes.get('a'), ...planned });
  const back = library.addBeside(out, { name: 'Back', waypoints: out.waypoints.toReversed() });
  expect([back.plannedSpeedKn, back.departureAt]).toEqual([7, undefined]);
  expect(routes.get('a')).toMatchObject(planned);
});

test('search ignores case and accents, and sorting by name keeps the own order', async () => {
  const { app } = await stocked();
  for (const [id, name] of Object.entries({
    a: 'Zeeland',
    b: 'Île d’Yeu',
    c: 'Leg 10',
    d: 'Leg 2',
  }))
    app.routes.save({ ...app.routes.get(id), name });
  app.library.setByName(true);
  expect(listed(app)).toBe('[F] Île d’Yeu Zeeland [G] [] Leg 2 Leg 10');
  app.library.setByName(false);
  expect(listed(app)).toBe('[F] Zeeland Île d’Yeu [G] [] Leg 10 Leg 2');
  app.library.setOpen('F', false);
  expect(listed(app, 'YEU ile')).toBe('[F] Île d’Yeu');
  expect(listed(app, 'leg')).toBe('Leg 10 Leg 2');
});

test.each([
  ['a', 'stays on its own row', 60, null],
  ['a', 'stays above the next row', 90, null],
  ['a', 'passes the next row', 150, '[F] b a [G] [] c d'],
  ['a', 'enters an empty folder', 180, '[F] b [G] a [] c d'],
  ['a', 'leaves the folders', 230, '[F] b [G] [] a c d'],
  ['a', 'goes past the end', 5000, '[F] b [G] [] c d a'],
  ['d', 'goes past the start', -5000, '[F] d a b [G] [] c'],
  ['F', 'stays over its own routes', 100, null],
  ['F', 'goes no lower than the last folder', 5000, '[G] [F] a b [] c d'],
  ['G', 'goes above the first folder', -200, '[G] [F] a b [] c d'],
])('dragged, %s %s', async (id, _, offsetPx, expected) => {
  const { app } = await stocked();
  const rows = entries(app);
  const from = rows.findIndex((row) => row.id === id);
  const heights = rows.map(({ kind }) => (kind === 'route' ? 80 : 50));
  const drop = dropAt(rows, from, spotAt(heights, from, offsetPx));
  if (drop) app.library.move(id, drop.place);
  expect(drop && listed(app)).toBe(expected);
});
