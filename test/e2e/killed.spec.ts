import { expect, test } from './fixtures';
import { tap } from './fixtures/controls';
import { holdMob } from './mobSteps';

const ON_LEG_2 = { lat: 50.76, lon: -1.379, sogKn: 0, cogDeg: 240 };
const ON_LEG_1 = { ...ON_LEG_2, lat: 50.775, lon: -1.32 };

async function secondsInWater(page) {
  const [, minutes, seconds] = (await page.getByTestId('mob-elapsed').innerText()).match(
    /(\d+):(\d+)/,
  );
  return Number(minutes) * 60 + Number(seconds);
}

test('the MOB clock, the anchor watch and the active leg outlive SIGKILL', async ({
  killableBrowser,
  gateway,
  openExternal,
}) => {
  test.slow();
  gateway.setBoat(ON_LEG_2);
  let page = await killableBrowser.launch();
  await openExternal('/safety/anchor', page);
  await page.getByTestId('anchor-start').click();
  await expect(page.getByText(/only while this tab is in front/)).toBeInViewport();
  await holdMob({ page });
  const heldAt = Date.now();
  await expect.poll(() => secondsInWater(page)).toBeGreaterThanOrEqual(3);

  await killableBrowser.kill();
  await expect.poll(gateway.clientCount).toBe(0);
  // From here, a route that was joined anew would lead to Gurnard Ledge.
  gateway.setBoat(ON_LEG_1);
  page = await killableBrowser.launch();
  const sinceHoldS = Math.floor((Date.now() - heldAt) / 1000);
  await openExternal('/', page);
  expect(await secondsInWater(page)).toBeGreaterThanOrEqual(sinceHoldS);

  await page.getByTestId('mob-end').click();
  await tap(page, 'End MOB');
  await expect(page.getByTestId('alarm-banner')).toContainText(/anchor/i);
  await expect(page.getByTestId('helm-waypoint')).toHaveText('Hamstead Ledge');
});
