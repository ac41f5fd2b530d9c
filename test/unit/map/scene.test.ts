import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { distanceNm } from '../../../src/lib/geo/sphere';
import { DEFAULT_SETTINGS } from '../../../src/lib/settings';
import { fromLngLat } from '../../../src/map/mercator';
import { anchorOverlay } from '../../../src/map/overlays/anchor';
import { boatOverlay } from '../../../src/map/overlays/boat';
import { coastOverlay } from '../../../src/map/overlays/coast';
import { distressOverlay } from '../../../src/map/overlays/distress';
import { encountersOverlay } from '../../../src/map/overlays/encounters';
import { routeOverlay } from '../../../src/map/overlays/route';
import { targetsOverlay } from '../../../src/map/overlays/targets';
import { latticeOf, windOverlay } from '../../../src/map/overlays/wind';
import { rastersFor } from '../../../src/map/rasters';
import { backgroundLayer, EMPTY_STYLE, sourcesOf } from '../../../src/map/scene';
import { THEMES } from '../../../src/theme/palettes';

const ink = THEMES.day.chart;
const templates = Object.fromEntries(
  ['base', 'seamarks', 'satellite'].map((name) => [name, `http://localhost/${name}/{z}/{x}/{y}`]),
);
const fix = { lat: 50, lon: -1, sogKn: 6, cogDeg: 90, accuracyM: 4 };
const route = (...points) =>
  points.map(([lat, lon], i) => ({ id: `w${i}`, name: `W${i}`, lat, lon }));
const coastal = route([50, -1], [50, -1.1], [50.1, -1.1]);
const ship = (changes) => ({
  mmsi: '235000001',
  kind: 'ship',
  name: 'OSPREY',
  position: { lat: 50.02, lon: -1 },
  sogKn: 10,
  cogDeg: 180,
  headingDeg: null,
  lost: false,
  dangerous: false,
  encounter: null,
  ...changes,
});
const nameOf = ({ name, mmsi }) => name ?? mmsi;
const looks = ({ features }) => features.map(({ properties }) => properties.look);

describe('tile layers', () => {
  test.each([
    [{ chartLayer: 'base', seamarksOnSatellite: false }, templates, ['base', 'seamarks']],
    [{ chartLayer: 'satellite' }, templates, ['satellite', 'seamarks']],
    [{ chartLayer: 'satellite', seamarksOnSatellite: false }, templates, ['satellite']],
    [{ chartLayer: 'satellite' }, { ...templates, satellite: null }, ['base', 'seamarks']],
  ])('follow the settings %j', (settings, addresses, names) => {
    const rasters = rastersFor(addresses, { ...DEFAULT_SETTINGS, ...settings });
    expect(rasters.map(({ name }) => name)).toEqual(names);
  });

  test.each(['base', 'satellite'])('night darkens %s without reloading it', (chartLayer) => {
    const day = rastersFor(templates, { ...DEFAULT_SETTINGS, chartLayer });
    const night = rastersFor(templates, { ...DEFAULT_SETTINGS, chartLayer, night: true });
    expect(night.map(({ source }) => source)).toEqual(day.map(({ source }) => source));
    for (const { layer } of night) expect(layer.paint['raster-brightness-max']).toBeLessThan(0.6);
  });
});

describe('a route', () => {
  test('has a thick active leg and a filled active waypoint', () => {
    expect(looks(routeOverlay(coastal, { activeIndex: 2 })).join(' ')).toBe(
      'otherLeg activeLeg waypoint waypoint filledWaypoint',
    );
  });

  test('has its thick leg from the boat when a waypoint is steered to directly', () => {
    const { features } = routeOverlay(coastal, {
      activeIndex: 1,
      directFrom: { lat: 49.9, lon: -1 },
    });
    const thick = features.filter(({ properties }) => properties.look === 'activeLeg');
    expect(thick.map(({ geometry }) => geometry.coordinates.flat())).toEqual([
      [-1, 49.9, -1.1, 50],
    ]);
  });

  test('that waits shares no look with the leg of a go-to', () => {
    expect(new Set(looks(routeOverlay(coastal, { waiting: true })))).toEqual(
      new Set(['waitingLeg', 'waitingWaypoint']),
    );
  });

  test('crosses 180° the short way', () => {
    const [leg] = routeOverlay(route([0, 179], [0, -179])).features;
    const lons = leg.geometry.coordinates.map(([lon]) => lon);
    expect(Math.min(...lons)).toBeCloseTo(179);
    expect(Math.max(...lons)).toBeCloseTo(181);
  });

  test('bends an ocean leg toward the pole', () => {
    const [leg] = routeOverlay(route([50, -10], [50, -50])).features;
    // The vertex of that great circle: atan(tan 50° / cos 20°).
    expect(Math.max(...leg.geometry.coordinates.map(([, lat]) => lat))).toBeCloseTo(51.744, 2);
  });
});

