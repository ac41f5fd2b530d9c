import { expect, SIMULATOR_TAG, test } from './fixtures';
import { field, tap } from './fixtures/controls';

const UNDER_WAY = { lat: 50.76, lon: -1.379, sogKn: 6.4, cogDeg: 240 };

test('check 5: running the tank from 16 L down to 14 L warns once', async ({
  page,
  gateway,
  openExternal,
  sounds,
}) => {
  gateway.setBoat(UNDER_WAY);
  await openExternal('/voyage/vessel');
  const engine = page.getByRole('switch', { name: 'Engine' });
  const level = page.getByTestId('tank-level');
  const litres = async () => parseFloat(await level.innerText());
  const banner = page.getByTestId('alarm-banner');
  await engine.click();

  await tap(page, 'Edit vessel');
  await field(page, 'Tank capacity').fill('100');
  // A litre every three seconds.
  await field(page, 'Fuel use').fill('1200');
  await tap(page, 'Save');
  await page.getByRole('button', { name: 'Correct the fuel level' }).click();
  await field(page, 'In the tank now').fill('16');
  await tap(page, 'Save');
  await expect(level).toHaveText('16of 100 L');
  await expect(banner).toBeHidden();

  await engine.click();
  await expect.poll(litres).toBeLessThanOrEqual(14);
  await expect(banner).toContainText('Low fuel');
  await expect.poll(litres).toBeLessThanOrEqual(13);
  expect(sounds.played().filter((tone) => tone === 'warning')).toHaveLength(1);
  expect(sounds.repeating()).toBeNull();
});

test(
  'check 6: 60 L taken on for 50 L calculated gives the factor 1.2',
  { tag: SIMULATOR_TAG },
  async ({ page }) => {
    await page.goto('/voyage/vessel');
    for (const button of ['Continue', 'I understand', 'Continue', 'Skip']) await tap(page, button);
    await tap(page, 'Simulator');
    await tap(page, '50 L used');
    await expect(page.getByTestId('tank-level')).toHaveText('50of 100 L');

    await tap(page, 'Refuel');
    await expect(page.getByRole('switch', { name: 'Filled to full' })).toBeChecked();
    await field(page, 'Fuel taken on').fill('60');
    await expect(page.getByTestId('new-factor')).toHaveText('1.20');
    await expect(page.getByTestId('calibration-factor')).toHaveText('1.00');

    await tap(page, 'Record refuelling');
    await expect(page.getByTestId('calibration-factor')).toHaveText('1.20');
    await expect(page.getByTestId('tank-level')).toHaveText('100of 100 L');
  },
);

test('a part fill adds its litres and says why the factor stays', async ({
  page,
  openExternal,
}) => {
  await openExternal('/voyage/vessel');
  await tap(page, 'Refuel');
  await field(page, 'Fuel taken on').fill('10');
  const doubt = page.getByText('the tank has room for 34 L');
  await expect(doubt).toBeVisible();
  await page.getByRole('switch', { name: 'Filled to full' }).click();
  await expect(doubt).toBeHidden();
  await expect(page.getByText('The factor stays at 1.00. This top-up')).toBeVisible();

  await field(page, 'Fuel taken on').fill('200');
  await tap(page, 'Record refuelling');
  await expect(field(page, 'Fuel taken on')).toHaveAccessibleDescription('Enter at most 120 L.');
  await field(page, 'Fuel taken on').fill('20');
  await tap(page, 'Record refuelling');
  await expect(page.getByTestId('tank-level')).toHaveText('106of 120 L');
});
