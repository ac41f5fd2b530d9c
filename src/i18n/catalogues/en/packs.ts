export const packs = {
  title: 'Store charts along route',
  store: 'Store charts',
  storeUpTo: 'Store up to zoom %{zoom}',
  cancel: 'Cancel download',
  resume: 'Resume download',
  openSettings: 'Change chart source',
  update: 'Update charts',
  fetchAgain: 'Fetch again',
  dated: 'Stored on %{date}',
  undated: 'Date of storing unknown',
  noSatellite: 'The satellite view is not stored.',
  holds: {
    both: 'Covers the base map and seamarks for %{distance} on either side of the route.',
    base: 'Covers the base map for %{distance} on either side of the route.',
    seamarks: 'Covers the seamarks for %{distance} on either side of the route.',
    charts: 'Includes these charts, as far as they reach: %{names}.',
    outline:
      'Offline they show over the built-in outline of the coast, which lacks rocks and small islands.',
    outlineBeyond:
      'Beyond them you see the built-in outline of the coast, which lacks rocks and small islands.',
  },
  goesOn: 'You can close this window. The download goes on while the app is open.',
  capped:
    'In full detail this route needs more than the limit of %{most} tiles, so its charts end at zoom %{zoom}. For more detail near the coast, store shorter routes too.',
  tooLong:
    'This route is beyond the limit of %{most} tiles or %{distance}. Split it into shorter routes.',
  outgrown:
    'The route has changed and now reaches beyond its stored charts. Store them again to add what is missing.',
  figures: {
    estimate: 'Approx. size',
    size: 'Size',
    tiles: 'Tiles',
    zoom: 'Zoom',
  },
  standing: {
    none: 'No charts stored',
    downloading: 'Storing charts: %{percent}',
    failed: 'Charts incomplete: %{percent}',
    done: 'Charts ready offline',
    seamarksDone: 'Seamarks ready offline',
    noSeamarks: 'Not ready: no seamarks arrived',
    updating: 'Updating charts: %{percent}',
    updateFailed: 'Update incomplete, older charts kept',
    outgrown: 'Charts cover only part of the route',
  },
  failure: {
    cancelled: 'The download was cancelled. What is stored so far is kept.',
    unreachable: 'The chart server cannot be reached. Check the internet connection, then resume.',
    busy: 'The chart server is getting too many requests. Resume later.',
    refused:
      'The chart server refused or redirected the download. Check its address and access key in the chart settings.',
    notATile:
      'Something other than a chart came back. If this WiFi has a sign-in page, sign in, then resume.',
    missing:
      'The server lacks part of the base map along this route. Resume later, or check its address in the chart settings.',
    noSeamarks:
      'The server sent no seamarks for this route. It may be out of order, or there are none in these waters. Fetch them again later.',
    barred:
      'These charts were begun with a source that is no longer set. Enter it again in the chart settings, or delete the charts and store them anew.',
    diskFull:
      'This device has no room for more charts. Free some space or delete other stored charts, then resume.',
  },
  barred: {
    openStreetMap:
      '%{name}: OpenStreetMap’s public server does not allow downloads for offline use.',
    mapbox: '%{name}: Mapbox does not allow downloads for offline use.',
    invalid: '%{name}: the address is not valid, so nothing can be stored from it.',
  },
  list: {
    title: 'Stored charts',
    extent: '%{size} · zoom %{from}–%{to}',
    hint: 'Routes share the charts where they overlap. Deleting one route’s charts leaves the others whole.',
    emptyHint:
      'Before you cast off, open a route and store its charts. They then show without the internet.',
    delete: 'Delete stored charts',
    deleted: 'Charts for ‘%{name}’ deleted',
  },
  source: {
    address: 'Tile address',
    addressHint: 'Like %{example}. Phones and tablets need https.',
    addressError:
      'Enter a web address that has z, x and y, each in curly brackets, and no spaces or user name.',
    credit: 'Attribution',
    creditHint: 'Shown on the chart. Use the wording that the provider asks for.',
    reset: 'Reset to the standard source',
    wasReset: 'Standard source restored',
  },
} as const;
