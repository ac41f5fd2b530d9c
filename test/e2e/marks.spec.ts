import { expect, test, VIEWPORTS } from './fixtures';
import { field, tap } from './fixtures/controls';

test('a long press adds a harbour entry, which is edited, restored and steered to', async ({
  page,
  gateway,
  openExternal,
}) => {
  const chart = page.getByTestId('chart').locator('canvas');
  const position = { x: 90, y: 200 };
  gateway.setBoat({ lat: 50.3, lon: -1.4, sogKn: 0, cogDeg: 0 });
  await openExternal('/');
  await expect(page.getByTestId('chart-follow')).toBeChecked();

  await chart.click({ position, delay: 900 });
  await expect(page.getByTestId('held-place')).toContainText(/0\.9\d\s*NM.*2[67]\d°/);
  await tap(page, 'New harbour entry');
  await page.getByRole('radio', { name: 'Fuel dock' }).click();
  await field(page, 'Note').fill('Closes at six');
  await tap(page, 'Save');

  await chart.click({ position });
  await expect(page.getByTestId('mark-sheet')).toContainText(/Fuel dock.*Closes at six/);
  await tap(page, 'Delete');
  await tap(page, 'Undo');
  await chart.click({ position });
  await tap(page, 'Edit');
  await field(page, 'Name').fill('Barge');
  await field(page, 'Position').fill('50 24 N 1 24 W');
  await tap(page, 'Save');

  await tap(page, 'Go to');
  await page.getByTestId('mark-row').filter({ hasText: 'Barge' }).click();
  await expect(page.getByTestId('helm-waypoint')).toHaveText('Barge');
  await expect(page.getByTestId('helm-dtw')).toContainText('6.00');
  gateway.setBoat({ lat: 50.4, lon: -1.4, sogKn: 0, cogDeg: 0 });
  await expect(page.getByTestId('helm-arrived')).toContainText('Cowes – Needles');
  await page.getByTestId('chart-go-to').click({ trial: true });
  await tap(page, 'End track');
  await expect(page.getByTestId('pill-track')).toBeHidden();
  await tap(page, 'Resume route');
  await expect(page.getByTestId('helm-waypoint')).toHaveText('Needles');
  await expect(page.getByTestId('pill-track')).toBeVisible();

  await tap(page, 'Go to');
  await page.getByRole('textbox').fill('lymington');
  await page.getByTestId('place-row').filter({ hasText: 'Lymington' }).click();
  await expect(page.getByTestId('aim')).toContainText('This is the town centre');
  await expect(page.getByTestId('helm-waypoint')).not.toHaveText('Lymington');
  await expect(page.getByTestId('chart-follow')).not.toBeChecked();
  await tap(page, 'Go here');
  await expect(page.getByTestId('helm-waypoint')).toHaveText('Lymington');
  await expect(page.getByTestId('chart-follow')).toBeChecked();
});

test('the ruler measures on the marks chart, beside a rail whose tab lists hold only tabs', async ({
  page,
  gateway,
  openExternal,
}) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  gateway.setBoat({ lat: 50.76, lon: -1.379, sogKn: 6, cogDeg: 240 });
  await openExternal('/voyage/marks');
  await page.getByTestId('chart-ruler').click();
  await page.mouse.click(700, 300);
  await page.mouse.click(900, 300);
  await expect(page.getByTestId('ruler-bearing')).toContainText('090');

  await expect(page.getByTestId('tide-window')).toBeVisible();
  await expect(page.getByRole('tablist').getByRole('button')).toHaveCount(0);
});
