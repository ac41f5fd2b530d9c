import type { Page } from '@playwright/test';

import { expect, test, VIEWPORTS } from './fixtures';
import { field, shown, tap } from './fixtures/controls';
import { skipChartDrawing } from './fixtures/graphics';
import { watchProblems } from './fixtures/problems';
import { CORNER, SOUTH, startNewRoute, tapChart, WEST } from './routeSteps';

const SYNC_CALLS = '**/sync/records*';

test.use({ hasTouch: true, viewport: VIEWPORTS.desktop });

async function openSync(page: Page) {
  await page.goto('/settings/sync?scenario=empty');
  for (const step of ['Continue', 'I understand', 'Not now', 'Skip']) await tap(page, step);
}

async function openRoutes(page: Page) {
  await page.getByRole('tab', { name: 'Voyage' }).click();
  await page.getByRole('button', { name: /^Routes/ }).click();
}

async function choose(page: Page, action: string) {
  await page.getByRole('button', { name: /^More actions for Route / }).click();
  await tap(page, action);
}

test('a desktop and a tablet keep the same routes', async ({
  page: desktop,
  browser,
  problems,
}) => {
  test.slow();
  const profile = await browser.newContext({ viewport: VIEWPORTS.tablet });
  await skipChartDrawing(profile);
  await watchProblems(profile, problems);
  const tablet = await profile.newPage();
  const both = (act: (page: Page) => Promise<unknown>) => Promise.all([desktop, tablet].map(act));
  const bothList = (rows: RegExp[]) =>
    both((page) => expect(shown(page, 'route-row')).toHaveText(rows));

  await test.step('a route drawn on the desktop appears on the tablet', async () => {
    await both(openSync);
    await tap(desktop, 'Create a key');
    const key = await shown(desktop, 'sync-key').innerText();
    await openRoutes(desktop);
    await startNewRoute(desktop);
    await tapChart(desktop, WEST, CORNER, SOUTH);
    await tap(desktop, 'Save route');

    await tap(tablet, 'Enter a key');
    await field(tablet, 'Sync key').fill(`Here is the key: ${key.toLowerCase()}`);
    await tap(tablet, 'Start syncing');
    await expect(shown(tablet, 'sync-key')).toHaveText(key);
    await openRoutes(tablet);
    await bothList([/^Route 1.*3 waypoints$/]);
  });

  await test.step('edits made offline on both settle on the later one', async () => {
    // Only the server is cut off: the dev entry has no service worker to serve the app's own files.
    await both((page) => page.route(SYNC_CALLS, (call) => call.abort('internetdisconnected')));
    for (const [name, page] of Object.entries({ desktop, tablet })) {
      await choose(page, 'Rename route');
      await field(page, 'Name').fill(`Route of the ${name}`);
      await page.keyboard.press('Enter');
      await expect(shown(page, 'route-row')).toContainText(name);
    }
    await both((page) => page.unroute(SYNC_CALLS));
    await bothList([/^Route of the tablet/]);
  });

  await test.step('a deleted route stays deleted, and an open draft is not lost to it', async () => {
    await choose(desktop, 'Edit route');
    await choose(tablet, 'Delete route');
    await expect(desktop.getByText('Another device has deleted this route.')).toBeVisible();
    await expect(shown(desktop, 'route-waypoint')).toHaveCount(3);

    await both((page) => page.goto('/voyage/routes?scenario=empty'));
    await expect(shown(desktop, 'sync-badge')).toContainText(/Synced \d\d:\d\d/);
    await both((page) => expect(page.getByText('Tap + to create your first route.')).toBeVisible());
  });

  const unprovoked = problems.splice(0).filter((it) => !it.includes('ERR_INTERNET_DISCONNECTED'));
  expect(unprovoked).toEqual([]);
  await profile.close();
});
