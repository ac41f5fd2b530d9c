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
    text: 'You will see what is in them before anything is added.',
  },
  keys: {
    title: 'Keyboard shortcuts',
    control: 'Ctrl',
    shift: 'Shift',
    characters: 'Single-key shortcuts',
    charactersHint: 'Turn them off if they interfere with voice control or a screen reader',
  },
  ruler: {
    title: 'Ruler',
    first: 'Choose the point to measure from',
    next: 'Choose the next point',
    total: 'Total',
    bearing: 'Course',
    lastBearing: 'Last course',
    removeLast: 'Remove the last point',
  },
  order: {
    grip: 'Reorder waypoint: %{name}',
    moved: '‘%{name}’ is now waypoint %{number}.',
  },
} as const;
