import { untilStored } from '../fixtures/storage';
import { walk } from '../walker';

const path = '/settings/charts';
const TO_SHEET = ['#chart-layers', 'packs.title'];

const behindLoginPage = ({ page }) =>
  page.route('**/tiles/**', (route) => route.fulfill({ body: 'Log in to the marina WiFi' }));

const toSettings = async ({ page, openExternal }) => {
  await untilStored(page, 'notATile');
  await openExternal(path);
};

const FAILED = [behindLoginPage, ...TO_SHEET, '#pack-action'];

walk('packs', [
  { name: 'estimate', path: '/', steps: TO_SHEET, shows: 'packs.extent' },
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
