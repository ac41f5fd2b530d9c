export const cockpit = {
  fuel: 'Fuel',
  fuelDoubtful: 'Fuel?',
  rest: 'Rest, calculated',
  gpsAge: 'GPS age',
  distance: 'Distance',
  daysLater: '+%{days}\u00a0d',
  about: 'about %{length}',
  terms: {
    gpsAge: 'Age of the last known position',
    fuelDoubtful: 'Fuel use, doubtful at this speed',
    fuelNeeded: 'Fuel needed',
  },
  steer: {
    port: 'Port',
    starboard: 'Starboard',
    onCourse: 'On course',
    idle: 'Correction',
  },
  steerSpoken: {
    port: '%{angle} to port',
    starboard: '%{angle} to starboard',
  },
  chooseRoute: 'Choose a route',
  routeDetails: 'Route details: %{name}',
  progress: {
    leg: 'Leg %{leg} of %{legs}',
    direct: 'Straight to the waypoint',
    joining: 'Waiting for a position',
  },
  passage: {
    toWaypoint: 'To the waypoint: %{name}',
    toDestination: 'To the destination: %{name}',
    offToPort: 'XTE\u00a0%{distance}, boat to port of the leg',
    offToStarboard: 'XTE\u00a0%{distance}, boat to starboard of the leg',
    basis: 'At the present speed. Fuel is for motoring all the way.',
    runsDry: 'That is more fuel than is calculated to be left.',
    previous: 'Previous waypoint',
    next: 'Next waypoint',
    rejoin: 'Rejoin route',
    stop: 'Stop navigation',
    stopped: 'Navigation stopped',
  },
  offer: {
    title: 'Switch to %{name}?',
    text: 'You have cut the turn and are on the next leg.',
    accept: 'Switch',
    decline: 'Keep waypoint',
  },
  arrived: 'Arrived',
  track: {
    pill: 'Track %{distance}',
    duration: 'Time',
    goesOn: 'The track is recorded until you end it.',
    keep: 'Keep recording',
    end: 'End track',
    ended: 'Track ended',
  },
  ais: {
    off: 'AIS off',
    connecting: 'AIS…',
    lost: 'No AIS',
  },
  engineOn: {
    full: 'Engine on',
    brief: 'on',
  },
  engineOff: {
    full: 'Engine off',
    brief: 'off',
  },
  position: {
    none: 'No position',
    present: 'Present position',
    lastKnown: 'Last known position',
    age: 'Age',
    source: 'Source',
    gateway: {
      name: 'The boat’s gateway',
      note: 'Its accuracy can only be estimated (≈), and is unknown (±?) if the receiver reports too little.',
    },
    device: {
      name: 'This device’s GPS',
      note: 'A position from the boat’s gateway takes over whenever there is one.',
    },
    searching:
      'Waiting for a GPS fix. Check that location is switched on and that the device has a clear view of the sky.',
    unasked:
      'With access to your location, this device’s GPS gives the position whenever the boat’s gateway does not.',
    deniedOnDevice:
      'Alidade may not use this device’s GPS. Allow location for the app in the system settings.',
    deniedInBrowser:
      'The browser blocks your location. Allow it in the site settings beside the address bar.',
    openSettings: 'Open system settings',
  },
} as const;
