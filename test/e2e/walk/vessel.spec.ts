import { walk } from '../walker';

const path = '/voyage/vessel';
const REFUEL = ['vessel.refuel.title', ['vessel.refuel.amount', '30']];

/** The gateway vouches for every gap, so a doubtful one is put into the stored count. */
async function storeOffer({ page }) {
  await page.getByTestId('tank-level').waitFor();
  const url = page.url();
  await page.route('**/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/closed');
  await page.evaluate(async () => {
    const done = (request) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name!));
      if (!database.objectStoreNames.contains('chunks')) continue;
      const chunks = database.transaction('chunks', 'readwrite').objectStore('chunks');
      const cursor = await done(chunks.index('path').openCursor('fuel.jsonl'));
      if (!cursor) continue;
      const offers = JSON.stringify([[Date.now(), 3_600_000, 23, 12.4, true]]);
      const text = cursor.value.text.replace('"offers":[]', `"offers":${offers}`);
      await done(cursor.update({ ...cursor.value, text }));
    }
  });
  await page.goto(url);
}

walk('vessel', [
  { name: 'tank and curve', path, shows: 'vessel.curve.title' },
  { name: 'none yet', path, start: 'empty', shows: 'vessel.none.title' },
  {
    name: 'without fuel',
    path,
    steps: ['vessel.edit', 'vessel.form.countFuel', 'common.save'],
    shows: 'vessel.noFuel.title',
  },
  {
    name: 'form with errors',
    path: `${path}/edit`,
    steps: ['vessel.form.planes', ['vessel.mmsi', '2350'], 'common.save'],
    shows: 'vessel.form.mmsiPattern',
  },
  { name: 'level sheet', path, steps: ['vessel.level.title'], shows: 'vessel.level.now' },
  {
    name: 'low fuel',
    path,
    steps: ['vessel.level.title', ['vessel.level.now', '9'], 'common.save'],
    shows: 'vessel.tank.low',
  },
  { name: 'refuel sheet', path, steps: REFUEL, shows: 'vessel.refuel.levelAfter' },
  {
    name: 'correcting a refuel',
    path,
    steps: [...REFUEL, 'vessel.refuel.save', 'vessel.refuels.full'],
    shows: 'vessel.refuels.correct',
  },
  {
    name: 'a trip that the app missed',
    path,
    boat: null,
    steps: [storeOffer],
    shows: 'vessel.offer.accept',
  },
  {
    name: 'discard question',
    path,
    steps: [...REFUEL, 'common.close'],
    shows: 'common.discard.title',
  },
]);
