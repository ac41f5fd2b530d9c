export const chart = {
  name: 'Chart',
  unofficial: 'Unofficial chart',
  caution:
    'This chart shows no reliable depths and does not replace official charts. The skipper remains responsible.',
  sources: 'Sources',
  scale: 'Scale: %{distance}',
  outlineOnly: 'Outline only: rocks and small islands are missing',
  cannotDraw:
    'The chart needs WebGL. Switch on graphics acceleration or use another browser. Instruments and alarms still work.',
  follow: 'Follow the boat',
  awaitingFix: 'No position yet. The chart will follow the boat as soon as there is one.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  layers: {
    title: 'Chart layers',
    base: 'Base map',
    baseHint: 'Coasts and harbours, always with seamarks',
    satellite: 'Satellite',
    satelliteHint: 'Needs an internet connection',
    noToken: 'Not available: this version of the app has no Mapbox access token',
    seamarks: 'Seamarks',
  },
  distress: 'Distress position',
} as const;
