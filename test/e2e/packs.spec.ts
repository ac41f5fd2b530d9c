import { THEMES } from '../../src/theme/palettes';
import { expect } from './fixtures';
import { pixelColour } from './fixtures/pixels';
import { untilStored } from './fixtures/storage';
import { enterTileAddresses, test, TILE_COLOUR } from './fixtures/tileServer';

/** 4.5 NM south of the demo route's end, so the corridor's edge crosses the chart. */
const BOAT = { lat: 50.585, lon: -1.62, sogKn: 0, cogDeg: 0 };
const READY = 'Charts ready offline';

test.use({ paintsChart: true });

async function chooseServer(page, openExternal, { origin }) {
  await openExternal('/settings/charts', page);
  await enterTileAddresses(page, origin);
}

async function openSheet(page) {
  await page.getByTestId('chart-layers').click();
  await page.getByRole('button', { name: 'Store charts along route' }).click();
  await expect(page.getByTestId('pack-figures')).toContainText(/Approx\. size[\d.]+MB.*8–14/);
}

/** So many pixels below the middle of the chart, and clear of the boat's lines. */
function expectColour(page, down) {
  return expect.poll(async () => {
    const { x, y, width, height } = await page.getByTestId('chart').boundingBox();
    return pixelColour(page, { x: x + width / 2 - 60, y: y + height / 2 + down });
  });
}

test('with the tile server stopped, the corridor draws and the rest is grey', async ({
  page,
  gateway,
  openExternal,
  tileServer,
}) => {
  test.slow();
  gateway.setBoat(BOAT);
  await chooseServer(page, openExternal, tileServer);
  await openExternal();
  await openSheet(page);
  await page.getByTestId('pack-action').click();
  await expect(page.getByTestId('pack-standing')).toHaveText(READY, { timeout: 60_000 });
  await untilStored(page, '"status":"done"');

  tileServer.stop();
  await page.reload();
  await expectColour(page, -30).toBe(TILE_COLOUR);
  await expectColour(page, 150).toBe(THEMES.day.chart.missingTile);
  await expect(page.getByTestId('chart-credits')).toContainText('Club');

  // Closer in than the pack's top zoom.
  await page.getByTestId('chart').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByTestId('chart-scale')).toHaveAccessibleName(/ \d{2}\sm/, {
      timeout: 500,
    });
  }).toPass();
  await expectColour(page, 150).toBe(TILE_COLOUR);
  await page.close();
});

test('a download that is killed is not done, and resumes with the tiles it lacks', async ({
  killableBrowser,
  openExternal,
  tileServer,
}) => {
  let page = await killableBrowser.launch();
  await chooseServer(page, openExternal, tileServer);
  // With no chart drawn, every request is the download's.
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await openExternal('/', page);
  await openSheet(page);
  tileServer.stallAfter = 300;
  await page.getByTestId('pack-action').click();
  await expect.poll(() => tileServer.asked.length).toBe(304);
  await killableBrowser.kill();
  const stored = tileServer.asked.splice(0).slice(0, 300);

  tileServer.stallAfter = 0;
  page = await killableBrowser.launch();
  await openExternal('/settings/charts', page);
  await expect(page.getByTestId('pack-row')).toContainText(/Storing charts: \d\d%/);
  await page.getByTestId('pack-row').click();
  await page.getByRole('button', { name: 'Cancel download' }).click();
  tileServer.stallAfter = Infinity;
  await page.getByRole('button', { name: 'Resume download' }).click();
  await expect(page.getByTestId('pack-standing')).toHaveText(READY, { timeout: 60_000 });
  // Only empty seamarks were left, so one known tile has tested the server.
  expect(tileServer.asked.filter((url) => stored.includes(url))).toEqual([
    expect.stringContaining('/seamarks/9/'),
  ]);
  const total = new Set([...stored, ...tileServer.asked]).size;
  await expect(page.getByTestId('pack-figures')).toContainText(total.toLocaleString('en'));
});
