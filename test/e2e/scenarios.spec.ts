import { expect, SIMULATOR_TAG, test } from './fixtures';
import { field, tap } from './fixtures/controls';
import { untilStored } from './fixtures/storage';

test.describe('the default scenario', { tag: SIMULATOR_TAG }, () => {
  const flip = (page, name) => page.getByRole('switch', { name, exact: true }).click();

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    for (const button of ['Continue', 'I understand', 'Continue', 'Save']) await tap(page, button);
    await expect(page.getByTestId('helm-waypoint')).toHaveText('Hamstead Ledge');
    await tap(page, 'Simulator');
  });

  test('leads to a boat under way in traffic, which obeys the panel', async ({ page }) => {
    await expect(page.getByTestId('helm-sog')).toContainText('6.4');
    await expect(page.getByTestId('helm-rest')).toContainText('86');
    await expect(page.getByTestId('pill-ais')).toHaveText('AIS 13');
    await expect(page.getByTestId('chart-credits')).toContainText('Simulated');

    await field(page, 'Course').fill('250');
    await field(page, 'Speed').fill('8');
    await field(page, 'Put the boat at').fill('50.734 -1.45');
    await tap(page, 'Set');
    await expect(page.getByTestId('helm-sog')).toContainText('8.0');
    await expect(page.getByTestId('helm')).toContainText('COG 250°');
    await expect(page.getByTestId('helm-waypoint')).toHaveText('Yarmouth Roads');

    await tap(page, 'Start again');
    await expect(page.getByTestId('helm-waypoint')).toHaveText('Hamstead Ledge');
    await tap(page, 'Low tank');
    await expect(page.getByTestId('alarm-banner')).toContainText('Low fuel');
  });

  test('burns the same fuel per mile when time runs faster', async ({ page }) => {
    await field(page, 'Speed').fill('12.8');
    await tap(page, 'Set');
    const figure = async (name) => parseFloat(await page.getByTestId(`helm-${name}`).innerText());
    await flip(page, 'Time ×30');
    await expect.poll(() => figure('dtw'), { intervals: [200], timeout: 60_000 }).toBeLessThan(1.9);
    await flip(page, 'Time ×1');

    // Twice 6.4 kn takes eight times 3.1 L/h. The leg began with 2.70 NM to go and 86 L.
    const litresPerNm = (8 * 3.1) / 12.8;
    await expect(async () => {
      const expectedL = 86 - (2.7 - (await figure('dtw'))) * litresPerNm;
      expect(Math.abs((await figure('rest')) - expectedL)).toBeLessThan(0.8);
    }).toPass({ timeout: 10_000 });
  });
});

test('a scenario outlasts a deep link, moving about, going back and a reload', async ({
  page,
  gateway,
  openExternal,
}) => {
  const query = `?scenario=external&port=${gateway.port}`;
  gateway.setBoat({ lat: 50.76, lon: -1.379, sogKn: 3.3 });
  await openExternal('/voyage/routes');
  await page.getByTestId('route-row').first().click();
  await expect(page).toHaveURL(
    ({ pathname, search }) => pathname !== '/voyage/routes' && search === query,
  );
  await page.goBack();
  await expect(page).toHaveURL(`/voyage/routes${query}`);

  await page.getByTestId('tab-safety').click();
  await expect(page).toHaveURL(`/safety${query}`);
  await page.reload();
  await page.getByTestId('tab-chart').click();
  await expect(page.getByTestId('helm-sog')).toContainText('3.3');
});

test('a second tab takes over what the first saved, and another scenario sees none of it', async ({
  page,
  context,
  gateway,
  openExternal,
}) => {
  await openExternal('/voyage/vessel');
  const second = await context.newPage();
  await second.goto('/voyage/vessel?scenario=empty');
  await expect(second.getByText('Welcome aboard')).toBeVisible();
  await second.goto(page.url());
  await expect(second.getByText('already open in another tab')).toBeVisible();
  expect(gateway.clientCount()).toBe(1);

  await page.getByRole('switch', { name: 'Engine' }).uncheck();
  await untilStored(page, '"engineSwitch":false');
  await page.close();
  await expect(second.getByRole('switch', { name: 'Engine' })).not.toBeChecked();
});
