import { restartAfter, THROUGH_FIRST_RUN, walk } from '../walker';
import { BEACON, DANGEROUS_SHIP } from '../walker/traffic';

const path = '/safety';
const traffic = [BEACON, DANGEROUS_SHIP];

async function yieldToAnotherTab({ page }) {
  const other = await page.context().newPage();
  await other.goto(page.url());
  await other.getByText('another tab').waitFor();
  await page.bringToFront();
  await page.reload();
}

const breakNextMeasuring = ({ page }) =>
  page.evaluate(() => {
    const { observe } = ResizeObserver.prototype;
    ResizeObserver.prototype.observe = () => {
      ResizeObserver.prototype.observe = observe;
      throw new Error('Provoked');
    };
  });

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
    start: 'firstRun',
    steps: [restartAfter(() => delete LockManager.prototype.request)],
    shows: 'shell.failed.title',
    provokes: /request is not a function/,
  },
  {
    name: 'storage blocked',
    path,
    start: 'firstRun',
    steps: [restartAfter(() => delete IDBFactory.prototype.open), ...THROUGH_FIRST_RUN],
    shows: '#notices',
    provokes: /open is not a function/,
  },
  {
    name: 'crashed view',
    path: '/voyage',
    steps: ['routes.title', breakNextMeasuring, 'routes.new'],
    shows: 'shell.crashed.title',
    provokes: /Provoked/,
  },
]);
