import { expect, test } from './fixtures';
import { field, tap } from './fixtures/controls';
import { untilStored } from './fixtures/storage';

test.beforeEach(({ page }) => page.goto('/?scenario=empty'));

test('the first run sets the language and the vessel, and shows only once', async ({
  page,
  context,
}) => {
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await tap(page, 'Weiter');
  await expect(page.getByText('keine verlässlichen Tiefen')).toBeVisible();
  await tap(page, 'Verstanden');

  await context.setGeolocation({ latitude: 50.76, longitude: -1.38, accuracy: 7 });
  await context.grantPermissions(['geolocation']);
  await expect(page.getByText('Der Standort ist freigegeben.')).toBeVisible();
  await tap(page, 'Weiter');

  await field(page, 'Schiffsname').fill('Möwe');
  await field(page, 'MMSI').fill('211 234 560');
  await field(page, 'Fahrt').fill('6,5');
  await field(page, 'Verbrauch').fill('3.2');
  await field(page, 'Tankgröße').fill('1.200');
  await tap(page, 'Speichern');
  await expect(field(page, 'Tankgröße')).toHaveAccessibleDescription(/1200/);
  await field(page, 'Tankgröße').fill('1200');
  await page.getByRole('switch', { name: 'Der Tank ist jetzt voll' }).click();
  await field(page, 'Jetzt im Tank').fill('800');
  await tap(page, 'Speichern');
  await expect(page.getByTestId('helm-rest')).toContainText('800');
  await expect(page.getByTestId('helm-gps')).toContainText('±7');

  await untilStored(page, '"firstRunDone":true');
  await page.reload();
  await page.getByTestId('helm-rest').click();
  await expect(page.getByText('3,2 L/h bei 6,5 kn')).toBeVisible();
  await expect(page.getByText('211 234 560')).toBeVisible();
});

test('location can be refused and the vessel skipped', async ({ page, context }) => {
  await tap(page, 'Continue');
  await tap(page, 'I understand');
  await expect(page.getByRole('button', { name: 'Allow location' })).toBeVisible();
  // Granting nothing refuses everything.
  await context.grantPermissions([]);
  await expect(page.getByText('Location is not allowed. The chart')).toBeVisible();
  await tap(page, 'Continue');
  await tap(page, 'Skip');
  await expect(page.getByTestId('helm-sog')).toContainText('—');
});

test('what was typed survives a step back, and skipping asks first', async ({ page }) => {
  for (const button of ['Continue', 'I understand', 'Not now']) await tap(page, button);
  await field(page, 'Vessel name').fill('Tern');
  await field(page, 'Tank capacity').fill('90');
  await tap(page, 'Back');
  await tap(page, 'Not now');

  await tap(page, 'Skip');
  await expect(page.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  await tap(page, 'Keep editing');
  await expect(field(page, 'Vessel name')).toHaveValue('Tern');
  await expect(field(page, 'Tank capacity')).toHaveValue('90');
});
