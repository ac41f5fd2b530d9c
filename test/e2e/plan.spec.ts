import { expect, test } from './fixtures';
import { field, shown, tap } from './fixtures/controls';
import { replaceRoutes } from './fixtures/storage';

test('a departure next week is picked, kept with the route, and set back to now', async ({
  page,
  openExternal,
}) => {
  await openExternal('/voyage/plan');
  const departure = page.getByTestId('plan-departure');

  await departure.click();
  await page.getByRole('button', { name: /^Today/ }).press('ArrowDown');
  await page.keyboard.press('Enter');
  await field(page, 'Time of day').fill('1710');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('route-waypoint').first()).toContainText('17:10');
  await expect(page.getByTestId('plan-gate')).toContainText(/Gate (open|closed)/);
  await page.reload();
  await expect(departure).toContainText('17:10');

  await departure.click();
  await page.getByRole('button', { name: 'Leave now' }).click();
  await expect(departure).toContainText('Now,');
});

test('a new departure reaches the rows out of view, their labels and the screens behind', async ({
  page,
  openExternal,
}) => {
  // Ten minutes apart at six knots.
  const waypoints = Array.from({ length: 10 }, (_, n) => ({
    id: `w${n}`,
    name: `WP ${n}`,
    lat: 50 + n / 60.03,
    lon: -4,
  }));
  const stamp = { id: 'north', updatedAt: '2026-06-01T00:00:00Z', deleted: false, sortIndex: 0 };
  await openExternal('/voyage/plan');
  await replaceRoutes(page, [{ ...stamp, name: 'North', plannedSpeedKn: 6, waypoints }]);
  const rows = shown(page, 'route-waypoint');
  async function leaveAt(time) {
    await shown(page, 'plan-departure').click();
    await field(page, 'Time of day').fill(time);
    await tap(page, 'Save');
  }

  await leaveAt('2100');
  await expect(rows.last()).not.toBeInViewport();
  await expect(rows).toContainText(waypoints.map((_, n) => `${21 + Math.floor(n / 6)}:${n % 6}0`));
  await expect(rows.first()).toHaveAccessibleName(/ETA 21:00/);
  await expect(rows.last()).toHaveAccessibleName(/ETA 22:30/);

  await tap(page, 'Show the route');
  await expect(shown(page, 'chart')).toBeVisible();
  await leaveAt('2010');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await expect(rows.first()).toContainText('20:10');
  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: /^Passage plan/ })).toContainText('20:10');
});

test('a dragged waypoint lands on the row under the pointer, past date headings and far down', async ({
  page,
  gateway,
  openExternal,
}) => {
  // A day apart at five knots, so that each row has a date heading.
  const waypoints = Array.from({ length: 40 }, (_, n) => ({
    id: `w${n}`,
    name: `Mark ${n}`,
    lat: -40 + 2 * n,
    lon: -25,
  }));
  const stamp = { id: 'north', updatedAt: '2026-06-01T00:00:00Z', deleted: false, sortIndex: 0 };
  gateway.setBoat({ lat: 50, lon: -4 });
  // High enough that the first rows are clear of the edge at which the list scrolls.
  await page.setViewportSize({ width: 1280, height: 1400 });
  await openExternal('/voyage/routes');
  await replaceRoutes(page, [{ ...stamp, name: 'North', plannedSpeedKn: 5, waypoints }]);
  await shown(page, 'route-row').click();
  const grip = (n) => page.getByRole('slider', { name: new RegExp(`Mark ${n}\\b`) });

  await grip(1).dragTo(grip(3));
  await expect(grip(1)).toHaveAttribute('aria-valuenow', '4');
  await grip(1).dragTo(grip(2));
  await expect(grip(1)).toHaveAttribute('aria-valuenow', '2');

  const { x } = (await grip(0).boundingBox())!;
  await grip(0).hover();
  await page.mouse.down();
  await page.mouse.move(x, 1399);
  await expect(grip(39)).toBeInViewport();
  await page.mouse.up();
  await expect(grip(0)).toHaveAttribute('aria-valuenow', '40');
});

test('a live plan stays with its route when the boat arrives', async ({
  page,
  gateway,
  openExternal,
}) => {
  const live = page.getByRole('switch', { name: 'Live' });
  gateway.setBoat({ lat: 50.662, lon: -1.617, sogKn: 6, cogDeg: 229 });
  await openExternal('/voyage/plan');
  await live.click();
  await expect(shown(page, 'route-waypoint')).toHaveText([/^Needles/]);

  gateway.setBoat({ lat: 50.659, lon: -1.622, sogKn: 6, cogDeg: 229 });
  await expect(live).toBeHidden();
  await expect(page.getByTestId('plan-route')).toContainText('Cowes – Needles');
});
