import { hashKey, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getAffectedQueries } from '../../services/resources/affectedQueries';
import type { CachedQuery, Resource } from '../../services/resources/resourceCache';
import type { Write } from '../../services/sync/writes';
import { useAccountServices } from '../useServices';

/** Cached data takes precedence over a failed request, so `isError` implies that there is none. */
export interface DataResult<T> {
  data: T | undefined;
  isPending: boolean;
  isError: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function toDataResult<T>(
  data: T | undefined,
  query: Pick<DataResult<unknown>, 'error' | 'refetch'>,
): DataResult<T> {
  const error = data === undefined ? query.error : null;
  const isError = error !== null;
  return {
    data,
    error,
    isError,
    isPending: data === undefined && !isError,
    refetch: query.refetch,
  };
}

function selectAffectingWrites(writes: Write[], { queryKey }: CachedQuery<unknown>): Write[] {
  const queryHash = hashKey(queryKey);
  return writes.filter((write) =>
    getAffectedQueries(write).some((query) => hashKey(query.queryKey) === queryHash),
  );
}

/** `serverData` as it will be once the sync queue is empty. Other writes cause no re-render. */
export function useOptimisticData<T>(
  query: CachedQuery<T>,
  serverData: T | undefined,
): T | undefined {
  const { resourceCache, syncQueue } = useAccountServices();
  const pendingWrites = useStore(
    syncQueue.store,
    useShallow((state) => selectAffectingWrites(state.pendingWrites, query)),
  );
  return useMemo(
    () => resourceCache.applyWrites(query, serverData, pendingWrites),
    [resourceCache, query, serverData, pendingWrites],
  );
}

/** `resource` must keep its identity between renders. */
export function useResource<T>(resource: Resource<T>, isEnabled = true): DataResult<T> {
  const { resourceCache } = useAccountServices();
  const query = useQuery({ ...resourceCache.getQueryOptions(resource), enabled: isEnabled });
  return toDataResult(useOptimisticData(resource, query.data), query);
}
