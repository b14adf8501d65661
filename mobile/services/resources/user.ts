import { getAccount } from '../../api/sdk.gen';
import type { CoachId, User } from '../../api/types.gen';
import { zUser } from '../../api/zod.gen';
import type { Resource } from './resourceCache';

/** Used when no account is cached. */
export const DEFAULT_COACH_ID: CoachId = 'hype';

export const userResource: Resource<User> = {
  queryKey: ['user'],
  schema: zUser,
  fetchData: (api) => api.sendRequest(getAccount<true>),
  applyWrite: (user, write) =>
    user && write.kind === 'updateAccount' ? { ...user, ...write.update } : user,
};
