import { groupSyncKey, recordBytes } from '../../contract/sync';
import { createMemorySyncBackend } from '../../dev/headless/syncBackend';
import { createBackend } from '../../src/device/backend';
import {
  pagesOf,
  problemOf,
  randomKey,
  registeredKey,
  valueOf,
  version,
} from '../fakes/syncRecords';
import { startServer } from '../startServer';

const MB = 2 ** 20;
const QUOTA_BYTES = 6 * MB;

const sized = (id, bytes, second = 0) =>
  version(id, second, 'x'.repeat(bytes - recordBytes(version(id, second, ''))));

async function realServer() {
  const { origin, stop } = await startServer({ quotaBytes: QUOTA_BYTES });
  return { backend: createBackend(origin), stop };
}
const standIn = async () => ({ backend: createMemorySyncBackend(QUOTA_BYTES), stop() {} });

describe.each([
  ['the server', realServer],
  ['the stand-in', standIn],
])('%s', (_, start) => {
  let backend, stop, key;
  beforeEach(async () => {
    ({ backend, stop } = await start());
    key = await registeredKey(backend);
  });
  afterEach(() => stop());

  const push = async (...records) => (await valueOf(backend.push(key, records, '0'))).cursor;
  const refusalOf = (...records) => problemOf(backend.push(key, records, '0'));
  const held = async (since?) => (await pagesOf(backend, key, since)).flat();
  const pageSizes = async () => (await pagesOf(backend, key)).map((page) => page.length);

  test('a pull gives what is new since its cursor', async () => {
    expect(await held()).toEqual([]);
    await push(version('a'), version('b'));
    const { cursor } = await valueOf(backend.pull(key, '0', '0'));
    const idle = await valueOf(backend.pull(key, cursor, cursor));
    expect(idle).toMatchObject({ records: [], cursor, more: false });
    await push(version('b', 1));
    expect(await held(cursor)).toEqual([version('b', 1)]);
  });

  test('any kind and any data come back unchanged', async () => {
    const data = [null, 0, "'); -- ⚓ \ud83d \0", { nested: [{ lat: -1.2345678 }] }];
    const records = data.map((value, i) => ({ ...version('a', 0, value), kind: `kind${i}` }));
    await push(...records);
    expect(await held()).toEqual(records);
  });

  test('the later version wins, and a deleted record stays deleted', async () => {
    const deleted = { ...version('b', 1, null), deleted: true };
    await push(version('a', 2), version('a', 1), version('b'), deleted);
    await push(version('a'), version('b', 1));
    expect(await held()).toEqual([version('a', 2), deleted]);
  });

  test('equal stamps settle alike in either order', async () => {
    const [low, high] = [
      { z: 9, a: 1 },
      { a: 2, z: 0 },
    ];
    await push(version('a', 0, low), version('b', 0, high));
    await push(version('a', 0, high), version('b', 0, low));
    expect((await held()).map(({ data }) => data)).toEqual([high, high]);
  });

  test('a repeated push or registration changes nothing', async () => {
    const cursor = await push(version('a', 0, { x: 1, y: 2 }));
    expect(await push(version('a', 0, { y: 2, x: 1 }))).toBe(cursor);
    expect(await valueOf(backend.register(groupSyncKey(key).toLowerCase()))).toEqual({ cursor });
  });

  test('pages are bounded by count, and an edit between two is not missed', async () => {
    await push(...Array.from({ length: 2000 }, (_, i) => version(`r${i}`)));
    expect(await pageSizes()).toEqual([1000, 1000]);
    const { cursor } = await valueOf(backend.pull(key, '0', '0'));
    await push(version('r999', 1));
    const rest = await held(cursor);
    expect([rest.length, rest.at(-1)]).toEqual([1001, version('r999', 1)]);
  });

  test('pages are bounded by bytes, and a large record travels alone', async () => {
    const wide = (id) => version(id, 0, 'é'.repeat(0.2 * MB));
    await push(wide('a'), wide('b'), wide('c'), sized('d', 2 * MB), version('e'));
    expect(await pageSizes()).toEqual([2, 1, 1, 1]);
  });

  test.each([
    ['a bad stamp', 'badRequest', { ...version('b'), updatedAt: 'yesterday' }],
    ['no id', 'badRequest', version('')],
    ['deep nesting', 'badRequest', version('b', 0, JSON.parse('['.repeat(99) + ']'.repeat(99)))],
    ['over 5 MB', 'pushTooLarge', sized('b', 5 * MB)],
  ])('a push with %s gets %s and stores nothing', async (_, problem, record) => {
    expect(await refusalOf(version('a'), record)).toBe(problem);
    expect(await held()).toEqual([]);
  });

  test('the quota refuses a whole push, for one key, until room is made', async () => {
    await push(sized('a', 4 * MB));
    const cursor = await push(sized('b', 2 * MB - 200));
    expect(await refusalOf(sized('c', 100), sized('d', 101))).toBe('quotaFull');
    expect(await held(cursor)).toEqual([]);
    await push(sized('c', 200));
    await valueOf(backend.push(await registeredKey(backend), [version('d')], '0'));
    await push(version('d'), { ...version('a', 1, null), deleted: true });
    expect((await held(cursor)).map(({ id }) => id)).toEqual(['c', 'd', 'a']);
  });

  test('an unknown key opens nothing', async () => {
    for (const stranger of [randomKey(), key.slice(1), '']) {
      expect(await problemOf(backend.push(stranger, [sized('a', MB)], '0'))).toBe('unknownKey');
      expect(await problemOf(backend.pull(stranger, '0', '0'))).toBe('unknownKey');
      expect(await problemOf(backend.erase(stranger))).toBe('unknownKey');
    }
    expect(await problemOf(backend.register(key.slice(1)))).toBe('unknownKey');
  });

  test('one key can neither read, change nor erase another’s records', async () => {
    const cursor = await push(version('a'));
    const other = await registeredKey(backend);
    expect(await pagesOf(backend, other)).toEqual([[]]);
    await valueOf(backend.push(other, [{ ...version('a', 9), deleted: true }], '0'));
    expect(await problemOf(backend.pull(other, cursor, '0'))).toBe('unknownCursor');
    await valueOf(backend.erase(other));
    expect(await held()).toEqual([version('a')]);
  });

  test('an erased key starts anew, and knows none of its old cursors', async () => {
    const old = await push(version('a'));
    await valueOf(backend.erase(key));
    expect(await refusalOf(version('b'))).toBe('unknownKey');
    await valueOf(backend.register(key));
    await push(version('b'));
    for (const cursor of [old, '1', '-1', '00', 'nonsense', '9'.repeat(400)]) {
      expect(await problemOf(backend.pull(key, cursor, '0'))).toBe('unknownCursor');
      expect(await problemOf(backend.pull(key, '0', cursor))).toBe('unknownCursor');
      expect(await problemOf(backend.push(key, [version('c')], cursor))).toBe('unknownCursor');
    }
    expect(await held()).toEqual([version('b')]);
  });
});
