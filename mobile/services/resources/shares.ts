import { z } from 'zod';

import {
  getRaceInbox,
  listBlockedSupporters,
  listRunMessages,
  listShares,
} from '../../api/sdk.gen';
import type { RaceInbox, SpectatorMessage, Supporter } from '../../api/types.gen';
import { zRaceInbox, zShare, zSpectatorMessage, zSupporter } from '../../api/zod.gen';
import type { Resource } from './resourceCache';

export const RUN_MESSAGES_QUERY_NAME = 'runMessages';

/** A share that was first turned on offline has no code until the server has made one. */
const localShareSchema = zShare.partial({ code: true, url: true });

export type LocalShare = z.infer<typeof localShareSchema>;

/** Sharing is off for a race that has no share. A null `raceId` stands for Quick Runs. */
export function selectShare(shares: LocalShare[] | undefined, raceId: string | null): LocalShare {
  const share = shares?.find((candidate) => candidate.raceId === raceId);
  return share ?? { raceId, isSharing: false, isInSquad: null, followers: [] };
}

export const sharesResource: Resource<LocalShare[]> = {
  queryKey: ['shares'],
  schema: z.array(localShareSchema),
  fetchData: (api) => api.sendRequest(listShares<true>),

  applyWrite(shares, write) {
    if (write.kind === 'blockSupporter') {
      return shares?.map((share) => ({
        ...share,
        followers: share.followers.filter(({ id }) => id !== write.supporter.id),
      }));
    }
    if (write.kind !== 'saveShare') return shares;
    const otherShares = (shares ?? []).filter(({ raceId }) => raceId !== write.update.raceId);
    return [...otherShares, { ...selectShare(shares, write.update.raceId), ...write.update }];
  },
};

export const blockedSupportersResource: Resource<Supporter[]> = {
  queryKey: ['blockedSupporters'],
  schema: z.array(zSupporter),
  fetchData: (api) => api.sendRequest(listBlockedSupporters<true>),

  applyWrite(supporters, write) {
    if (write.kind !== 'blockSupporter' && write.kind !== 'unblockSupporter') return supporters;
    const otherSupporters = (supporters ?? []).filter(({ id }) => id !== write.supporter.id);
    return write.kind === 'blockSupporter'
      ? [...otherSupporters, write.supporter]
      : otherSupporters;
  },
};

export function getRaceInboxResource(raceId: string): Resource<RaceInbox> {
  return {
    queryKey: ['raceInbox', raceId],
    schema: zRaceInbox,
    fetchData: (api) =>
      api.sendRequest((options) => getRaceInbox({ ...options, path: { raceId } })),
  };
}

export function getRunMessagesResource(runId: string): Resource<SpectatorMessage[]> {
  return {
    queryKey: [RUN_MESSAGES_QUERY_NAME, runId],
    schema: z.array(zSpectatorMessage),
    fetchData: (api) =>
      api.sendRequest((options) => listRunMessages({ ...options, path: { id: runId } })),
    toStored: (messages) => (messages.length > 0 ? messages : null),
  };
}
