import { useState, type ReactElement } from 'react';
import { useSaveShare } from '../../../hooks/data/useShares';
import type { LocalShare } from '../../../services/resources/shares';
import { SquadQuestionSheet } from './SquadQuestionSheet';

interface SharingSwitch {
  setSharing: (isSharing: boolean) => void;
  /** To be rendered by the caller. It opens when a race is shared for the first time. */
  squadQuestion: ReactElement;
}

export function useSharingSwitch({ raceId, isInSquad }: LocalShare): SharingSwitch {
  const saveShare = useSaveShare();
  const [isAsking, setIsAsking] = useState(false);

  return {
    setSharing(isSharing) {
      saveShare({ raceId, isSharing });
      setIsAsking(isSharing && raceId !== null && isInSquad === null);
    },
    squadQuestion: (
      <SquadQuestionSheet raceId={raceId} isOpen={isAsking} onClose={() => setIsAsking(false)} />
    ),
  };
}
