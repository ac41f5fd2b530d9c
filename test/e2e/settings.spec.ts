import { aivdm } from '../../dev/simulator/sentences';
import { expect, test } from './fixtures';
import { untilStored } from './fixtures/storage';

const BOAT = { lat: 50.76, lon: -1.379, sogKn: 6, cogDeg: 240 };

test('a change of language rewords a sounding alarm without interrupting it', async ({
  page,
  gateway,
  openExternal,
  sounds,
}) => {
  gateway.setBoat(BOAT);
  await openExternal('/settings');
  await page.getByRole('button', { name: 'Language' }).click();
  gateway.setTraffic(aivdm({ type: 1, mmsi: '970000001', lat: 50.75, lon: -1.38 }));
  await expect.poll(sounds.repeating).toBe('distress');
  const playedBefore = await sounds.played();

  await page.getByRole('radio', { name: 'Français' }).click();

  await expect(page.getByTestId('alarm-acknowledge')).toHaveText('Acquitter');
  await expect(page.getByTestId('alarm-banner')).toContainText(/détresse/i);
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  await expect(page).toHaveTitle(/Réglages/);
  expect(await sounds.repeating()).toBe('distress');
  expect(await sounds.played()).toEqual(playedBefore);
});

test('language and units reach the cockpit and survive a restart', async ({
  page,
  gateway,
  openExternal,
}) => {
  gateway.setBoat(BOAT);
  await openExternal('/settings/language');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.getByRole('button', { name: 'Zurück' }).click();
  await page.getByRole('button', { name: 'Einheiten' }).click();
  await page.getByRole('radio', { name: 'Metrisch' }).click();
  await page.getByRole('tab', { name: 'Karte' }).click();
  await expect(page.getByTestId('helm-sog')).toHaveText(/11,1\s*km\/h/);

  await untilStored(page, '"distance":"metric"');
  await openExternal('/');
  await expect(page.getByTestId('helm-sog')).toHaveText(/11,1\s*km\/h/);
});

test('the alarm test plays each tone and raises no alarm', async ({
  page,
  openExternal,
  sounds,
}) => {
  await openExternal('/settings/alarms');
  for (const name of [/Distress/, /Risk of collision/, /Warning/, /Waypoint/]) {
    await page.getByRole('button', { name }).click();
  }
  await expect.poll(sounds.played).toEqual(['distress', 'collision', 'warning', 'waypoint']);
  expect(await sounds.repeating()).toBeNull();
});
