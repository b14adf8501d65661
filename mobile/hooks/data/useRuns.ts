import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listRuns, listSamples } from '../../api/sdk.gen';
import type { Run, RunDetail, RunPage, TrackSample } from '../../api/types.gen';
import { toTrackSample } from '../../engine/tracking';
import { toIsoString } from '../../services/isoTime';
import {
  flattenRunPages,
  getRunDetailResource,
  keepNewestPages,
  runListQuery,
  type RunPages,
} from '../../services/resources/runs';
import { useAccountServices, useServices } from '../useServices';
import { toDataResult, useOptimisticData, useResource, type DataResult } from './useResource';

export interface RunListResult extends DataResult<Run[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => void;
}

/** Ended runs, newest first, including those that are not uploaded yet. */
export function useRuns(): RunListResult {
  const { api, resourceCache } = useAccountServices();
  const { networkStore } = useServices();
  const query = useInfiniteQuery<RunPage, Error, RunPages, string[], string | null>({
    queryKey: runListQuery.queryKey,
    async queryFn({ pageParam }) {
      await resourceCache.restoreData(runListQuery);
      const cursor = pageParam ?? undefined;
      return api.sendRequest((options) => listRuns({ ...options, query: { cursor } }));
    },
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  const pages = useOptimisticData(runListQuery, query.data);
  const runs = useMemo(() => pages && flattenRunPages(pages), [pages]);

  async function fetchNextPage(): Promise<void> {
    const state = resourceCache.queryClient.getQueryState(runListQuery.queryKey);
    const isRefetching = state?.fetchStatus === 'fetching' && !query.isFetchingNextPage;
    // During a refetch, a page request only waits for that refetch, so it is made again.
    const { hasNextPage } = isRefetching
      ? await query.fetchNextPage({ cancelRefetch: false })
      : query;
    if (hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  // Pages are refetched one by one, so a refresh would otherwise slow down with each loaded page.
  function refetchNewestPages(): Promise<unknown> {
    if (networkStore.getState().isOnline) {
      resourceCache.queryClient.setQueryData<RunPages>(
        runListQuery.queryKey,
        (data) => data && keepNewestPages(data),
      );
    }
    return query.refetch();
  }

  return {
    ...toDataResult(runs, { error: query.error, refetch: refetchNewestPages }),
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    isFetchNextPageError: query.isFetchNextPageError,
    fetchNextPage: () => void fetchNextPage(),
  };
}

export function useRunDetail(runId: string): DataResult<RunDetail> {
  return useResource(useMemo(() => getRunDetailResource(runId), [runId]));
}

export function useRenameRun(): (runId: string, title: string) => void {
  const { clock } = useServices().platform;
  const { syncQueue } = useAccountServices();
  return (runId, title) => {
    const updatedAt = toIsoString(clock.getTimeMs());
    void syncQueue.enqueueWrite({ kind: 'renameRun', runId, title, updatedAt });
  };
}

export function useDeleteRun(): (runId: string) => void {
  const { syncQueue } = useAccountServices();
  return (runId) => void syncQueue.enqueueWrite({ kind: 'deleteRun', runId });
}

/** Returns a function that reads a run's track: from the phone until it is uploaded. */
export function useLoadRunSamples(): (run: Run) => Promise<TrackSample[]> {
  const { api, runStorage } = useAccountServices();
  return async ({ id, startedAt }) => {
    const storedSamples = await runStorage.getRecord(id).samples.readAll();
    const samples =
      storedSamples.length > 0
        ? storedSamples.map(toTrackSample)
        : await api.sendRequest((options) => listSamples({ ...options, path: { id } }));
    return samples.filter(({ t }) => Date.parse(t) >= Date.parse(startedAt));
  };
}
