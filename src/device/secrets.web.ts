import type { Secrets } from '../lib/ports';
import { createFiles } from './files';

const KEY_PATH = 'sync-key';

/** A page has no keychain, so the key lies in an IndexedDB database of its own. */
export function createSecrets(name: string): Secrets {
  const files = createFiles(name);
  return {
    readKey: () => files.read(KEY_PATH),
    writeKey: (key) => files.write(KEY_PATH, key),
    eraseKey: () => files.remove(KEY_PATH),
    randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  };
}
