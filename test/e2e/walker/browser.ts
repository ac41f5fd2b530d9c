import type { Page } from '@playwright/test';

import type { Language } from '../../../src/lib/settings';

/** As if it were changed in the system's settings, which the app follows without a reload. */
export function setDeviceLanguage(page: Page, language: Language) {
  return page.evaluate(async (tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    dispatchEvent(new Event('languagechange'));
    while (document.documentElement.lang !== tag) await new Promise(requestAnimationFrame);
  }, language);
}

/** A step for before a toast, which would otherwise leave in the middle of the walk. */
export function keepToasts({ page }: { page: Page }) {
  return page.evaluate(() => {
    const SHORTEST_TOAST_MS = 4000;
    const schedule = setTimeout;
    window.setTimeout = (run, ms, ...rest) =>
      ms >= SHORTEST_TOAST_MS ? 0 : schedule(run, ms, ...rest);
  });
}

/** A step that starts the app again in a browser that `impair` has taken something from. */
export function restartAfter(impair: () => unknown) {
  return async ({ page }: { page: Page }) => {
    await page.addInitScript(impair);
    await page.reload();
  };
}

/** As a phone's text size does: the letters grow, while icons and spacing stay. */
export function enlargeText(page: Page, scale: number) {
  return page.evaluate((factor) => {
    const texts = [...document.querySelectorAll('[dir=auto]:not([data-enlarged])')].map((text) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
      return { text, fontFamily, fontSize, lineHeight };
    });
    for (const { text, fontFamily, fontSize, lineHeight } of texts) {
      if (/material/i.test(fontFamily)) continue;
      text.dataset.enlarged = '';
      text.style.fontSize = `calc(${fontSize} * ${factor})`;
      if (lineHeight !== 'normal') text.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
  }, scale);
}
