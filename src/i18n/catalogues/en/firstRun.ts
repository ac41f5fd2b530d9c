export const firstRun = {
  appName: 'Alidade',
  tagline: 'Chart, course and lookout for your yacht. No account, no ads, no tracking.',
  progress: 'Step %{step} of %{steps}',
  language: {
    title: 'Welcome aboard',
  },
  disclaimer: {
    title: 'Before you cast off',
    charts: {
      title: 'The charts are not official',
      text: 'They come from open community data and show no reliable depths. Carry up-to-date official charts.',
    },
    aid: {
      title: 'Electronics can fail',
      text: 'GPS can be wrong, not every vessel sends AIS, and the fuel figures are calculated, not measured.',
    },
    skipper: {
      title: 'The skipper remains responsible',
      text: 'Keep a proper lookout, and check your position by other means too.',
    },
    accept: 'I understand',
  },
  location: {
    title: 'Your position',
    why: {
      title: 'Location is needed to navigate',
      text: 'It puts your boat on the chart and gives speed, course, steering and collision warnings.',
    },
    alarms: {
      title: 'Notifications are needed for alarms',
      text: 'They show an alarm while Alidade is in the background, and are used for nothing else.',
    },
    privacy: {
      title: 'Nobody tracks you',
      text: 'Your position is stored on this device. Chart servers see only which area you look at.',
    },
    allow: 'Allow location',
    notNow: 'Not now',
    granted: 'Location is allowed.',
    denied:
      'Location is not allowed. The chart and route planning still work, and you can allow it later in the settings of this device or browser.',
  },
  vessel: {
    title: 'Your vessel',
    later: 'You can also do this later, under Voyage.',
  },
} as const;
