export const distress = {
  title: 'Distress positions',
  count: {
    one: '%{count} position',
    other: '%{count} positions',
  },
  empty: {
    title: 'None received',
    text: 'Distress beacons received by AIS appear here. If you hear a position on the radio, enter it to steer there.',
  },
  add: 'Enter a position',
  heard: {
    title: 'Heard by radio',
    name: 'Vessel’s name (optional)',
    note: 'What happened (optional)',
  },
  received: 'Last received %{age}',
  entered: 'Entered %{age}',
  silent: 'No signal for %{duration}',
  mayHaveDrifted: 'This is the last position that it sent. It may have drifted since.',
  steer: 'Steer to it',
  stop: 'Stop steering to it',
  direct: 'Straight to the position',
  routeWaits: 'The route ‘%{name}’ resumes afterwards.',
  mobFirst: 'The instruments point to your own MOB position until you end the MOB.',
  correct: 'Correct position',
  delete: 'Delete position',
  deleted: 'Position deleted',
} as const;
