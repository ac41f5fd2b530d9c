import { expect, type Page } from '@playwright/test';

/** Holds the button, with a hand that wobbles, until the MOB screen is there. */
export async function holdMob({ page }: { page: Page }) {
  const button = page.getByTestId('mob-hold');
  await button.hover();
  const { x, y } = await button.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 15, y + 15);
  await expect(page.getByTestId('mob-elapsed')).toBeVisible();
  await page.mouse.up();
}
