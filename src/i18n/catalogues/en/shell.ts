export const shell = {
  areas: {
    chart: 'Chart',
    voyage: 'Voyage',
    logbook: 'Logbook',
    safety: 'Safety',
  },
  otherTab: {
    title: 'Alidade is already open in another tab',
    text: 'Carry on there, or close that tab. This one then starts by itself.',
  },
  failed: {
    title: 'Alidade could not start',
    text: 'The alarms are not working. Check that the app may store data and that there is free space, then open it again.',
  },
  crashed: {
    title: 'This view has stopped working',
    text: 'Alarms, route following and track recording carry on.',
  },
  acknowledge: 'Acknowledge',
  moreAlarms: {
    one: '%{count} more alarm',
    other: '%{count} more alarms',
  },
  news: {
    waypoint: 'Next waypoint: %{name}',
    arrived: 'Arrived at %{name}',
    harbourModeEnded: 'Harbour mode has ended. Stopped ships raise alarms again.',
    gatewayBack: 'The gateway is back.',
    fuelEstimated: 'Fuel used while there was no position is estimated at %{volume}.',
  },
  moreNotices: {
    one: 'Show %{count} more notice',
    other: 'Show %{count} more notices',
  },
  soundBlocked: {
    title: 'Alarm sound is blocked',
    text: 'Tap here to turn it on.',
  },
  loading: {
    title: 'Opening your records…',
    text: 'The chart and the alarms are already working.',
  },
  storage: {
    navigation: 'Navigation and alarms',
    writeFailed: {
      title: 'Changes are not being saved',
      text: 'Free some storage. Alarms still work.',
    },
    damaged: {
      title: 'A damaged file was backed up',
      text: 'What could be read was kept. Check your data.',
    },
    newer: {
      title: 'Some data is from a newer version',
      text: 'Update Alidade to read and change it.',
    },
    unreadable: {
      title: 'Some data could not be read',
      text: 'It was left untouched. Restart Alidade.',
    },
  },
  hub: {
    routeCount: {
      one: '%{count} route',
      other: '%{count} routes',
    },
    activeRoute: 'Active: %{name}',
    fuelLeft: 'About %{volume} of fuel left',
  },
} as const;
