import { expect, test } from './fixtures';

test('the emergency card holds its position still until it is updated', async ({
  page,
  gateway,
  openExternal,
}) => {
  const call = page.getByTestId('emergency-call');
  gateway.setBoat({ lat: 50.76, lon: -1.38 });
  await openExternal('/safety/emergency?nature=mob');
  await expect(call).toContainText('Man overboard');
  await expect(call).toContainText('50° 45.6′ N');

  gateway.setBoat({ lat: 50.77, lon: -1.38 });
  await page.getByRole('radio', { name: 'Fire' }).click();
  await expect(call).toContainText('Fire on board');
  await expect(page.getByText(/UTC · ([3-9]|\d\d)\ss ago/)).toBeVisible();
  await expect(call).toContainText('50° 45.6′ N');

  await page.getByRole('radio', { name: 'Fire' }).press('Enter');
  await expect(call).toContainText('[nature of distress]');

  await expect(async () => {
    await page.getByRole('button', { name: 'Update position' }).click();
    expect(await call.textContent()).toContain('four six decimal two minutes north');
  }).toPass();
});
