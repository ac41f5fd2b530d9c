import { createCanvas } from '@napi-rs/canvas';

import { THEMES } from '../../src/theme/palettes';
import { expect } from './fixtures';
import { field, tap } from './fixtures/controls';
import { coloursOf } from './fixtures/pixels';
import { test } from './fixtures/production';
import { untilStored } from './fixtures/storage';
import { locate } from './walker/entry';

const BASE_MAP = 'https://tile.openstreetmap.org';
const SEAMARKS = 'https://tiles.openseamap.org';
const BUOY_COLOUR = '#c020c0';
/** In the Solent, off Newtown. */
const BOAT = { latitude: 50.735, longitude: -1.41, accuracy: 7 };

test.use({ paintsChart: true });

/** Clear, but for one large mark. */
function seamarkTile() {
  const context = createCanvas(256, 256).getContext('2d');
  context.fillStyle = BUOY_COLOUR;
  context.fillRect(96, 96, 64, 64);
  return context.canvas.encode('png');
}

test('with default settings, one press stores a chart that shows offline after a restart', async ({
  page,
  context,
  production: { origin, stop },
  tileServer,
  problems,
}) => {
  const fetched = [];
  const bodies = { [BASE_MAP]: tileServer.image, [SEAMARKS]: await seamarkTile() };
  let online = true;
  for (const [server, body] of Object.entries(bodies)) {
    await context.route(`${server}/**`, (route) =>
      online ? route.fulfill({ body }) : route.abort('internetdisconnected'),
    );
  }
  // The map draws meanwhile. Only a pack's requests bypass the cache.
  await page.exposeFunction('onPackRequest', (url) => fetched.push(url));
  await page.addInitScript(() => {
    const realFetch = window.fetch;
    window.fetch = (url, options) => {
      if (options?.cache === 'no-store') void window.onPackRequest(url);
      return realFetch(url, options);
    };
  });

  await context.setGeolocation(BOAT);
  await context.grantPermissions(['geolocation']);
  await page.goto(`${origin}/voyage/routes/new`);
  for (const label of ['Continue', 'I understand', 'Continue', 'Skip']) await tap(page, label);
  for (const position of ['50.75 -1.38', '50.72 -1.45']) {
    await tap(page, 'Add by coordinates');
    await field(page, 'Position').fill(position);
    await tap(page, 'Add waypoint');
  }
  await tap(page, 'Save route');
  await page.getByTestId('route-row').click();
  await tap(page, 'Activate route');
  await locate(page, '#chart-layers').click();
  await page.getByRole('button', { name: 'Store charts along route' }).click();
  await expect(page.getByTestId('pack-figures')).toContainText(/Approx\. size.+9–14/);
  await expect(page.getByTestId('pack-contents')).toHaveText(/^Covers the seamarks .+ outline/);
  expect(fetched).toEqual([]);

  await page.getByTestId('pack-action').click();
  await expect(page.getByTestId('pack-standing')).toHaveText('Seamarks ready offline', {
    timeout: 60_000,
  });
  await untilStored(page, '"status":"done"');
  await expect(page.getByTestId('pack-figures')).toContainText(`Tiles${fetched.length}Zoom`);
  expect(fetched.filter((url) => !url.startsWith(SEAMARKS))).toEqual([]);

  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  online = false;
  stop();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.goto(origin);
  await expect
    .poll(() => coloursOf(locate(page, '#chart')))
    .toEqual(expect.arrayContaining([BUOY_COLOUR, THEMES.day.chart.land]));
  await expect(locate(page, '#chart-outline-only')).toBeVisible();

  await test.step('the way back needs no pack of its own', async () => {
    await page.goto(`${origin}/voyage/routes`);
    await tap(page, 'More actions for Route 1');
    await tap(page, 'Reverse route');
    await tap(page, 'Store charts');
    await expect(page.getByTestId('pack-standing')).toHaveText('Seamarks ready offline');
  });

  // The browser logs each request that fails.
  await page.close();
  problems.splice(0, Infinity, ...problems.filter((text) => !text.includes('Failed to load')));
});
