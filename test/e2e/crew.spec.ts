import { expect, test } from './fixtures';
import { field, tap } from './fixtures/controls';

test('a first crew member gets a watch, which is shared and proposed at the change', async ({
  page,
}) => {
  await page.goto('/logbook?scenario=empty');
  for (const step of ['Continue', 'I understand', 'Not now', 'Skip']) await tap(page, step);
  await tap(page, 'Watch change');
  await tap(page, 'Log the watch change');
  await expect(page.getByText('Name at least one person.')).toBeVisible();
  await field(page, 'Who takes over?').fill(' Ana ,Ben,');
  await tap(page, 'Log the watch change');
  await expect(page.getByTestId('log-entry').filter({ hasText: 'Ana, Ben' })).toBeVisible();

  await tap(page, 'Crew and watches');
  await tap(page, 'Add crew member');
  await field(page, 'Name').fill('Émile');
  await tap(page, 'Save');
  await tap(page, 'Add watch');
  await field(page, 'Start').fill('22h30');
  await field(page, 'End').fill('2');
  await page.getByRole('checkbox', { name: 'Émile' }).click();
  await tap(page, 'Save');
  await tap(page, 'More actions for Émile');
  await tap(page, 'Delete');
  await expect(page.getByText('No crew yet')).toBeVisible();
  await tap(page, 'Undo');
  await expect(page.getByText('Nobody on watch: 02:00–22:30')).toBeVisible();

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await tap(page, 'Share the schedule');
  await tap(page, 'Copy to the clipboard');
  await expect(page.getByText('Copied to the clipboard.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('22:30–02:00  Émile');

  await tap(page, 'Back');
  await tap(page, 'Watch change');
  await tap(page, 'Log the watch change');
  await expect(page.getByTestId('log-entry').filter({ hasText: 'Émile' })).toBeVisible();
});
