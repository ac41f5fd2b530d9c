import { walk } from '../walker';

const path = '/voyage/weather';

walk('tides', [
  { name: 'at the boat', path, shows: '#tide-curve' },
  { name: 'no place', path, start: 'empty', shows: 'tides.place.none' },
  {
    name: 'gate fields',
    path: '/voyage/routes',
    steps: [
      'common.moreFor',
      'routes.edit',
      'routes.editor.showList',
      '#route-waypoint',
      'tides.form.gate',
    ],
    shows: 'tides.form.reference',
  },
]);
