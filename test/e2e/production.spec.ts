import { expect } from './fixtures';
import { field, tap } from './fixtures/controls';
import { downloadPdf } from './fixtures/pdf';
import { pixelColour } from './fixtures/pixels';
import { test } from './fixtures/production';
import { enterTileAddresses, TILE_COLOUR } from './fixtures/tileServer';
import { locate } from './walker/entry';

const BASE_MAP = 'https://tile.openstreetmap.org';
const SEAMARKS = 'https://tiles.openseamap.org';

test.use({ paintsChart: true });

// The browser logs whatever the server's policy blocks as an error, which fails the test too.
test('the production build steers, shows tides and prints, and calls only its own servers', async ({
  page,
  context,
  production: { origin },
  tileServer,
  problems,
}) => {
  const called = new Set();
  context.on('request', (request) => {
    if (request.url().startsWith('http')) called.add(new URL(request.url()).origin);
  });
  for (const server of [BASE_MAP, SEAMARKS])
    await context.route(`${server}/**`, (route) => route.fulfill({ body: tileServer.image }));
  const sailTo = (longitude) => context.setGeolocation({ latitude: 50.75, longitude, accuracy: 7 });

  await test.step('the first run takes the browser’s position', async () => {
    const response = await page.goto(`${origin}/voyage/routes/new`);
    expect(response.headers()['content-security-policy']).toContain("script-src 'self';");
    await tap(page, 'Continue');
    await tap(page, 'I understand');
    await sailTo(-1.38);
    await context.grantPermissions(['geolocation']);
    await tap(page, 'Continue');
    await tap(page, 'Skip');
  });

  await test.step('a new route is steered, on a drawn chart', async () => {
    for (const position of ['50.75 -1.35', '50.75 -1.4', '50.72 -1.5']) {
      await tap(page, 'Add by coordinates');
      await field(page, 'Position').fill(position);
      await tap(page, 'Add waypoint');
    }
    await tap(page, 'Save route');
    await page.getByTestId('route-row').click();
    await sailTo(-1.381);
    await tap(page, 'Activate route');
    await sailTo(-1.382);
    await expect(page.getByTestId('helm-brg')).toContainText('270°');
    await expect(page.getByTestId('helm-gps')).toContainText('±7');
    await sailTo(-1.401);
    await expect(page.getByTestId('helm-waypoint')).toHaveText('WP 3');

    const { x, y, width, height } = await locate(page, '#chart').boundingBox();
    const spot = { x: x + width / 2, y: y + height * 0.8 };
    await expect.poll(() => pixelColour(page, spot)).toBe(TILE_COLOUR);
    expect(page.workers()).not.toEqual([]);
  });

  await test.step('the server predicts the tide', async () => {
    await page.goto(`${origin}/voyage/weather`);
    await sailTo(-1.402);
    await expect(page.getByTestId('tide-height')).toHaveText(/\d\.\d/);
  });

  await test.step('the plan prints', async () => {
    await page.goto(`${origin}/voyage/plan`);
    const { text } = await downloadPdf(page.getByTestId('plan-export'));
    expect(text).toMatch(/WP 1 .+ WP 2 .+ WP 3/);
  });

  expect(called).toEqual(new Set([origin, BASE_MAP, SEAMARKS]));

  await test.step('the policy allows a tile server of the skipper’s own', async () => {
    await page.goto(`${origin}/settings/charts`);
    await enterTileAddresses(page, tileServer.origin);
    await page.getByTestId('tab-chart').click();
    await expect.poll(() => tileServer.asked).toContainEqual(expect.stringMatching(/^\/base\//));
  });

  // This server has no GRIB files, and the browser logs its saying so.
  const noForecast = (text) => text.includes('status of 404') && text.includes(`${origin}/wind?`);
  problems.splice(0, Infinity, ...problems.filter((text) => !noForecast(text)));
});
