import 'fake-indexeddb/auto';

import { File } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

import { createMemoryTileStore } from '../../dev/headless/tileStore';
import { createTileStore as createPhoneStore } from '../../src/device/tileStore.ts';
import { createTileStore as createBrowserStore } from '../../src/device/tileStore.web.ts';
import { barToStoring, tileUrl } from '../../src/lib/charts/address';
import { TILE } from '../fakes/tiles';

jest.mock('maplibre-gl', () => ({ addProtocol: jest.fn() }));

test.each([
  ['on a phone', () => createPhoneStore(randomUUID())],
  ['in a browser', () => createBrowserStore(randomUUID())],
  ['in memory', () => createMemoryTileStore()],
])('tiles %s are stored, empty or absent, and only the unwanted are erased', async (_, create) => {
  const store = create();
  const keys = ['base/9/1/2', 'base/9/1/3', 'seamarks/9/1/2', 'seamarks/9/2/2'];
  const sizes = () => Promise.all(keys.map(store.sizeOf));
  await store.remove(keys);
  expect(await sizes()).toEqual([null, null, null, null]);
  for (const key of keys) await store.put(key, key.startsWith('base') ? TILE : new Uint8Array());
  expect(await sizes()).toEqual([TILE.length, TILE.length, 0, 0]);
  await store.remove([keys[1], keys[3]]);
  expect(await sizes()).toEqual([TILE.length, null, 0, null]);
  // An update finds one buoy gone and another laid.
  await store.put(keys[0], new Uint8Array());
  await store.put(keys[2], TILE);
  expect(await sizes()).toEqual([0, null, TILE.length, null]);
});

test('a phone’s map finds a tile at its file address', async () => {
  const store = createPhoneStore(randomUUID());
  await store.put('base/9/1/2', TILE);
  const url = tileUrl(store.template('base'), { z: 9, x: 1, y: 2 });
  expect(url).toMatch(/^file:\/\//);
  expect([...(await new File(url).bytes())]).toEqual([...TILE]);
});

test.each(['A.Tile.OSM.org.', 'tile.%6Fsm.org', 'tile。ｏｓｍ。org'])(
  'a phone’s own URL parser also bars %s',
  (host) => {
    expect(barToStoring('https://own.test/{z}/{x}/{y}')).toBeNull();
    expect(barToStoring(`https://${host}/{z}/{x}/{y}`)).not.toBeNull();
  },
);