describe('the boat', () => {
  test('points along its course, with a line of six minutes’ run', () => {
    const [line, arrow] = boatOverlay(fix, false).features;
    expect(arrow.properties).toEqual({ look: 'arrow', rotationDeg: 90 });
    expect(distanceNm(fix, fromLngLat(line.geometry.coordinates.at(-1)))).toBeCloseTo(0.6);
  });

  test.each([{ cogDeg: null }, { sogKn: 0.1 }, { sogKn: null }])('is a dot with %j', (changes) => {
    expect(looks(boatOverlay({ ...fix, ...changes }, false))).toEqual(['dot']);
  });

  test('is amber in a circle of its accuracy, once that is worse than 50 m', () => {
    const poor = boatOverlay({ ...fix, accuracyM: 185.2 }, false);
    expect(poor.layers(ink).at(-1).paint['icon-color']).toBe(ink.poorFix);
    for (const corner of poor.features[0].geometry.coordinates[0]) {
      expect(distanceNm(fix, fromLngLat(corner))).toBeCloseTo(0.1, 5);
    }
    expect(looks(boatOverlay({ ...fix, accuracyM: 50 }, false))).toEqual(['course', 'arrow']);
  });

  test('turns grey and loses its course line on a stale fix', () => {
    const stale = boatOverlay({ ...fix, accuracyM: 200 }, true);
    expect(looks(stale)).toEqual(['arrow']);
    expect(stale.layers(ink).at(-1).paint['icon-color']).toBe(ink.stale);
  });
});

describe('AIS targets', () => {
  test.each([
    [{}, ['ship', 'vector']],
    [{ sogKn: 0, cogDeg: 12 }, ['noHeading']],
    [{ sogKn: 0, headingDeg: 0 }, ['ship']],
    [{ lost: true }, ['ship', 'lost']],
    [{ dangerous: true }, ['ship', 'dangerVector', 'dangerRing']],
    [{ kind: 'aid' }, ['aid']],
    [{ kind: 'beacon', lost: true }, ['beacon']],
    [{ kind: 'beacon', position: null }, []],
  ])('%j is drawn as %j', (changes, drawn) => {
    expect(looks(targetsOverlay([ship(changes)], null, nameOf))).toEqual(drawn);
  });

  test('a nameless ship shows its MMSI only once it is selected or dangerous', () => {
    const labels = (changes, selected) =>
      targetsOverlay([ship({ name: null, ...changes })], selected, nameOf).labels;
    expect(labels({}, null)).toEqual([]);
    expect(labels({}, '235000001')).toMatchObject([{ text: '235000001', ink: 'ais' }]);
    expect(labels({ dangerous: true }, null)).toMatchObject([{ ink: 'danger', urgent: true }]);
  });

  test('an encounter shows both courses to the closest point, and who passes where', () => {
    const own = { lat: 50, lon: -0.99 };
    const target = { lat: 50.002, lon: -1 };
    const targets = [ship({}), ship({ encounter: { own, target, passes: 'astern' } })];
    const { features, labels } = encountersOverlay(fix, targets, (side) => `passes ${side}`);
    expect(features[0].geometry.coordinates.flat()).toEqual([-1, 50, -0.99, 50]);
    expect(features[1].geometry.coordinates.flat()).toEqual([-1, 50.02, -1, 50.002]);
    expect(labels).toMatchObject([{ position: target, text: 'passes astern' }]);
  });
});

test.each(['day', 'night'])('the whole %s scene is a valid MapLibre style', (palette) => {
  const { chart } = THEMES[palette];
  const rasters = rastersFor(templates, { ...DEFAULT_SETTINGS, night: palette === 'night' });
  const vectors = [
    coastOverlay([]),
    routeOverlay(coastal),
    anchorOverlay({ point: fix, radiusM: 50, trail: coastal }),
    boatOverlay(fix, false),
    targetsOverlay([ship({})], null, nameOf),
    windOverlay(latticeOf({ centre: fix, zoom: 9 }, { width: 200, height: 200 }), () => ({
      fromDeg: 0,
      speedKn: 65,
    })),
    encountersOverlay(fix, [], String),
    distressOverlay([{ id: 'm', name: 'MOB', lat: 50, lon: -1 }], nameOf),
  ].flatMap((overlay) => sourcesOf(overlay, chart));
  const layers = [
    ...EMPTY_STYLE.layers,
    backgroundLayer(chart),
    ...rasters.map(({ layer }) => layer),
    ...vectors.flatMap((source) => source.layers),
  ];
  const style = {
    ...EMPTY_STYLE,
    sources: Object.fromEntries([
      ...rasters.map(({ source: { id, ...source } }) => [id, { type: 'raster', ...source }]),
      ...vectors.map(({ id, data }) => [id, { type: 'geojson', data }]),
    ]),
    layers: layers.map(({ beforeId, ...layer }) => layer),
  };
  expect(validateStyleMin(style)).toEqual([]);
});

test('icons give their padding as a list, the only plain form that Android reads', () => {
  const paddings = [boatOverlay(fix, false), targetsOverlay([], null, nameOf)]
    .flatMap(({ layers }) => layers(ink))
    .filter(({ type }) => type === 'symbol')
    .map(({ layout }) => layout['icon-padding']);
  expect(paddings).not.toEqual([]);
  for (const padding of paddings) expect(padding).toEqual([expect.any(Number)]);
});
