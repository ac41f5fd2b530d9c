import { tileHeaders } from '../../src/device/tileHeaders';
import { createTiles } from '../../src/device/tiles';

test('the system’s cache may answer neither for a pack nor for the outline notice', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  const tiles = createTiles({ headers: tileHeaders });
  const url = 'https://base.test/9/1/1.png';
  expect(await tiles.canShow(url, 'no-cache')).toBe(false);
  await expect(tiles.fetch(url, new AbortController().signal)).rejects.toThrow('Offline');
  expect(fetch.mock.calls.map(([, { headers }]) => headers['Cache-Control'])).toEqual([
    'no-cache',
    'no-cache',
  ]);
});
