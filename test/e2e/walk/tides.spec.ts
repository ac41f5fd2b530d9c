import { walk } from '../walker';

const path = '/voyage/weather';
const toGate = [
  'common.moreFor',
  'routes.edit',
  'routes.editor.showList',
  '#route-waypoint',
  'tides.form.gate',
];

/** Puts a midnight with one of the widest dates, "30. März 2020", near the curve's right edge. */
async function restartBeforeWideDate({ page }) {
  await page.clock.setSystemTime('2020-03-28T19:10:00Z');
  await page.reload();
}

walk('tides', [
  { name: 'at the boat', path, shows: '#tide-curve', changesFrame: true },
  { name: 'wide date at the edge', path, steps: [restartBeforeWideDate], shows: '#tide-curve' },
  { name: 'stored place', path, steps: ['tides.download.start'], shows: '#stored-place' },
  { name: 'no place', path, start: 'empty', shows: 'tides.place.none', changesFrame: true },
  { name: 'gate fields', path: '/voyage/routes', steps: toGate, shows: 'tides.form.reference' },
  {
    name: 'no such station',
    path: '/voyage/routes',
    steps: [...toGate, ['tides.form.search', 'Atlantis']],
    shows: 'tides.form.noMatch',
  },
]);
