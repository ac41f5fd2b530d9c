export const watch = {
  running: {
    title: 'Alidade is keeping watch',
    body: 'Position and alarms keep working with the screen locked.',
  },
  stopped: {
    title: 'Watch stopped',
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
      title: 'No watch with the screen locked',
      text: 'Turn on location for Alidade.',
    },
    precision: {
      title: 'This device’s position is approximate',
      text: 'Turn on precise location.',
    },
    refused: {
      title: 'The system refused the background watch',
      text: 'Keep the screen on and check the app’s settings.',
    },
    notifications: {
      title: 'Alarms may be missed on the lock screen',
      text: 'Allow notifications with sound.',
    },
  },
  browser:
    'A browser keeps watch only while this tab is in front and the screen is on. For the night, use the phone or tablet app.',
} as const;
