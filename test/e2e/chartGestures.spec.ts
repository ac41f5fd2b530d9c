import { expect, test } from './fixtures';
import { field, fingers } from './fixtures/controls';

test.use({ viewport: { width: 960, height: 620 }, hasTouch: true });
test.beforeEach(({ gateway }) =>
  gateway.setBoat({ lat: 50.76, lon: -1.379, sogKn: 6, cogDeg: 240 }),
);

const scale = (page) => page.getByRole('img', { name: 'Scale' });

/** Real touches, which Playwright itself offers only as taps. */
async function fingersOn(page) {
  await expect(page.getByRole('region', { name: 'Chart' })).toBeVisible();
  await expect(scale(page)).toHaveAccessibleName('Scale: 1 NM');
  const touch = await fingers(page);
  return (type, ...points) => touch(type, ...points.map(([x, y], id) => ({ x, y, id })));
}

test('a pinch keeps following the boat, and a swipe ends it', async ({ page, openExternal }) => {
  await openExternal();
  const touch = await fingersOn(page);
  const follow = page.getByTestId('chart-follow');

  await touch('touchStart', [330, 200], [370, 200]);
  for (const spread of [30, 50, 80, 110]) {
    await touch('touchMove', [350 - spread, 200], [350 + spread, 200]);
  }
  await touch('touchEnd');
  await expect(scale(page)).not.toHaveAccessibleName('Scale: 1 NM');
  // The chart coasts on after a pinch, and only then is the gesture judged.
  await page.waitForTimeout(2000);
  await expect(follow).toBeChecked();

  await touch('touchStart', [300, 200]);
  for (const x of [330, 360, 400]) await touch('touchMove', [x, 200]);
  await touch('touchEnd');
  await expect(follow).not.toBeChecked();
});

test('a hold or a right click adds one point, and a finger drags it', async ({
  page,
  openExternal,
}) => {
  await openExternal('/voyage/routes/new');
  const touch = await fingersOn(page);
  const rows = page.getByTestId('route-waypoint');

  await touch('touchStart', [200, 200]);
  await expect(rows).toHaveCount(1);
  await touch('touchEnd');
  await page.mouse.click(350, 200, { button: 'right' });
  await expect(rows).toHaveText([/WP 1/, /090°/]);

  await touch('touchStart', [360, 210]);
  for (const step of [1, 2, 3]) await touch('touchMove', [360 - 50 * step, 210 + 50 * step]);
  // Lifted at speed it would be a fling, and Chromium spends the next tap on stopping that.
  await page.waitForTimeout(300);
  await touch('touchEnd');
  await expect(rows).toHaveText([/WP 1/, /180°/]);

  // The first point is still under the same spot, so the chart has not moved.
  await page.touchscreen.tap(200, 200);
  await expect(field(page, 'Name')).toHaveAttribute('placeholder', 'WP 1');
});
