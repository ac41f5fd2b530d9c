import { expect, SIMULATOR_TAG, test } from './fixtures';
import { field, tap } from './fixtures/controls';
import { untilStored } from './fixtures/storage';
import { locate } from './walker/entry';

test(
  'check 11: downloaded tides show offline with their age',
  { tag: SIMULATOR_TAG },
  async ({ page }) => {
    const curve = page.getByRole('slider', { name: 'Tide curve' });
    await page.goto('/voyage/weather');
    for (const button of ['Continue', 'I understand', 'Continue', 'Save']) await tap(page, button);
    await expect(curve).toBeVisible();
    const download = page.waitForResponse(/\/tides\?.*days=8/);
    await tap(page, 'Download 7 days');
    await expect(page.getByText('Tide and wind are stored for use offline.')).toBeVisible();
    await untilStored(page, (await (await download).json()).validUntil);

    await tap(page, 'Simulator');
    await page.getByRole('switch', { name: 'Offline' }).click();
    await page.reload();
    await expect(curve).toHaveAttribute('aria-valuetext', /^Now · \d\d:\d\d · .+ metres?$/);
    await expect(page.getByTestId('tide-age')).toHaveText(/^Downloaded (just now|.+ago)/);
    await expect(page.getByTestId('tide-gate')).toHaveText(/Hurst Narrows(Open|Closed) now/);

    for (let day = 0; day < 5; day++) await tap(page, 'A day later');
    await curve.press('ArrowRight');
    await expect(curve).toHaveAttribute('aria-valuenow', '10');
    await curve.click();
    await expect(curve).toHaveAttribute('aria-valuenow', /^1[23]\d0$/);
    await expect(page.getByTestId('tide-height')).toHaveText(/\d\.\d/);

    await tap(page, 'Choose a place');
    await field(page, 'Search').fill('Lisbo');
    await page
      .getByRole('button', { name: /^Lisbo/ })
      .first()
      .click();
    await expect(page.getByTestId('no-tide')).toContainText('No data offline');
  },
);

test('a waypoint becomes a tidal gate at a station found by name', async ({
  page,
  openExternal,
}) => {
  await openExternal('/voyage/routes');
  await page.getByTestId('route-row').filter({ hasText: 'Lymington' }).click();
  for (const key of [
    'routes.edit',
    'routes.editor.showList',
    '#route-waypoint',
    'tides.form.gate',
  ]) {
    await locate(page, key).click();
  }
  const steady = page.getByRole('radio', { name: /Nearest with regular tides/ });
  await expect(steady).toBeChecked();
  await page.getByRole('radio', { name: /Nearest tide station.+away/ }).click();
  await expect(page.getByText(/some high waters are double or flat/)).toBeVisible();
  await field(page, 'Find a station by name').fill('dover');
  await page.getByRole('radio', { name: /^Dover.+GB/ }).click();
  await page.getByRole('radio', { name: 'Low water' }).click();
  await field(page, 'Closes at LW').fill('13');
  await tap(page, 'Done');
  await expect(field(page, 'Closes at LW')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Closes at LW').fill('2,5');
  await tap(page, 'Opens at LW: before or after');
  await tap(page, 'Done');
  await locate(page, 'routes.editor.save').click();
  await untilStored(page, 'gbr-bodc","reference":"LW","hoursBefore":-1,"hoursAfter":2.5');
});

test('a typed waypoint can be a gate at once, with a station near the typed position', async ({
  page,
  openExternal,
}) => {
  await openExternal('/voyage/routes');
  for (const key of ['routes.new', 'routes.editor.byCoordinates', 'tides.form.gate'])
    await locate(page, key).click();
  await expect(field(page, 'Position')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Position').fill('49 41N 1 39W');
  await locate(page, 'tides.form.gate').click();
  await expect(page.getByRole('radio', { name: /Cherbourg/ })).toBeChecked();
});
