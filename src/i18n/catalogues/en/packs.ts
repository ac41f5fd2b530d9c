export const packs = {
  title: 'Store charts along route',
  store: 'Store charts',
  storeUpTo: 'Store up to zoom %{zoom}',
  cancel: 'Cancel download',
  resume: 'Resume download',
  openSettings: 'Change chart source',
  extent:
    'Covers the base map and seamarks for %{distance} on either side of the route. The satellite view is not stored.',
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
    diskFull:
      'This device has no room for more charts. Free some space or delete other stored charts, then resume.',
  },
  barred: {
    openStreetMap:
      'The chart comes from OpenStreetMap’s public server, which does not allow downloads for offline use. To store charts, enter a source that does.',
    mapbox:
      'The chart comes from Mapbox, which does not allow bulk downloads. To store charts, enter a source that does.',
    invalid: 'The address of a chart source is not valid. Correct it to store charts.',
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
