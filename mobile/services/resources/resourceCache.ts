import { matchQuery, QueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import type { ApiClient } from '../api/apiClient';
import type { DocumentStore } from '../storage/documentStore';
import type { Write } from '../sync/writes';

const KEY_PREFIX = 'cache/';
const STALE_TIME_MS = 60_000;

/** Server data that is cached in React Query and in storage. */
export interface CachedQuery<T> {
  queryKey: string[];
  /** Validates the stored value. */
  schema: z.ZodType<T>;
  /** The value to store, or null to store nothing. The default is `data`. */
  toStored?(data: T): unknown;
  /** Predicts the server's data after `write`. It must be idempotent. */
  applyWrite?(data: T | undefined, write: Write, userId: string): T | undefined;
}

export interface Resource<T> extends CachedQuery<T> {
  fetchData(api: ApiClient): Promise<T>;
}

/**
 * The cache holds only what the server has confirmed. Pending writes are applied on top when data
 * is read, so a refetch cannot undo one and a rejected one needs no rollback.
 */
export interface ResourceCache {
  queryClient: QueryClient;
  /** Loads the stored value into the query client, once. */
  restoreData(query: CachedQuery<unknown>): Promise<void>;
  getQueryOptions<T>(resource: Resource<T>): { queryKey: string[]; queryFn: () => Promise<T> };
  applyWrites<T>(query: CachedQuery<T>, data: T | undefined, writes: Write[]): T | undefined;
  /** The cached value with `pendingWrites` applied. Uses no network. */
  readData<T>(query: CachedQuery<T>, pendingWrites?: Write[]): Promise<T | undefined>;
  /** Fetches unless the cached value is newer than `staleTimeMs`. */
  fetchData<T>(resource: Resource<T>, staleTimeMs?: number): Promise<T>;
  /** Resolves with whether `data` is in storage. */
  storeData<T>(query: CachedQuery<T>, data: T): Promise<boolean>;
  /** Makes an acknowledged `write` part of the cached value. */
  commitWrite(query: CachedQuery<unknown>, write: Write): Promise<void>;
  /** Calls `listener` whenever `query` receives data, for the lifetime of the cache. */
  subscribeToData(query: CachedQuery<unknown>, listener: () => void): void;
  /** Deletes each stored `[name, id]` query whose id is not in `keptIds`. */
  evictStoredData(name: string, keptIds: string[]): Promise<void>;
}

interface Dependencies {
  api: ApiClient;
  documents: DocumentStore;
  userId: string;
}

function getDocumentKey(queryKey: readonly unknown[]): string {
  return KEY_PREFIX + queryKey.join('/');
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A query must also run offline, because it restores the stored value before it fetches.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function createResourceCache({ api, documents, userId }: Dependencies): ResourceCache {
  const queryClient = createQueryClient();
  const restoredQueries = new Map<string, { query: CachedQuery<unknown>; done: Promise<void> }>();

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;
    const query = restoredQueries.get(getDocumentKey(event.query.queryKey))?.query;
    if (query) void persistData(query, event.query.state.data);
  });

  async function persistData<T>(query: CachedQuery<T>, data: T): Promise<boolean> {
    const storedValue = query.toStored ? query.toStored(data) : data;
    if (storedValue === null) return false;
    return documents.writeDocument(getDocumentKey(query.queryKey), storedValue);
  }

  async function loadStoredData({ queryKey, schema }: CachedQuery<unknown>): Promise<void> {
    const storedData = await documents.readDocument(getDocumentKey(queryKey), schema);
    if (storedData === null || queryClient.getQueryData(queryKey) !== undefined) return;
    queryClient.setQueryData(queryKey, storedData, { updatedAt: 0 });
  }

  function restoreData(query: CachedQuery<unknown>): Promise<void> {
    const documentKey = getDocumentKey(query.queryKey);
    const entry = restoredQueries.get(documentKey) ?? { query, done: loadStoredData(query) };
    restoredQueries.set(documentKey, entry);
    return entry.done;
  }

  const getQueryOptions: ResourceCache['getQueryOptions'] = (resource) => ({
    queryKey: resource.queryKey,
    queryFn: () => restoreData(resource).then(() => resource.fetchData(api)),
  });

  const applyWrites: ResourceCache['applyWrites'] = ({ applyWrite }, data, writes) =>
    applyWrite ? writes.reduce((result, write) => applyWrite(result, write, userId), data) : data;

  async function readData<T>(query: CachedQuery<T>, writes: Write[] = []): Promise<T | undefined> {
    await restoreData(query);
    return applyWrites(query, queryClient.getQueryData<T>(query.queryKey), writes);
  }

  async function storeData<T>(query: CachedQuery<T>, data: T): Promise<boolean> {
    // A response that is still in flight predates `data`.
    await queryClient.cancelQueries({ queryKey: query.queryKey, exact: true });
    queryClient.setQueryData<T>(query.queryKey, data);
    return persistData(query, data);
  }

  async function commitWrite(query: CachedQuery<unknown>, write: Write): Promise<void> {
    const { queryKey } = query;
    const data = await readData(query, [write]);
    if (data === undefined) {
      await documents.removeDocuments([getDocumentKey(queryKey)]);
      void queryClient.resetQueries({ queryKey });
    } else {
      await storeData(query, data);
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  function subscribeToData({ queryKey }: CachedQuery<unknown>, listener: () => void): void {
    queryClient.getQueryCache().subscribe((event) => {
      const hasNewData = event.type === 'updated' && event.action.type === 'success';
      if (hasNewData && matchQuery({ queryKey, exact: true }, event.query)) listener();
    });
  }

  async function evictStoredData(name: string, keptIds: string[]): Promise<void> {
    const keptKeys = keptIds.map((id) => getDocumentKey([name, id]));
    const storedKeys = await documents.listKeys(getDocumentKey([name, '']));
    await documents.removeDocuments(storedKeys.filter((key) => !keptKeys.includes(key)));
  }

  return {
    queryClient,
    restoreData,
    getQueryOptions,
    applyWrites,
    readData,
    fetchData: (resource, staleTime = STALE_TIME_MS) =>
      queryClient.fetchQuery({ ...getQueryOptions(resource), staleTime }),
    storeData,
    commitWrite,
    subscribeToData,
    evictStoredData,
  };
}
