import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { button, field, shown, tap } from './fixtures/controls';
import {
  BOAT,
  CORNER,
  dragOnChart,
  pressChart,
  SOUTH,
  startNewRoute,
  tapChart,
  WEST,
} from './routeSteps';

// A small window that still has the legs beside the chart.
test.use({ viewport: { width: 960, height: 620 }, hasTouch: true });

/** Each row as its name and the bearing that leads to it. */
const expectLegs = (page: Page, rows: string[]) =>
  expect(shown(page, 'route-waypoint')).toHaveText(
    rows.map((row) => new RegExp(`^${row.replace(', ', '')}[\\d.]*$`)),
  );

test.beforeEach(async ({ page, gateway, openExternal }) => {
  gateway.setBoat(BOAT);
  await openExternal('/voyage/routes');
  await startNewRoute(page);
  await expect(shown(page, 'chart-scale')).toHaveAccessibleName('Scale: 1 NM');
});

test('saving needs two waypoints, and a long press sets one too', async ({ page }) => {
  const rule = page.getByText('Saving needs at least two waypoints.');
  await tapChart(page, WEST);
  await expectLegs(page, ['WP 1']);
  await expect(button(page, 'Save route')).toBeDisabled();
  await expect(rule).toBeVisible();

  await pressChart(page, CORNER);
  await expect(button(page, 'Save route')).toBeEnabled();
  await page.mouse.up();
  await expect(rule).toBeHidden();
  await expectLegs(page, ['WP 1', 'WP 2, 090°']);
});

test('a drag, an insert and a delete change the legs, and each can be undone', async ({ page }) => {
  const drawn = ['WP 1', 'WP 2, 090°', 'WP 3, 180°'];
  const dragged = ['WP 1', 'WP 2, 180°', 'WP 3, 090°'];
  const inserted = ['WP 1', 'WP 2, 180°', 'WP 3, 180°', 'WP 4, 090°'];
  const movedCorner = [WEST[0], SOUTH[1]] as const;

  await tapChart(page, WEST, CORNER, SOUTH);
  await expectLegs(page, drawn);
  await dragOnChart(page, CORNER, movedCorner);
  await expectLegs(page, dragged);
  await tapChart(page, [WEST[0], (WEST[1] + SOUTH[1]) / 2]);
  await expectLegs(page, inserted);
  await tapChart(page, WEST);
  await tap(page, 'Delete waypoint');
  await expectLegs(page, dragged);

  await tap(page, 'Undo');
  await expectLegs(page, inserted);
  await page.keyboard.press('Control+z');
  await expectLegs(page, dragged);
  await page.keyboard.press('Control+z');
  await expectLegs(page, drawn);
});

test('the wind and the key for the whole route follow what has been drawn', async ({ page }) => {
  await tapChart(page, WEST, CORNER);
  await expectLegs(page, ['WP 1', 'WP 2, 090°']);
  await page.keyboard.press('0');
  await expect(shown(page, 'chart-scale')).toHaveAccessibleName('Scale: 0.5 NM');

  await shown(page, 'chart-layers').click();
  await page.getByTestId('wind-layer').click();
  await expect(shown(page, 'wind-bar')).toContainText('Simulated');
});

test('a drag on a leg’s + inserts in one step, and a row’s grip reorders', async ({ page }) => {
  await tapChart(page, WEST, SOUTH);
  await expectLegs(page, ['WP 1', 'WP 2, 135°']);
  await dragOnChart(page, [(WEST[0] + SOUTH[0]) / 2, (WEST[1] + SOUTH[1]) / 2], CORNER);
  await expectLegs(page, ['WP 1', 'WP 2, 090°', 'WP 3, 180°']);

  const grips = page.getByRole('slider');
  await grips.first().dragTo(grips.last());
  await expectLegs(page, ['WP 1', 'WP 2, 180°', 'WP 3, 315°']);
  await grips.first().press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expectLegs(page, ['WP 1', 'WP 2, 315°', 'WP 3, 090°']);

  for (let step = 0; step < 4; step++) await tap(page, 'Undo');
  await expectLegs(page, ['WP 1', 'WP 2, 135°']);
});

