export const desktop = {
  menuBar: 'Main menu',
  menus: {
    file: 'File',
    edit: 'Edit',
    view: 'View',
    help: 'Help',
  },
  drop: {
    title: 'Drop GPX files here',
    text: 'You will see what they hold before anything is added.',
  },
  keys: {
    title: 'Keyboard shortcuts',
    control: 'Ctrl',
    shift: 'Shift',
    characters: 'Single-key shortcuts',
    charactersHint: 'Turn them off if they disturb voice control or a screen reader',
  },
  ruler: {
    title: 'Ruler',
    first: 'Set the start of the measurement on the chart',
    next: 'Set the next point',
    total: 'Total',
    bearing: 'Bearing',
    lastBearing: 'Last bearing',
    removeLast: 'Remove the last point',
  },
  order: {
    grip: 'Place of %{name} in the route',
    moved: '‘%{name}’ is now waypoint %{number}.',
  },
} as const;
