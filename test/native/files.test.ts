import 'fake-indexeddb/auto';

import { randomUUID } from 'node:crypto';

import { createMemoryFiles } from '../../dev/headless/files';
import { createFiles as createPhoneFiles } from '../../src/device/files.ts';
import { createFiles as createBrowserFiles } from '../../src/device/files.web.ts';
import type { Files } from '../../src/lib/ports';

// The services are tested on the fake, so it is held to the same rules as the real ones.
describe.each([
  ['on a phone', () => createPhoneFiles(randomUUID())],
  ['in a browser', () => createBrowserFiles(randomUUID())],
  ['in memory', () => createMemoryFiles()],
])('files %s', (_where, create) => {
  let files: Files;
  beforeEach(() => {
    files = create();
  });

  test('a missing file reads as null, and an empty one as empty', async () => {
    await files.write('empty', '');
    expect([await files.exists('missing'), await files.read('missing')]).toEqual([false, null]);
    expect([await files.exists('empty'), await files.read('empty')]).toEqual([true, '']);
  });

  test('any text comes back whole, from folders that appear as needed', async () => {
    await files.write('a/b/route.json', 'Île d’Yeu → Ærøskøbing ⛵\r\n');
    expect(await files.read('a/b/route.json')).toBe('Île d’Yeu → Ærøskøbing ⛵\r\n');
  });

  test('a folder lists what lies right inside it', async () => {
    for (const path of ['trips/a/0', 'trips/a/1', 'trips/b', 'trips.jsonl'])
      await files.write(path, '');
    expect((await files.list('trips')).sort()).toEqual(['a', 'b']);
    expect(await files.list('missing')).toEqual([]);
  });

  test('appends create the file and keep their order without being awaited in turn', async () => {
    const lines = Array.from({ length: 25 }, (_, index) => `${index}\n`);
    await Promise.all(lines.map((line) => files.append('tracks/one', line)));
    expect(await files.read('tracks/one')).toBe(lines.join(''));
  });

  test('a write replaces all that was written and appended', async () => {
    await files.write('log', 'a long first text');
    await files.append('log', ' and more');
    await files.write('log', 'new');
    await files.append('log', '!');
    expect(await files.read('log')).toBe('new!');
  });

  test.each(['old', 'elsewhere/new'])('a move to %s takes the whole file there', async (to) => {
    await files.write('old', 'old text');
    await files.append('draft', 'one ');
    await files.append('draft', 'two');
    await files.move('draft', to);
    expect([await files.read('draft'), await files.read(to)]).toEqual([null, 'one two']);
  });

  test('moving a missing file fails and leaves the destination alone', async () => {
    await files.write('routes', 'kept');
    await expect(files.move('missing', 'routes')).rejects.toThrow();
    expect(await files.read('routes')).toBe('kept');
  });

  test('removing takes only that file, and may be repeated', async () => {
    await files.append('routes', 'a');
    await files.append('routes', 'b');
    await files.write('routes.bak', 'kept');
    await files.remove('routes');
    await files.remove('routes');
    expect([await files.read('routes'), await files.read('routes.bak')]).toEqual([null, 'kept']);
  });
});
