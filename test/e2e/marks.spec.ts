import { expect, test } from './fixtures';

test('a long press adds a harbour entry, which is edited, restored and steered to', async ({
  page,
  gateway,
  openExternal,
}) => {
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  const chart = page.getByTestId('chart').locator('canvas');
  const position = { x: 90, y: 200 };
  gateway.setBoat({ lat: 50.3, lon: -1.4, sogKn: 0, cogDeg: 0 });
  await openExternal('/');
  await expect(page.getByTestId('chart-follow')).toBeChecked();

  await chart.click({ position, delay: 900 });
  await press('New harbour entry');
  await page.getByRole('radio', { name: 'Fuel dock' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Closes at six');
  await press('Save');

  await chart.click({ position });
  await expect(page.getByTestId('mark-sheet')).toContainText(/Fuel dock.*Closes at six/);
  await press('Delete');
  await press('Undo');
  await chart.click({ position });
  await press('Edit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Barge');
  await page.getByRole('textbox', { name: 'Position' }).fill('50 24 N 1 24 W');
  await press('Save');

  await press('Go to');
  await page.getByTestId('mark-row').filter({ hasText: 'Barge' }).click();
  await expect(page.getByTestId('helm-waypoint')).toHaveText('Barge');
  await expect(page.getByTestId('helm-dtw')).toContainText('6.00');
  gateway.setBoat({ lat: 50.4, lon: -1.4, sogKn: 0, cogDeg: 0 });
  await expect(page.getByTestId('helm-arrived')).toBeVisible();
  await press('Done');

  await press('Go to');
  await page.getByRole('textbox').fill('lymington');
  await page.getByTestId('place-row').filter({ hasText: 'Lymington' }).click();
  await expect(page.getByTestId('aim')).toContainText('Approximate');
  await expect(page.getByTestId('helm-waypoint')).not.toHaveText('Lymington');
  await press('Go here');
  await expect(page.getByTestId('helm-waypoint')).toHaveText('Lymington');
});
