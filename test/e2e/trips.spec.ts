import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import * as fc from 'fast-check';

import { readGpx } from '../readGpx';
import { expect, test } from './fixtures';
import { field, tap } from './fixtures/controls';

const KILL_AFTER_MS = fc.sample(fc.noBias(fc.nat(250)), { seed: 9, numRuns: 20 });
const FIX_EVERY_MS = 40;

/** Runs in the page: reports each point that the database has confirmed. */
function reportWrites() {
  const { add } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.add = function (chunk) {
    if (chunk.path.startsWith('tracks/')) {
      this.transaction.addEventListener('complete', () => console.debug(chunk.text));
    }
    return add.call(this, chunk);
  };
}

test('check 9: twenty kills lose no point that had been written', async ({
  killableBrowser,
  gateway,
  openExternal,
}) => {
  test.slow();
  const startedAt = Date.now();
  const written = [];
  let lat = 50;
  const sailing = setInterval(
    () => gateway.setBoat({ lat: (lat += 0.0002), lon: -1.4, sogKn: 6, cogDeg: 0 }),
    FIX_EVERY_MS,
  );

  try {
    for (const delayMs of KILL_AFTER_MS) {
      const page = await killableBrowser.launch();
      await page.addInitScript(reportWrites);
      const recording = new Promise((resolve) =>
        page.on('console', (message) => {
          const rows = message.text().match(/^\[\d.*\]$/gm) ?? [];
          const points = rows.map((row) => JSON.parse(row)).filter(([t]) => t >= startedAt);
          if (points.length > 0) resolve(written.push(...points));
        }),
      );
      await page.goto(`/logbook/trips?scenario=external&port=${gateway.port}`);
      await recording;
      await sleep(delayMs);
      await killableBrowser.kill();
    }
  } finally {
    clearInterval(sailing);
  }

  const page = await killableBrowser.launch();
  await openExternal('/logbook', page);
  await page.getByTestId('log-end').click();
  await tap(page, 'End track');
  await tap(page, 'Trips');
  // The other one is the scenario's own.
  await expect(page.getByTestId('trip-row')).toHaveCount(2);
  await page.getByRole('button', { name: /More actions for Trip on/ }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('Export track as GPX').click(),
  ]);
  const { segments } = readGpx(await readFile(await download.path(), 'utf8'));
  expect(segments).toHaveLength(1);
  const kept = new Set(segments[0].map(({ time, lat }) => `${Date.parse(time)} ${lat}`));
  expect(written.filter(([t, lat]) => !kept.has(`${t} ${lat}`))).toEqual([]);
  expect(kept.size).toBe(segments[0].length);
});

test('a trip is renamed, deleted, brought back and shown on the chart', async ({
  page,
  openExternal,
}) => {
  async function choose(action) {
    await page.getByRole('button', { name: /More actions for/ }).click();
    await page.getByText(action).click();
  }
  await openExternal('/logbook/trips');
  await choose('Rename trip');
  await field(page, 'Name').fill('Beat to Cowes');
  await tap(page, 'Save');
  await choose('Delete trip');
  await expect(page.getByText('No trips yet')).toBeVisible();
  await tap(page, 'Undo');
  await expect(page.getByTestId('trip-row')).toContainText('Beat to Cowes');
  await choose('Show on the chart');
  await tap(page, 'Hide ‘Beat to Cowes’ from the chart');
  await expect(page.getByTestId('pill-trip')).toBeHidden();
});
