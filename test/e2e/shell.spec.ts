import { aivdm } from '../../dev/simulator/sentences';
import { expect, test, VIEWPORTS } from './fixtures';

const BOAT = { lat: 50.76, lon: -1.379, sogKn: 6, cogDeg: 240 };
const report = (mmsi) => aivdm({ type: 1, mmsi, lat: 50.75, lon: -1.38 });
const pathOf = (page) => () => new URL(page.url()).pathname;

for (const [link, behind] of [
  ['/voyage/vessel', '/voyage'],
  ['/safety/ais', '/safety'],
  ['/settings', '/'],
]) {
  test(`the back arrow leads from a link to ${link} to ${behind}`, async ({
    page,
    openExternal,
  }) => {
    await openExternal(link);
    await page.getByRole('button', { name: 'Back' }).click();
    await expect.poll(pathOf(page)).toBe(behind);
  });
}

test('a figure opens its subject, with its area behind it', async ({ page, openExternal }) => {
  await openExternal();
  await page.getByTestId('helm-rest').click();
  await expect.poll(pathOf(page)).toBe('/voyage/vessel');
  await expect(page).toHaveTitle('Voyage · Alidade');
  await expect(page.getByTestId('helm-rest')).toBeHidden();
  await page.getByRole('tab', { name: 'Voyage' }).click();
  await expect.poll(pathOf(page)).toBe('/voyage');

  await page.getByRole('tab', { name: 'Safety' }).click();
  await expect.poll(pathOf(page)).toBe('/safety');
  await page.goBack();
  await expect(page).toHaveTitle('Voyage · Alidade');
});

test('going back retraces the steps between areas', async ({ page, openExternal }) => {
  const tap = (id) => () => page.getByTestId(id).click();
  const press = (name) => () => page.getByRole('button', { name }).click();
  await openExternal();
  for (const [step, path] of [
    [tap('helm-rest'), '/voyage/vessel'],
    [press('Back'), '/'],
    [tap('helm-rest'), '/voyage/vessel'],
    [() => page.goBack(), '/'],
    [() => page.goForward(), '/voyage/vessel'],
    [press('Edit vessel'), '/voyage/vessel/edit'],
    [press('Back'), '/voyage/vessel'],
    [press('Back'), '/'],
    [tap('tab-voyage'), '/voyage'],
    [press(/^Routes/), '/voyage/routes'],
    [tap('tab-chart'), '/'],
    [tap('tab-voyage'), '/voyage/routes'],
    [() => page.goBack(), '/'],
    [() => page.goBack(), '/voyage/routes'],
    [() => page.goBack(), '/voyage'],
  ]) {
    await step();
    await expect(page).toHaveTitle(path === '/' ? /^Chart/ : /^Voyage/);
    await expect.poll(pathOf(page)).toBe(path);
  }
});

test('a target on the Safety hub opens that target', async ({ page, gateway, openExternal }) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  gateway.setTraffic(report('235000001'), report('235000002'));
  await openExternal('/safety');
  await page.getByRole('button', { name: /235\s000\s002/ }).click();
  await expect(page.getByRole('heading', { name: /235\s000\s002/ })).toBeVisible();
});

test('a second tab waits, and starts when the first closes', async ({
  page,
  context,
  openExternal,
}) => {
  await openExternal();
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByText('already open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByTestId('helm-sog')).toBeVisible();
});

test('alarms lift the dimming, stand above a sheet, and stay once acknowledged', async ({
  page,
  gateway,
  openExternal,
}) => {
  gateway.setBoat(BOAT);
  await openExternal();
  await page.getByTestId('chart-night').click();
  await page.getByRole('slider').press('Home');
  const dimming = page.getByTestId('night-dimming');
  await expect(dimming).toHaveCSS('opacity', '0.9');

  gateway.setTraffic(report('972000001'), report('972000002'));
  const banner = page.getByTestId('alarm-banner');
  await expect(banner).toContainText('1 more alarm');
  await expect(dimming).toHaveCSS('opacity', '0.3');
  await page.getByTestId('alarm-acknowledge').click();
  await expect(banner).toContainText('972 000 002');
  await page.getByTestId('alarm-acknowledge').click();
  await expect(banner).toBeHidden();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(dimming).toHaveCSS('opacity', '0.9');

  await expect(page.getByTestId('notices')).toContainText('972 000 001');
  await page.getByRole('button', { name: 'Show 1 more notice' }).click();
  await page.getByTestId('notice-distress-972000002').click();
  await expect.poll(pathOf(page)).toBe('/safety/ais');
  await expect(page.getByRole('dialog')).toContainText('972 000 002');
  await page.getByRole('button', { name: 'Show 1 more notice' }).click();
  await page.getByTestId('notice-distress-972000001').click();
  await expect(page.getByRole('dialog')).toContainText('972 000 001');
});
