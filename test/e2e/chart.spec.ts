import { aivdm } from '../../dev/simulator/sentences';
import { COASTAL_ZOOM } from '../../src/map/fit';
import { centreFor } from '../../src/map/lookAhead';
import { offsetOf } from '../../src/map/mercator';
import { THEMES } from '../../src/theme/palettes';
import { satelliteChart } from '../../src/theme/satelliteChart';
import { expect, test } from './fixtures';
import { pixelColour } from './fixtures/pixels';

const BOAT = { lat: 50.76, lon: -1.379, sogKn: 6, cogDeg: 240 };
const SHIP = { type: 1, mmsi: '235000001', lat: 50.77, lon: -1.37, sogKn: 5, cogDeg: 60 };
const ASHORE = { lat: 50.736, lon: -1.345 };
const AFLOAT = { lat: 50.765, lon: -1.385 };
const BEACON = { type: 1, mmsi: '972000001', lat: 50.75, lon: -1.38 };
const DAY = THEMES.day.chart;

/** Where a position is on the page while the chart follows the boat; by default, the boat. */
async function spot(page, position = BOAT) {
  const { x, y, width, height } = await page.getByTestId('chart').boundingBox();
  const centre = centreFor({ centre: BOAT, zoom: COASTAL_ZOOM }, BOAT.cogDeg, { width, height });
  const offset = offsetOf({ centre, zoom: COASTAL_ZOOM }, position);
  return { x: x + width / 2 + offset.x, y: y + height / 2 + offset.y };
}

const colourAt = async (page, position) => pixelColour(page, await spot(page, position));
const expectColour = (page, position) => expect.poll(() => colourAt(page, position));
const lightness = (colour) => Buffer.from(colour.slice(1), 'hex').reduce((a, b) => a + b) / 765;

test.use({ paintsChart: true });
test.beforeEach(({ gateway }) => gateway.setBoat(BOAT));

test('following survives a zoom, ends on a pan and resumes', async ({
  page,
  gateway,
  openExternal,
}) => {
  await openExternal();
  const follow = page.getByRole('switch', { name: 'Follow the boat' });
  await expectColour(page).toBe(DAY.boat);
  await expect(page.getByTestId('chart-scale')).toHaveAccessibleName('Scale: 1 NM');

  const { x, y } = await spot(page, AFLOAT);
  await page.mouse.move(x - 60, y);
  await page.mouse.wheel(0, -600);
  await expect(page.getByTestId('chart-scale')).toHaveAccessibleName('Scale: 0.5 NM');
  gateway.setBoat({ ...BOAT, lat: 50.755, sogKn: 7 });
  await expect(page.getByTestId('helm-sog')).toContainText('7.0');
  await expectColour(page).toBe(DAY.boat);
  await expect(follow).toBeChecked();

  await page.mouse.down();
  await page.mouse.move(x - 60, y + 80, { steps: 4 });
  await page.mouse.up();
  await expect(follow).not.toBeChecked();
  await expectColour(page).not.toBe(DAY.boat);

  await follow.click();
  await expectColour(page).toBe(DAY.boat);
});

test('the boat turns amber on poor fixes, and grey when they stop', async ({
  page,
  gateway,
  openExternal,
}) => {
  await openExternal();
  await expectColour(page).toBe(DAY.boat);
  gateway.setBoat({ ...BOAT, hdop: 40 });
  await expectColour(page).toBe(DAY.poorFix);
  await gateway.switchOff();
  await expectColour(page).toBe(DAY.stale);
});

test('a tap near a target opens it', async ({ page, gateway, openExternal }) => {
  await openExternal();
  await expectColour(page).toBe(DAY.boat);
  gateway.setTraffic(aivdm(SHIP));
  await expectColour(page, SHIP).toBe(DAY.halo);
  const { x, y } = await spot(page, SHIP);
  await page.mouse.click(x - 14, y - 10);
  await expect(page.getByRole('dialog')).toContainText('235 000 001');
});

