import { keepToasts, walk } from '../walker';

const path = '/voyage/routes';
const MENU = 'common.moreFor';
const TO_WAYPOINTS = [MENU, 'routes.edit', 'routes.editor.showList'];

walk('routes', [
  { name: 'library', path, shows: 'routes.active' },
  { name: 'empty library', path, start: 'empty', shows: 'routes.empty.title' },
  { name: 'menu', path, steps: [MENU], shows: 'routes.delete' },
  { name: 'rename sheet', path, steps: [MENU, 'routes.rename'], shows: 'common.save' },
  { name: 'deleted', path, steps: [keepToasts, MENU, 'routes.delete'], shows: 'common.undo' },
  { name: 'details', path, steps: ['#route-row'], shows: 'routes.activate' },
  { name: 'not found', path: `${path}/gone`, shows: 'routes.missing.title' },
  { name: 'new', path: `${path}/new`, shows: 'routes.editor.needsTwo' },
  {
    name: 'harbour search',
    path: `${path}/new`,
    steps: ['routes.editor.search', ['marks.search', 'St Peter Port']],
    shows: 'marks.harbours.title',
  },
  {
    name: 'editor’s chart',
    path,
    steps: [MENU, 'routes.edit'],
    shows: 'routes.editor.backToStart',
  },
  { name: 'editor', path, steps: TO_WAYPOINTS, shows: 'routes.editor.save' },
  {
    name: 'waypoint sheet',
    path,
    steps: [...TO_WAYPOINTS, '#route-waypoint'],
    shows: 'routes.waypoint.delete',
  },
  {
    name: 'east or west',
    path: `${path}/new`,
    steps: [
      'routes.editor.byCoordinates',
      ['common.position', '50 45,6 N 1 23,1 O'],
      'routes.waypoint.add',
    ],
    shows: 'common.west',
  },
]);
