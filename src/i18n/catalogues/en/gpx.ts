export const gpx = {
  import: 'Import GPX file',
  reading: 'Reading the GPX file…',
  storing: 'Importing…',
  writing: 'Preparing the GPX file…',
  count: {
    routes: {
      one: '%{count} route',
      other: '%{count} routes',
    },
    tracks: {
      one: '%{count} track for the logbook',
      other: '%{count} tracks for the logbook',
    },
    marks: {
      one: '%{count} mark',
      other: '%{count} marks',
    },
  },
  numbered: {
    routes: 'Route %{number}',
    tracks: 'Track %{number}',
    marks: 'Mark %{number}',
  },
  pointCount: {
    one: '%{count} point',
    other: '%{count} points',
  },
  more: 'And %{count} more',
  skipKnown: 'Skip duplicates',
  known: {
    one: '%{count} item is already on this device.',
    other: '%{count} items are already on this device.',
  },
  nothingNew: 'This file holds nothing new.',
  nothing: 'There are no routes, tracks or marks in this file.',
  add: {
    one: 'Add %{count} item',
    other: 'Add %{count} items',
  },
  addDone: {
    one: '%{count} item was added.',
    other: '%{count} items were added.',
  },
  updateOnly: {
    one: 'Update %{count} item',
    other: 'Update %{count} items',
  },
  updateOnlyDone: {
    one: '%{count} item was updated.',
    other: '%{count} items were updated.',
  },
  addAndUpdate: 'Add and update',
  addAndUpdateDone: 'Everything chosen was imported.',
  update: {
    title: 'Different in this file',
    all: 'Update all',
    choose: 'Choose what to update',
    renames: 'New name: ‘%{name}’',
    changes: 'Changes: %{details}',
    removes: 'Removes: %{details}',
    detail: {
      waypointNames: 'waypoint names',
      notes: 'notes',
      gates: 'tidal gates',
      stops: 'stops',
      speeds: 'speeds',
      symbol: 'symbol',
    },
  },
  notImported: 'Nothing was imported',
  notExported: 'Nothing was exported',
  pickAnother: 'Choose another file',
  refused: {
    notLoaded: 'The GPX import could not be loaded. Check your internet connection and try again.',
    unreadable: 'The file could not be read. Copy it to this device and try again.',
    empty: 'The file is empty. Export it again.',
    notGpx: 'This is not a GPX file. Unpack it if it is zipped, or export it again as GPX.',
    notGpxOrGrib: 'This is neither a GPX nor a GRIB file. If it is zipped, unpack it first.',
    tooLarge: 'The file is over the limit of %{count}\u00a0MB. Export it in smaller parts.',
    tooManyPoints: 'The file is over the limit of %{count} points. Export it in smaller parts.',
    tooDeep: 'The file’s XML is nested deeper than the limit of %{count} levels. Export it again.',
    invalidXml: 'The XML is not valid on line %{line}. Correct it, or export the file again.',
    bareAmpersand: 'The XML is not valid on line %{line}: ‘&’ must be written as ‘&amp;’.',
    cutOff: 'The file breaks off on line %{line}. Copy or export it again.',
  },
  problem: {
    shortRoute: 'The route ‘%{name}’ is left out: it has fewer than two waypoints.',
    longRoute: 'The route ‘%{name}’ is left out: it is over the limit of %{count} waypoints.',
    thinnedRoute:
      'The route ‘%{name}’ is thinned to fit the limit of %{count} waypoints, and may lie up to %{distance} from the original. Check its legs on the chart.',
    faultyRoute:
      'The route ‘%{name}’ is left out: the waypoint on line %{line} has no valid position.',
    emptyTrack: 'The track ‘%{name}’ is left out: it has no points.',
    faultyPoints: {
      one: 'One point of ‘%{name}’, on line %{line}, has no valid position and is left out.',
      other:
        '%{count} points of ‘%{name}’ have no valid position and are left out. The first is on line %{line}.',
    },
    faultyMarks: {
      one: 'The mark on line %{line} has no valid position and is left out.',
      other:
        '%{count} marks have no valid position and are left out. The first is on line %{line}.',
    },
    garbled:
      'Some letters could not be read, as in ‘%{name}’. To keep them, save the file with the encoding UTF-8.',
  },
  export: {
    route: 'Export route as GPX',
    folder: 'Export folder as GPX',
    marks: 'Export marks as GPX',
    all: 'Export everything as GPX',
  },
  marksFile: 'Marks',
  untimed: 'Imported on %{date}, without times',
  toRoute: {
    title: 'Make a route from the track',
    text: 'The route follows the track with fewer points. It cuts corners and crosses gaps in a straight line, so check each leg on the chart. The trip stays as it is.',
    confirm: 'Make route',
    tooShort: 'This track is too short for a route.',
  },
} as const;
