import { expect } from './fixtures';
import { test } from './fixtures/production';
import { untilStored } from './fixtures/storage';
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

  // The browser logs each failed request for the list of charts.
  problems.splice(0, Infinity, ...problems.filter((text) => !text.endsWith(`(${origin}/charts)`)));
});