test('the ruler measures without changing the route, until Escape', async ({ page }) => {
  await page.getByRole('switch', { name: 'Ruler' }).click();
  await tapChart(page, WEST, CORNER);
  await expect(shown(page, 'ruler-bearing')).toHaveText('090°T');
  const lengthNm = async () => parseFloat(await shown(page, 'ruler-distance').innerText());
  const sideNm = await lengthNm();
  await tapChart(page, SOUTH);
  await expect(shown(page, 'ruler-bearing')).toHaveText('180°T');
  expect(await lengthNm()).toBeCloseTo(2 * sideNm, 1);
  await dragOnChart(page, SOUTH, [WEST[0], SOUTH[1]]);
  await expect(shown(page, 'ruler-bearing')).toHaveText('225°T');
  await page.keyboard.press('Control+z');
  await expect(shown(page, 'ruler-bearing')).toHaveText('090°T');

  await page.keyboard.press('Escape');
  await expect(page.getByTestId('ruler')).toBeHidden();
  await tapChart(page, WEST, CORNER);
  await expect(shown(page, 'route-waypoint')).toHaveText(['WP 1', `WP 2090°${sideNm.toFixed(1)}`]);
});

test('the editor opens on the boat, and a tap on a waypoint renames it', async ({ page }) => {
  await tapChart(page, [0, 0], [100, 0]);
  await expectLegs(page, ['WP 1', 'WP 2, 090°']);
  await tapChart(page, [0, 0]);
  await expect(field(page, 'Position')).toHaveValue(/^50°\s45\.\d+′\sN, 001°\s22\.\d+′\sW$/);

  await field(page, 'Name').fill('x'.repeat(61));
  await page.keyboard.press('Enter');
  await expect(page.getByText('Use at most 60 characters.')).toBeVisible();
  // In a sheet the keys undo typing, and leave the route alone.
  await page.keyboard.press('Control+z');
  await field(page, 'Name').fill(' Lepe Spit ');
  await page.keyboard.press('Enter');
  await expectLegs(page, ['Lepe Spit', 'WP 2, 090°']);
});

test('a route can be typed, and a position out of range is refused', async ({ page }) => {
  async function enter(position: string) {
    await field(page, 'Position').fill(position);
    await page.keyboard.press('Enter');
  }
  await button(page, 'Add by coordinates').press('Enter');
  await enter('91 -1.3');
  await expect(page.getByText('Latitude cannot be more than 90°.')).toBeVisible();
  await enter('50.7 -1.3');
  await button(page, 'Add by coordinates').press('Enter');
  await enter('50°48′N 1°12′W');

  await shown(page, 'route-waypoint').nth(1).press('Enter');
  await button(page, 'Insert a waypoint before').press('Enter');
  await expect(page.getByRole('dialog', { name: 'New waypoint' })).toBeVisible();
  await enter('50,8 N 1,3 W');
  await expect(shown(page, 'route-waypoint')).toHaveText(['WP 1', 'WP 2000°6.0', 'WP 3090°3.8']);
});

test('a draft outlasts a look at another area, and leaving it asks first', async ({ page }) => {
  await tapChart(page, WEST, CORNER);
  await page.getByRole('tab', { name: 'Safety' }).click();
  await page.keyboard.press('Control+z');
  await page.getByRole('tab', { name: 'Voyage' }).click();
  await expectLegs(page, ['WP 1', 'WP 2, 090°']);

  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await expectLegs(page, ['WP 1', 'WP 2, 090°']);

  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(button(page, 'New route')).toBeVisible();
  await expect(page.getByText('Route 1')).toHaveCount(0);
});

test('the browser’s back button asks too', async ({ page }) => {
  await tapChart(page, WEST);
  await expectLegs(page, ['WP 1']);
  await page.goBack();
  await tap(page, 'Keep editing');
  await expectLegs(page, ['WP 1']);
});
