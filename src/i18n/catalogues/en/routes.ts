export const routes = {
  title: 'Routes',
  new: 'New route',
  numbered: 'Route %{number}',
  active: 'Active',
  activate: 'Activate route',
  edit: 'Edit route',
  rename: 'Rename route',
  delete: 'Delete route',
  deleted: '‘%{name}’ was deleted.',
  deletedWhileActive: '‘%{name}’ was deleted. Navigation goes on until you stop it on the chart.',
  waypointCount: {
    one: '%{count} waypoint',
    other: '%{count} waypoints',
  },
  empty: {
    title: 'No routes yet',
    text: 'Tap + to create your first route.',
  },
  missing: {
    title: 'Route not found',
    text: 'It was deleted, or it is not stored on this device.',
    action: 'Show all routes',
  },
  figures: {
    distance: 'Distance',
    waypoints: 'Waypoints',
  },
  legs: {
    waypoint: 'Waypoint',
    bearing: 'Course\u00a0°%{true}',
    spokenStart: '%{name}, start of the route',
    spoken: '%{name}, course %{bearing}, %{distance} from the previous waypoint',
  },
  showWhole: 'Show the whole route',
  editor: {
    save: 'Save route',
    tapToAdd: 'Tap the chart to add a waypoint',
    clickToAdd: 'Click the chart to add a waypoint',
    dragToMove: 'Drag to move, press + to insert',
    needsTwo: 'Saving needs at least two waypoints.',
    howTo:
      'Place the waypoints on the chart in the order you will sail them. Each leg is listed here with its course and distance.',
    full: 'A route can have at most %{count} waypoints. Delete one, or continue in a new route.',
    rejoins:
      'This route is active. If you save changes to its waypoints, navigation continues from the nearest leg.',
    byCoordinates: 'Add by coordinates',
    showChart: 'Show the chart',
    showList: 'Show the waypoint list',
  },
  waypoint: {
    new: 'New waypoint',
    add: 'Add waypoint',
    insertBefore: 'Insert a waypoint before',
    delete: 'Delete waypoint',
  },
  waiting: 'The route ‘%{name}’ is waiting.',
  resume: 'Resume route',
} as const;
