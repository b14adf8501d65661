import type { KeyValueStorage, TokenStorage } from '../../platform/storage';

const TOKENS_KEY = 'dev/tokens';

export function createMemoryStorage(items = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
}

/** Keeps the tokens unencrypted in `storage`, in place of a keychain. */
export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    readTokens: () => storage.getItem(TOKENS_KEY),
    writeTokens: (value) => storage.setItem(TOKENS_KEY, value),
    deleteTokens: () => storage.multiRemove([TOKENS_KEY]),
  };
}
