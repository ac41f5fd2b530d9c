import * as SecureStore from 'expo-secure-store';

import { createSecrets } from '../../src/device/secrets';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
    getItemAsync: async (name) => items.get(name) ?? null,
    setItemAsync: jest.fn(async (name, value) => void items.set(name, value)),
    deleteItemAsync: async (name) => void items.delete(name),
  };
});

test('the key is kept where a locked phone can read it, with no biometrics', async () => {
  await createSecrets('alidade').writeKey('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    'secret',
    {
      keychainAccessible: 'afterFirstUnlock',
    },
  );
  const restarted = createSecrets('alidade');
  expect(await restarted.readKey()).toBe('secret');
  await restarted.eraseKey();
  expect(await restarted.readKey()).toBeNull();
});
