export const watch = {
  running: {
    title: 'Alidade is keeping watch',
    body: 'Position and alarms keep working with the screen locked.',
  },
  stopped: {
    title: 'Alarm monitoring has stopped',
    body: 'Alidade has no position or is no longer running. Open the app and check where the boat is.',
  },
  channels: {
    distress: 'Man overboard and distress',
    collision: 'Risk of collision',
    anchor: 'Anchor watch',
    warning: 'Position, gateway and fuel',
  },
  limits: {
    location: {
      title: 'No monitoring with the screen locked',
      text: 'Turn on location for Alidade.',
    },
    precision: {
      title: 'This device’s position is approximate',
      text: 'Turn on precise location.',
    },
    refused: {
      title: 'The system has blocked background monitoring',
      text: 'Keep the screen on and check the app’s settings.',
    },
    noGps: {
      title: 'Keep the screen on',
      text: 'This iPad has no GPS fix of its own. Alarms may stop when it is locked.',
    },
    notifications: {
      title: 'Alarms may be missed on the lock screen',
      text: 'Allow notifications with sound.',
    },
  },
  fault: {
    title: 'Stopped working: %{job}',
    text: 'Restart the app.',
    how: 'Close Alidade fully and open it again. Route, track and anchor watch carry on.',
    jobs: {
      position: 'position',
      steering: 'steering guide',
      ais: 'AIS alarms',
      anchor: 'anchor watch',
      mob: 'MOB',
      fuel: 'fuel calculation',
      log: 'track and logbook',
      depth: 'depth',
      lockedScreen: 'lock screen alarms',
      downloads: 'wind and chart downloads',
      storage: 'saving',
      sync: 'sync',
    },
  },
  browser:
    'In a browser, alarms work only while this tab is in front and the screen is on. For the night, use the phone or tablet app.',
} as const;
