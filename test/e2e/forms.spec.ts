import { expect, test } from './fixtures';
import { field, tap } from './fixtures/controls';

test.beforeEach(({ openExternal }) => openExternal('/voyage/vessel'));

test('a sheet works by keyboard, asks before losing text and hands the focus back', async ({
  page,
}) => {
  const opener = page.getByRole('button', { name: 'Refuel', exact: true });
  const question = page.getByRole('heading', { name: 'Discard your changes?' });
  await opener.press('Enter');
  await expect(field(page, 'Fuel taken on')).toBeFocused();
  await page.keyboard.type('12,50');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(page.getByRole('switch', { name: 'Filled to full' })).not.toBeChecked();

  await page.keyboard.press('Escape');
  await expect(question).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(question).toBeHidden();
  await expect(field(page, 'Fuel taken on')).toHaveValue('12,50');

  await page.keyboard.press('Escape');
  await tap(page, 'Discard');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(opener).toBeFocused();
});

test('untouched forms close without a question', async ({ page }) => {
  await tap(page, 'Refuel');
  await tap(page, 'Close');
  await tap(page, 'Edit vessel');
  await tap(page, 'Back');
  await expect(page.getByTestId('tank-level')).toBeVisible();
});

test('a sheet leaves with its area, and comes back with its text', async ({ page }) => {
  await tap(page, 'Refuel');
  await field(page, 'Fuel taken on').fill('35');
  await page.getByRole('tab', { name: 'Safety' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Voyage' }).click();
  await expect(field(page, 'Fuel taken on')).toHaveValue('35');
});

test('a screen explains each error beside its field, and asks before it is left', async ({
  page,
}) => {
  await tap(page, 'Edit vessel');
  const mistakes = [
    ['Vessel name', ' ', 'Fill in this field.'],
    ['MMSI', '2350', 'An MMSI has 9 digits.'],
    ['Persons on board', '2.5', 'Enter a whole number.'],
    ['Speed', '90', 'Enter at most 80 kn.'],
    ['Fuel use', 'little', 'Enter a number, such as 12 or 6.5.'],
    ['Tank capacity', '', 'Fill in this field.'],
  ];
  for (const [name, text] of mistakes) await field(page, name).fill(text);
  await tap(page, 'Save');
  for (const [name, , error] of mistakes) {
    await expect(field(page, name)).toHaveAccessibleDescription(error);
  }
  await expect(field(page, 'Vessel name')).toBeFocused();

  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await expect(field(page, 'MMSI')).toHaveValue('2350');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(page.getByTestId('tank-level')).toContainText('of 120 L');
});

test('an error between two fields goes when either is put right', async ({ page }) => {
  await tap(page, 'Edit vessel');
  await page.getByRole('switch', { name: 'The boat planes' }).click();
  await field(page, 'Speed').last().fill('6');
  await field(page, 'Fuel use').last().fill('20');
  await tap(page, 'Save');
  const error = page.getByText('Must be faster than the displacement speed.');
  await expect(error).toBeVisible();
  await field(page, 'Speed').first().fill('5');
  await expect(error).toBeHidden();
});

test("the browser's back button asks too", async ({ page }) => {
  await tap(page, 'Edit vessel');
  await field(page, 'Vessel name').fill('Tern');
  await page.goBack();
  await tap(page, 'Keep editing');
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: 'Tern Sailing boat' })).toBeVisible();
});
