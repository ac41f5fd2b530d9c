import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { button, shown } from './fixtures/controls';

/** Pixels right of and below the middle of the chart. */
type Spot = readonly [x: number, y: number];

export const BOAT = { lat: 50.76, lon: -1.379, sogKn: 6, cogDeg: 240 };

/** An L that runs due east and then due south. */
export const WEST: Spot = [-120, -80];
export const CORNER: Spot = [60, -80];
export const SOUTH: Spot = [60, 100];

async function locate(page: Page, [x, y]: Spot): Promise<Spot> {
  const box = (await shown(page, 'chart').boundingBox())!;
  return [box.x + box.width / 2 + x, box.y + box.height / 2 + y];
}

export async function startNewRoute(page: Page) {
  await button(page, 'New route').click();
  await expect(shown(page, 'chart').locator('canvas')).toBeVisible();
}

export async function tapChart(page: Page, ...spots: Spot[]) {
  for (const spot of spots) await page.touchscreen.tap(...(await locate(page, spot)));
}

export async function pressChart(page: Page, spot: Spot) {
  await page.mouse.move(...(await locate(page, spot)));
  await page.mouse.down();
}

export async function dragOnChart(page: Page, from: Spot, to: Spot) {
  await pressChart(page, from);
  await page.mouse.move(...(await locate(page, to)), { steps: 4 });
  await page.mouse.up();
}
