import type { Page, ViewportSize } from '@playwright/test';
import path from 'node:path';

import { expect, test, VIEWPORTS } from '../fixtures';
import { enlargeText, setDeviceLanguage } from './browser';
import { saveContactSheet } from './contactSheet';
import { type Entry, locate, openEntry } from './entry';
import { inspectPage } from './faults';
import { createLanguageChoice } from './languages';

export { keepToasts, restartAfter } from './browser';
export { BOAT, THROUGH_FIRST_RUN } from './entry';

const PICTURE_FOLDER = process.env.ALIDADE_WALK_PICTURES;
/** Besides these, each view with a fault is pictured. */
const PICTURED = /^phone|^tablet de|^desktop fr/;
/** The first fix is announced in a toast, which would cover every title. */
const WITHOUT_NEWS = '[role=status]:not(:has(button)) { visibility: hidden }';

type Conditions = { viewports?: Record<string, ViewportSize>; textScale?: number };

/** Takes the open entry through every size and the languages that can differ, without a reload. */
async function survey(page: Page, entry: Entry, { viewports = VIEWPORTS, textScale }: Conditions) {
  const { shows } = entry;
  const faults: string[] = [];
  const pictures: Buffer[] = [];
  const inEveryLanguage = entry.changesFrame || Boolean(PICTURE_FOLDER);
  const walkLanguages = createLanguageChoice();
  await expect(locate(page, shows), `the steps lead to ${shows}`).toBeVisible();
  for (const [size, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    const last = await walkLanguages(async (language) => {
      const view = `${size} ${language}`;
      await setDeviceLanguage(page, language);
      if (textScale) await enlargeText(page, textScale);

      const { faults: found, words } = await inspectPage(page);
      faults.push(...found.map((fault) => `${view}: ${fault}`));
      if (PICTURE_FOLDER && (found.length > 0 || PICTURED.test(view)))
        pictures.push(await page.screenshot({ style: WITHOUT_NEWS }));
      return words;
    }, inEveryLanguage);
    await expect(locate(page, shows, last), `${size} shows ${shows}`).toBeVisible();
  }
  return { faults, pictures };
}

/** Declares one test for each of an area's entries. */
export function walk(area: string, entries: Entry[], conditions: Conditions = {}) {
  test.use({ paintsChart: Boolean(PICTURE_FOLDER) });
  for (const entry of entries) {
    test(`${area}: ${entry.name}`, async ({ page, gateway, openExternal, problems }) => {
      await openEntry(entry, { page, gateway, openExternal });

      const { faults, pictures } = await survey(page, entry, conditions);
      if (PICTURE_FOLDER) {
        const name = `${area} ${entry.name}`.replace(/\W+/g, '-');
        await saveContactSheet(page, pictures, path.join(PICTURE_FOLDER, `${name}.png`));
      }
      const unprovoked = problems.filter((problem) => !entry.provokes?.test(problem));
      problems.splice(0, Infinity, ...unprovoked);
      expect(faults).toEqual([]);
    });
  }
}
