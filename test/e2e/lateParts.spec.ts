import { expect } from './fixtures';
import { tap } from './fixtures/controls';
import { downloadPdf } from './fixtures/pdf';
import { test } from './fixtures/production';
import { untilStored } from './fixtures/storage';
import { pickGpx, PLOTTER_FILE } from './gpxSteps';
import { locate, THROUGH_FIRST_RUN } from './walker/entry';

const LATE_SCRIPTS = /\/_expo\/static\/js\/web\/(?!index-|__)/;

test.use({ serviceWorkers: 'block' });

test('each late part that fails to load says so, and works when tried again', async ({
  page,
  production: { origin },
  problems,
}) => {
  async function openWithoutParts(path) {
    await page.route(LATE_SCRIPTS, (route) => route.abort());
    await page.goto(origin + path);
  }
  async function reconnectAfter(message) {
    await expect(locate(page, message)).toBeVisible();
    await page.unroute(LATE_SCRIPTS);
  }

  await openWithoutParts('/voyage/routes');
  for (const step of THROUGH_FIRST_RUN) await locate(page, step).click();
  await pickGpx(page, PLOTTER_FILE);
  await reconnectAfter('gpx.refused.notLoaded');
  await page.keyboard.press('Escape');
  await pickGpx(page, PLOTTER_FILE);
  await locate(page, 'gpx.add').click();
  await untilStored(page, 'Yeu');

  await openWithoutParts('/voyage/plan');
  await locate(page, '#plan-export').click();
  await expect(locate(page, 'paper.failed')).toBeVisible();
  await locate(page, '#plan-departure').click();
  await reconnectAfter('common.notLoaded.calendar');
  await tap(page, 'Try again');
  await expect(page.getByRole('button', { name: /^Today/ })).toBeVisible();
  await page.keyboard.press('Escape');
  expect((await downloadPdf(locate(page, '#plan-export'))).text).toContain('Yeu');

  await openWithoutParts('/voyage/marks');
  await page.getByLabel('Search', { exact: true }).fill('laboe');
  await reconnectAfter('common.notLoaded.harbours');
  await expect(locate(page, 'marks.notFound')).toBeHidden();
  await tap(page, 'Try again');
  await expect(page.getByText('Laboe')).toBeVisible();

  // The browser logs the failed scripts, and that this server has no wind for the plan.
  const provoked = (text) => LATE_SCRIPTS.test(text) || text.includes(`(${origin}/wind?`);
  problems.splice(0, Infinity, ...problems.filter((text) => !provoked(text)));
});
