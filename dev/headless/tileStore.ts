import type { TileStore } from '../../src/lib/ports';

export function createMemoryTileStore(tiles = new Map<string, Uint8Array>()): TileStore {
  return {
    template: (set) => `memory://${set}/{z}/{x}/{y}`,
    sizeOf: async (key) => tiles.get(key)?.length ?? null,
    put: async (key, bytes) => void tiles.set(key, bytes),
    remove: async (keys) => keys.forEach((key) => tiles.delete(key)),
  };
}
