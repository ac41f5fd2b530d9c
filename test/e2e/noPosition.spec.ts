import { sentence } from '../../dev/simulator/sentences';
import { expect, test } from './fixtures';
import { tap } from './fixtures/controls';

async function expectBlankFigures(page) {
  for (const figure of ['sog', 'cog', 'steer', 'brg', 'dtw', 'ttg', 'eta', 'xte']) {
    await expect(page.getByTestId(`helm-${figure}`)).toContainText('—');
  }
}

test('with location denied the figures are blank, say why, and the chart works', async ({
  page,
  context,
}) => {
  // Granting nothing refuses everything.
  await context.grantPermissions([]);
  await page.goto('/?scenario=empty');
  for (const button of ['Continue', 'I understand', 'Continue', 'Skip']) await tap(page, button);
  await expectBlankFigures(page);

  const scale = page.getByTestId('chart-scale');
  const before = await scale.textContent();
  await page.getByTestId('chart').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    expect(await scale.textContent()).not.toBe(before);
  }).toPass();

  await page.getByTestId('helm-gps').click();
  await expect(page.getByText('The browser blocks your location')).toBeVisible();
});

test('the figures go blank with the gateway, after one tone, and return with it', async ({
  page,
  gateway,
  openExternal,
  sounds,
}) => {
  gateway.setBoat({ lat: 50.76, lon: -1.379, sogKn: 5.5, cogDeg: 240 });
  gateway.setTraffic(sentence('$SDDPT,4.2,-1.4,'));
  await openExternal();
  await expect(page.getByTestId('pill-depth')).toHaveText('2.8m below keel');
  await expect(page.getByTestId('helm-sog')).toContainText('5.5');
  await page.getByTestId('tab-chart').click();

  // It stays connected and says nothing.
  gateway.setBoat(null);
  gateway.setTraffic();
  await expect(page.getByTestId('alarm-banner')).toContainText('Gateway lost');
  await expect(page.getByTestId('pill-depth')).toBeHidden();
  await expectBlankFigures(page);

  gateway.setBoat({ lat: 50.76, lon: -1.38, sogKn: 4.5, cogDeg: 240 });
  await expect(page.getByTestId('helm-sog')).toContainText('4.5');
  await expect(page.getByTestId('alarm-banner')).toBeHidden();
  expect(gateway.clientCount()).toBe(1);
  expect(sounds.played().filter((tone) => tone !== 'waypoint')).toEqual(['warning']);
});
