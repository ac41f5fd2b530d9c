import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../lib/ports';

/** Files in the named folder of the app's documents, which the system never clears. */
export function createFiles(name: string): Files {
  function fileAt(path: string): File {
    return new File(Paths.document, name, path);
  }

  function writableAt(path: string): File {
    const file = fileAt(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    // A phone runs one copy of the app.
    lock: () => Promise.resolve(),
    async read(path) {
      const file = fileAt(path);
      // On iOS, `text()` refuses the whole file if a write was torn inside a character.
      // Expo's TextDecoder is far too slow for years of records.
      return file.exists ? utf8toStringLoose(await file.bytes()) : null;
    },
    exists: async (path) => fileAt(path).exists,
    async list(folder) {
      const directory = new Directory(Paths.document, name, folder);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    write: async (path, text) => writableAt(path).write(text),
    append: async (path, text) => writableAt(path).write(text, { append: true }),
    async move(from, to) {
      const file = fileAt(from);
      // On iOS, the library deletes the destination before it looks for the source.
      if (!file.exists) throw new Error(`There is no file ${from} to move.`);
      await file.move(writableAt(to), { overwrite: true });
    },
    async remove(path) {
      const file = fileAt(path);
      if (file.exists) file.delete();
    },
  };
}
