import { TILE } from '../../fakes/tiles';
import { untilStored } from '../fixtures/storage';
import { walk } from '../walker';

const path = '/settings/charts';
const TO_SHEET = ['#chart-layers', 'packs.title'];

const behindLoginPage = ({ page }) =>
  page.route('**/tiles/**', (route) => route.fulfill({ body: 'Log in to the marina WiFi' }));

/** A base map, and seamarks that come with this status. */
const answering =
  (status) =>
  ({ page }) =>
    page.route('**/tiles/**', (route) =>
      route.fulfill({
        body: Buffer.from(TILE),
        status: route.request().url().includes('seamarks') ? status : 200,
      }),
    );

const toSettings = async ({ page, openExternal }) => {
  await untilStored(page, 'notATile');
  await openExternal(path);
};

const FAILED = [behindLoginPage, ...TO_SHEET, '#pack-action'];

walk('packs', [
  { name: 'estimate', path: '/', steps: TO_SHEET, shows: 'packs.figures.estimate' },
  {
    name: 'no seamarks',
    path: '/',
    steps: [answering(204), ...TO_SHEET, '#pack-action'],
    shows: 'packs.failure.noSeamarks',
  },
  {
    name: 'ready',
    path: '/',
    steps: [answering(200), ...TO_SHEET, '#pack-action'],
    shows: 'packs.update',
  },
  {
    name: 'failed',
    path: '/',
    steps: [...FAILED, toSettings, '#pack-row'],
    shows: 'packs.failure.notATile',
  },
  { name: 'list', path: '/', steps: [...FAILED, toSettings], shows: 'packs.list.hint' },
  { name: 'none stored', path, shows: 'packs.list.emptyHint' },
  {
    name: 'wrong address',
    path,
    steps: ['#source-base', ['packs.source.address', 'charts'], 'common.save'],
    shows: 'packs.source.addressError',
  },
]);
