import fc from 'fast-check';

import { groupSyncKey, makeSyncKey, supersedes, syncKeySchema } from '../../contract/sync';
import { version } from '../fakes/syncRecords';

const key = makeSyncKey(Uint8Array.from({ length: 26 }, (_, i) => i * 33));

test.each([
  ['in its groups', groupSyncKey(key)],
  ['in small letters, with a line end', ` ${key.toLowerCase()}\r\n`],
  ['as a messenger sets it', `\u200e${groupSyncKey(key).replaceAll('-', '\u00a0– ')}`],
  ['with o and l', key.replace('01', 'ol')],
  ['with O and I', key.replace('01', 'OI')],
])('a key is read %s', (_, typed) => {
  expect(syncKeySchema.parse(typed)).toBe(key);
});

test.each(['', key.slice(1), `${key}0`, `U${key.slice(1)}`])('"%s" is no key', (typed) => {
  expect(syncKeySchema.safeParse(typed).success).toBe(false);
});

test('stamps are compared as times, not as text', () => {
  const at = (updatedAt) => ({ ...version('a'), updatedAt });
  expect(supersedes(at('2027-06-01T00:00:00.5Z'), at('2027-06-01T00:00:00Z'))).toBe(true);
});

test('the order of keys decides nothing', () => {
  const one = version('a', 0, { x: [{ a: 1, b: 2 }], y: 1, gone: undefined });
  const same = version('a', 0, { y: 1, x: [{ b: 2, a: 1 }] });
  expect([supersedes(one, same), supersedes(same, one)]).toEqual([false, false]);
});

test('the same version wins in whatever order they arrive', () => {
  const versions = fc
    .tuple(fc.nat(1), fc.boolean(), fc.json({ maxDepth: 2 }))
    .map(([second, deleted, json]) => ({ ...version('a', second, JSON.parse(json)), deleted }));
  const winner = (list) => list.reduce((held, next) => (supersedes(next, held) ? next : held));
  fc.assert(
    fc.property(fc.array(versions, { minLength: 2 }), (list) => {
      expect(winner([...list].reverse())).toEqual(winner(list));
    }),
    { seed: 9 },
  );
});
