import { expect, test } from './fixtures';
import { field, shown, tap } from './fixtures/controls';
import { BOAT } from './routeSteps';
import { BEACON } from './walker/traffic';

// The smallest window that has the menu bar.
test.use({ viewport: { width: 1280, height: 600 } });

const item = (page, name: string) => page.getByRole('menuitem', { name, exact: true });

test('menus work by keyboard, and act on the route in view', async ({ page, openExternal }) => {
  await openExternal('/voyage/routes');
  await item(page, 'File').press('ArrowDown');
  await expect(item(page, 'New route')).toBeFocused();
  await expect(item(page, 'Export route as GPX')).toBeDisabled();
  await page.keyboard.press('ArrowLeft');
  await expect(page.getByRole('menu', { name: 'Help' })).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await expect(item(page, 'Keyboard shortcuts')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Keyboard shortcuts' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(item(page, 'Help')).toBeFocused();

  await shown(page, 'route-row').filter({ hasText: 'Cowes – Needles' }).first().click();
  await page.getByRole('slider').first().press('End');
  await expect(shown(page, 'route-waypoint').last()).toContainText('Cowes');
  await page.keyboard.press('Control+z');
  await expect(shown(page, 'route-waypoint').first()).toContainText('Cowes');

  await item(page, 'Edit').click();
  await item(page, 'Rename route').click();
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('near 1-2?\n');
  await expect(page.getByRole('heading', { name: 'near 1-2?' })).toBeVisible();
  const download = page.waitForEvent('download');
  await page.keyboard.press('Control+e');
  expect((await download).suggestedFilename()).toMatch(/^near.*\.gpx$/);
  await page.keyboard.press('j');
  await expect(page.getByRole('dialog', { name: 'Join routes' })).toContainText('near 1-2?');
  // Under a sheet, neither a key nor a menu acts.
  await page.keyboard.press('Shift+D');
  await item(page, 'View').click();
  await expect(item(page, 'Night mode')).toBeDisabled();
  await page.keyboard.press('Escape');
  await tap(page, 'Close');
  await item(page, 'View').click();
  await expect(page.getByRole('menuitemcheckbox', { name: 'Night mode' })).not.toBeChecked();
  await page.keyboard.press('Escape');

  await item(page, 'Edit').click();
  await item(page, 'Reverse route').click();
  await item(page, 'Edit').click();
  await item(page, 'Edit route').click();
  // The reversal's toast is still there, but lies before the edit.
  await item(page, 'Edit').click();
  await expect(item(page, 'Undo')).toBeDisabled();
  await page.keyboard.press('Escape');
  await item(page, 'File').click();
  await expect(item(page, 'Save route')).toBeEnabled();
  await expect(item(page, 'New route')).toBeDisabled();
});

test('an alarm closes the menu, and one click acknowledges it past an open one', async ({
  page,
  gateway,
  openExternal,
}) => {
  gateway.setBoat(BOAT);
  await openExternal('/safety');
  await item(page, 'File').click();
  const mob = (await page.getByTestId('mob-hold').first().boundingBox())!;
  await expect(page.getByTestId('mob-hold').first()).toBeInViewport({ ratio: 1 });
  expect((await page.getByRole('menu').boundingBox())!.x).toBeGreaterThan(mob.x + mob.width);

  gateway.setTraffic(BEACON);
  await expect(page.getByTestId('alarm-banner')).toBeVisible();
  await expect(page.getByRole('menu')).toBeHidden();
  await item(page, 'Help').click();
  await page.getByTestId('alarm-acknowledge').click();
  await expect(page.getByTestId('alarm-banner')).toBeHidden();
});

test('files dropped on the window are imported in turn', async ({ page, openExternal }) => {
  await openExternal('/voyage/routes');
  const dataTransfer = await page.evaluateHandle(() => {
    const points = '<rtept lat="54.4" lon="10.2"/><rtept lat="54.8" lon="10.5"/>';
    const files = new DataTransfer();
    files.items.add(new File([`<gpx><rte><name>Ærø</name>${points}</rte></gpx>`], 'TRIP.GPX'));
    files.items.add(new File(['Milk, eggs'], 'stores.txt'));
    return files;
  });
  await page.getByRole('menubar').dispatchEvent('dragenter', { dataTransfer });
  await expect(page.getByText('Drop GPX files here')).toBeVisible();
  await page.getByRole('menubar').dispatchEvent('drop', { dataTransfer });
  await tap(page, 'Add 1 item');
  await expect(page.getByText('This is not a GPX file.')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByText('Drop GPX files here')).toBeHidden();
  await expect(page.getByTestId('route-row').filter({ hasText: 'Ærø' })).toHaveCount(1);
});
