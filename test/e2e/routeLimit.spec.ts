import { MAX_WAYPOINTS, type Route } from '../../contract/records';
import { expect, test } from './fixtures';
import { tap } from './fixtures/controls';
import { BOAT, button, shown, tapChart } from './routeSteps';

test.use({ hasTouch: true });

const NEARLY_FULL: Route = {
  id: 'long',
  name: 'Long way',
  updatedAt: '2026-06-01T00:00:00Z',
  deleted: false,
  waypoints: Array.from({ length: MAX_WAYPOINTS - 1 }, (_, i) => ({
    id: `w${i}`,
    name: `WP ${i + 1}`,
    lat: 50 + (i % 2) / 100,
    lon: -4 + i / 500,
  })),
};

/** Runs in the page: adds a line to the stored routes, as tapping so many would take too long. */
function store(route: Route): Promise<unknown> {
  return new Promise((done) => {
    const opening = indexedDB.open('alidade-external');
    opening.onsuccess = () => {
      const writing = opening.result.transaction('chunks', 'readwrite');
      writing
        .objectStore('chunks')
        .add({ path: 'routes.jsonl', text: `${JSON.stringify(route)}\n` });
      writing.oncomplete = () => done(null);
    };
  });
}

test('a route takes 2,000 waypoints and refuses the next', async ({
  page,
  gateway,
  openExternal,
}) => {
  gateway.setBoat(BOAT);
  await openExternal('/voyage/routes/long/edit');
  await page.evaluate(store, NEARLY_FULL);
  await page.reload();
  await expect(shown(page, 'chart').locator('canvas')).toBeVisible();

  await tapChart(page, [0, 90], [-100, -90]);
  await expect(page.getByText('A route holds at most 2,000 waypoints.')).toBeVisible();

  await tap(page, 'Show the waypoint list');
  await expect(shown(page, 'route-waypoint').filter({ hasText: 'WP 2000' })).toBeInViewport();
  expect(await shown(page, 'route-waypoint').count()).toBeLessThan(100);

  await tap(page, 'Save route');
  await page.getByRole('button', { name: /^Routes/ }).click();
  await expect(shown(page, 'route-row').filter({ hasText: 'Long way' })).toContainText(
    '2,000 waypoints',
  );
});
