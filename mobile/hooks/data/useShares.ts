import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { revokeShareCode } from '../../api/sdk.gen';
import type * as Api from '../../api/types.gen';
import {
  blockedSupportersResource,
  getRaceInboxResource,
  getRunMessagesResource,
  selectShare,
  sharesResource,
  type LocalShare,
} from '../../services/resources/shares';
import { useAccountServices } from '../useServices';
import { useResource, type DataResult } from './useResource';

/** A null `raceId` stands for Quick Runs. */
export function useShare(raceId: string | null): LocalShare {
  return selectShare(useResource(sharesResource).data, raceId);
}

export function useRefetchShares(): () => Promise<unknown> {
  return useResource(sharesResource).refetch;
}

export function useSaveShare(): (update: Api.ShareUpdate) => void {
  const { syncQueue } = useAccountServices();
  return (update) => void syncQueue.enqueueWrite({ kind: 'saveShare', update });
}

export function useRevokeShareCode(): UseMutationResult<void, Error, Api.ShareRevocation> {
  const { api, resourceCache } = useAccountServices();
  return useMutation({
    async mutationFn(body) {
      await api.sendRequest((options) => revokeShareCode({ ...options, body }));
      await resourceCache.fetchData(sharesResource, 0);
    },
  });
}

export function useRaceInbox(raceId: string): DataResult<Api.RaceInbox> {
  return useResource(useMemo(() => getRaceInboxResource(raceId), [raceId]));
}

export function useRunMessages(runId: string): DataResult<Api.SpectatorMessage[]> {
  return useResource(useMemo(() => getRunMessagesResource(runId), [runId]));
}

export function useBlockedSupporters(): DataResult<Api.Supporter[]> {
  return useResource(blockedSupportersResource);
}

export function useUnblockSupporter(): (supporter: Api.Supporter) => void {
  const { syncQueue } = useAccountServices();
  return (supporter) => void syncQueue.enqueueWrite({ kind: 'unblockSupporter', supporter });
}
