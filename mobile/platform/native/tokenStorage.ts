import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../storage';

const TOKENS_KEY = 'tokens';

/** With the default accessibility, every read fails while the phone is locked. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStorage: TokenStorage = {
  readTokens: () => SecureStore.getItemAsync(TOKENS_KEY, OPTIONS),
  writeTokens: (value) => SecureStore.setItemAsync(TOKENS_KEY, value, OPTIONS),
  deleteTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
