import { z } from 'zod';

import { listBadges } from '../../api/sdk.gen';
import { zBadge } from '../../api/zod.gen';
import type { Resource } from './resourceCache';

const earnedBadgeSchema = zBadge.pick({ code: true, earnedAt: true, runId: true });

/** A badge without the id that the server assigns, so that it can be earned offline. */
export type EarnedBadge = z.infer<typeof earnedBadgeSchema>;

export const badgesResource: Resource<EarnedBadge[]> = {
  queryKey: ['badges'],
  schema: z.array(earnedBadgeSchema),
  fetchData: (api) => api.sendRequest(listBadges<true>),

  applyWrite(badges, write) {
    if (write.kind === 'deleteRun') return badges?.filter(({ runId }) => runId !== write.runId);
    if (write.kind !== 'saveRun') return badges;

    const { id: runId, badgeCodes, endedAt: earnedAt } = write.run;
    if (!badgeCodes || !earnedAt) return badges;
    const otherBadges = (badges ?? []).filter((badge) => badge.runId !== runId);
    return [...otherBadges, ...badgeCodes.map((code) => ({ code, earnedAt, runId }))];
  },
};
