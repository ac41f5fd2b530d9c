import { Directory, File, Paths } from 'expo-file-system';

import type { TileStore } from '../lib/ports';

/** MapLibre tells an image's format from its bytes. */
const IMAGE = '.tile';
/** An empty tile has a name of its own, since MapLibre would try to decode it. */
const EMPTY = '.none';
const UNFINISHED = '.part';

/** The library's calls block, so long runs of them make way for fixes and alarms this often. */
const CALLS_BETWEEN_BREAKS = 100;

/** One file for each tile, in the named folder of the app's documents. */
export function createTileStore(name: string): TileStore {
  const root = (): Directory => new Directory(Paths.document, name);
  const fileAt = (path: string): File => new File(Paths.document, name, path);
  let calls = 0;

  async function makeWay(): Promise<void> {
    if (++calls % CALLS_BETWEEN_BREAKS === 0) await new Promise((resume) => setTimeout(resume));
  }

  return {
    template: (set) => `${root().uri.replace(/\/$/, '')}/${set}/{z}/{x}/{y}${IMAGE}`,
    async sizeOf(key) {
      await makeWay();
      const image = fileAt(key + IMAGE);
      // A power cut can leave a file with its name and none of its bytes.
      if (image.exists) return image.size || null;
      return fileAt(key + EMPTY).exists ? 0 : null;
    },
    async put(key, bytes) {
      const file = fileAt(key + UNFINISHED);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      if (bytes.length === 0) {
        fileAt(key + EMPTY).create({ overwrite: true });
      } else {
        file.write(bytes);
        await file.move(fileAt(key + IMAGE), { overwrite: true });
      }
      const replaced = fileAt(key + (bytes.length === 0 ? IMAGE : EMPTY));
      if (replaced.exists) replaced.delete();
    },
    async remove(keys) {
      for (const key of keys) {
        await makeWay();
        const files = [IMAGE, EMPTY, UNFINISHED].map((ending) => fileAt(key + ending));
        for (const file of files) if (file.exists) file.delete();
      }
    },
  };
}
