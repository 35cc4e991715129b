import { nativeKeychain } from './nativeSide';
import { createTokenVault } from '../../src/device/tokenVault';

const TOKENS = { accessToken: 'a', refreshToken: 'r', accountId: '7' };

const createStorage = () => {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
};

describe('tokenVault', () => {
  let keychainItem;
  let storage;

  beforeEach(async () => {
    nativeKeychain.getGenericPasswordForOptions.mockImplementation(
      async () => keychainItem,
    );
    nativeKeychain.setGenericPasswordForOptions.mockImplementation(
      async (options, username, password) => {
        keychainItem = { options, username, password };
        return { service: options.service };
      },
    );
    nativeKeychain.resetGenericPasswordForOptions.mockImplementation(
      async () => {
        keychainItem = false;
      },
    );
    storage = createStorage();
    await createTokenVault(storage).writeTokens(TOKENS);
  });

  test('reads the tokens after a restart', async () => {
    expect(await createTokenVault(storage).readTokens()).toEqual(TOKENS);
  });

  test('reads null after the tokens are cleared', async () => {
    const vault = createTokenVault(storage);
    await vault.clearTokens();
    expect(await vault.readTokens()).toBeNull();
  });

  test('keeps the tokens out of backups', () => {
    expect(keychainItem.options.accessible).toBe(
      'AccessibleAfterFirstUnlockThisDeviceOnly',
    );
  });

  test('deletes tokens left by an earlier installation', async () => {
    expect(await createTokenVault(createStorage()).readTokens()).toBeNull();
    expect(keychainItem).toBe(false);
  });

  test('rejects a failed read and keeps the tokens', async () => {
    const vault = createTokenVault(storage);
    nativeKeychain.getGenericPasswordForOptions.mockRejectedValueOnce(
      new Error('E_STORAGE_ACCESS_ERROR'),
    );
    await expect(vault.readTokens()).rejects.toThrow('E_STORAGE_ACCESS_ERROR');
    expect(await vault.readTokens()).toEqual(TOKENS);
  });

  test('rejects a write that the keychain resolves to false', async () => {
    nativeKeychain.setGenericPasswordForOptions.mockResolvedValue(false);
    await expect(createTokenVault(storage).writeTokens(TOKENS)).rejects.toThrow(
      'did not store',
    );
  });
});
