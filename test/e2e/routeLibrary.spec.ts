import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { field, shown, tap } from './fixtures/controls';
import { untilStored } from './fixtures/storage';
import { BOAT, CORNER, SOUTH, startNewRoute, tapChart, WEST } from './routeSteps';

test.use({ hasTouch: true });

const row = (page: Page, name: string) => shown(page, 'route-row').filter({ hasText: name });

async function choose(page: Page, routeName: string, action: string) {
  await tap(page, `More actions for ${routeName}`);
  await tap(page, action);
}

test('check 1: a route of three taps is in the library, also after a restart', async ({ page }) => {
  await page.goto('/voyage/routes?scenario=empty');
  for (const step of ['Continue', 'I understand', 'Not now', 'Skip']) await tap(page, step);
  await expect(page.getByText('Tap + to create your first route.')).toBeVisible();

  await startNewRoute(page);
  await tapChart(page, WEST, CORNER, SOUTH);
  await tap(page, 'Save route');
  await expect(shown(page, 'route-row')).toHaveText([/^Route 1.*3 waypoints$/]);

  await untilStored(page, 'WP 3');
  await page.reload();
  await row(page, 'Route 1').click();
  await expect(shown(page, 'route-waypoint')).toHaveText([/^WP 1/, /^WP 2/, /^WP 3/]);
});

test.describe('with saved routes', () => {
  test.beforeEach(async ({ gateway, openExternal }) => {
    gateway.setBoat(BOAT);
    await openExternal('/voyage/routes');
  });

  test('activating opens the chart on the whole route and joins at the nearest leg', async ({
    page,
  }) => {
    await row(page, 'Needles – Cowes').click();
    await tap(page, 'Activate route');
    await expect(shown(page, 'helm-waypoint')).toContainText('Gurnard Ledge');
    await expect(shown(page, 'chart-scale')).toHaveAccessibleName('Scale: 5 NM');

    await page.getByRole('tab', { name: 'Voyage' }).click();
    await tap(page, 'Back');
    await expect(row(page, 'Active')).toHaveText([/^Needles – Cowes/]);
  });

  test('a route is renamed, deleted and brought back', async ({ page }) => {
    await choose(page, 'Needles – Cowes', 'Rename route');
    await field(page, 'Name').fill('Home <by> 6 & $1');
    await page.keyboard.press('Enter');

    await row(page, 'Home <by> 6 & $1').click();
    await choose(page, 'Home <by> 6 & $1', 'Delete route');
    await expect(page.getByText('‘Home <by> 6 & $1’ was deleted.')).toBeVisible();
    await expect(row(page, 'Home')).toHaveCount(0);
    await tap(page, 'Undo');
    await expect(row(page, 'Home')).toContainText('6 waypoints');
  });

  test('an edit of the active route changes that route and the steering', async ({ page }) => {
    await choose(page, 'Cowes – Needles', 'Edit route');
    await tap(page, 'Show the waypoint list');
    await shown(page, 'route-waypoint').filter({ hasText: 'Hamstead Ledge' }).click();
    await tap(page, 'Delete waypoint');
    await tap(page, 'Save route');
    await expect(row(page, 'Cowes – Needles')).toHaveText([/5 waypoints/]);

    await page.getByRole('tab', { name: 'Chart' }).click();
    await expect(shown(page, 'helm-waypoint')).toContainText('Yarmouth Roads');
  });
});

test('a link to a route that is not there leads to the library', async ({ page, openExternal }) => {
  await openExternal('/voyage/routes/gone/edit');
  await tap(page, 'Show all routes');
  await expect(row(page, 'Cowes – Needles')).toBeVisible();
});
