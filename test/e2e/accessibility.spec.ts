import { AxeBuilder } from '@axe-core/playwright';

import { expect, test, VIEWPORTS } from './fixtures';
import { holdMob } from './mobSteps';
import { BOAT, locate } from './walker/entry';
import { PASSING_SHIP } from './walker/traffic';

/** The chart fills its screen and has no title. */
const WAIVED_RULES = ['page-has-heading-one'];

test('axe finds no fault on the main screens', async ({ page, gateway, openExternal }) => {
  async function audit(steps: string[], shows: string) {
    for (const step of steps) await locate(page, step).click();
    await expect(locate(page, shows)).toBeVisible();
    // The app has no frames, and the legacy mode spares a second page for each run.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await axe.disableRules(WAIVED_RULES).analyze();
    const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(faults, shows).toEqual([]);
  }

  gateway.setBoat(BOAT);
  gateway.setTraffic(PASSING_SHIP);
  await openExternal('/');

  await test.step('on a phone by day', async () => {
    await audit([], 'cockpit.steer.starboard');
    await audit(['#tab-logbook'], '#log-entry');
    await audit(['#log-custom'], 'logbook.entry.what');
    await audit(['common.close', '#tab-safety', 'ais.title'], '#ais-target');
  });

  await test.step('on a desktop in the dark', async () => {
    await page.setViewportSize(VIEWPORTS.desktop);
    await page.emulateMedia({ colorScheme: 'dark' });
    await audit(['#tab-voyage'], 'routes.new');
    await audit(['plan.title'], '#plan-export');
  });

  await test.step('at night with an alarm', async () => {
    await page.keyboard.press('Shift+D');
    await holdMob({ page });
    await audit([], '#alarm-acknowledge');
  });
});
