import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { button, field, fingers, shown, tap } from './fixtures/controls';
import { replaceRoutes, untilStored } from './fixtures/storage';
import { BOAT } from './routeSteps';

test.use({ hasTouch: true, viewport: { width: 360, height: 960 } });

const entry = (page: Page, name: string) =>
  shown(page, 'library-entry').filter({ has: page.getByText(name, { exact: true }) });

async function pointOn(page: Page, name: string, share = 0.5) {
  const { x, y, height } = (await entry(page, name).boundingBox())!;
  return { x: x + 14, y: y + height * share };
}

const numbered = (count: number, waypointCount: number) =>
  Array.from({ length: count }, (_, n) => ({
    id: `r${n}`,
    name: `Passage ${n}`,
    sortIndex: n,
    updatedAt: '2026-06-01T00:00:00Z',
    deleted: false,
    waypoints: Array.from({ length: waypointCount }, (_, i) => ({
      id: `w${i}`,
      name: `WP ${i + 1}`,
      lat: 50 + n / 100,
      lon: i / 500,
    })),
  }));

test.beforeEach(async ({ gateway, openExternal }) => {
  gateway.setBoat(BOAT);
  await openExternal('/voyage/routes');
});

test('a route moves between folders by mouse and by keyboard', async ({ page }) => {
  const from = await pointOn(page, 'Hamble – Bembridge');
  const to = await pointOn(page, 'Needles – Cowes', 0.8);
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x + 100, to.y, { steps: 4 });
  await expect(entry(page, 'Needles – Cowes').getByTestId('drop-mark')).toBeVisible();
  await page.mouse.up();
  await expect(shown(page, 'route-row')).toHaveText([/^Needles/, /^Hamble/, /^Cowes/, /^Lym/]);
  await tap(page, 'Undo');
  await expect(shown(page, 'route-row')).toHaveText([/^Needles/, /^Cowes/, /^Lym/, /^Hamble/]);

  await button(page, 'More actions for Needles – Cowes').press('Enter');
  await button(page, 'Move route').press('Enter');
  await page.getByRole('radio', { name: 'Day sails' }).press('Space');
  await button(page, 'Move down').press('Enter');
  await expect(page.getByText('Number 2 of 2 in the list')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(shown(page, 'route-row')).toHaveText([/^Cowes/, /^Lym/, /^Needles/, /^Hamble/]);
  await page.getByRole('button', { name: /^Day sails/, expanded: true }).press('Enter');
  await expect(shown(page, 'route-row')).toHaveText([/^Cowes/, /^Hamble/]);
});

test('a finger carries a route far down a list of 500, which scrolls by itself', async ({
  page,
}) => {
  await replaceRoutes(page, numbered(500, 2));
  const touch = await fingers(page);
  const from = await pointOn(page, 'Passage 0');
  const list = (await shown(page, 'library-list').boundingBox())!;
  expect(await shown(page, 'route-row').count()).toBeLessThan(50);

  await touch('touchStart', from);
  await touch('touchMove', { x: from.x, y: list.y + list.height });
  await expect
    .poll(() => shown(page, 'library-list').evaluate(({ scrollTop }) => scrollTop))
    .toBeGreaterThan(4 * list.height);
  await touch('touchMove', { x: from.x, y: list.y + list.height / 2 });
  const marked = shown(page, 'library-entry').filter({ has: page.getByTestId('drop-mark') });
  await expect
    .poll(async () => (await marked.boundingBox())!.y)
    .toBeLessThanOrEqual(list.y + list.height / 2 + 1);
  const neighbour = (await marked.innerText()).match(/Passage \d+/)![0];
  await touch('touchEnd');

  await expect(entry(page, 'Passage 0')).toBeInViewport();
  const [moved, beside] = [await pointOn(page, 'Passage 0'), await pointOn(page, neighbour)];
  expect(Math.abs(moved.y - beside.y)).toBeLessThan(100);
});

test('two routes are joined at their shared waypoint, unless that passes 2,000', async ({
  page,
}) => {
  await tap(page, 'More actions for Cowes – Needles');
  await tap(page, 'Join with another route');
  await shown(page, 'route-choice').first().click();
  await expect(page.getByText('The routes meet at Needles.')).toBeVisible();
  await tap(page, 'Swap the order');
  await expect(page.getByText('The routes meet at Cowes.')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Needles – Cowes + Cowes – Needles');
  await tap(page, 'Save as a new route');
  await expect(entry(page, 'Needles – Cowes + Cowes – Needles')).toContainText('11 waypoints');
  await untilStored(page, 'Cowes + Cowes');

  await replaceRoutes(page, numbered(2, 1001));
  await tap(page, 'More actions for Routes');
  await tap(page, 'Join routes');
  for (const name of ['Passage 0', 'Passage 1'])
    await shown(page, 'route-choice').filter({ hasText: name }).click();
  await expect(page.getByText('A route can have at most 2,000 waypoints.')).toBeVisible();
  await field(page, 'Name').press('Enter');
  await expect(button(page, 'Save as a new route')).toBeDisabled();
});

test('the longest name can be reversed, and fits a small screen as a title', async ({ page }) => {
  const name = 'Von Kiel-Holtenau durch den Großen Belt bis nach Skagen Havn';
  await replaceRoutes(page, [{ ...numbered(1, 2)[0], name }]);
  await tap(page, `More actions for ${name}`);
  await tap(page, 'Reverse route');
  await expect(page.getByRole('heading', { name: /\(reversed\)/ })).toBeVisible();
  await tap(page, 'Back');
  await expect(shown(page, 'route-row')).toHaveText([/^Von Kiel.*\(reversed\)/, /Havn/]);

  await shown(page, 'route-row').last().click();
  await page.setViewportSize({ width: 640, height: 360 });
  const title = page.getByRole('heading', { name });
  await expect.poll(async () => (await title.boundingBox())?.x).toBeGreaterThan(320);
  expect((await title.boundingBox())!.height).toBeLessThan(70);
});
