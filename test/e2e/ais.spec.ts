import type { Page } from '@playwright/test';

import { aivdm } from '../../dev/simulator/sentences';
import { destination } from '../../src/lib/geo/sphere';
import { expect, test } from './fixtures';
import { field, shown, tap } from './fixtures/controls';
import { startTestGateway } from './fixtures/gateway';
import { untilStored } from './fixtures/storage';

const BOAT = { lat: 50.72, lon: -1.45, sogKn: 6, cogDeg: 0 };

/** Southbound at 9 kn, so two miles north of the boat is eight minutes away. */
function ship(mmsi, name, northNm, eastNm) {
  const position = destination(destination(BOAT, 0, northNm), 90, eastNm);
  return (
    aivdm({ type: 5, mmsi, name, shipType: 70 }) +
    aivdm({ type: 1, mmsi, ...position, sogKn: 9, cogDeg: 180 })
  );
}

const HARMLESS = ship('235000001', 'OSPREY', 1, 0.8);

const rows = (page: Page) => shown(page, 'ais-target');

test.beforeEach(async ({ page, gateway, openExternal }) => {
  gateway.setBoat(BOAT);
  gateway.setTraffic(HARMLESS);
  await openExternal('/safety');
  await page.getByRole('button', { name: 'AIS targets' }).click();
  await expect(rows(page)).toHaveText([/OSPREY/]);
});

test('check 7: CPA 0.2 NM in 8 minutes sounds and tops the list', async ({
  page,
  gateway,
  sounds,
}) => {
  expect(sounds.repeating()).toBeNull();
  gateway.setTraffic(HARMLESS, ship('257000002', 'NORDLYS', 2, 0.2));

  const banner = page.getByTestId('alarm-banner');
  await expect(banner).toContainText(/Risk of collision: NORDLYS.*CPA\s0\.2\sNM.*TCPA\s8\smin/);
  await expect(banner).toContainText(/2\.0\sNM on the starboard bow/);
  await expect.poll(sounds.repeating).toBe('collision');
  await expect(rows(page)).toHaveText([/NORDLYS/, /OSPREY/]);
  await expect(rows(page).first()).toHaveAccessibleName(/0\.2 nautical miles in 8 minutes/);

  await page.getByTestId('alarm-acknowledge').click();
  await expect.poll(sounds.repeating).toBeNull();
  await expect(page.getByText('Risk of collision: NORDLYS')).toBeVisible();

  await rows(page).first().click();
  await expect(page.getByRole('dialog', { name: 'NORDLYS' })).toContainText(
    /Cargo ship.*257\s000\s002/,
  );
  await tap(page, 'Show on chart');
  await expect(page.getByTestId('target-card')).toContainText('NORDLYS');
  await page.getByTestId('helm-steer').click({ trial: true });
  await page.getByTestId('pill-ais').click();
  await expect(rows(page)).toHaveCount(2);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('check 8: a 972 beacon sounds, in harbour mode too, and leaves a mark', async ({
  page,
  gateway,
  sounds,
}) => {
  const moored = { mmsi: '235000005', ...destination(BOAT, 0, 0.7), sogKn: 0, cogDeg: 0 };
  gateway.send(aivdm({ type: 1, ...moored }));
  await page.getByTestId('alarm-remedy').click();
  await tap(page, 'Undo');
  await expect.poll(sounds.repeating).toBe('collision');
  await page.getByRole('switch', { name: 'Harbour mode' }).check();
  const position = { lat: 50.71, lon: -1.46 };
  gateway.setTraffic(
    HARMLESS,
    aivdm({ type: 1, mmsi: '972000003', navStatus: 14, sogKn: 0, ...position }),
  );

  await expect(page.getByTestId('alarm-banner')).toContainText(
    /Distress: MOB beacon 972\s000\s003/,
  );
  await expect.poll(sounds.repeating).toBe('distress');
  await expect(rows(page)).toHaveText([/MOB beacon/, /235\s000\s005/, /OSPREY/]);
  await untilStored(page, '"kind":"distress"');

  await page.getByTestId('alarm-subject').click();
  await expect(page.getByTestId('target-card')).toContainText('Steer to it');
  await page.getByTestId('alarm-remedy').click();
  await expect(page.getByTestId('helm')).toContainText(/MOB beacon 972\s000\s003/);
  await expect.poll(sounds.repeating).toBeNull();
});

test('a wider CPA limit makes a passing ship a danger', async ({ page }) => {
  await tap(page, 'AIS settings');
  const limit = field(page, 'CPA limit (NM)');
  await limit.fill('50');
  await tap(page, 'Save');
  await expect(page.getByText(/Enter at most 5\sNM/)).toBeVisible();

  await limit.fill('1,5');
  await tap(page, 'Save');
  await expect(page.getByTestId('ais-gateway')).toContainText(/limits 1\.5\sNM/);
  await expect(page.getByTestId('alarm-banner')).toContainText('OSPREY');

  await page.getByRole('radio', { name: 'Standard' }).click();
  await expect(page.getByTestId('alarm-banner')).toContainText('Clearing: OSPREY');
});

test('a pasted address moves the connection to that gateway', async ({ page, gateway }) => {
  const other = await startTestGateway();
  try {
    other.setTraffic(ship('211000004', 'KESTREL', 5, 3));
    await page.getByTestId('ais-gateway').click();
    await field(page, 'Address').fill(`tcp://127.0.0.1:${other.port}`);
    await expect(field(page, 'Port')).toHaveValue(`${other.port}`);
    await tap(page, 'Save');
    await expect(rows(page).filter({ hasText: 'KESTREL' })).toBeVisible();
    await expect.poll(gateway.clientCount).toBe(0);
  } finally {
    await other.switchOff();
  }
});

test('a lost gateway shows a banner until it is back', async ({ page, gateway }) => {
  await gateway.switchOff();
  await expect(page.getByTestId('alarm-banner')).toContainText('Gateway lost');
  await gateway.switchOn();
  await expect(page.getByTestId('ais-gateway')).toContainText('Gateway connected');
  await expect(page.getByTestId('alarm-banner')).toBeHidden();
});
