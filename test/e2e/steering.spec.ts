import { DEMO_WAYPOINTS } from '../../dev/simulator/demoRoute';
import { destination } from '../../src/lib/geo/sphere';
import { expect, test } from './fixtures';
import { field, tap } from './fixtures/controls';

const RED = 'rgb(196, 22, 28)';
const GREEN = 'rgb(8, 120, 62)';

test('checks 2 and 3: a route is joined at the nearest leg, and switches abeam', async ({
  page,
  gateway,
  openExternal,
  sounds,
}) => {
  // The route runs east along 50.6° N and then turns south. The boat keeps 0.3 NM north of it.
  const sailTo = (lon) => gateway.setBoat({ lat: 50.605, lon, sogKn: 6, cogDeg: 90 });
  const waypoint = page.getByTestId('helm-waypoint');
  sailTo(-1.75);
  await openExternal('/voyage/routes/new');
  for (const position of ['50.6 -1.9', '50.6 -1.8', '50.6 -1.7', '50.5 -1.7']) {
    await tap(page, 'Add by coordinates');
    await field(page, 'Position').fill(position);
    await tap(page, 'Add waypoint');
  }
  await tap(page, 'Save route');
  await page.getByTestId('route-row').filter({ hasText: 'Route 1' }).click();
  await tap(page, 'Activate route');
  await expect(waypoint).toHaveText('WP 3');
  await expect(page.getByTestId('helm-route')).toContainText('Leg 2 of 3');

  sailTo(-1.7002);
  await expect(page.getByTestId('helm-dtw')).toContainText('0.30');
  await expect(waypoint).toHaveText('WP 3');
  const tonesBefore = sounds.played().length;

  sailTo(-1.6998);
  await expect(waypoint).toHaveText('WP 4');
  await expect(page.getByTestId('helm-brg')).toContainText('180°');
  await expect(page.getByTestId('helm-dtw')).toContainText('6.30');
  await expect(page.getByTestId('helm-ttg')).toHaveText(/^1\s*h\s*0?3\s*min$/);
  await expect.poll(() => sounds.played().slice(tonesBefore)).toEqual(['waypoint']);
});

test('check 4: COG 090 and BTW 080 show 10° in red, to port', async ({
  page,
  gateway,
  openExternal,
}) => {
  const boat = { ...destination(DEMO_WAYPOINTS[2], 260, 1), sogKn: 6 };
  const guide = page.getByTestId('helm-steer');
  gateway.setBoat({ ...boat, cogDeg: 90 });
  await openExternal('/voyage/routes');
  await page.getByTestId('route-row').filter({ hasText: 'Needles – Cowes' }).click();
  await tap(page, 'Activate route');
  await expect(page.getByTestId('helm-brg')).toContainText('080°');
  await expect(guide).toContainText('Port');
  await expect(guide.getByText('10°', { exact: true })).toHaveCSS('color', RED);

  gateway.setBoat({ ...boat, cogDeg: 70 });
  await expect(guide).toContainText('Starboard');
  await expect(guide.getByText('10°', { exact: true })).toHaveCSS('color', GREEN);
});
