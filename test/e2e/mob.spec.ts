import { expect, test } from './fixtures';
import { untilStored } from './fixtures/storage';
import { holdMob } from './mobSteps';

const BOAT = { lat: 50.76, lon: -1.379, sogKn: 6, cogDeg: 180 };

test.beforeEach(async ({ page, gateway, openExternal }) => {
  gateway.setBoat(BOAT);
  await openExternal('/safety');
  await expect(page.getByTestId('helm-sog')).toContainText('6.0');
});

test('check 10: a hold freezes the position, counts and logs; 0.7 s does nothing', async ({
  page,
  gateway,
  sounds,
}) => {
  const elapsed = page.getByTestId('mob-elapsed');
  await page.getByTestId('mob-hold').click({ delay: 700 });
  await expect(page.getByTestId('mob-hint')).toHaveText('Hold for 1.5 s');
  // Past the moment at which the hold would have been complete.
  await page.waitForTimeout(1200);
  await expect(elapsed).toBeHidden();

  await holdMob({ page });
  await expect.poll(sounds.repeating).toBe('distress');
  gateway.setBoat({ ...BOAT, lat: 50.759 });
  await expect(page.getByTestId('mob-distance')).toHaveText('111m');
  await expect(page.getByTestId('mob-bearing')).toContainText('000°');
  await expect(page.getByTestId('mob-position')).toContainText('45.60′');
  await expect(elapsed).not.toHaveText(await elapsed.innerText());
  await untilStored(page, '"type":"mob","stage":"started"');

  await page.getByTestId('tab-chart').click();
  await expect(page.getByTestId('helm-waypoint')).toHaveText('Man overboard');
  await expect(page.getByTestId('helm-dtw')).toHaveText('111m');

  await page.getByTestId('tab-safety').click();
  await page.getByTestId('tab-safety').press('Enter');
  await page.getByText('Emergency card').click();
  await expect(page.getByTestId('emergency-call')).toContainText(
    /Man overboardA person fell overboard at \d\d:\d\d\sUTC, in position 50°\s45.6′/,
  );

  await page.reload();
  await page.getByTestId('mob-end').click();
  await page.getByRole('button', { name: 'End MOB', exact: true }).click();
  await expect(page.getByTestId('helm-waypoint')).toBeVisible();
  await expect(page.getByTestId('helm-waypoint')).toHaveText('Hamstead Ledge');
});

for (const key of ['Space', 'Enter']) {
  test(`${key} starts a MOB only when it is held`, async ({ page }) => {
    const button = page.getByTestId('mob-hold');
    await button.press(key);
    await expect(button).toContainText('MOB');
    await page.keyboard.down(key);
    await expect(page.getByTestId('mob-elapsed')).toBeVisible();
  });
}

test('a screen reader’s click starts a MOB at once', async ({ page }) => {
  await page.getByTestId('mob-hold').evaluate((button: HTMLElement) => button.click());
  await expect(page.getByTestId('mob-elapsed')).toBeVisible();
});
