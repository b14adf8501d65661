import type { ProfileRace, ProfileRaceUpdate, Race } from '../../api/types.gen';
import { toIsoString } from '../../services/isoTime';
import { profileRacesResource } from '../../services/resources/profileRaces';
import { useAccountServices, useServices } from '../useServices';
import { useResource, type DataResult } from './useResource';

type RacePlanUpdate = Omit<ProfileRaceUpdate, 'raceId'>;

export function useProfileRaces(): DataResult<ProfileRace[]> {
  return useResource(profileRacesResource);
}

export function useProfileRace(raceId: string | null | undefined): ProfileRace | undefined {
  return useProfileRaces().data?.find((profileRace) => profileRace.raceId === raceId);
}

/** Adds `race` to the profile if necessary. Fields that `plan` omits keep their values. */
export function useSaveProfileRace(): (race: Race, plan?: RacePlanUpdate) => void {
  const { clock } = useServices().platform;
  const { syncQueue } = useAccountServices();
  return (race, plan) =>
    void syncQueue.enqueueWrite({
      kind: 'saveProfileRace',
      race,
      update: { ...plan, raceId: race.id },
      addedAt: toIsoString(clock.getTimeMs()),
    });
}

export function useRemoveProfileRace(): (raceId: string) => void {
  const { syncQueue } = useAccountServices();
  return (raceId) => void syncQueue.enqueueWrite({ kind: 'removeProfileRace', raceId });
}
