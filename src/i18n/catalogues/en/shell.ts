export const shell = {
  areas: {
    chart: 'Chart',
    voyage: 'Voyage',
    safety: 'Safety',
    settings: 'Settings',
  },
  otherTab: {
    title: 'Alidade is already open in another tab',
    text: 'Carry on there, or close that tab. This one then starts by itself.',
  },
  failed: {
    title: 'Alidade could not start',
    text: 'No alarms are running. Check that the app may store data and that there is free space, then open it again.',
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
    waypoint: 'Now steering to %{name}',
    arrived: 'Arrived at %{name}',
    harbourModeEnded: 'Harbour mode has ended. Stopped ships raise alarms again.',
    fuelEstimated: 'Fuel used while there was no position is estimated at %{volume}.',
  },
} as const;
