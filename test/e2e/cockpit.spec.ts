import { aivdm } from '../../dev/simulator/sentences';
import { expect, test } from './fixtures';

const ON_LEG_2 = { lat: 50.76, lon: -1.379, sogKn: 6, cogDeg: 240 };

test('the route sheet steps, rejoins, stops and takes the stop back', async ({
  page,
  gateway,
  openExternal,
}) => {
  gateway.setBoat(ON_LEG_2);
  await openExternal();
  const waypoint = page.getByTestId('helm-waypoint');
  await expect(waypoint).toHaveText('Hamstead Ledge');
  await expect(page.getByTestId('helm-next')).toHaveText('245°');

  for (const [name, outcome] of [
    ['Next waypoint', 'Yarmouth Roads'],
    ['Rejoin route', 'Hamstead Ledge'],
    ['Previous waypoint', 'Gurnard Ledge'],
    ['Stop navigation', 'Choose a route'],
  ]) {
    await waypoint.click();
    await expect(page.getByTestId('run-to-destination')).toContainText(/Needles.*\dNM.*\dL/);
    await page.getByRole('button', { name }).click();
    await expect(waypoint).toHaveText(outcome);
  }
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(waypoint).toHaveText('Gurnard Ledge');
});

test('arriving ends the steering, and the track only when asked', async ({
  page,
  gateway,
  openExternal,
}) => {
  gateway.setBoat({ lat: 50.662, lon: -1.617, sogKn: 6, cogDeg: 229 });
  await openExternal();
  await expect(page.getByTestId('helm-waypoint')).toHaveText('Needles');
  gateway.setBoat({ lat: 50.659, lon: -1.622, sogKn: 6, cogDeg: 229 });
  await expect(page.getByTestId('helm-arrived')).toBeVisible();
  await expect(page.getByTestId('helm-dtw')).toHaveText('—');
  await expect(page.getByTestId('pill-track')).toBeVisible();

  await page.getByTestId('chart-layers').click();
  await page.getByTestId('wind-layer').click();
  await page.keyboard.press('Escape');
  // Neither could be pressed if the prompt lay over it.
  await page.getByText('Unofficial chart').click({ trial: true });
  await page.getByRole('button', { name: 'Hide the wind' }).click();

  await page.getByRole('button', { name: 'End track' }).click();
  await expect(page.getByTestId('pill-track')).toBeHidden();
  await expect(page.getByTestId('helm-waypoint')).toHaveText('Choose a route');
});

/** Runs in the page. The texts that leave their instrument, or lie off the screen or under a bar. */
function strayTexts(helm) {
  return [...helm.querySelectorAll('[dir=auto]')]
    .filter((text) => {
      const box = text.getBoundingClientRect();
      const place = text.closest('button').getBoundingClientRect();
      const onTop = document.elementFromPoint(box.left + box.width / 2, box.bottom - 1);
      return box.left < place.left - 1 || box.right > place.right + 1 || !helm.contains(onTop);
    })
    .map((text) => text.textContent);
}

test('extreme figures stay whole under an alarm at every size', async ({
  page,
  gateway,
  openExternal,
}) => {
  // Off Vardø: far from the route, but with a tide station for the tablet's mini window.
  gateway.setBoat({ lat: 70.4, lon: 31.3, sogKn: 18.5, cogDeg: 60, hdop: 25 });
  gateway.setTraffic(aivdm({ type: 1, mmsi: '972000001', lat: 70.5, lon: 31.3 }));
  await openExternal();
  await expect(page.getByTestId('helm-dtw')).toHaveText(/^\d{4}NM$/);
  await expect(page.getByTestId('helm-eta')).toContainText(/\+\d\sd/);
  await expect(page.getByTestId('helm-rest')).toContainText(/\d{4}\sL short/);
  await expect(page.getByRole('button', { name: 'Poor GPS accuracy' })).toBeVisible();
  await expect(page.getByTestId('alarm-banner')).toBeVisible();

  // The first is 360 × 640 with the browser zoomed to 130 %.
  for (const size of ['277x492', '360x640', '640x360', '820x1180', '820x600', '1180x820']) {
    const [width, height] = size.split('x').map(Number);
    await page.setViewportSize({ width, height });
    await expect.poll(() => page.getByTestId('helm').evaluate(strayTexts), size).toEqual([]);
  }
});
