import type { Page } from '@playwright/test';

const STYLE = `
  body { display: flex; flex-wrap: wrap; align-items: start; gap: 8px; margin: 8px; background: #555 }
  img { max-width: 912px }`;

/** Five phones or two larger screens to a row. It takes the page's place, so it comes last. */
export async function saveContactSheet(page: Page, pictures: Buffer[], path: string) {
  const images = pictures.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.goto('about:blank');
  await page.setViewportSize({ width: 1848, height: 600 });
  await page.setContent(`<style>${STYLE}</style>${images.join('')}`);
  await page.screenshot({ path, fullPage: true });
}
