import { z } from 'zod';

import { listProfileRaces } from '../../api/sdk.gen';
import type { ProfileRace } from '../../api/types.gen';
import { zProfileRace } from '../../api/zod.gen';
import type { Resource } from './resourceCache';

const DEFAULT_PLAN = {
  goalTimeSec: null,
  bib: null,
  pacingStrategy: 'even',
  waveStartsAt: null,
  runWalk: null,
} as const;

export const profileRacesResource: Resource<ProfileRace[]> = {
  queryKey: ['profileRaces'],
  schema: z.array(zProfileRace),
  fetchData: (api) => api.sendRequest(listProfileRaces<true>),

  applyWrite(profileRaces, write, userId) {
    if (write.kind === 'removeProfileRace') {
      return profileRaces?.filter(({ raceId }) => raceId !== write.raceId);
    }
    if (write.kind !== 'saveProfileRace') return profileRaces;

    const { race, update, addedAt } = write;
    const existingRace = profileRaces?.find(({ raceId }) => raceId === race.id);
    const savedRace = { ...DEFAULT_PLAN, userId, addedAt, race, ...existingRace, ...update };
    const otherRaces = (profileRaces ?? []).filter((profileRace) => profileRace !== existingRace);
    return [...otherRaces, savedRace].sort((a, b) => a.race.date.localeCompare(b.race.date));
  },
};
