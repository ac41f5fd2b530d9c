export const backend = {
  unreachable: 'The server cannot be reached. Try again when you have internet.',
  noServer: 'No server is set. Enter its address in Settings.',
  redirected:
    'The server redirects to another address. Enter that one in Settings. On harbour WiFi, you may have to sign in first.',
  badAnswer:
    'The server’s answer could not be read. On harbour WiFi, you may have to sign in first.',
  forbidden: 'The server denied access. Ask whoever runs it.',
  tooLargeForProxy:
    'The server does not take a file of this size. Try a smaller one, or ask whoever runs it to raise the limit.',
  down: 'The server is down at the moment. Try again later.',
  refused: 'The server did not understand the request. Check for an app update.',
  busy: 'The server is busy. Try again in a minute.',
  serverError: 'Something went wrong on the server. Try again later.',
  noStation: 'There is no tide station within %{distance}. Choose another place.',
  unknownStation: 'The server does not know this tide station. Choose another in the route editor.',
  noForecast: 'There is no forecast for this area. You can import a GRIB file.',
  notGrib: 'This is not a GRIB file. Choose one that ends in .grb or .grb2.',
  gribCut: 'The GRIB file is incomplete. Download it again.',
  gribDamaged: 'The GRIB file is damaged. Download it again.',
  gribNoWind: 'The GRIB file has no surface wind. Request one with wind at 10\u00a0m.',
  gribProjected:
    'The GRIB file has a projected grid. Request one with a regular latitude and longitude grid.',
  gribUnsupported:
    'The GRIB file uses a compression that Alidade cannot read. Try another provider.',
  gribTooLarge:
    'The GRIB file is over %{size}\u00a0MB or too large once unpacked. Request a smaller area or fewer days.',
  gribOutsideArea: 'The GRIB file has no wind for this area.',
  address: {
    title: 'Server address',
    field: 'Address',
    none: 'No server address',
    enter: 'Enter an address',
    purpose:
      'Tides, wind, GRIB import, sync and extra charts come from an Alidade server. Whoever runs it can give you its address.',
    hint: 'For example %{example}',
    check: 'Check and save',
    saveAnyway: 'Save anyway',
    found: 'The server answered, and its address is saved.',
    changed: 'The server address was changed.',
    reset: 'Use the default address',
    remove: 'Remove the address',
    invalid:
      'This is not a server address. Enter a name or an IP address, with a port if needed and no password.',
    silent:
      'No answer from %{address}. Check the address, your connection and the server’s certificate. If you are offline, you can save it anyway.',
    foreign:
      'Something answers at %{address}, but it is not an Alidade server. On harbour WiFi, you may have to sign in first.',
    unencrypted:
      'This connection is not encrypted. Others on the network can read positions and the sync key.',
    noCharts: 'There is no server address, so no charts come from a server.',
    plainHttp: {
      local:
        'iOS allows unencrypted http only on the local network. Enter an address that starts with https://.',
      loopback:
        'The browser blocks unencrypted http on this secure page. Enter an address that starts with https://.',
      none: 'Android does not allow unencrypted http. Enter an address that starts with https://.',
    },
  },
} as const;
