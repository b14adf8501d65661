/** The subset of AsyncStorage that the app uses. Only a write to a single key is atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** One encrypted value of under 2,048 bytes that stays readable while the device is locked. */
export interface TokenStorage {
  /** Resolves with null when nothing is stored, and rejects when the keychain is inaccessible. */
  readTokens(): Promise<string | null>;
  writeTokens(value: string): Promise<void>;
  deleteTokens(): Promise<void>;
}
