import { expect, test } from './fixtures';
import { field } from './fixtures/controls';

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
