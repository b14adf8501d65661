import { useState } from 'react';
import type { ProfileRace } from '../../api/types.gen';
import { useSaveProfileRace } from '../data/useProfileRaces';

export type RacePlan = Pick<ProfileRace, 'goalTimeSec' | 'pacingStrategy' | 'bib' | 'runWalk'>;

/** Saves each change to the profile. Edits apply synchronously, so that rapid taps add up. */
export function useRacePlan(
  profileRace: ProfileRace,
): [RacePlan, (update: Partial<RacePlan>) => void] {
  const saveProfileRace = useSaveProfileRace();
  const [edits, setEdits] = useState<Partial<RacePlan>>({});

  function updatePlan(update: Partial<RacePlan>): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...update }));
    saveProfileRace(profileRace.race, update);
  }

  return [{ ...profileRace, ...edits }, updatePlan];
}
