import { expect } from '../fixtures';
import { walk } from '../walker';
import { BEACON, DANGEROUS_SHIP } from '../walker/traffic';

const path = '/safety';
const traffic = [BEACON, DANGEROUS_SHIP];

async function yieldToAnotherTab({ page }) {
  const other = await page.context().newPage();
  await other.goto(page.url());
  await other.getByText('another tab').waitFor();
  await page.reload();
}

async function restartWithoutStorage({ page }) {
  await page.addInitScript(() => delete IDBFactory.prototype.open);
  await page.reload();
}

const breakMeasuring = ({ page }) => page.evaluate(() => delete ResizeObserver.prototype.observe);

async function takeLoggedErrors({ page, problems }) {
  await page
    .getByText(/could not start|stopped working/)
    .first()
    .waitFor();
  await expect.poll(() => problems.splice(0)).not.toEqual([]);
}

walk('shell', [
  { name: 'two alarms', path, traffic, shows: 'shell.moreAlarms' },
  {
    name: 'notices',
    path,
    traffic,
    steps: ['#alarm-acknowledge', '#alarm-acknowledge'],
    shows: '#notice-distress-972000001',
  },
  {
    name: 'gateway lost',
    path: '/safety/ais',
    steps: [({ gateway }) => gateway.switchOff()],
    shows: 'ais.empty.lost.title',
  },
  { name: 'open in another tab', path, steps: [yieldToAnotherTab], shows: 'shell.otherTab.title' },
  {
    name: 'failed start',
    path,
    steps: [restartWithoutStorage, takeLoggedErrors],
    shows: 'shell.failed.title',
  },
  {
    name: 'crashed view',
    path,
    steps: ['ais.title', breakMeasuring, 'shell.areas.chart', takeLoggedErrors],
    shows: 'shell.crashed.title',
  },
]);
