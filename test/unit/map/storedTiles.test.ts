import { DEFAULT_SETTINGS } from '../../../src/lib/settings';
import { LEVELS } from '../../../src/map/overlay';
import { rastersFor } from '../../../src/map/rasters';

/** What is drawn while the map wants tiles of this zoom, from the bottom. */
function drawnAt(tileZoom, topZooms) {
  const templates = { base: 'live', seamarks: 'live seamarks', satellite: null };
  const stored = { template: (layer) => `stored ${layer}`, topZooms, revision: 0 };
  return rastersFor(templates, DEFAULT_SETTINGS, stored)
    .filter(({ source, layer }) => tileZoom >= source.minzoom && !(tileZoom - 1 >= layer.maxzoom))
    .sort((a, b) => LEVELS.indexOf(a.layer.beforeId) - LEVELS.indexOf(b.layer.beforeId))
    .map(({ source }) => `${source.tiles} ${Math.min(tileZoom, source.maxzoom)}`)
    .join(', ');
}

test('stored tiles lie under live ones, but no coarser live tile hides them', () => {
  expect(drawnAt(12, [14])).toBe(
    'live 11, stored base 12, live 12, stored seamarks 12, live seamarks 12',
  );
});

test('each pack’s top zoom is magnified, under the sharp live map', () => {
  expect(drawnAt(17, [10, 14])).toBe(
    'stored base 10, stored seamarks 10, stored base 14, stored seamarks 14, live 17, live seamarks 17',
  );
});
