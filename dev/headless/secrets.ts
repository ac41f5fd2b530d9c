import { randomBytes } from 'node:crypto';

import type { Secrets } from '../../src/lib/ports';

export function createMemorySecrets(keychain: { key: string | null } = { key: null }): Secrets {
  return {
    readKey: async () => keychain.key,
    writeKey: async (key) => void (keychain.key = key),
    eraseKey: async () => void (keychain.key = null),
    randomBytes,
  };
}
