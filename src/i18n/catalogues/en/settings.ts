export const settings = {
  title: 'Settings',
  language: {
    title: 'Language',
    device: 'Same as the device',
  },
  units: {
    title: 'Units',
    distance: 'Speed and distance',
    nautical: 'Nautical',
    metric: 'Metric',
    volume: 'Fuel',
    litres: 'Litres',
    gallons: 'US gallons',
    length: 'Short distances',
    metres: 'Metres',
    feet: 'Feet',
    example: 'How figures will look',
    unchanged:
      'Only the display changes. Your routes, alarm limits and tank contents stay the same.',
  },
  appearance: {
    title: 'Appearance',
    colours: 'Colours',
    system: 'Automatic',
    day: 'Day',
    dark: 'Dark',
    hint: '‘Automatic’ follows the device. Night mode replaces these colours while it is on.',
  },
  night: {
    title: 'Night mode',
    hint: 'Amber on black, to keep your night vision',
    brightness: 'Brightness at night',
  },
  server: { title: 'Server' },
  sync: { title: 'Sync' },
  charts: {
    title: 'Charts',
    summary: 'Sources and stored charts',
  },
  alarms: {
    title: 'Alarm test',
    summary: 'Hear each tone',
    hint: 'Before you cast off, set the volume so that you hear each tone over the engine and the wind.',
    androidVolume:
      'The tones follow the alarm volume in Android’s sound settings, not the media volume.',
    tones: {
      distress: {
        name: 'Distress',
        meaning: 'A distress beacon is received',
      },
      collision: {
        name: 'Risk of collision',
        meaning: 'An AIS target will pass too close',
      },
      anchor: {
        name: 'Anchor alarm',
        meaning: 'The boat has left its swing circle',
      },
      warning: {
        name: 'Warning',
        meaning: 'Position lost, gateway lost or low fuel',
      },
      waypoint: {
        name: 'Waypoint',
        meaning: 'The next waypoint becomes active',
      },
    },
  },
  help: {
    title: 'Instruments explained',
    summary: 'SOG, BRG, CPA and the others',
    groups: {
      boat: 'Your boat',
      route: 'Route',
      fuel: 'Fuel',
      traffic: 'AIS targets',
    },
    trueNorth:
      'Courses and bearings are true, never magnetic, and are written like %{example}. Allow for variation and deviation when you steer by compass.',
    terms: {
      sog: {
        name: 'Speed over ground',
        meaning: 'Your speed by GPS, tidal stream included.',
      },
      cog: {
        name: 'Course over ground',
        meaning:
          'The direction you are moving in. Stream and leeway make it differ from your heading.',
      },
      gps: {
        name: 'GPS accuracy',
        meaning:
          'How far out the position may be. The sign ≈ marks an estimate, and a question mark means that the receiver gives none. An amber figure with a warning triangle is a poor fix.',
      },
      depth: {
        name: 'Depth',
        meaning:
          'From the boat’s sounder through the gateway, shown only while it arrives. It is measured below the surface, the keel or the transducer, as the sounder is set.',
      },
      track: {
        name: 'Track',
        meaning: 'The distance run since the recording began.',
      },
      steer: {
        name: 'Course correction',
        meaning: 'How far to turn to head for the waypoint: red to port, green to starboard.',
      },
      brg: {
        name: 'Bearing',
        meaning: 'The direction from the boat to the next waypoint.',
      },
      dtw: {
        name: 'Distance to waypoint',
        meaning: 'Measured directly, along the great circle.',
      },
      ttg: {
        name: 'Time to go',
        meaning: 'How long it will take to reach the next waypoint at your present speed.',
      },
      eta: {
        name: 'Estimated time of arrival',
        meaning: 'When you reach the next waypoint, in this device’s time zone.',
      },
      xte: {
        name: 'Cross-track error',
        meaning:
          'How far you are to one side of the active leg. The sketch and the word show the side that the boat is on, not the way to steer.',
      },
      next: {
        name: 'Next course',
        meaning: 'Beside the waypoint’s name: the course of the leg that begins there.',
      },
      fuel: {
        name: 'Fuel use',
        meaning:
          'Per hour at your present speed, calculated from the fuel figures that you entered for the boat.',
      },
      rest: {
        name: 'Fuel left',
        meaning:
          'Calculated, not measured, so check it against the fuel gauge. It turns amber if you would arrive with less than 15%, and red, with the amount missing, if you would run out. A sailing boat gets these warnings only with its engine on.',
      },
      range: {
        name: 'Range',
        meaning:
          'How far you can motor at your present speed, with no reserve. Under sail, or below displacement speed, it assumes displacement speed.',
      },
      cpa: {
        name: 'Closest point of approach',
        meaning: 'How close a target will pass if you both hold course and speed.',
      },
      tcpa: {
        name: 'Time to CPA',
        meaning: 'How long until the target is at its closest.',
      },
    },
  },
  about: {
    title: 'About Alidade',
    version: 'Alidade %{version}',
    summary: 'Version, disclaimer and sources',
    outline: 'Built-in coastline',
    tideStations: 'Tide stations',
    translations: 'Translations',
    modelMade:
      'The translations were made by a language model and have not yet been read by native speakers.',
  },
} as const;
