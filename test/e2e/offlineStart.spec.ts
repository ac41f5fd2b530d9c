import { expect } from './fixtures';
import { downloadPdf } from './fixtures/pdf';
import { test } from './fixtures/production';
import { untilStored } from './fixtures/storage';
import { pickGpx, PLOTTER_FILE } from './gpxSteps';
import { locate, THROUGH_FIRST_RUN } from './walker/entry';

// The production build names the real tile servers, so this test stays off the chart.
test('the production build starts offline on any address', async ({
  page,
  context,
  production,
  problems,
}) => {
  const { origin, publishUpdate, stop } = production;
  await page.goto(origin);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

  await test.step('an update waits, and leaves the running page alone', async () => {
    const first = await page.evaluateHandle(() => navigator.serviceWorker.controller);
    const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
    publishUpdate();
    await registration.evaluate((held) => held.update());
    await expect.poll(() => registration.evaluate((held) => held.waiting?.state)).toBe('installed');
    expect(await first.evaluate((held) => held === navigator.serviceWorker.controller)).toBe(true);
  });

  stop();
  // Only the worker's own store may answer from here on.
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.goto(`${origin}/voyage/routes`);
  for (const step of THROUGH_FIRST_RUN) await locate(page, step).click();
  await expect(page.getByText('Tap + to create your first route.')).toBeVisible();
  await untilStored(page, '"firstRunDone":true');

  await test.step('the parts behind the first script are kept too', async () => {
    await pickGpx(page, PLOTTER_FILE);
    await locate(page, 'gpx.add').click();
    await untilStored(page, 'Yeu');
    await page.goto(`${origin}/voyage/plan`);
    expect((await downloadPdf(locate(page, '#plan-export'))).text).toContain('Yeu');
    await locate(page, '#plan-departure').click();
    await expect(page.getByRole('button', { name: /^Today/ })).toBeVisible();
    await page.goto(`${origin}/voyage/marks`);
    await page.getByLabel('Search', { exact: true }).fill('laboe');
    await expect(page.getByText('Laboe')).toBeVisible();
  });

  await page.goto(`${origin}/settings/about?from=a.link`);
  await expect(locate(page, 'settings.about.modelMade')).toBeVisible();

  await test.step('the manifest and its icons are kept too', async () => {
    const types = await page.evaluate(async () => {
      const manifest = await fetch(document.querySelector('link[rel=manifest]').href);
      const icons = await Promise.all((await manifest.json()).icons.map(({ src }) => fetch(src)));
      return icons.map(({ headers }) => headers.get('Content-Type'));
    });
    expect(types).toEqual(['image/png', 'image/png', 'image/png']);
  });

  await test.step('the server’s own paths are never answered from the cache', async () => {
    for (const api of [
      '/health',
      '/charts',
      '/tides?lat=50&lon=-1',
      '/wind',
      '/grib',
      '/sync/records',
    ]) {
      const tab = await context.newPage();
      await expect(tab.goto(origin + api)).rejects.toThrow('ERR_CONNECTION_REFUSED');
      await tab.close();
    }
  });

  // The browser logs each failed request for the list of charts, or the plan's wind and tides.
  const unanswered = (text) =>
    ['charts)', 'wind?', 'tides?'].some((path) => text.includes(`(${origin}/${path}`));
  problems.splice(0, Infinity, ...problems.filter((text) => !unanswered(text)));
});
