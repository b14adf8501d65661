import type { KeyValueStorage, TokenStorage } from '../../platform/storage';

const TOKENS_KEY = 'dev/tokens';
/** Android accepts a write of a larger value, and then fails to read it. */
const MAX_VALUE_LENGTH = 2_000_000;

export function createMemoryStorage(items = new Map<string, string>()): KeyValueStorage {
  return {
    async getItem(key) {
      const value = items.get(key) ?? null;
      if (value && value.length > MAX_VALUE_LENGTH) {
        throw new Error(`${key} has length ${value.length}; the maximum is ${MAX_VALUE_LENGTH}`);
      }
      return value;
    },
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
