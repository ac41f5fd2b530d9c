import { readFile } from 'node:fs/promises';

import { expect, test } from './fixtures';
import { openLibraryMenu, pickGpx, PLOTTER_FILE } from './gpxSteps';
import { holdMob } from './mobSteps';

test('a picked file is added, and an export of everything then holds nothing new', async ({
  page,
  openExternal,
}) => {
  await openExternal('/voyage/routes');
  await pickGpx(page, PLOTTER_FILE);
  await page.getByRole('button', { name: 'Add 3 items' }).click();
  await expect(page.getByTestId('route-row').filter({ hasText: 'Île d’Yeu & back' })).toBeVisible();

  await openLibraryMenu(page);
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('Export everything as GPX').click(),
  ]);
  const exported = await readFile(await file.path(), 'utf8');
  expect(exported).toMatch(/Yarmouth fuel berth.*Île d’Yeu &amp; back.*Race day/s);
  await pickGpx(page, exported);
  await expect(page.getByText('This file holds nothing new.')).toBeVisible();

  await test.step('the sheet gives way to a MOB', async () => {
    await holdMob({ page });
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
