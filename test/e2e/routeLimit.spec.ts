import { MAX_WAYPOINTS, type Route } from '../../contract/records';
import { expect, test } from './fixtures';
import { shown, tap } from './fixtures/controls';
import { replaceRoutes } from './fixtures/storage';
import { BOAT, tapChart } from './routeSteps';

test.use({ hasTouch: true });

const NEARLY_FULL: Route = {
  id: 'long',
  name: 'Long way',
  updatedAt: '2026-06-01T00:00:00Z',
  deleted: false,
  folderId: null,
  sortIndex: 0,
  waypoints: Array.from({ length: MAX_WAYPOINTS - 1 }, (_, i) => ({
    id: `w${i}`,
    name: `WP ${i + 1}`,
    lat: 50 + (i % 2) / 100,
    lon: -4 + i / 500,
  })),
};

test('a route takes 2,000 waypoints and refuses the next', async ({
  page,
  gateway,
  openExternal,
}) => {
  gateway.setBoat(BOAT);
  await openExternal('/voyage/routes/long/edit');
  await replaceRoutes(page, [NEARLY_FULL]);
  await expect(shown(page, 'chart').locator('canvas')).toBeVisible();

  await tapChart(page, [0, 90], [-100, -90]);
  await expect(page.getByText('A route can have at most 2,000 waypoints.')).toBeVisible();

  await tap(page, 'Show the waypoint list');
  await expect(shown(page, 'route-waypoint').filter({ hasText: 'WP 2000' })).toBeInViewport();
  expect(await shown(page, 'route-waypoint').count()).toBeLessThan(100);

  await tap(page, 'Save route');
  await page.getByRole('button', { name: /^Routes/ }).click();
  await expect(shown(page, 'route-row').filter({ hasText: 'Long way' })).toContainText(
    '2,000 waypoints',
  );
});
