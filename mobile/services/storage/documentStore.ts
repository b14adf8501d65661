import { z } from 'zod';

import type { KeyValueStorage } from '../../platform/storage';
import { logFailure } from '../logFailure';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

/** Versioned JSON documents under one key prefix. No method rejects. */
export interface DocumentStore {
  /** Null for a document that is absent, unreadable or invalid. It is left in storage. */
  readDocument<T>(key: string, schema: z.ZodType<T>): Promise<T | null>;
  /** False while storage fails every read, as on an iPhone before its first unlock. */
  isReadable(): Promise<boolean>;
  /** Resolves with whether the write succeeded. */
  writeDocument(key: string, data: unknown): Promise<boolean>;
  listKeys(keyPrefix: string): Promise<string[]>;
  removeDocuments(keys: string[]): Promise<void>;
}

export interface ClosableDocumentStore extends DocumentStore {
  /** Refuses later writes, so that work still in flight cannot outlive a sign-out. */
  closeStore(): void;
}

export function createDocumentStore(
  storage: KeyValueStorage,
  namespace: string,
): ClosableDocumentStore {
  let isClosed = false;

  return {
    async readDocument(key, schema) {
      try {
        const json = await storage.getItem(namespace + key);
        return json === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
      } catch (error) {
        logFailure(`Reading ${key}`)(error);
        return null;
      }
    },

    async isReadable() {
      const [result] = await Promise.allSettled([storage.getItem(namespace)]);
      return result.status === 'fulfilled';
    },

    async writeDocument(key, data) {
      if (isClosed) return false;
      try {
        await storage.setItem(namespace + key, JSON.stringify({ version: FORMAT_VERSION, data }));
        return true;
      } catch (error) {
        logFailure(`Writing ${key}`)(error);
        return false;
      }
    },

    async listKeys(keyPrefix) {
      const storageKeys = await storage.getAllKeys().catch(logFailure('Listing storage keys'));
      return (storageKeys ?? [])
        .filter((storageKey) => storageKey.startsWith(namespace + keyPrefix))
        .map((storageKey) => storageKey.slice(namespace.length));
    },

    async removeDocuments(keys) {
      if (keys.length === 0) return;
      await storage
        .multiRemove(keys.map((key) => namespace + key))
        .catch(logFailure(`Removing ${keys.length} documents`));
    },

    closeStore() {
      isClosed = true;
    },
  };
}
