import { createManualClock } from '../../../dev/headless/clock';
import { createMemoryTileStore } from '../../../dev/headless/tileStore';
import { ANSWER_HOLDS_MS, createBaseCover } from '../../../src/map/baseCover';
import { TILE } from '../../fakes/tiles';

const PUBLIC = 'https://public.test/{z}/{x}/{y}.png';
const OURS = 'https://ours.test/charts/base/{z}/{x}/{y}';
const area = (z, left, top, span = 0) => ({ z, left, right: left + span, top, bottom: top + span });
const raster = (template, minzoom = 0, maxzoom = 18, more = {}) => ({
  name: 'base',
  source: { tiles: [template], minzoom, maxzoom },
  layer: {},
  ...more,
});

function setUp(answer) {
  const [clock, tileStore] = [createManualClock(0), createMemoryTileStore()];
  const canShow = jest.fn(async (url, cache) => answer(url, cache));
  const isCovered = createBaseCover({ clock, tileStore, tiles: { canShow } }, [PUBLIC]);
  return { clock, tileStore, canShow, isCovered };
}

test('a public map is asked once in 30 s, however far the chart is panned', async () => {
  let online = true;
  const { clock, canShow, isCovered } = setUp(() => online);
  for (let x = 0; x < 20; x++)
    expect(await isCovered([raster(PUBLIC)], area(12, x, 9, 4))).toBe(true);
  expect(canShow).toHaveBeenCalledTimes(1);

  online = false;
  clock.advance(ANSWER_HOLDS_MS);
  expect(await isCovered([raster(PUBLIC)], area(12, 0, 9, 4))).toBe(false);
});

test('offline, a tile in the cache covers only its own place', async () => {
  const cached = 'https://public.test/12/101/201.png';
  const { isCovered } = setUp((url, cache) => cache === 'default' && url === cached);
  expect(await isCovered([raster(PUBLIC)], area(12, 100, 200, 2))).toBe(false);
  expect(await isCovered([raster(PUBLIC)], area(12, 101, 201))).toBe(true);
});

test('stored base tiles cover what they reach, magnified too, and no server is asked', async () => {
  const { tileStore, canShow, isCovered } = setUp(() => false);
  await tileStore.put('base/12/100/200', TILE);
  const rasters = [raster(PUBLIC), raster(tileStore.template('base'), 12, 12)];

  expect(await isCovered(rasters, area(14, 400, 800, 3))).toBe(true);
  expect(canShow).not.toHaveBeenCalled();
  expect(await isCovered(rasters, area(14, 401, 800, 3))).toBe(false);
  expect(await isCovered(rasters, area(11, 50, 100))).toBe(false);
});

test('seamarks, an empty tile and a layer that has ended are no base', async () => {
  const { tileStore, isCovered } = setUp(() => false);
  await tileStore.put('seamarks/12/100/200', TILE);
  await tileStore.put('base/12/100/200', new Uint8Array());
  await tileStore.put('base/11/50/100', TILE);
  const rasters = [
    raster(tileStore.template('seamarks'), 12, 12, { name: 'seamarks' }),
    raster(tileStore.template('base'), 12, 12),
    raster(tileStore.template('base'), 11, 11, { layer: { maxzoom: 10.5 } }),
  ];
  expect(await isCovered(rasters, area(12, 100, 200))).toBe(false);
  expect(await isCovered(rasters, area(11, 50, 100))).toBe(true);
});

test('our server’s chart covers only where it has a tile', async () => {
  const { isCovered } = setUp((url) => url === 'https://ours.test/charts/base/12/100/200');
  const rasters = [raster(PUBLIC), raster(OURS, 12, 12)];
  expect(await isCovered(rasters, area(13, 200, 400, 1))).toBe(true);
  expect(await isCovered(rasters, area(13, 201, 400, 1))).toBe(false);
});
