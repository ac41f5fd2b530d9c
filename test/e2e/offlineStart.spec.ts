import express from 'express';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK } from '../../dev/addresses';
import { expect, test } from './fixtures';
import { untilStored } from './fixtures/storage';
import { locate, THROUGH_FIRST_RUN } from './walker/entry';

const DIST = path.resolve(__dirname, '../../dist');
const WORKER = path.join(DIST, 'worker.js');

async function serveBuild() {
  let release = 1;
  const server = express()
    .get('/worker.js', (_, reply) => reply.type('js').send(`${readFileSync(WORKER)}\n//${release}`))
    .use(express.static(DIST, { setHeaders: (reply) => reply.set('Cache-Control', 'no-store') }))
    .listen(0, LOOPBACK);
  await once(server.unref(), 'listening');
  return {
    origin: `http://${LOOPBACK}:${server.address().port}`,
    publishUpdate: () => release++,
    stop: () => server.close().closeAllConnections(),
  };
}

// The production build names the real tile servers, so this test stays off the chart.
test('the production build starts offline on any address', async ({ page, context }) => {
  expect(existsSync(WORKER), '`npm run build` has run').toBe(true);
  const { origin, publishUpdate, stop } = await serveBuild();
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
    for (const api of ['/health', '/tides?lat=50&lon=-1', '/wind', '/grib', '/sync/records']) {
      const tab = await context.newPage();
      await expect(tab.goto(origin + api)).rejects.toThrow('ERR_CONNECTION_REFUSED');
      await tab.close();
    }
  });
});
