import { DEFAULT_SETTINGS } from '../../../src/lib/settings';
import { LEVELS } from '../../../src/map/overlay';
import { rastersFor } from '../../../src/map/rasters';
import { sheetsInView, sheetsOf } from '../../../src/map/sheets';

const HERE = { lat: 50.5, lon: -1.5 };
const chart = (layer, zooms, bbox = [-2, 50, -1, 51]) => ({
  layer,
  credit: { text: '© Survey', url: null },
  cover: zooms.map((zoom) => ({ zoom, bbox })),
});

/** With charts that are both on the server and stored. */
function rastersAt(tileZoom, topZooms, charts = [], centre = HERE) {
  const templates = { base: 'live', seamarks: 'live seamarks', satellite: null };
  const stored = { template: (set) => `stored ${set}`, topZooms, revision: 0 };
  const sheets = sheetsInView(
    charts.flatMap((each) => [...sheetsOf(each, false), ...sheetsOf(each, true)]),
    { centre, zoom: tileZoom - 1 },
    { width: 400, height: 800 },
  );
  const server = { template: (layer) => `server-${layer}`, sheets };
  return rastersFor(templates, DEFAULT_SETTINGS, { stored, server });
}

const both = (zooms) => ({ base: zooms, seamarks: zooms });

/** What is drawn while the map wants tiles of this zoom, from the bottom. */
function drawnAt(tileZoom, ...rest) {
  return rastersAt(tileZoom, ...rest)
    .filter(({ source, layer }) => tileZoom >= source.minzoom && !(tileZoom - 1 >= layer.maxzoom))
    .sort((a, b) => LEVELS.indexOf(a.layer.beforeId) - LEVELS.indexOf(b.layer.beforeId))
    .map(({ source }) => `${source.tiles} ${Math.min(tileZoom, source.maxzoom)}`)
    .join(', ');
}

test('stored tiles lie under live ones, but no coarser live tile hides them', () => {
  expect(drawnAt(12, both([14]))).toBe(
    'live 11, stored base 12, live 12, stored seamarks 12, live seamarks 12',
  );
});

test('each pack’s top zoom is magnified, under the sharp live map', () => {
  expect(drawnAt(17, both([10, 14]))).toBe(
    'stored base 10, stored seamarks 10, stored base 14, stored seamarks 14, live 17, live seamarks 17',
  );
});

test('the server’s charts lie over the public map and under all seamarks, the closest on top', () => {
  expect(drawnAt(15, { base: [], seamarks: [14] }, [chart('base', [8, 12, 14, 16])])).toBe(
    'live 14, live 15, stored server-base 12, server-base 12, stored server-base 14, server-base 14, stored seamarks 14, live seamarks 15',
  );
});

test('the server’s seamarks show at one zoom only, which stands in for those it lacks', () => {
  expect(drawnAt(13, both([]), [chart('seamarks', [10, 12, 14])])).toBe(
    'live 13, stored server-seamarks 12, live seamarks 13, server-seamarks 12',
  );
});

test('a chart is asked for and credited only where it shows', () => {
  const credited = (zoom, centre, bbox) =>
    rastersAt(zoom, both([]), [chart('base', [12], bbox)], centre).some(({ credits }) => credits);
  expect(credited(12, HERE)).toBe(true);
  expect(credited(11, HERE)).toBe(false);
  expect(credited(12, { lat: 50.5, lon: 0 })).toBe(false);
  expect(credited(12, { lat: -17, lon: 179.99 }, [-180, -18, -179, -16])).toBe(true);
});