test('satellite replaces the base map, with seamarks to switch', async ({ page, openExternal }) => {
  await openExternal();
  await expectColour(page, ASHORE).toBe(DAY.land);
  await page.getByRole('button', { name: 'Chart layers' }).click();
  await page.getByRole('radio', { name: 'Satellite' }).click();
  await page.getByRole('switch', { name: 'Seamarks' }).click();
  await page.keyboard.press('Escape');
  await expectColour(page).toBe(satelliteChart.boat);
  await expect.poll(async () => lightness(await colourAt(page, ASHORE))).toBeLessThan(0.5);

  const asked = new Set();
  page.on('request', (request) => asked.add(/\/tiles\/(\w+)/.exec(request.url())?.[1]));
  await page.reload();
  await expectColour(page).toBe(satelliteChart.boat);
  expect([...asked].filter(Boolean)).toEqual(['satellite']);
});

test('one tap goes to night, with land and water dark and still apart', async ({
  page,
  openExternal,
}) => {
  await openExternal();
  await expectColour(page).toBe(DAY.boat);
  await expectColour(page, ASHORE).toBe(DAY.land);
  await page.getByTestId('chart-night').click();
  await expect(page.getByRole('slider')).toBeVisible();
  await page.keyboard.press('Escape');
  await expectColour(page).toBe(THEMES.night.chart.boat);
  const land = lightness(await colourAt(page, ASHORE));
  const water = lightness(await colourAt(page, AFLOAT));
  expect(water).toBeLessThan(0.15);
  expect(water - land).toBeGreaterThan(0.04);
});

test.describe('with no tiles', () => {
  test.use({ viewport: { width: 620, height: 900 } });

  test('the built-in coast shows on grey water, and says what it lacks', async ({
    page,
    openExternal,
  }) => {
    await page.route('**/tiles/**', (route) =>
      route.fulfill({ body: 'Log in to the marina WiFi' }),
    );
    await openExternal();
    await expectColour(page).toBe(DAY.boat);
    await expectColour(page, ASHORE).toBe(DAY.land);
    await expectColour(page, AFLOAT).toBe(DAY.missingTile);
    await expect(page.getByText('Outline only: rocks and small islands are missing')).toBeVisible();
    await page.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 6 });
    // Those spots on the page are now in Normandy and in the middle of the Channel.
    await expectColour(page, ASHORE).toBe(DAY.land);
    await expectColour(page, { lat: 50.744, lon: -1.365 }).toBe(DAY.missingTile);
  });
});

test('without WebGL the chart says so and the instruments go on', async ({
  page,
  openExternal,
}) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await openExternal();
  await expect(page.getByText('The chart needs WebGL.')).toBeVisible();
  await expect(page.getByTestId('helm-sog')).toContainText('6.0');
});

test('the chart returns after the browser took its graphics away', async ({
  page,
  gateway,
  openExternal,
}) => {
  await openExternal();
  await expectColour(page).toBe(DAY.boat);
  const graphics = await page
    .locator('canvas')
    .evaluateHandle((canvas) => canvas.getContext('webgl2').getExtension('WEBGL_lose_context'));
  await graphics.evaluate((extension) => extension.loseContext());
  gateway.setBoat({ ...BOAT, lat: 50.755, sogKn: 7 });
  await expect(page.getByTestId('helm-sog')).toContainText('7.0');
  await graphics.evaluate((extension) => extension.restoreContext());
  await expectColour(page).toBe(DAY.boat);
});

for (const [width, height, folded] of [
  [360, 640, true],
  [740, 360, false],
]) {
  test(`the buttons and the boat show under an alarm at ${width} × ${height}`, async ({
    page,
    gateway,
    openExternal,
  }) => {
    await page.setViewportSize({ width, height });
    await openExternal();
    gateway.setTraffic(aivdm(BEACON));
    await expect(page.getByTestId('alarm-banner')).toBeVisible();
    await expectColour(page).toBe(DAY.boat);
    if (folded) await page.getByTestId('chart-more').click();
    for (const name of [/^Chart layers/, /^Night mode/, /^Follow/]) {
      const control = page.getByRole('button', { name }).or(page.getByRole('switch', { name }));
      await expect(control).toBeInViewport({ ratio: 1 });
      await control.click({ trial: true });
    }
  });
}
