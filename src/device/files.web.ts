import { openDB, type DBSchema, type IDBPObjectStore } from 'idb';

import { namesIn } from '../lib/namesIn';
import type { Files } from '../lib/ports';

/** A file is its chunks in the order of their keys, so an append rewrites nothing. */
interface Schema extends DBSchema {
  chunks: { key: number; value: { path: string; text: string }; indexes: { path: string } };
}

type Chunks = IDBPObjectStore<Schema, ['chunks'], 'chunks', 'readwrite'>;

function join(chunks: { text: string }[]): string | null {
  return chunks.length === 0 ? null : chunks.map(({ text }) => text).join('');
}

async function erase(chunks: Chunks, path: string): Promise<void> {
  const keys = await chunks.index('path').getAllKeys(path);
  await Promise.all(keys.map((key) => chunks.delete(key)));
}

async function replace(chunks: Chunks, path: string, text: string): Promise<void> {
  await erase(chunks, path);
  await chunks.add({ path, text });
}

/** Resolves once this tab has the lock, which it then keeps until it closes. */
function takeLock(name: string, onWait: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    function keep(): Promise<never> {
      resolve();
      return new Promise(() => {});
    }
    navigator.locks
      .request(name, { ifAvailable: true }, (lock) => {
        if (lock) return keep();
        onWait();
        return navigator.locks.request(name, keep);
      })
      .catch(reject);
  });
}

/** Files in the named IndexedDB database. */
export function createFiles(name: string): Files {
  // A browser that blocks storage may throw at once, before there is a screen to say so.
  const database = Promise.resolve().then(() =>
    openDB<Schema>(name, 1, {
      upgrade(created) {
        created.createObjectStore('chunks', { autoIncrement: true }).createIndex('path', 'path');
      },
    }),
  );

  /** All or nothing, and on the disk by the time it resolves. */
  async function change(edit: (chunks: Chunks) => Promise<unknown>): Promise<void> {
    const { store, done } = (await database).transaction('chunks', 'readwrite', {
      durability: 'strict',
    });
    await Promise.all([edit(store), done]);
  }

  return {
    async lock(onWait) {
      await takeLock(name, onWait);
      // Guards against eviction. Firefox asks the user, and start-up must not wait for that.
      void navigator.storage.persist();
    },
    read: async (path) => join(await (await database).getAllFromIndex('chunks', 'path', path)),
    exists: async (path) =>
      (await (await database).getKeyFromIndex('chunks', 'path', path)) !== undefined,
    async list(folder) {
      const index = (await database).transaction('chunks').store.index('path');
      const paths: string[] = [];
      let cursor = await index.openKeyCursor(null, 'nextunique');
      for (; cursor; cursor = await cursor.continue()) paths.push(cursor.key);
      return namesIn(folder, paths);
    },
    write: (path, text) => change((chunks) => replace(chunks, path, text)),
    append: (path, text) => change((chunks) => chunks.add({ path, text })),
    move: (from, to) =>
      change(async (chunks) => {
        const text = join(await chunks.index('path').getAll(from));
        if (text === null) throw new Error(`There is no file ${from} to move.`);
        await erase(chunks, from);
        await replace(chunks, to, text);
      }),
    remove: (path) => change((chunks) => erase(chunks, path)),
  };
}
