export const backend = {
  unreachable: 'The server cannot be reached. Try again when you have internet.',
  noServer: 'This version of the app has no server address.',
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
} as const;
