import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Race, RaceDetail } from '../../api/types.gen';
import { profileRacesResource } from '../../services/resources/profileRaces';
import { getRaceDetailResource, raceCatalogResource } from '../../services/resources/races';
import { useAccountServices } from '../useServices';
import { useResource, type DataResult } from './useResource';

export function useRaceCatalog(): DataResult<Race[]> {
  return useResource(raceCatalogResource);
}

/** The race with its course: a preview until the race is on the profile. Idle without `raceId`. */
export function useRaceDetail(raceId: string | null | undefined): DataResult<RaceDetail> {
  const resource = useMemo(() => getRaceDetailResource(raceId ?? ''), [raceId]);
  return useResource(resource, Boolean(raceId));
}

export function useIsCourseDownloaded(raceId: string): boolean {
  return useStore(useAccountServices().courseCache.store, ({ versions }) => raceId in versions);
}

/** Returns a function that updates the caches after a race was changed or deleted on the server. */
export function useRefreshRaces(): (changedRace?: RaceDetail) => Promise<void> {
  const { resourceCache } = useAccountServices();
  return async (changedRace) => {
    if (changedRace) {
      await resourceCache.storeData(getRaceDetailResource(changedRace.race.id), changedRace);
    }
    void resourceCache.queryClient.invalidateQueries({ queryKey: raceCatalogResource.queryKey });
    await Promise.allSettled([resourceCache.fetchData(profileRacesResource, 0)]);
  };
}
