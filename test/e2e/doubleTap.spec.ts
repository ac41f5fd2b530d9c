import { aivdm } from '../../dev/simulator/sentences';
import { expect, test } from './fixtures';
import { button } from './fixtures/controls';
import { BOAT } from './routeSteps';

test.use({ hasTouch: true });

/** The second tap lands a little off, as soon as the first has been answered. */
async function doubleTap(control) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const page = control.page();
  for (const off of [0, 6]) await page.touchscreen.tap(x + width / 2 + off, y + height / 2 + off);
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
}

test('a double tap does not skip the disclaimer', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await doubleTap(button(page, 'Continue'));
  await expect(button(page, 'I understand')).toBeVisible();
});

test('a double tap logs once, and acknowledges one alarm', async ({
  page,
  gateway,
  openExternal,
}) => {
  gateway.setBoat(BOAT);
  await openExternal('/logbook');
  await doubleTap(page.getByTestId('log-anchor'));
  await expect(page.getByTestId('log-entry').filter({ hasText: 'Anchored' })).toHaveCount(1);

  const banner = page.getByTestId('alarm-banner');
  gateway.send(
    ['972000001', '972000002'].map((mmsi) => aivdm({ type: 1, mmsi, ...BOAT })).join(''),
  );
  await expect(banner).toContainText('1 more');
  await doubleTap(page.getByTestId('alarm-acknowledge'));
  await expect(banner).toContainText(/972\s000\s002/);
});
