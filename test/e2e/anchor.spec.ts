import { sentence } from '../../dev/simulator/sentences';
import { shifted } from '../../src/lib/anchor/swing';
import { expect, test } from './fixtures';
import { button, tap } from './fixtures/controls';

const BERTH = { lat: 50.76, lon: -1.379 };

test('the anchor moves by hand and by key, and a dragging boat sounds until the watch ends', async ({
  page,
  gateway,
  openExternal,
  sounds,
}) => {
  const distance = page.getByTestId('anchor-distance');
  const question = page.getByTestId('anchor-change');
  gateway.setBoat(BERTH);
  await openExternal('/safety/anchor');
  gateway.setTraffic(sentence('$SDDPT,4.2,0.5,'));
  await expect(page.getByTestId('anchor-depth')).toHaveText('4.7m below surface');
  await page.getByTestId('anchor-start').click();
  await button(page, 'Move the anchor north').press('Enter');
  await tap(page, 'Apply');
  await expect(distance).toHaveText('5m');

  const { x, y, width, height } = await page.getByTestId('anchor-grip').boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 60, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await expect(question).toContainText(/Move the anchor by [1-4]\d\sm/);
  await button(page, 'Cancel').press('Enter');
  await expect(distance).toHaveText('5m');

  gateway.setBoat(shifted(BERTH, 0, 85));
  await expect(page.getByTestId('alarm-banner')).toContainText('The anchor is dragging');
  await page.getByRole('slider').press('End');
  await expect(question).toContainText('from 50 m to 500 m');
  await expect.poll(sounds.repeating).toBe('anchor');
  await button(page, 'Cancel').press('Enter');
  await tap(page, 'End anchor watch…');
  await tap(page, 'End anchor watch');
  await expect(page.getByTestId('alarm-banner')).toBeHidden();
});
