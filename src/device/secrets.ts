import { getRandomValues } from 'expo-crypto';
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Secrets } from '../lib/ports';

/** By default iOS withholds an item whenever the screen is locked, as it is for most of a passage. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

/** In the iOS keychain, or encrypted by Android's keystore. */
export function createSecrets(name: string): Secrets {
  const item = `${name}.sync-key`;
  return {
    readKey: () => getItemAsync(item, OPTIONS),
    writeKey: (key) => setItemAsync(item, key, OPTIONS),
    eraseKey: () => deleteItemAsync(item, OPTIONS),
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  };
}
