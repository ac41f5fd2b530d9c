import { expect, test } from './fixtures';

test('a departure is picked, kept with the route, and set back to now once it has passed', async ({
  page,
  openExternal,
}) => {
  await openExternal('/voyage/plan');
  const departure = page.getByTestId('plan-departure');
  const saveAt = async (time: string) => {
    await page.getByRole('textbox', { name: 'Time of day' }).fill(time);
    await page.getByRole('button', { name: 'Save' }).click();
  };

  await departure.click();
  await saveAt('0:00');
  await page.getByRole('button', { name: 'Leave now' }).click();
  await expect(departure).toContainText('Now,');

  await departure.click();
  await page
    .getByRole('grid')
    .getByRole('button', { name: /^Today/ })
    .press('ArrowDown');
  await page.keyboard.press('Enter');
  await saveAt('1710');
  await expect(page.getByTestId('route-waypoint').first()).toContainText('17:10');
  await expect(page.getByTestId('plan-gate')).toContainText(/Gate (open|closed)/);
  await page.reload();
  await expect(departure).toContainText('17:10');
});
