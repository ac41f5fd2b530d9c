import { namesIn } from '../../src/lib/namesIn';
import type { Files } from '../../src/lib/ports';

export function createMemoryFiles(texts = new Map<string, string>()): Files {
  return {
    lock: async () => {},
    read: async (path) => texts.get(path) ?? null,
    exists: async (path) => texts.has(path),
    list: async (folder) => namesIn(folder, texts.keys()),
    write: async (path, text) => void texts.set(path, text),
    append: async (path, text) => void texts.set(path, (texts.get(path) ?? '') + text),
    async move(from, to) {
      const text = texts.get(from);
      if (text === undefined) throw new Error(`No such file: ${from}`);
      texts.set(to, text);
      texts.delete(from);
    },
    remove: async (path) => void texts.delete(path),
  };
}
