import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { addProtocol } from 'maplibre-gl';

import type { TileStore } from '../lib/ports';

interface Schema extends DBSchema {
  tiles: { key: string; value: Uint8Array };
}

/** Tiles in the named IndexedDB database. The map reads them through a protocol of that name. */
export function createTileStore(name: string): TileStore {
  const scheme = `${name}://`;
  let opened: Promise<IDBPDatabase<Schema>> | undefined;

  function database(): Promise<IDBPDatabase<Schema>> {
    opened ??= openDB<Schema>(name, 1, {
      upgrade: (created) => void created.createObjectStore('tiles'),
    });
    return opened;
  }

  async function read(key: string): Promise<Uint8Array | undefined> {
    return (await database()).get('tiles', key);
  }

  addProtocol(name, async ({ url }) => {
    const bytes = await read(url.slice(scheme.length));
    if (!bytes?.length) throw new Error(`There is nothing to draw at ${url}.`);
    return { data: bytes.buffer };
  });

  return {
    template: (set) => `${scheme}${set}/{z}/{x}/{y}`,
    sizeOf: async (key) => (await read(key))?.length ?? null,
    async put(key, bytes) {
      const { store, done } = (await database()).transaction('tiles', 'readwrite', {
        durability: 'strict',
      });
      await Promise.all([store.put(bytes, key), done]);
    },
    async remove(keys) {
      const { store, done } = (await database()).transaction('tiles', 'readwrite');
      await Promise.all([...keys.map((key) => store.delete(key)), done]);
    },
  };
}
