import type { AccountUpdate, CoachId, Units, User } from '../../api/types.gen';
import { DEFAULT_COACH_ID, userResource } from '../../services/resources/user';
import { useAccountServices, useServices } from '../useServices';
import { useResource } from './useResource';

/** Undefined only while the phone has neither a cached account nor a connection. */
export function useUser(): User | undefined {
  return useResource(userResource).data;
}

export function useUnits(): Units {
  const { locale } = useServices().platform;
  return useUser()?.units ?? locale.getDistanceUnits();
}

export function useCoachId(): CoachId {
  return useUser()?.coachId ?? DEFAULT_COACH_ID;
}

export function useUpdateAccount(): (update: AccountUpdate) => void {
  const { syncQueue } = useAccountServices();
  return (update) => void syncQueue.enqueueWrite({ kind: 'updateAccount', update });
}
